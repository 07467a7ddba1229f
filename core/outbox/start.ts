import { isAnyOf } from '@reduxjs/toolkit';
import { hasReconnected } from '@/core/connection/selectors';
import { appForegrounded } from '@/core/lifecycle';
import { startRecurringTask } from '@/core/recurring-task';
import { cashierSignedIn, organiserSignedIn } from '@/core/session/slice';
import { addAppListener, type AppThunk, type StopFunction } from '@/core/thunk';
import { isTokenFailure } from './entry';
import { retryEntries } from './resolve';
import { selectRejectedEntries } from './selectors';
import { flushOutbox } from './send';
import { outboxEntryAdded, outboxFlushRequested, outboxRestored } from './slice';
import { loadOutbox } from './storage';

const RETRY_INTERVAL_MS = 5000;

const isFlushRequested = isAnyOf(
  outboxEntryAdded,
  outboxFlushRequested,
  organiserSignedIn,
  appForegrounded,
);

/** Restores the entries. An entry that met a 401 waits again once its cashier has a new token. */
export function startOutbox(): AppThunk<Promise<StopFunction>> {
  return async (dispatch, getState, { storage }) => {
    dispatch(outboxRestored(await loadOutbox(storage)));
    return dispatch(
      addAppListener({
        actionCreator: cashierSignedIn,
        effect: ({ payload: { cashierId } }) => {
          const entries = selectRejectedEntries(getState()).filter(
            ({ caller, rejection }) => caller.cashierId === cashierId && isTokenFailure(rejection),
          );
          return dispatch(retryEntries(entries));
        },
      }),
    );
  };
}

export function startOutboxReplay(): AppThunk<StopFunction> {
  return startRecurringTask({
    run: flushOutbox,
    selectIntervalMs: () => RETRY_INTERVAL_MS,
    isTriggered: (action, state, previousState) =>
      hasReconnected(action, state, previousState) || isFlushRequested(action),
  });
}
