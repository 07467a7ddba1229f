import { selectIsOpenOrderOutdated } from '@/core/checkout/selectors';
import { orderRefused } from '@/core/checkout/slice';
import { hasReconnected } from '@/core/connection/selectors';
import { appForegrounded } from '@/core/lifecycle';
import { outboxEntryAdded } from '@/core/outbox/slice';
import { startRecurringTask } from '@/core/recurring-task';
import { addAppListener, type AppThunk, type StopFunction } from '@/core/thunk';
import { startHoldSync } from './hold-sync';
import { removeExpiredSeats, removeRefusedSeats, requestNewHolds } from './holds';
import { pollSeats } from './poll';
import { seatPlanOpened } from './slice';

const POLL_INTERVAL_MS = 5000;
const EXPIRY_CHECK_INTERVAL_MS = 1000;

export function startSeats(): AppThunk<Promise<StopFunction>> {
  return async (dispatch, getState) => {
    const stopFunctions = [
      dispatch(startHoldSync()),
      dispatch(
        startRecurringTask({
          run: pollSeats,
          selectIntervalMs: () => POLL_INTERVAL_MS,
          isTriggered: (action, state, previous) =>
            seatPlanOpened.match(action) ||
            appForegrounded.match(action) ||
            hasReconnected(action, state, previous),
        }),
      ),
      dispatch(
        startRecurringTask({
          run: removeExpiredSeats,
          selectIntervalMs: () => EXPIRY_CHECK_INTERVAL_MS,
          isTriggered: (action) => appForegrounded.match(action),
        }),
      ),
      dispatch(
        addAppListener({
          actionCreator: orderRefused,
          effect: ({ payload: failure }) => dispatch(removeRefusedSeats(failure)),
        }),
      ),
      dispatch(
        addAppListener({
          actionCreator: outboxEntryAdded,
          effect: ({ payload: { request } }) => {
            if (request.kind !== 'orderAbort') return;
            // After an edit the cashier is still selling. After 10 idle minutes the seats are let go.
            dispatch(requestNewHolds({ includesExpired: selectIsOpenOrderOutdated(getState()) }));
          },
        }),
      ),
    ];
    return () => stopFunctions.forEach((stop) => stop());
  };
}
