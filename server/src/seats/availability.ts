import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import type { SeatAvailability } from '@/domain/api/seats';
import { SEAT_STATE_CODES, type SeatState } from '@/domain/seating/seat-states';
import type { Database } from '../database/schema';
import { getCurrentPlanVersion } from './plan-versions';
import { getPriceCategoryIds, type SeatedSlot } from './seated-slot';

/** Returns the seats that are not free. Where a seat appears twice, the later state counts. */
async function listTakenSeats(
  database: Database,
  slot: SeatedSlot,
  planVersion: string,
  registerId: string,
): Promise<{ state: SeatState; seatIndexes: number[] }[]> {
  const { rows } = await sql<{ state: SeatState; seatIndexes: number[] }>`
    select taken.state, json_agg(seat.seat_index) as seat_indexes
    from (
      select seat_guid, state, 1 as priority from shop_seat_states
      where time_slot_id = ${slot.id} and state != 'free'
      union all
      select seat_guid, 'held', 0 from seat_holds
      where time_slot_id = ${slot.id} and register_id != ${registerId}
        and released_at is null and expires_at > now()
      union all
      select seat_guid, 'sold', 2 from seat_claims
      where time_slot_id = ${slot.id} and released_at is null
    ) taken
    join plan_seats seat using (seat_guid)
    where seat.organisation_id = ${slot.organisationId} and seat.plan_version = ${planVersion}
    group by taken.priority, taken.state
    order by taken.priority`.execute(database);
  return rows;
}

export async function getSeatAvailability(
  database: Database,
  slot: SeatedSlot,
  registerId: string,
): Promise<SeatAvailability> {
  const { version, seatCount, categoryNames } = await getCurrentPlanVersion(database, slot);
  const codes = new Array<string>(seatCount).fill(SEAT_STATE_CODES.free);
  for (const { state, seatIndexes } of await listTakenSeats(database, slot, version, registerId)) {
    for (const seatIndex of seatIndexes) codes[seatIndex] = SEAT_STATE_CODES[state];
  }
  const content = {
    planVersion: version,
    states: codes.join(''),
    priceCategoryIds: categoryNames.map((name) => getPriceCategoryIds(slot, name)),
  };
  return { ...content, revision: createHash('sha1').update(JSON.stringify(content)).digest('hex') };
}
