import { z } from 'zod';
import {
  calculateCountedCents,
  DENOMINATION_VALUES_CENTS,
  MAX_DENOMINATION_COUNT,
} from '@/domain/day-close';
import { businessDaySchema, CASH_BOOK_RIGHTS, cashTotalsSchema } from './cash-book';
import { defineEndpoint } from './endpoint';
import {
  centsSchema,
  idParamsSchema,
  idSchema,
  signedCentsSchema,
  timestampSchema,
  vatRatePercentSchema,
} from './fields';
import { fiscalResultSchema, paymentTypeSchema } from './fiscal';

const denominationCountSchema = z.object({
  valueCents: z.int().positive(),
  count: z.int().min(1).max(MAX_DENOMINATION_COUNT),
});

export const dayCloseRequestSchema = z
  .object({
    id: idSchema,
    /** The last number that the device has used. The server must have that record. */
    lastRecordNumber: z.int().min(0),
    countedCents: centsSchema,
    /** Empty if the cash was counted as one amount. */
    denominations: z
      .array(denominationCountSchema.extend({ valueCents: z.literal(DENOMINATION_VALUES_CENTS) }))
      .max(DENOMINATION_VALUES_CENTS.length)
      .default([]),
  })
  .refine(
    ({ denominations, countedCents }) =>
      denominations.length === 0 || calculateCountedCents(denominations) === countedCents,
    { path: ['denominations'], message: 'denominations do not add up to countedCents' },
  );

/** `day_close_blocked` carries these as `details.blockers`. */
export const dayCloseBlockerSchema = z.object({
  kind: z.enum(['unsynced', 'rejected', 'card_outcome', 'pending', 'refused', 'outage']),
  count: z.int(),
});

export const dayCloseSchema = z.object({
  id: idSchema,
  closedAt: timestampSchema,
  cashierName: z.string(),
  expectedCents: signedCentsSchema,
  countedCents: centsSchema,
  differenceCents: signedCentsSchema,
  denominations: z.array(denominationCountSchema),
  /** The result of the daily closing. */
  fiscalResult: fiscalResultSchema,
});

/** Sales minus reversals. */
const takingsSchema = z.object({ totalCents: signedCentsSchema, ticketCount: z.int() });
const namedTakingsSchema = takingsSchema.extend({ id: idSchema, name: z.string() });

/** The interim report of an open day, or the Z report of a closed one. */
export const dayReportSchema = z.object({
  day: businessDaySchema,
  close: dayCloseSchema.nullable(),
  cashTotals: cashTotalsSchema,
  takings: takingsSchema,
  takingsByPaymentType: z.array(takingsSchema.extend({ paymentType: paymentTypeSchema })),
  takingsByEvent: z.array(namedTakingsSchema),
  takingsByCashier: z.array(namedTakingsSchema),
  /** Only hours with a sale or a reversal, ascending. */
  takingsByHour: z.array(takingsSchema.extend({ startsAt: timestampSchema })),
  /** Sums of the receipts' printed values. */
  vatTotals: z.array(
    z.object({
      vatRatePercent: vatRatePercentSchema,
      grossCents: signedCentsSchema,
      netCents: signedCentsSchema,
      vatCents: signedCentsSchema,
    }),
  ),
  saleCount: z.int(),
  reversalCount: z.int(),
  reversedCents: signedCentsSchema,
  abortCount: z.int(),
  /** Receipts without a TSE signature. */
  unsignedCount: z.int(),
});

export const closedDaySchema = businessDaySchema.extend({
  closedAt: timestampSchema,
  takingsCents: signedCentsSchema,
  differenceCents: signedCentsSchema,
});

export type DayCloseRequest = z.infer<typeof dayCloseRequestSchema>;
export type DayCloseBlocker = z.infer<typeof dayCloseBlockerSchema>;
export type DayClose = z.infer<typeof dayCloseSchema>;
export type DayReport = z.infer<typeof dayReportSchema>;
export type ClosedDay = z.infer<typeof closedDaySchema>;

/** What the server knows to prevent a day close of the caller's register. */
export const listDayCloseBlockersEndpoint = defineEndpoint({
  method: 'GET',
  path: '/day-close-blockers',
  access: 'dayclose',
  response: z.object({ blockers: z.array(dayCloseBlockerSchema) }),
});

/** Idempotent by `id`. Waits up to `SIGNATURE_TIMEOUT_MS` for the closing's signature. */
export const closeDayEndpoint = defineEndpoint({
  method: 'POST',
  path: '/day-closes',
  access: 'dayclose',
  body: dayCloseRequestSchema,
  response: dayReportSchema,
});

/** Tells a device whether a day close that it got no reply to was stored. */
export const getDayCloseEndpoint = defineEndpoint({
  method: 'GET',
  path: '/day-closes/:id',
  access: 'dayclose',
  params: idParamsSchema,
  response: dayReportSchema,
});

/** A page of the closed days of the caller's register, newest first. */
export const listClosedDaysEndpoint = defineEndpoint({
  method: 'GET',
  path: '/business-days',
  access: CASH_BOOK_RIGHTS,
  query: z.object({ beforeZNumber: z.coerce.number<number>().int().positive().optional() }),
  response: z.object({ days: z.array(closedDaySchema) }),
});

export const getDayReportEndpoint = defineEndpoint({
  method: 'GET',
  path: '/business-days/:id/report',
  access: CASH_BOOK_RIGHTS,
  params: idParamsSchema,
  response: dayReportSchema,
});
