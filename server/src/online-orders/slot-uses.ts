/** The time slots and seats that the shop's orders take or free. */
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import { applyShopSeatChanges, type ShopSeatChange } from '../seats/shop-seat-states';
import type { ShopOrder } from '../shop/order-schemas';
import { getEventId, getTimeSlotId } from '../shop/shop-ids';

export interface SlotUse {
  timeSlotId: string;
  seatGuid: string | null;
  isTaken: boolean;
}

export function listSlotUses(organisationId: string, order: ShopOrder): SlotUse[] {
  const eventId = getEventId(organisationId, order.event);
  return order.positions.map((position) => ({
    timeSlotId: getTimeSlotId(eventId, position.subevent),
    seatGuid: position.seat?.seat_guid ?? null,
    isTaken: !position.canceled && (order.status === 'n' || order.status === 'p'),
  }));
}

/** A seat that one order freed and another took is sold, whichever order is older. */
export async function storeSeatChanges(
  database: Database,
  uses: readonly SlotUse[],
  observedAt: Date,
): Promise<void> {
  const changes = uses.flatMap(({ timeSlotId, seatGuid, isTaken }): ShopSeatChange[] =>
    seatGuid === null ? [] : [{ timeSlotId, seatGuid, state: isTaken ? 'sold' : 'free' }],
  );
  if (changes.length === 0) return;
  const { rows } = await sql<{ id: string }>`
    select id from time_slots
    where id = any (${changes.map((change) => change.timeSlotId)}::uuid[]) and ends_at > now()
  `.execute(database);
  const currentSlotIds = new Set(rows.map((row) => row.id));
  const currentChanges = changes.filter((change) => currentSlotIds.has(change.timeSlotId));
  const freesThenSales = ['free', 'sold'].flatMap((state) =>
    currentChanges.filter((change) => change.state === state),
  );
  await applyShopSeatChanges(database, freesThenSales, observedAt);
}
