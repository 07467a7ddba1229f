import type { UnknownAction } from '@reduxjs/toolkit';
import { hasReconnected, selectIsOnline } from '@/core/connection/selectors';
import { appForegrounded } from '@/core/lifecycle';
import { outboxEntriesStored } from '@/core/outbox/slice';
import { startRecurringTask } from '@/core/recurring-task';
import { selectBinding, selectCashier, selectIsReadyToSell } from '@/core/session/selectors';
import type { AppThunk, RootState, StopFunction } from '@/core/thunk';
import { resumeDayClose } from './day-close';
import { refreshCashBook } from './refresh';
import { selectStoredCashBook } from './selectors';
import { cashBookRefreshRequested, dayClosed } from './slice';

/** Only this device writes to its register's cash book, apart from a manager's rare booking. */
const REFRESH_INTERVAL_MS = 60_000;

/** The device cannot derive a new day's id, or whether an entry out of order is in the balance. */
function hasStoredUnknownChange(action: UnknownAction, previousState: RootState): boolean {
  if (!outboxEntriesStored.match(action)) return false;
  const { day, lastRecordNumber } = selectStoredCashBook(previousState);
  return action.payload.some(
    ({ origin }) => origin && (day === null || origin.recordNumber <= lastRecordNumber),
  );
}

function isRefreshDue(action: UnknownAction, state: RootState, previousState: RootState): boolean {
  return (
    cashBookRefreshRequested.match(action) ||
    dayClosed.match(action) ||
    appForegrounded.match(action) ||
    hasReconnected(action, state, previousState) ||
    hasStoredUnknownChange(action, previousState) ||
    selectIsReadyToSell(state) !== selectIsReadyToSell(previousState) ||
    selectBinding(state)?.id !== selectBinding(previousState)?.id ||
    selectCashier(state)?.id !== selectCashier(previousState)?.id
  );
}

export function startCashBook(): AppThunk<Promise<StopFunction>> {
  return async (dispatch) =>
    dispatch(
      startRecurringTask({
        run: () => async (_dispatch, getState) => {
          if (!selectIsOnline(getState())) return;
          await dispatch(refreshCashBook());
          await dispatch(resumeDayClose());
        },
        selectIntervalMs: () => REFRESH_INTERVAL_MS,
        isTriggered: isRefreshDue,
      }),
    );
}
