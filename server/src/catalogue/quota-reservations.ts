/**
 * Availability is the shop's number minus our changes that it does not include yet. A change is
 * recorded here, marked once the shop has it, and dropped by the next read of that quota.
 */
import { type QueryCreator, sql, type UpdateQueryBuilder, type UpdateResult } from 'kysely';
import type { Database, DatabaseTransaction, Tables } from '../database/schema';

export interface QuotaDemand {
  timeSlotId: string;
  priceCategoryId: string;
}

/** One statement, so that the row locks are not held for an extra round trip. */
async function changeReservedCounts(
  transaction: DatabaseTransaction,
  orderId: string,
  tickets: readonly QuotaDemand[],
  { sign, isForced }: { sign: 1 | -1; isForced: boolean },
): Promise<boolean> {
  // Quotas are locked in id order to prevent deadlocks. Unlimited quotas need no lock.
  const { rows } = await sql<{ isSufficient: boolean }>`
    with demand as (
      select quotas.id, count(*) * ${sign}::integer as ticket_count
      from unnest(
        ${tickets.map((ticket) => ticket.timeSlotId)}::uuid[],
        ${tickets.map((ticket) => ticket.priceCategoryId)}::uuid[]
      ) as ticket (time_slot_id, price_category_id)
      join quotas on quotas.time_slot_id = ticket.time_slot_id
        and ticket.price_category_id = any (quotas.price_category_ids)
      where not quotas.is_withdrawn and quotas.shop_available_count is not null
      group by quotas.id
    ), locked as materialized (
      select id, ticket_count, shop_available_count - reserved_count >= ticket_count as is_sufficient
      from quotas join demand using (id)
      order by id
      for no key update of quotas
    ), outcome as (
      select coalesce(bool_and(is_sufficient), true) as is_sufficient from locked
    ), reservation as (
      insert into quota_reservations (order_id, quota_id, ticket_count)
      select ${orderId}, id, ticket_count from locked, outcome
      where outcome.is_sufficient or ${isForced}
      returning quota_id, ticket_count
    ), updated as (
      update quotas set reserved_count = reserved_count + ticket_count
      from reservation where quotas.id = quota_id
    )
    select is_sufficient from outcome`.execute(transaction);
  return rows[0]?.isSufficient === true;
}

/**
 * Returns whether every quota had room for `tickets`. If not, nothing is reserved unless `isForced`.
 * The caller has checked that the time slots belong to its organisation. The quotas stay locked
 * until `transaction` ends.
 */
export function reserveQuotas(
  transaction: DatabaseTransaction,
  orderId: string,
  tickets: readonly QuotaDemand[],
  { isForced }: { isForced: boolean },
): Promise<boolean> {
  return changeReservedCounts(transaction, orderId, tickets, { sign: 1, isForced });
}

/** Reverses `reserveQuotas` for `tickets`, which may be a part of the order. Not idempotent. */
export async function releaseQuotas(
  transaction: DatabaseTransaction,
  orderId: string,
  tickets: readonly QuotaDemand[],
): Promise<void> {
  await changeReservedCounts(transaction, orderId, tickets, { sign: -1, isForced: true });
}

/**
 * Builds the update that marks the order's changes as included. Run it whenever the shop has
 * reached our state of the order: created, expired or cancelled.
 */
export function buildQuotaInclusion(
  creator: QueryCreator<Tables>,
  orderId: string,
): UpdateQueryBuilder<Tables, 'quotaReservations', 'quotaReservations', UpdateResult> {
  return creator
    .updateTable('quotaReservations')
    .set({ includedAt: sql`clock_timestamp()` })
    .where('orderId', '=', orderId)
    .where('includedAt', 'is', null);
}

/** Whether a quota of the order has fewer than `ticketCount` tickets left. */
export async function hasFewerTicketsLeft(
  database: Database,
  orderId: string,
  ticketCount: number,
): Promise<boolean> {
  const quota = await database
    .selectFrom('quotaReservations')
    .innerJoin('quotas', 'quotas.id', 'quotaId')
    .select('quotaId')
    .where('orderId', '=', orderId)
    .where(sql`shop_available_count - reserved_count`, '<', ticketCount)
    .executeTakeFirst();
  return quota !== undefined;
}
