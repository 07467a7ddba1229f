import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { selectActiveAccountId, selectBinding, selectCashier } from '@/core/session/selectors';
import type { RootState } from '@/core/thunk';
import type { Author, OutboxEntry } from './entry';
import type { SendFailure } from './slice';

/** Up to this many entries replay within the time that a receipt waits for its signature. */
const MAX_ENTRIES_WITHOUT_BACKLOG = 20;

export function selectAllEntries(state: RootState): OutboxEntry[] {
  return state.outbox.entries;
}

/** The active account's waiting and rejected entries, oldest first. */
export const selectUnsyncedEntries = createSelector(
  [selectAllEntries, selectActiveAccountId],
  (entries, accountId) => entries.filter(({ caller }) => caller.accountId === accountId),
  { memoize: lruMemoize },
);

export const selectWaitingEntries = createSelector(selectUnsyncedEntries, (entries) =>
  entries.filter(({ rejection }) => rejection === null),
);

export const selectRejectedEntries = createSelector(selectUnsyncedEntries, (entries) =>
  entries.filter(({ rejection }) => rejection !== null),
);

export function selectWaitingCount(state: RootState): number {
  return selectWaitingEntries(state).length;
}

export function selectRejectedCount(state: RootState): number {
  return selectRejectedEntries(state).length;
}

export function selectAccountEntryCount(state: RootState, accountId: string): number {
  return selectAllEntries(state).filter(({ caller }) => caller.accountId === accountId).length;
}

export function selectUnreadableCount(state: RootState): number {
  return state.outbox.unreadableCount;
}

export function selectSendFailure(state: RootState): SendFailure | null {
  return state.outbox.sendFailure;
}

/** Whether a new entry would wait more than a moment before it reaches the server. */
export function selectIsBacklogged(state: RootState): boolean {
  return (
    selectSendFailure(state) !== null || selectWaitingCount(state) > MAX_ENTRIES_WITHOUT_BACKLOG
  );
}

/** Defaults to the active binding. The server's number is higher after a loss of local data. */
export function selectLastRecordNumber(
  state: RootState,
  bindingId = selectBinding(state)?.id,
): number {
  if (bindingId === undefined) return 0;
  const binding = selectBinding(state);
  const serverRecordNumber = binding?.id === bindingId ? binding.lastRecordNumber : 0;
  return Math.max(state.outbox.lastRecordNumbers[bindingId] ?? 0, serverRecordNumber);
}

/** Null unless a cashier is signed in on a bound register. */
export const selectAuthor = createSelector(
  [selectActiveAccountId, selectCashier, selectBinding],
  (accountId, cashier, binding): Author | null =>
    accountId && cashier && binding
      ? {
          caller: { accountId, cashierId: cashier.id },
          cashierName: cashier.name,
          bindingId: binding.id,
          numberPrefix: binding.numberPrefix,
        }
      : null,
);
