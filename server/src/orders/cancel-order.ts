/** A cancellation writes a reversing order on the caller's register. The original is not edited. */
import type { Selectable } from 'kysely';
import { ApiError } from '@/domain/api/errors';
import type { Cancellation, Reversal } from '@/domain/api/order-cancellation';
import { calculateTotalCents, getPaymentType } from '@/domain/order';
import { requireBinding } from '../accounts/record-origin';
import { releaseQuotas } from '../catalogue/quota-reservations';
import type { ServerContext } from '../context';
import type { Database, DatabaseTransaction } from '../database/schema';
import { appendFiscalRecord } from '../fiscal/records';
import { requestSigning } from '../fiscal/signing';
import type { CashierPrincipal } from '../http/principal';
import { getOrderSummary } from '../search/order-detail';
import { releaseSeats } from '../seats/claims';
import { syncShopOrder } from '../shop-orders/sync';
import { queuePaidShopOrder } from '../shop-orders/targets';
import { lockPaidOrder } from './order-state';
import { findReversedOrderId, listReversals } from './reversals';
import type { OrderTables } from './tables';

async function assertCancellable(
  database: Database,
  organisationId: string,
  orderId: string,
): Promise<void> {
  if (await findReversedOrderId(database, organisationId, orderId)) {
    throw new ApiError('order_not_cancellable', `Order ${orderId} is a reversal`);
  }
  const { source } = await getOrderSummary(database, organisationId, orderId);
  if (source === 'online') {
    throw new ApiError('order_not_cancellable', `Online order ${orderId} is refunded in the shop`);
  }
}

async function selectTicketsToCancel(
  transaction: DatabaseTransaction,
  orderId: string,
  ticketIds: readonly string[] | undefined,
): Promise<Selectable<OrderTables['tickets']>[]> {
  const tickets = await transaction
    .selectFrom('tickets')
    .leftJoin('cancelledTickets', 'ticketId', 'id')
    .selectAll('tickets')
    .select('reversalId')
    .where('orderId', '=', orderId)
    .orderBy('positionIndex')
    .execute();
  const chosenTickets = tickets.filter(({ id, reversalId }) =>
    ticketIds ? ticketIds.includes(id) : reversalId === null,
  );
  if (ticketIds && chosenTickets.length < new Set(ticketIds).size) {
    throw new ApiError('invalid_request', `ticketIds names a ticket outside order ${orderId}`);
  }
  if (chosenTickets.length === 0 || chosenTickets.some(({ reversalId }) => reversalId !== null)) {
    throw new ApiError('ticket_cancelled', `A ticket of order ${orderId} is already cancelled`);
  }
  return chosenTickets;
}

async function storeReversal(
  transaction: DatabaseTransaction,
  principal: CashierPrincipal,
  orderId: string,
  { id, reason, ticketIds: chosenTicketIds }: Cancellation,
): Promise<void> {
  const { organisationId, cashier } = principal;
  const binding = requireBinding(principal);
  const { eventId, eventTitle, payment } = await transaction
    .selectFrom('orders')
    .select(['eventId', 'eventTitle', 'payment'])
    .where('id', '=', orderId)
    .executeTakeFirstOrThrow();
  const tickets = await selectTicketsToCancel(transaction, orderId, chosenTicketIds);
  const ticketIds = tickets.map((ticket) => ticket.id);
  await releaseSeats(transaction, orderId, ticketIds);
  await queuePaidShopOrder(transaction, orderId);
  await releaseQuotas(transaction, orderId, tickets);

  const createdAt = new Date();
  const cashierColumns = { cashierId: cashier.id, cashierName: cashier.name };
  const { receiptNumber } = await appendFiscalRecord(transaction, {
    id,
    type: 'reversal',
    organisationId,
    author: { ...binding, ...cashierColumns, recordNumber: null },
    originalRecordId: orderId,
    eventId,
    eventTitle,
    tickets,
    paymentType: getPaymentType(payment),
    occurredAt: createdAt,
  });
  const refundCents = calculateTotalCents(tickets);
  await transaction
    .insertInto('reversals')
    .values({
      ...cashierColumns,
      id,
      organisationId,
      orderId,
      registerId: binding.registerId,
      number: receiptNumber,
      reason,
      totalCents: 0 - refundCents,
      createdAt,
    })
    .execute();
  await transaction
    .insertInto('cancelledTickets')
    .values(ticketIds.map((ticketId) => ({ ticketId, reversalId: id })))
    .execute();
  if (payment.method === 'card_terminal' && refundCents > 0) {
    await transaction
      .insertInto('terminalRefunds')
      .values({ reversalId: id, organisationId })
      .execute();
  }
}

export async function cancelOrder(
  context: ServerContext,
  principal: CashierPrincipal,
  orderId: string,
  cancellation: Cancellation,
): Promise<Reversal> {
  const { database } = context;
  const { organisationId } = principal;
  const { registerId } = requireBinding(principal);
  await assertCancellable(database, organisationId, orderId);

  const reversals = await database.transaction().execute(async (transaction) => {
    await lockPaidOrder(transaction, organisationId, orderId);
    const storedRecord = await transaction
      .selectFrom('fiscalRecords')
      .select('id')
      .where('id', '=', cancellation.id)
      .executeTakeFirst();
    if (!storedRecord) await storeReversal(transaction, principal, orderId, cancellation);
    return listReversals(transaction, orderId);
  });
  // Only the register that created a reversal may receive it, because the receiver pays out.
  const reversal = reversals.find(({ id }) => id === cancellation.id);
  if (reversal?.registerId !== registerId) {
    throw new ApiError('order_conflict', `id ${cancellation.id} belongs to another record`);
  }
  requestSigning(context, registerId);
  void syncShopOrder(context, orderId);
  return reversal;
}
