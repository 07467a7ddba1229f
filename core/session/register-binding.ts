import { callApi } from '@/core/api/call-api';
import { flushPersistedState } from '@/core/flush-persisted-state';
import type { AppThunk } from '@/core/thunk';
import { bindRegisterEndpoint } from '@/domain/api/administration';
import { applySession } from './sync-session';

/** Makes this device the one that sells on the free register `registerId`. */
export function bindRegister(registerId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const session = await dispatch(callApi(bindRegisterEndpoint, { params: { id: registerId } }));
    await dispatch(applySession(session));
    await dispatch(flushPersistedState());
  };
}
