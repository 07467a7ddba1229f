import { ApiError } from '@/domain/api/errors';
import {
  getOrderEndpoint,
  getReversedOrderEndpoint,
  searchOrdersEndpoint,
} from '@/domain/api/order-search';
import type { ServerFeature } from '../feature';
import { defineRoute } from '../http/route';
import { findReversedOrderId } from '../orders/reversals';
import { getOrderDetail } from './order-detail';
import { searchOrders } from './search-orders';

export const searchFeature: ServerFeature = {
  routes: [
    defineRoute(searchOrdersEndpoint, ({ context, principal, query }) =>
      searchOrders(context.database, principal, query),
    ),
    defineRoute(getOrderEndpoint, ({ context, principal, params, query }) =>
      getOrderDetail(context.database, principal.organisationId, params.id, query.language),
    ),
    defineRoute(getReversedOrderEndpoint, async ({ context, principal, params }) => {
      const { organisationId } = principal;
      const orderId = await findReversedOrderId(context.database, organisationId, params.id);
      if (!orderId) throw new ApiError('not_found', `Reversal ${params.id} does not exist`);
      return getOrderDetail(context.database, organisationId, orderId);
    }),
  ],
};
