import {
  abortOpenOrderEndpoint,
  acknowledgeFlagsEndpoint,
  dismissShopRefusalEndpoint,
  getOrderReviewEndpoint,
  retryShopOrderEndpoint,
} from '@/domain/api/order-review';
import { defineRoute, type Route } from '../http/route';
import { abortOrderAsManager } from './abort-order';
import { acknowledgeFlags, dismissShopRefusal, getOrderReview, retryShopOrder } from './review';

export const reviewRoutes: Route[] = [
  defineRoute(getOrderReviewEndpoint, ({ context, principal }) =>
    getOrderReview(context.database, principal.organisationId),
  ),
  defineRoute(abortOpenOrderEndpoint, async ({ context, principal, params, body }) => {
    await abortOrderAsManager(context, principal, params.id, body.reason);
    return {};
  }),
  defineRoute(acknowledgeFlagsEndpoint, async ({ context, principal, params }) => {
    await acknowledgeFlags(context.database, principal, params.id);
    return {};
  }),
  defineRoute(retryShopOrderEndpoint, async ({ context, principal, params }) => {
    await retryShopOrder(context, principal, params.id);
    return {};
  }),
  defineRoute(dismissShopRefusalEndpoint, async ({ context, principal, params, body }) => {
    await dismissShopRefusal(context.database, principal, params.id, body.reason);
    return {};
  }),
];
