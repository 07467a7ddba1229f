import { createHash } from 'node:crypto';
import type { ShopLayout, ShopRow } from '@/domain/seating/shop-layout';

const SEAT_DISTANCE = 26;
const ROW_DISTANCE = 32;
const FIRST_ROW_RADIUS = 420;
const ARC_RADIANS = (140 * Math.PI) / 180;
const SEATS_BETWEEN_AISLES = 18;
const ROWS_PER_CATEGORY = 12;

const CATEGORIES = [
  { name: 'Gold', color: '#b45309' },
  { name: 'Silver', color: '#2563eb' },
  { name: 'Bronze', color: '#0d9488' },
];

function createRow(rowIndex: number, maxSeatCount: number): ShopRow {
  const radius = FIRST_ROW_RADIUS + rowIndex * ROW_DISTANCE;
  const positionCount = Math.floor((radius * ARC_RADIANS) / SEAT_DISTANCE);
  const category = CATEGORIES[Math.floor(rowIndex / ROWS_PER_CATEGORY)]?.name ?? 'Bronze';
  const angles = Array.from({ length: positionCount }, (_, index) => index)
    .filter((index) => (index + 1) % (SEATS_BETWEEN_AISLES + 1) !== 0)
    .map((index) => (index / (positionCount - 1) - 0.5) * ARC_RADIANS);
  return {
    row_number: String(rowIndex + 1),
    row_number_position: 'both',
    seats: angles.slice(0, maxSeatCount).map((angle, index) => ({
      // As incompressible as the UUIDs of real plans.
      seat_guid: createHash('md5').update(`${rowIndex}/${index}`).digest('hex'),
      seat_number: String(index + 1),
      position: { x: radius * Math.sin(angle), y: radius * Math.cos(angle) },
      category,
    })),
  };
}

/** A plan in the shop's format with `seatCount` seats in curved rows, for tests and benchmarks. */
export function createArenaLayout(seatCount: number): ShopLayout {
  const rows: ShopRow[] = [];
  for (let remainingCount = seatCount; remainingCount > 0;) {
    const row = createRow(rows.length, remainingCount);
    rows.push(row);
    remainingCount -= row.seats.length;
  }
  const stage = {
    shape: 'rectangle',
    color: '#cccccc',
    position: { x: -250, y: 0 },
    rectangle: { width: 500, height: 160 },
    text: { text: 'STAGE', position: { x: 250, y: 80 }, size: 48 },
  };
  return {
    categories: CATEGORIES,
    zones: [{ name: 'Arena', position: { x: 0, y: 0 }, rows, areas: [stage] }],
  };
}
