/** The ways out for an entry that the server has rejected. */
import { callApi } from '@/core/api/call-api';
import { selectCaller } from '@/core/session/selectors';
import type { AppThunk } from '@/core/thunk';
import { discardOutboxEntryEndpoint } from '@/domain/api/accounts';
import { ApiError } from '@/domain/api/errors';
import { getAmountCents, getReceiptNumber, type OutboxEntry } from './entry';
import { selectSendFailure } from './selectors';
import { removeStoredEntries, sendEntry, updateEntries } from './send';
import { outboxEntryDiscarded, outboxFlushRequested } from './slice';
import { getEntryKey } from './storage';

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

/** Deletes `entry` once the server has logged the manager's `reason`. Rejects if it has not. */
export function discardEntry(entry: OutboxEntry, reason: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const failure = entry.rejection ?? selectSendFailure(getState())?.failure;
    const body = {
      id: entry.id,
      kind: entry.request.kind,
      origin: entry.origin,
      receiptNumber: getReceiptNumber(entry),
      amountCents: getAmountCents(entry),
      createdAt: entry.createdAt,
      rejectionCode: failure?.code ?? 'internal_error',
      reason,
    };
    await dispatch(callApi(discardOutboxEntryEndpoint, { body }));
    await storage.removeItem(getEntryKey(entry));
    dispatch(outboxEntryDiscarded(entry));
  };
}
