import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { ShopEvent } from '../shop/catalogue-schemas';
import { getEventId } from '../shop/shop-ids';
import { classifySyncError, runShopSync, type ShopSession, type ShopSync } from '../shop/sync-runs';
import { getEndTime } from './event-rows';
import { listOpenEventIds } from './open-events';
import { type EventSyncState, hashJson, LOOKBACK_MS, syncEvent } from './sync-event';

const CATALOGUE_PERIOD_MS = 15_000;
const OPEN_EVENT_PERIOD_MS = 25_000;
const OTHER_EVENT_PERIOD_MS = 5 * 60_000;
/** The shop reports no change of a quota or a plan, and no deletion. */
const FULL_SYNC_PERIOD_MS = 15 * 60_000;

function isCurrent(event: ShopEvent): boolean {
  return event.has_subevents || +getEndTime(event, event.timezone) > Date.now() - LOOKBACK_MS;
}

/** Returns the states that an incremental sync can build on. */
async function getRecentStates(session: ShopSession): Promise<Map<string, EventSyncState>> {
  const states = await session.context.database
    .selectFrom('eventSyncStates')
    .innerJoin('events', 'events.id', 'eventSyncStates.eventId')
    .selectAll('eventSyncStates')
    .where('events.organisationId', '=', session.organisationId)
    .where('events.isWithdrawn', '=', false)
    .where('fullySyncedAt', '>', new Date(Date.now() - FULL_SYNC_PERIOD_MS))
    .execute();
  return new Map(states.map((state) => [state.eventId, state]));
}

async function syncEvents(
  session: ShopSession,
  states: ReadonlyMap<string, EventSyncState>,
): Promise<void> {
  const { context, organisationId, client } = session;
  const events = (await client.listEvents()).filter(isCurrent);
  await sql`
    update events set is_withdrawn = true
    where organisation_id = ${organisationId} and not is_withdrawn
      and shop_slug <> all (${events.map((event) => event.slug)}::text[])
  `.execute(context.database);
  const openEventIds = await listOpenEventIds(context.database, organisationId);

  const failures: unknown[] = [];
  for (const event of events) {
    const eventId = getEventId(organisationId, event.slug);
    const state = states.get(eventId);
    const previous = state?.eventHash === hashJson(event) ? state : null;
    const periodMs = openEventIds.includes(eventId) ? OPEN_EVENT_PERIOD_MS : OTHER_EVENT_PERIOD_MS;
    if (previous && Date.now() - previous.syncedAt.getTime() < periodMs) continue;
    try {
      await syncEvent(session, event, previous);
    } catch (error) {
      // An outage ends the run. A fault in one event's data does not hold up the others.
      const isOutage = ['unreachable', 'busy'].includes(classifySyncError(error));
      if (isOutage || context.backgroundWork.shutdownSignal.aborted) throw error;
      failures.push(error);
    }
  }
  if (failures.length > 0) throw failures[0];
}

/** Reads the events that are new, changed or due. */
export const catalogueSync: ShopSync = {
  kind: 'catalogue',
  periodMs: CATALOGUE_PERIOD_MS,
  run: async (session) => syncEvents(session, await getRecentStates(session)),
};

/** Reads the whole catalogue now. Throws `ShopError`. */
export function syncCatalogue(context: ServerContext, organisationId: string): Promise<void> {
  return runShopSync(context, organisationId, {
    ...catalogueSync,
    run: (session) => syncEvents(session, new Map()),
  });
}

/** Reads one event in full now, beside those that are due. Throws `ShopError`. */
export function syncCatalogueEvent(
  context: ServerContext,
  organisationId: string,
  eventId: string,
): Promise<void> {
  return runShopSync(context, organisationId, {
    ...catalogueSync,
    async run(session) {
      const states = await getRecentStates(session);
      states.delete(eventId);
      await syncEvents(session, states);
    },
  });
}
