import { MAX_SEATS_PER_PLAN } from '@/domain/limits';
import { convertArea, normalizeColor } from './convert-area';
import { addPoints, getBounds, getDistance, ORIGIN, roundCoordinate } from './geometry';
import type { SeatPlan } from './seat-plan';
import { getSeatRadius, type ShopLayout, type ShopSeat } from './shop-layout';
import { separateZones } from './zone-positions';

export class SeatPlanError extends Error {}

export interface ConvertedLayout {
  plan: SeatPlan;
  /** The shop's id of each seat, by seat index. */
  seatGuids: string[];
}

function getPathLength(seats: readonly ShopSeat[]): number {
  return seats.reduce(
    (length, seat, index) =>
      length + getDistance(seat.position, (seats[index - 1] ?? seat).position),
    0,
  );
}

/**
 * A layout may list a row by number (1, 2, 3) although its seats stand as 3, 1, 2. Sorting along
 * the row corrects that, but would scramble a round table, so the shorter path wins.
 */
function sortAlongRow(seats: ShopSeat[]): ShopSeat[] {
  const { left, top, right, bottom } = getBounds(seats.map((seat) => seat.position));
  const axis = right - left >= bottom - top ? 'x' : 'y';
  const sortedSeats = [...seats].sort((a, b) => a.position[axis] - b.position[axis]);
  return getPathLength(sortedSeats) < getPathLength(seats) - 1 ? sortedSeats : seats;
}

function assertUsable(layout: ShopLayout): void {
  const rows = layout.zones.flatMap((zone) => zone.rows);
  const seatCount = rows.reduce((count, row) => count + row.seats.length, 0);
  if (seatCount > MAX_SEATS_PER_PLAN) {
    throw new SeatPlanError(`seatCount ${seatCount} exceeds the limit of ${MAX_SEATS_PER_PLAN}`);
  }
  const seatGuids = new Set<string>();
  for (const { seat_guid: seatGuid } of rows.flatMap((row) => row.seats)) {
    if (seatGuids.has(seatGuid)) throw new SeatPlanError(`seat_guid ${seatGuid} is not unique`);
    seatGuids.add(seatGuid);
  }
}

/** Throws a `SeatPlanError` if the layout has too many seats or repeats a `seat_guid`. */
export function convertLayout(layout: ShopLayout): ConvertedLayout {
  assertUsable(layout);
  const zones = separateZones(layout.zones);
  const plan: SeatPlan = {
    zoneNames: zones.map((zone) => zone.name?.trim() ?? ''),
    categories: layout.categories.map(({ name, color }) => ({
      name,
      color: normalizeColor(color),
    })),
    areas: zones.flatMap(({ areas = [], position }) =>
      areas.flatMap((area) => convertArea(area, position) ?? []),
    ),
    rows: [],
    seats: { x: [], y: [], radius: [], number: [], categoryIndex: [] },
  };
  const seatGuids: string[] = [];

  // The format does not guarantee that a seat's category is declared.
  function getCategoryIndex(name: string): number {
    const index = plan.categories.findIndex((category) => category.name === name);
    return index >= 0 ? index : plan.categories.push({ name, color: null }) - 1;
  }

  zones.forEach((zone, zoneIndex) => {
    for (const row of zone.rows.filter(({ seats }) => seats.length > 0)) {
      plan.rows.push({
        zoneIndex,
        number: row.row_number,
        rowLabel: row.row_label || null,
        seatLabel: row.seat_label || null,
        // Older layouts lack the field; null is the author's choice to hide the number.
        numberPosition:
          row.row_number_position === null ? 'none' : (row.row_number_position ?? 'start'),
        firstSeatIndex: seatGuids.length,
        seatCount: row.seats.length,
      });
      const rowPosition = addPoints(zone.position, row.position ?? ORIGIN);
      for (const seat of sortAlongRow(row.seats)) {
        plan.seats.x.push(roundCoordinate(rowPosition.x + seat.position.x));
        plan.seats.y.push(roundCoordinate(rowPosition.y + seat.position.y));
        plan.seats.radius.push(roundCoordinate(getSeatRadius(seat)));
        plan.seats.number.push(seat.seat_number);
        plan.seats.categoryIndex.push(getCategoryIndex(seat.category));
        seatGuids.push(seat.seat_guid);
      }
    }
  });
  return { plan, seatGuids };
}
