import { buildQuota } from '@/tests/support/museum-catalogue';
import { addTicketCounts, calculateAvailableCount, calculateSlotCapacity } from './capacity';

const ADMISSION = buildQuota({
  priceCategoryIds: ['adult', 'tour'],
  size: 120,
  availableCount: 42,
});
const TOUR = buildQuota({ priceCategoryIds: ['tour'], size: 15, availableCount: 5 });
const BALCONY = buildQuota({ priceCategoryIds: ['balcony'], size: 80, availableCount: 8 });
const UNLIMITED = buildQuota({ priceCategoryIds: ['pass'], size: null, availableCount: null });

describe('calculateAvailableCount', () => {
  it.each([
    ['adult', {}, 42],
    ['tour', {}, 5],
    ['adult', { 'slot/tour': 3 }, 39],
    ['tour', { 'slot/adult': 40 }, 2],
    ['adult', { 'other-slot/adult': 40 }, 42],
    ['tour', { 'slot/tour': 6 }, -1],
    ['pass', { 'slot/pass': 500 }, Infinity],
    ['unlisted', {}, 0],
  ])('leaves for %s after %j: %d', (priceCategoryId, takenCounts, expected) => {
    expect(
      calculateAvailableCount([ADMISSION, TOUR, UNLIMITED], priceCategoryId, [takenCounts]),
    ).toBe(expected);
  });
});

describe('calculateSlotCapacity', () => {
  it.each([
    ['counts a nested quota once', [TOUR, ADMISSION], { availableCount: 42, size: 120 }],
    ['adds separate quotas', [ADMISSION, BALCONY], { availableCount: 50, size: 200 }],
    ['ignores an unlimited extra', [ADMISSION, UNLIMITED], { availableCount: 42, size: 120 }],
    ['is unlimited without a limit', [UNLIMITED], { availableCount: Infinity, size: Infinity }],
    ['is zero without a quota', [], { availableCount: 0, size: 0 }],
  ])('%s', (_title, quotas, expected) => {
    expect(calculateSlotCapacity(quotas, [])).toEqual(expected);
  });

  it('is never negative', () => {
    expect(calculateSlotCapacity([BALCONY], [{ 'slot/balcony': 9 }]).availableCount).toBe(0);
  });
});

it('addTicketCounts leaves out seats', () => {
  const ticket = { timeSlotId: 'slot', priceCategoryId: 'adult', seatId: null };

  expect(addTicketCounts({ 'slot/adult': 1 }, [ticket, { ...ticket, seatId: 'a5' }])).toEqual({
    'slot/adult': 2,
  });
});
