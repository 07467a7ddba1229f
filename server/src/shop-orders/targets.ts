/** Records, in the transaction of a change, what the shop has to hold for the order. */
import { sql } from 'kysely';
import type { Order } from '@/domain/api/orders';
import type { Database } from '../database/schema';
import type { SeatClaimResult } from '../seats/claims';
import { createShopOrderCode } from '../shop/order-client';
import type { PositionTarget } from './tables';

// The request starts the work itself. The sweep takes over only after this delay.
const FIRST_SWEEP_AT = sql<Date>`now() + interval '2 seconds'`;

const NEW_REVISION = {
  revision: sql<number>`shop_orders.revision + 1`,
  changedAt: sql<Date>`now()`,
  nextAttemptAt: FIRST_SWEEP_AT,
};

const IS_NEVER_CREATED = sql<boolean>`shop_orders.refusal is not null and not shop_orders.is_created`;

export interface ShopOrderContent {
  organisationId: string;
  order: Order;
  seatClaims: SeatClaimResult;
  targetState: 'pending' | 'paid';
}

/**
 * Returns false if a pending order is requested for an id whose earlier shop order may exist: an
 * expired shop order cannot become pending again, and it keeps its ticket codes.
 */
export async function saveShopOrder(
  database: Database,
  { organisationId, order, seatClaims, targetState }: ShopOrderContent,
): Promise<boolean> {
  const positions = order.tickets.map(
    ({ id, code, timeSlotId, priceCategoryId, priceCents, seatId }): PositionTarget => ({
      ticketId: id,
      code,
      timeSlotId,
      priceCategoryId,
      priceCents,
      seatId,
      seatGuid: seatClaims.seatGuidsByTicketId[id] ?? null,
    }),
  );
  const content = {
    eventId: order.eventId,
    positions: JSON.stringify(positions),
    cartIds: seatClaims.shopCartIds,
    targetState,
  };
  const { numInsertedOrUpdatedRows } = await database
    .insertInto('shopOrders')
    .values({
      ...content,
      orderId: order.id,
      organisationId,
      code: createShopOrderCode(),
      nextAttemptAt: FIRST_SWEEP_AT,
    })
    .onConflict((conflict) =>
      conflict
        .column('orderId')
        .doUpdateSet({ ...content, ...NEW_REVISION, refusal: null })
        .where(targetState === 'paid' ? sql.lit(true) : IS_NEVER_CREATED),
    )
    .executeTakeFirstOrThrow();
  return numInsertedOrUpdatedRows === 1n;
}

/** For a payment, a cancellation, an erasure or a manager's retry. */
export async function queuePaidShopOrder(database: Database, orderId: string): Promise<void> {
  await database
    .updateTable('shopOrders')
    .set({ ...NEW_REVISION, targetState: 'paid', refusal: null })
    .where('orderId', '=', orderId)
    .execute();
}

export async function abandonShopOrder(database: Database, orderId: string): Promise<void> {
  await database
    .updateTable('shopOrders')
    .set({ ...NEW_REVISION, targetState: 'abandoned' })
    .where('orderId', '=', orderId)
    .execute();
}
