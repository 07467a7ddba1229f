import { type AxiosResponse, create as createAxios } from 'axios';
import type { Endpoint, EndpointInput, EndpointResponse } from '@/domain/api/endpoint';
import { ApiError, errorResponseSchema, isErrorCode } from '@/domain/api/errors';
import type { Api, CallOptions } from './api';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface RequestParts {
  params?: Record<string, string | number>;
  query?: unknown;
  body?: unknown;
}

export function buildPath(path: string, params: RequestParts['params'] = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
}

/** A reply that is not ours, such as a Wi-Fi portal's page, is neither a success nor a refusal. */
function parseResponse<E extends Endpoint>(
  endpoint: E,
  { status, data }: AxiosResponse<unknown>,
): EndpointResponse<E> {
  if (status === 200) {
    const result = endpoint.response.safeParse(data);
    if (result.success) return result.data as EndpointResponse<E>;
  } else {
    const failure = errorResponseSchema.safeParse(data).data;
    if (failure && isErrorCode(failure.code)) {
      throw new ApiError(failure.code, failure.message, failure.details);
    }
  }
  throw new ApiError(
    'invalid_response',
    `${endpoint.method} ${endpoint.path} returned status ${status} with an unexpected body`,
  );
}

export function createHttpApi(baseUrl: string): Api {
  const client = createAxios({ baseURL: baseUrl, validateStatus: null });
  return {
    async call<E extends Endpoint>(
      endpoint: E,
      input: EndpointInput<E>,
      { token, timeoutMs = DEFAULT_TIMEOUT_MS, signal }: CallOptions = {},
    ) {
      const { params, query, body } = input as RequestParts;
      const response = await client
        .request<unknown>({
          method: endpoint.method,
          url: buildPath(endpoint.path, params),
          params: query,
          data: body,
          headers: {
            Authorization: token && `Bearer ${token}`,
            'Content-Type': body !== undefined && 'application/json',
          },
          timeout: timeoutMs,
          signal,
        })
        .catch((error: Error & { code?: string }) => {
          const code = error.code === 'ECONNABORTED' ? 'timeout' : 'network_error';
          throw new ApiError(code, `${endpoint.method} ${endpoint.path}: ${error.message}`);
        });
      return parseResponse(endpoint, response);
    },
  };
}
