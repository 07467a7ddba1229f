import type { DeclineReason } from '@/domain/card-terminal';
import { type ConnectTcp, TransportError } from '@/services/transport/transport';
import type { CardTerminalSettings } from '../card-terminal';
import { encodeRegistration } from './commands';
import { createCommandRunner, type RunCommand, type ZvtTimeouts } from './exchange';
import { decodeTerminalId, getDeclineReason } from './status-messages';

/** A connection on which the register has registered. */
export interface Session {
  terminalId: string | null;
  password: string;
  runCommand: RunCommand;
}

/** `onFailure` supplies the result if registration, the connection or `work` fails. */
export type WithSession = <Result>(
  work: (session: Session) => Promise<Result>,
  onFailure: (reason: DeclineReason) => Result,
) => Promise<Result>;

export function createSessionRunner(
  connectTcp: ConnectTcp,
  { host, port, password, terminalId: expectedTerminalId }: CardTerminalSettings,
  timeouts: ZvtTimeouts,
): WithSession {
  return async (work, onFailure) => {
    let transport;
    try {
      transport = await connectTcp({ host, port });
      const runCommand = createCommandRunner(transport, timeouts);
      const registration = await runCommand(encodeRegistration(password));
      if (registration.ending !== 'completed') {
        return onFailure(getDeclineReason(registration.resultCode));
      }
      const terminalId = decodeTerminalId(registration.data);
      if (expectedTerminalId !== null && terminalId !== expectedTerminalId) {
        return onFailure('wrong_terminal');
      }
      return await work({ terminalId, password, runCommand });
    } catch (error) {
      if (error instanceof TransportError) return onFailure('terminal_unreachable');
      // A rejection would leave the caller's transaction waiting, with no way to its recovery.
      console.warn('The ZVT driver failed', error);
      return onFailure('terminal_error');
    } finally {
      transport?.close();
    }
  };
}
