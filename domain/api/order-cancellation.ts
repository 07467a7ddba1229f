import { z } from 'zod';
import { MAX_TICKETS_PER_ORDER } from '@/domain/limits';
import { defineEndpoint } from './endpoint';
import {
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  signedCentsSchema,
  textSchema,
  timestampSchema,
} from './fields';
import { fiscalResultSchema } from './fiscal';
import { terminalTransactionSchema } from './orders';

export const reversalSchema = z.object({
  id: idSchema,
  number: z.string(),
  /** The register that created the reversal. Only it pays out. */
  registerId: idSchema,
  registerName: z.string(),
  registerSerialNumber: z.string().nullable(),
  cashierName: z.string(),
  reason: z.string(),
  ticketIds: z.array(idSchema),
  /** Zero or negative. */
  totalCents: signedCentsSchema,
  createdAt: timestampSchema,
  /** True until the outcome of a refund on the card terminal is recorded. */
  isRefundDue: z.boolean(),
  refundTerminal: terminalTransactionSchema.nullable(),
  fiscalResult: fiscalResultSchema,
});

export type Reversal = z.infer<typeof reversalSchema>;

const cancellationSchema = z.object({
  /** The id of the reversal. A repeated request returns the stored reversal. */
  id: idSchema,
  /** Default: every ticket that is not cancelled yet. */
  ticketIds: z.array(idSchema).min(1).max(MAX_TICKETS_PER_ORDER).optional(),
  reason: textSchema,
});

export type Cancellation = z.infer<typeof cancellationSchema>;

export const cancelOrderEndpoint = defineEndpoint({
  method: 'POST',
  path: '/orders/:id/cancel',
  access: 'cancel',
  params: idParamsSchema,
  body: cancellationSchema,
  response: reversalSchema,
});

export const dueRefundSchema = z.object({
  reversalId: idSchema,
  orderId: idSchema,
  orderNumber: z.string(),
  registerId: idSchema,
  registerName: z.string(),
  /** Positive. */
  amountCents: z.int(),
  createdAt: timestampSchema,
});

export type DueRefund = z.infer<typeof dueRefundSchema>;

export const listDueRefundsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/due-refunds',
  access: ['cancel', 'manageUsers'],
  response: z.object({ refunds: z.array(dueRefundSchema) }),
});

/** The terminal has approved the refund. Only the reversal's register may report it. */
export const recordTerminalRefundEndpoint = defineEndpoint({
  method: 'POST',
  path: '/reversals/:id/terminal-refund',
  access: 'cancel',
  params: idParamsSchema,
  body: z.object({ terminal: terminalTransactionSchema }),
  response: emptyResponseSchema,
});

/** A manager states that the money was returned in another way. */
export const recordManualRefundEndpoint = defineEndpoint({
  method: 'POST',
  path: '/reversals/:id/manual-refund',
  access: 'manageUsers',
  params: idParamsSchema,
  body: z.object({ reason: textSchema }),
  response: emptyResponseSchema,
});
