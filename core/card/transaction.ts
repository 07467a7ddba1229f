import type { Author } from '@/core/outbox/entry';
import type { CardType, TerminalTransaction } from '@/domain/api/orders';
import type { DeclineReason, TerminalReceipt } from '@/domain/card-terminal';
import type { TerminalAttempt, TransactionResult } from '@/services/card-terminal/card-terminal';

/** A payment or refund from the moment the terminal is asked until its outcome is recorded. */
export interface CardTransaction {
  id: string;
  purpose: 'payment' | 'refund';
  /** The order of a payment, or the reversal of a refund. */
  subjectId: string;
  amountCents: number;
  author: Author;
  /** The register whose terminal was asked. Another account may be active by the time of recovery. */
  registerId: string;
  /** Server time. */
  startedAtMs: number;
  /** Null until the terminal is about to be asked. */
  attempt: TerminalAttempt | null;
  /** Null while the outcome is unknown. */
  verdict: Verdict | null;
}

export type Verdict = { receipts: TerminalReceipt[] } & (
  | { isBooked: true; cardType: CardType; terminal: TerminalTransaction }
  | { isBooked: false; reason: DeclineReason }
);

export function toVerdict(
  result: Exclude<TransactionResult, { outcome: 'timed_out' }>,
  terminalId: string | null,
): Verdict {
  const { receipts } = result;
  if (result.outcome === 'declined') return { isBooked: false, reason: result.reason, receipts };
  const { isDebit, receiptNumber, traceNumber, authorisationCode, cardName, cardLastDigits } =
    result.status;
  return {
    isBooked: true,
    cardType: isDebit ? 'debit' : 'credit',
    terminal: {
      terminalId,
      receiptNumber,
      traceNumber,
      authorisationCode,
      cardName,
      cardLastDigits,
    },
    receipts,
  };
}
