import { calculateDayOffset, formatDuration, formatInstant, toIsoDate } from './dates';

const BERLIN = { language: 'en', timeZone: 'Europe/Berlin' };

describe('formatInstant', () => {
  it.each(['2027-03-27T09:00:00Z', '2027-03-28T08:00:00Z'])('shows %s as 10:00', (instant) => {
    expect(formatInstant(instant, 'time', BERLIN)).toBe('10:00');
  });

  it('shows 22:30Z on 10 July as 11 July 00:30', () => {
    expect(formatInstant('2027-07-10T22:30:00Z', 'dayMonthTime', BERLIN)).toBe('11 July 00:30');
  });
});

describe('toIsoDate', () => {
  it('returns the date in the given time zone', () => {
    expect(toIsoDate('2027-07-10T22:30:00Z', 'Europe/Berlin')).toBe('2027-07-11');
  });
});

describe('calculateDayOffset', () => {
  it('counts calendar days across local midnight', () => {
    expect(calculateDayOffset('2027-07-10T22:01Z', '2027-07-10T21:59Z', 'Europe/Berlin')).toBe(1);
  });
});

describe('formatDuration', () => {
  it.each([
    [580_001, '9:41'],
    [-1, '0:00'],
  ])('formats %i ms as %s', (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected);
  });
});
