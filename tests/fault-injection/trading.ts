/** Runs the cashiers, the online buyers and the faults side by side. */
import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { selectWaitingCount } from '@/core/outbox/selectors';
import { ApiError, isTransientFailure } from '@/domain/api/errors';
import { InjectedWriteError } from './app-process';
import { CONTESTED_SEAT_COUNT, performRandomAction } from './cashier-actions';
import { type Fault, FAULTS } from './faults';
import { NETWORK_FAULTS } from './faulty-network';
import type { Random } from './random';
import { countConfirmedSales, type Register } from './register';
import type { Venue } from './venue';

const MAX_PAUSE_MS = 10;
/** Offline sales cost almost no time, so at full speed they would make up most of a run. */
const PAUSE_PER_WAITING_ENTRY_MS = 4;
const ONLINE_SALE_INTERVAL_MS = 3000;
/** Until a fault has occurred once, so that a short run has them all. */
const MAX_FIRST_SALE_INTERVAL = 60;
const PROGRESS_INTERVAL_MS = 100;
const FAULT_NAMES = [...NETWORK_FAULTS, ...FAULTS.map(({ name }) => name)];

/** Resolves to false if `signal` was aborted. */
function sleepUnlessAborted(durationMs: number, signal: AbortSignal): Promise<boolean> {
  return sleep(durationMs, true, { signal }).catch(() => false);
}

/** A screen shows these errors, and the cashier goes on. Any other one fails the run. */
function rethrowUnexpected(error: unknown): void {
  const isTransient = error instanceof ApiError && isTransientFailure(error);
  if (!isTransient && !(error instanceof InjectedWriteError)) throw error;
}

async function runCashier(
  venue: Venue,
  register: Register,
  random: Random,
  signal: AbortSignal,
): Promise<void> {
  for (let pauseMs = 0; await sleepUnlessAborted(pauseMs, signal);) {
    if (register.app.isKilled()) await register.restartApp();
    const { store, run } = register.app;
    await run(performRandomAction({ venue, register, store, random }).catch(rethrowUnexpected));
    const backlogPauseMs = selectWaitingCount(store.getState()) * PAUSE_PER_WAITING_ENTRY_MS;
    pauseMs = random.getInteger(0, MAX_PAUSE_MS) + backlogPauseMs;
  }
}

async function runOnlineBuyers(venue: Venue, random: Random, signal: AbortSignal): Promise<void> {
  const { backend, seatedSlot, tally } = venue;
  while (await sleepUnlessAborted(ONLINE_SALE_INTERVAL_MS, signal)) {
    const seats = backend.shop
      .listSeats(seatedSlot)
      .filter(({ orderposition, cartposition }) => !orderposition && !cartposition);
    if (seats.length === 0) return;
    const seat = random.pickItem(seats.slice(0, CONTESTED_SEAT_COUNT));
    backend.shop.sellOnline({ eventSlug: seatedSlot.eventSlug, seatGuids: [seat.seat_guid] });
    tally.add('seat sold online');
  }
}

async function repeatFault(
  venue: Venue,
  { name, maxSaleInterval, inject }: Fault,
  random: Random,
  signal: AbortSignal,
): Promise<void> {
  const { registers, tally } = venue;
  let dueSaleCount = random.getInteger(0, MAX_FIRST_SALE_INTERVAL);
  while (await sleepUnlessAborted(PROGRESS_INTERVAL_MS, signal)) {
    if (countConfirmedSales(registers) < dueSaleCount) continue;
    await inject(venue, random, () => tally.add(name));
    const maxInterval = tally.getCount(name) === 0 ? MAX_FIRST_SALE_INTERVAL : maxSaleInterval;
    dueSaleCount = countConfirmedSales(registers) + random.getInteger(0, maxInterval);
  }
}

function isComplete({ registers, tally }: Venue, saleCount: number): boolean {
  return (
    countConfirmedSales(registers) >= saleCount &&
    FAULT_NAMES.every((name) => tally.getCount(name) > 0)
  );
}

/** Trades until `saleCount` sales are confirmed and every fault has occurred, then ends the faults. */
export async function runTrading(
  venue: Venue,
  random: Random,
  { saleCount, timeoutMs }: { saleCount: number; timeoutMs: number },
): Promise<void> {
  const { backend, registers } = venue;
  const stopController = new AbortController();
  const { signal } = stopController;
  setMaxListeners(Infinity, signal);
  const deadlineMs = Date.now() + timeoutMs;

  async function waitUntilComplete(): Promise<void> {
    while (
      !isComplete(venue, saleCount) &&
      (await sleepUnlessAborted(PROGRESS_INTERVAL_MS, signal))
    ) {
      if (Date.now() > deadlineMs) throw new Error(`Trading exceeded timeoutMs ${timeoutMs}`);
    }
    stopController.abort();
  }

  for (const { network } of registers) network.state = 'lossy';
  const loops = [
    waitUntilComplete(),
    runOnlineBuyers(venue, random.fork('online buyers'), signal),
    ...registers.map((register) => runCashier(venue, register, random.fork(register.name), signal)),
    ...FAULTS.map((fault) => repeatFault(venue, fault, random.fork(fault.name), signal)),
  ];
  await Promise.all(loops).finally(() => {
    stopController.abort();
    return Promise.allSettled(loops);
  });

  backend.shop.clearFaults();
  for (const register of registers) {
    register.network.state = 'reliable';
    register.app.setWriteFault(null);
    if (register.app.isKilled()) await register.restartApp();
  }
}
