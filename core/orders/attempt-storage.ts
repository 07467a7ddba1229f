import { readByPrefix } from '@/core/stored-values';
import type { AppThunk } from '@/core/thunk';
import {
  type CancellationAttempt,
  interruptedCancellationRemoved,
  interruptedCancellationSet,
} from './slice';

const KEY_PREFIX = 'orders.cancellation.';

export function storeAttempt(attempt: CancellationAttempt): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { storage }) =>
    storage.setItem(KEY_PREFIX + attempt.reversalId, JSON.stringify(attempt));
}

/** Changes the state at once. Never rejects: a stored attempt only repeats its notice. */
export function removeAttempt(reversalId: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, { storage }) => {
    dispatch(interruptedCancellationRemoved(reversalId));
    return storage
      .removeItem(KEY_PREFIX + reversalId)
      .catch((error: unknown) => console.warn(`Removing attempt ${reversalId} failed`, error));
  };
}

/** Each attempt that is still stored at start-up was interrupted. */
export function restoreAttempts(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    for (const { value } of await readByPrefix<CancellationAttempt>(storage, KEY_PREFIX)) {
      if (value) dispatch(interruptedCancellationSet(value));
    }
  };
}
