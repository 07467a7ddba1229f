/** A small catalogue with readable ids, for tests that need no server. */
import type { Availability, PriceCategory, Quota, TimeSlot } from '@/domain/api/catalogue';

const SLOT_DURATION_MS = 15 * 60_000;

function buildPriceCategory(name: string, priceCents: number): PriceCategory {
  return {
    id: name.toLowerCase(),
    name: { en: name, de: name },
    description: { en: '', de: '' },
    priceCents,
    vatRatePercent: 7,
    requiresName: name === 'Pass',
    availableFrom: null,
    availableUntil: null,
  };
}

export function buildTimeSlot(id: string, startsAt: string): TimeSlot {
  return {
    id,
    eventId: 'museum',
    startsAt,
    endsAt: new Date(Date.parse(startsAt) + SLOT_DURATION_MS).toISOString(),
    seatingPlanId: null,
    seatCategories: {},
    offerOverrides: {},
  };
}

export function buildQuota(overrides: Partial<Quota> = {}): Quota {
  return {
    id: 'admission',
    timeSlotId: 'slot',
    priceCategoryIds: ['adult', 'reduced', 'free', 'pass'],
    size: 120,
    availableCount: 10,
    ...overrides,
  };
}

/** A delta without changes, unless `changes` has some. */
export function buildDelta(changes: Partial<Availability> = {}): Availability {
  return {
    version: '1',
    isComplete: false,
    shopSyncedAt: null,
    events: [],
    timeSlots: [],
    quotas: [],
    removedIds: [],
    ...changes,
  };
}

/** One slot, an hour after `nowMs`, with 10 tickets left. */
export function buildMuseumCatalogue(nowMs: number, adultPriceCents = 1250): Availability {
  const priceCategories = [
    buildPriceCategory('Adult', adultPriceCents),
    buildPriceCategory('Reduced', 800),
    buildPriceCategory('Free', 0),
    buildPriceCategory('Pass', 5900),
  ];
  const title = { en: 'Light and Shadow', de: 'Licht und Schatten' };
  const venue = { en: 'Museum', de: 'Museum' };
  return buildDelta({
    isComplete: true,
    events: [{ id: 'museum', title, venue, hasTimeSlots: true, priceCategories }],
    timeSlots: [buildTimeSlot('slot', new Date(nowMs + 3_600_000).toISOString())],
    quotas: [buildQuota()],
  });
}
