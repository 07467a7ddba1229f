import type { CatalogueEvent, Quota, TimeSlot } from './api/catalogue';
import type { Offer } from './cart';
import type { Language } from './language';
import { getOffer } from './offers';

export interface SlotOffer extends Offer {
  description: string;
  requiresSeat: boolean;
  /** The category's index within its event, which selects its colour. */
  categoryIndex: number;
}

/** What `timeSlot` sells at `nowMs`, in the shop's order. Sold-out categories are included. */
export function listOffers(
  event: CatalogueEvent,
  timeSlot: TimeSlot,
  quotas: readonly Quota[],
  { language, nowMs }: { language: Language; nowMs: number },
): SlotOffer[] {
  return event.priceCategories.flatMap((category, categoryIndex) => {
    const terms = getOffer(category, timeSlot, nowMs);
    const hasQuota = quotas.some(({ priceCategoryIds }) => priceCategoryIds.includes(category.id));
    if (!terms || !hasQuota) return [];
    return {
      ...terms,
      eventId: event.id,
      eventTitle: event.title[language],
      venue: event.venue[language],
      timeSlotId: timeSlot.id,
      slotStartsAt: timeSlot.startsAt,
      priceCategoryId: category.id,
      categoryName: category.name[language],
      description: category.description[language],
      categoryIndex,
      vatRatePercent: category.vatRatePercent,
      requiresName: category.requiresName,
    };
  });
}
