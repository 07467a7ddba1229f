import { createSelector } from '@reduxjs/toolkit';
import type { Caller } from '@/core/api/tokens';
import type { Binding, BoundRegister, Cashier, Organisation } from '@/domain/api/accounts';
import type { Right } from '@/domain/rights';
import type { Account, SessionState } from './slice';

interface State {
  session: SessionState;
}

/** What the user has to do next before selling. */
export type SessionStep = 'login' | 'accounts' | 'pin' | 'checklist' | 'register' | 'ready';

const NO_CASHIERS: Cashier[] = [];

export function selectActiveAccountId(state: State): string | null {
  return state.session.activeAccountId;
}

export function selectAccount(state: State, accountId: string): Account | null {
  return state.session.accounts[accountId] ?? null;
}

export function selectActiveAccount(state: State): Account | null {
  const accountId = selectActiveAccountId(state);
  return accountId === null ? null : selectAccount(state, accountId);
}

export const selectAccounts = createSelector(
  [(state: State) => state.session.accounts],
  (accounts): Account[] => Object.values(accounts),
);

function selectSignedInAccountId(state: State): string | null {
  const account = selectActiveAccount(state);
  return account?.isSignedIn ? account.id : null;
}

/** Null while no organiser is signed in. `cashierId` is null while the register is locked. */
export const selectCaller = createSelector(
  [selectSignedInAccountId, (state: State) => state.session.cashierId],
  (accountId, cashierId): Caller | null => (accountId === null ? null : { accountId, cashierId }),
);

export function selectOrganisation(state: State): Organisation | null {
  return selectActiveAccount(state)?.session.organisation ?? null;
}

export function selectTimeZone(state: State): string {
  return selectOrganisation(state)?.timeZone ?? 'UTC';
}

export function selectRegister(state: State): BoundRegister | null {
  return selectActiveAccount(state)?.session.register ?? null;
}

/** Undefined while the organiser is signed out or the device has no register. */
export function selectSignedInRegisterId(state: State): string | undefined {
  return selectCaller(state) ? selectRegister(state)?.id : undefined;
}

export function selectBinding(state: State): Binding | null {
  return selectActiveAccount(state)?.session.binding ?? null;
}

/** Includes deactivated cashiers. */
export function selectCashiers(state: State): Cashier[] {
  return selectActiveAccount(state)?.session.cashiers ?? NO_CASHIERS;
}

export function selectCashier(state: State): Cashier | null {
  return selectCashiers(state).find(({ id }) => id === state.session.cashierId) ?? null;
}

export function selectHasRight(state: State, right: Right): boolean {
  return selectCashier(state)?.rights.includes(right) ?? false;
}

export function selectSessionStep(state: State): SessionStep {
  const account = selectActiveAccount(state);
  if (selectAccounts(state).length === 0) return 'login';
  if (!account || state.session.isChoosingAccount) return 'accounts';
  if (!account.isSignedIn) return 'login';
  if (account.session.cashiers.length === 0) return 'checklist';
  if (!selectCashier(state)) return 'pin';
  if (account.isChecklistOpen && selectHasRight(state, 'manageUsers')) return 'checklist';
  return account.session.binding ? 'ready' : 'register';
}

export function selectIsReadyToSell(state: State): boolean {
  return selectSessionStep(state) === 'ready';
}
