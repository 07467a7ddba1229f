/** Builds orders from the catalogue as a device would, for server tests and benchmarks. */
import { randomBytes, randomUUID } from 'node:crypto';
import type { ApiDevice } from '@/dev/backend/api-device';
import type { Availability, CatalogueEvent, PriceCategory, TimeSlot } from '@/domain/api/catalogue';
import type { Order, PaidOrder, Payment, Ticket } from '@/domain/api/orders';
import { createTicketCode } from '@/domain/ids';
import { getOffer } from '@/domain/offers';
import { calculateTotalCents } from '@/domain/order';

export interface CatalogueItem {
  event: CatalogueEvent;
  timeSlot: TimeSlot;
  priceCategory: PriceCategory;
}

export interface CatalogueQuery {
  eventTitle?: string;
  categoryName?: string;
  /** Counts the event's slots that have not started and are not sold out. */
  slotIndex?: number;
}

/** The default is the museum's €12.50 ticket at 7 % VAT. Names are the English ones. */
export function findCatalogueItem(
  { events, timeSlots, quotas }: Availability,
  { eventTitle = 'Light and Shadow', categoryName = 'Adult', slotIndex = 0 }: CatalogueQuery = {},
): CatalogueItem {
  const event = events.find(({ title }) => title.en === eventTitle);
  const priceCategory = event?.priceCategories.find(({ name }) => name.en === categoryName);
  if (!event || !priceCategory)
    throw new Error(`"${eventTitle}" has no category "${categoryName}"`);
  const soldOutSlotIds = quotas
    .filter(
      (quota) => quota.availableCount === 0 && quota.priceCategoryIds.includes(priceCategory.id),
    )
    .map((quota) => quota.timeSlotId);
  const timeSlot = timeSlots
    .filter((slot) => slot.eventId === event.id && Date.parse(slot.startsAt) > Date.now())
    .filter((slot) => !soldOutSlotIds.includes(slot.id))
    .sort((first, second) => first.startsAt.localeCompare(second.startsAt))[slotIndex];
  if (!timeSlot) throw new Error(`"${eventTitle}" has no slot at slotIndex ${slotIndex}`);
  return { event, timeSlot, priceCategory };
}

export function buildTicket(
  { timeSlot, priceCategory }: CatalogueItem,
  overrides: Partial<Ticket> = {},
): Ticket {
  return {
    id: randomUUID(),
    code: createTicketCode(randomBytes),
    timeSlotId: timeSlot.id,
    slotStartsAt: timeSlot.startsAt,
    priceCategoryId: priceCategory.id,
    priceCategoryName: priceCategory.name.en,
    priceCents: (getOffer(priceCategory, timeSlot, Date.now()) ?? priceCategory).priceCents,
    vatRatePercent: priceCategory.vatRatePercent,
    seatId: null,
    seatLabel: null,
    holderName: null,
    holderEmail: null,
    ...overrides,
  };
}

/** `tickets` is a count, or the overrides of each ticket. */
export function buildOrder(item: CatalogueItem, tickets: number | Partial<Ticket>[] = 2): Order {
  const ticketOverrides = typeof tickets === 'number' ? Array(tickets).fill({}) : tickets;
  return {
    id: randomUUID(),
    eventId: item.event.id,
    eventTitle: item.event.title.en,
    venue: item.event.venue.en,
    language: 'en',
    startedAt: new Date().toISOString(),
    tickets: ticketOverrides.map((overrides) => buildTicket(item, overrides)),
  };
}

/** The default payment is the exact amount in cash. */
export function buildPaidOrder(
  device: Pick<ApiDevice, 'createOrigin'>,
  order: Order,
  payment: Payment = { method: 'cash', tenderedCents: calculateTotalCents(order.tickets) },
): PaidOrder {
  return { ...order, origin: device.createOrigin(), paidAt: new Date().toISOString(), payment };
}
