import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database, DatabaseTransaction } from '../database/schema';
import type { ShopQuota } from '../shop/catalogue-schemas';
import { getShopClient } from '../shop/connection';
import { isShopError } from '../shop/errors';
import { getQuotaId, getTimeSlotId } from '../shop/shop-ids';
import type { ShopSession, ShopSync } from '../shop/sync-runs';
import { splitIntoChunks, upsertRows } from '../shop/upsert-rows';
import { listOpenEventIds } from './open-events';

const OPEN_EVENT_POLL_MS = 10_000;
const NEXT_SLOT_COUNT = 24;
const SLOTS_PER_REQUEST = 50;

interface QuotaRead {
  organisationId: string;
  eventId: string;
  timeSlotIds: string[];
  shopQuotas: ShopQuota[];
  /** On the database's clock, as text to keep its microseconds. */
  startedAt: string;
}

async function storeQuotas(transaction: DatabaseTransaction, read: QuotaRead): Promise<void> {
  const { organisationId, eventId, timeSlotIds, shopQuotas, startedAt } = read;
  const categories = await transaction
    .selectFrom('priceCategories')
    .select(['id', 'shopItemId', 'shopVariationId'])
    .where('eventId', '=', eventId)
    .orderBy('id')
    .execute();
  const rows = shopQuotas.map((quota) => ({
    id: getQuotaId(eventId, quota.id),
    organisationId,
    timeSlotId: getTimeSlotId(eventId, quota.subevent),
    shopQuotaId: quota.id,
    priceCategoryIds: categories
      .filter(({ shopItemId, shopVariationId }) =>
        shopVariationId === null
          ? quota.items.includes(shopItemId)
          : quota.variations.includes(shopVariationId),
      )
      .map((category) => category.id),
    size: quota.size,
    shopAvailableCount: quota.available_number,
    fetchedAt: startedAt,
    isWithdrawn: false,
  }));
  const quotaIds = rows.map((row) => row.id);

  // The same lock order as a sale. A read that started later is never overwritten.
  await sql`
    select from quotas where time_slot_id = any (${timeSlotIds}::uuid[])
    order by id for no key update
  `.execute(transaction);
  await upsertRows(transaction, 'quotas', rows, sql`quotas.fetched_at < excluded.fetched_at`);
  await sql`
    with withdrawn as (
      update quotas set is_withdrawn = true, fetched_at = ${startedAt}
      where time_slot_id = any (${timeSlotIds}::uuid[]) and id <> all (${quotaIds}::uuid[])
        and fetched_at < ${startedAt}
    ), included as (
      delete from quota_reservations
      where quota_id = any (${quotaIds}::uuid[]) and included_at < ${startedAt}
      returning quota_id, ticket_count
    )
    update quotas set reserved_count = reserved_count - total.ticket_count
    from (select quota_id, sum(ticket_count) as ticket_count from included group by quota_id) total
    where quotas.id = total.quota_id
  `.execute(transaction);
}

async function readDatabaseTime(database: Database): Promise<string> {
  const { time } = await database
    .selectNoFrom(sql<string>`clock_timestamp()::text`.as('time'))
    .executeTakeFirstOrThrow();
  return time;
}

interface EventSlots {
  eventId: string;
  shopSlug: string;
  subeventIds: (number | null)[];
}

/** Groups those of `timeSlotIds` that are known and can still be sold. */
async function groupSlotsByEvent(
  { context, organisationId }: ShopSession,
  timeSlotIds: readonly string[],
): Promise<EventSlots[]> {
  if (timeSlotIds.length === 0) return [];
  const { rows } = await sql<EventSlots>`
    select event_id, shop_slug, subevent_ids from (
      select event_id, array_agg(shop_subevent_id order by starts_at) as subevent_ids
      from time_slots
      where id = any (${timeSlotIds}::uuid[]) and not is_withdrawn
        and ends_at > now() - interval '1 hour'
      group by event_id
    ) as slots join events on events.id = event_id
    where organisation_id = ${organisationId} and not is_withdrawn
  `.execute(context.database);
  return rows;
}

async function refreshEventQuotas(
  { context, organisationId, client }: ShopSession,
  { eventId, shopSlug, subeventIds }: EventSlots,
): Promise<void> {
  for (const chunk of splitIntoChunks(subeventIds, SLOTS_PER_REQUEST)) {
    const startedAt = await readDatabaseTime(context.database);
    const shopQuotas = await client.listQuotas(
      shopSlug,
      chunk.filter((id) => id !== null),
    );
    const timeSlotIds = chunk.map((subeventId) => getTimeSlotId(eventId, subeventId));
    const read = { organisationId, eventId, timeSlotIds, shopQuotas, startedAt };
    await context.database.transaction().execute((transaction) => storeQuotas(transaction, read));
  }
}

export async function refreshSlotQuotas(
  session: ShopSession,
  timeSlotIds: readonly string[],
): Promise<void> {
  for (const slots of await groupSlotsByEvent(session, timeSlotIds)) {
    await refreshEventQuotas(session, slots);
  }
}

/**
 * Like `refreshSlotQuotas`, but skips an event if the shop has deleted it (403) or one of the slots
 * (400), and has the next catalogue sync read that event in full.
 */
export async function refreshExistingSlotQuotas(
  session: ShopSession,
  timeSlotIds: readonly string[],
): Promise<void> {
  const { database } = session.context;
  for (const slots of await groupSlotsByEvent(session, timeSlotIds)) {
    try {
      await refreshEventQuotas(session, slots);
    } catch (error) {
      if (!isShopError(error, 'unauthorized', 'rejected')) throw error;
      await database.deleteFrom('eventSyncStates').where('eventId', '=', slots.eventId).execute();
    }
  }
}

/** Rereads the quotas of `timeSlotIds` now. Throws `ShopError`. */
export async function refreshQuotas(
  context: ServerContext,
  organisationId: string,
  timeSlotIds: readonly string[],
): Promise<void> {
  const client = await getShopClient(context, organisationId);
  await refreshExistingSlotQuotas({ context, organisationId, client }, timeSlotIds);
}

export async function listNextTimeSlotIds(database: Database, eventId: string): Promise<string[]> {
  const slots = await database
    .selectFrom('timeSlots')
    .select('id')
    .where('eventId', '=', eventId)
    .where('endsAt', '>', new Date())
    .where('isWithdrawn', '=', false)
    .orderBy('endsAt')
    .limit(NEXT_SLOT_COUNT)
    .execute();
  return slots.map((slot) => slot.id);
}

/** Polls the next slots of the events that are open on a register. */
export const openEventQuotaSync: ShopSync = {
  kind: 'quotas',
  periodMs: OPEN_EVENT_POLL_MS,
  async run(session) {
    const { database } = session.context;
    for (const eventId of await listOpenEventIds(database, session.organisationId)) {
      await refreshExistingSlotQuotas(session, await listNextTimeSlotIds(database, eventId));
    }
  },
};
