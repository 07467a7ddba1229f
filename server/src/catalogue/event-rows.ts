/** Converts the shop's resources to our rows. */
import { isDeepStrictEqual } from 'node:util';
import { endOfDay } from 'date-fns/endOfDay';
import type { Insertable } from 'kysely';
import type { TimeSlot, UnsellableReason } from '@/domain/api/catalogue';
import { toZonedDate } from '@/domain/dates';
import type { ShopEvent, ShopSubevent } from '../shop/catalogue-schemas';
import { getSeatingPlanId, getTimeSlotId } from '../shop/shop-ids';
import { toLocalizedText } from './localized-text';
import { hasValidPrice, resolveTerms } from './offer-terms';
import { isOnSalesChannel, type Product } from './products';
import type { CatalogueTables } from './tables';

export type EventRow = Insertable<CatalogueTables['events']>;
export type PriceCategoryRow = Insertable<CatalogueTables['priceCategories']>;
export type TimeSlotRow = Insertable<CatalogueTables['timeSlots']>;

export interface EventSource {
  organisationId: string;
  eventId: string;
  event: ShopEvent;
  products: Product[];
}

/** Without `date_to`, the shop sells until the end of the starting day. */
export function getEndTime(occurrence: ShopEvent | ShopSubevent, timeZone: string): Date {
  return new Date(occurrence.date_to ?? endOfDay(toZonedDate(occurrence.date_from, timeZone)));
}

function findUnsellableReason(event: ShopEvent, salesChannel: string): UnsellableReason | null {
  if (!event.live) return 'not_live';
  if (event.testmode) return 'test_mode';
  if (event.currency !== 'EUR') return 'currency';
  return isOnSalesChannel(event, salesChannel) ? null : 'sales_channel';
}

export function buildEventRow(source: EventSource, salesChannel: string): EventRow {
  const { organisationId, eventId, event } = source;
  return {
    id: eventId,
    organisationId,
    shopSlug: event.slug,
    title: JSON.stringify(toLocalizedText(event.name, event.slug)),
    venue: JSON.stringify(toLocalizedText(event.location)),
    hasTimeSlots: event.has_subevents,
    unsellableReason: findUnsellableReason(event, salesChannel),
    isWithdrawn: false,
  };
}

export function buildPriceCategoryRows(source: EventSource): PriceCategoryRow[] {
  return source.products.map((product, sortIndex) => {
    const terms = resolveTerms(product, source.event);
    return {
      ...(hasValidPrice(terms)
        ? terms
        : { priceCents: 0, availableFrom: null, availableUntil: null }),
      id: product.id,
      organisationId: source.organisationId,
      eventId: source.eventId,
      shopItemId: product.item.id,
      shopVariationId: product.variation?.id ?? null,
      sortIndex,
      name: JSON.stringify(product.name),
      description: JSON.stringify(product.description),
      vatRatePercent: product.vatRatePercent,
      requiresName: product.requiresName,
      // The shop treats 0 as no limit.
      minPerOrder: product.item.min_per_order || null,
      maxPerOrder: product.item.max_per_order || null,
      unsellableReason: product.unsellableReason,
      isWithdrawn: !product.isActive,
    };
  });
}

function buildOfferOverrides(
  { event, products }: EventSource,
  subevent: ShopSubevent,
): TimeSlot['offerOverrides'] {
  const overrides: TimeSlot['offerOverrides'] = {};
  for (const product of products) {
    const terms = resolveTerms(product, event, subevent);
    if (isDeepStrictEqual(terms, resolveTerms(product, event))) continue;
    overrides[product.id] = hasValidPrice(terms) ? terms : null;
  }
  return overrides;
}

/** `subevent` is null for an event without subevents, which is its own slot. */
export function buildTimeSlotRow(source: EventSource, subevent: ShopSubevent | null): TimeSlotRow {
  const { organisationId, eventId, event, products } = source;
  const occurrence = subevent ?? event;
  const planId = occurrence.seating_plan;
  const seatCategories = Object.entries(
    planId === null ? {} : occurrence.seat_category_mapping,
  ).map(([categoryName, itemId]) => [
    categoryName,
    products.filter((product) => product.item.id === itemId).map((product) => product.id),
  ]);
  return {
    id: getTimeSlotId(eventId, subevent?.id ?? null),
    organisationId,
    eventId,
    shopSubeventId: subevent?.id ?? null,
    startsAt: occurrence.date_from,
    endsAt: getEndTime(occurrence, event.timezone),
    seatingPlanId: planId === null ? null : getSeatingPlanId(organisationId, planId),
    seatCategories: JSON.stringify(Object.fromEntries(seatCategories)),
    offerOverrides: JSON.stringify(subevent ? buildOfferOverrides(source, subevent) : {}),
    isWithdrawn: subevent?.active === false,
  };
}
