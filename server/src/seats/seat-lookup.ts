import { sql } from 'kysely';
import { parseSeatId } from '@/domain/seating/seat-id';
import { lockInTransaction } from '../database/advisory-locks';
import type { Database, DatabaseTransaction } from '../database/schema';
import type { SeatKey } from './tables';

export interface ResolvedSeat extends SeatKey {
  seatId: string;
  planVersion: string;
  /** Of the plan that the slot has now. Null if it no longer has one. */
  layoutHash: string | null;
  /** The price categories in which the slot sells the seat's category. */
  priceCategoryIds: string[];
}

/** Returns the seats by seat id. An id that names no seat of the organisation has no entry. */
export async function resolveSeats(
  database: Database,
  organisationId: string,
  seatIds: readonly string[],
): Promise<Map<string, ResolvedSeat>> {
  const references = seatIds.flatMap((seatId) => {
    const reference = parseSeatId(seatId);
    return reference ? [{ seatId, ...reference }] : [];
  });
  const { rows } = await sql<ResolvedSeat>`
    select reference."seatId", slot.id as time_slot_id, seat.seat_guid, seat.plan_version,
      plan.layout_hash,
      coalesce(slot.seat_categories -> seat.category_name, '[]') as price_category_ids
    from json_to_recordset(${JSON.stringify(references)})
      as reference ("seatId" text, "timeSlotId" uuid, "planVersion" text, "seatIndex" integer)
    join time_slots slot on slot.id = reference."timeSlotId"
    left join seating_plans plan on plan.id = slot.seating_plan_id
    join plan_seats seat
      on (seat.organisation_id, seat.plan_version, seat.seat_index)
        = (slot.organisation_id, reference."planVersion", reference."seatIndex")
    where slot.organisation_id = ${organisationId}`.execute(database);
  return new Map(rows.map((seat) => [seat.seatId, seat]));
}

/** Serialises holds and claims per time slot. Locks in id order to prevent deadlocks. */
export async function lockSeats(
  transaction: DatabaseTransaction,
  seats: readonly SeatKey[],
): Promise<void> {
  for (const timeSlotId of [...new Set(seats.map((seat) => seat.timeSlotId))].sort()) {
    await lockInTransaction(transaction, `seats:${timeSlotId}`);
  }
}
