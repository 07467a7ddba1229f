/** The shop's API does not enforce an item's limits, and a minimum is what defines a group price. */
import type { OrderLimit } from './api/catalogue';

export interface OrderLimitViolation {
  kind: 'below_minimum' | 'above_maximum';
  limitCount: number;
  /** The first ticket of the item. */
  ticketIndex: number;
}

/** `ticketLimits` has one element per ticket of an order: the limit of its price category. */
export function findOrderLimitViolation(
  ticketLimits: readonly (OrderLimit | null | undefined)[],
): OrderLimitViolation | null {
  const countsByItemId = new Map<number, number>();
  for (const limit of ticketLimits) {
    if (limit) countsByItemId.set(limit.itemId, (countsByItemId.get(limit.itemId) ?? 0) + 1);
  }
  for (const [ticketIndex, limit] of ticketLimits.entries()) {
    if (!limit) continue;
    const { itemId, minCount, maxCount } = limit;
    const ticketCount = countsByItemId.get(itemId) ?? 0;
    if (minCount !== null && ticketCount < minCount) {
      return { kind: 'below_minimum', limitCount: minCount, ticketIndex };
    }
    if (maxCount !== null && ticketCount > maxCount) {
      return { kind: 'above_maximum', limitCount: maxCount, ticketIndex };
    }
  }
  return null;
}
