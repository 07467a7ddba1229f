import { createGridZone, createLayout, prepareLayout } from '@/tests/support/seat-layouts';
import { formatCountdown } from './countdown';
import { createSeatNumberRuns, groupSeats, listRowNumbers, listRowsCrossing } from './plan-drawing';

const plan = prepareLayout(createLayout(createGridZone(['ffff', ' ff'])));

describe('groupSeats', () => {
  it('groups the seats by state', () => {
    const { freeByColor, held, sold, blocked } = groupSeats(plan, 'fhsbff', plan.bounds, ['blue']);

    const groups = [freeByColor.get('blue'), held, sold, blocked];
    expect(groups.map((seats) => seats?.map(({ index }) => index))).toEqual([
      [0, 4, 5],
      [1],
      [2],
      [3],
    ]);
  });

  it('sets the free seats of a filtered category apart', () => {
    expect(groupSeats(plan, 'fhsbff', plan.bounds, [null]).filteredOut).toHaveLength(3);
  });

  it('omits the seats outside the region', () => {
    const region = { left: 0, top: 0, right: 25, bottom: 0 };

    expect(groupSeats(plan, 'ssssss', region, ['blue']).sold.map(({ index }) => index)).toEqual([
      0, 1,
    ]);
  });
});

describe('createSeatNumberRuns', () => {
  it('centres each number on its seat', () => {
    expect(createSeatNumberRuns(plan, plan.seats.slice(1, 3))).toEqual([
      { text: '23', x: '26.8 56.8', y: '3.6 3.6', fontSize: 10 },
    ]);
  });
});

describe('row numbers', () => {
  it('stand before the first seat of each row', () => {
    expect(listRowNumbers(plan)).toEqual([
      { text: 'A', x: -23, y: 0 },
      { text: 'B', x: 7, y: 30 },
    ]);
  });

  it('are pinned only for rows that the edge cuts', () => {
    expect(listRowsCrossing(plan, 15)).toEqual([{ text: 'A', y: 0 }]);
  });
});

describe('formatCountdown', () => {
  it.each([
    [581_000, '9:41'],
    [4200, '0:05'],
    [-300, '0:00'],
    [600_900, '10:00'],
  ])('shows %d ms as %s', (remainingMs, expected) => {
    expect(formatCountdown(remainingMs)).toBe(expected);
  });
});
