import type { DeclineReason, TerminalPrompt, TerminalReceipt } from '@/domain/card-terminal';
import type { TcpAddress } from '@/services/transport/transport';

export interface CardTerminalSettings extends TcpAddress {
  /** Six digits. */
  password: string;
  /** If not null, a terminal with another id at this address is refused. */
  terminalId: string | null;
}

/** What the terminal reports about a transaction. Terminals omit any field but `resultCode`. */
export interface TransactionStatus {
  /** 0 is success, also for a reversal. */
  resultCode: number;
  amountCents: number | null;
  traceNumber: string | null;
  receiptNumber: string | null;
  /** Set for a reversal. */
  originalTraceNumber: string | null;
  authorisationCode: string | null;
  cardName: string | null;
  cardLastDigits: string | null;
  isDebit: boolean;
}

/** Everything that `recover` needs after a lost connection or a restart. Plain data. */
export interface TerminalAttempt {
  kind: 'payment' | 'reversal' | 'refund';
  amountCents: number;
  terminalId: string | null;
  /** The terminal's last transaction before this one; `unknown` if it would not repeat it. */
  previous: Pick<TransactionStatus, 'traceNumber' | 'receiptNumber'> | 'unknown';
  status: TransactionStatus | null;
  /** True if `status` was only discovered during recovery, so that it has to be reversed. */
  isReversalDue: boolean;
  receipts: TerminalReceipt[];
}

export interface TransactionOptions {
  /**
   * Called before the terminal is asked and before each of its results is acknowledged. If it
   * rejects, the terminal is not asked or is told to reverse.
   */
  persistAttempt?: (attempt: TerminalAttempt) => Promise<void>;
  onPrompt?: (prompt: TerminalPrompt) => void;
  /** Asks the terminal to abort. It may still approve. */
  signal?: AbortSignal;
}

export type TransactionResult =
  | { outcome: 'approved'; status: TransactionStatus; receipts: TerminalReceipt[] }
  /** No money has moved. */
  | { outcome: 'declined'; reason: DeclineReason; receipts: TerminalReceipt[] }
  /** Money may have moved. Only `recover` or the terminal's journal can tell. */
  | { outcome: 'timed_out' };

/** `unreachable`: ask again. `undecidable`: a manager has to check the terminal's journal. */
export type RecoveryResult =
  | Exclude<TransactionResult, { outcome: 'timed_out' }>
  | { outcome: 'unreachable' }
  | { outcome: 'undecidable' };

export type TerminalFailure = { isSuccessful: false; reason: DeclineReason };

export type ConnectionTestResult =
  { isSuccessful: true; terminalId: string | null } | TerminalFailure;

export type EndOfDayResult =
  { isSuccessful: true; totalCents: number | null; receipts: TerminalReceipt[] } | TerminalFailure;

/** No method rejects. Each uses its own connection, and the caller runs one at a time. */
export interface CardTerminal {
  testConnection(): Promise<ConnectionTestResult>;
  pay(amountCents: number, options?: TransactionOptions): Promise<TransactionResult>;
  /** Undoes a whole payment that the terminal has not settled with its end-of-day yet. */
  reverse(
    amountCents: number,
    receiptNumber: string,
    options?: TransactionOptions,
  ): Promise<TransactionResult>;
  refund(amountCents: number, options?: TransactionOptions): Promise<TransactionResult>;
  /** Finds out how `attempt` ended. It never repeats the attempt. */
  recover(attempt: TerminalAttempt, options?: TransactionOptions): Promise<RecoveryResult>;
  runEndOfDay(): Promise<EndOfDayResult>;
}

export type CreateCardTerminal = (settings: CardTerminalSettings) => CardTerminal;
