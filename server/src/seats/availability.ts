import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import type { SeatAvailability } from '@/domain/api/seats';
import { SEAT_STATE_CODES, type SeatState } from '@/domain/seating/seat-states';
import type { Database } from '../database/schema';
import { getCurrentPlanVersion } from './plan-versions';
import { getPriceCategoryIds, type SeatedSlot } from './seated-slot';

// Where the sources disagree about a seat, the later state counts.
const STATES_BY_RANK: SeatState[] = ['free', 'held', 'blocked', 'sold'];

/** Groups instead of joining: for a plan that is new to the statistics, a join takes quadratic time. */
async function getStates(
  database: Database,
  slot: SeatedSlot,
  planVersion: string,
  registerId: string,
): Promise<string> {
  const codesByRank = STATES_BY_RANK.map((state) => SEAT_STATE_CODES[state]).join('');
  const { rows } = await sql<{ states: string | null }>`
    with sources (seat_guid, seat_index, state) as (
      select seat_guid, seat_index, 'free' from plan_seats
      where organisation_id = ${slot.organisationId} and plan_version = ${planVersion}
      union all
      select seat_guid, null, state from shop_seat_states where time_slot_id = ${slot.id}
      union all
      select seat_guid, null, 'held' from seat_holds
      where time_slot_id = ${slot.id} and register_id != ${registerId}
        and released_at is null and expires_at > now()
      union all
      select seat_guid, null, 'sold' from seat_claims
      where time_slot_id = ${slot.id} and released_at is null
    ), seats as (
      select max(seat_index) as seat_index, max(array_position(${STATES_BY_RANK}::text[], state)) as rank
      from sources group by seat_guid
    )
    select string_agg(substr(${codesByRank}, rank, 1), '' order by seat_index) as states
    from seats where seat_index is not null`.execute(database);
  return rows[0]?.states ?? '';
}

export async function getSeatAvailability(
  database: Database,
  slot: SeatedSlot,
  registerId: string,
): Promise<SeatAvailability> {
  const { version, categoryNames } = await getCurrentPlanVersion(database, slot);
  const content = {
    planVersion: version,
    states: await getStates(database, slot, version, registerId),
    priceCategoryIds: categoryNames.map((name) => getPriceCategoryIds(slot, name)),
  };
  return { ...content, revision: createHash('sha1').update(JSON.stringify(content)).digest('hex') };
}
