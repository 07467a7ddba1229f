import type { TerminalAttempt, TransactionStatus } from '../card-terminal';
import { RESULT_CODE } from './status-messages';

export type RecoveryDecision = 'booked' | 'not_booked' | 'reverse' | 'undecidable';

type TransactionNumbers = Pick<TransactionStatus, 'traceNumber' | 'receiptNumber'>;

function hasSameNumbers(first: TransactionNumbers, second: TransactionNumbers): boolean {
  const hasNumber = first.traceNumber !== null || first.receiptNumber !== null;
  return (
    hasNumber &&
    first.traceNumber === second.traceNumber &&
    first.receiptNumber === second.receiptNumber
  );
}

/** We stored `approval` and may have acknowledged it, so only evidence about it counts. */
function evaluateStoredApproval(
  { previous, isReversalDue }: TerminalAttempt,
  approval: TransactionStatus,
  repeated: TransactionStatus,
): RecoveryDecision {
  const isSuccessful = repeated.resultCode === RESULT_CODE.success;
  const isReversed =
    isSuccessful &&
    repeated.originalTraceNumber !== null &&
    repeated.originalTraceNumber === approval.traceNumber;
  if (isReversed) return 'not_booked';
  if (isReversalDue) return 'reverse';
  if (hasSameNumbers(repeated, approval)) return isSuccessful ? 'booked' : 'not_booked';
  if (previous !== 'unknown' && hasSameNumbers(repeated, previous)) return 'not_booked';
  // Another transaction has followed ours, which may or may not have been booked.
  return 'undecidable';
}

/** We never acknowledged an approval, so the terminal should have reversed any that it got. */
function evaluateMissingApproval(
  { kind, amountCents, previous }: TerminalAttempt,
  repeated: TransactionStatus,
): RecoveryDecision {
  if (repeated.resultCode !== RESULT_CODE.success) return 'not_booked';
  if (previous === 'unknown') return 'undecidable';
  if (hasSameNumbers(repeated, previous)) return 'not_booked';
  if (kind === 'reversal') return 'undecidable';
  if (repeated.originalTraceNumber !== null) return 'not_booked';
  const isOurPayment =
    kind === 'payment' && repeated.amountCents === amountCents && repeated.receiptNumber !== null;
  return isOurPayment ? 'reverse' : 'undecidable';
}

/** Decides from the terminal's last transaction, `repeated`, how `attempt` ended. */
export function evaluateAttempt(
  attempt: TerminalAttempt,
  repeated: TransactionStatus,
): RecoveryDecision {
  return attempt.status?.resultCode === RESULT_CODE.success
    ? evaluateStoredApproval(attempt, attempt.status, repeated)
    : evaluateMissingApproval(attempt, repeated);
}
