import fc from 'fast-check';
import { createArenaLayout } from '@/dev/seed/arena-layout';
import { createGridZone, createLayout } from '@/tests/support/seat-layouts';
import { convertLayout } from './convert-layout';
import type { PlanArea } from './seat-plan';
import type { ShopArea, ShopSeat, ShopZone } from './shop-layout';

function createSeat(number: string, x: number, y = 0, category = 'Stalls'): ShopSeat {
  return { seat_guid: `guid-${number}`, seat_number: number, position: { x, y }, category };
}

function createZone(seats: ShopSeat[]): ShopZone {
  return {
    position: { x: 100, y: 200 },
    rows: [{ row_number: 'A', position: { x: 10, y: 20 }, seats }],
  };
}

function convertOneArea(area: ShopArea): PlanArea | undefined {
  return convertLayout(createLayout({ ...createZone([]), areas: [area] })).plan.areas[0];
}

describe('convertLayout', () => {
  it('adds the positions of zone, row and seat', () => {
    const { plan } = convertLayout(createLayout(createZone([createSeat('1', 1, 2)])));

    expect(plan.seats).toMatchObject({ x: [111], y: [222], radius: [10] });
  });

  it('orders a row with odd and even sides as its seats stand', () => {
    const seats = [
      createSeat('1', 30),
      createSeat('2', 60),
      createSeat('3', 0),
      createSeat('4', 90),
    ];

    const { seatGuids } = convertLayout(createLayout(createZone(seats)));

    expect(seatGuids).toEqual(['guid-3', 'guid-1', 'guid-2', 'guid-4']);
  });

  it('keeps the order of seats around a table', () => {
    const seats = [0, 1, 2, 3, 4, 5].map((index) =>
      createSeat(String(index), 40 * Math.cos(index), 40 * Math.sin(index)),
    );

    const { plan } = convertLayout(createLayout(createZone(seats)));

    expect(plan.seats.number).toEqual(['0', '1', '2', '3', '4', '5']);
  });

  it('adds a category that a seat names and the layout does not declare', () => {
    const { plan } = convertLayout(createLayout(createZone([createSeat('1', 0, 0, 'Box')])));

    expect(plan.categories[1]).toEqual({ name: 'Box', color: null });
  });

  it('rejects a repeated seat_guid', () => {
    const layout = createLayout(createZone([createSeat('1', 0), createSeat('1', 30)]));

    expect(() => convertLayout(layout)).toThrow('seat_guid guid-1 is not unique');
  });

  it('rejects more than 50,000 seats', () => {
    expect(() => convertLayout(createArenaLayout(50_001))).toThrow('seatCount 50001 exceeds');
  });
});

describe('convertLayout with areas', () => {
  it('rotates a rectangle clockwise about its position', () => {
    const area = convertOneArea({
      shape: 'rectangle',
      position: { x: 0, y: 0 },
      rotation: 90,
      rectangle: { width: 80, height: 20 },
    });

    expect(area?.bounds).toEqual({ left: 80, top: 200, right: 100, bottom: 280 });
  });

  it('centres a circle on its position', () => {
    const area = convertOneArea({ shape: 'circle', circle: { radius: 5 } });

    expect(area?.path).toBe('M95 200A5 5 0 0 1 105 200A5 5 0 0 1 95 200Z');
  });

  it('closes a polygon', () => {
    const points = [
      { x: 0, y: 0 },
      { x: 9, y: 0 },
      { x: 0, y: 9 },
    ];

    expect(convertOneArea({ shape: 'polygon', polygon: { points } })?.path).toBe(
      'M100 200L109 200L100 209Z',
    );
  });

  it.each([
    ['#EEE', '#eeeeee'],
    ['transparent', null],
  ])('reads the colour %s as %s', (color, expectedColor) => {
    expect(convertOneArea({ shape: 'circle', circle: { radius: 5 }, color })?.color).toBe(
      expectedColor,
    );
  });
});

describe('convertLayout with overlapping zones', () => {
  it('does not move a zone that fills the aisle of another', () => {
    const innerZone = { ...createGridZone(['f'], 'Inner'), position: { x: 30, y: 0 } };

    const { plan } = convertLayout(createLayout(createGridZone(['f f']), innerZone));

    expect(plan.seats.x).toEqual([0, 60, 30]);
  });

  it('gives every seat a position of its own', () => {
    const offset = fc.integer({ min: -4, max: 4 }).map((step) => step * 30);
    const positions = fc.array(fc.record({ x: offset, y: offset }), { minLength: 2, maxLength: 6 });

    fc.assert(
      fc.property(positions, (zonePositions) => {
        const zones = zonePositions.map((position, index) => ({
          ...createGridZone(['ffff', 'ffff', 'ffff'], `Zone ${index}`),
          position,
        }));

        const { x, y } = convertLayout(createLayout(...zones)).plan.seats;

        expect(new Set(x.map((value, index) => `${value}/${y[index]}`)).size).toBe(x.length);
      }),
      { seed: 4 },
    );
  });
});
