/** A hold keeps a seat for one register. The database decides between registers, then the shop. */
import { sql } from 'kysely';
import { ApiError } from '@/domain/api/errors';
import { SEAT_HOLD_DURATION_MS } from '@/domain/seating/seat-states';
import type { ServerContext } from '../context';
import type { Database, DatabaseTransaction } from '../database/schema';
import { getTimeFromNow } from '../database/time';
import { isShopError, type ShopError } from '../shop/errors';
import { syncShopOrder } from '../shop-orders/sync';
import { createSeatTakenError } from './claims';
import { matchSeats } from './seat-key';
import { lockSeats, type ResolvedSeat, resolveSeats } from './seat-lookup';
import { assertSeatsOnSale } from './seat-offers';
import { createShopHold, removeReleasedHolds } from './shop-holds';
import { applyShopSeatChanges } from './shop-seat-states';

export interface SeatRequest {
  organisationId: string;
  registerId: string;
  seatId: string;
}

interface HoldRequest extends SeatRequest {
  priceCategoryId: string;
}

interface NewHold {
  id: string;
  expiresAt: Date;
  /** Aborted or cancelled orders, which can still occupy the seat in the shop. */
  releasedOrderIds: string[];
}

async function getSeat(
  database: Database,
  { organisationId, seatId }: SeatRequest,
): Promise<ResolvedSeat> {
  const seat = (await resolveSeats(database, organisationId, [seatId])).get(seatId);
  if (!seat) throw new ApiError('not_found', `No seat has the id ${seatId}`);
  return seat;
}

async function insertHold(
  transaction: DatabaseTransaction,
  seat: ResolvedSeat,
  { organisationId, registerId, seatId, priceCategoryId }: HoldRequest,
): Promise<NewHold> {
  const isSeat = matchSeats([seat]);
  await lockSeats(transaction, [seat]);
  const claims = await transaction
    .selectFrom('seatClaims')
    .select(['orderId', 'releasedAt'])
    .where(isSeat)
    .execute();
  const replacedHolds = await transaction
    .updateTable('seatHolds')
    .set({ releasedAt: sql`now()` })
    .where(isSeat)
    .where('releasedAt', 'is', null)
    .returning(sql<boolean>`register_id = ${registerId} or expires_at <= now()`.as('isReplaceable'))
    .execute();
  if (
    claims.some((claim) => !claim.releasedAt) ||
    replacedHolds.some((hold) => !hold.isReplaceable)
  ) {
    throw createSeatTakenError([seatId]);
  }
  const hold = await transaction
    .insertInto('seatHolds')
    .values({
      organisationId,
      registerId,
      priceCategoryId,
      timeSlotId: seat.timeSlotId,
      seatGuid: seat.seatGuid,
      expiresAt: getTimeFromNow(SEAT_HOLD_DURATION_MS),
    })
    .returning(['id', 'expiresAt'])
    .executeTakeFirstOrThrow();
  return { ...hold, releasedOrderIds: claims.map((claim) => claim.orderId) };
}

function toHoldError(error: ShopError, seatId: string): ApiError {
  if (error.kind === 'seat_taken') return createSeatTakenError([seatId]);
  if (error.kind === 'quota_exceeded') return new ApiError('seat_category_sold_out', error.message);
  return new ApiError(
    error.isTransient ? 'seat_hold_unavailable' : 'seat_not_on_sale',
    error.message,
  );
}

/** Returns when the hold expires. */
export async function holdSeat(context: ServerContext, request: HoldRequest): Promise<Date> {
  const { database } = context;
  const { seatId, priceCategoryId } = request;
  const seat = await getSeat(database, request);
  assertSeatsOnSale([{ ...seat, priceCategoryId }]);

  const hold = await database
    .transaction()
    .execute((transaction) => insertHold(transaction, seat, request));
  try {
    await removeReleasedHolds(context, seat);
    for (const orderId of hold.releasedOrderIds) await syncShopOrder(context, orderId);
    await createShopHold(context, hold.id);
  } catch (error) {
    // Without an answer the position may exist, and `sweepHolds` removes it.
    const isRefused = isShopError(error) && !error.isTransient;
    await database
      .updateTable('seatHolds')
      .set({ releasedAt: sql`now()`, removedFromShopAt: isRefused ? sql`now()` : null })
      .where('id', '=', hold.id)
      .execute();
    if (isShopError(error, 'seat_taken'))
      await applyShopSeatChanges(database, [{ ...seat, state: 'sold' }]);
    throw isShopError(error) ? toHoldError(error, seatId) : error;
  }
  await applyShopSeatChanges(database, [{ ...seat, state: 'free' }]);
  return hold.expiresAt;
}

export async function releaseHold(context: ServerContext, request: SeatRequest): Promise<void> {
  const seat = await getSeat(context.database, request);
  await context.database
    .updateTable('seatHolds')
    .set({ releasedAt: sql`now()` })
    .where(matchSeats([seat]))
    .where('registerId', '=', request.registerId)
    .where('releasedAt', 'is', null)
    .execute();
  try {
    await removeReleasedHolds(context, seat);
  } catch (error) {
    if (!isShopError(error)) throw error;
    context.logger.warn({ err: error, seatId: request.seatId }, 'Release has not reached the shop');
  }
}
