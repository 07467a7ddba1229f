import type { Quota } from './api/catalogue';
import { getOfferId, type OfferReference } from './cart';

/** By offer id: tickets that the quotas do not include yet. */
export type TicketCounts = Readonly<Record<string, number>>;

/** Both values are `Infinity` for a slot without a limit. */
export interface SlotCapacity {
  availableCount: number;
  size: number;
}

const LOW_FRACTION = 0.1;

/** Returns `counts` with `tickets` added. Seats are left out: their holds are already subtracted. */
export function addTicketCounts(
  counts: TicketCounts,
  tickets: readonly (OfferReference & { seatId: string | null })[],
): TicketCounts {
  const sums = { ...counts };
  for (const ticket of tickets) {
    const offerId = getOfferId(ticket);
    if (ticket.seatId === null) sums[offerId] = (sums[offerId] ?? 0) + 1;
  }
  return sums;
}

/** Negative if `takenCounts` exceed what the quota has left. */
function calculateRemainder(quota: Quota, takenCounts: readonly TicketCounts[]): number {
  let remainder = quota.availableCount ?? Infinity;
  for (const priceCategoryId of quota.priceCategoryIds) {
    const offerId = getOfferId({ timeSlotId: quota.timeSlotId, priceCategoryId });
    for (const counts of takenCounts) remainder -= counts[offerId] ?? 0;
  }
  return remainder;
}

/**
 * How many more tickets of `priceCategoryId` fit into one slot's `quotas`: `Infinity` without a
 * limit, and negative if `takenCounts` already exceed a quota.
 */
export function calculateAvailableCount(
  quotas: readonly Quota[],
  priceCategoryId: string,
  takenCounts: readonly TicketCounts[],
): number {
  const remainders = quotas
    .filter(({ priceCategoryIds }) => priceCategoryIds.includes(priceCategoryId))
    .map((quota) => calculateRemainder(quota, takenCounts));
  return remainders.length === 0 ? 0 : Math.min(...remainders);
}

/** Fills each limited category in turn, so that shared and nested quotas count once. */
function sumLimits(quotas: readonly Quota[], getLimit: (quota: Quota) => number): number {
  const limits = quotas
    .filter(({ size }) => size !== null)
    .map((quota) => ({ ids: quota.priceCategoryIds, remainder: Math.max(0, getLimit(quota)) }));
  if (limits.length === 0) return quotas.length === 0 ? 0 : Infinity;
  let ticketCount = 0;
  for (const priceCategoryId of new Set(limits.flatMap(({ ids }) => ids))) {
    const coveringLimits = limits.filter(({ ids }) => ids.includes(priceCategoryId));
    const categoryCount = Math.min(...coveringLimits.map(({ remainder }) => remainder));
    if (categoryCount === Infinity) return Infinity;
    for (const limit of coveringLimits) limit.remainder -= categoryCount;
    ticketCount += categoryCount;
  }
  return ticketCount;
}

/** The tickets of all categories that one slot's `quotas` allow together. */
export function calculateSlotCapacity(
  quotas: readonly Quota[],
  takenCounts: readonly TicketCounts[],
): SlotCapacity {
  return {
    availableCount: sumLimits(quotas, (quota) => calculateRemainder(quota, takenCounts)),
    size: sumLimits(quotas, ({ size }) => size ?? Infinity),
  };
}

export function isCapacityLow({ availableCount, size }: SlotCapacity): boolean {
  return Number.isFinite(size) && availableCount <= size * LOW_FRACTION;
}
