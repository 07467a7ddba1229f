/** Decides what is drawn of a plan in one region. The number of groups does not grow with the plan. */
import { containsPoint, expandBounds, getDistance } from './geometry';
import { type CentredLabel, createGlyphRun, type GlyphRun } from './glyph-run';
import type { PlanSeat, PreparedPlan } from './prepared-plan';
import { getShortSeatNumber } from './seat-label';
import type { Bounds } from './seat-plan';
import { getSeatState } from './seat-states';

export type DetailLevel = 'dots' | 'shapes' | 'numbers';

const MIN_SHAPE_RADIUS_DP = 5;
const MIN_NUMBER_RADIUS_DP = 8;
const ROW_NUMBER_DISTANCE_IN_RADII = 2.3;

export function getDetailLevel(plan: PreparedPlan, scale: number): DetailLevel {
  const radiusDp = plan.typicalSeatRadius * scale;
  if (radiusDp >= MIN_NUMBER_RADIUS_DP) return 'numbers';
  return radiusDp >= MIN_SHAPE_RADIUS_DP ? 'shapes' : 'dots';
}

export interface SeatGroups {
  freeByColor: Map<string, PlanSeat[]>;
  /** Free, but outside the category filter. */
  filteredOut: PlanSeat[];
  held: PlanSeat[];
  sold: PlanSeat[];
  blocked: PlanSeat[];
}

/** `categoryColors` is by category index, with null for a category that is filtered out. */
export function groupSeats(
  plan: PreparedPlan,
  states: string,
  region: Bounds,
  categoryColors: readonly (string | null)[],
): SeatGroups {
  const groups: SeatGroups = {
    freeByColor: new Map(),
    filteredOut: [],
    held: [],
    sold: [],
    blocked: [],
  };
  const seatRegion = expandBounds(region, plan.maxSeatRadius);
  for (const seat of plan.seats) {
    if (!containsPoint(seatRegion, seat)) continue;
    const state = getSeatState(states, seat.index);
    const color = categoryColors[seat.categoryIndex];
    if (state !== 'free') groups[state].push(seat);
    else if (!color) groups.filteredOut.push(seat);
    else if (groups.freeByColor.has(color)) groups.freeByColor.get(color)?.push(seat);
    else groups.freeByColor.set(color, [seat]);
  }
  return groups;
}

/** Numbers of more than two characters get a smaller font. */
export function createSeatNumberRuns(plan: PreparedPlan, seats: readonly PlanSeat[]): GlyphRun[] {
  const labels = seats.map((seat) => ({
    x: seat.x,
    y: seat.y,
    text: getShortSeatNumber(seat).slice(-4),
  }));
  return [
    createGlyphRun(
      labels.filter(({ text }) => text.length <= 2),
      plan.typicalSeatRadius,
    ),
    createGlyphRun(
      labels.filter(({ text }) => text.length > 2),
      plan.typicalSeatRadius * 0.7,
    ),
  ].filter(({ text }) => text !== '');
}

/** Continues the line from `innerSeat` through `outerSeat`, so that the number follows a curve. */
function createRowNumberLabel(outerSeat: PlanSeat, innerSeat: PlanSeat | undefined): CentredLabel {
  const from =
    innerSeat?.row === outerSeat.row ? innerSeat : { x: outerSeat.x + 1, y: outerSeat.y };
  const factor =
    (ROW_NUMBER_DISTANCE_IN_RADII * outerSeat.radius) / (getDistance(outerSeat, from) || 1);
  return {
    text: outerSeat.row.number,
    x: outerSeat.x + (outerSeat.x - from.x) * factor,
    y: outerSeat.y + (outerSeat.y - from.y) * factor,
  };
}

export function listRowNumbers({ rows, seats }: PreparedPlan): CentredLabel[] {
  return rows.flatMap(({ numberPosition, firstSeatIndex, seatCount }) => {
    const lastSeatIndex = firstSeatIndex + seatCount - 1;
    const firstSeat = seats[firstSeatIndex];
    const lastSeat = seats[lastSeatIndex];
    if (!firstSeat || !lastSeat || numberPosition === 'none') return [];
    const start = createRowNumberLabel(firstSeat, seats[firstSeatIndex + 1]);
    const end = createRowNumberLabel(lastSeat, seats[lastSeatIndex - 1]);
    return { start: [start], end: [end], both: [start, end] }[numberPosition];
  });
}

/** The rows that cross the vertical line at `x` roughly at a right angle, each with its height there. */
export function listRowsCrossing(
  { rows, seats }: PreparedPlan,
  x: number,
): { text: string; y: number }[] {
  return rows.flatMap(({ number, numberPosition, firstSeatIndex, seatCount }) => {
    if (numberPosition === 'none') return [];
    for (let index = firstSeatIndex + 1; index < firstSeatIndex + seatCount; index++) {
      const from = seats[index - 1];
      const to = seats[index];
      if (!from || !to || from.x <= x === to.x <= x) continue;
      const slope = (to.y - from.y) / (to.x - from.x);
      return Math.abs(slope) < 1 ? { text: number, y: from.y + slope * (x - from.x) } : [];
    }
    return [];
  });
}
