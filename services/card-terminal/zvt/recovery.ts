import type {
  RecoveryResult,
  TerminalAttempt,
  TransactionOptions,
  TransactionStatus,
} from '../card-terminal';
import { encodeRepeatReceipt, encodeReversal } from './commands';
import { evaluateAttempt } from './recovery-rules';
import type { Session } from './session';
import { getDeclineReason, RESULT_CODE } from './status-messages';
import { createDecline, tryPersistAttempt } from './transaction';

async function reverseApproval(
  session: Session,
  attempt: TerminalAttempt,
  approval: TransactionStatus,
  options: TransactionOptions,
): Promise<RecoveryResult> {
  // Stored first: a failed reversal becomes the terminal's last transaction and hides the approval.
  const dueAttempt = { ...attempt, status: approval, isReversalDue: true };
  if (!approval.receiptNumber || !(await tryPersistAttempt(options, dueAttempt))) {
    return { outcome: 'undecidable' };
  }
  const command = encodeReversal(session.password, approval.receiptNumber, attempt.amountCents);
  const exchange = await session.runCommand(command, options);
  const isReversed =
    exchange.ending === 'completed'
      ? exchange.status?.resultCode === RESULT_CODE.success
      : exchange.resultCode === RESULT_CODE.alreadyReversed;
  return isReversed ? createDecline('interrupted', exchange.receipts) : { outcome: 'undecidable' };
}

/** Asks the terminal for its last transaction with Repeat Receipt. */
export async function recoverAttempt(
  session: Session,
  attempt: TerminalAttempt,
  options: TransactionOptions,
): Promise<RecoveryResult> {
  if (session.terminalId !== attempt.terminalId) return { outcome: 'undecidable' };
  const exchange = await session.runCommand(encodeRepeatReceipt(session.password, 'all'));
  if (exchange.ending !== 'completed') {
    const isBusy = getDeclineReason(exchange.resultCode) === 'terminal_busy';
    return { outcome: isBusy ? 'unreachable' : 'undecidable' };
  }
  const repeated = exchange.status;
  if (!repeated) return { outcome: 'undecidable' };

  switch (evaluateAttempt(attempt, repeated)) {
    case 'booked':
      // The terminal books only after every receipt part was stored and acknowledged.
      return { outcome: 'approved', status: repeated, receipts: attempt.receipts };
    case 'not_booked':
      return createDecline('interrupted');
    case 'reverse': {
      const approval = (attempt.isReversalDue && attempt.status) || repeated;
      return reverseApproval(session, attempt, approval, options);
    }
    case 'undecidable':
      return { outcome: 'undecidable' };
  }
}
