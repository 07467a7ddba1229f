/** Customer Search over box-office and online orders. */
import { z } from 'zod';
import { MAX_SEARCH_LENGTH, MAX_TICKETS_PER_ORDER } from '@/domain/limits';
import { defineEndpoint } from './endpoint';
import {
  centsSchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  languageSchema,
  timestampSchema,
  vatRatePercentSchema,
} from './fields';
import { fiscalResultSchema } from './fiscal';
import { reversalSchema } from './order-cancellation';
import { paymentSchema } from './orders';

export const orderSearchErrorStatuses = {
  ticket_already_collected: 409,
} as const;

export const ORDER_SEARCH_RIGHTS = ['sell', 'cancel', 'reprint', 'manageUsers'] as const;

export const orderSummarySchema = z.object({
  id: idSchema,
  source: z.enum(['box_office', 'online']),
  /** The order number, or the shop's code of an online order. */
  number: z.string(),
  buyerName: z.string().nullable(),
  eventTitle: z.string(),
  state: z.enum(['paid', 'partly_cancelled', 'cancelled', 'unpaid', 'expired']),
  ticketCount: z.int(),
  totalCents: z.int(),
  orderedAt: timestampSchema,
});

const orderPageSchema = z.object({
  orders: z.array(orderSummarySchema),
  nextCursor: z.string().nullable(),
});

/** A cursor is the time and the id of a page's last order. */
export const CURSOR_SEPARATOR = '_';

function isCursor(text: string): boolean {
  return z.tuple([timestampSchema, idSchema]).safeParse(text.split(CURSOR_SEPARATOR)).success;
}

/** The language of an online order's event title and category names. */
const languageQuerySchema = z.object({ language: languageSchema.default('en') });

/** Newest first. An empty `q` lists the sales of the caller's register. */
export const searchOrdersEndpoint = defineEndpoint({
  method: 'GET',
  path: '/orders',
  access: ORDER_SEARCH_RIGHTS,
  query: languageQuerySchema.extend({
    q: z.string().trim().max(MAX_SEARCH_LENGTH).default(''),
    /** The previous page's `nextCursor`. */
    cursor: z
      .string()
      .refine(isCursor, 'cursor must be a nextCursor of an earlier page')
      .optional(),
  }),
  response: orderPageSchema,
});

const ticketDetailSchema = z.object({
  id: idSchema,
  code: z.string(),
  slotStartsAt: timestampSchema.nullable(),
  priceCategoryName: z.string(),
  priceCents: z.int(),
  vatRatePercent: vatRatePercentSchema,
  seatLabel: z.string().nullable(),
  holderName: z.string().nullable(),
  holderEmail: z.string().nullable(),
  /** The shop can block an online ticket. */
  state: z.enum(['valid', 'scanned', 'cancelled', 'blocked']),
  scannedAt: timestampSchema.nullable(),
  /** False for an online ticket that has not been collected at the box office. */
  isPrinted: z.boolean(),
  /** Counts reprints only. */
  printCount: z.int(),
});

const saleDetailSchema = z.object({
  registerName: z.string(),
  registerSerialNumber: z.string().nullable(),
  cashierName: z.string(),
  startedAt: timestampSchema,
  payment: paymentSchema,
  fiscalResult: fiscalResultSchema,
  reversals: z.array(reversalSchema),
});

export const orderDetailSchema = orderSummarySchema.extend({
  venue: z.string(),
  buyerEmail: z.string().nullable(),
  isBuyerDataErased: z.boolean(),
  tickets: z.array(ticketDetailSchema),
  /** Null for an online order. */
  sale: saleDetailSchema.nullable(),
});

export const getOrderEndpoint = defineEndpoint({
  method: 'GET',
  path: '/orders/:id',
  access: ORDER_SEARCH_RIGHTS,
  params: idParamsSchema,
  query: languageQuerySchema,
  response: orderDetailSchema,
});

/** The order that the reversal `:id` refers to. */
export const getReversedOrderEndpoint = defineEndpoint({
  method: 'GET',
  path: '/reversals/:id/order',
  access: ORDER_SEARCH_RIGHTS,
  params: idParamsSchema,
  response: orderDetailSchema,
});

/** Will-call: records the first print of online tickets and books no revenue. */
export const collectTicketsEndpoint = defineEndpoint({
  method: 'POST',
  path: '/orders/:id/pickups',
  access: ['sell', 'reprint'],
  params: idParamsSchema,
  body: z.object({ id: idSchema, ticketIds: z.array(idSchema).min(1).max(MAX_TICKETS_PER_ORDER) }),
  response: emptyResponseSchema,
});

const buyerDataSchema = z.object({
  orderNumber: z.string(),
  eventTitle: z.string(),
  orderedAt: timestampSchema,
  totalCents: centsSchema,
  buyerName: z.string().nullable(),
  buyerEmail: z.string().nullable(),
  tickets: z.array(
    ticketDetailSchema.pick({
      slotStartsAt: true,
      priceCategoryName: true,
      seatLabel: true,
      scannedAt: true,
      holderName: true,
      holderEmail: true,
    }),
  ),
});

const buyerDataRoute = {
  path: '/orders/:id/buyer-data',
  access: 'manageUsers',
  params: idParamsSchema,
} as const;

/** Art. 15 and 20 GDPR. */
export const exportBuyerDataEndpoint = defineEndpoint({
  ...buyerDataRoute,
  method: 'GET',
  query: languageQuerySchema,
  response: buyerDataSchema,
});

/** Art. 17 GDPR. Fiscal records hold no buyer data and stay as they are. */
export const eraseBuyerDataEndpoint = defineEndpoint({
  ...buyerDataRoute,
  method: 'DELETE',
  response: emptyResponseSchema,
});

export const MAX_ERASURE_QUERY_SIZE = 1000;

/** Which of `orderIds` have had their buyer data erased. A device asks while it holds a copy. */
export const findErasedOrdersEndpoint = defineEndpoint({
  method: 'POST',
  path: '/buyer-data-erasures/search',
  access: 'device',
  body: z.object({ orderIds: z.array(idSchema).min(1).max(MAX_ERASURE_QUERY_SIZE) }),
  response: z.object({ orderIds: z.array(idSchema) }),
});

export type OrderSummary = z.infer<typeof orderSummarySchema>;
export type OrderPage = z.infer<typeof orderPageSchema>;
export type TicketDetail = z.infer<typeof ticketDetailSchema>;
export type SaleDetail = z.infer<typeof saleDetailSchema>;
export type OrderDetail = z.infer<typeof orderDetailSchema>;
export type BuyerData = z.infer<typeof buyerDataSchema>;
