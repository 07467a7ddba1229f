import type { Insertable } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/schema';
import { indexOnlineOrders } from '../search/search-terms';
import { parseShopCents, type ShopOrder } from '../shop/order-schemas';
import * as shopIds from '../shop/shop-ids';
import { upsertRows } from '../shop/upsert-rows';
import { formatSeatLabels } from './seat-labels';
import type { OnlineOrderTables } from './tables';

const STATUSES = { n: 'pending', p: 'paid', e: 'expired', c: 'cancelled' } as const;

interface OrderRows {
  order: Insertable<OnlineOrderTables['onlineOrders']>;
  tickets: Insertable<OnlineOrderTables['onlineTickets']>[];
}

export function getOrderIds(
  organisationId: string,
  order: ShopOrder,
): { eventId: string; onlineOrderId: string } {
  const eventId = shopIds.getEventId(organisationId, order.event);
  return { eventId, onlineOrderId: shopIds.getOnlineOrderId(eventId, order.code) };
}

function buildRows(organisationId: string, order: ShopOrder, isErased: boolean): OrderRows {
  const { eventId, onlineOrderId } = getOrderIds(organisationId, order);
  const toBuyerData = (text: string | null | undefined): string | null =>
    isErased ? null : text?.trim() || null;
  return {
    order: {
      id: onlineOrderId,
      organisationId,
      eventId,
      shopEventSlug: order.event,
      code: order.code,
      status: STATUSES[order.status],
      totalCents: parseShopCents(order.total),
      createdAt: order.datetime,
      modifiedAt: new Date(order.last_modified),
      buyerName: toBuyerData(order.invoice_address?.name),
      buyerEmail: toBuyerData(order.email),
    },
    tickets: order.positions.map((position) => ({
      id: shopIds.getOnlineTicketId(onlineOrderId, position.id),
      organisationId,
      onlineOrderId,
      shopPositionId: position.id,
      positionNumber: position.positionid,
      code: position.secret,
      timeSlotId: shopIds.getTimeSlotId(eventId, position.subevent),
      priceCategoryId: shopIds.getPriceCategoryId(eventId, position.item, position.variation),
      seatLabels: position.seat && JSON.stringify(formatSeatLabels(position.seat)),
      priceCents: parseShopCents(position.price),
      isCancelled: position.canceled || order.status === 'c',
      isBlocked: (position.blocked?.length ?? 0) > 0,
      holderName: toBuyerData(position.attendee_name),
      holderEmail: toBuyerData(position.attendee_email),
    })),
  };
}

/** Deletes tickets that the shop has moved to another order, which keep their code. */
async function deleteMovedTickets(
  transaction: DatabaseTransaction,
  rows: readonly OrderRows[],
): Promise<void> {
  const orderIds = rows.map(({ order }) => order.id);
  const ticketIds = rows.flatMap(({ tickets }) => tickets.map((ticket) => ticket.id));
  await transaction
    .deleteFrom('onlineTickets')
    .where(({ eb, fn, val }) => eb('onlineOrderId', '=', fn.any(val(orderIds))))
    .where(({ eb, fn, val, not }) => not(eb('id', '=', fn.any(val(ticketIds)))))
    .execute();
}

/** Stores `orders`, and returns those that are not older than our copy. */
export async function storeOnlineOrders(
  transaction: DatabaseTransaction,
  organisationId: string,
  orders: readonly ShopOrder[],
): Promise<ShopOrder[]> {
  if (orders.length === 0) return [];
  const getId = (order: ShopOrder): string => getOrderIds(organisationId, order).onlineOrderId;
  // The lock keeps an erasure from committing between this read and the writes below.
  const storedOrders = await transaction
    .selectFrom('onlineOrders')
    .select(['id', 'modifiedAt', 'buyerErasedAt'])
    .where('id', 'in', orders.map(getId))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const storedById = new Map(storedOrders.map((stored) => [stored.id, stored]));
  const currentOrders = orders.filter(
    (order) => Date.parse(order.last_modified) >= +(storedById.get(getId(order))?.modifiedAt ?? 0),
  );
  const rows = currentOrders.map((order) =>
    buildRows(organisationId, order, Boolean(storedById.get(getId(order))?.buyerErasedAt)),
  );

  const orderRows = rows.map(({ order }) => order);
  const ticketRows = rows.flatMap(({ tickets }) => tickets);
  await upsertRows(transaction, 'onlineOrders', orderRows);
  await upsertRows(transaction, 'onlineTickets', ticketRows);
  await deleteMovedTickets(transaction, rows);
  await indexOnlineOrders(
    transaction,
    orderRows.map((order) => order.id),
  );
  return currentOrders;
}

export async function cancelOnlineOrder(database: Database, onlineOrderId: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('onlineOrders')
      .set({ status: 'cancelled' })
      .where('id', '=', onlineOrderId)
      .execute();
    await transaction
      .updateTable('onlineTickets')
      .set({ isCancelled: true })
      .where('onlineOrderId', '=', onlineOrderId)
      .execute();
  });
}
