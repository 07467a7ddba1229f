import { createAction, createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiFailure } from '@/domain/api/errors';
import type { OutboxEntry } from './entry';
import type { StoredOutbox } from './storage';

export interface SendFailure {
  entryId: string;
  failure: ApiFailure;
}

export interface OutboxState extends StoredOutbox {
  /** Serialises writes, so that a failed one leaves no gap in the record numbers. */
  isWriting: boolean;
  /** Why the last replay stopped before the end of the queue. */
  sendFailure: SendFailure | null;
}

const initialState: OutboxState = {
  entries: [],
  unreadableCount: 0,
  lastSequenceNumber: 0,
  lastRecordNumbers: {},
  isWriting: false,
  sendFailure: null,
};

/** Iterating over the draft would create a proxy for each of thousands of entries. */
function getPlainEntries(state: OutboxState): OutboxEntry[] {
  return original(state.entries) ?? [];
}

function removeEntries(state: OutboxState, removedEntries: readonly OutboxEntry[]): void {
  const removedIds = new Set(removedEntries.map(({ id }) => id));
  state.entries = getPlainEntries(state).filter(({ id }) => !removedIds.has(id));
  if (state.sendFailure && removedIds.has(state.sendFailure.entryId)) state.sendFailure = null;
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxRestored: (state, { payload }: PayloadAction<StoredOutbox>) => ({ ...state, ...payload }),
    outboxWriteStarted(state) {
      state.isWriting = true;
    },
    outboxWriteFailed(state) {
      state.isWriting = false;
    },
    outboxEntryAdded(state, { payload: entry }: PayloadAction<OutboxEntry>) {
      // Immer would visit every entry of an array that is not frozen.
      state.entries = freeze([...getPlainEntries(state), entry]);
      state.lastSequenceNumber = entry.sequenceNumber;
      if (entry.origin) state.lastRecordNumbers[entry.origin.bindingId] = entry.origin.recordNumber;
      state.isWriting = false;
    },
    /** The server has committed the entries. */
    outboxEntriesStored(state, { payload }: PayloadAction<OutboxEntry[]>) {
      removeEntries(state, payload);
    },
    outboxEntryDiscarded(state, { payload }: PayloadAction<OutboxEntry>) {
      removeEntries(state, [payload]);
    },
    /** The entries were rejected, or are waiting again. */
    outboxEntriesUpdated(state, { payload }: PayloadAction<OutboxEntry[]>) {
      const updatedEntries = new Map(payload.map((entry) => [entry.id, entry]));
      state.entries = getPlainEntries(state).map((entry) => updatedEntries.get(entry.id) ?? entry);
    },
    sendFailureChanged(state, { payload }: PayloadAction<SendFailure | null>) {
      state.sendFailure = payload;
    },
  },
});

export const {
  outboxRestored,
  outboxWriteStarted,
  outboxWriteFailed,
  outboxEntryAdded,
  outboxEntriesStored,
  outboxEntryDiscarded,
  outboxEntriesUpdated,
  sendFailureChanged,
} = outboxSlice.actions;

/** Sends the waiting entries now instead of after the retry interval. */
export const outboxFlushRequested = createAction('outbox/flushRequested');
