import { createSelector } from '@reduxjs/toolkit';
import { selectCartLines } from '@/core/cart/selectors';
import { selectOffers, selectTimeSlot } from '@/core/catalogue/selectors';
import type { RootState } from '@/core/thunk';
import type { ApiFailure } from '@/domain/api/errors';
import type { CartLine, CartSeat } from '@/domain/cart';
import type { SlotOffer } from '@/domain/cart-offers';
import type { Language } from '@/domain/language';
import { type PlanSeat, type PreparedPlan, preparePlan } from '@/domain/seating/prepared-plan';
import { parseSeatId } from '@/domain/seating/seat-id';
import type { SeatNotice, SlotSeats } from './slice';

export type SeatLine = CartLine & { seat: CartSeat };

export const selectCartSeatLines = createSelector(selectCartLines, (lines) =>
  lines.filter((line): line is SeatLine => line.seat !== null),
);

export function selectHasPendingHold(state: RootState): boolean {
  return selectCartSeatLines(state).some(({ seat }) => seat.holdExpiresAt === null);
}

/** In server time. Null if the cart has no confirmed hold. */
export function selectFirstHoldExpiryMs(state: RootState): number | null {
  const times = selectCartSeatLines(state).flatMap(({ seat }) => seat.holdExpiresAt ?? []);
  return times.length > 0 ? Math.min(...times.map(Date.parse)) : null;
}

export function selectSlotSeats({ seats }: RootState, timeSlotId: string): SlotSeats | null {
  return seats.slotSeats?.timeSlotId === timeSlotId ? seats.slotSeats : null;
}

export const selectPreparedPlan = createSelector(
  (state: RootState, timeSlotId: string) => selectSlotSeats(state, timeSlotId)?.plan,
  (plan): PreparedPlan | null => (plan ? preparePlan(plan) : null),
);

export function selectSeatLoadFailure(state: RootState): ApiFailure | null {
  return state.seats.loadFailure;
}

export function selectIsSeatPlanStale({ seats }: RootState): boolean {
  return !seats.isShopInSync || seats.loadFailure !== null;
}

export function selectSeatNotice(state: RootState): SeatNotice | undefined {
  return state.seats.notices[0];
}

export function selectPriceChoiceLine(state: RootState): SeatLine | undefined {
  return selectCartSeatLines(state).find(({ id }) => id === state.seats.priceChoiceLineId);
}

/** The prices at which the seat of `line` is sold: those of its category in the plan. */
export function selectAlternativeOffers(
  state: RootState,
  { offer }: CartLine,
  language: Language,
  nowMs: number,
): SlotOffer[] {
  const seatCategories = selectTimeSlot(state, offer.timeSlotId)?.seatCategories ?? {};
  const ids = Object.values(seatCategories).find((list) => list.includes(offer.priceCategoryId));
  return selectOffers(state, offer.timeSlotId, language, nowMs).filter(({ priceCategoryId }) =>
    ids?.includes(priceCategoryId),
  );
}

export function selectPreferredPriceCategoryId(state: RootState): string | null {
  return state.seats.preferredPriceCategoryId;
}

/** For each category of the plan, the offer at which a tap adds its seats; null if not on sale. */
export function selectDefaultOffers(
  state: RootState,
  timeSlotId: string,
  language: Language,
  nowMs: number,
): (SlotOffer | null)[] {
  const slotOffers = selectOffers(state, timeSlotId, language, nowMs);
  const preferredId = selectPreferredPriceCategoryId(state);
  return (selectSlotSeats(state, timeSlotId)?.priceCategoryIds ?? []).map((ids) => {
    const offers = slotOffers.filter(({ priceCategoryId }) => ids.includes(priceCategoryId));
    return (
      offers.find(({ priceCategoryId }) => priceCategoryId === preferredId) ?? offers[0] ?? null
    );
  });
}

/** The cart's seats in this slot. Returns a new array on each call: select it with `shallowEqual`. */
export function selectCartPlanSeats(state: RootState, timeSlotId: string): PlanSeat[] {
  const planVersion = selectSlotSeats(state, timeSlotId)?.planVersion;
  return selectCartSeatLines(state).flatMap(({ seat }) => {
    const reference = parseSeatId(seat.id);
    if (reference?.timeSlotId !== timeSlotId || reference.planVersion !== planVersion) return [];
    return selectPreparedPlan(state, timeSlotId)?.seats[reference.seatIndex] ?? [];
  });
}
