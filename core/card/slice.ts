import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { activeAccountChanged } from '@/core/session/slice';
import type { CardSettings } from '@/domain/api/card-terminal';
import type { DeclineReason, TerminalPrompt } from '@/domain/card-terminal';
import type { CardTransaction } from './transaction';

/**
 * `waiting`, `checking` and `recording` are work in progress. In `unreachable` and `unrecorded` the
 * work is retried; `undecidable` needs a manager.
 */
export type CardPhase =
  'waiting' | 'checking' | 'unreachable' | 'undecidable' | 'recording' | 'unrecorded';

export interface CardResult extends Pick<CardTransaction, 'purpose' | 'subjectId' | 'amountCents'> {
  /** Null if the terminal booked the transaction. */
  declineReason: DeclineReason | null;
}

export interface ActiveTransaction {
  transaction: CardTransaction;
  phase: CardPhase;
  prompt: TerminalPrompt | null;
  isAbortRequested: boolean;
}

export interface CardState {
  /** By register id. */
  settings: Record<string, CardSettings>;
  /** The terminal serves one transaction at a time. */
  active: ActiveTransaction | null;
  /** Transactions since the app started. */
  startedCount: number;
  /** Until the cashier has seen it. */
  result: CardResult | null;
}

const initialState: CardState = { settings: {}, active: null, startedCount: 0, result: null };

export const cardSlice = createSlice({
  name: 'card',
  initialState,
  reducers: {
    cardSettingsLoaded(
      state,
      { payload }: PayloadAction<{ registerId: string; settings: CardSettings }>,
    ) {
      state.settings[payload.registerId] = payload.settings;
    },
    transactionStarted(
      state,
      { payload }: PayloadAction<{ transaction: CardTransaction; phase: CardPhase }>,
    ) {
      state.active = { ...payload, prompt: null, isAbortRequested: false };
      state.startedCount += 1;
      state.result = null;
    },
    transactionUpdated(state, { payload: transaction }: PayloadAction<CardTransaction>) {
      if (state.active) state.active.transaction = transaction;
    },
    phaseChanged(state, { payload: phase }: PayloadAction<CardPhase>) {
      if (state.active) Object.assign(state.active, { phase, prompt: null });
    },
    promptReceived(state, { payload: prompt }: PayloadAction<TerminalPrompt>) {
      if (state.active) state.active.prompt = prompt;
    },
    abortRequested(state) {
      if (state.active) state.active.isAbortRequested = true;
    },
    /** The payload is null if the result belongs to an account that is not active. */
    transactionEnded(state, { payload: result }: PayloadAction<CardResult | null>) {
      state.active = null;
      state.result = result;
    },
    cardResultDismissed(state) {
      state.result = null;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(activeAccountChanged, (state) => {
      state.result = null;
    }),
});

export const {
  cardSettingsLoaded,
  transactionStarted,
  transactionUpdated,
  phaseChanged,
  promptReceived,
  abortRequested,
  transactionEnded,
  cardResultDismissed,
} = cardSlice.actions;
