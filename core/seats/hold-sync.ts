/** Makes the server's holds follow the cart: a seat without a hold gets one, a removed seat loses it. */
import { callApi } from '@/core/api/call-api';
import type { Caller } from '@/core/api/tokens';
import { cartSold, seatHoldUpdated } from '@/core/cart/slice';
import { selectHasOpenOrder } from '@/core/checkout/selectors';
import { callWhileOnline } from '@/core/connection/call-while-online';
import { selectIsOnline } from '@/core/connection/selectors';
import { selectAuthor, selectWaitingEntries } from '@/core/outbox/selectors';
import { addAppListener, type AppThunk, type RootState, type StopFunction } from '@/core/thunk';
import { toApiFailure } from '@/domain/api/errors';
import { holdSeatEndpoint, releaseSeatEndpoint } from '@/domain/api/seats';
import { removeLostSeats, toSeatLoss } from './holds';
import { type SeatLine, selectCartSeatLines, selectHasPendingHold } from './selectors';
import { seatsMarkedSold } from './slice';

/** Until its abort has reached the server, an order occupies the seats that a hold asks for. */
function selectCanHold(state: RootState): boolean {
  return (
    selectIsOnline(state) &&
    selectAuthor(state) !== null &&
    !selectHasOpenOrder(state) &&
    !selectWaitingEntries(state).some(({ request }) => request.kind === 'orderAbort')
  );
}

function selectNeedsHolds(state: RootState): boolean {
  return selectHasPendingHold(state) && selectCanHold(state);
}

function findSeatLine(state: RootState, seatId: string): SeatLine | undefined {
  return selectCartSeatLines(state).find(({ seat }) => seat.id === seatId);
}

function holdSeat({ id: lineId, seat, offer }: SeatLine): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const input = { params: { id: seat.id }, body: { priceCategoryId: offer.priceCategoryId } };
    try {
      const { expiresAt } = await dispatch(callWhileOnline(holdSeatEndpoint, input));
      dispatch(seatHoldUpdated({ lineId, holdExpiresAt: expiresAt }));
    } catch (error) {
      const line = findSeatLine(getState(), seat.id);
      // An order that was opened meanwhile decides about the seat itself.
      if (!line || selectHasOpenOrder(getState())) return;
      dispatch(removeLostSeats([line], toSeatLoss(toApiFailure(error))));
    }
  };
}

function releaseSeat(seatId: string, caller: Caller): AppThunk<Promise<unknown>> {
  return (dispatch) =>
    dispatch(callApi(releaseSeatEndpoint, { params: { id: seatId } }, { caller })).catch(
      // The hold ends by itself within 10 minutes, and this register can take the seat again.
      () => undefined,
    );
}

export function startHoldSync(): AppThunk<StopFunction> {
  return (dispatch, getState) => {
    const busySeatIds = new Set<string>();
    const releaseCallersBySeatId = new Map<string, Caller>();

    /** One request per seat at a time, so that a release never overtakes its hold. */
    async function syncSeat(seatId: string): Promise<void> {
      if (busySeatIds.has(seatId)) return;
      busySeatIds.add(seatId);
      for (;;) {
        const line = findSeatLine(getState(), seatId);
        const releaseCaller = releaseCallersBySeatId.get(seatId);
        releaseCallersBySeatId.delete(seatId);
        if (line?.seat.holdExpiresAt === null && selectCanHold(getState()))
          await dispatch(holdSeat(line));
        else if (!line && releaseCaller) await dispatch(releaseSeat(seatId, releaseCaller));
        else break;
      }
      busySeatIds.delete(seatId);
    }

    function syncCartSeats(): void {
      for (const { seat } of selectCartSeatLines(getState())) void syncSeat(seat.id);
    }

    const removeListener = dispatch(
      addAppListener({
        predicate: (_action, state, previous) =>
          state.cart.lines !== previous.cart.lines ||
          (selectNeedsHolds(state) && !selectNeedsHolds(previous)),
        effect: (action, { getOriginalState }) => {
          const previous = getOriginalState();
          const caller = selectAuthor(previous)?.caller;
          const removedSeatIds = selectCartSeatLines(previous)
            .map(({ seat }) => seat.id)
            .filter((seatId) => !findSeatLine(getState(), seatId));
          if (cartSold.match(action)) {
            if (removedSeatIds.length > 0) dispatch(seatsMarkedSold(removedSeatIds));
          } else if (caller) {
            for (const seatId of removedSeatIds) {
              releaseCallersBySeatId.set(seatId, caller);
              void syncSeat(seatId);
            }
          }
          syncCartSeats();
        },
      }),
    );
    syncCartSeats();
    return removeListener;
  };
}
