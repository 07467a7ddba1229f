import { callApi } from '@/core/api/call-api';
import { cashBookRefreshRequested } from '@/core/cash-book/slice';
import { saleRemoved } from '@/core/checkout/slice';
import { callWhileOnline } from '@/core/connection/call-while-online';
import { getServerTime } from '@/core/connection/server-time';
import { openDrawer } from '@/core/printing/drawer';
import { discardJobsWhere } from '@/core/printing/print-queue';
import { selectRegister } from '@/core/session/selectors';
import type { AppThunk } from '@/core/thunk';
import {
  cancelOrderEndpoint,
  type Cancellation,
  recordManualRefundEndpoint,
  type Reversal,
} from '@/domain/api/order-cancellation';
import type { OrderDetail } from '@/domain/api/order-search';
import { signOrderEndpoint } from '@/domain/api/orders';
import { removeAttempt, storeAttempt } from './attempt-storage';
import { buildReversalReceipt } from './documents';
import { enqueueOrderDocuments } from './print-order';
import { invalidateOrders } from './queries';
import {
  type CancellationAttempt,
  interruptedCancellationRemoved,
  interruptedCancellationSet,
} from './slice';

/** Waits for the signature first. Without one the receipt prints with "TSE failure". */
export function printReversalReceipt(
  order: OrderDetail,
  reversal: Reversal,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { sale } = order;
    if (!sale) return;
    const fiscalResult = await dispatch(
      callWhileOnline(signOrderEndpoint, { params: { id: reversal.id } }),
    ).catch(() => reversal.fiscalResult);
    dispatch(invalidateOrders());
    await dispatch(
      enqueueOrderDocuments(order, false, (options) => [
        {
          id: reversal.id,
          kind: 'receipt',
          document: buildReversalReceipt(order, sale, { ...reversal, fiscalResult }, options),
        },
      ]),
    );
  };
}

/** Brings this device in line with a reversal that the server has committed. Never rejects. */
export function applyReversal(order: OrderDetail, reversal: Reversal): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(saleRemoved(order.id));
    dispatch(cashBookRefreshRequested());
    const results = await Promise.allSettled([
      // A ticket's print job, first print or reprint, has an id that ends in the ticket's id.
      dispatch(
        discardJobsWhere(({ id }) => reversal.ticketIds.some((ticketId) => id.endsWith(ticketId))),
      ),
      // The receipt of a terminal refund prints once that refund is settled.
      reversal.isRefundDue || dispatch(printReversalReceipt(order, reversal)),
    ]);
    for (const result of results) {
      if (result.status === 'rejected') console.warn('Storing a print job failed', result.reason);
    }
  };
}

/** Stores the attempt first, so that a reversal whose reply is lost is still paid out. */
function requestReversal(orderId: string, cancellation: Cancellation): AppThunk<Promise<Reversal>> {
  return async (dispatch, getState) => {
    const register = selectRegister(getState());
    if (!register) throw new Error(`Cannot cancel order ${orderId} without a register`);
    const attempt: CancellationAttempt = {
      reversalId: cancellation.id,
      registerId: register.id,
      sentAtMs: dispatch(getServerTime()),
      payOut: null,
    };
    dispatch(interruptedCancellationRemoved(cancellation.id));
    try {
      await dispatch(storeAttempt(attempt));
      const input = { params: { id: orderId }, body: cancellation };
      return await dispatch(callApi(cancelOrderEndpoint, input));
    } catch (error) {
      // Also after a refusal: an earlier request with this id may have been committed.
      dispatch(interruptedCancellationSet(attempt));
      throw error;
    } finally {
      dispatch(invalidateOrders());
    }
  };
}

/**
 * Pays out only after the server has committed the reversal. After a failure without a reply,
 * repeat the call with the same `cancellation.id`.
 */
export function cancelOrder(
  order: OrderDetail,
  cancellation: Cancellation,
): AppThunk<Promise<Reversal>> {
  return async (dispatch) => {
    const reversal = await dispatch(requestReversal(order.id, cancellation));
    const isCashRefund = order.sale?.payment.method === 'cash' && reversal.totalCents < 0;
    void Promise.all([
      isCashRefund && dispatch(openDrawer(reversal.id)),
      dispatch(applyReversal(order, reversal)),
    ]).then(() => dispatch(removeAttempt(reversal.id)));
    return reversal;
  };
}

export function recordManualRefund(
  order: OrderDetail,
  reversal: Reversal,
  reason: string,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const input = { params: { id: reversal.id }, body: { reason } };
    await dispatch(callApi(recordManualRefundEndpoint, input)).finally(() =>
      dispatch(invalidateOrders()),
    );
    await dispatch(printReversalReceipt(order, reversal));
  };
}
