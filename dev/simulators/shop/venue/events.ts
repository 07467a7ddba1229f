/** A venue whose programme is dated from today, so that something is running at any hour. */
import { TZDate } from '@date-fns/tz';
import type { ItemDraft } from '../catalogue-controls';
import type { ShopControls } from '../controls';
import type { Occurrence, Text } from '../records';
import { buildGreatHallLayout, SEAT_CATEGORIES } from './great-hall';

export const EVENT_SLUGS = {
  museum: 'light-and-shadow',
  opera: 'magic-flute',
  concert: 'jazz-night',
  familyConcert: 'peter-and-the-wolf',
} as const;

const TIME_ZONE = 'Europe/Berlin';
const HOUR_MS = 3_600_000;
const SLOT_MS = HOUR_MS / 4;
const MUSEUM_DAY_COUNT = 5;
const GREAT_HALL = { en: 'Great Hall', de: 'Großer Saal' };
const ADULT = { en: 'Adult', de: 'Erwachsene' };
const REDUCED = { en: 'Reduced', de: 'Ermäßigt' };
const REDUCED_DESCRIPTION = { en: 'Students, seniors', de: 'Studierende, Senioren' };

function getLocalTimeMs(nowMs: number, dayOffset: number, hour: number, minute = 0): number {
  const today = new TZDate(nowMs, TIME_ZONE);
  const [year, month, day] = [today.getFullYear(), today.getMonth(), today.getDate() + dayOffset];
  return new TZDate(year, month, day, hour, minute, TIME_ZONE).getTime();
}

function describePeriod(
  startMs: number,
  durationMs: number,
): Pick<Occurrence, 'date_from' | 'date_to'> {
  return {
    date_from: new Date(startMs).toISOString(),
    date_to: new Date(startMs + durationMs).toISOString(),
  };
}

const MUSEUM_ITEMS: ItemDraft[] = [
  { name: ADULT, description: { en: 'Day ticket', de: 'Tageskarte' }, default_price: '12.50' },
  { name: REDUCED, description: REDUCED_DESCRIPTION, default_price: '8.00' },
  {
    name: { en: 'Child', de: 'Kind' },
    description: { en: '6 to 14 years', de: '6 bis 14 Jahre' },
    default_price: '4.50',
  },
  {
    name: { en: 'Family', de: 'Familie' },
    description: { en: '2 adults, 3 children', de: '2 Erwachsene, 3 Kinder' },
    default_price: '29.00',
  },
  { name: { en: 'Annual pass', de: 'Jahreskarte' }, default_price: '59.00', requiresName: true },
];

/** Opening hours are 10:00 to 21:00, extended to cover the hours around `nowMs`. */
function listMuseumSlotStarts(nowMs: number): number[] {
  const currentHourMs = nowMs - (nowMs % HOUR_MS);
  const periods = [{ startMs: currentHourMs, endMs: currentHourMs + 4 * HOUR_MS }];
  for (let dayOffset = 0; dayOffset < MUSEUM_DAY_COUNT; dayOffset += 1) {
    const startMs = getLocalTimeMs(nowMs, dayOffset, 10);
    periods.push({ startMs, endMs: getLocalTimeMs(nowMs, dayOffset, 21) });
  }
  const starts = periods.flatMap(({ startMs, endMs }) =>
    Array.from({ length: (endMs - startMs) / SLOT_MS }, (_, index) => startMs + index * SLOT_MS),
  );
  return [...new Set(starts)].sort((first, second) => first - second);
}

function seedMuseum(shop: ShopControls, nowMs: number): void {
  const slug = EVENT_SLUGS.museum;
  shop.addEvent({
    slug,
    name: { en: 'Light and Shadow', de: 'Licht und Schatten' },
    location: { en: 'Museum', de: 'Museum' },
    date_from: new Date(getLocalTimeMs(nowMs, 0, 0)).toISOString(),
    has_subevents: true,
  });
  for (const item of MUSEUM_ITEMS) shop.addItem(slug, { ...item, vatRatePercent: 7 });
  const tour = shop.addItem(slug, {
    name: { en: 'Guided tour', de: 'Führung' },
    description: { en: 'With admission', de: 'Mit Eintritt' },
    default_price: '18.00',
    vatRatePercent: 19,
  });
  shop.addItem(slug, {
    name: { en: 'Under 6', de: 'Unter 6' },
    description: { en: 'With an adult', de: 'In Begleitung' },
    default_price: '0.00',
    vatRatePercent: 7,
  });
  shop.addItem(slug, {
    name: { en: 'Pay what you like', de: 'Zahl, was du willst' },
    default_price: '5.00',
    free_price: true,
    vatRatePercent: 7,
  });
  for (const startMs of listMuseumSlotStarts(nowMs)) {
    const subevent = shop.addSubevent(slug, describePeriod(startMs, SLOT_MS)).id;
    shop.addQuota(slug, { name: 'Admission', size: 120, subevent });
    shop.addQuota(slug, { name: 'Guided tour', size: 15, subevent, items: [tour.id] });
  }
}

