import { sql } from 'kysely';
import type { DatabaseTransaction } from '../database/schema';
import type { ShopCheckIns, ShopOrder } from '../shop/order-schemas';
import { getOnlineTicketId, getTimeSlotId } from '../shop/shop-ids';
import { getOrderIds } from './store-online-orders';

export function getFirstEntryTime(checkIns: ShopCheckIns): Date | null {
  const entries = checkIns.filter((checkIn) => checkIn.type === 'entry');
  if (entries.length === 0) return null;
  return new Date(Math.min(...entries.map((entry) => Date.parse(entry.datetime))));
}

/**
 * Adds the entries that the shop knows, and removes those that it had before `readStartedAt` and no
 * longer has: its staff have reverted them.
 */
export async function storeCheckIns(
  transaction: DatabaseTransaction,
  organisationId: string,
  orders: readonly ShopOrder[],
  readStartedAt: Date,
): Promise<void> {
  const positions = orders.flatMap((order) => {
    const { eventId, onlineOrderId } = getOrderIds(organisationId, order);
    const orderId = order.api_meta.foyer_order_id;
    return order.positions.map((position) => ({
      order_id: orderId,
      online_ticket_id: orderId ? undefined : getOnlineTicketId(onlineOrderId, position.id),
      time_slot_id: getTimeSlotId(eventId, position.subevent),
      code: position.secret,
      entered_at: getFirstEntryTime(position.checkins),
    }));
  });
  if (positions.length === 0) return;
  await sql`
    with positions as (
      select position.*, coalesce(online_ticket_id, (
        select tickets.id from tickets join orders on orders.id = tickets.order_id
        where tickets.order_id = position.order_id and tickets.code = position.code collate "C"
          and orders.organisation_id = ${organisationId}
      )) as ticket_id
      from json_to_recordset(${JSON.stringify(positions)}) as position (
        order_id uuid, online_ticket_id uuid, time_slot_id uuid, code text, entered_at timestamptz
      )
    ), reverted as (
      delete from check_ins
      where ticket_id = any (array(select ticket_id from positions where entered_at is null))
        and confirmed_at < ${readStartedAt}
    )
    insert into check_ins
      (ticket_id, organisation_id, time_slot_id, ticket_code, checked_in_at, confirmed_at)
    select ticket_id, ${organisationId}, time_slot_id, code, entered_at, ${new Date()}
    from positions where ticket_id is not null and entered_at is not null
    order by ticket_id
    on conflict (ticket_id) do nothing
  `.execute(transaction);
}
