import { selectActiveAccountId, selectHasRight, selectRegister } from '@/core/session/selectors';
import type { RootState } from '@/core/thunk';
import type { CardSettings } from '@/domain/api/card-terminal';
import type { ActiveTransaction, CardResult } from './slice';

/** Undefined until this device has read them once. */
export function selectCardSettings(state: RootState): CardSettings | undefined {
  const register = selectRegister(state);
  return register ? state.card.settings[register.id] : undefined;
}

export function selectPairedTerminal(state: RootState): CardSettings['terminal'] {
  return selectCardSettings(state)?.terminal ?? null;
}

export function selectIsTerminalPaired(state: RootState): boolean {
  return selectPairedTerminal(state) !== null;
}

export function selectActiveCardTransaction(state: RootState): ActiveTransaction | null {
  return state.card.active;
}

/** True while a payment or refund has no recorded outcome. It blocks the terminal and day close. */
export function selectIsCardOutcomeOpen(state: RootState): boolean {
  return state.card.active !== null;
}

/** The account that started the open payment or refund. It need not be the active one. */
export function selectCardOutcomeAccountId(state: RootState): string | undefined {
  return state.card.active?.transaction.author.caller.accountId;
}

export function selectCanRecordCardOutcome(state: RootState): boolean {
  return (
    selectCardOutcomeAccountId(state) === selectActiveAccountId(state) &&
    selectHasRight(state, 'manageUsers')
  );
}

export function selectCardResult(state: RootState): CardResult | null {
  return state.card.result;
}

/** The approved payment that the cashier has not seen yet. */
export function selectApprovedPayment({ card: { result } }: RootState): CardResult | null {
  return result?.purpose === 'payment' && result.declineReason === null ? result : null;
}
