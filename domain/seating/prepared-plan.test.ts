import fc from 'fast-check';
import { createArenaLayout } from '@/dev/seed/arena-layout';
import { createGridZone, createLayout, prepareLayout } from '@/tests/support/seat-layouts';
import { getDistance } from './geometry';
import { findSeatAt } from './prepared-plan';
import { formatSeatLabel, summariseSeatLabels } from './seat-label';
import type { ShopLayout } from './shop-layout';

describe('preparePlan', () => {
  it('splits curved rows at their aisles', () => {
    const { segments } = prepareLayout(createArenaLayout(37));

    expect(segments.map((segment) => segment.length)).toEqual([18, 18, 1]);
  });

  it('names the zones of a plan that has no labels', () => {
    const zones = ['Block A', 'Block B'].map((name) => ({
      ...createGridZone(['ff'], name),
      areas: [],
    }));

    expect(prepareLayout(createLayout(...zones)).areas.map(({ label }) => label?.text)).toEqual([
      'Block A',
      'Block B',
    ]);
  });

  it('prepares a plan without seats', () => {
    expect(prepareLayout(createLayout()).seats).toEqual([]);
  });
});

describe('findSeatAt', () => {
  const plan = prepareLayout(createArenaLayout(2000));

  it('agrees with a search through all seats', () => {
    const point = fc.record({
      x: fc.integer({ min: -1300, max: 1300 }),
      y: fc.integer({ min: 100, max: 1400 }),
    });

    fc.assert(
      fc.property(point, (position) => {
        const nearestDistance = Math.min(...plan.seats.map((seat) => getDistance(seat, position)));

        const seat = findSeatAt(plan, position, 6);

        expect(seat && getDistance(seat, position)).toBe(
          nearestDistance <= 16 ? nearestDistance : null,
        );
      }),
      { seed: 4, numRuns: 500 },
    );
  });
});

describe('formatSeatLabel', () => {
  function formatFirstSeat(layout: ShopLayout): string | undefined {
    const plan = prepareLayout(layout);
    return plan.seats.map((seat) =>
      formatSeatLabel(plan, seat, { row: 'Row %s', seat: 'Seat %s' }),
    )[0];
  }

  it('omits the zone of a plan with one zone', () => {
    expect(formatFirstSeat(createLayout(createGridZone(['f'])))).toBe('Row A · Seat 1');
  });

  it('names the zone of a plan with several', () => {
    const layout = createLayout(createGridZone(['f']), createGridZone(['f'], 'Balcony'));

    expect(formatFirstSeat(layout)).toBe('Stalls · Row A · Seat 1');
  });

  it('uses the wording of the plan', () => {
    const zone = createGridZone(['f']);
    const rows = zone.rows.map((row) => ({
      ...row,
      row_label: 'Table %s',
      seat_label: 'Chair %s',
    }));

    expect(formatFirstSeat(createLayout({ ...zone, rows }))).toBe('Table A · Chair 1');
  });

  it('drops a row that the seat number repeats', () => {
    const seat = {
      seat_guid: 'g',
      seat_number: '12-6',
      position: { x: 0, y: 0 },
      category: 'Stalls',
    };
    const layout = createLayout({
      position: { x: 0, y: 0 },
      rows: [{ row_number: '12', seats: [seat] }],
    });

    expect(formatFirstSeat(layout)).toBe('Row 12 · Seat 6');
  });
});

describe('summariseSeatLabels', () => {
  it('names the row once', () => {
    expect(summariseSeatLabels(['Row D · Seat 6', 'Row D · Seat 7'])).toBe('Row D · Seat 6, 7');
  });

  it('returns null for seats of several rows', () => {
    expect(summariseSeatLabels(['Row D · Seat 6', 'Row E · Seat 6'])).toBeNull();
  });
});
