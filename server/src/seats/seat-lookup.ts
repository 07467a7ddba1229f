import { parseSeatId } from '@/domain/seating/seat-id';
import { lockInTransaction } from '../database/advisory-locks';
import type { Database, DatabaseTransaction } from '../database/schema';
import type { SeatKey } from './tables';

export interface ResolvedSeat extends SeatKey {
  categoryName: string;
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
  const seats = new Map<string, ResolvedSeat>();
  if (references.length === 0) return seats;

  const rows = await database
    .selectFrom('planSeats')
    .select(['planVersion', 'seatIndex', 'seatGuid', 'categoryName'])
    .where('organisationId', '=', organisationId)
    .where('planVersion', 'in', [...new Set(references.map(({ planVersion }) => planVersion))])
    .where(
      'seatIndex',
      'in',
      references.map(({ seatIndex }) => seatIndex),
    )
    .execute();
  for (const { seatId, timeSlotId, planVersion, seatIndex } of references) {
    const row = rows.find((r) => r.planVersion === planVersion && r.seatIndex === seatIndex);
    if (row)
      seats.set(seatId, { timeSlotId, seatGuid: row.seatGuid, categoryName: row.categoryName });
  }
  return seats;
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
