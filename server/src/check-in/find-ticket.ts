import { sql } from 'kysely';
import type { LocalizedText } from '@/domain/api/catalogue';
import { toTicketCodePrefix } from '@/domain/api/check-in';
import type { Database } from '../database/schema';

const PRINTABLE_ASCII = /^[ -~]+$/;

/** A box-office or online ticket. The catalogue can lack its event, slot and category. */
export interface ScannedTicket {
  id: string;
  code: string;
  isOnline: boolean;
  state: 'paid' | 'unpaid' | 'cancelled' | 'blocked';
  orderNumber: string;
  seatLabel: LocalizedText | null;
  holderName: string | null;
  eventId: string;
  eventTitle: LocalizedText | null;
  hasTimeSlots: boolean | null;
  shopSlug: string | null;
  timeSlotId: string;
  startsAt: Date | null;
  endsAt: Date | null;
  shopSubeventId: number | null;
  priceCategoryName: LocalizedText | null;
  shopItemId: number | null;
  checkedInAt: Date | null;
  scanId: string | null;
}

/** Returns at most two tickets whose code is between `firstCode` and `lastCode`, in byte order. */
async function selectTickets(
  database: Database,
  organisationId: string,
  firstCode: string,
  lastCode: string,
): Promise<ScannedTicket[]> {
  const { rows } = await sql<ScannedTicket>`
    select ticket.*, events.title as event_title, has_time_slots, shop_slug,
      starts_at, ends_at, shop_subevent_id, category.name as price_category_name, shop_item_id,
      checked_in_at, scan_id
    from (
      select tickets.id, code, false as is_online,
        case when exists (select from cancelled_tickets where ticket_id = tickets.id)
          then 'cancelled' else 'paid' end as state,
        number as order_number,
        case when seat_label is not null
          then jsonb_build_object('en', seat_label, 'de', seat_label) end as seat_label,
        (select name from ticket_holders where order_id = orders.id and ticket_id = tickets.id)
          as holder_name,
        event_id, time_slot_id, price_category_id
      from tickets join orders on orders.id = order_id
      where organisation_id = ${organisationId} and code between ${firstCode} and ${lastCode}
      union all
      select ticket.id, ticket.code, true,
        case when is_cancelled or status = 'expired' then 'cancelled'
          when is_blocked then 'blocked' when status = 'pending' then 'unpaid' else 'paid' end,
        online_orders.code, seat_labels, holder_name, event_id, time_slot_id, price_category_id
      from online_tickets ticket join online_orders on online_orders.id = online_order_id
      where ticket.organisation_id = ${organisationId}
        and ticket.code between ${firstCode} and ${lastCode}
    ) as ticket
    left join events on events.id = ticket.event_id
    left join time_slots on time_slots.id = ticket.time_slot_id
    left join price_categories category on category.id = ticket.price_category_id
    left join check_ins on check_ins.ticket_id = ticket.id
    order by ticket.state = 'paid' desc
    limit 2
  `.execute(database);
  return rows;
}

/** Finds the ticket with exactly this code, or the only one that starts with it in lower case. */
export async function findTicket(
  database: Database,
  organisationId: string,
  code: string,
): Promise<ScannedTicket | null> {
  if (!PRINTABLE_ASCII.test(code)) return null;
  const [exactMatch] = await selectTickets(database, organisationId, code, code);
  if (exactMatch) return exactMatch;

  const prefix = toTicketCodePrefix(code);
  if (prefix === null) return null;
  const [match, otherMatch] = await selectTickets(database, organisationId, prefix, `${prefix}~`);
  return match && !otherMatch ? match : null;
}
