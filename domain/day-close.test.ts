import { getDuePeriodClosings, summariseCount } from './day-close';

describe('getDuePeriodClosings', () => {
  it.each([
    ['in the middle of a month', '2027-07-10', '2027-07-09', []],
    ['on the last day of a month', '2027-07-31', '2027-07-30', ['monthly_closing']],
    ['at a second close on that day', '2027-07-31', '2027-07-31', []],
    ['on the day after it', '2027-08-01', '2027-07-31', []],
    ['after a month whose last day was not open', '2027-08-02', '2027-07-29', ['monthly_closing']],
    ['on 28 February of a leap year', '2028-02-28', '2028-02-27', []],
    ["on a register's first day", '2027-08-01', null, []],
    ['after a Christmas break', '2028-01-03', '2027-12-23', ['monthly_closing', 'yearly_closing']],
  ])('%s', (_name, businessDate, previousBusinessDate, expected) => {
    expect(getDuePeriodClosings(businessDate, previousBusinessDate)).toEqual(expected);
  });
});

describe('summariseCount', () => {
  const input = { amountCents: 999, countsByValueCents: { 5000: 2, 200: 0, 10: 3 } };

  it('sums the denominations that were counted', () => {
    expect(summariseCount({ ...input, mode: 'denominations' })).toEqual({
      countedCents: 10_030,
      denominations: [
        { valueCents: 5000, count: 2 },
        { valueCents: 10, count: 3 },
      ],
    });
  });

  it('ignores the denominations when one amount was entered', () => {
    expect(summariseCount({ ...input, mode: 'amount' })).toEqual({
      countedCents: 999,
      denominations: [],
    });
  });
});
