import { convertLayout } from '@/domain/seating/convert-layout';
import { type PreparedPlan, preparePlan } from '@/domain/seating/prepared-plan';
import type { ShopLayout, ShopZone } from '@/domain/seating/shop-layout';

const SEAT_DISTANCE = 30;

/**
 * One string per row, named A, B and so on; each character is a seat, and a space is an aisle.
 * A seat's guid is its zone, row and number, such as `Stalls-A1`. The stage is centred above.
 */
export function createGridZone(rows: readonly string[], name = 'Stalls'): ShopZone {
  const width = (Math.max(...rows.map((row) => row.length)) - 1) * SEAT_DISTANCE;
  return {
    name,
    position: { x: 0, y: 0 },
    areas: [{ shape: 'text', text: { text: 'Stage', position: { x: width / 2, y: -100 } } }],
    rows: rows.map((row, rowIndex) => {
      const rowNumber = String.fromCharCode(65 + rowIndex);
      const columns = [...row].flatMap((character, column) => (character === ' ' ? [] : [column]));
      return {
        row_number: rowNumber,
        position: { x: 0, y: rowIndex * SEAT_DISTANCE },
        seats: columns.map((column, index) => ({
          seat_guid: `${name}-${rowNumber}${index + 1}`,
          seat_number: String(index + 1),
          position: { x: column * SEAT_DISTANCE, y: 0 },
          category: 'Stalls',
        })),
      };
    }),
  };
}

export function createLayout(...zones: ShopZone[]): ShopLayout {
  return { categories: [{ name: 'Stalls', color: '#2563eb' }], zones };
}

export function prepareLayout(layout: ShopLayout): PreparedPlan {
  return preparePlan(convertLayout(layout).plan);
}
