import { abortOrderEndpoint, signOrderEndpoint, submitOrderEndpoint } from '@/domain/api/orders';
import { waitForReceiptSignature } from '../fiscal/results';
import { defineRoute, type Route } from '../http/route';
import { abortOrder } from './abort-order';
import { openOrder } from './open-order';
import { payOrder } from './pay-order';

export const saleRoutes: Route[] = [
  defineRoute(submitOrderEndpoint, async ({ context, principal, body }) => {
    const { id, origin, paidAt, payment } = body;
    if (origin && paidAt && payment) {
      const bookedOrder = await payOrder(context, principal, { ...body, origin, paidAt, payment });
      return { id, state: 'paid' as const, ...bookedOrder };
    }
    await openOrder(context, principal, body);
    return { id, state: 'open' as const, number: null, flags: [] };
  }),
  defineRoute(abortOrderEndpoint, async ({ context, principal, params, body }) => {
    await abortOrder(context, principal, params.id, body);
    return {};
  }),
  defineRoute(signOrderEndpoint, ({ context, principal, params }) =>
    waitForReceiptSignature(context, principal, params.id),
  ),
];
