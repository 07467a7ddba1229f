import { ApiError } from '@/domain/api/errors';
import { calculatePlanVersion } from './plan-versions';
import type { ResolvedSeat } from './seat-lookup';

interface PricedSeat extends ResolvedSeat {
  priceCategoryId: string;
}

function isPlanOutdated({ planVersion, layoutHash }: PricedSeat): boolean {
  return layoutHash === null || planVersion !== calculatePlanVersion(layoutHash);
}

function hasWrongCategory({ priceCategoryId, priceCategoryIds }: PricedSeat): boolean {
  return !priceCategoryIds.includes(priceCategoryId);
}

/**
 * The shop does not check that an item belongs to its seat. After an edit of the plan, a seat of
 * the earlier version can have another label or category, or no longer exist.
 */
export function assertSeatsOnSale(seats: readonly PricedSeat[]): void {
  const outdatedSeatIds = seats.filter(isPlanOutdated).map(({ seatId }) => seatId);
  if (outdatedSeatIds.length > 0) {
    const message = `Seats ${outdatedSeatIds.join(', ')} belong to an earlier plan version`;
    throw new ApiError('seat_plan_changed', message, { seatIds: outdatedSeatIds });
  }
  const mispricedSeatIds = seats.filter(hasWrongCategory).map(({ seatId }) => seatId);
  if (mispricedSeatIds.length > 0) {
    const message = `Seats ${mispricedSeatIds.join(', ')} are not sold in their priceCategoryId`;
    throw new ApiError('seat_not_on_sale', message, { seatIds: mispricedSeatIds });
  }
}
