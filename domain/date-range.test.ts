import { formatDateRange, getPresetRange, toDateRange } from './date-range';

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

describe('toDateRange', () => {
  it('orders its two days', () => {
    const range = toDateRange(new Date(2027, 4, 9, 23, 59), new Date(2027, 4, 2));
    expect(range).toEqual({ from: '2027-05-02', to: '2027-05-09' });
  });
});

describe('formatDateRange', () => {
  it('shows a range of one day as one date', () => {
    expect(formatDateRange({ from: '2027-05-02', to: '2027-05-02' }, 'de')).toBe('02.05.2027');
  });
});
