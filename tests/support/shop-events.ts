/** Small events in the shop simulator, for tests that change the catalogue. */
import { randomUUID } from 'node:crypto';
import type { ItemDraft } from '@/dev/simulators/shop/catalogue-controls';
import type { ShopControls } from '@/dev/simulators/shop/controls';
import type { EventRecord } from '@/dev/simulators/shop/records';
import { buildGreatHallLayout } from '@/dev/simulators/shop/venue/great-hall';

export const ADULT_ITEM: ItemDraft = {
  name: { en: 'Adult', de: 'Erwachsene' },
  default_price: '12.50',
  vatRatePercent: 7,
};

export function getTimeInMinutes(minuteCount: number): string {
  return new Date(Date.now() + minuteCount * 60_000).toISOString();
}

export function deleteAllEvents(shop: ShopControls): void {
  for (const { slug } of shop.listEvents()) shop.deleteEvent(slug);
}

interface EventOptions {
  event?: Partial<EventRecord>;
  item?: Partial<ItemDraft>;
  size?: number | null;
}

function addEventWithItem(shop: ShopControls, { event, item }: EventOptions) {
  const slug = `event-${randomUUID()}`;
  const period = { date_from: getTimeInMinutes(60), date_to: getTimeInMinutes(180) };
  shop.addEvent({ slug, name: { en: slug }, ...period, ...event });
  return { eventSlug: slug, item: shop.addItem(slug, { ...ADULT_ITEM, ...item }) };
}

/** An event with one date, one item and one quota. Its English title is its slug. */
export function addSingleEvent(shop: ShopControls, { size = 25, ...options }: EventOptions = {}) {
  const event = addEventWithItem(shop, options);
  return { ...event, quota: shop.addQuota(event.eventSlug, { size }) };
}

/** An event in the Great Hall whose item is sold on the seats of the stalls. */
export function addSeatedEvent(shop: ShopControls) {
  const event = addSingleEvent(shop, { size: 900 });
  shop.updateEvent(event.eventSlug, {
    seating_plan: shop.addSeatingPlan(buildGreatHallLayout()),
    seat_category_mapping: { Stalls: event.item.id },
  });
  return event;
}

/** An event with a 15-minute slot and a quota for each of `startMinutes`, counted from now. */
export function addEventSeries(
  shop: ShopControls,
  startMinutes: number[],
  options: EventOptions = {},
) {
  const series = addEventWithItem(shop, { ...options, event: { has_subevents: true } });
  const subeventIds = startMinutes.map((minuteCount) => {
    const { id } = shop.addSubevent(series.eventSlug, {
      date_from: getTimeInMinutes(minuteCount),
      date_to: getTimeInMinutes(minuteCount + 15),
    });
    shop.addQuota(series.eventSlug, { size: options.size ?? 25, subevent: id });
    return id;
  });
  return { ...series, subeventIds };
}
