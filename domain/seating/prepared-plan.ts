/** A plan with what drawing, hit testing and best seats need, computed once. */
import { expandBounds, getBounds, getCorners, getDistance, getMedian } from './geometry';
import { createPointGrid, type PointGrid } from './point-grid';
import type { Bounds, PlanRow, Point, SeatPlan } from './seat-plan';
import { DEFAULT_SEAT_RADIUS } from './shop-layout';
import { createSeatScorer } from './seat-score';
import { createZoneCaptions } from './zone-captions';

// A gap of more than this many times the row's usual seat distance is an aisle.
const AISLE_DISTANCE_FACTOR = 1.4;
// Also in a row that has no usual distance, seats further apart than this are not neighbours.
const MAX_NEIGHBOUR_DISTANCE_IN_RADII = 6;
// Leaves room for the row numbers.
const PLAN_MARGIN_IN_RADII = 4;

export interface PlanSeat extends Point {
  index: number;
  radius: number;
  number: string;
  categoryIndex: number;
  row: PlanRow;
}

export interface PreparedPlan extends Omit<SeatPlan, 'seats'> {
  seats: PlanSeat[];
  /** Computed from the content: the size that a layout declares can be wrong. */
  bounds: Bounds;
  typicalSeatRadius: number;
  maxSeatRadius: number;
  /** The rows, split at their aisles. */
  segments: PlanSeat[][];
  /** By seat index; lower is better. */
  seatScores: Float64Array;
  grid: PointGrid<PlanSeat>;
}

function listSeats({ rows, seats }: SeatPlan): PlanSeat[] {
  const planSeats: PlanSeat[] = [];
  for (const row of rows) {
    for (let index = row.firstSeatIndex; index < row.firstSeatIndex + row.seatCount; index++) {
      planSeats.push({
        index,
        x: seats.x[index] ?? 0,
        y: seats.y[index] ?? 0,
        radius: seats.radius[index] ?? DEFAULT_SEAT_RADIUS,
        number: seats.number[index] ?? '',
        categoryIndex: seats.categoryIndex[index] ?? 0,
        row,
      });
    }
  }
  return planSeats;
}

export function getRowSeats(seats: readonly PlanSeat[], row: PlanRow): PlanSeat[] {
  return seats.slice(row.firstSeatIndex, row.firstSeatIndex + row.seatCount);
}

function splitAtAisles(rowSeats: PlanSeat[]): PlanSeat[][] {
  const distances = rowSeats.map((seat, index) => getDistance(seat, rowSeats[index - 1] ?? seat));
  const aisleDistance = (getMedian(distances.slice(1)) ?? 0) * AISLE_DISTANCE_FACTOR;
  const segments: PlanSeat[][] = [];
  let segment: PlanSeat[] = [];
  rowSeats.forEach((seat, index) => {
    const maxDistance = Math.min(aisleDistance, seat.radius * MAX_NEIGHBOUR_DISTANCE_IN_RADII);
    if (index === 0 || (distances[index] ?? 0) > maxDistance) {
      segment = [];
      segments.push(segment);
    }
    segment.push(seat);
  });
  return segments;
}

export function preparePlan(plan: SeatPlan): PreparedPlan {
  const seats = listSeats(plan);
  const typicalSeatRadius = getMedian(plan.seats.radius) ?? DEFAULT_SEAT_RADIUS;
  const grid = createPointGrid<PlanSeat>(8 * typicalSeatRadius);
  seats.forEach(grid.add);

  const seatBounds = expandBounds(getBounds(seats), typicalSeatRadius * PLAN_MARGIN_IN_RADII);
  const areas = [...plan.areas, ...createZoneCaptions(plan, seats)];
  const areaBounds = areas.map((area) => expandBounds(area.bounds, typicalSeatRadius));
  const getSeatScore = createSeatScorer(plan.areas, seats);
  return {
    ...plan,
    areas,
    seats,
    bounds: getBounds([seatBounds, ...areaBounds].flatMap(getCorners)),
    typicalSeatRadius,
    maxSeatRadius: seats.reduce((radius, seat) => Math.max(radius, seat.radius), 0),
    segments: plan.rows.flatMap((row) => splitAtAisles(getRowSeats(seats, row))),
    seatScores: new Float64Array(seats.map(getSeatScore)),
    grid,
  };
}

/** Returns the seat nearest to `point` whose edge is at most `tolerance` away. */
export function findSeatAt(plan: PreparedPlan, point: Point, tolerance: number): PlanSeat | null {
  let nearestSeat: PlanSeat | null = null;
  let nearestDistance = tolerance;
  for (const seat of plan.grid.findNear(point, plan.maxSeatRadius + tolerance)) {
    const distance = getDistance(seat, point) - seat.radius;
    if (distance <= nearestDistance) {
      nearestSeat = seat;
      nearestDistance = distance;
    }
  }
  return nearestSeat;
}
