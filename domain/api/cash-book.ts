import { z } from 'zod';
import {
  CASH_BOOK_ENTRY_TYPES,
  CASH_CATEGORIES,
  CASH_CATEGORIES_BY_DIRECTION,
} from '@/domain/cash-book';
import { defineEndpoint } from './endpoint';
import {
  centsSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  recordOriginSchema,
  signedCentsSchema,
  textSchema,
  timestampSchema,
} from './fields';
import { fiscalResultSchema } from './fiscal';

export const cashBookErrorStatuses = {
  /** Raised by the app: the server books a movement whose cash has already left the drawer. */
  insufficient_cash: 409,
  day_not_open: 409,
  day_close_blocked: 409,
} as const;

/** Either right allows reading the cash book. */
export const CASH_BOOK_RIGHTS = ['cashbook', 'dayclose'] as const;
export const CASH_BOOK_PAGE_SIZE = 50;

export const openingFloatSchema = z.object({
  id: idSchema,
  origin: recordOriginSchema,
  occurredAt: timestampSchema,
  amountCents: centsSchema,
});

export const cashMovementSchema = openingFloatSchema
  .extend({
    direction: z.enum(['cash_in', 'cash_out']),
    category: z.enum(CASH_CATEGORIES),
    /** Positive in both directions. */
    amountCents: centsSchema.min(1),
    reason: textSchema,
  })
  .refine(({ direction, category }) => CASH_CATEGORIES_BY_DIRECTION[direction].includes(category), {
    path: ['category'],
    message: 'category is not allowed for this direction',
  });

export const cashBookEntrySchema = z.object({
  id: idSchema,
  type: z.enum(CASH_BOOK_ENTRY_TYPES),
  receiptNumber: z.string(),
  /** Negative when cash leaves the drawer. */
  amountCents: signedCentsSchema,
  balanceAfterCents: signedCentsSchema,
  category: z.enum(CASH_CATEGORIES).nullable(),
  reason: z.string().nullable(),
  cashierName: z.string(),
  occurredAt: timestampSchema,
});

export const cashTotalsSchema = z.record(z.enum(CASH_BOOK_ENTRY_TYPES), signedCentsSchema);

export const businessDaySchema = z.object({
  id: idSchema,
  /** The number that this day's closing has or will have. */
  zNumber: z.int(),
  businessDate: dateSchema,
  openedAt: timestampSchema,
});

export const cashBalanceSchema = z.object({
  /** Null from day close until the next record. */
  day: businessDaySchema.nullable(),
  balanceCents: signedCentsSchema,
  totals: cashTotalsSchema,
  /** The amounts include the caller's records up to this number. */
  lastRecordNumber: z.int(),
  /** Proposed for the next day. */
  lastFloatCents: centsSchema.nullable(),
});

/** The balance and the open day's latest entries, newest first. */
export const cashBookSchema = cashBalanceSchema.extend({ entries: z.array(cashBookEntrySchema) });

export type OpeningFloat = z.infer<typeof openingFloatSchema>;
export type CashMovement = z.infer<typeof cashMovementSchema>;
export type CashBookEntry = z.infer<typeof cashBookEntrySchema>;
export type BusinessDay = z.infer<typeof businessDaySchema>;
export type CashBalance = z.infer<typeof cashBalanceSchema>;
export type CashBook = z.infer<typeof cashBookSchema>;

const storedEntrySchema = z.object({ id: idSchema });

/** Idempotent by `id`. */
export const recordFloatEndpoint = defineEndpoint({
  method: 'POST',
  path: '/cash-book/floats',
  access: ['sell', 'cashbook', 'manageUsers'],
  body: openingFloatSchema,
  response: storedEntrySchema,
});

/** Idempotent by `id`. */
export const recordCashMovementEndpoint = defineEndpoint({
  method: 'POST',
  path: '/cash-book/movements',
  access: ['cashbook', 'manageUsers'],
  body: cashMovementSchema,
  response: storedEntrySchema,
});

/** Waits up to `SIGNATURE_TIMEOUT_MS` for the signature. */
export const signCashMovementEndpoint = defineEndpoint({
  method: 'POST',
  path: '/cash-book/movements/:id/sign',
  access: 'cashbook',
  params: idParamsSchema,
  response: fiscalResultSchema,
});

/** Every cashier needs to know whether a day is open and how much cash can be paid out. */
export const getCashBalanceEndpoint = defineEndpoint({
  method: 'GET',
  path: '/cash-book/balance',
  access: 'cashier',
  response: cashBalanceSchema,
});

export const getCashBookEndpoint = defineEndpoint({
  method: 'GET',
  path: '/cash-book',
  access: CASH_BOOK_RIGHTS,
  response: cashBookSchema,
});

/** A page of a business day's entries, newest first, after the entry `afterId`. */
export const listCashBookEntriesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/business-days/:id/entries',
  access: CASH_BOOK_RIGHTS,
  params: idParamsSchema,
  query: z.object({ afterId: idSchema.optional() }),
  response: z.object({ entries: z.array(cashBookEntrySchema) }),
});
