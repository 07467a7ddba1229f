/** The faults that recur during trading. Each has its own schedule, so they overlap at random. */
import { setTimeout as sleep } from 'node:timers/promises';
import type { WriteFault } from './app-process';
import type { Random } from './random';
import type { Venue } from './venue';

export interface Fault {
  name: string;
  /** The most sales between two injections. */
  maxSaleInterval: number;
  /** Resolves when the fault has ended. It calls `countFault` once it has taken effect. */
  inject(venue: Venue, random: Random, countFault: () => void): Promise<unknown> | void;
}

const MAX_OUTAGE_MS = 2000;

function createOutage(
  name: string,
  setDown: (venue: Venue, isDown: boolean) => Promise<void> | void,
  maxSaleInterval = 500,
): Fault {
  return {
    name,
    maxSaleInterval,
    async inject(venue, random, countFault) {
      await setDown(venue, true);
      countFault();
      await sleep(random.getInteger(MAX_OUTAGE_MS / 10, MAX_OUTAGE_MS));
      await setDown(venue, false);
    },
  };
}

function createWriteFault(name: string, effect: WriteFault['effect'], keyPrefix: string): Fault {
  return {
    name,
    maxSaleInterval: 100,
    inject: ({ registers }, random, countFault) =>
      random.pickItem(registers).app.setWriteFault({
        effect,
        onInjected: countFault,
        getStoredCount: (keys) =>
          keys[0]?.startsWith(keyPrefix) ? random.getInteger(0, keys.length) : null,
      }),
  };
}

function createInstantFault(name: string, inject: (venue: Venue, random: Random) => void): Fault {
  return {
    name,
    maxSaleInterval: 100,
    inject(venue, random, countFault) {
      inject(venue, random);
      countFault();
    },
  };
}

const disconnectRegister: Fault = {
  name: 'register disconnected',
  maxSaleInterval: 200,
  async inject({ registers }, random, countFault) {
    const { network } = random.pickItem(registers);
    network.state = 'disconnected';
    countFault();
    await sleep(random.getInteger(0, MAX_OUTAGE_MS));
    network.state = 'lossy';
  },
};

export const FAULTS: Fault[] = [
  disconnectRegister,
  createInstantFault('app killed', ({ registers }, random) =>
    random.pickItem(registers).app.kill(),
  ),
  createWriteFault('app killed in an outbox write', 'kill', 'outbox.entry.'),
  createWriteFault('app killed in any write', 'kill', ''),
  createWriteFault('outbox write failed', 'reject', 'outbox.entry.'),
  createOutage(
    'server killed',
    ({ server }, isDown) => (isDown ? server.kill() : server.start()),
    1500,
  ),
  createOutage('middleware down', ({ backend }, isUnreachable) =>
    backend.fiscal.setFaults({ isUnreachable }),
  ),
  createOutage('TSE down', ({ backend }, isTseDown) => backend.fiscal.setFaults({ isTseDown })),
  createOutage('shop down', ({ backend }, isDown) => backend.shop.setDown(isDown)),
  createInstantFault('middleware reply dropped', ({ backend }) => backend.fiscal.loseNextReply()),
  createInstantFault('shop reply dropped', ({ backend }) => backend.shop.loseNextReply()),
];
