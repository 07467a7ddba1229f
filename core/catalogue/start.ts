import { isAnyOf } from '@reduxjs/toolkit';
import { hasReconnected } from '@/core/connection/selectors';
import { appForegrounded } from '@/core/lifecycle';
import { outboxEntriesStored } from '@/core/outbox/slice';
import { startRecurringTask } from '@/core/recurring-task';
import { selectCaller } from '@/core/session/selectors';
import type { AppThunk, StopFunction } from '@/core/thunk';
import { pollAvailability } from './poll';
import { offlineCopyRestored, openEventChanged, pollRequested } from './slice';

const POLL_INTERVAL_MS = 15_000;

const isPollRequested = isAnyOf(
  pollRequested,
  openEventChanged,
  outboxEntriesStored,
  appForegrounded,
);

export function startCatalogue(): AppThunk<Promise<StopFunction>> {
  return async (dispatch) => {
    dispatch(offlineCopyRestored());
    return dispatch(
      startRecurringTask({
        run: pollAvailability,
        selectIntervalMs: () => POLL_INTERVAL_MS,
        isTriggered: (action, state, previousState) =>
          selectCaller(state)?.accountId !== selectCaller(previousState)?.accountId ||
          hasReconnected(action, state, previousState) ||
          isPollRequested(action),
      }),
    );
  };
}
