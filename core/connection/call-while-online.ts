import { callApi, type CallApiOptions } from '@/core/api/call-api';
import { addAppListener, type AppThunk } from '@/core/thunk';
import type { Endpoint, EndpointInput, EndpointResponse } from '@/domain/api/endpoint';
import { ApiError } from '@/domain/api/errors';
import { selectIsOnline } from './selectors';
import { connectionLost, healthCheckRequested } from './slice';

const HEALTH_CHECK_DELAY_MS = 200;

/**
 * Like `callApi`, but rejects with `network_error` as soon as the app is offline. A slow reply
 * triggers a health check, so that a network that drops packets costs about 2 s instead of 15 s.
 */
export function callWhileOnline<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options: Omit<CallApiOptions, 'signal'> = {},
): AppThunk<Promise<EndpointResponse<E>>> {
  return async (dispatch, getState) => {
    if (!selectIsOnline(getState())) {
      throw new ApiError(
        'network_error',
        `${endpoint.method} ${endpoint.path}: the app is offline`,
      );
    }
    const controller = new AbortController();
    const timer = setTimeout(() => dispatch(healthCheckRequested()), HEALTH_CHECK_DELAY_MS);
    const removeListener = dispatch(
      addAppListener({ actionCreator: connectionLost, effect: () => controller.abort() }),
    );
    try {
      return await dispatch(callApi(endpoint, input, { ...options, signal: controller.signal }));
    } finally {
      clearTimeout(timer);
      removeListener();
    }
  };
}
