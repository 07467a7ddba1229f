/** Changes to an existing shop order. Each compares first, so repeating it is harmless. */
import { sumCents } from '@/domain/money';
import type { ShopClient } from '../shop/client';
import { parseShopCents, type ShopOrder, type ShopOrderPosition } from '../shop/order-schemas';
import { getIdempotencyKey, type ShopOrderTarget } from './load-target';

const NO_ATTENDEE = { name: null, email: null };

function hasAttendee(position: ShopOrderPosition): boolean {
  return Boolean(position.attendee_name || position.attendee_email);
}

async function clearAttendees(
  shop: ShopClient,
  { eventSlug }: ShopOrderTarget,
  positions: readonly ShopOrderPosition[],
): Promise<void> {
  for (const position of positions) {
    if (position.canceled || !hasAttendee(position)) continue;
    await shop.updateAttendee(eventSlug, position.id, NO_ATTENDEE);
  }
}

/** Clears erased buyer data, and restores that of an order which was paid after its abort. */
export async function updateAttendees(
  shop: ShopClient,
  target: ShopOrderTarget,
  order: ShopOrder,
): Promise<void> {
  if (target.isBuyerDataErased || target.targetState === 'abandoned') {
    return clearAttendees(shop, target, order.positions);
  }
  for (const { code, holderName: name, holderEmail: email, isCancelled } of target.positions) {
    const position = order.positions.find(({ secret }) => secret === code);
    if (!position || position.canceled || isCancelled || hasAttendee(position)) continue;
    if (name || email) await shop.updateAttendee(target.eventSlug, position.id, { name, email });
  }
}

/** The price of `positions` minus what the shop has recorded as refunded. */
function calculateDueCents(order: ShopOrder, positions: readonly ShopOrderPosition[]): number {
  const doneRefunds = order.refunds.filter(({ state }) => state === 'done');
  return (
    sumCents(positions.map(({ price }) => parseShopCents(price))) -
    sumCents(doneRefunds.map(({ amount }) => parseShopCents(amount)))
  );
}

function recordRefund(
  shop: ShopClient,
  target: ShopOrderTarget,
  order: ShopOrder,
  refund: { amountCents: number; cancelsOrder: boolean },
): Promise<void> {
  const action = `refund-${order.refunds.length}-${refund.amountCents}-${refund.cancelsOrder}`;
  return shop.createRefund(
    target.eventSlug,
    target.code,
    refund,
    getIdempotencyKey(target, action),
  );
}

/** For a paid order that keeps at least one ticket. */
export async function cancelPositions(
  shop: ShopClient,
  target: ShopOrderTarget,
  order: ShopOrder,
): Promise<void> {
  const cancelledCodes = new Set(
    target.positions.filter(({ isCancelled }) => isCancelled).map(({ code }) => code),
  );
  const positions = order.positions.filter(({ secret }) => cancelledCodes.has(secret));
  // A cancelled position cannot be edited, so a later erasure could not reach its buyer data.
  await clearAttendees(shop, target, positions);
  for (const { id, canceled } of positions) {
    if (!canceled) await shop.cancelPosition(target.eventSlug, id);
  }
  const amountCents = calculateDueCents(order, positions);
  if (amountCents > 0)
    await recordRefund(shop, target, order, { amountCents, cancelsOrder: false });
}

/** Frees every seat and quota unit. A free order is paid from its creation, so it is cancelled. */
export async function endOrder(
  shop: ShopClient,
  target: ShopOrderTarget,
  order: ShopOrder,
): Promise<void> {
  if (order.status === 'n') return shop.markOrderExpired(target.eventSlug, target.code);
  if (order.status !== 'p') return;
  const amountCents = calculateDueCents(order, order.positions);
  if (amountCents <= 0) return shop.markOrderCancelled(target.eventSlug, target.code);
  await recordRefund(shop, target, order, { amountCents, cancelsOrder: true });
}
