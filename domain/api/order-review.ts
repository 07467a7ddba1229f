/** Orders that need a manager's decision. Sync status lists them. */
import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import {
  centsSchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  textSchema,
  timestampSchema,
} from './fields';
import { orderFlagSchema } from './orders';

const reviewedOrderSchema = z.object({
  id: idSchema,
  eventTitle: z.string(),
  registerName: z.string(),
  cashierName: z.string(),
  ticketCount: z.int(),
  totalCents: centsSchema,
});

const reviewedSaleSchema = reviewedOrderSchema.extend({
  number: z.string(),
  paidAt: timestampSchema,
});

/** Each list holds the organisation's oldest 100 entries. */
export const orderReviewSchema = z.object({
  openOrders: z.array(reviewedOrderSchema.extend({ openedAt: timestampSchema })),
  flaggedSales: z.array(reviewedSaleSchema.extend({ flags: z.array(orderFlagSchema) })),
  /** `reason` is the shop's own message. */
  shopRefusals: z.array(reviewedSaleSchema.extend({ reason: z.string() })),
  /** Paid or cancelled orders whose current state has not reached the shop yet. */
  waitingForShopCount: z.int(),
});

export type OrderReview = z.infer<typeof orderReviewSchema>;

export const getOrderReviewEndpoint = defineEndpoint({
  method: 'GET',
  path: '/order-review',
  access: 'manageUsers',
  response: orderReviewSchema,
});

const resolution = {
  method: 'POST',
  access: 'manageUsers',
  params: idParamsSchema,
  response: emptyResponseSchema,
} as const;

const reasonBodySchema = z.object({ reason: textSchema });

/** Ends an open order of any register and frees its seats. */
export const abortOpenOrderEndpoint = defineEndpoint({
  ...resolution,
  path: '/order-review/:id/abort',
  body: reasonBodySchema,
});

/** Marks a flagged sale as checked. */
export const acknowledgeFlagsEndpoint = defineEndpoint({
  ...resolution,
  path: '/order-review/:id/acknowledge',
});

/** Sends a refused order to the shop again, after its cause was corrected there. */
export const retryShopOrderEndpoint = defineEndpoint({
  ...resolution,
  path: '/order-review/:id/retry-shop',
});

/** Accepts that a refused order stays unknown to the shop. */
export const dismissShopRefusalEndpoint = defineEndpoint({
  ...resolution,
  path: '/order-review/:id/dismiss-shop',
  body: reasonBodySchema,
});
