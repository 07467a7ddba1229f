import fc from 'fast-check';
import { createGridZone, createLayout, prepareLayout } from '@/tests/support/seat-layouts';
import { findBestSeats } from './best-seats';
import type { PlanSeat } from './prepared-plan';

/** In `rows`, `f` is a free seat, `s` a sold seat and a space an aisle. */
function findInRows(rows: string[], seatCount: number): PlanSeat[] | null {
  const states = rows.join('').replaceAll(' ', '');
  const plan = prepareLayout(createLayout(createGridZone(rows)));
  return findBestSeats(plan, seatCount, (seat) => states[seat.index] === 'f');
}

function findSeatNames(rows: string[], seatCount: number): string[] | undefined {
  return findInRows(rows, seatCount)?.map((seat) => seat.row.number + seat.number);
}

describe('findBestSeats', () => {
  it('returns the middle of the front row in an empty hall', () => {
    expect(findSeatNames(['ffffffff', 'ffffffff'], 2)).toEqual(['A4', 'A5']);
  });

  it('prefers the middle of the second row to the edge of the first', () => {
    expect(findSeatNames(['ffssssssssss', 'ffffffffffff'], 2)).toEqual(['B6', 'B7']);
  });

  it('does not cross an aisle', () => {
    expect(findSeatNames(['ssf fss', 'ffs sss'], 2)).toEqual(['B1', 'B2']);
  });

  it('goes back a row to leave no single seat', () => {
    expect(findSeatNames(['sfffs', 'ssffs'], 2)).toEqual(['B3', 'B4']);
  });

  it('leaves a single seat when there is no other choice', () => {
    expect(findSeatNames(['fffsss'], 2)).toEqual(['A2', 'A3']);
  });

  it('returns null when no seats are side by side', () => {
    expect(findInRows(['fsf', 'sfs'], 2)).toBeNull();
  });

  it.each([0, -1, 1.5, NaN])('returns null for seatCount %p', (seatCount) => {
    expect(findInRows(['ffff'], seatCount)).toBeNull();
  });

  it('takes the lowest row as the front when no stage is labelled', () => {
    const zone = createGridZone(['ff', 'ff', 'ff']);
    const rows = zone.rows.map((row, index) => ({ ...row, row_number: String(11 - index) }));
    const plan = prepareLayout(createLayout({ ...zone, rows, areas: [] }));

    expect(findBestSeats(plan, 2, () => true)?.[0]?.row.number).toBe('9');
  });
});

describe('findBestSeats on random halls', () => {
  const block = fc.string({ unit: fc.constantFrom('f', 'f', 's'), minLength: 3, maxLength: 9 });
  const row = fc.array(block, { minLength: 1, maxLength: 3 }).map((blocks) => blocks.join(' '));
  const hall = fc.array(row, { minLength: 1, maxLength: 6 });
  const count = fc.integer({ min: 1, max: 6 });

  function assertProperty(check: (rows: string[], seatCount: number) => void): void {
    fc.assert(fc.property(hall, count, check), { seed: 4, numRuns: 300 });
  }

  function markSold(rows: string[], seats: PlanSeat[]): string[] {
    const isChosen = (rowIndex: number, column: number): boolean =>
      seats.some(({ x, y }) => x === column * 30 && y === rowIndex * 30);
    return rows.map((text, rowIndex) =>
      text.replace(/f/g, (free, column: number) => (isChosen(rowIndex, column) ? 'X' : free)),
    );
  }

  it('returns one unbroken run of free seats exactly when the hall has one', () => {
    assertProperty((rows, seatCount) => {
      const markedRows = markSold(rows, findInRows(rows, seatCount) ?? []).join('\n');

      expect(markedRows.includes('X'.repeat(seatCount))).toBe(
        rows.join('\n').includes('f'.repeat(seatCount)),
      );
    });
  });

  it('leaves no single seat whenever a run allows that', () => {
    assertProperty((rows, seatCount) => {
      const runs = rows.join('\n').match(/f+/g) ?? [];
      fc.pre(runs.some(({ length }) => length === seatCount || length >= seatCount + 2));

      const markedRows = markSold(rows, findInRows(rows, seatCount) ?? []).join('\n');

      expect(markedRows).not.toMatch(/(?<!f)fX|Xf(?!f)/);
    });
  });
});
