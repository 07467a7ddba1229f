import { type RawBuilder, sql } from 'kysely';
import type { Availability, CatalogueEvent, Quota, TimeSlot } from '@/domain/api/catalogue';
import type { ServerContext } from '../context';
import type { Database } from '../database/schema';
import { matchChanges, parseVersion, probeChanges, type Snapshot } from './change-probe';
import { markEventOpen } from './open-events';
import { ORDER_LIMIT } from './order-limit';

type Listed<Row> = Row & { isOffered: boolean };

const IS_EVENT_OFFERED = sql`not events.is_withdrawn and events.unsellable_reason is null`;
const IS_SLOT_OFFERED = sql`${IS_EVENT_OFFERED} and not time_slots.is_withdrawn and ends_at > now()`;

function formatTimestamp(column: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Without `since`, matches all current rows; with it, changed rows and children of `parents`. */
function matchRows(
  table: string,
  since: Snapshot | null,
  parentColumn: string,
  parents: readonly { id: string }[],
): RawBuilder<boolean> {
  if (!since) return sql`ends_at > now()`;
  if (parents.length === 0) return matchChanges(table, since);
  const parentIds = parents.map((parent) => parent.id);
  const isChild = sql`${sql.ref(parentColumn)} = any (${parentIds}::uuid[])`;
  return sql`(${matchChanges(table, since)} or ${isChild} and ends_at > now())`;
}

async function selectEvents(
  database: Database,
  organisationId: string,
  since: Snapshot | null,
): Promise<Listed<CatalogueEvent>[]> {
  const isChanged = since
    ? sql`(${matchChanges('events', since)} or id in (
        select event_id from price_categories
        where organisation_id = ${organisationId} and ${matchChanges('priceCategories', since)}
      ))`
    : sql`not is_withdrawn`;
  const { rows } = await sql<Listed<CatalogueEvent>>`
    select id, title, venue, has_time_slots, ${IS_EVENT_OFFERED} as is_offered, (
      select coalesce(json_agg(json_build_object(
        'id', id, 'name', name, 'description', description, 'priceCents', price_cents,
        'vatRatePercent', vat_rate_percent, 'requiresName', requires_name,
        'orderLimit', ${ORDER_LIMIT},
        'availableFrom', ${formatTimestamp('availableFrom')},
        'availableUntil', ${formatTimestamp('availableUntil')}
      ) order by sort_index), '[]')
      from price_categories
      where event_id = events.id and not is_withdrawn and unsellable_reason is null
    ) as price_categories
    from events where organisation_id = ${organisationId} and ${isChanged}
    order by shop_slug
  `.execute(database);
  return rows;
}

async function selectTimeSlots(
  database: Database,
  organisationId: string,
  filter: RawBuilder<boolean>,
): Promise<Listed<TimeSlot>[]> {
  const { rows } = await sql<Listed<TimeSlot>>`
    select time_slots.id, event_id, seating_plan_id, seat_categories, offer_overrides,
      ${formatTimestamp('startsAt')} as starts_at, ${formatTimestamp('endsAt')} as ends_at,
      ${IS_SLOT_OFFERED} as is_offered
    from time_slots join events on events.id = event_id
    where time_slots.organisation_id = ${organisationId} and ${filter}
    order by time_slots.starts_at
  `.execute(database);
  return rows;
}

async function selectQuotas(
  database: Database,
  organisationId: string,
  filter: RawBuilder<boolean>,
): Promise<Listed<Quota>[]> {
  // `greatest` ignores null, so an unlimited quota needs the `case`.
  const { rows } = await sql<Listed<Quota>>`
    select quotas.id, time_slot_id, size, to_json(price_category_ids) as price_category_ids,
      case when shop_available_count is not null
        then greatest(0, shop_available_count - reserved_count) end as available_count,
      ${IS_SLOT_OFFERED} and not quotas.is_withdrawn as is_offered
    from quotas
    join time_slots on time_slots.id = time_slot_id
    join events on events.id = event_id
    where quotas.organisation_id = ${organisationId} and ${filter}
  `.execute(database);
  return rows;
}

function listOffered<Row>(rows: Listed<Row>[]): Row[] {
  return rows.filter((row) => row.isOffered);
}

/** The version is taken before the rows are read, so a change in between is sent twice, not lost. */
export async function getAvailability(
  { database, pool }: ServerContext,
  organisationId: string,
  query: { since?: string; eventId?: string },
): Promise<Availability> {
  const requestedSince = parseVersion(query.since);
  const probe = await probeChanges(pool, organisationId, requestedSince, query.eventId);
  if (query.eventId && !probe.isEventMarkedOpen) {
    await markEventOpen(database, organisationId, query.eventId);
  }
  const since = probe.isSinceUsable ? requestedSince : null;

  // A parent that is offered again brings back its children, which the device has dropped.
  const events =
    !since || probe.hasEventChanges ? await selectEvents(database, organisationId, since) : [];
  const slotFilter = matchRows('timeSlots', since, 'eventId', events);
  const timeSlots =
    events.length > 0 || probe.hasSlotChanges
      ? await selectTimeSlots(database, organisationId, slotFilter)
      : [];
  const quotaFilter = matchRows('quotas', since, 'timeSlotId', timeSlots);
  const quotas =
    timeSlots.length > 0 || probe.hasQuotaChanges
      ? await selectQuotas(database, organisationId, quotaFilter)
      : [];

  const removedRows = since ? [...events, ...timeSlots, ...quotas] : [];
  return {
    version: probe.version,
    isComplete: !since,
    shopSyncedAt: probe.shopSyncedAt?.toISOString() ?? null,
    events: listOffered(events),
    timeSlots: listOffered(timeSlots),
    quotas: listOffered(quotas),
    removedIds: removedRows.filter((row) => !row.isOffered).map((row) => row.id),
  };
}
