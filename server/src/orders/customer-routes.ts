import {
  collectTicketsEndpoint,
  eraseBuyerDataEndpoint,
  exportBuyerDataEndpoint,
  findErasedOrdersEndpoint,
} from '@/domain/api/order-search';
import { reprintOrderEndpoint } from '@/domain/api/orders';
import { defineRoute, type Route } from '../http/route';
import { eraseBuyerData, exportBuyerData, findErasedOrderIds } from './buyer-data';
import { recordPickup, recordReprint } from './prints';

export const customerRoutes: Route[] = [
  defineRoute(reprintOrderEndpoint, async ({ context, principal, params, body }) => {
    await recordReprint(context, principal, params.id, body);
    return {};
  }),
  defineRoute(collectTicketsEndpoint, async ({ context, principal, params, body }) => {
    await recordPickup(context, principal, params.id, body);
    return {};
  }),
  defineRoute(exportBuyerDataEndpoint, ({ context, principal, params, query }) =>
    exportBuyerData(context.database, principal, params.id, query.language),
  ),
  defineRoute(eraseBuyerDataEndpoint, async ({ context, principal, params }) => {
    await eraseBuyerData(context, principal, params.id);
    return {};
  }),
  defineRoute(findErasedOrdersEndpoint, async ({ context, principal, body }) => ({
    orderIds: await findErasedOrderIds(context.database, principal.organisationId, body.orderIds),
  })),
];
