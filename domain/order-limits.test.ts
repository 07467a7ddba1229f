import { findOrderLimitViolation } from './order-limits';

const GROUP = { itemId: 1, minCount: 2, maxCount: 3 };

it.each([0, 2, 3])('accepts %i tickets of an item that is sold 2 to 3 at a time', (ticketCount) => {
  expect(findOrderLimitViolation([null, ...Array(ticketCount).fill(GROUP)])).toBeNull();
});

it('does not count the tickets of other items towards a minimum', () => {
  expect(findOrderLimitViolation([null, GROUP, { ...GROUP, itemId: 2 }])).toEqual({
    kind: 'below_minimum',
    limitCount: 2,
    ticketIndex: 1,
  });
});

it('reports the maximum that an order exceeds', () => {
  expect(findOrderLimitViolation(Array(4).fill(GROUP))).toEqual({
    kind: 'above_maximum',
    limitCount: 3,
    ticketIndex: 0,
  });
});
