/** What the shop last said about each seat. It colours the plan and never decides a sale. */
import { sql } from 'kysely';
import type { SeatState } from '@/domain/seating/seat-states';
import type { Database } from '../database/schema';
import { resolveSeats } from './seat-lookup';
import type { SeatKey } from './tables';

export interface ShopSeatChange extends SeatKey {
  state: SeatState;
}

/**
 * Of two changes to one seat in `changes`, the later one counts. A seat that has been observed
 * after `observedAt` (default: now) keeps its state.
 */
export async function applyShopSeatChanges(
  database: Database,
  changes: readonly ShopSeatChange[],
  observedAt?: Date,
): Promise<void> {
  if (changes.length === 0) return;
  // Rows are written in key order to prevent deadlocks.
  await sql`
    insert into shop_seat_states (time_slot_id, seat_guid, state, observed_at)
    select distinct on (time_slot_id, seat_guid)
      time_slot_id, seat_guid, state, coalesce(${observedAt ?? null}::timestamptz, clock_timestamp())
    from unnest(
      ${changes.map((change) => change.timeSlotId)}::uuid[],
      ${changes.map((change) => change.seatGuid)}::text[],
      ${changes.map((change) => change.state)}::text[]
    ) with ordinality as change (time_slot_id, seat_guid, state, position)
    order by time_slot_id, seat_guid, position desc
    on conflict (time_slot_id, seat_guid) do update
      set state = excluded.state, observed_at = excluded.observed_at
      where shop_seat_states.observed_at <= excluded.observed_at`.execute(database);
}

/** Records that the shop has refused these seats, so that every register sees them as sold. */
export async function markSeatsTakenInShop(
  database: Database,
  organisationId: string,
  seatIds: readonly string[],
): Promise<void> {
  const seats = await resolveSeats(database, organisationId, seatIds);
  await applyShopSeatChanges(
    database,
    [...seats.values()].map((seat) => ({ ...seat, state: 'sold' })),
  );
}
