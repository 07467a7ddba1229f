/** The ways out for an entry that the server has rejected. */
import { selectCaller } from '@/core/session/selectors';
import type { AppThunk } from '@/core/thunk';
import { ApiError } from '@/domain/api/errors';
import type { OutboxEntry } from './entry';
import { removeStoredEntries, sendEntry, updateEntries } from './send';
import { outboxFlushRequested } from './slice';

/** Sends `entries` again with their own cashiers' tokens. */
export function retryEntries(entries: readonly OutboxEntry[]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(updateEntries(entries.map((entry) => ({ ...entry, rejection: null }))));
    dispatch(outboxFlushRequested());
  };
}

/** Sends `entry` with the signed-in manager's token. Rejects with an `ApiError`. */
export function bookEntry(entry: OutboxEntry): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const manager = selectCaller(getState());
    if (!manager) throw new ApiError('unauthenticated', 'Booking an entry needs a manager');
    const failure = await dispatch(sendEntry(entry, manager));
    if (failure) throw new ApiError(failure.code, failure.message, failure.details);
    await dispatch(removeStoredEntries([entry]));
  };
}
