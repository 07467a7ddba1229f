import type { Ledger } from './ledger';
import type { CutPoint } from './link';

/** `approve_and_drop` books the transaction and closes the connection instead of completing it. */
export type CardDecision = 'approve' | 'decline' | 'approve_after_pin_retry' | 'approve_and_drop';

export interface TerminalBehaviour {
  /** `wait` shows the amount until `decide` is called. */
  decision: CardDecision | 'wait';
  isOffline: boolean;
  /** Applies to the next transaction only. */
  cutPoint: CutPoint | null;
  isAbortRefused: boolean;
  isRepeatReceiptSupported: boolean;
  isSplittingFrames: boolean;
  /** Added to each approved payment, like a tip typed on the terminal. */
  surchargeCents: number;
  /**
   * After an approval that the register did not acknowledge. The standard does not say what Repeat
   * Receipt returns after an automatic reversal; `keep` is a terminal that fails to reverse.
   */
  unacknowledgedApproval: 'reverse_and_report' | 'reverse_silently' | 'keep';
}

export const DEFAULT_BEHAVIOUR: TerminalBehaviour = {
  decision: 'approve',
  isOffline: false,
  cutPoint: null,
  isAbortRefused: false,
  isRepeatReceiptSupported: true,
  isSplittingFrames: false,
  surchargeCents: 0,
  unacknowledgedApproval: 'reverse_and_report',
};

export interface WaitingTransaction {
  kind: 'payment' | 'reversal' | 'refund';
  amountCents: number;
  decide(decision: CardDecision): void;
}

export interface TerminalState {
  behaviour: TerminalBehaviour;
  ledger: Ledger;
  waitingTransaction: WaitingTransaction | null;
}
