import { callApi } from '@/core/api/call-api';
import { cashBookRefreshRequested } from '@/core/cash-book/slice';
import { saleForgotten } from '@/core/checkout/slice';
import { callWhileOnline } from '@/core/connection/call-while-online';
import { openDrawer } from '@/core/printing/drawer';
import { discardPrintJobs } from '@/core/printing/print-queue';
import { selectPendingJobs } from '@/core/printing/selectors';
import type { AppThunk } from '@/core/thunk';
import {
  cancelOrderEndpoint,
  type Cancellation,
  recordManualRefundEndpoint,
  type Reversal,
} from '@/domain/api/order-cancellation';
import type { OrderDetail } from '@/domain/api/order-search';
import { signOrderEndpoint } from '@/domain/api/orders';
import { buildReversalReceipt } from './documents';
import { enqueueOrderDocuments } from './print-order';
import { invalidateOrders } from './queries';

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

/** A ticket's print job, first print or reprint, has an id that ends in the ticket's id. */
function discardTicketJobs(ticketIds: readonly string[]): AppThunk<Promise<unknown>> {
  return (dispatch, getState) => {
    const jobs = selectPendingJobs(getState()).filter(({ id }) =>
      ticketIds.some((ticketId) => id.endsWith(ticketId)),
    );
    return Promise.all(jobs.map(({ id }) => dispatch(discardPrintJobs({ id }))));
  };
}

function finishCancellation(order: OrderDetail, reversal: Reversal): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const results = await Promise.allSettled([
      dispatch(discardTicketJobs(reversal.ticketIds)),
      // The receipt of a terminal refund prints once that refund is settled.
      reversal.isRefundDue || dispatch(printReversalReceipt(order, reversal)),
    ]);
    for (const result of results) {
      if (result.status === 'rejected') console.warn('Storing a print job failed', result.reason);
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
    const input = { params: { id: order.id }, body: cancellation };
    const reversal = await dispatch(callApi(cancelOrderEndpoint, input)).finally(() =>
      dispatch(invalidateOrders()),
    );
    if (order.sale?.payment.method === 'cash' && reversal.totalCents < 0) {
      void dispatch(openDrawer(reversal.id));
    }
    dispatch(saleForgotten(order.id));
    dispatch(cashBookRefreshRequested());
    void dispatch(finishCancellation(order, reversal));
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
