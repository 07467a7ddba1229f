/** Converts a decoration of the shop's layout to a path with its position and rotation applied. */
import { addPoints, getBounds, getCorners, ORIGIN, roundCoordinate } from './geometry';
import type { PlanArea, Point } from './seat-plan';
import type { ShopArea } from './shop-layout';

const DEFAULT_TEXT_SIZE = 16;
const MAX_CORNER_RADIUS = 16;

type Transform = (point: Point) => Point;

interface Outline {
  path: string;
  extremePoints: Point[];
}

function createTransform(origin: Point, rotationDegrees: number): Transform {
  const sine = Math.sin((rotationDegrees * Math.PI) / 180);
  const cosine = Math.cos((rotationDegrees * Math.PI) / 180);
  return ({ x, y }) => ({
    x: roundCoordinate(origin.x + x * cosine - y * sine),
    y: roundCoordinate(origin.y + x * sine + y * cosine),
  });
}

function formatPoint({ x, y }: Point): string {
  return `${x} ${y}`;
}

function createRectangleOutline(width: number, height: number, transform: Transform): Outline {
  const radius = Math.max(0, Math.min(MAX_CORNER_RADIUS, width / 2, height / 2));
  const formatAt = (x: number, y: number): string => formatPoint(transform({ x, y }));
  const arc = `A${radius} ${radius} 0 0 1 `;
  return {
    path:
      `M${formatAt(radius, 0)}L${formatAt(width - radius, 0)}${arc}${formatAt(width, radius)}` +
      `L${formatAt(width, height - radius)}${arc}${formatAt(width - radius, height)}` +
      `L${formatAt(radius, height)}${arc}${formatAt(0, height - radius)}` +
      `L${formatAt(0, radius)}${arc}${formatAt(radius, 0)}Z`,
    extremePoints: getCorners({ left: 0, top: 0, right: width, bottom: height }).map(transform),
  };
}

function createEllipseOutline({ x, y }: Point, rotation: number, transform: Transform): Outline {
  const start = formatPoint(transform({ x: -x, y: 0 }));
  const end = formatPoint(transform({ x, y: 0 }));
  const arc = `A${x} ${y} ${rotation} 0 1 `;
  return {
    path: `M${start}${arc}${end}${arc}${start}Z`,
    extremePoints: getCorners({ left: -x, top: -y, right: x, bottom: y }).map(transform),
  };
}

function createOutline(area: ShopArea, transform: Transform): Outline {
  const { shape, rectangle, circle, ellipse, polygon, rotation = 0 } = area;
  if (shape === 'rectangle' && rectangle) {
    return createRectangleOutline(rectangle.width, rectangle.height, transform);
  }
  if (shape === 'circle' && circle) {
    return createEllipseOutline({ x: circle.radius, y: circle.radius }, 0, transform);
  }
  if (shape === 'ellipse' && ellipse)
    return createEllipseOutline(ellipse.radius, rotation, transform);
  if (shape === 'polygon' && polygon?.points.length) {
    const points = polygon.points.map(transform);
    return { path: `M${points.map(formatPoint).join('L')}Z`, extremePoints: points };
  }
  return { path: '', extremePoints: [] };
}

/** Returns `#rrggbb`, or null for any other notation, such as `transparent`. */
export function normalizeColor(color: string | undefined): string | null {
  const digits = /^#([0-9a-f]{3}|[0-9a-f]{6})$/i.exec(color?.trim() ?? '')?.[1];
  if (!digits) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`.toLowerCase();
}

/** Returns null for an area that has neither a shape nor a text. */
export function convertArea(area: ShopArea, zonePosition: Point): PlanArea | null {
  const { position = ORIGIN, rotation = 0, text } = area;
  const transform = createTransform(addPoints(zonePosition, position), rotation);
  const { path, extremePoints } = createOutline(area, transform);
  const label = text?.text.trim()
    ? {
        ...transform(text.position),
        text: text.text.trim(),
        size: text.size ?? DEFAULT_TEXT_SIZE,
        rotation,
      }
    : null;
  if (!path && !label) return null;
  return {
    path,
    bounds: getBounds(label ? [...extremePoints, label] : extremePoints),
    color: normalizeColor(area.color),
    label,
  };
}
