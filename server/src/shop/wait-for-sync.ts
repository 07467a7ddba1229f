import { setTimeout as sleep } from 'node:timers/promises';
import type { ServerContext } from '../context';
import { isShopError } from './errors';

/**
 * For a request that prefers fresh shop data but can answer without it. `runSync` goes on in the
 * background after `timeoutMs`, and has recorded a `ShopError` in the sync status itself.
 */
export async function waitForShopSync(
  { backgroundWork }: ServerContext,
  runSync: () => Promise<void>,
  timeoutMs: number,
): Promise<void> {
  const sync = backgroundWork.start('requested-shop-sync', () =>
    runSync().catch((error: unknown) => {
      if (!isShopError(error)) throw error;
    }),
  );
  await Promise.race([sync, sleep(timeoutMs, undefined, { ref: false })]);
}
