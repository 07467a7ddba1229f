import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { apiCallFailed } from '@/core/api/call-events';
import { appForegrounded } from '@/core/lifecycle';
import { startRecurringTask } from '@/core/recurring-task';
import type { AppThunk, StopFunction } from '@/core/thunk';
import { toApiFailure } from '@/domain/api/errors';
import { healthEndpoint } from '@/domain/api/health';
import { setResponsiveTimeout } from './responsive-timeout';
import { selectIsOnline, selectServerTimeOffsetMs } from './selectors';
import {
  connectionConfirmed,
  connectionLost,
  healthCheckRequested,
  serverTimeOffsetMeasured,
} from './slice';

const HEALTH_TIMEOUT_MS = 2000;
const ONLINE_INTERVAL_MS = 15_000;
const OFFLINE_INTERVAL_MS = 3000;
/** A smaller difference is network jitter. */
const OFFSET_TOLERANCE_MS = 1000;

function checkHealth(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, getDeviceTime }) => {
    const sentAtMs = getDeviceTime();
    const controller = new AbortController();
    const cancelTimeout = setResponsiveTimeout(() => controller.abort(), HEALTH_TIMEOUT_MS);
    try {
      // Not through callApi: its failure action would trigger the next check at once.
      const { serverTime } = await api.call(healthEndpoint, {}, { signal: controller.signal });
      const receivedAtMs = getDeviceTime();
      const offsetMs = Math.round(Date.parse(serverTime) - (sentAtMs + receivedAtMs) / 2);
      // A longer round trip means that the app was suspended or the clock was set meanwhile.
      const isReliable = Math.abs(receivedAtMs - sentAtMs) <= HEALTH_TIMEOUT_MS;
      const driftMs = Math.abs(offsetMs - selectServerTimeOffsetMs(getState()));
      if (isReliable && driftMs > OFFSET_TOLERANCE_MS) dispatch(serverTimeOffsetMeasured(offsetMs));
      dispatch(connectionConfirmed());
    } catch (error) {
      const isUnanswered = toApiFailure(error).status === 0;
      dispatch(isUnanswered ? connectionLost() : connectionConfirmed());
    } finally {
      cancelTimeout();
    }
  };
}

function isUnansweredCall(action: UnknownAction): boolean {
  return apiCallFailed.match(action) && action.payload.failure.status === 0;
}

const isCheckRequested = isAnyOf(healthCheckRequested, appForegrounded);

/** Only the health request decides whether the app is offline. Other failures trigger it. */
export function startConnection(): AppThunk<Promise<StopFunction>> {
  return async (dispatch) =>
    dispatch(
      startRecurringTask({
        run: checkHealth,
        selectIntervalMs: (state) =>
          selectIsOnline(state) ? ONLINE_INTERVAL_MS : OFFLINE_INTERVAL_MS,
        isTriggered: (action) => isUnansweredCall(action) || isCheckRequested(action),
      }),
    );
}
