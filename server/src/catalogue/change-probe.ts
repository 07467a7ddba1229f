/**
 * A version is a PostgreSQL snapshot, `xmin:xmax:running,ids`. A row has changed since a version if
 * the transaction in its `change_id` had not ended in that snapshot.
 */
import { type RawBuilder, sql } from 'kysely';
import type { Pool } from 'pg';
import { OPEN_MARK_RENEWAL_SECONDS } from './open-events';

const SNAPSHOT_PATTERN = /^(\d{1,18}):(\d{1,18}):((?:\d{1,18},)*\d{1,18})?$/;

export interface Snapshot {
  xmin: string;
  xmax: string;
  runningIds: string[];
}

export interface ChangeProbe {
  version: string;
  shopSyncedAt: Date | null;
  isEventMarkedOpen: boolean;
  /** False if the version is missing or comes from a database that was further ahead. */
  isSinceUsable: boolean;
  hasEventChanges: boolean;
  hasSlotChanges: boolean;
  hasQuotaChanges: boolean;
}

export function parseVersion(version: string | undefined): Snapshot | null {
  const [, xmin, xmax, runningIds] = SNAPSHOT_PATTERN.exec(version ?? '') ?? [];
  return xmin && xmax ? { xmin, xmax, runningIds: runningIds?.split(',') ?? [] } : null;
}

/** Matches the rows of `table` that changed after `since`. Keep in step with `probeTable`. */
export function matchChanges(table: string, since: Snapshot): RawBuilder<boolean> {
  const changeId = sql.ref(`${table}.changeId`);
  return sql`(
    ${changeId} >= ${since.xmin}::xid8 and ${changeId} < pg_snapshot_xmax(pg_current_snapshot())
    and (${changeId} >= ${since.xmax}::xid8 or ${changeId} = any (${since.runningIds}::xid8[]))
  )`;
}

// The upper bound excludes rows that were restored from a dump of a cluster with higher ids. The
// ordering makes the plan independent of the parameters: it always reads the index.
const probeTable = (table: string): string => `(
  select change_id from ${table}
  where organisation_id = $1 and change_id >= $2::xid8 and change_id < pg_snapshot_xmax(snapshot)
    and (change_id >= $3::xid8 or change_id = any ($4::xid8[]))
  order by change_id limit 1
) is not null`;

const PROBE_QUERY = `
  select snapshot::text as "version",
    (select succeeded_at from shop_sync_states where organisation_id = $1 and kind = 'catalogue')
      as "shopSyncedAt",
    exists (
      select from open_events
      where event_id = $5 and opened_at > now() - interval '${OPEN_MARK_RENEWAL_SECONDS} seconds'
    ) as "isEventMarkedOpen",
    coalesce($3::xid8 <= pg_snapshot_xmax(snapshot), false) as "isSinceUsable",
    ${probeTable('events')} or ${probeTable('price_categories')} as "hasEventChanges",
    ${probeTable('time_slots')} as "hasSlotChanges",
    ${probeTable('quotas')} as "hasQuotaChanges"
  from pg_current_snapshot() as snapshot`;

/** Answers an unchanged poll with one named statement that skips the query builder. */
export async function probeChanges(
  pool: Pool,
  organisationId: string,
  since: Snapshot | null,
  eventId: string | undefined,
): Promise<ChangeProbe> {
  const { rows } = await pool.query<ChangeProbe>({
    name: 'probe-catalogue-changes',
    text: PROBE_QUERY,
    values: [organisationId, since?.xmin, since?.xmax, since?.runningIds, eventId],
  });
  const [probe] = rows;
  if (!probe) throw new Error('The change probe returned no row');
  return probe;
}
