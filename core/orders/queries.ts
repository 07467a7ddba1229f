import { createQuery, serverQueries } from '@/core/api/server-queries';
import { type DueRefund, listDueRefundsEndpoint } from '@/domain/api/order-cancellation';
import {
  getOrderEndpoint,
  type OrderDetail,
  type OrderPage,
  searchOrdersEndpoint,
} from '@/domain/api/order-search';
import type { Language } from '@/domain/language';

// Results hold buyer data, so they leave memory soon after their screen.
const CACHE_LIFETIME_SECONDS = 10;

export const orderQueries = serverQueries
  .enhanceEndpoints({ addTagTypes: ['Orders'] })
  .injectEndpoints({
    endpoints: (build) => ({
      searchOrders: build.infiniteQuery<
        OrderPage,
        { q: string; language: Language },
        string | null
      >({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: ({ nextCursor }) => nextCursor,
        },
        query: ({ queryArg, pageParam }) =>
          createQuery(searchOrdersEndpoint, {
            query: { ...queryArg, cursor: pageParam ?? undefined },
          }),
        providesTags: ['Orders'],
        keepUnusedDataFor: CACHE_LIFETIME_SECONDS,
      }),
      listDueRefunds: build.query<DueRefund[], void>({
        query: () => createQuery(listDueRefundsEndpoint, {}),
        transformResponse: ({ refunds }: { refunds: DueRefund[] }) => refunds,
        providesTags: ['Orders'],
      }),
      getOrder: build.query<OrderDetail, { id: string; language: Language }>({
        query: ({ id, language }) =>
          createQuery(getOrderEndpoint, { params: { id }, query: { language } }),
        providesTags: ['Orders'],
        keepUnusedDataFor: CACHE_LIFETIME_SECONDS,
      }),
    }),
  });

export function invalidateOrders(): ReturnType<typeof orderQueries.util.invalidateTags> {
  return orderQueries.util.invalidateTags(['Orders']);
}
