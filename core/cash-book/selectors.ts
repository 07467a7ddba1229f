import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { selectUnsyncedEntries } from '@/core/outbox/selectors';
import { selectBinding, selectHasRight } from '@/core/session/selectors';
import type { RootState } from '@/core/thunk';
import { CASH_BOOK_PAGE_SIZE, CASH_BOOK_RIGHTS, type CashBook } from '@/domain/api/cash-book';
import type { ApiFailure } from '@/domain/api/errors';
import { addToCashTotals } from '@/domain/cash-book';
import { type ListedEntry, toCashBookEntry } from './local-entries';
import { type DayCloseDraft, EMPTY_CASH_BOOK, EMPTY_DAY_CLOSE_DRAFT } from './slice';

function selectBindingId(state: RootState): string {
  return selectBinding(state)?.id ?? '';
}

/** Whether this device knows anything about its register's cash book. */
export function selectHasLoadedCashBook(state: RootState): boolean {
  return selectBindingId(state) in state.cashBook.books;
}

/** Without the entries that wait in the outbox. */
export function selectStoredCashBook(state: RootState): CashBook {
  return state.cashBook.books[selectBindingId(state)] ?? EMPTY_CASH_BOOK;
}

export function selectCashBookFailure(state: RootState): ApiFailure | null {
  return state.cashBook.refreshFailure;
}

export function selectCanReadCashBook(state: RootState): boolean {
  return CASH_BOOK_RIGHTS.some((right) => selectHasRight(state, right));
}

export function selectCanRecordFloat(state: RootState): boolean {
  return selectHasRight(state, 'sell') || selectHasRight(state, 'cashbook');
}

/**
 * The outbox's cash entries that the stored book lacks, newest first. A rejected entry counts,
 * because its cash is in the drawer.
 */
const selectUnsyncedCashEntries = createSelector(
  [selectStoredCashBook, selectUnsyncedEntries, selectBindingId],
  (book, outboxEntries, bindingId): ListedEntry[] => {
    const entries: ListedEntry[] = [];
    for (const outboxEntry of outboxEntries) {
      const { origin, rejection } = outboxEntry;
      if (origin?.bindingId !== bindingId) continue;
      // The server has stored this entry, but its reply has not arrived.
      if (!rejection && origin.recordNumber <= book.lastRecordNumber) continue;
      const balanceCents = entries.at(-1)?.balanceAfterCents ?? book.balanceCents;
      const entry = toCashBookEntry(outboxEntry, balanceCents);
      if (entry) entries.push({ ...entry, syncState: rejection ? 'rejected' : 'waiting' });
    }
    return entries.reverse();
  },
  { memoize: lruMemoize },
);

/** The cash that should be in the drawer, including what waits in the outbox. */
export function selectCashBalanceCents(state: RootState): number {
  const [latestEntry] = selectUnsyncedCashEntries(state);
  return latestEntry?.balanceAfterCents ?? selectStoredCashBook(state).balanceCents;
}

export const selectCashTotals = createSelector(
  [selectStoredCashBook, selectUnsyncedCashEntries],
  ({ totals }, entries) => addToCashTotals(totals, entries),
  { memoize: lruMemoize },
);

/** The unsynced entries and the latest stored ones, newest first. */
export const selectCashBookEntries = createSelector(
  [selectStoredCashBook, selectUnsyncedCashEntries],
  ({ entries }, unsyncedEntries): ListedEntry[] => [...unsyncedEntries, ...entries],
  { memoize: lruMemoize },
);

/** Null while no business day is open. */
export function selectDayOpenedAt(state: RootState): string | null {
  const { day, entries } = selectStoredCashBook(state);
  if (day) return day.openedAt;
  return (entries.at(-1) ?? selectUnsyncedCashEntries(state).at(-1))?.occurredAt ?? null;
}

export function selectIsDayOpen(state: RootState): boolean {
  return selectDayOpenedAt(state) !== null;
}

/** Whether another record opened the day. A float of zero counts as entered. */
export function selectIsFloatMissing(state: RootState): boolean {
  const entries = selectCashBookEntries(state);
  return (
    selectCashTotals(state).float === 0 &&
    entries.length < CASH_BOOK_PAGE_SIZE &&
    !entries.some(({ type }) => type === 'float')
  );
}

export function selectDayCloseDraft(state: RootState): DayCloseDraft {
  return state.cashBook.dayCloseDrafts[selectBindingId(state)] ?? EMPTY_DAY_CLOSE_DRAFT;
}
