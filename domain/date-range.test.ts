import { formatDateRange, getPresetRange, parseTypedDate } from './date-range';

describe('getPresetRange', () => {
  it.each([
    ['thisMonth', '2028-03-31', '2028-03-01', '2028-03-31'],
    ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
    ['lastMonth', '2027-01-10', '2026-12-01', '2026-12-31'],
    ['thisYear', '2027-01-01', '2027-01-01', '2027-01-01'],
    ['lastYear', '2028-02-29', '2027-01-01', '2027-12-31'],
  ] as const)('returns %s on %s as %s to %s', (preset, today, from, to) => {
    expect(getPresetRange(preset, today)).toEqual({ from, to });
  });
});

describe('parseTypedDate', () => {
  it.each(['01.02.2027', '1.2.27', ' 1. 2. 2027 ', '1,2,2027', '01022027', '2027-02-01'])(
    'reads %j',
    (text) => {
      expect(parseTypedDate(text)).toBe('2027-02-01');
    },
  );

  it.each(['31.02.2027', '01/02/2027', '1.13.2027', '1.2.', ''])('refuses %j', (text) => {
    expect(parseTypedDate(text)).toBeNull();
  });
});

describe('formatDateRange', () => {
  it('shows a range of one day as one date', () => {
    expect(formatDateRange({ from: '2027-05-02', to: '2027-05-02' }, 'de')).toBe('02.05.2027');
  });
});
