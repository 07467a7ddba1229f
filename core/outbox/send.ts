import type { Caller } from '@/core/api/tokens';
import { callWhileOnline } from '@/core/connection/call-while-online';
import { selectIsOnline } from '@/core/connection/selectors';
import { selectAccount } from '@/core/session/selectors';
import type { AppThunk, RootState } from '@/core/thunk';
import { type ApiFailure, isTransientFailure, toApiFailure } from '@/domain/api/errors';
import type { OutboxEntry } from './entry';
import { OUTBOX_ENDPOINTS } from './requests';
import { selectAllEntries } from './selectors';
import {
  outboxEntriesStored,
  outboxEntriesUpdated,
  type SendFailure,
  sendFailureChanged,
} from './slice';
import { getEntryKey, toEntryItem } from './storage';

/**
 * Entries are sent one at a time, but the storage and the store are updated once per batch, so
 * that selectors do not scan a long queue after every entry. A crash resends at most one batch.
 */
const BATCH_SIZE = 50;

/** Resolves to null if the server has stored the entry. */
export function sendEntry(
  { request }: OutboxEntry,
  caller: Caller,
): AppThunk<Promise<ApiFailure | null>> {
  return (dispatch) =>
    dispatch(callWhileOnline(OUTBOX_ENDPOINTS[request.kind], request.input, { caller })).then(
      () => null,
      toApiFailure,
    );
}

/** An entry that stays in the storage is sent again after a restart, which is harmless. */
function warnOfStaleStorage(error: unknown): void {
  console.warn('Updating sent outbox entries in the storage failed', error);
}

export function removeStoredEntries(entries: OutboxEntry[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    if (entries.length === 0) return;
    await storage.multiRemove(entries.map(getEntryKey)).catch(warnOfStaleStorage);
    dispatch(outboxEntriesStored(entries));
  };
}

export function updateEntries(entries: OutboxEntry[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    if (entries.length === 0) return;
    await storage.multiSet(entries.map(toEntryItem)).catch(warnOfStaleStorage);
    dispatch(outboxEntriesUpdated(entries));
  };
}

/** The entries of a signed-out account wait until it signs in again. */
function isSendable(state: RootState, { rejection, caller }: OutboxEntry): boolean {
  return rejection === null && selectAccount(state, caller.accountId)?.isSignedIn === true;
}

function selectNextBatch(state: RootState): OutboxEntry[] {
  return selectAllEntries(state)
    .filter((entry) => isSendable(state, entry))
    .slice(0, BATCH_SIZE);
}

/** Stops at the first transient failure, which it returns, so that the order is kept. */
function sendBatch(
  batch: OutboxEntry[],
  signal: AbortSignal,
): AppThunk<Promise<SendFailure | null>> {
  return async (dispatch, getState) => {
    const storedEntries: OutboxEntry[] = [];
    const rejectedEntries: OutboxEntry[] = [];
    let sendFailure: SendFailure | null = null;
    for (const entry of batch) {
      if (!isSendable(getState(), entry)) continue;
      const failure = await dispatch(sendEntry(entry, entry.caller));
      if (signal.aborted) return null;
      if (failure && isTransientFailure(failure)) {
        sendFailure = { entryId: entry.id, failure };
        break;
      }
      if (failure) rejectedEntries.push({ ...entry, rejection: failure });
      else storedEntries.push(entry);
    }
    await dispatch(removeStoredEntries(storedEntries));
    await dispatch(updateEntries(rejectedEntries));
    return sendFailure;
  };
}

/** Replays the waiting entries in order, each with the token of the cashier who created it. */
export function flushOutbox(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    while (selectIsOnline(getState()) && !signal.aborted) {
      const batch = selectNextBatch(getState());
      const sendFailure = await dispatch(sendBatch(batch, signal));
      if (sendFailure !== getState().outbox.sendFailure) dispatch(sendFailureChanged(sendFailure));
      if (sendFailure || batch.length === 0) return;
    }
  };
}
