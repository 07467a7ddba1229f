/** Resumes the shop orders that an outage or a killed instance has left unfinished. */
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { runShopOrderJob } from './sync';

const CONCURRENT_ORDER_COUNT = 8;
const NOW = sql<Date>`now()`;

async function drainOrganisation(context: ServerContext, organisationId: string): Promise<void> {
  // One order probes the shop first, so that an outage costs one request per sweep.
  let batchSize = 1;
  while (!context.backgroundWork.shutdownSignal.aborted) {
    const dueOrders = await context.database
      .selectFrom('shopOrders')
      .select('orderId')
      .where('organisationId', '=', organisationId)
      .where('nextAttemptAt', '<=', NOW)
      .orderBy('nextAttemptAt')
      .limit(batchSize)
      .execute();
    const states = await Promise.all(
      dueOrders.map(({ orderId }) => runShopOrderJob(context, orderId, 0)),
    );
    if (!states.some((state) => state?.failureCount === 0)) return;
    batchSize = CONCURRENT_ORDER_COUNT;
  }
}

/** Each organisation is drained on its own, so that one slow shop does not delay the others. */
export async function sweepShopOrders(context: ServerContext): Promise<void> {
  const organisations = await context.database
    .selectFrom('shopOrders')
    .select('organisationId')
    .distinct()
    .where('nextAttemptAt', '<=', NOW)
    .execute();
  for (const { organisationId } of organisations) {
    void context.backgroundWork.start('shop-order-sweep', () =>
      context.advisoryLocks.tryWithLock(`shop-order-sweep:${organisationId}`, () =>
        drainOrganisation(context, organisationId),
      ),
    );
  }
}
