import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import type { CardTerminalSettings } from '@/services/card-terminal/card-terminal';
import { handleCommand, TERMINAL_PASSWORD } from './commands';
import { createLedger, sumBookings, type TerminalRecord } from './ledger';
import { createLink, type Link, LinkClosedError } from './link';
import { TERMINAL_ID } from './messages';
import {
  DEFAULT_BEHAVIOUR,
  type TerminalBehaviour,
  type TerminalState,
  type WaitingTransaction,
} from './state';

export interface CardTerminalSimulator {
  settings: CardTerminalSettings;
  getBehaviour(): TerminalBehaviour;
  setBehaviour(changes: Partial<TerminalBehaviour>): void;
  getWaitingTransaction(): WaitingTransaction | null;
  getBookings(): TerminalRecord[];
  /** Payments minus reversals and refunds. */
  getChargedCents(): number;
  dropConnections(): void;
  stop(): Promise<void>;
}

/** A ZVT terminal on TCP, with a ledger of the money that it has moved. */
export async function startCardTerminalSimulator({
  port = 0,
} = {}): Promise<CardTerminalSimulator> {
  const state: TerminalState = {
    behaviour: { ...DEFAULT_BEHAVIOUR },
    ledger: createLedger(),
    waitingTransaction: null,
  };
  const links = new Set<Link>();
  const dropConnections = (): void => links.forEach((link) => link.close());

  const server = createServer(async (socket) => {
    const link = createLink(socket, () => state.behaviour.isSplittingFrames);
    links.add(link);
    if (state.behaviour.isOffline) link.close();
    try {
      for (;;) await handleCommand(state, link, await link.receive());
    } catch (error) {
      if (!(error instanceof LinkClosedError)) throw error;
    } finally {
      links.delete(link);
    }
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    settings: {
      host: '127.0.0.1',
      port: (server.address() as AddressInfo).port,
      password: TERMINAL_PASSWORD,
      terminalId: TERMINAL_ID,
    },
    getBehaviour: () => ({ ...state.behaviour }),
    setBehaviour: (changes) => void Object.assign(state.behaviour, changes),
    getWaitingTransaction: () => state.waitingTransaction,
    getBookings: () => [...state.ledger.bookings],
    getChargedCents: () => sumBookings(state.ledger.bookings),
    dropConnections,
    async stop() {
      dropConnections();
      await once(server.close(), 'close');
    },
  };
}
