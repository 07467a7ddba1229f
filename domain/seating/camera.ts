/** How a plan lies in its viewport. The functions are worklets: gestures call them on the UI thread. */
import type { Bounds, Point } from './seat-plan';

/** A plan point `p` appears at `p * scale + (x, y)` in the viewport. */
export interface Camera extends Point {
  scale: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface CameraLimits {
  viewport: Size;
  bounds: Bounds;
  /** Shows the whole plan. */
  minScale: number;
  /** Below this, seats are too small to aim at, and a tap zooms to `selectionScale`. */
  minTapScale: number;
  selectionScale: number;
  maxScale: number;
}

const MIN_TAP_SEAT_RADIUS_DP = 8;
const SELECTION_SEAT_RADIUS_DP = 17;
const MAX_FITTED_SEAT_RADIUS_DP = 22;
const MAX_SEAT_RADIUS_DP = 32;
// The drawing extends this share of the viewport beyond each edge, so that panning shows no gap.
const OVERSCAN = 0.25;
// A drawing that is magnified by more than this is drawn again during the gesture.
const MAX_SCALE_DRIFT = 1.5;

export function getCameraLimits(bounds: Bounds, seatRadius: number, viewport: Size): CameraLimits {
  const minScale = Math.min(
    viewport.width / (bounds.right - bounds.left),
    viewport.height / (bounds.bottom - bounds.top),
    MAX_FITTED_SEAT_RADIUS_DP / seatRadius,
  );
  return {
    viewport,
    bounds,
    minScale,
    minTapScale: MIN_TAP_SEAT_RADIUS_DP / seatRadius,
    selectionScale: SELECTION_SEAT_RADIUS_DP / seatRadius,
    maxScale: MAX_SEAT_RADIUS_DP / seatRadius,
  };
}

/** The offsets at which the plan covers the viewport on one axis, or the one that centres it. */
function getOffsetRange(start: number, end: number, viewportLength: number): [number, number] {
  'worklet';
  const centredOffset = (viewportLength - start - end) / 2;
  return [Math.min(viewportLength - end, centredOffset), Math.max(-start, centredOffset)];
}

export function getPanRanges(
  { bounds, viewport }: CameraLimits,
  scale: number,
): Record<'x' | 'y', [number, number]> {
  'worklet';
  return {
    x: getOffsetRange(bounds.left * scale, bounds.right * scale, viewport.width),
    y: getOffsetRange(bounds.top * scale, bounds.bottom * scale, viewport.height),
  };
}

function clampToRange(value: number, range: [number, number]): number {
  'worklet';
  return Math.min(Math.max(value, range[0]), range[1]);
}

export function toPlanPoint(camera: Camera, viewportPoint: Point): Point {
  'worklet';
  return {
    x: (viewportPoint.x - camera.x) / camera.scale,
    y: (viewportPoint.y - camera.y) / camera.scale,
  };
}

/** The camera within `limits` that comes closest to showing `planPoint` at `viewportPoint`. */
export function positionCamera(
  limits: CameraLimits,
  planPoint: Point,
  viewportPoint: Point,
  requestedScale: number,
): Camera {
  'worklet';
  const scale = clampToRange(requestedScale, [limits.minScale, limits.maxScale]);
  const ranges = getPanRanges(limits, scale);
  return {
    scale,
    x: clampToRange(viewportPoint.x - planPoint.x * scale, ranges.x),
    y: clampToRange(viewportPoint.y - planPoint.y * scale, ranges.y),
  };
}

export function getFittedCamera(limits: CameraLimits): Camera {
  'worklet';
  return positionCamera(limits, { x: 0, y: 0 }, { x: 0, y: 0 }, limits.minScale);
}

/**
 * The camera after a change of the viewport. A fitted plan stays fitted. A zoomed one keeps its
 * centre when the device rotates, and does not move when only the height changes, as with the cart.
 */
export function adaptCamera(camera: Camera, oldLimits: CameraLimits, limits: CameraLimits): Camera {
  if (camera.scale <= oldLimits.minScale) return getFittedCamera(limits);
  const isRotated = limits.viewport.width !== oldLimits.viewport.width;
  const getAnchor = ({ viewport }: CameraLimits): Point =>
    isRotated ? { x: viewport.width / 2, y: viewport.height / 2 } : { x: 0, y: 0 };
  return positionCamera(
    limits,
    toPlanPoint(camera, getAnchor(oldLimits)),
    getAnchor(limits),
    camera.scale,
  );
}

function getRegion(camera: Camera, { width, height }: Size, overscan: number): Bounds {
  'worklet';
  const start = toPlanPoint(camera, { x: -overscan * width, y: -overscan * height });
  const end = toPlanPoint(camera, { x: (1 + overscan) * width, y: (1 + overscan) * height });
  return { left: start.x, top: start.y, right: end.x, bottom: end.y };
}

/** The part of the plan that is drawn for `camera`. */
export function getDrawnRegion(camera: Camera, viewport: Size): Bounds {
  'worklet';
  return getRegion(camera, viewport, OVERSCAN);
}

/** Whether the drawing made for `drawnCamera` is too coarse or too small for `camera`. */
export function isDrawingStale(drawnCamera: Camera, camera: Camera, viewport: Size): boolean {
  'worklet';
  const drift = camera.scale / drawnCamera.scale;
  const drawn = getDrawnRegion(drawnCamera, viewport);
  // Half of the overscan remains for the time that drawing takes.
  const needed = getRegion(camera, viewport, OVERSCAN / 2);
  return (
    drift > MAX_SCALE_DRIFT ||
    needed.left < drawn.left ||
    needed.top < drawn.top ||
    needed.right > drawn.right ||
    needed.bottom > drawn.bottom
  );
}
