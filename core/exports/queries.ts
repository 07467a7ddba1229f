import { callApi } from '@/core/api/call-api';
import { createQuery, serverQueries } from '@/core/api/server-queries';
import type { AppThunk } from '@/core/thunk';
import { type Accounting, getAccountingEndpoint } from '@/domain/api/accounting';
import {
  type AdvisorAccessPage,
  type AdvisorGrant,
  listAccessesEndpoint,
  listGrantsEndpoint,
} from '@/domain/api/advisor';
import type { Endpoint, EndpointInput, EndpointResponse } from '@/domain/api/endpoint';
import {
  type ExportJob,
  type ExportPage,
  getExportEndpoint,
  listExportsEndpoint,
} from '@/domain/api/exports';

const TAGS = ['Exports', 'Accounting', 'AdvisorGrants'] as const;

const exportQueries = serverQueries.enhanceEndpoints({ addTagTypes: TAGS }).injectEndpoints({
  endpoints: (build) => ({
    listExports: build.infiniteQuery<ExportPage, void, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: ({ nextCursor }) => nextCursor,
      },
      query: ({ pageParam }) =>
        createQuery(listExportsEndpoint, { query: { cursor: pageParam ?? undefined } }),
      providesTags: ['Exports'],
    }),
    getExport: build.query<ExportJob, string>({
      query: (id) => createQuery(getExportEndpoint, { params: { id } }),
      providesTags: ['Exports'],
    }),
    getAccounting: build.query<Accounting, void>({
      query: () => createQuery(getAccountingEndpoint, {}),
      providesTags: ['Accounting'],
    }),
    listGrants: build.query<{ grants: AdvisorGrant[] }, void>({
      query: () => createQuery(listGrantsEndpoint, {}),
      providesTags: ['AdvisorGrants'],
    }),
    listAccesses: build.infiniteQuery<AdvisorAccessPage, string, number | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: ({ nextBeforeId }) => nextBeforeId,
      },
      query: ({ queryArg: id, pageParam }) =>
        createQuery(listAccessesEndpoint, {
          params: { id },
          query: { beforeId: pageParam ?? undefined },
        }),
    }),
  }),
});

export const {
  useListExportsInfiniteQuery,
  useGetExportQuery,
  useGetAccountingQuery,
  useListGrantsQuery,
  useListAccessesInfiniteQuery,
} = exportQueries;

/** Sends a change and reloads the queries with `tag`, also after a failure: it may have arrived. */
export function sendChange<E extends Endpoint>(
  tag: (typeof TAGS)[number],
  endpoint: E,
  input: EndpointInput<E>,
): AppThunk<Promise<EndpointResponse<E>>> {
  return (dispatch) =>
    dispatch(callApi(endpoint, input)).finally(() =>
      dispatch(exportQueries.util.invalidateTags([tag])),
    );
}

/** Updates one job in the cached archive list, without reloading every page. */
export function updateListedJob(job: ExportJob): AppThunk<void> {
  return (dispatch) => {
    dispatch(
      exportQueries.util.updateQueryData('listExports', undefined, ({ pages }) => {
        const listedJob = pages.flatMap(({ jobs }) => jobs).find(({ id }) => id === job.id);
        if (listedJob) Object.assign(listedJob, job);
      }),
    );
  };
}
