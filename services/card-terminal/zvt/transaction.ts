import type { DeclineReason, TerminalReceipt } from '@/domain/card-terminal';
import type { TerminalAttempt, TransactionOptions, TransactionResult } from '../card-terminal';
import { encodeRepeatReceipt } from './commands';
import type { ExchangeResult, Progress } from './exchange';
import type { Session, WithSession } from './session';
import { getDeclineReason, RESULT_CODE } from './status-messages';

export function createDecline(
  reason: DeclineReason,
  receipts: TerminalReceipt[] = [],
): Extract<TransactionResult, { outcome: 'declined' }> {
  return { outcome: 'declined', reason, receipts };
}

export async function tryPersistAttempt(
  { persistAttempt }: TransactionOptions,
  attempt: TerminalAttempt,
): Promise<boolean> {
  const [write] = await Promise.allSettled([persistAttempt?.(attempt)]);
  return write.status === 'fulfilled';
}

/** Asked each time, because the terminal may have been used by hand or by another device. */
async function getPreviousNumbers(session: Session): Promise<TerminalAttempt['previous']> {
  const { status } = await session.runCommand(encodeRepeatReceipt(session.password, 'status'));
  if (!status) return 'unknown';
  return { traceNumber: status.traceNumber, receiptNumber: status.receiptNumber };
}

function toTransactionResult(
  kind: TerminalAttempt['kind'],
  exchange: ExchangeResult,
): TransactionResult {
  const { status, receipts } = exchange;
  if (status?.resultCode !== RESULT_CODE.success) {
    return exchange.ending === 'completed'
      ? { outcome: 'timed_out' }
      : createDecline(getDeclineReason(exchange.resultCode), receipts);
  }
  // Result 00 also marks the terminal's own reversal of this transaction.
  const isAutoReversal = kind !== 'reversal' && status.originalTraceNumber !== null;
  return exchange.ending === 'completed' && exchange.isAccepted && !isAutoReversal
    ? { outcome: 'approved', status, receipts }
    : { outcome: 'timed_out' };
}

/** Sends `command` once. From then on, a failure is `timed_out` and never a decline. */
export function runTransaction(
  withSession: WithSession,
  { kind, amountCents }: Pick<TerminalAttempt, 'kind' | 'amountCents'>,
  command: Uint8Array,
  options: TransactionOptions = {},
): Promise<TransactionResult> {
  let isCommandSent = false;

  async function sendCommand(session: Session): Promise<TransactionResult> {
    const attempt: TerminalAttempt = {
      kind,
      amountCents,
      terminalId: session.terminalId,
      previous: await getPreviousNumbers(session),
      status: null,
      isReversalDue: false,
      receipts: [],
    };
    if (options.signal?.aborted) return createDecline('cancelled');
    if (!(await tryPersistAttempt(options, attempt))) return createDecline('storage_failed');

    async function acceptProgress(progress: Progress): Promise<boolean> {
      const { status } = progress;
      const isWrongAmount =
        status?.resultCode === RESULT_CODE.success &&
        (status.amountCents ?? amountCents) !== amountCents;
      return !isWrongAmount && tryPersistAttempt(options, { ...attempt, ...progress });
    }

    isCommandSent = true;
    const exchange = await session.runCommand(command, { ...options, acceptProgress });
    return toTransactionResult(kind, exchange);
  }

  return withSession(sendCommand, (reason) =>
    isCommandSent ? { outcome: 'timed_out' } : createDecline(reason),
  );
}
