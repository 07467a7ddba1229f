import { sql } from 'kysely';
import type { OrderSummary } from '@/domain/api/order-search';
import type { Language } from '@/domain/language';
import type { Database } from '../database/schema';

/** Newest first. A box-office order has no buyer of its own and shows its first holder. */
export async function loadOrderSummaries(
  database: Database,
  organisationId: string,
  orderIds: readonly string[],
  language: Language,
): Promise<OrderSummary[]> {
  if (orderIds.length === 0) return [];
  const { rows } = await sql<Omit<OrderSummary, 'orderedAt'> & { orderedAt: Date }>`
    select id, 'box_office' as source, number, event_title, ticket_count, total_cents,
      paid_at as ordered_at,
      (
        select name from ticket_holders holder join tickets on tickets.id = ticket_id
        where holder.order_id = orders.id and name is not null
        order by position_index limit 1
      ) as buyer_name,
      case (
        select count(*) from tickets join cancelled_tickets on ticket_id = tickets.id
        where order_id = orders.id
      ) when 0 then 'paid' when ticket_count then 'cancelled' else 'partly_cancelled' end as state
    from orders where id = any(${orderIds}) and organisation_id = ${organisationId}
    union all
    select orders.id, 'online', code, coalesce(title ->> ${language}::text, shop_event_slug),
      ticket_count, total_cents, created_at, coalesce(buyer_name, holder_name),
      case
        when status = 'pending' then 'unpaid'
        when status = 'paid' and has_cancelled_ticket then 'partly_cancelled'
        else status
      end
    from online_orders orders
    left join events on events.id = event_id
    cross join lateral (
      select count(*) as ticket_count, min(holder_name) as holder_name,
        bool_or(is_cancelled) as has_cancelled_ticket
      from online_tickets where online_order_id = orders.id
    ) as tickets
    where orders.id = any(${orderIds}) and orders.organisation_id = ${organisationId}
    order by ordered_at desc, id desc`.execute(database);
  return rows.map((row) => ({ ...row, orderedAt: row.orderedAt.toISOString() }));
}
