import { getBounds } from './geometry';
import type { PlanArea, PlanRow, Point, SeatPlan } from './seat-plan';

const MIN_SIZE = 16;
const MAX_SIZE = 36;
const SIZE_PER_ZONE_WIDTH = 1 / 16;

/** Names each zone above its seats, for a plan of several zones whose author has labelled nothing. */
export function createZoneCaptions(
  { areas, zoneNames }: SeatPlan,
  seats: readonly (Point & { row: PlanRow })[],
): PlanArea[] {
  if (zoneNames.length < 2 || areas.some(({ label }) => label)) return [];
  return zoneNames.flatMap((text, zoneIndex) => {
    const zoneSeats = seats.filter(({ row }) => row.zoneIndex === zoneIndex);
    if (!text || zoneSeats.length === 0) return [];
    const { left, right, top } = getBounds(zoneSeats);
    const size = Math.min(Math.max((right - left) * SIZE_PER_ZONE_WIDTH, MIN_SIZE), MAX_SIZE);
    const label = { text, size, rotation: 0, x: (left + right) / 2, y: top - 1.6 * size };
    return {
      path: '',
      color: null,
      label,
      bounds: { left, right, top: label.y - size, bottom: top },
    };
  });
}
