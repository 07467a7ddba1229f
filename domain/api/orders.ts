/** The sale: open, pay, abort and sign an order. Every write is idempotent by its `id`. */
import { z } from 'zod';
import { MAX_AMOUNT_CENTS, MAX_TEXT_LENGTH, MAX_TICKETS_PER_ORDER } from '@/domain/limits';
import { calculateTotalCents } from '@/domain/order';
import { defineEndpoint } from './endpoint';
import {
  centsSchema,
  emailSchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  languageSchema,
  recordOriginSchema,
  textSchema,
  timestampSchema,
  vatRatePercentSchema,
} from './fields';
import { fiscalResultSchema } from './fiscal';

export const orderErrorStatuses = {
  /** `details.priceCategoryIds` names the categories, as for the next three codes. */
  price_changed: 409,
  not_on_sale: 409,
  holder_name_required: 409,
  seat_required: 409,
  sold_out: 409,
  /** A seated order cannot be opened while the shop is unreachable. */
  seated_sale_unavailable: 409,
  shop_refused_order: 409,
  order_aborted: 409,
  order_already_paid: 409,
  /** The id, a ticket code or the record number belongs to an order with other content. */
  order_conflict: 409,
  ticket_cancelled: 409,
  order_not_printable: 409,
  order_not_cancellable: 409,
  refund_not_due: 409,
} as const;

/** A name copied from the catalogue, whose length the shop decides. */
const copiedTextSchema = z.string().max(5 * MAX_TEXT_LENGTH);

export const ticketSchema = z.object({
  id: idSchema,
  /** From `createTicketCode`. */
  code: z.string().regex(/^[a-z0-9]{32}$/),
  timeSlotId: idSchema,
  slotStartsAt: timestampSchema,
  priceCategoryId: idSchema,
  priceCategoryName: copiedTextSchema,
  priceCents: centsSchema,
  vatRatePercent: vatRatePercentSchema,
  seatId: textSchema.nullable(),
  seatLabel: copiedTextSchema.nullable(),
  holderName: textSchema.nullable(),
  holderEmail: emailSchema.nullable(),
});

export const cardTypeSchema = z.enum(['debit', 'credit']);

export const terminalTransactionSchema = z.object({
  terminalId: textSchema.nullable(),
  receiptNumber: textSchema.nullable(),
  traceNumber: textSchema.nullable(),
  authorisationCode: textSchema.nullable(),
  /** "girocard", "Visa". */
  cardName: textSchema.nullable(),
  cardLastDigits: z
    .string()
    .regex(/^\d{4}$/)
    .nullable(),
});

/** A free order is paid in cash with `tenderedCents` 0. */
export const paymentSchema = z.discriminatedUnion('method', [
  z.object({ method: z.literal('cash'), tenderedCents: centsSchema }),
  z.object({
    method: z.literal('card_terminal'),
    cardType: cardTypeSchema,
    terminal: terminalTransactionSchema,
  }),
  z.object({ method: z.literal('card_external'), cardType: cardTypeSchema }),
]);

/** An order is for one event and may mix its time slots. */
export const orderSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  eventTitle: copiedTextSchema,
  venue: copiedTextSchema,
  language: languageSchema,
  /** When the first item was put into the cart. */
  startedAt: timestampSchema,
  tickets: z.array(ticketSchema).min(1).max(MAX_TICKETS_PER_ORDER),
});

export const paidOrderSchema = orderSchema.extend({
  origin: recordOriginSchema,
  paidAt: timestampSchema,
  payment: paymentSchema,
});

export type Ticket = z.infer<typeof ticketSchema>;
export type CardType = z.infer<typeof cardTypeSchema>;
export type TerminalTransaction = z.infer<typeof terminalTransactionSchema>;
export type Payment = z.infer<typeof paymentSchema>;
export type PaymentMethod = Payment['method'];
export type Order = z.infer<typeof orderSchema>;
export type PaidOrder = z.infer<typeof paidOrderSchema>;

