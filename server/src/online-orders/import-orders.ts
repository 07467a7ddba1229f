/** Follows the shop's order feed: online orders, entrance scans, and the seats and quotas they use. */
import { refreshExistingSlotQuotas } from '../catalogue/refresh-quotas';
import type { ServerContext } from '../context';
import type { Database } from '../database/schema';
import { getShopClient } from '../shop/connection';
import type { ShopOrder } from '../shop/order-schemas';
import { runShopSync, type ShopSession, type ShopSync, toModifiedSince } from '../shop/sync-runs';
import type { ImportCheckpoint } from '../shop/tables';
import { listSlotUses, type SlotUse, storeSeatChanges } from './slot-uses';
import { storeCheckIns } from './store-check-ins';
import { cancelOnlineOrder, storeOnlineOrders } from './store-online-orders';

const FEED_PERIOD_MS = 10_000;

/** Test orders take seats and quota, but are not tickets. Our own orders only bring their scans. */
async function storeOrders(
  database: Database,
  organisationId: string,
  orders: readonly ShopOrder[],
  readStartedAt: Date,
): Promise<void> {
  if (orders.length === 0) return;
  const ownOrders = orders.filter((order) => order.api_meta.foyer_order_id);
  const onlineOrders = orders.filter((order) => !order.api_meta.foyer_order_id && !order.testmode);
  await database.transaction().execute(async (transaction) => {
    const storedOrders = await storeOnlineOrders(transaction, organisationId, onlineOrders);
    await storeCheckIns(
      transaction,
      organisationId,
      [...ownOrders, ...storedOrders],
      readStartedAt,
    );
  });
}

async function importFeed(session: ShopSession): Promise<void> {
  const { context, organisationId, client } = session;
  const { database } = context;
  const { modifiedSince, importCheckpoint } = await database
    .selectFrom('shopSyncStates')
    .select(['modifiedSince', 'importCheckpoint'])
    .where('organisationId', '=', organisationId)
    .where('kind', '=', 'orders')
    .executeTakeFirstOrThrow();
  const updateState = database
    .updateTable('shopSyncStates')
    .where('organisationId', '=', organisationId)
    .where('kind', '=', 'orders');

  const startedAt = new Date();
  const uses: SlotUse[] = [];
  let nextModifiedSince = importCheckpoint?.nextModifiedSince ?? null;
  const pages = client.readOrderFeed({
    modifiedSince: modifiedSince ?? undefined,
    createdSince: importCheckpoint?.createdSince,
  });
  for await (const { items, generatedAt } of pages) {
    await storeOrders(database, organisationId, items, startedAt);
    uses.push(...items.flatMap((order) => listSlotUses(organisationId, order)));
    nextModifiedSince ??= toModifiedSince(generatedAt);
    const createdSince = items.at(-1)?.datetime;
    if (modifiedSince === null && createdSince) {
      const checkpoint: ImportCheckpoint = { createdSince, nextModifiedSince };
      await updateState.set({ importCheckpoint: JSON.stringify(checkpoint) }).execute();
    }
  }
  await storeSeatChanges(database, uses, startedAt);
  await refreshExistingSlotQuotas(session, [...new Set(uses.map((use) => use.timeSlotId))]);

  // The cursor advances last, so an interrupted run is repeated; the first one from its checkpoint.
  await updateState.set({ modifiedSince: nextModifiedSince, importCheckpoint: null }).execute();
}

export const orderFeedSync: ShopSync = {
  kind: 'orders',
  periodMs: FEED_PERIOD_MS,
  run: importFeed,
};

/** Reads the feed now. Throws `ShopError`. */
export function importOrders(context: ServerContext, organisationId: string): Promise<void> {
  return runShopSync(context, organisationId, orderFeedSync);
}

/**
 * Rereads one order, whose status and ticket codes can have changed. An order that the shop no longer
 * has is cancelled here, because the feed reports no deletion. Throws `ShopError`.
 */
export async function refreshOnlineOrder(
  context: ServerContext,
  organisationId: string,
  onlineOrderId: string,
): Promise<void> {
  const stored = await context.database
    .selectFrom('onlineOrders')
    .select(['shopEventSlug', 'code'])
    .where('id', '=', onlineOrderId)
    .where('organisationId', '=', organisationId)
    .executeTakeFirst();
  if (!stored) return;
  const client = await getShopClient(context, organisationId);
  const startedAt = new Date();
  const order = await client.getOrder(stored.shopEventSlug, stored.code);
  if (order) await storeOrders(context.database, organisationId, [order], startedAt);
  else await cancelOnlineOrder(context.database, onlineOrderId);
}
