import { type RawBuilder, sql } from 'kysely';
import type { OrderSummary, TicketDetail } from '@/domain/api/order-search';
import type { Language } from '@/domain/language';
import type { Database } from '../database/schema';

interface TicketRow extends Omit<TicketDetail, 'slotStartsAt' | 'scannedAt'> {
  slotStartsAt: Date | null;
  scannedAt: Date | null;
}

function selectBoxOfficeTickets(orderId: string): RawBuilder<unknown> {
  return sql`
    select id, position_index, code, slot_starts_at, price_category_name, price_cents,
      vat_rate_percent, seat_label, name as holder_name, email as holder_email,
      exists (select from cancelled_tickets where ticket_id = id) as is_cancelled,
      false as is_blocked, true as is_printed
    from tickets
    left join ticket_holders holder on holder.order_id = ${orderId} and ticket_id = id
    where tickets.order_id = ${orderId}`;
}

/** The catalogue can lack the slot or the category of an online ticket. */
function selectOnlineTickets(orderId: string, language: Language): RawBuilder<unknown> {
  return sql`
    select ticket.id, position_number as position_index, code, starts_at as slot_starts_at,
      coalesce(name ->> ${language}::text, '') as price_category_name, ticket.price_cents,
      coalesce(vat_rate_percent, 0) as vat_rate_percent, holder_name, holder_email,
      seat_labels ->> ${language}::text as seat_label,
      is_cancelled, is_blocked,
      exists (select from ticket_pickups where ticket_id = ticket.id) as is_printed
    from online_tickets ticket
    left join time_slots on time_slots.id = time_slot_id
    left join price_categories on price_categories.id = price_category_id
    where online_order_id = ${orderId}`;
}

export async function loadTicketDetails(
  database: Database,
  { id: orderId, source }: OrderSummary,
  language: Language,
): Promise<TicketDetail[]> {
  const tickets =
    source === 'online' ? selectOnlineTickets(orderId, language) : selectBoxOfficeTickets(orderId);
  const { rows } = await sql<TicketRow>`
    select id, code, slot_starts_at, price_category_name, price_cents, vat_rate_percent, seat_label,
      holder_name, holder_email, is_printed, checked_in_at as scanned_at,
      case
        when is_cancelled then 'cancelled'
        when is_blocked then 'blocked'
        when checked_in_at is not null then 'scanned'
        else 'valid'
      end as state,
      (
        select count(*) from reprints where order_id = ${orderId} and ticket.id = any (ticket_ids)
      ) as print_count
    from (${tickets}) as ticket left join check_ins on ticket_id = id
    order by position_index`.execute(database);
  return rows.map((row) => ({
    ...row,
    slotStartsAt: row.slotStartsAt?.toISOString() ?? null,
    scannedAt: row.scannedAt?.toISOString() ?? null,
  }));
}
