/**
 * The shop accepts plans whose zones lie on top of each other. Their seats could not be told apart
 * or tapped, so such a zone is moved clear of the zones before it.
 */
import {
  addPoints,
  expandBounds,
  getBounds,
  getDistance,
  intersectsBounds,
  ORIGIN,
} from './geometry';
import { createPointGrid } from './point-grid';
import type { Bounds, Point } from './seat-plan';
import { DEFAULT_SEAT_RADIUS, getSeatRadius, type ShopZone } from './shop-layout';

// Leaves room for the row numbers of both zones.
const ZONE_GAP = 11 * DEFAULT_SEAT_RADIUS;
// Seats that merely touch (2 radii apart) are as their author drew them.
const COVERING_DISTANCE_IN_RADII = 1.7;

interface Circle extends Point {
  radius: number;
}

interface PlacedZone {
  originalPosition: Point;
  bounds: Bounds;
}

function listSeatCircles(zone: ShopZone, position: Point): Circle[] {
  return zone.rows.flatMap((row) => {
    const { x, y } = addPoints(position, row.position ?? ORIGIN);
    return row.seats.map((seat) => ({
      x: x + seat.position.x,
      y: y + seat.position.y,
      radius: getSeatRadius(seat),
    }));
  });
}

/** The direction in which the plan's author set `position` off from the other zone; else down. */
function getDirection(position: Point, other: PlacedZone): Point {
  const x = position.x - other.originalPosition.x;
  const y = position.y - other.originalPosition.y;
  return Math.abs(x) > Math.abs(y) ? { x: Math.sign(x), y: 0 } : { x: 0, y: Math.sign(y) || 1 };
}

function getClearingShift(bounds: Bounds, obstacles: Bounds[], direction: Point): Point {
  const getClearingDistance = (obstacle: Bounds): number => {
    if (direction.x > 0) return obstacle.right - bounds.left;
    if (direction.x < 0) return bounds.right - obstacle.left;
    return direction.y > 0 ? obstacle.bottom - bounds.top : bounds.bottom - obstacle.top;
  };
  let shift = ORIGIN;
  for (const obstacle of [...obstacles].sort(
    (a, b) => getClearingDistance(a) - getClearingDistance(b),
  )) {
    const shiftedBounds = getBounds([
      addPoints({ x: bounds.left, y: bounds.top }, shift),
      addPoints({ x: bounds.right, y: bounds.bottom }, shift),
    ]);
    if (!intersectsBounds(expandBounds(shiftedBounds, DEFAULT_SEAT_RADIUS), obstacle)) continue;
    const distance = getClearingDistance(obstacle) + ZONE_GAP;
    shift = { x: direction.x * distance, y: direction.y * distance };
  }
  return shift;
}

/** Returns `zones` with the positions at which no seat covers a seat of another zone. */
export function separateZones(zones: readonly ShopZone[]): ShopZone[] {
  const placedSeats = createPointGrid<Circle>(2 * DEFAULT_SEAT_RADIUS);
  const placedZones: PlacedZone[] = [];
  const isCovering = (seat: Circle): boolean =>
    placedSeats
      .findNear(seat, 2 * seat.radius)
      .some((other) => getDistance(seat, other) < COVERING_DISTANCE_IN_RADII * seat.radius);

  return zones.map((zone) => {
    let { position } = zone;
    let seats = listSeatCircles(zone, position);
    if (seats.length === 0) return zone;

    const bounds = getBounds(seats);
    const overlappedZone = placedZones.find((other) => intersectsBounds(bounds, other.bounds));
    if (overlappedZone && seats.some(isCovering)) {
      const obstacles = placedZones.map((other) => other.bounds);
      const direction = getDirection(position, overlappedZone);
      position = addPoints(position, getClearingShift(bounds, obstacles, direction));
      seats = listSeatCircles(zone, position);
    }
    seats.forEach(placedSeats.add);
    placedZones.push({ originalPosition: zone.position, bounds: getBounds(seats) });
    return { ...zone, position };
  });
}
