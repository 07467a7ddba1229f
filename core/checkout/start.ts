import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { hasReconnected } from '@/core/connection/selectors';
import { selectWaitingCount } from '@/core/outbox/selectors';
import { outboxEntriesStored } from '@/core/outbox/slice';
import { startOutboxReplay } from '@/core/outbox/start';
import { startRecurringTask } from '@/core/recurring-task';
import { selectRegister } from '@/core/session/selectors';
import { addAppListener, type AppThunk, type RootState, type StopFunction } from '@/core/thunk';
import { abortObsoleteOrder } from './abort-order';
import { printSale } from './print-sale';
import { recoverCheckout } from './recover';
import { hasHolders } from './sale';
import { selectIsOpenOrderOutdated, selectPaymentEntry, selectRecentSales } from './selectors';
import { retrySigning } from './signing';
import { holdersDropped, printStepReached } from './slice';
import { storeSaleChanges } from './storage';

const SIGNING_RETRY_INTERVAL_MS = 60_000;
const IDLE_CHECK_INTERVAL_MS = 5000;

function resumePrinting(): AppThunk {
  return (dispatch, getState) => {
    const sales = selectRecentSales(getState()).filter(({ printStep }) => printStep !== 'done');
    for (const { order } of sales.reverse()) void dispatch(printSale(order.id));
  };
}

/** Buyer data leaves the device as soon as its sale is printed and stored. */
function dropCompletedHolders(): AppThunk {
  return (dispatch, getState) => {
    for (const sale of getState().checkout.sales) {
      const isPrinted = sale.printStep === 'done';
      if (isPrinted && hasHolders(sale) && !selectPaymentEntry(getState(), sale.order.id)) {
        dispatch(holdersDropped(sale.order.id));
      }
    }
  };
}

/** Whether a replay has ended that stored sales whose receipts were already printed. */
function hasReplayEnded(action: UnknownAction, state: RootState): boolean {
  if (!outboxEntriesStored.match(action) || selectWaitingCount(state) > 0) return false;
  return selectRecentSales(state).some(
    ({ printStep, fiscalResult }) => printStep === 'done' && fiscalResult === null,
  );
}

export function startCheckout(): AppThunk<Promise<StopFunction>> {
  return async (dispatch, _getState, { storage }) => {
    await dispatch(recoverCheckout());
    const stopFunctions = [
      dispatch(
        addAppListener({
          predicate: (_action, state, previous) => state.checkout.sales !== previous.checkout.sales,
          effect: (_action, { getState, getOriginalState }) =>
            storeSaleChanges(storage, getState().checkout.sales, getOriginalState().checkout.sales)
              // A stale sale only repeats work that is idempotent.
              .catch((error: unknown) => console.warn('Updating a stored sale failed', error)),
        }),
      ),
      dispatch(
        addAppListener({
          matcher: isAnyOf(outboxEntriesStored, printStepReached),
          effect: () => dispatch(dropCompletedHolders()),
        }),
      ),
      dispatch(
        addAppListener({
          predicate: (_action, state, previous) =>
            selectRegister(state)?.id !== selectRegister(previous)?.id,
          effect: () => dispatch(resumePrinting()),
        }),
      ),
      // Not earlier: recovery has to see an entry before the replay removes it.
      dispatch(startOutboxReplay()),
      dispatch(
        startRecurringTask({
          run: abortObsoleteOrder,
          selectIntervalMs: () => IDLE_CHECK_INTERVAL_MS,
          isTriggered: (_action, state, previous) =>
            selectIsOpenOrderOutdated(state) && !selectIsOpenOrderOutdated(previous),
        }),
      ),
      dispatch(
        startRecurringTask({
          run: retrySigning,
          selectIntervalMs: () => SIGNING_RETRY_INTERVAL_MS,
          isTriggered: (action, state, previous) =>
            hasReconnected(action, state, previous) || hasReplayEnded(action, state),
        }),
      ),
    ];
    dispatch(dropCompletedHolders());
    dispatch(resumePrinting());
    return () => stopFunctions.forEach((stop) => stop());
  };
}
