import { getOffer } from './offers';

const NOW_MS = Date.parse('2027-03-01T12:00:00Z');
const ADULT = { id: 'adult', priceCents: 1250, availableFrom: null, availableUntil: null };
const SLOT = { offerOverrides: {}, seatCategories: {} };

describe('getOffer', () => {
  it("returns the category's price when the slot has no override", () => {
    expect(getOffer(ADULT, SLOT, NOW_MS)).toEqual({ priceCents: 1250, requiresSeat: false });
  });

  it("prefers the slot's price", () => {
    const slot = { ...SLOT, offerOverrides: { adult: { ...ADULT, priceCents: 900 } } };
    expect(getOffer(ADULT, slot, NOW_MS)?.priceCents).toBe(900);
  });

  it('returns null when the slot disables the category', () => {
    expect(getOffer(ADULT, { ...SLOT, offerOverrides: { adult: null } }, NOW_MS)).toBeNull();
  });

  it.each([{ availableFrom: '2027-03-01T12:00:01Z' }, { availableUntil: '2027-03-01T11:59:59Z' }])(
    'returns null outside the sale period %j',
    (period) => {
      expect(getOffer({ ...ADULT, ...period }, SLOT, NOW_MS)).toBeNull();
    },
  );

  it('requires a seat for a category that the seating plan maps', () => {
    const slot = { ...SLOT, seatCategories: { Stalls: ['adult'] } };
    expect(getOffer(ADULT, slot, NOW_MS)?.requiresSeat).toBe(true);
  });
});
