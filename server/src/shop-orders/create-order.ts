import type { Database } from '../database/schema';
import { addOrderFlags } from '../orders/flags';
import type { ShopClient } from '../shop/client';
import { isShopError, ShopError } from '../shop/errors';
import { createShopOrderCode, type NewShopOrder } from '../shop/order-client';
import type { ShopOrder } from '../shop/order-schemas';
import { getIdempotencyKey, getValidPositions, type ShopOrderTarget } from './load-target';

// A pending order outlasts its slots, so that its seats cannot be resold before a late payment.
const EXPIRY_MARGIN_MS = 24 * 60 * 60_000;

function getPayment({ paidAt, positions }: ShopOrderTarget): NewShopOrder['payment'] {
  if (paidAt) return { status: 'paid', paidAt };
  const lastEndMs = Math.max(
    Date.now(),
    ...positions.map(({ slotEndsAt }) => Date.parse(slotEndsAt)),
  );
  return { status: 'pending', expiresAt: new Date(lastEndMs + EXPIRY_MARGIN_MS) };
}

function sendOrder(
  shop: ShopClient,
  target: ShopOrderTarget,
  isForced: boolean,
): Promise<ShopOrder> {
  const payment = getPayment(target);
  const positions = getValidPositions(target).map((position) => ({
    itemId: position.shopItemId,
    variationId: position.shopVariationId,
    subeventId: position.shopSubeventId,
    seatGuid: position.seatGuid,
    priceCents: position.priceCents,
    secret: position.code,
    attendeeName: position.holderName,
    attendeeEmail: position.holderEmail,
  }));
  const { orderId: foyerOrderId, code, cartIds: consumedCartIds } = target;
  return shop.createOrder(
    target.eventSlug,
    { foyerOrderId, code, payment, isForced, consumedCartIds, positions },
    getIdempotencyKey(target, `create-${payment.status}-${positions.length}-${isForced}`),
  );
}

/** Returns null if the shop has no order with our code, or if that order is not ours. */
export async function readOwnOrder(
  shop: ShopClient,
  { eventSlug, code, orderId }: ShopOrderTarget,
): Promise<ShopOrder | null> {
  const order = await shop.getOrder(eventSlug, code);
  return order?.api_meta.foyer_order_id === orderId ? order : null;
}

/** Creates the order, or finds the one that an earlier request with a lost reply has created. */
export async function createOrder(
  database: Database,
  shop: ShopClient,
  target: ShopOrderTarget,
): Promise<ShopOrder> {
  const { orderId, organisationId } = target;
  try {
    return await sendOrder(shop, target, false);
  } catch (error) {
    if (!isShopError(error) || error.isTransient) throw error;
    const existingOrder = await readOwnOrder(shop, target);
    if (existingOrder) return existingOrder;

    if (error.kind === 'duplicate_code') {
      const code = createShopOrderCode();
      await database
        .updateTable('shopOrders')
        .set({ code })
        .where('orderId', '=', orderId)
        .execute();
      throw new ShopError('busy', `Code ${target.code} belongs to another order and was replaced`);
    }
    if (target.targetState !== 'paid' || error.kind === 'seat_taken') throw error;
    if (error.kind === 'quota_exceeded') {
      await addOrderFlags(database, organisationId, orderId, ['over_capacity']);
    }
    // The money was taken, so the shop has to accept the order beyond its quota and sale period.
    return sendOrder(shop, target, true);
  }
}
