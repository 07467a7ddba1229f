/** Brings the shop from any state to our current state of one order. */
import type { Database } from '../database/schema';
import type { ShopClient } from '../shop/client';
import { isShopError, ShopError } from '../shop/errors';
import type { ShopOrder } from '../shop/order-schemas';
import { createOrder, readOwnOrder } from './create-order';
import { getValidPositions, type ShopOrderTarget } from './load-target';
import { cancelPositions, endOrder, updateAttendees } from './update-order';

/** `absent`: the order has ended here, and the shop does not have it. */
export type ShopPresence = 'present' | 'absent';

/** The shop silently replaces a code that collides with one of another event. */
function assertTicketCodes(target: ShopOrderTarget, order: ShopOrder): void {
  const secrets = new Set(order.positions.map(({ secret }) => secret));
  const position = getValidPositions(target).find(({ code }) => !secrets.has(code));
  if (position) {
    throw new ShopError(
      'rejected',
      `Order ${order.code} lacks the code of ticket ${position.ticketId}`,
    );
  }
}

/** Returns the shop's refusal. Only a reread tells whether the order is paid, in either case. */
async function confirmPayment(
  shop: ShopClient,
  target: ShopOrderTarget,
): Promise<ShopError | null> {
  try {
    // An unforced confirmation that fails can leave the payment confirmed and the order expired.
    await shop.confirmPayment(target.eventSlug, target.code, { isForced: true });
    return null;
  } catch (error) {
    if (isShopError(error) && !error.isTransient) return error;
    throw error;
  }
}

async function reconcilePaidOrder(
  database: Database,
  shop: ShopClient,
  target: ShopOrderTarget,
): Promise<void> {
  if (!target.isCreated) {
    const createdOrder = await createOrder(database, shop, target);
    const isUnchanged =
      !target.isBuyerDataErased && !target.positions.some(({ isCancelled }) => isCancelled);
    if (createdOrder.status === 'p' && isUnchanged) return assertTicketCodes(target, createdOrder);
  }
  const refusal = await confirmPayment(shop, target);
  const order = await readOwnOrder(shop, target);
  if (!order) throw new ShopError('not_found', `Order ${target.code} no longer exists in the shop`);

  await updateAttendees(shop, target, order);
  if (order.status !== 'p') {
    throw (
      refusal ?? new ShopError('rejected', `Order ${order.code} has the status "${order.status}"`)
    );
  }
  await cancelPositions(shop, target, order);
  assertTicketCodes(target, order);
}

async function reconcileEndedOrder(
  shop: ShopClient,
  target: ShopOrderTarget,
): Promise<ShopPresence> {
  const order = await readOwnOrder(shop, target);
  if (!order) return 'absent';
  await updateAttendees(shop, target, order);
  await endOrder(shop, target, order);
  return 'present';
}

export async function reconcileShopOrder(
  database: Database,
  shop: ShopClient,
  target: ShopOrderTarget,
): Promise<ShopPresence> {
  if (target.targetState === 'abandoned' || getValidPositions(target).length === 0) {
    return reconcileEndedOrder(shop, target);
  }
  if (target.targetState === 'paid') await reconcilePaidOrder(database, shop, target);
  else await createOrder(database, shop, target);
  return 'present';
}
