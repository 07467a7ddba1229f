/** Adds an event with any seating plan to the shop, for tests, screenshots and benchmarks. */
import { randomUUID } from 'node:crypto';
import type { ApiDevice } from '@/dev/backend/api-device';
import type { ShopSimulator } from '@/dev/simulators/shop';
import { seatAvailabilityEndpoint } from '@/domain/api/seats';
import { createSeatId } from '@/domain/seating/seat-id';
import type { ShopLayout } from '@/domain/seating/shop-layout';
import { type CatalogueItem, findCatalogueItem } from './orders';
import type { SeededOrganisation } from './organisation';

const DAY_MS = 24 * 60 * 60_000;
const TOP_PRICE_EUROS = 42;
const PRICE_STEP_EUROS = 5;

/** Ends all faults and deletes all events, which keeps the next catalogue sync short. */
export function resetShop(shop: ShopSimulator): void {
  shop.clearFaults();
  for (const { slug } of shop.listEvents()) shop.deleteEvent(slug);
}

/** Tomorrow, with an adult and a reduced price per category, and a quota of exactly its seats. */
export function addSeatedEvent(
  shop: ShopSimulator,
  title: string,
  layout: ShopLayout,
): { eventSlug: string; planId: number } {
  const eventSlug = `seated-${randomUUID()}`;
  const planId = shop.addSeatingPlan(layout);
  shop.addEvent({
    slug: eventSlug,
    name: { en: title },
    date_from: new Date(Date.now() + DAY_MS).toISOString(),
    seating_plan: planId,
  });
  const itemIds = layout.categories.map(({ name }, index): [string, number] => {
    const priceEuros = TOP_PRICE_EUROS - index * PRICE_STEP_EUROS;
    const item = shop.addItem(eventSlug, {
      name: { en: name },
      default_price: priceEuros.toFixed(2),
      vatRatePercent: 7,
      variations: [
        { value: { en: 'Adult', de: 'Normal' } },
        {
          value: { en: 'Reduced', de: 'Ermäßigt' },
          default_price: (priceEuros / 2).toFixed(2),
          position: 1,
        },
      ],
    });
    return [name, item.id];
  });
  shop.updateEvent(eventSlug, { seat_category_mapping: Object.fromEntries(itemIds) });
  const rows = layout.zones.flatMap((zone) => zone.rows);
  shop.addQuota(eventSlug, { size: rows.reduce((count, row) => count + row.seats.length, 0) });
  return { eventSlug, planId };
}

export interface SeatedEvent {
  eventSlug: string;
  planId: number;
  /** With the adult price of the plan's first category. */
  item: CatalogueItem;
  getSeatId(seatIndex: number): string;
}

/** `addSeatedEvent`, synced to the server and opened once on `device`. */
export async function seedSeatedEvent(
  { shop, organisation }: { shop: ShopSimulator; organisation: SeededOrganisation },
  device: ApiDevice,
  title: string,
  layout: ShopLayout,
): Promise<SeatedEvent> {
  const shopEvent = addSeatedEvent(shop, title, layout);
  const categoryName = `${layout.categories[0]?.name} · Adult`;
  const item = findCatalogueItem(await organisation.syncCatalogue(), {
    eventTitle: title,
    categoryName,
  });
  const timeSlotId = item.timeSlot.id;
  const { availability } = await device.call(seatAvailabilityEndpoint, {
    params: { id: timeSlotId },
    query: {},
  });
  if (!availability) throw new Error(`The first poll of time slot ${timeSlotId} returned no seats`);
  const { planVersion } = availability;
  return {
    ...shopEvent,
    item,
    getSeatId: (seatIndex) => createSeatId({ timeSlotId, planVersion, seatIndex }),
  };
}
