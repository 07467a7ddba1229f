import { callApi } from '@/core/api/call-api';
import { createQuery, serverQueries } from '@/core/api/server-queries';
import type { AppThunk } from '@/core/thunk';
import {
  type AuditPage,
  listAuditEntriesEndpoint,
  listRegistersEndpoint,
} from '@/domain/api/administration';
import type { Endpoint, EndpointInput, EndpointResponse } from '@/domain/api/endpoint';
import { trySyncSession } from './sync-session';

const administrationQueries = serverQueries
  .enhanceEndpoints({ addTagTypes: ['MasterData'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listRegisters: build.query<EndpointResponse<typeof listRegistersEndpoint>, void>({
        query: () => createQuery(listRegistersEndpoint, {}),
        providesTags: ['MasterData'],
      }),
      listAuditEntries: build.infiniteQuery<AuditPage, void, number | null>({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: ({ nextBeforeId }) => nextBeforeId,
        },
        query: ({ pageParam }) =>
          createQuery(listAuditEntriesEndpoint, { query: { beforeId: pageParam ?? undefined } }),
        providesTags: ['MasterData'],
      }),
    }),
  });

export const { useListRegistersQuery, useListAuditEntriesInfiniteQuery } = administrationQueries;

/** Sends a change to the company, a cashier or a register, and reloads everything that shows it. */
export function saveMasterData<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
): AppThunk<Promise<EndpointResponse<E>>> {
  return async (dispatch) => {
    const response = await dispatch(callApi(endpoint, input));
    dispatch(administrationQueries.util.invalidateTags(['MasterData']));
    await dispatch(trySyncSession());
    return response;
  };
}

/** A form creates its id once, so that a retry after a timeout creates no duplicate. */
export function createEntityId(): AppThunk<string> {
  return (_dispatch, _getState, { createUuid }) => createUuid();
}
