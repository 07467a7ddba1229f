import type { Endpoint, EndpointInput, EndpointResponse } from '@/domain/api/endpoint';

export interface CallOptions {
  token?: string;
  /** Default: 15 s. */
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** The app's only way to the backend. Every failure rejects with an `ApiError`. */
export interface Api {
  call<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    options?: CallOptions,
  ): Promise<EndpointResponse<E>>;
}
