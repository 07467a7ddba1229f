/** An event counts as open while a register keeps naming it in its availability poll. */
import { sql } from 'kysely';
import type { Database } from '../database/schema';

/** Polls within this time after a mark write nothing. */
export const OPEN_MARK_RENEWAL_SECONDS = 30;
const OPEN_MARK_LIFETIME_SECONDS = 75;

export async function markEventOpen(
  database: Database,
  organisationId: string,
  eventId: string,
): Promise<void> {
  await sql`
    insert into open_events (event_id, organisation_id)
    select id, organisation_id from events
    where id = ${eventId} and organisation_id = ${organisationId}
    on conflict (event_id) do update set opened_at = now()
  `.execute(database);
}

export async function listOpenEventIds(
  database: Database,
  organisationId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('openEvents')
    .select('eventId')
    .where('organisationId', '=', organisationId)
    .where('openedAt', '>', sql<Date>`now() - ${OPEN_MARK_LIFETIME_SECONDS} * interval '1 second'`)
    .execute();
  return rows.map((row) => row.eventId);
}
