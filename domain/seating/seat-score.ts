/** Rates seats by their view. The shop's format marks no stage, so its position is inferred. */
import { getBounds, getCentre, getDistance } from './geometry';
import type { PlanArea, PlanRow, Point } from './seat-plan';

const STAGE_TEXT_PATTERN =
  /stage|b(ü|ue)hne|podium|screen|leinwand|court|pitch|spielfeld|manege|altar/i;

// A step away from the centre line costs this much on top of the added distance to the stage.
const OFF_CENTRE_WEIGHT = 0.5;

interface SeatInRow extends Point {
  row: PlanRow;
}

function isBeforeRow(first: PlanRow, second: PlanRow): boolean {
  const difference = Number(first.number) - Number(second.number);
  if (!Number.isNaN(difference)) return difference < 0;
  // Z comes before AA.
  const lengthDifference = first.number.length - second.number.length;
  return lengthDifference === 0 ? first.number < second.number : lengthDifference < 0;
}

/** The area that is labelled as a stage, or else the middle of every zone's first row. */
function findStagePosition(areas: readonly PlanArea[], seats: readonly SeatInRow[]): Point {
  const stage = areas.find((area) => STAGE_TEXT_PATTERN.test(area.label?.text ?? ''));
  if (stage) return getCentre(stage.bounds);

  const frontRowsByZone = new Map<number, PlanRow>();
  for (const row of new Set(seats.map((seat) => seat.row))) {
    const frontRow = frontRowsByZone.get(row.zoneIndex);
    if (!frontRow || isBeforeRow(row, frontRow)) frontRowsByZone.set(row.zoneIndex, row);
  }
  return getCentre(
    getBounds(seats.filter(({ row }) => row.number === frontRowsByZone.get(row.zoneIndex)?.number)),
  );
}

/** The returned score is lower for a seat that is nearer to the stage and more central. */
export function createSeatScorer(
  areas: readonly PlanArea[],
  seats: readonly SeatInRow[],
): (seat: Point) => number {
  const stage = findStagePosition(areas, seats);
  const audience = getCentre(getBounds(seats));
  const isStageAtSide = Math.abs(audience.x - stage.x) > Math.abs(audience.y - stage.y);
  const lateralAxis = isStageAtSide ? 'y' : 'x';
  return (seat) =>
    getDistance(seat, stage) + OFF_CENTRE_WEIGHT * Math.abs(seat[lateralAxis] - stage[lateralAxis]);
}
