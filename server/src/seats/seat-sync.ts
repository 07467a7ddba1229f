/** Reads seat states from the shop. Polls trigger it, so only plans open on a register cost requests. */
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { SeatState } from '@/domain/seating/seat-states';
import type { ServerContext } from '../context';
import type { Database } from '../database/schema';
import { getTimeFromNow } from '../database/time';
import type { ShopSeat } from '../shop/catalogue-schemas';
import { getShopClient } from '../shop/connection';
import { isShopError } from '../shop/errors';
import type { SeatedSlot } from './seated-slot';
import { applyShopSeatChanges } from './shop-seat-states';

const MIN_SYNC_INTERVAL_MS = 10_000;
// The shop lists 50 seats a page, so one plan uses at most 120 of its 360 requests a minute.
const SYNC_INTERVAL_PER_SEAT_MS = 10;
const BLOCKED_SEATS_INTERVAL_MS = 60_000;
const MAX_POLL_DELAY_MS = 1500;

interface SyncRun {
  /** By the database's clock, like every `observed_at`. */
  startedAt: Date;
  blockedSeatsReadAt: Date | null;
}

function getShopSeatState(seat: ShopSeat, ownPositionIds: Set<number | null>): SeatState {
  if (seat.orderposition !== null) return 'sold';
  if (seat.blocked || seat.voucher !== null || seat.product === null) return 'blocked';
  return seat.cartposition === null || ownPositionIds.has(seat.cartposition) ? 'free' : 'held';
}

async function storeShopSeats(
  database: Database,
  timeSlotId: string,
  shopSeats: ShopSeat[],
  { startedAt, includesBlocked }: { startedAt: Date; includesBlocked: boolean },
): Promise<void> {
  const holds = await database
    .selectFrom('seatHolds')
    .select('shopPositionId')
    .where('timeSlotId', '=', timeSlotId)
    .execute();
  const storedSeats = await database
    .selectFrom('shopSeatStates')
    .select(['seatGuid', 'state'])
    .where('timeSlotId', '=', timeSlotId)
    .where('state', '!=', 'free')
    .execute();
  const ownPositionIds = new Set(holds.map((hold) => hold.shopPositionId));
  const storedStates = new Map(storedSeats.map(({ seatGuid, state }) => [seatGuid, state]));

  const states = new Map<string, SeatState>();
  for (const { seatGuid, state } of storedSeats) {
    if (includesBlocked || state !== 'blocked') states.set(seatGuid, 'free');
  }
  for (const seat of shopSeats) states.set(seat.seat_guid, getShopSeatState(seat, ownPositionIds));

  const changes = [...states]
    .filter(([seatGuid, state]) => state !== (storedStates.get(seatGuid) ?? 'free'))
    .map(([seatGuid, state]) => ({ timeSlotId, seatGuid, state }));
  await applyShopSeatChanges(database, changes, startedAt);
}

async function syncSeats(context: ServerContext, slot: SeatedSlot, run: SyncRun): Promise<void> {
  const { database, backgroundWork, logger } = context;
  const { id, organisationId, shopSlug, shopSubeventId } = slot;
  const { startedAt, blockedSeatsReadAt } = run;
  const includesBlocked =
    startedAt.getTime() - (blockedSeatsReadAt?.getTime() ?? 0) >= BLOCKED_SEATS_INTERVAL_MS;
  const update = database.updateTable('seatSyncs').where('timeSlotId', '=', id);
  try {
    const shop = await getShopClient(context, organisationId, {
      rateLimitWaitSignal: backgroundWork.shutdownSignal,
    });
    const shopSeats = [
      ...(includesBlocked
        ? await shop.listSeats(shopSlug, shopSubeventId, { isBlocked: true })
        : []),
      ...(await shop.listSeats(shopSlug, shopSubeventId, { isAvailable: false })),
    ];
    await storeShopSeats(database, id, shopSeats, { startedAt, includesBlocked });
    const intervalMs = Math.max(MIN_SYNC_INTERVAL_MS, shopSeats.length * SYNC_INTERVAL_PER_SEAT_MS);
    await update
      .set({
        isInSync: true,
        dueAt: getTimeFromNow(intervalMs),
        blockedSeatsReadAt: includesBlocked ? startedAt : blockedSeatsReadAt,
      })
      .execute();
  } catch (error) {
    if (!isShopError(error)) throw error;
    logger.warn({ err: error, timeSlotId: id }, 'Seat sync failed');
    await update.set({ isInSync: false }).execute();
  }
}

/**
 * Starts a sync if one is due and waits briefly for it, so that a plan usually opens with fresh
 * states. Returns whether the latest finished sync has succeeded.
 */
export async function syncSeatsIfDue(context: ServerContext, slot: SeatedSlot): Promise<boolean> {
  const { database, backgroundWork, advisoryLocks } = context;
  const dueAt = getTimeFromNow(MIN_SYNC_INTERVAL_MS);
  const run = await database
    .insertInto('seatSyncs')
    .values({ timeSlotId: slot.id, dueAt })
    .onConflict((conflict) =>
      conflict
        .column('timeSlotId')
        .doUpdateSet({ dueAt })
        .where('seatSyncs.dueAt', '<=', sql<Date>`now()`),
    )
    .returning(['blockedSeatsReadAt', sql<Date>`now()`.as('startedAt')])
    .executeTakeFirst();
  if (run) {
    const sync = backgroundWork.start('seat sync', () =>
      advisoryLocks.tryWithLock(`seat-sync:${slot.id}`, () => syncSeats(context, slot, run)),
    );
    await Promise.race([sync, sleep(MAX_POLL_DELAY_MS, undefined, { ref: false })]);
  }
  const { isInSync } = await database
    .selectFrom('seatSyncs')
    .select('isInSync')
    .where('timeSlotId', '=', slot.id)
    .executeTakeFirstOrThrow();
  return isInSync;
}
