import { type RawBuilder, sql } from 'kysely';
import type { SeatKey } from './tables';

export function isSameSeat(first: SeatKey, second: SeatKey): boolean {
  return first.timeSlotId === second.timeSlotId && first.seatGuid === second.seatGuid;
}

/** A condition for a table with the columns of `SeatKey`. */
export function matchSeats(seats: readonly SeatKey[]): RawBuilder<boolean> {
  const timeSlotIds = seats.map((seat) => seat.timeSlotId);
  const seatGuids = seats.map((seat) => seat.seatGuid);
  return sql`(time_slot_id, seat_guid) in (select * from unnest(${timeSlotIds}::uuid[], ${seatGuids}::text[]))`;
}
