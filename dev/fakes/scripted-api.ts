import type { Endpoint, EndpointInput, EndpointResponse } from '@/domain/api/endpoint';
import { ApiError } from '@/domain/api/errors';
import type { Api, CallOptions } from '@/services/api/api';

type Handler<E extends Endpoint> = (
  input: EndpointInput<E>,
  options?: CallOptions,
) => EndpointResponse<E> | Promise<EndpointResponse<E>>;

export interface ScriptedApi extends Api {
  setHandler<E extends Endpoint>(endpoint: E, handler: Handler<E>): void;
  getInputs<E extends Endpoint>(endpoint: E): EndpointInput<E>[];
}

/** Holds no business rules. A call without a handler fails like an unreachable backend. */
export function createScriptedApi(): ScriptedApi {
  const handlers = new Map<Endpoint, unknown>();
  const calls: { endpoint: Endpoint; input: unknown }[] = [];
  return {
    setHandler: (endpoint, handler) => void handlers.set(endpoint, handler),
    getInputs: (endpoint) =>
      calls
        .filter((call) => call.endpoint === endpoint)
        .map((call) => call.input as EndpointInput<typeof endpoint>),
    async call(endpoint, input, options) {
      calls.push({ endpoint, input });
      const handler = handlers.get(endpoint) as Handler<typeof endpoint> | undefined;
      if (!handler) {
        throw new ApiError('network_error', `No handler for ${endpoint.method} ${endpoint.path}`);
      }
      return handler(input, options);
    },
  };
}
