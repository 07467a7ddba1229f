import { unlockPayment } from '@/core/checkout/payment-lock';
import { hasReconnected } from '@/core/connection/selectors';
import { appForegrounded } from '@/core/lifecycle';
import { startRecurringTask } from '@/core/recurring-task';
import { selectRegister, selectSignedInRegisterId } from '@/core/session/selectors';
import { accountRemoved } from '@/core/session/slice';
import { addAppListener, type AppThunk, type StopFunction } from '@/core/thunk';
import { resolveCardTransaction } from './recovery';
import { selectActiveCardTransaction } from './selectors';
import { deleteCardSettings, loadCardSettings, restoreCardSettings } from './settings';
import { transactionStarted } from './slice';
import { loadTransaction } from './storage';

const RECOVERY_INTERVAL_MS = 3000;
const SETTINGS_INTERVAL_MS = 5 * 60_000;

function restoreTransaction(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    const transaction = await loadTransaction(storage);
    if (transaction) {
      await dispatch(restoreCardSettings(transaction.registerId));
      dispatch(transactionStarted({ transaction, phase: 'unreachable' }));
    }
    // A payment is stored before the terminal is asked, so a lock without one protects nothing.
    if (transaction?.purpose !== 'payment') await dispatch(unlockPayment());
  };
}

/** While the server is unreachable, the stored settings stay in use. */
function refreshSettings(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(restoreCardSettings(selectRegister(getState())?.id));
    if (selectSignedInRegisterId(getState()))
      await Promise.allSettled([dispatch(loadCardSettings())]);
  };
}

export function startCard(): AppThunk<Promise<StopFunction>> {
  return async (dispatch, getState) => {
    await dispatch(restoreCardSettings(selectRegister(getState())?.id));
    await dispatch(restoreTransaction());
    const stopFunctions = [
      dispatch(
        addAppListener({
          actionCreator: accountRemoved,
          effect: async ({ payload: { registerId } }) => {
            if (registerId) await dispatch(deleteCardSettings(registerId));
          },
        }),
      ),
      dispatch(
        startRecurringTask({
          run: refreshSettings,
          selectIntervalMs: () => SETTINGS_INTERVAL_MS,
          isTriggered: (action, state, previous) =>
            appForegrounded.match(action) ||
            hasReconnected(action, state, previous) ||
            selectSignedInRegisterId(state) !== selectSignedInRegisterId(previous),
        }),
      ),
      dispatch(
        startRecurringTask({
          run: () => resolveCardTransaction(['unreachable', 'unrecorded']),
          selectIntervalMs: () => RECOVERY_INTERVAL_MS,
          isTriggered: (_action, state, previous) =>
            selectActiveCardTransaction(previous)?.phase === 'waiting' &&
            selectActiveCardTransaction(state)?.phase === 'unreachable',
        }),
      ),
    ];
    return () => stopFunctions.forEach((stop) => stop());
  };
}
