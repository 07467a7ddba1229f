import { selectCaller } from '@/core/session/selectors';
import type { AppThunk } from '@/core/thunk';
import type { Endpoint, EndpointInput, EndpointResponse } from '@/domain/api/endpoint';
import { ApiError, toApiFailure } from '@/domain/api/errors';
import type { CallOptions } from '@/services/api/api';
import { apiCallFailed } from './call-events';
import { type Caller, getTokenKey } from './tokens';

export interface CallApiOptions extends Omit<CallOptions, 'token'> {
  /** Default: the active account and the signed-in cashier. */
  caller?: Caller;
}

/** Calls the backend with the token that the endpoint needs. Rejects with an `ApiError`. */
export function callApi<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options: CallApiOptions = {},
): AppThunk<Promise<EndpointResponse<E>>> {
  return async (dispatch, getState, { api, secureStorage }) => {
    const { access } = endpoint;
    const { caller = selectCaller(getState()), ...callOptions } = options;
    const tokenKey = caller && access !== 'public' ? getTokenKey(caller, access) : null;
    const token = tokenKey && (await secureStorage.getItem(tokenKey));
    if (caller?.cashierId && tokenKey && !token && access !== 'device') {
      throw new ApiError('cashier_signed_out', `No token is stored for ${caller.cashierId}`);
    }
    try {
      return await api.call(endpoint, input, { ...callOptions, token: token ?? undefined });
    } catch (error) {
      if (!options.signal?.aborted) {
        dispatch(apiCallFailed({ failure: toApiFailure(error), access, caller }));
      }
      throw error;
    }
  };
}
