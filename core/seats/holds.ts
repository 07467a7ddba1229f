/** What happens to the cart's seats when their holds end. */
import { selectCart } from '@/core/cart/selectors';
import { linesRemoved, seatHoldUpdated } from '@/core/cart/slice';
import { selectHasOpenOrder, selectIsCheckoutBusy } from '@/core/checkout/selectors';
import { selectIsOnline } from '@/core/connection/selectors';
import { getServerTime } from '@/core/connection/server-time';
import type { AppThunk, RootState } from '@/core/thunk';
import { waitForState } from '@/core/wait-for-state';
import { ApiError, type ApiFailure, toApiFailure } from '@/domain/api/errors';
import { getRefusedSeatIds } from '@/domain/api/seats';
import { parseSeatId } from '@/domain/seating/seat-id';
import { type SeatLine, selectCartSeatLines, selectHasPendingHold } from './selectors';
import { type SeatLoss, seatNoticeAdded, seatsMarkedSold } from './slice';

const HOLD_WAIT_TIMEOUT_MS = 15_000;

export function toSeatLoss(failure: ApiFailure): SeatLoss {
  return failure.code === 'seat_taken' ? { kind: 'taken' } : { kind: 'failed', failure };
}

/** Takes `lines` out of the cart, also during a checkout step, and tells the cashier why. */
export function removeLostSeats(lines: readonly SeatLine[], loss: SeatLoss): AppThunk {
  return (dispatch) => {
    if (lines.length === 0) return;
    if (loss.kind === 'taken') dispatch(seatsMarkedSold(lines.map(({ seat }) => seat.id)));
    dispatch(linesRemoved(lines.map(({ id }) => id)));
    dispatch(seatNoticeAdded({ ...loss, seatLabels: lines.map(({ seat }) => seat.label) }));
  };
}

/** Removes the seats for which the server has refused to open the order. */
export function removeRefusedSeats(failure: ApiFailure): AppThunk {
  return (dispatch, getState) => {
    const seatIds = getRefusedSeatIds(failure);
    const lines = selectCartSeatLines(getState()).filter(({ seat }) => seatIds.includes(seat.id));
    dispatch(removeLostSeats(lines, toSeatLoss(failure)));
  };
}

/** Removes the seats of an earlier version of the slot's plan, unless an order has claimed them. */
export function removeOutdatedSeats(timeSlotId: string, planVersion: string): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    if (selectHasOpenOrder(state) || selectIsCheckoutBusy(state)) return;
    const lines = selectCartSeatLines(state).filter(
      ({ offer, seat }) =>
        offer.timeSlotId === timeSlotId && parseSeatId(seat.id)?.planVersion !== planVersion,
    );
    const error = new ApiError('seat_plan_changed', `The plan now has version ${planVersion}`);
    dispatch(removeLostSeats(lines, toSeatLoss(toApiFailure(error))));
  };
}

function isExpired({ seat }: SeatLine, nowMs: number): boolean {
  return seat.holdExpiresAt !== null && Date.parse(seat.holdExpiresAt) <= nowMs;
}

/** An open order keeps its seats beyond their holds. */
export function removeExpiredSeats(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    if (selectHasOpenOrder(state) || selectIsCheckoutBusy(state)) return;
    const nowMs = dispatch(getServerTime());
    const lines = selectCartSeatLines(state).filter((line) => isExpired(line, nowMs));
    dispatch(removeLostSeats(lines, { kind: 'expired' }));
  };
}

/** An abort frees the order's seats. This marks them as waiting for a new hold. */
export function requestNewHolds({ includesExpired }: { includesExpired: boolean }): AppThunk {
  return (dispatch, getState) => {
    const nowMs = dispatch(getServerTime());
    for (const line of selectCartSeatLines(getState())) {
      if (!includesExpired && isExpired(line, nowMs)) continue;
      dispatch(seatHoldUpdated({ lineId: line.id, holdExpiresAt: null }));
    }
  };
}

/**
 * Waits for the holds on their way, which would race the order in the shop. Resolves to false if a
 * seat was lost meanwhile: the cart is then no longer what the cashier meant to charge.
 */
export function waitForSeatHolds(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const { id, revision } = selectCart(getState());
    const isSettled = (state: RootState): boolean =>
      !selectHasPendingHold(state) || !selectIsOnline(state);
    await dispatch(waitForState(isSettled, HOLD_WAIT_TIMEOUT_MS));
    const cart = selectCart(getState());
    return cart.id === id && cart.revision === revision;
  };
}
