/** A claim ties a seat to an order, from the moment it is opened until its abort or cancellation. */
import { sql } from 'kysely';
import { ApiError } from '@/domain/api/errors';
import type { Database, DatabaseTransaction } from '../database/schema';
import { isSameSeat, matchSeats } from './seat-key';
import { lockSeats, resolveSeats } from './seat-lookup';
import { assertSeatsOnSale } from './seat-offers';
import { applyShopSeatChanges } from './shop-seat-states';

export interface SeatClaimRequest {
  organisationId: string;
  registerId: string;
  orderId: string;
  tickets: readonly {
    id: string;
    timeSlotId: string;
    priceCategoryId: string;
    seatId: string | null;
  }[];
  /** For a paid order: a conflict is reported in `conflictingSeatIds` and not thrown. */
  isForced: boolean;
}

export interface SeatClaimResult {
  seatGuidsByTicketId: Record<string, string>;
  /** For the shop order's `consume_carts`. */
  shopCartIds: string[];
  conflictingSeatIds: string[];
}

export function createSeatTakenError(seatIds: readonly string[]): ApiError {
  return new ApiError('seat_taken', `Seats ${seatIds.join(', ')} are not available`, { seatIds });
}

export function getShopCartId(holdId: string): string {
  return `${holdId}@api`;
}

/** Idempotent by `orderId`. Runs no query for an order without seats. */
export async function claimSeats(
  transaction: DatabaseTransaction,
  { organisationId, registerId, orderId, tickets, isForced }: SeatClaimRequest,
): Promise<SeatClaimResult> {
  const seatIds = tickets.flatMap(({ seatId }) => seatId ?? []);
  if (seatIds.length === 0) {
    return { seatGuidsByTicketId: {}, shopCartIds: [], conflictingSeatIds: [] };
  }

  const seatsById = await resolveSeats(transaction, organisationId, seatIds);
  const claims = tickets.flatMap(({ id, timeSlotId, priceCategoryId, seatId }) => {
    const seat = seatId === null ? undefined : seatsById.get(seatId);
    return seat?.timeSlotId === timeSlotId ? [{ ...seat, priceCategoryId, ticketId: id }] : [];
  });
  if (!isForced) assertSeatsOnSale(claims);
  await lockSeats(transaction, claims);
  const otherClaims = await transaction
    .selectFrom('seatClaims')
    .select(['timeSlotId', 'seatGuid'])
    .where(matchSeats(claims))
    .where('releasedAt', 'is', null)
    .where('orderId', '!=', orderId)
    .execute();
  const holds = await transaction
    .selectFrom('seatHolds')
    .select(['id', 'timeSlotId', 'seatGuid', 'registerId', 'releasedAt'])
    .where(matchSeats(claims))
    .where('expiresAt', '>', sql<Date>`now()`)
    .execute();
  const otherHolds = holds.filter((hold) => hold.registerId !== registerId && !hold.releasedAt);

  const conflictingSeatIds = [...new Set(seatIds)].filter((seatId) => {
    const claim = claims.find((candidate) => candidate.seatId === seatId);
    if (!claim) return true;
    return [...otherClaims, ...otherHolds, ...claims].some(
      (other) => other !== claim && isSameSeat(other, claim),
    );
  });
  if (conflictingSeatIds.length > 0 && !isForced) throw createSeatTakenError(conflictingSeatIds);

  if (claims.length > 0) {
    await transaction
      .insertInto('seatClaims')
      .values(
        claims.map(({ ticketId, timeSlotId, seatGuid }) => ({
          orderId,
          ticketId,
          timeSlotId,
          seatGuid,
        })),
      )
      .onConflict((conflict) =>
        conflict.columns(['orderId', 'ticketId']).doUpdateSet({ releasedAt: null }),
      )
      .execute();
  }
  return {
    seatGuidsByTicketId: Object.fromEntries(
      claims.map((claim) => [claim.ticketId, claim.seatGuid]),
    ),
    // A released hold is consumed too, because its cart position can still be in the shop.
    shopCartIds: holds
      .filter((hold) => !otherHolds.includes(hold))
      .map(({ id }) => getShopCartId(id)),
    conflictingSeatIds,
  };
}

/** For an order that the shop refused or never received: the register keeps its holds. */
export async function withdrawSeatClaims(database: Database, orderId: string): Promise<void> {
  await database.deleteFrom('seatClaims').where('orderId', '=', orderId).execute();
}

/** For an abort or a cancellation. Without `ticketIds` it frees every seat of the order. */
export async function releaseSeats(
  transaction: DatabaseTransaction,
  orderId: string,
  ticketIds?: readonly string[],
): Promise<void> {
  const seats = await transaction
    .updateTable('seatClaims')
    .set({ releasedAt: sql`now()` })
    .where('orderId', '=', orderId)
    .where('releasedAt', 'is', null)
    .$if(ticketIds !== undefined, (query) =>
      query.where(sql<boolean>`ticket_id = any(${ticketIds}::uuid[])`),
    )
    .returning(['timeSlotId', 'seatGuid'])
    .execute();
  if (seats.length === 0) return;

  await transaction
    .updateTable('seatHolds')
    .set({ releasedAt: sql`now()` })
    .where(matchSeats(seats))
    .where('releasedAt', 'is', null)
    .execute();
  await applyShopSeatChanges(
    transaction,
    seats.map((seat) => ({ ...seat, state: 'free' })),
  );
}
