/** What is still on its way after trading, and the wait for it. */
import { setTimeout as sleep } from 'node:timers/promises';
import { selectIsCardOutcomeOpen } from '@/core/card/selectors';
import { clearCart } from '@/core/cart/edit-cart';
import { selectHasOpenOrder } from '@/core/checkout/selectors';
import { selectUnsyncedEntries } from '@/core/outbox/selectors';
import { selectCashier } from '@/core/session/selectors';
import type { Database } from '@/server/src/database/schema';
import { checkFiscalConnection, resolveCardOutcome, switchCashier } from './cashier-actions';
import type { Random } from './random';
import type { Register } from './register';
import type { Venue } from './venue';

const POLL_INTERVAL_MS = 250;

function listDeviceWork({ name, app }: Register): object[] {
  const state = app.store.getState();
  return [
    ...selectUnsyncedEntries(state).map(({ request, origin, rejection }) => ({
      name,
      kind: request.kind,
      origin,
      rejection,
    })),
    ...(selectHasOpenOrder(state) ? [{ name, kind: 'open order' }] : []),
    ...(selectIsCardOutcomeOpen(state) ? [{ name, kind: 'card outcome' }] : []),
  ];
}

export async function listPendingWork({ registers }: Venue, database: Database): Promise<object[]> {
  const deviceWork = registers.flatMap(listDeviceWork);
  const serverWork = await Promise.all([
    database.selectFrom('openOrders').select('id as openOrderId').execute(),
    database.selectFrom('signingQueue').select(['recordId', 'isStart', 'refusal']).execute(),
    database.selectFrom('openFiscalOutages').select(['registerId', 'kind']).execute(),
    database
      .selectFrom('shopOrders')
      .select(['orderId', 'targetState', 'failureCount', 'refusal'])
      .where((eb) =>
        eb.or([
          // For two more minutes, the server looks for aborted orders that the shop never had.
          eb('nextAttemptAt', 'is not', null).and(
            eb('targetState', '<>', 'abandoned').or('failureCount', '>', 0),
          ),
          eb('nextAttemptAt', 'is not', null).and('isCreated', '=', true),
          eb('targetState', '=', 'paid').and('refusal', 'is not', null),
        ]),
      )
      .execute(),
  ]);
  return [...deviceWork, ...serverWork.flat()];
}

async function endShift(venue: Venue, register: Register, random: Random): Promise<void> {
  const { store } = register.app;
  const shift = { venue, register, store, random };
  if (!selectCashier(store.getState())) await switchCashier(shift);
  await resolveCardOutcome(shift);
  store.dispatch(clearCart());
  // A reply that was to be dropped may still fail this call.
  await Promise.allSettled([checkFiscalConnection(shift)]);
}

/** Resolves when nothing is pending, or after `timeoutMs`. */
export async function waitForPendingWork(
  venue: Venue,
  database: Database,
  { random, timeoutMs }: { random: Random; timeoutMs: number },
): Promise<void> {
  const deadlineMs = Date.now() + timeoutMs;
  do {
    await Promise.all(venue.registers.map((register) => endShift(venue, register, random)));
    await sleep(POLL_INTERVAL_MS);
  } while ((await listPendingWork(venue, database)).length > 0 && Date.now() < deadlineMs);
}
