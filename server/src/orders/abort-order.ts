/** An abort is a fiscal record, because the sale process has begun and must be accounted for. */
import { randomUUID } from 'node:crypto';
import { ApiError } from '@/domain/api/errors';
import type { OrderAbort } from '@/domain/api/orders';
import { writeAuditEntry } from '../accounts/audit-log';
import { resolveRecordOrigin } from '../accounts/record-origin';
import type { ServerContext } from '../context';
import type { DatabaseTransaction } from '../database/schema';
import { appendFiscalRecord, type FiscalRecordInput } from '../fiscal/records';
import { requestSigning } from '../fiscal/signing';
import type { CashierPrincipal } from '../http/principal';
import { releaseSeats } from '../seats/claims';
import { syncShopOrder } from '../shop-orders/sync';
import { endOpenOrder } from './end-open-order';
import { createOrderNotFoundError, lockOrder, type OrderState } from './order-state';

type AbortRecord = Pick<
  FiscalRecordInput,
  'id' | 'organisationId' | 'author' | 'startedAt' | 'occurredAt'
>;

async function storeAbort(
  transaction: DatabaseTransaction,
  orderId: string,
  { openOrder }: OrderState,
  record: AbortRecord,
): Promise<void> {
  const { id, organisationId } = record;
  if (openOrder) {
    await releaseSeats(transaction, orderId);
    await endOpenOrder(transaction, orderId, openOrder);
  }
  await transaction.insertInto('orderAborts').values({ id, organisationId, orderId }).execute();
  await appendFiscalRecord(transaction, { ...record, type: 'abort' });
}

function createAlreadyPaidError(orderId: string): ApiError {
  return new ApiError('order_already_paid', `Order ${orderId} is paid and can only be cancelled`);
}

/** Also records an abort of an order that a manager has already aborted: the device has used its record number. */
export async function abortOrder(
  context: ServerContext,
  principal: CashierPrincipal,
  orderId: string,
  { id, origin, startedAt, abortedAt }: OrderAbort,
): Promise<void> {
  const { organisationId } = principal;
  const registerId = await context.database.transaction().execute(async (transaction) => {
    const state = await lockOrder(transaction, organisationId, orderId);
    const storedRecord = await transaction
      .selectFrom('fiscalRecords')
      .leftJoin('orderAborts', 'orderAborts.id', 'fiscalRecords.id')
      .select(['registerId', 'orderId'])
      .where('fiscalRecords.id', '=', id)
      .executeTakeFirst();
    if (storedRecord?.orderId === orderId) return storedRecord.registerId;
    if (storedRecord || id === orderId) {
      throw new ApiError('order_conflict', `id ${id} belongs to another record`);
    }
    if (state.paidOrder) throw createAlreadyPaidError(orderId);

    const author = await resolveRecordOrigin(transaction, principal, origin);
    if (state.openOrder && state.openOrder.registerId !== author.registerId) {
      throw new ApiError('order_conflict', `Order ${orderId} is open on another register`);
    }
    const record = { id, organisationId, author, startedAt, occurredAt: abortedAt };
    await storeAbort(transaction, orderId, state, record);
    return author.registerId;
  });
  requestSigning(context, registerId);
  await syncShopOrder(context, orderId);
}

export async function abortOrderAsManager(
  context: ServerContext,
  principal: CashierPrincipal,
  orderId: string,
  reason: string,
): Promise<void> {
  const { organisationId, cashier } = principal;
  const registerId = await context.database.transaction().execute(async (transaction) => {
    const state = await lockOrder(transaction, organisationId, orderId);
    if (state.paidOrder) throw createAlreadyPaidError(orderId);
    if (state.isAborted) return null;
    if (!state.openOrder) throw createOrderNotFoundError(orderId);

    const binding = await transaction
      .selectFrom('registerBindings')
      .select(['registerId', 'bindingIndex', 'numberPrefix'])
      .where('registerId', '=', state.openOrder.registerId)
      .orderBy('bindingIndex', 'desc')
      .executeTakeFirstOrThrow();
    await writeAuditEntry(transaction, principal, 'order_aborted', { orderId, reason });
    await storeAbort(transaction, orderId, state, {
      id: randomUUID(),
      organisationId,
      author: { ...binding, recordNumber: null, cashierId: cashier.id, cashierName: cashier.name },
      startedAt: state.openOrder.startedAt,
      occurredAt: new Date(),
    });
    return binding.registerId;
  });
  if (registerId) requestSigning(context, registerId);
  await syncShopOrder(context, orderId);
}
