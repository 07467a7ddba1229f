import { createHash } from 'node:crypto';
import { type Selectable, sql } from 'kysely';
import { MAX_SEATS_PER_PLAN } from '@/domain/limits';
import type { Database } from '../database/schema';
import type { ShopEvent, ShopSubevent } from '../shop/catalogue-schemas';
import { isShopError } from '../shop/errors';
import { getEventId, getSeatingPlanId } from '../shop/shop-ids';
import { type ShopSession, toModifiedSince } from '../shop/sync-runs';
import { upsertRows } from '../shop/upsert-rows';
import { buildEventRow, buildPriceCategoryRows, buildTimeSlotRow } from './event-rows';
import type { EventSource, TimeSlotRow } from './event-rows';
import { readProducts } from './products';
import { listNextTimeSlotIds, refreshSlotQuotas } from './refresh-quotas';
import type { CatalogueTables } from './tables';

/** The shop's `ends_after` compares the start of a date that has no end. A day can have 25 hours. */
export const LOOKBACK_MS = 26 * 3_600_000;

export type EventSyncState = Selectable<CatalogueTables['eventSyncStates']>;

export function hashJson(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex');
}

/** Stores the plans that `occurrences` use. Returns false if one has too many seats to be sold. */
async function syncSeatingPlans(
  { context, organisationId, client }: ShopSession,
  occurrences: readonly (ShopEvent | ShopSubevent)[],
): Promise<boolean> {
  let areAllSupported = true;
  for (const shopPlanId of new Set(occurrences.map((occurrence) => occurrence.seating_plan))) {
    if (shopPlanId === null) continue;
    const { layout } = await client.getSeatingPlan(shopPlanId);
    const seats = layout.zones.flatMap((zone) => zone.rows).flatMap((row) => row.seats);
    areAllSupported &&= seats.length <= MAX_SEATS_PER_PLAN;
    const row = {
      id: getSeatingPlanId(organisationId, shopPlanId),
      organisationId,
      shopPlanId,
      layout: JSON.stringify(layout),
      layoutHash: hashJson(layout),
    };
    const isChanged = sql<boolean>`seating_plans.layout_hash <> excluded.layout_hash`;
    await upsertRows(context.database, 'seatingPlans', [row], isChanged);
  }
  return areAllSupported;
}

/** Withdraws the event's categories and current slots that a complete listing no longer has. */
async function withdrawMissingRows(
  database: Database,
  { eventId, products }: EventSource,
  slotRows: readonly TimeSlotRow[],
): Promise<void> {
  await sql`
    update price_categories set is_withdrawn = true
    where event_id = ${eventId} and id <> all (${products.map((product) => product.id)}::uuid[])
  `.execute(database);
  await sql`
    update time_slots set is_withdrawn = true
    where event_id = ${eventId} and ends_at > now()
      and id <> all (${slotRows.map((row) => row.id)}::uuid[])
  `.execute(database);
}

/** Reads the slots that changed after `previous`, or all of them if it is null. */
async function syncSlots(
  session: ShopSession,
  source: EventSource,
  previous: EventSyncState | null,
): Promise<void> {
  const { context, client } = session;
  const { event, eventId, products } = source;
  const { items: subevents, generatedAt } = event.has_subevents
    ? await client.listSubevents(event.slug, {
        endsAfter: new Date(Date.now() - LOOKBACK_MS),
        modifiedSince: previous?.modifiedSince ?? undefined,
      })
    : { items: previous ? [] : [null], generatedAt: null };
  const arePlansSupported = await syncSeatingPlans(
    session,
    subevents.map((subevent) => subevent ?? event),
  );
  const slotRows = subevents.map((subevent) => buildTimeSlotRow(source, subevent));
  const eventRow = buildEventRow(source, client.salesChannel);
  if (!arePlansSupported) eventRow.unsellableReason ??= 'seating_plan';

  await context.database.transaction().execute(async (transaction) => {
    if (!previous || !arePlansSupported) await upsertRows(transaction, 'events', [eventRow]);
    await upsertRows(transaction, 'timeSlots', slotRows);
    if (previous) return;
    await upsertRows(transaction, 'priceCategories', buildPriceCategoryRows(source));
    await withdrawMissingRows(transaction, source, slotRows);
  });
  await refreshSlotQuotas(session, [
    ...slotRows.map((row) => row.id),
    ...(await listNextTimeSlotIds(context.database, eventId)),
  ]);

  // Written last, so that an interrupted sync is repeated.
  const state = {
    eventHash: hashJson(event),
    offersHash: hashJson(products),
    modifiedSince: toModifiedSince(generatedAt),
    syncedAt: new Date(),
    fullySyncedAt: previous?.fullySyncedAt ?? new Date(),
  };
  await context.database
    .insertInto('eventSyncStates')
    .values({ eventId, ...state })
    .onConflict((conflict) => conflict.column('eventId').doUpdateSet(state))
    .execute();
}

/**
 * With `previous`, only changed slots are read as long as the products are the same: slot prices
 * are computed from them.
 */
export async function syncEvent(
  session: ShopSession,
  event: ShopEvent,
  previous: EventSyncState | null,
): Promise<void> {
  const { organisationId, client } = session;
  const eventId = getEventId(organisationId, event.slug);
  const products = await readProducts(client, eventId, event.slug);
  const source = { organisationId, eventId, event, products };
  if (previous?.offersHash === hashJson(products)) {
    try {
      return await syncSlots(session, source, previous);
    } catch (error) {
      // The quota filter refuses the id of a deleted subevent, which only a full listing reveals.
      if (!isShopError(error, 'rejected')) throw error;
    }
  }
  await syncSlots(session, source, null);
}
