/** A theatre of 900 seats in the shop's layout format: curved rows, two aisles and a balcony. */
import type { Layout } from '../records';

const SEAT_PITCH = 26;
const ROW_PITCH = 32;
const AISLE_WIDTH = 30;
const PLAN_WIDTH = 1260;
/** How far the ends of a row bend towards the stage, per square pixel of distance from the centre. */
const CURVATURE = 0.00016;

export const SEAT_CATEGORIES = { stalls: 'Stalls', rear: 'Rear', balcony: 'Balcony' } as const;

interface RowPlan {
  name: string;
  category: string;
  sideSeatCount: number;
  centreSeatCount: number;
}

function buildZone(
  zoneId: string,
  name: string,
  top: number,
  rowPlans: RowPlan[],
): Layout['zones'][number] {
  const rows = rowPlans.map(({ sideSeatCount, centreSeatCount, ...row }, rowIndex) => {
    const seatCount = 2 * sideSeatCount + centreSeatCount;
    const seats = Array.from({ length: seatCount }, (_, seatIndex) => {
      const offset = seatIndex - (seatCount - 1) / 2;
      const isBeyondAisle = Math.abs(offset) > centreSeatCount / 2;
      const x = offset * SEAT_PITCH + (isBeyondAisle ? Math.sign(offset) * AISLE_WIDTH : 0);
      return {
        seat_guid: `${zoneId}-${row.name}-${seatIndex + 1}`,
        seat_number: String(seatIndex + 1),
        category: row.category,
        position: { x, y: -Math.round(CURVATURE * x * x * 10) / 10 },
      };
    });
    const position = { x: PLAN_WIDTH / 2, y: rowIndex * ROW_PITCH };
    return { row_number: row.name, row_number_position: 'both', position, seats };
  });
  const zone = { name, zone_id: zoneId, position: { x: 0, y: top }, rows };
  return zone;
}

function buildLabel(text: string, y: number): object {
  const label = { text, size: 18, color: '#5b6b82', position: { x: 0, y: 0 } };
  return { shape: 'text', position: { x: PLAN_WIDTH / 2, y }, text: label };
}

export function buildGreatHallLayout(): Layout {
  // The stalls widen from 28 to 44 seats a row, 648 in all. The balcony has 6 rows of 42.
  const stallsRows = [...'ABCDEFGHJKLMNPQRST'].map((name, index) => ({
    name,
    category: index < 10 ? SEAT_CATEGORIES.stalls : SEAT_CATEGORIES.rear,
    sideSeatCount: 5 + Math.floor(index / 2),
    centreSeatCount: 18,
  }));
  const balconyRows = [...'123456'].map((name) => ({
    name,
    category: SEAT_CATEGORIES.balcony,
    sideSeatCount: 12,
    centreSeatCount: 18,
  }));
  const stage = {
    shape: 'rectangle',
    color: '#dbe3ee',
    position: { x: PLAN_WIDTH / 2 - 260, y: -130 },
    rectangle: { width: 520, height: 70 },
    text: { text: 'Stage', size: 22, color: '#5b6b82', position: { x: 260, y: 35 } },
  };
  const layout = {
    name: 'Great Hall',
    size: { width: PLAN_WIDTH, height: 1020 },
    categories: [
      { name: SEAT_CATEGORIES.stalls, color: '#2563eb' },
      { name: SEAT_CATEGORIES.rear, color: '#0d9488' },
      { name: SEAT_CATEGORIES.balcony, color: '#7c3aed' },
    ],
    zones: [
      { ...buildZone('stalls', 'Stalls', 150, stallsRows), areas: [stage] },
      { ...buildZone('balcony', 'Balcony', 820, balconyRows), areas: [buildLabel('Balcony', -50)] },
    ],
  };
  return layout;
}
