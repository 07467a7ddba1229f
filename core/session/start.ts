import type { UnknownAction } from '@reduxjs/toolkit';
import { apiCallFailed } from '@/core/api/call-events';
import { hasReconnected } from '@/core/connection/selectors';
import { appForegrounded } from '@/core/lifecycle';
import { startRecurringTask } from '@/core/recurring-task';
import { addAppListener, type AppThunk, type StopFunction } from '@/core/thunk';
import type { ErrorCode } from '@/domain/api/errors';
import { discardRefusedToken } from './sign-out';
import { activeAccountChanged } from './slice';
import { trySyncSession } from './sync-session';

const SYNC_INTERVAL_MS = 30_000;

const OUTDATED_SESSION_CODES: ErrorCode[] = [
  'forbidden',
  'cashier_deactivated',
  'manager_exists',
  'register_not_bound',
  'device_already_bound',
];

function isSessionOutdated(action: UnknownAction): boolean {
  return (
    apiCallFailed.match(action) && OUTDATED_SESSION_CODES.includes(action.payload.failure.code)
  );
}

/** Keeps rights and master data current, and returns to sign-in after a 401. */
export function startSession(): AppThunk<Promise<StopFunction>> {
  return async (dispatch) => {
    const removeListener = dispatch(
      addAppListener({
        actionCreator: apiCallFailed,
        effect: async ({ payload: { failure, access, caller } }) => {
          if (failure.code !== 'unauthenticated' || !caller) return;
          // A call that began after the register was locked had no token that could be refused.
          if (access !== 'device' && caller.cashierId === null) return;
          const cashierId = access === 'device' ? null : caller.cashierId;
          await dispatch(discardRefusedToken({ accountId: caller.accountId, cashierId }));
        },
      }),
    );
    const stopSync = dispatch(
      startRecurringTask({
        run: trySyncSession,
        selectIntervalMs: () => SYNC_INTERVAL_MS,
        isTriggered: (action, state, previousState) =>
          appForegrounded.match(action) ||
          activeAccountChanged.match(action) ||
          isSessionOutdated(action) ||
          hasReconnected(action, state, previousState),
      }),
    );
    return () => {
      removeListener();
      stopSync();
    };
  };
}
