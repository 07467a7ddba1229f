/** Step 1 of a sale: reserves the order here and in the shop, before any money is taken. */
import { ApiError } from '@/domain/api/errors';
import type { Order } from '@/domain/api/orders';
import { calculateTotalCents } from '@/domain/order';
import { requireBinding } from '../accounts/record-origin';
import { hasFewerTicketsLeft, reserveQuotas } from '../catalogue/quota-reservations';
import { refreshQuotas } from '../catalogue/refresh-quotas';
import type { ServerContext } from '../context';
import type { DatabaseTransaction } from '../database/schema';
import type { CashierPrincipal } from '../http/principal';
import { claimSeats, createSeatTakenError, withdrawSeatClaims } from '../seats/claims';
import { markSeatsTakenInShop } from '../seats/shop-seat-states';
import type { ShopOrderState } from '../shop-orders/attempt';
import { syncShopOrder } from '../shop-orders/sync';
import type { ShopRefusal } from '../shop-orders/tables';
import { saveShopOrder } from '../shop-orders/targets';
import { endOpenOrder } from './end-open-order';
import { assertOnSale } from './offer-problems';
import { assertSameTickets, lockOrder, removeHolder } from './order-state';
import { saveTicketHolders } from './ticket-holders';

const SHORT_SHOP_TIMEOUT_MS = 1500;
const LONG_SHOP_TIMEOUT_MS = 8000;
/** Online buyers may have taken this many tickets since the quotas were last read. */
const SCARCE_TICKET_COUNT = 20;

function getSeatIds({ tickets }: Order): string[] {
  return tickets.flatMap(({ seatId }) => seatId ?? []);
}

function createAbortedError({ id }: Order): ApiError {
  return new ApiError('order_aborted', `Order ${id} has ended and cannot be opened again`);
}

function createSoldOutError({ id }: Order): ApiError {
  return new ApiError('sold_out', `A quota has too few tickets left for order ${id}`);
}

async function storeOpenOrder(
  transaction: DatabaseTransaction,
  principal: CashierPrincipal,
  order: Order,
): Promise<void> {
  const { organisationId, cashier } = principal;
  const { registerId } = requireBinding(principal);
  const { id: orderId, eventTitle, startedAt, tickets } = order;
  const { openOrder, paidOrder, isAborted } = await lockOrder(transaction, organisationId, orderId);
  if (paidOrder) throw new ApiError('order_already_paid', `Order ${orderId} is already paid`);
  if (isAborted) throw createAbortedError(order);
  if (openOrder) return assertSameTickets(orderId, openOrder, tickets);

  await assertOnSale(transaction, organisationId, order);
  const claim = { organisationId, registerId, orderId, tickets, isForced: false };
  const seatClaims = await claimSeats(transaction, claim);
  const shopOrder = { organisationId, order, seatClaims, targetState: 'pending' } as const;
  if (!(await saveShopOrder(transaction, shopOrder))) throw createAbortedError(order);
  await saveTicketHolders(transaction, order);
  await transaction
    .insertInto('openOrders')
    .values({
      id: orderId,
      organisationId,
      registerId,
      cashierId: cashier.id,
      eventTitle,
      startedAt,
      tickets: JSON.stringify(tickets.map(removeHolder)),
      totalCents: calculateTotalCents(tickets),
    })
    .execute();

  // Last, because every register waits for these locks. The cached quotas already count this
  // order's seat holds as taken, so for a seated order only the shop can decide.
  const isSeated = getSeatIds(order).length > 0;
  const hasCapacity = await reserveQuotas(transaction, orderId, tickets, { isForced: isSeated });
  if (!hasCapacity && !isSeated) throw createSoldOutError(order);
}

function toRefusalError(order: Order, refusal: ShopRefusal | null): ApiError {
  if (!refusal) {
    return getSeatIds(order).length > 0
      ? new ApiError('seated_sale_unavailable', `The shop did not reserve order ${order.id}`)
      : createAbortedError(order);
  }
  if (refusal.kind === 'seat') return createSeatTakenError(refusal.seatIds);
  if (refusal.kind === 'quota') return createSoldOutError(order);
  return new ApiError('shop_refused_order', refusal.message);
}

/** Returns the error for the caller, or null if the order was reserved or paid in the meantime. */
async function withdrawOpenOrder(
  transaction: DatabaseTransaction,
  organisationId: string,
  order: Order,
): Promise<ApiError | null> {
  const { openOrder, paidOrder, isAborted } = await lockOrder(
    transaction,
    organisationId,
    order.id,
  );
  if (isAborted) return createAbortedError(order);
  const { isCreated, refusal } = await transaction
    .selectFrom('shopOrders')
    .select(['isCreated', 'refusal'])
    .where('orderId', '=', order.id)
    .forUpdate()
    .executeTakeFirstOrThrow();
  if (paidOrder || (openOrder && isCreated)) return null;
  if (openOrder) {
    await withdrawSeatClaims(transaction, order.id);
    await markSeatsTakenInShop(transaction, organisationId, refusal?.seatIds ?? []);
    await endOpenOrder(transaction, order.id, openOrder);
  }
  return toRefusalError(order, refusal);
}

/**
 * A seat depends on the shop's answer, and so do the last tickets of a quota. Any other order soon
 * falls back to the cached quotas. Resolves to null without an answer.
 */
async function waitForShop(context: ServerContext, order: Order): Promise<ShopOrderState | null> {
  const shopOrder = await syncShopOrder(context, order.id, SHORT_SHOP_TIMEOUT_MS);
  if (shopOrder) return shopOrder;
  const isContested =
    getSeatIds(order).length > 0 ||
    (await hasFewerTicketsLeft(context.database, order.id, SCARCE_TICKET_COUNT));
  if (!isContested) return null;
  return syncShopOrder(context, order.id, LONG_SHOP_TIMEOUT_MS - SHORT_SHOP_TIMEOUT_MS);
}

export async function openOrder(
  context: ServerContext,
  principal: CashierPrincipal,
  order: Order,
): Promise<void> {
  const { database } = context;
  if (!principal.cashier.rights.includes('sell')) {
    throw new ApiError('forbidden', 'Opening an order requires the right sell');
  }
  await database
    .transaction()
    .execute((transaction) => storeOpenOrder(transaction, principal, order));

  const isSeated = getSeatIds(order).length > 0;
  const shopOrder = await waitForShop(context, order);
  const isReserved = isSeated ? shopOrder?.isCreated : !shopOrder?.refusal;
  if (isReserved && shopOrder?.targetState !== 'abandoned') return;

  const error = await database
    .transaction()
    .execute((transaction) => withdrawOpenOrder(transaction, principal.organisationId, order));
  if (!error) return;
  void syncShopOrder(context, order.id);
  if (error.code === 'sold_out') {
    const timeSlotIds = order.tickets.map(({ timeSlotId }) => timeSlotId);
    void context.backgroundWork.start('refresh-quotas', () =>
      refreshQuotas(context, principal.organisationId, timeSlotIds),
    );
  }
  throw error;
}
