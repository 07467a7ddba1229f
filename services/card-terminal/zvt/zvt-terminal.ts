import type { DeclineReason } from '@/domain/card-terminal';
import type { ConnectTcp } from '@/services/transport/transport';
import type {
  CardTerminal,
  CardTerminalSettings,
  ConnectionTestResult,
  EndOfDayResult,
  TerminalFailure,
} from '../card-terminal';
import { encodeAuthorisation, encodeEndOfDay, encodeRefund, encodeReversal } from './commands';
import type { ZvtTimeouts } from './exchange';
import { recoverAttempt } from './recovery';
import { createSessionRunner, type Session } from './session';
import { getDeclineReason } from './status-messages';
import { runTransaction } from './transaction';

const STANDARD_TIMEOUTS: ZvtTimeouts = { replyMs: 5000, completionMs: 180_000 };

function createFailure(reason: DeclineReason): TerminalFailure {
  return { isSuccessful: false, reason };
}

async function sendEndOfDay(session: Session): Promise<EndOfDayResult> {
  const exchange = await session.runCommand(encodeEndOfDay(session.password));
  if (exchange.ending !== 'completed') return createFailure(getDeclineReason(exchange.resultCode));
  const { status, receipts } = exchange;
  return { isSuccessful: true, totalCents: status?.amountCents ?? null, receipts };
}

/** The driver for terminals that speak ZVT over TCP. Frames hold card data and are never logged. */
export function createZvtTerminal(
  connectTcp: ConnectTcp,
  settings: CardTerminalSettings,
  timeouts: ZvtTimeouts = STANDARD_TIMEOUTS,
): CardTerminal {
  const withSession = createSessionRunner(connectTcp, settings, timeouts);
  const { password } = settings;
  return {
    testConnection: () =>
      withSession<ConnectionTestResult>(
        async ({ terminalId }) => ({ isSuccessful: true, terminalId }),
        createFailure,
      ),
    pay(amountCents, options) {
      const command = encodeAuthorisation(amountCents);
      return runTransaction(withSession, { kind: 'payment', amountCents }, command, options);
    },
    reverse(amountCents, receiptNumber, options) {
      const command = encodeReversal(password, receiptNumber, amountCents);
      return runTransaction(withSession, { kind: 'reversal', amountCents }, command, options);
    },
    refund(amountCents, options) {
      const command = encodeRefund(password, amountCents);
      return runTransaction(withSession, { kind: 'refund', amountCents }, command, options);
    },
    recover: (attempt, options = {}) =>
      withSession(
        (session) => recoverAttempt(session, attempt, options),
        () => ({ outcome: 'unreachable' }),
      ),
    runEndOfDay: () => withSession(sendEndOfDay, createFailure),
  };
}
