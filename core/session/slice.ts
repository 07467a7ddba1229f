import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { Cashier, Session } from '@/domain/api/accounts';

/** An organisation that was used on this device. Its tokens are in secure storage. */
export interface Account {
  /** The organisation's id. */
  id: string;
  email: string;
  /** False after a sign-out or a 401. The account keeps its outbox entries. */
  isSignedIn: boolean;
  /** True from a sign-in to a new organisation until the manager leaves the checklist. */
  isChecklistOpen: boolean;
  lastCashierId: string | null;
  /** By cashier id: the PIN version of each offline verifier that this device holds. */
  verifierPinVersions: Record<string, number>;
  session: Session;
}

export interface SessionState {
  accounts: Record<string, Account>;
  activeAccountId: string | null;
  /** Null while the register is locked. */
  cashierId: string | null;
  isChoosingAccount: boolean;
}

export interface AccountCashier {
  accountId: string;
  cashierId: string;
}

const initialState: SessionState = {
  accounts: {},
  activeAccountId: null,
  cashierId: null,
  isChoosingAccount: false,
};

export const sessionPersistedKeys = ['accounts', 'activeAccountId', 'cashierId'] as const;

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    organiserSignedIn(state, { payload }: PayloadAction<{ email: string; session: Session }>) {
      const { id, address } = payload.session.organisation;
      state.accounts[id] = {
        id,
        isChecklistOpen: address === null,
        lastCashierId: null,
        verifierPinVersions: {},
        ...state.accounts[id],
        ...payload,
        isSignedIn: true,
      };
    },
    /** Other slices drop what they hold of the previous account, except unsent work. */
    activeAccountChanged(state, { payload: accountId }: PayloadAction<string | null>) {
      state.activeAccountId = accountId;
      state.cashierId = null;
      state.isChoosingAccount = false;
    },
    accountListOpened(state) {
      state.cashierId = null;
      state.isChoosingAccount = true;
    },
    accountSignedOut(state, { payload: accountId }: PayloadAction<string>) {
      const account = state.accounts[accountId];
      if (account) account.isSignedIn = false;
      if (accountId === state.activeAccountId) state.cashierId = null;
    },
    accountRemoved(
      state,
      { payload }: PayloadAction<{ accountId: string; registerId: string | null }>,
    ) {
      delete state.accounts[payload.accountId];
    },
    sessionReceived(state, { payload: session }: PayloadAction<Session>) {
      const account = state.accounts[session.organisation.id];
      if (!account) return;
      // Unchanged parts keep their identity, so that a poll re-renders nothing.
      account.session = copyWithStructuralSharing(original(account)?.session, session);
    },
    cashierReceived(state, { payload }: PayloadAction<{ accountId: string; cashier: Cashier }>) {
      const cashiers = state.accounts[payload.accountId]?.session.cashiers;
      if (!cashiers) return;
      const index = cashiers.findIndex(({ id }) => id === payload.cashier.id);
      cashiers[index === -1 ? cashiers.length : index] = payload.cashier;
    },
    cashierSignedIn(state, { payload: { accountId, cashierId } }: PayloadAction<AccountCashier>) {
      const account = state.accounts[accountId];
      if (!account || accountId !== state.activeAccountId) return;
      account.lastCashierId = cashierId;
      state.cashierId = cashierId;
    },
    registerLocked(state) {
      state.cashierId = null;
      state.isChoosingAccount = false;
    },
    verifierStored(state, { payload }: PayloadAction<AccountCashier & { pinVersion: number }>) {
      const account = state.accounts[payload.accountId];
      if (account) account.verifierPinVersions[payload.cashierId] = payload.pinVersion;
    },
    /** The cashier must enter a PIN online before working on this device again. */
    verifierDeleted(state, { payload: { accountId, cashierId } }: PayloadAction<AccountCashier>) {
      delete state.accounts[accountId]?.verifierPinVersions[cashierId];
      if (cashierId === state.cashierId) state.cashierId = null;
    },
    checklistClosed(state, { payload: accountId }: PayloadAction<string>) {
      const account = state.accounts[accountId];
      if (account) account.isChecklistOpen = false;
    },
  },
});

export const {
  organiserSignedIn,
  activeAccountChanged,
  accountListOpened,
  accountSignedOut,
  accountRemoved,
  sessionReceived,
  cashierReceived,
  cashierSignedIn,
  registerLocked,
  verifierStored,
  verifierDeleted,
  checklistClosed,
} = sessionSlice.actions;
