import { setTimeout as sleep } from 'node:timers/promises';
import type { ServerContext } from '../context';
import { attemptShopOrder, type ShopOrderState } from './attempt';
import { loadShopOrderTarget } from './load-target';

const DEFAULT_TIMEOUT_MS = 1500;
const LOCK_POLL_INTERVAL_MS = 25;

async function attemptUntilCurrent(
  context: ServerContext,
  orderId: string,
): Promise<ShopOrderState | null> {
  for (;;) {
    const target = await loadShopOrderTarget(context.database, orderId);
    if (!target?.nextAttemptAt) return target ?? null;
    const state = await attemptShopOrder(context, target);
    if (state.revision === target.revision || state.failureCount > 0) return state;
  }
}

/** Returns null if another run held the order's lock for all of `lockTimeoutMs`. */
export async function runShopOrderJob(
  context: ServerContext,
  orderId: string,
  lockTimeoutMs: number,
): Promise<ShopOrderState | null> {
  const deadlineMs = Date.now() + lockTimeoutMs;
  for (;;) {
    const result = await context.advisoryLocks.tryWithLock(`shop-order:${orderId}`, () =>
      attemptUntilCurrent(context, orderId),
    );
    if (result.isAcquired) return result.value;
    if (Date.now() >= deadlineMs) return null;
    await sleep(LOCK_POLL_INTERVAL_MS);
  }
}

/**
 * Brings the shop to our state of the order. Resolves to null after `timeoutMs`, while the work
 * continues in the background. Never rejects: the sweep repeats work that has failed.
 */
export function syncShopOrder(
  context: ServerContext,
  orderId: string,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<ShopOrderState | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs, null);
    let state: ShopOrderState | null = null;
    void context.backgroundWork
      .start('shop-order', async () => (state = await runShopOrderJob(context, orderId, timeoutMs)))
      .then(() => {
        clearTimeout(timer);
        resolve(state);
      });
  });
}
