import { createQuery, serverQueries } from '@/core/api/server-queries';
import {
  checkFiscalConnectionEndpoint,
  documentRefusalEndpoint,
  type FiscalStatus,
  getFiscalStatusEndpoint,
  resendRefusedRecordsEndpoint,
} from '@/domain/api/fiscal';

const TAGS = ['FiscalStatus'] as const;

const fiscalQueries = serverQueries.enhanceEndpoints({ addTagTypes: TAGS }).injectEndpoints({
  endpoints: (build) => ({
    getFiscalStatus: build.query<FiscalStatus, void>({
      query: () => createQuery(getFiscalStatusEndpoint, {}),
      providesTags: TAGS,
    }),
    checkFiscalConnection: build.mutation<FiscalStatus, void>({
      query: () => createQuery(checkFiscalConnectionEndpoint, {}),
      invalidatesTags: TAGS,
    }),
    resendRefusedRecords: build.mutation<FiscalStatus, void>({
      query: () => createQuery(resendRefusedRecordsEndpoint, {}),
      invalidatesTags: TAGS,
    }),
    documentRefusal: build.mutation<object, { id: string; reason: string }>({
      query: ({ id, reason }) =>
        createQuery(documentRefusalEndpoint, { params: { id }, body: { reason } }),
      invalidatesTags: TAGS,
    }),
  }),
});

export const {
  useGetFiscalStatusQuery,
  useCheckFiscalConnectionMutation,
  useResendRefusedRecordsMutation,
  useDocumentRefusalMutation,
} = fiscalQueries;
