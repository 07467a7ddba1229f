import { calculateRetainUntil } from './retention';

describe('calculateRetainUntil', () => {
  it('returns 31 December of the creation year + 10', () => {
    expect(calculateRetainUntil(new Date('2027-01-10T12:00Z'), 'Europe/Berlin')).toBe('2037-12-31');
  });

  it("takes the year from the organisation's time zone", () => {
    expect(calculateRetainUntil(new Date('2027-12-31T23:30Z'), 'Europe/Berlin')).toBe('2038-12-31');
  });
});
