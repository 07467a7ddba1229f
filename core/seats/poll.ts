import { callApi } from '@/core/api/call-api';
import { selectIsOnline } from '@/core/connection/selectors';
import { selectAuthor } from '@/core/outbox/selectors';
import type { AppThunk } from '@/core/thunk';
import { ApiError, toApiFailure } from '@/domain/api/errors';
import { seatAvailabilityEndpoint, seatPlanEndpoint } from '@/domain/api/seats';
import type { SeatPlan } from '@/domain/seating/seat-plan';
import { removeOutdatedSeats } from './holds';
import { selectSlotSeats } from './selectors';
import { seatPollFailed, seatsPolled } from './slice';

/** The slots of one event usually share a plan, which is then loaded once. */
function loadPlan(version: string, signal: AbortSignal): AppThunk<Promise<SeatPlan>> {
  return async (dispatch, getState) => {
    const { slotSeats } = getState().seats;
    if (slotSeats?.planVersion === version) return slotSeats.plan;
    return dispatch(callApi(seatPlanEndpoint, { params: { version } }, { signal }));
  };
}

/** Loads what has changed about the open slot's seats. */
export function pollSeats(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const timeSlotId = getState().seats.openTimeSlotId;
    if (timeSlotId === null || !selectAuthor(getState())) return;
    const isStillOpen = (): boolean =>
      !signal.aborted && getState().seats.openTimeSlotId === timeSlotId;
    try {
      if (!selectIsOnline(getState())) throw new ApiError('network_error', 'The app is offline');
      const query = { since: selectSlotSeats(getState(), timeSlotId)?.revision };
      const { availability, isShopInSync } = await dispatch(
        callApi(seatAvailabilityEndpoint, { params: { id: timeSlotId }, query }, { signal }),
      );
      const slotSeats = availability && {
        ...availability,
        timeSlotId,
        plan: await dispatch(loadPlan(availability.planVersion, signal)),
      };
      if (!isStillOpen()) return;
      dispatch(seatsPolled({ slotSeats, isShopInSync }));
      if (slotSeats) dispatch(removeOutdatedSeats(timeSlotId, slotSeats.planVersion));
    } catch (error) {
      if (isStillOpen()) dispatch(seatPollFailed(toApiFailure(error)));
    }
  };
}
