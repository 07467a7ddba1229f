import { sql } from 'kysely';
import type { ShopSyncStatus } from '@/domain/api/catalogue';
import type { Database } from '../database/schema';
import type { ShopSyncKind } from '../shop/tables';

/** Lists the unsellable events, and the unsellable categories of the other current events. */
async function listUnsellable(
  database: Database,
  organisationId: string,
): Promise<ShopSyncStatus['unsellable']> {
  // `sale_period` follows the clock and `no_quota` the quotas, so they are not stored. Unlike
  // `exists`, ordering by `ends_at` makes PostgreSQL read the index even before it has statistics.
  const { rows } = await sql<ShopSyncStatus['unsellable'][number]>`
    with current_events as (
      select * from events
      where organisation_id = ${organisationId} and not is_withdrawn and (
        select true from time_slots
        where event_id = events.id and ends_at > now() and not is_withdrawn
        order by ends_at limit 1
      )
    ), entries as (
      select id, shop_slug, -1 as sort_index, title as event_title,
        null as price_category_name, unsellable_reason as reason
      from current_events
      union all
      select category.id, shop_slug, sort_index, title, name, coalesce(category.unsellable_reason,
        case when available_from > now() or available_until < now() then 'sale_period' end,
        case when (
          select true from time_slots slot, lateral (
            select from quotas
            where time_slot_id = slot.id and not is_withdrawn
              and category.id = any (price_category_ids)
            limit 1
          ) as quota
          where slot.event_id = category.event_id and slot.ends_at > now() and not slot.is_withdrawn
          order by slot.ends_at limit 1
        ) is null then 'no_quota' end)
      from current_events join price_categories category on category.event_id = current_events.id
      where current_events.unsellable_reason is null and not category.is_withdrawn
    )
    select id, event_title, price_category_name, reason from entries
    where reason is not null order by shop_slug, sort_index
  `.execute(database);
  return rows;
}

export async function getShopSyncStatus(
  database: Database,
  organisationId: string,
): Promise<ShopSyncStatus> {
  const states = await database
    .selectFrom('shopSyncStates')
    .selectAll()
    .where('organisationId', '=', organisationId)
    .orderBy('failedAt', (order) => order.desc().nullsLast())
    .execute();
  const getSuccessTime = (kind: ShopSyncKind): string | null =>
    states.find((state) => state.kind === kind)?.succeededAt?.toISOString() ?? null;
  const { failedAt, errorKind, errorMessage } = states[0] ?? {};
  return {
    isConnected: states.length > 0,
    catalogueSyncedAt: getSuccessTime('catalogue'),
    ordersSyncedAt: getSuccessTime('orders'),
    lastError:
      failedAt && errorKind
        ? { kind: errorKind, message: errorMessage ?? '', occurredAt: failedAt.toISOString() }
        : null,
    unsellable: await listUnsellable(database, organisationId),
  };
}
