import { removeLines, setSeat, type CartRefusal } from '@/core/cart/edit-cart';
import { selectCartLine } from '@/core/cart/selectors';
import { selectIsOnline } from '@/core/connection/selectors';
import { getServerTime } from '@/core/connection/server-time';
import type { AppThunk } from '@/core/thunk';
import { getSeatLineId } from '@/domain/cart';
import type { PlanSeat } from '@/domain/seating/prepared-plan';
import { createSeatId } from '@/domain/seating/seat-id';
import { formatSeatLabel } from '@/domain/seating/seat-label';
import { getSeatState, type SeatState } from '@/domain/seating/seat-states';
import { getTranslator } from '@/locales';
import { selectDefaultOffers, selectPreparedPlan, selectSlotSeats } from './selectors';

export type SeatRefusal =
  | { reason: 'cart'; cartRefusal: CartRefusal }
  | { reason: 'offline' }
  | { reason: Exclude<SeatState, 'free'> | 'notOnSale'; seatLabel: string };

/**
 * Adds a free seat to the cart at its category's default price, or removes a seat of the cart. Its
 * hold follows in the background. Returns why the cart is unchanged, or null.
 */
export function toggleSeat(timeSlotId: string, seat: PlanSeat): AppThunk<SeatRefusal | null> {
  return (dispatch, getState, { language }) => {
    const state = getState();
    const slotSeats = selectSlotSeats(state, timeSlotId);
    const plan = selectPreparedPlan(state, timeSlotId);
    if (!slotSeats || !plan) throw new Error(`The seats of time slot ${timeSlotId} are not loaded`);
    const toRefusal = (cartRefusal: CartRefusal | null): SeatRefusal | null =>
      cartRefusal && { reason: 'cart', cartRefusal };

    const id = createSeatId({
      timeSlotId,
      planVersion: slotSeats.planVersion,
      seatIndex: seat.index,
    });
    const line = selectCartLine(state, getSeatLineId(timeSlotId, id));
    if (line) return toRefusal(dispatch(removeLines([line.id])));

    const wording = getTranslator(language)('seats.wording', { returnObjects: true });
    const seatLabel = formatSeatLabel(plan, seat, wording);
    const seatState = getSeatState(slotSeats.states, seat.index);
    const offers = selectDefaultOffers(state, timeSlotId, language, dispatch(getServerTime()));
    const offer = offers[seat.categoryIndex];
    if (seatState !== 'free') return { reason: seatState, seatLabel };
    if (!offer) return { reason: 'notOnSale', seatLabel };
    if (!selectIsOnline(state)) return { reason: 'offline' };
    return toRefusal(dispatch(setSeat(offer, { id, label: seatLabel, holdExpiresAt: null })));
  };
}
