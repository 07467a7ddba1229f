import { createSelector } from '@reduxjs/toolkit';
import { selectEvents } from '@/core/catalogue/selectors';
import { listCartTickets } from '@/domain/cart';
import { findOrderLimitViolation, type OrderLimitViolation } from '@/domain/order-limits';
import { selectCartLines } from './selectors';

/** Reads the limits from the catalogue, so a limit also applies to lines that were added before it. */
export const selectOrderLimitViolation = createSelector(
  [selectCartLines, selectEvents],
  (lines, events): (OrderLimitViolation & { categoryName: string }) | null => {
    const categories = events.find(({ id }) => id === lines[0]?.offer.eventId)?.priceCategories;
    const offers = listCartTickets(lines).map(({ offer }) => offer);
    const violation = findOrderLimitViolation(
      offers.map((offer) => categories?.find(({ id }) => id === offer.priceCategoryId)?.orderLimit),
    );
    return (
      violation && { ...violation, categoryName: offers[violation.ticketIndex]?.categoryName ?? '' }
    );
  },
);
