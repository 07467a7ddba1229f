/** Each thunk returns why it left the cart unchanged, or null if it made the edit. */
import type { UnknownAction } from '@reduxjs/toolkit';
import { selectAvailableCount } from '@/core/catalogue/selectors';
import { selectIsCartLocked, selectReservedCounts } from '@/core/checkout/selectors';
import { getServerTimestamp } from '@/core/connection/server-time';
import type { AppThunk, RootState } from '@/core/thunk';
import {
  type CartLine,
  type CartSeat,
  countTickets,
  countUnseatedTickets,
  getOfferId,
  getSeatLineId,
  type Offer,
  type TicketHolder,
} from '@/domain/cart';
import { MAX_TICKETS_PER_ORDER } from '@/domain/limits';
import { selectCartEventId, selectCartLine, selectCartLines } from './selectors';
import { holdersSet, lineSet, linesRemoved, linesReplaced } from './slice';

export type CartRefusal =
  | { reason: 'payment_in_progress' | 'other_event' | 'ticket_limit' }
  | { reason: 'capacity'; maxQuantity: number };

type CartEdit = AppThunk<CartRefusal | null>;

function applyEdit(action: UnknownAction): CartEdit {
  return (dispatch, getState) => {
    if (selectIsCartLocked(getState())) return { reason: 'payment_in_progress' };
    dispatch(action);
    return null;
  };
}

/** The most tickets of `offer` that the cached quotas allow beside the cart's other lines. */
function calculateMaxQuantity(state: RootState, offer: Offer, otherLines: CartLine[]): number {
  const cartCounts = { ...countUnseatedTickets(otherLines) };
  // An edit aborts the open order, which returns its tickets to the quotas.
  for (const [offerId, count] of Object.entries(selectReservedCounts(state))) {
    cartCounts[offerId] = (cartCounts[offerId] ?? 0) - count;
  }
  return Math.max(0, selectAvailableCount(state, offer, cartCounts));
}

function checkLine(state: RootState, line: CartLine): CartRefusal | null {
  const { offer, seat, quantity } = line;
  if (quantity <= (selectCartLine(state, line.id)?.quantity ?? 0)) return null;
  if ((selectCartEventId(state) ?? offer.eventId) !== offer.eventId) {
    return { reason: 'other_event' };
  }
  const otherLines = selectCartLines(state).filter(({ id }) => id !== line.id);
  if (countTickets(otherLines) + quantity > MAX_TICKETS_PER_ORDER) {
    return { reason: 'ticket_limit' };
  }
  const maxQuantity = seat ? 1 : calculateMaxQuantity(state, offer, otherLines);
  return quantity > maxQuantity ? { reason: 'capacity', maxQuantity } : null;
}

function setLine(newLine: Omit<CartLine, 'holders'>): CartEdit {
  return (dispatch, getState, { createUuid }) => {
    const holders = selectCartLine(getState(), newLine.id)?.holders ?? [];
    const line = { ...newLine, holders: holders.slice(0, newLine.quantity) };
    const now = dispatch(getServerTimestamp());
    return (
      checkLine(getState(), line) ??
      dispatch(applyEdit(lineSet({ line, cartId: createUuid(), now })))
    );
  };
}

function mergeLine(line: CartLine, existingLine: CartLine | undefined): CartLine {
  if (!existingLine) return line;
  return {
    ...line,
    quantity: existingLine.quantity + line.quantity,
    holders: [...existingLine.holders, ...line.holders],
  };
}

export function removeLines(lineIds: string[]): CartEdit {
  return applyEdit(linesRemoved(lineIds));
}

export function clearCart(): CartEdit {
  return (dispatch, getState) =>
    dispatch(removeLines(selectCartLines(getState()).map(({ id }) => id)));
}

/** Sets the number of unseated tickets of `offer`. Zero removes the line. */
export function setQuantity(offer: Offer, quantity: number): CartEdit {
  const id = getOfferId(offer);
  return quantity > 0 ? setLine({ id, offer, seat: null, quantity }) : removeLines([id]);
}

/** Reads the quantity from the store, so that two taps between two renders both count. */
export function changeQuantity(offer: Offer, difference: number): CartEdit {
  return (dispatch, getState) => {
    const quantity = selectCartLine(getState(), getOfferId(offer))?.quantity ?? 0;
    return dispatch(setQuantity(offer, quantity + difference));
  };
}

/** Moves all unseated tickets, with their names, to the time slot of `slotOffers`, or none. */
export function moveTicketsToSlot(slotOffers: readonly Offer[]): CartEdit {
  return (dispatch, getState) => {
    const state = getState();
    let lines = selectCartLines(state).filter(({ seat }) => seat !== null);
    for (const line of selectCartLines(state).filter(({ seat }) => seat === null)) {
      const offer = slotOffers.find(
        ({ priceCategoryId }) => priceCategoryId === line.offer.priceCategoryId,
      );
      if (!offer) return { reason: 'capacity', maxQuantity: 0 };
      const movedLine = mergeLine(
        { ...line, id: getOfferId(offer), offer },
        lines.find(({ id }) => id === getOfferId(offer)),
      );
      const otherLines = lines.filter(({ id }) => id !== movedLine.id);
      const maxQuantity = calculateMaxQuantity(state, offer, otherLines);
      if (movedLine.quantity > maxQuantity) return { reason: 'capacity', maxQuantity };
      lines = [...otherLines, movedLine];
    }
    return dispatch(applyEdit(linesReplaced(lines)));
  };
}

/** Adds the seat, or changes its price if the cart already holds it. */
export function setSeat(offer: Offer, seat: CartSeat): CartEdit {
  return setLine({ id: getSeatLineId(offer.timeSlotId, seat.id), offer, seat, quantity: 1 });
}

/** Replaces all holders. A line that `holdersByLineId` does not name loses its holders. */
export function setHolders(holdersByLineId: Record<string, TicketHolder[]>): CartEdit {
  return applyEdit(holdersSet(holdersByLineId));
}
