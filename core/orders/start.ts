import type { UnknownAction } from '@reduxjs/toolkit';
import { callApi } from '@/core/api/call-api';
import { hasReconnected } from '@/core/connection/selectors';
import type { OutboxEntry } from '@/core/outbox/entry';
import { selectWaitingCount } from '@/core/outbox/selectors';
import { outboxEntriesStored } from '@/core/outbox/slice';
import { startRecurringTask } from '@/core/recurring-task';
import { selectIsReadyToSell } from '@/core/session/selectors';
import { addAppListener, type AppThunk, type RootState, type StopFunction } from '@/core/thunk';
import { getReversedOrderEndpoint } from '@/domain/api/order-search';
import { restoreAttempts } from './attempt-storage';
import { applyRemoteErasures } from './buyer-data';
import { printReversalReceipt } from './cancel-order';
import { invalidateOrders } from './queries';
import { recoverCancellations } from './recover-cancellations';

const CANCELLATION_CHECK_INTERVAL_MS = 5000;
const ERASURE_CHECK_INTERVAL_MS = 30_000;

function printRefundReceipt({ request, caller }: OutboxEntry): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (request.kind !== 'terminalRefund') return;
    const { params } = request.input;
    try {
      const order = await dispatch(callApi(getReversedOrderEndpoint, { params }, { caller }));
      const reversal = order.sale?.reversals.find(({ id }) => id === params.id);
      if (reversal) await dispatch(printReversalReceipt(order, reversal));
    } catch (error) {
      // The order's detail offers this receipt as a reprint.
      console.warn(`Printing the receipt of reversal ${params.id} failed`, error);
    }
  };
}

function isCheckDue(action: UnknownAction, state: RootState, previous: RootState): boolean {
  return (
    hasReconnected(action, state, previous) ||
    selectIsReadyToSell(state) !== selectIsReadyToSell(previous)
  );
}

export function startOrders(): AppThunk<Promise<StopFunction>> {
  return async (dispatch) => {
    await dispatch(restoreAttempts());
    const stopFunctions = [
      // The outbox's sales, reprints and refunds change what Customer Search shows.
      dispatch(
        addAppListener({
          actionCreator: outboxEntriesStored,
          effect: ({ payload: entries }, { getState }) => {
            if (selectWaitingCount(getState()) === 0) dispatch(invalidateOrders());
            entries.forEach((entry) => void dispatch(printRefundReceipt(entry)));
          },
        }),
      ),
      dispatch(
        startRecurringTask({
          run: recoverCancellations,
          selectIntervalMs: () => CANCELLATION_CHECK_INTERVAL_MS,
          isTriggered: isCheckDue,
        }),
      ),
      dispatch(
        startRecurringTask({
          run: applyRemoteErasures,
          selectIntervalMs: () => ERASURE_CHECK_INTERVAL_MS,
          isTriggered: isCheckDue,
        }),
      ),
    ];
    return () => stopFunctions.forEach((stop) => stop());
  };
}
