import type { AppThunk } from '@/core/thunk';
import { selectServerTimeOffsetMs } from './selectors';

/** The device's clock corrected by the last measured server offset, in Unix milliseconds. */
export function getServerTime(): AppThunk<number> {
  return (_dispatch, getState, { getDeviceTime }) =>
    getDeviceTime() + selectServerTimeOffsetMs(getState());
}

/** `getServerTime` as an ISO timestamp. */
export function getServerTimestamp(): AppThunk<string> {
  return (dispatch) => new Date(dispatch(getServerTime())).toISOString();
}
