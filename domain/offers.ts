/** The app and the server resolve a price with the same rule. */
import type { OfferTerms, TimeSlot } from './api/catalogue';

interface SlotPrice {
  priceCents: number;
  requiresSeat: boolean;
}

/**
 * Returns what `priceCategory` costs in `timeSlot`, or null if it is not sold there at `nowMs`.
 * Capacity and the end of the slot are separate checks.
 */
export function getOffer(
  priceCategory: OfferTerms & { id: string },
  timeSlot: Pick<TimeSlot, 'offerOverrides' | 'seatCategories'>,
  nowMs: number,
): SlotPrice | null {
  const override = timeSlot.offerOverrides[priceCategory.id];
  if (override === null) return null;
  const { priceCents, availableFrom, availableUntil } = override ?? priceCategory;
  if (availableFrom !== null && nowMs < Date.parse(availableFrom)) return null;
  if (availableUntil !== null && nowMs > Date.parse(availableUntil)) return null;
  const requiresSeat = Object.values(timeSlot.seatCategories).some((priceCategoryIds) =>
    priceCategoryIds.includes(priceCategory.id),
  );
  return { priceCents, requiresSeat };
}
