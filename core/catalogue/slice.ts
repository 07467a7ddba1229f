import { createAction, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { listPaidTickets } from '@/core/outbox/entry';
import { outboxEntriesStored } from '@/core/outbox/slice';
import { activeAccountChanged } from '@/core/session/slice';
import type { Availability } from '@/domain/api/catalogue';
import type { ApiFailure } from '@/domain/api/errors';
import { addTicketCounts, type TicketCounts } from '@/domain/capacity';
import {
  applyAvailability,
  type CatalogueContent,
  createOfflineCopy,
  EMPTY_CONTENT,
} from './content';

export interface CatalogueState {
  content: CatalogueContent;
  offlineCopy: CatalogueContent;
  /** Not persisted: after a restart the content is only the offline copy. */
  version: string | null;
  /** The last successful poll, rounded down to the minute so that few polls cause a write. */
  syncedAtMs: number | null;
  /** Why the last poll failed. */
  failure: ApiFailure | null;
  /** Polls since start-up, for callers that wait for the next one. */
  startedPollCount: number;
  endedPollCount: number;
  openEventId: string | null;
  /** Tickets that have left the outbox since the last successful poll began. */
  storedTicketCounts: TicketCounts;
}

interface PollResult {
  availability: Availability;
  nowMs: number;
  /** `storedTicketCounts` when the poll began. The reply includes these tickets. */
  includedCounts: TicketCounts;
}

const MINUTE_MS = 60_000;

const initialState: CatalogueState = {
  content: EMPTY_CONTENT,
  offlineCopy: EMPTY_CONTENT,
  version: null,
  syncedAtMs: null,
  failure: null,
  startedPollCount: 0,
  endedPollCount: 0,
  openEventId: null,
  storedTicketCounts: {},
};

function subtractCounts(counts: TicketCounts, includedCounts: TicketCounts): TicketCounts {
  return Object.fromEntries(
    Object.entries(counts)
      .map(([offerId, count]) => [offerId, count - (includedCounts[offerId] ?? 0)] as const)
      .filter(([, count]) => count > 0),
  );
}

export const catalogueSlice = createSlice({
  name: 'catalogue',
  initialState,
  reducers: {
    offlineCopyRestored(state) {
      state.content = original(state.offlineCopy) ?? EMPTY_CONTENT;
    },
    pollStarted(state) {
      state.startedPollCount += 1;
    },
    availabilityReceived(state, { payload }: PayloadAction<PollResult>) {
      const { availability, nowMs, includedCounts } = payload;
      const previousContent = original(state.content) ?? EMPTY_CONTENT;
      const content = applyAvailability(previousContent, availability, nowMs);
      if (content !== previousContent) {
        state.content = content;
        state.offlineCopy = createOfflineCopy(content);
      }
      if (Object.keys(includedCounts).length > 0) {
        state.storedTicketCounts = subtractCounts(state.storedTicketCounts, includedCounts);
      }
      state.version = availability.version;
      state.syncedAtMs = nowMs - (nowMs % MINUTE_MS);
      state.failure = null;
    },
    pollFailed(state, { payload: failure }: PayloadAction<ApiFailure>) {
      state.failure = failure;
    },
    pollEnded(state) {
      state.endedPollCount += 1;
    },
    /** The server reads the shop more often for an event that is open on a register. */
    openEventChanged(state, { payload: eventId }: PayloadAction<string | null>) {
      state.openEventId = eventId;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(outboxEntriesStored, (state, { payload: entries }) => {
        const tickets = listPaidTickets(entries);
        if (tickets.length === 0) return;
        state.storedTicketCounts = addTicketCounts(state.storedTicketCounts, tickets);
      })
      .addCase(activeAccountChanged, ({ startedPollCount, endedPollCount }) => ({
        ...initialState,
        startedPollCount,
        endedPollCount,
      })),
});

export const {
  offlineCopyRestored,
  pollStarted,
  availabilityReceived,
  pollFailed,
  pollEnded,
  openEventChanged,
} = catalogueSlice.actions;

export const pollRequested = createAction('catalogue/pollRequested');

export const cataloguePersistedKeys = ['offlineCopy', 'syncedAtMs', 'storedTicketCounts'] as const;