function hasDuplicates(values: readonly string[]): boolean {
  return new Set(values).size < values.length;
}

const submittedOrderSchema = paidOrderSchema
  .partial({ origin: true, paidAt: true, payment: true })
  .superRefine(({ tickets, origin, paidAt, payment }, context) => {
    const totalCents = calculateTotalCents(tickets);
    const seatKeys = tickets.flatMap(({ timeSlotId, seatId }) =>
      seatId === null ? [] : [`${timeSlotId}/${seatId}`],
    );
    if (!origin !== !payment || !paidAt !== !payment) {
      context.addIssue('origin, paidAt and payment must be sent together');
    }
    if (totalCents > MAX_AMOUNT_CENTS) {
      context.addIssue(`totalCents ${totalCents} exceeds ${MAX_AMOUNT_CENTS}`);
    }
    if (payment?.method === 'cash' && payment.tenderedCents < totalCents) {
      context.addIssue(
        `tenderedCents ${payment.tenderedCents} is less than totalCents ${totalCents}`,
      );
    }
    if (
      [tickets.map(({ id }) => id), tickets.map(({ code }) => code), seatKeys].some(hasDuplicates)
    ) {
      context.addIssue('tickets must differ in id, code and seat');
    }
  });

/** Why a paid order that was booked needs the manager's attention. */
export const orderFlagSchema = z.enum([
  'over_capacity',
  'price_changed',
  'not_on_sale',
  'holder_name_missing',
  'seat_conflict',
  'paid_after_abort',
]);

export type OrderFlag = z.infer<typeof orderFlagSchema>;

/**
 * An `Order` is checked and reserved, or refused with 409 and not stored. A `PaidOrder` is booked
 * whether or not it was opened before. A manager sends it to book an entry that was rejected.
 */
export const submitOrderEndpoint = defineEndpoint({
  method: 'POST',
  path: '/orders',
  access: ['sell', 'manageUsers'],
  body: submittedOrderSchema,
  response: z.object({
    id: idSchema,
    state: z.enum(['open', 'paid']),
    /** Null while the order is open. */
    number: z.string().nullable(),
    flags: z.array(orderFlagSchema),
  }),
});

export const orderAbortSchema = z.object({
  /** The id of the abort's own fiscal record, not that of the order. */
  id: idSchema,
  origin: recordOriginSchema,
  startedAt: timestampSchema,
  abortedAt: timestampSchema,
});

export type OrderAbort = z.infer<typeof orderAbortSchema>;

/**
 * Frees the order's seats and capacity, also in the shop, before it answers. It accepts an order
 * that the server has not seen, and then refuses to open it.
 */
export const abortOrderEndpoint = defineEndpoint({
  method: 'POST',
  path: '/orders/:id/abort',
  access: ['sell', 'manageUsers'],
  params: idParamsSchema,
  body: orderAbortSchema,
  response: emptyResponseSchema,
});

/** Waits a few seconds for the signature of a paid order or a reversal, then answers `pending`. */
export const signOrderEndpoint = defineEndpoint({
  method: 'POST',
  path: '/orders/:id/sign',
  access: ['sell', 'cancel', 'reprint', 'manageUsers'],
  params: idParamsSchema,
  response: fiscalResultSchema,
});

export const reprintSchema = z.object({
  id: idSchema,
  document: z.enum(['ticket', 'plastic_card', 'receipt']),
  /** Empty for a receipt. */
  ticketIds: z.array(idSchema).max(MAX_TICKETS_PER_ORDER),
  printedAt: timestampSchema,
  /** Printed without a connection. It is counted even if a ticket was cancelled meanwhile. */
  isAlreadyPrinted: z.boolean(),
});

export type Reprint = z.infer<typeof reprintSchema>;

/** Counts a reprint of a box-office or online order. `:id` is the order's id. */
export const reprintOrderEndpoint = defineEndpoint({
  method: 'POST',
  path: '/orders/:id/reprints',
  access: 'reprint',
  params: idParamsSchema,
  body: reprintSchema,
  response: emptyResponseSchema,
});
