/** Books a paid order. Money that was taken is recorded, so a failed check flags and never refuses. */
import { ApiError } from '@/domain/api/errors';
import type { OrderFlag, PaidOrder } from '@/domain/api/orders';
import { calculateTotalCents, getPaymentType } from '@/domain/order';
import { resolveRecordOrigin } from '../accounts/record-origin';
import { reserveQuotas } from '../catalogue/quota-reservations';
import type { ServerContext } from '../context';
import type { DatabaseTransaction } from '../database/schema';
import { appendFiscalRecord } from '../fiscal/records';
import { requestSigning } from '../fiscal/signing';
import type { CashierPrincipal } from '../http/principal';
import { claimSeats } from '../seats/claims';
import { syncShopOrder } from '../shop-orders/sync';
import { queuePaidShopOrder, saveShopOrder } from '../shop-orders/targets';
import { addOrderFlags, getOrderFlags } from './flags';
import { insertPaidOrder } from './insert-paid-order';
import { getOfferFlags } from './offer-problems';
import { assertSameTickets, lockOrder, type OrderState } from './order-state';

export interface BookedOrder {
  number: string;
  flags: OrderFlag[];
}

/** For an order that was sold offline, or paid after its abort. */
async function reserveByForce(
  transaction: DatabaseTransaction,
  scope: { organisationId: string; registerId: string },
  order: PaidOrder,
): Promise<OrderFlag[]> {
  const { organisationId } = scope;
  const { id: orderId, tickets } = order;
  const flags = await getOfferFlags(transaction, organisationId, order);
  const seatClaims = await claimSeats(transaction, { ...scope, orderId, tickets, isForced: true });
  await saveShopOrder(transaction, { organisationId, order, seatClaims, targetState: 'paid' });
  const hasCapacity = await reserveQuotas(transaction, orderId, tickets, { isForced: true });
  if (seatClaims.conflictingSeatIds.length > 0) flags.push('seat_conflict');
  if (!hasCapacity) flags.push('over_capacity');
  return flags;
}

async function bookOrder(
  transaction: DatabaseTransaction,
  principal: CashierPrincipal,
  order: PaidOrder,
  { openOrder, isAborted }: OrderState,
): Promise<BookedOrder & { registerId: string }> {
  const { organisationId } = principal;
  const { id, eventId, eventTitle, tickets, startedAt, paidAt } = order;
  const author = await resolveRecordOrigin(transaction, principal, order.origin);
  const { registerId } = author;
  await insertPaidOrder(transaction, organisationId, author, order);

  const flags = new Set<OrderFlag>(isAborted ? ['paid_after_abort'] : []);
  if (openOrder) {
    assertSameTickets(id, openOrder, tickets);
    await transaction.deleteFrom('openOrders').where('id', '=', id).execute();
    await queuePaidShopOrder(transaction, id);
  } else {
    const forcedFlags = await reserveByForce(transaction, { organisationId, registerId }, order);
    forcedFlags.forEach((flag) => flags.add(flag));
  }
  await addOrderFlags(transaction, organisationId, id, [...flags]);

  const { receiptNumber } = await appendFiscalRecord(transaction, {
    id,
    type: 'sale',
    organisationId,
    author,
    eventId,
    eventTitle,
    tickets,
    paymentType: getPaymentType(order.payment),
    startedAt,
    occurredAt: paidAt,
  });
  return { number: receiptNumber, flags: [...flags].sort(), registerId };
}

export async function payOrder(
  context: ServerContext,
  principal: CashierPrincipal,
  order: PaidOrder,
): Promise<BookedOrder> {
  const { number, flags, registerId } = await context.database
    .transaction()
    .execute(async (transaction): Promise<BookedOrder & { registerId?: string }> => {
      const state = await lockOrder(transaction, principal.organisationId, order.id);
      const { paidOrder } = state;
      if (!state.hasFiscalRecord) return bookOrder(transaction, principal, order, state);

      const isResend =
        paidOrder?.recordNumber === order.origin.recordNumber &&
        paidOrder.totalCents === calculateTotalCents(order.tickets);
      if (!isResend) {
        throw new ApiError(
          'order_conflict',
          `id ${order.id} belongs to a record with other content`,
        );
      }
      return { number: paidOrder.number, flags: await getOrderFlags(transaction, order.id) };
    });
  if (registerId) {
    requestSigning(context, registerId);
    void syncShopOrder(context, order.id);
  }
  return { number, flags };
}
