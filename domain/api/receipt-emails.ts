import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import {
  emailSchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  languageSchema,
} from './fields';

const receiptEmailSchema = z.object({ id: idSchema, email: emailSchema, language: languageSchema });

export type ReceiptEmail = z.infer<typeof receiptEmailSchema>;

/** Queues the receipt of the box-office order `:id`. Idempotent by the body's `id`. */
export const emailReceiptEndpoint = defineEndpoint({
  method: 'POST',
  path: '/orders/:id/receipt-emails',
  access: ['sell', 'reprint'],
  params: idParamsSchema,
  body: receiptEmailSchema,
  response: emptyResponseSchema,
});
