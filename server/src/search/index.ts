import { getOrderEndpoint, searchOrdersEndpoint } from '@/domain/api/order-search';
import type { ServerFeature } from '../feature';
import { defineRoute } from '../http/route';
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
  ],
};
