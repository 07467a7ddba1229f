/** The server's side of Sync status. */
import { createQuery, serverQueries } from '@/core/api/server-queries';
import { type ShopSyncStatus, shopSyncStatusEndpoint } from '@/domain/api/catalogue';
import {
  abortOpenOrderEndpoint,
  acknowledgeFlagsEndpoint,
  dismissShopRefusalEndpoint,
  getOrderReviewEndpoint,
  type OrderReview,
  retryShopOrderEndpoint,
} from '@/domain/api/order-review';

interface ReasonedResolution {
  id: string;
  reason: string;
}

export const reviewQueries = serverQueries
  .enhanceEndpoints({ addTagTypes: ['OrderReview'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getShopSyncStatus: build.query<ShopSyncStatus, void>({
        query: () => createQuery(shopSyncStatusEndpoint, {}),
      }),
      getOrderReview: build.query<OrderReview, void>({
        query: () => createQuery(getOrderReviewEndpoint, {}),
        providesTags: ['OrderReview'],
      }),
      abortOpenOrder: build.mutation<unknown, ReasonedResolution>({
        query: ({ id, reason }) =>
          createQuery(abortOpenOrderEndpoint, { params: { id }, body: { reason } }),
        invalidatesTags: ['OrderReview'],
      }),
      acknowledgeFlags: build.mutation<unknown, string>({
        query: (id) => createQuery(acknowledgeFlagsEndpoint, { params: { id } }),
        invalidatesTags: ['OrderReview'],
      }),
      retryShopOrder: build.mutation<unknown, string>({
        query: (id) => createQuery(retryShopOrderEndpoint, { params: { id } }),
        invalidatesTags: ['OrderReview'],
      }),
      dismissShopRefusal: build.mutation<unknown, ReasonedResolution>({
        query: ({ id, reason }) =>
          createQuery(dismissShopRefusalEndpoint, { params: { id }, body: { reason } }),
        invalidatesTags: ['OrderReview'],
      }),
    }),
  });
