import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OutboxEntry } from '@/core/outbox/entry';
import { outboxEntriesStored } from '@/core/outbox/slice';
import { CASH_BOOK_PAGE_SIZE, type CashBook } from '@/domain/api/cash-book';
import type { ApiFailure } from '@/domain/api/errors';
import { EMPTY_CASH_TOTALS } from '@/domain/cash-book';
import { type CashCount, EMPTY_CASH_COUNT } from '@/domain/day-close';
import { toCashBookEntry } from './local-entries';

export const EMPTY_CASH_BOOK: CashBook = {
  day: null,
  balanceCents: 0,
  totals: EMPTY_CASH_TOTALS,
  lastRecordNumber: 0,
  lastFloatCents: null,
  entries: [],
};

/** Survives a refusal and a restart, until the day is closed. */
export interface DayCloseDraft {
  count: CashCount;
  /** The id of a day close that was sent and may have been stored. */
  submittedId: string | null;
}

export const EMPTY_DAY_CLOSE_DRAFT: DayCloseDraft = { count: EMPTY_CASH_COUNT, submittedId: null };

/** Both records are by binding id, so that each account keeps its own when it is not active. */
export interface CashBookState {
  /** What the server is known to have stored. */
  books: Record<string, CashBook>;
  dayCloseDrafts: Record<string, DayCloseDraft>;
  refreshFailure: ApiFailure | null;
}

const initialState: CashBookState = { books: {}, dayCloseDrafts: {}, refreshFailure: null };

export const cashBookPersistedKeys = ['books', 'dayCloseDrafts'] as const;

type BindingAction<Payload = object> = PayloadAction<Payload & { bindingId: string }>;

/** Keeps the balance right between refreshes, without a request for each sale. */
function addStoredEntry({ books }: CashBookState, outboxEntry: OutboxEntry): void {
  const { origin } = outboxEntry;
  if (!origin) return;
  books[origin.bindingId] ??= { ...EMPTY_CASH_BOOK, totals: { ...EMPTY_CASH_TOTALS }, entries: [] };
  const book = books[origin.bindingId];
  if (!book || origin.recordNumber <= book.lastRecordNumber) return;
  book.lastRecordNumber = origin.recordNumber;
  const entry = toCashBookEntry(outboxEntry, book.balanceCents);
  if (!entry) return;
  book.balanceCents = entry.balanceAfterCents;
  book.totals[entry.type] += entry.amountCents;
  book.entries = [entry, ...book.entries.slice(0, CASH_BOOK_PAGE_SIZE - 1)];
  if (entry.type === 'float') book.lastFloatCents = entry.amountCents;
}

export const cashBookSlice = createSlice({
  name: 'cashBook',
  initialState,
  reducers: {
    cashBookReceived(state, { payload }: BindingAction<{ book: CashBook }>) {
      state.books[payload.bindingId] = payload.book;
      state.refreshFailure = null;
    },
    cashBookRefreshFailed(state, { payload }: PayloadAction<ApiFailure>) {
      state.refreshFailure = payload;
    },
    dayCloseDraftChanged(state, { payload }: BindingAction<Partial<DayCloseDraft>>) {
      const { bindingId, ...changes } = payload;
      const draft = state.dayCloseDrafts[bindingId] ?? EMPTY_DAY_CLOSE_DRAFT;
      state.dayCloseDrafts[bindingId] = { ...draft, ...changes };
    },
    dayClosed(state, { payload: { bindingId, dayId } }: BindingAction<{ dayId: string }>) {
      delete state.dayCloseDrafts[bindingId];
      const book = state.books[bindingId];
      if (book && (book.day?.id ?? dayId) === dayId) {
        const { lastRecordNumber, lastFloatCents } = book;
        state.books[bindingId] = { ...EMPTY_CASH_BOOK, lastRecordNumber, lastFloatCents };
      }
    },
  },
  extraReducers(builder) {
    builder.addCase(outboxEntriesStored, (state, { payload }) => {
      for (const entry of payload) addStoredEntry(state, entry);
    });
  },
});

export const { cashBookReceived, cashBookRefreshFailed, dayCloseDraftChanged, dayClosed } =
  cashBookSlice.actions;

/** For a change of the balance that did not pass through the outbox, such as a cash refund. */
export const cashBookRefreshRequested = createAction('cashBook/refreshRequested');
