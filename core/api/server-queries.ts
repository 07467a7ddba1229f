/**
 * The RTK Query cache for screens that read or edit server data. Each concern adds its own:
 *
 *   serverQueries.enhanceEndpoints({ addTagTypes: ['Cashiers'] }).injectEndpoints({
 *     endpoints: (build) => ({
 *       listCashiers: build.query<EndpointResponse<typeof listCashiersEndpoint>, void>({
 *         query: () => createQuery(listCashiersEndpoint, {}),
 *         providesTags: ['Cashiers'],
 *       }),
 *     }),
 *   });
 */
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { AppDispatch } from '@/core/thunk';
import type { Endpoint, EndpointInput } from '@/domain/api/endpoint';
import { type ApiFailure, toApiFailure } from '@/domain/api/errors';
import { callApi } from './call-api';

export interface ServerQuery {
  endpoint: Endpoint;
  input: EndpointInput<Endpoint>;
}

export function createQuery<E extends Endpoint>(endpoint: E, input: EndpointInput<E>): ServerQuery {
  return { endpoint, input: input as EndpointInput<Endpoint> };
}

const baseQuery: BaseQueryFn<ServerQuery, unknown, ApiFailure> = async (
  { endpoint, input },
  { dispatch, signal },
) => {
  try {
    return { data: await (dispatch as AppDispatch)(callApi(endpoint, input, { signal })) };
  } catch (error) {
    return { error: toApiFailure(error) };
  }
};

export const serverQueries = createApi({
  reducerPath: 'serverQueries',
  baseQuery,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
