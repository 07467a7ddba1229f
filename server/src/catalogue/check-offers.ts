import { sql } from 'kysely';
import type { OrderLimit, TimeSlot } from '@/domain/api/catalogue';
import type { VatRatePercent } from '@/domain/money';
import { getOffer } from '@/domain/offers';
import { findOrderLimitViolation } from '@/domain/order-limits';
import type { Database } from '../database/schema';
import { ORDER_LIMIT } from './order-limit';
import type { QuotaDemand } from './quota-reservations';

/** A cart that was filled just before the slot ended can still be paid. */
const SLOT_END_GRACE_MS = 15 * 60_000;

export interface OfferedTicket extends QuotaDemand {
  priceCents: number;
  vatRatePercent: VatRatePercent;
  seatId?: string | null;
  holderName?: string | null;
}

/**
 * `unknown`: the slot or the price category does not belong to the organisation's event.
 * `not_on_sale`: also for an order with too few or too many tickets of one item.
 * `price_changed`: the price or the VAT rate differs.
 */
export type OfferProblemKind =
  | 'unknown'
  | 'not_on_sale'
  | 'price_changed'
  | 'name_required'
  | 'seat_required'
  | 'seat_not_allowed';

export interface OfferProblem {
  kind: OfferProblemKind;
  ticketIndex: number;
}

interface OfferRow extends Pick<TimeSlot, 'seatCategories' | 'offerOverrides'> {
  id: string;
  timeSlotId: string;
  priceCents: number;
  vatRatePercent: VatRatePercent;
  requiresName: boolean;
  orderLimit: OrderLimit | null;
  availableFrom: Date | null;
  availableUntil: Date | null;
  endsAt: Date;
  isListed: boolean;
}

async function selectOffers(
  database: Database,
  organisationId: string,
  eventId: string,
  tickets: readonly QuotaDemand[],
): Promise<OfferRow[]> {
  const { rows } = await sql<OfferRow>`
    select category.id, category.price_cents, category.vat_rate_percent, category.requires_name,
      category.available_from, category.available_until, ${ORDER_LIMIT} as order_limit,
      slot.id as time_slot_id, slot.ends_at, slot.seat_categories, slot.offer_overrides,
      not (events.is_withdrawn or slot.is_withdrawn or category.is_withdrawn)
        and coalesce(events.unsellable_reason, category.unsellable_reason) is null
        and (
          select coalesce(bool_or(category.id = any (price_category_ids)), false) from quotas
          where time_slot_id = slot.id and not is_withdrawn
        ) as is_listed
    from events
    join time_slots slot on slot.event_id = events.id
    join price_categories category on category.event_id = events.id
    where events.id = ${eventId} and events.organisation_id = ${organisationId}
      and slot.id = any (${[...new Set(tickets.map((ticket) => ticket.timeSlotId))]}::uuid[])
      and category.id = any (${[...new Set(tickets.map((ticket) => ticket.priceCategoryId))]}::uuid[])
  `.execute(database);
  return rows;
}

function findProblem(ticket: OfferedTicket, row: OfferRow, nowMs: number): OfferProblemKind | null {
  const priceCategory = {
    id: row.id,
    priceCents: row.priceCents,
    availableFrom: row.availableFrom?.toISOString() ?? null,
    availableUntil: row.availableUntil?.toISOString() ?? null,
  };
  const offer = getOffer(priceCategory, row, nowMs);
  const hasEnded = nowMs > row.endsAt.getTime() + SLOT_END_GRACE_MS;
  if (!offer || !row.isListed || hasEnded) return 'not_on_sale';
  if (ticket.priceCents !== offer.priceCents) return 'price_changed';
  if (ticket.vatRatePercent !== row.vatRatePercent) return 'price_changed';
  if (offer.requiresSeat && !ticket.seatId) return 'seat_required';
  if (!offer.requiresSeat && ticket.seatId) return 'seat_not_allowed';
  if (row.requiresName && !ticket.holderName) return 'name_required';
  return null;
}

/** Returns at most one problem per ticket, and none if all are on sale as described. */
export async function checkOffers(
  database: Database,
  organisationId: string,
  eventId: string,
  tickets: readonly OfferedTicket[],
  nowMs: number = Date.now(),
): Promise<OfferProblem[]> {
  const rows = await selectOffers(database, organisationId, eventId, tickets);
  const rowsByKey = new Map(rows.map((row) => [row.timeSlotId + row.id, row]));
  const ticketRows = tickets.map((ticket) =>
    rowsByKey.get(ticket.timeSlotId + ticket.priceCategoryId),
  );
  const violation = findOrderLimitViolation(ticketRows.map((row) => row?.orderLimit));
  return tickets.flatMap((ticket, ticketIndex): OfferProblem[] => {
    const row = ticketRows[ticketIndex];
    if (!row) return [{ kind: 'unknown', ticketIndex }];
    const kind =
      ticketIndex === violation?.ticketIndex ? 'not_on_sale' : findProblem(ticket, row, nowMs);
    return kind ? [{ kind, ticketIndex }] : [];
  });
}