/** Adds a VAT-exempt item per seat category, and returns the shop's category mapping. */
function addSeatItems(
  shop: ShopControls,
  slug: string,
  adultEuros: Record<keyof typeof SEAT_CATEGORIES, number>,
): Record<string, number> {
  const addSeatItem = (name: Text, euros: number): number =>
    shop.addItem(slug, {
      name,
      default_price: euros.toFixed(2),
      vatRatePercent: 0,
      variations: [{ value: ADULT }, { value: REDUCED, default_price: (euros / 2).toFixed(2) }],
    }).id;
  return {
    [SEAT_CATEGORIES.stalls]: addSeatItem({ en: 'Stalls', de: 'Parkett' }, adultEuros.stalls),
    [SEAT_CATEGORIES.rear]: addSeatItem({ en: 'Rear', de: 'Hochparkett' }, adultEuros.rear),
    [SEAT_CATEGORIES.balcony]: addSeatItem({ en: 'Balcony', de: 'Rang' }, adultEuros.balcony),
  };
}

/** Starts today at 19:30, or at the next half hour but one if that is later. */
function seedOpera(shop: ShopControls, nowMs: number, planId: number): void {
  const slug = EVENT_SLUGS.opera;
  const soonMs = nowMs - (nowMs % (HOUR_MS / 2)) + HOUR_MS;
  shop.addEvent({
    slug,
    name: { en: 'The Magic Flute', de: 'Die Zauberflöte' },
    location: GREAT_HALL,
    ...describePeriod(Math.max(getLocalTimeMs(nowMs, 0, 19, 30), soonMs), 3 * HOUR_MS),
    seating_plan: planId,
  });
  const mapping = addSeatItems(shop, slug, { stalls: 42, rear: 28, balcony: 22 });
  shop.updateEvent(slug, { seat_category_mapping: mapping });
  shop.addQuota(slug, { name: 'Great Hall', size: 900 });
}

function seedConcert(shop: ShopControls, nowMs: number): void {
  const slug = EVENT_SLUGS.concert;
  shop.addEvent({
    slug,
    name: { en: 'Jazz Night', de: 'Jazznacht' },
    location: { en: 'Studio', de: 'Studio' },
    ...describePeriod(getLocalTimeMs(nowMs, 6, 20), 3 * HOUR_MS),
  });
  shop.addItem(slug, {
    name: { en: 'Standing', de: 'Stehplatz' },
    description: { en: 'General admission', de: 'Freie Platzwahl' },
    default_price: '24.00',
    vatRatePercent: 7,
  });
  const reduced = shop.addItem(slug, {
    name: REDUCED,
    description: REDUCED_DESCRIPTION,
    default_price: '16.00',
    vatRatePercent: 7,
  });
  shop.addItem(slug, {
    name: { en: 'Lounge', de: 'Lounge' },
    description: { en: 'Table and drinks', de: 'Tisch und Getränke' },
    default_price: '48.00',
    vatRatePercent: 19,
  });
  shop.addQuota(slug, { name: 'Studio', size: 250 });
  shop.addQuota(slug, { name: 'Reduced', size: 40, items: [reduced.id] });
}

function seedFamilyConcert(shop: ShopControls, nowMs: number, planId: number): void {
  const slug = EVENT_SLUGS.familyConcert;
  const startsMs = [getLocalTimeMs(nowMs, 7, 11), getLocalTimeMs(nowMs, 7, 15)] as const;
  shop.addEvent({
    slug,
    name: { en: 'Peter and the Wolf', de: 'Peter und der Wolf' },
    location: GREAT_HALL,
    date_from: new Date(startsMs[0]).toISOString(),
    has_subevents: true,
  });
  const mapping = addSeatItems(shop, slug, { stalls: 18, rear: 14, balcony: 12 });
  for (const startMs of startsMs) {
    const subevent = shop.addSubevent(slug, {
      ...describePeriod(startMs, HOUR_MS),
      seating_plan: planId,
      seat_category_mapping: mapping,
    });
    shop.addQuota(slug, { name: 'Great Hall', size: 900, subevent: subevent.id });
  }
}

export function seedEvents(shop: ShopControls, nowMs: number): void {
  const planId = shop.addSeatingPlan(buildGreatHallLayout());
  seedMuseum(shop, nowMs);
  seedOpera(shop, nowMs, planId);
  seedConcert(shop, nowMs);
  seedFamilyConcert(shop, nowMs, planId);
}
