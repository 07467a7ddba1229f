import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import {
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  signedCentsSchema,
  textSchema,
  timestampSchema,
} from './fields';

export const fiscalErrorStatuses = {
  no_free_cashbox: 409,
  record_number_used: 409,
  record_not_refused: 409,
} as const;

/** How long a receipt waits for its signature before it prints with "TSE failure". */
export const SIGNATURE_TIMEOUT_MS = 5000;

/** Records with amounts. Each has a `BON_ID` and belongs to a business day. */
const RECEIPT_RECORD_TYPES = [
  'sale',
  'reversal',
  'abort',
  'float',
  'cash_in',
  'cash_out',
  'difference',
  'removal',
] as const;

/** Records without amounts, which control the middleware. */
export const CONTROL_RECORD_TYPES = [
  'initial_operation',
  'zero_receipt',
  'daily_closing',
  'monthly_closing',
  'yearly_closing',
] as const;

export const fiscalRecordTypeSchema = z.enum([...RECEIPT_RECORD_TYPES, ...CONTROL_RECORD_TYPES]);
export const paymentTypeSchema = z.enum(['cash', 'debit_card', 'credit_card']);

/** The TSE's values, unchanged. A receipt must not shorten or reformat them. */
export const tseSignatureSchema = z.object({
  /** The middleware's `ftReceiptIdentification`. */
  fiscalTxId: z.string(),
  registerSerialNumber: z.string(),
  tseSerialNumber: z.string(),
  transactionNumber: z.int(),
  signatureCounter: z.int(),
  startTime: z.string(),
  endTime: z.string(),
  /** Base64. */
  signature: z.string(),
  /** Base64. */
  publicKey: z.string(),
  algorithm: z.string(),
  logTimeFormat: z.string(),
  processType: z.string(),
  processData: z.string(),
  /** Null for zero receipts and closings. */
  qrPayload: z.string().nullable(),
  /** The earliest time in the request: for a sale, that of its first cart item. */
  firstItemTime: z.string().nullable(),
  certificationId: z.string().nullable(),
});

/** A receipt prints "TSE failure" unless `state` is `signed`. */
export const fiscalResultSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('pending') }),
  tseSignatureSchema.extend({ state: z.literal('signed') }),
  z.object({ state: z.literal('failed') }),
]);

/** `register_offline` is logged when the register's delayed records arrive, so it is never open. */
export const outageKindSchema = z.enum([
  'middleware_unreachable',
  'tse_failure',
  'register_offline',
]);

export const fiscalOutageSchema = z.object({
  id: idSchema,
  kind: outageKindSchema,
  cause: z.string(),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  affectedCount: z.int(),
  /** The first few of the affected receipts. */
  affectedReceiptNumbers: z.array(z.string()),
});

export const refusedRecordSchema = z.object({
  id: idSchema,
  type: fiscalRecordTypeSchema,
  receiptNumber: z.string().nullable(),
  totalCents: signedCentsSchema,
  occurredAt: timestampSchema,
  refusal: z.string(),
});

/** The register's part of the notification under § 146a (4) AO. */
export const registerNotificationSchema = z.object({
  manufacturer: z.string(),
  model: z.string(),
  softwareVersion: z.string(),
  acquiredAt: timestampSchema,
  /** Null until the middleware has signed the initial operation. */
  commissioning: z
    .object({
      commissionedAt: timestampSchema,
      registerSerialNumber: z.string(),
      tseSerialNumber: z.string(),
      tseCertificationId: z.string().nullable(),
      tseActivatedAt: timestampSchema,
    })
    .nullable(),
});

export const fiscalStatusSchema = z.object({
  state: z.enum(['starting', 'operational', 'refused', 'middleware_unreachable', 'tse_failure']),
  /** Records that wait for the middleware, without the refused ones. */
  pendingCount: z.int(),
  lastSignature: z.object({ signedAt: timestampSchema, signatureCounter: z.int() }).nullable(),
  refusedCount: z.int(),
  /** The oldest refused records. */
  refusedRecords: z.array(refusedRecordSchema),
  /** The latest outages, newest first. */
  outages: z.array(fiscalOutageSchema),
  notification: registerNotificationSchema,
});

export type FiscalRecordType = z.infer<typeof fiscalRecordTypeSchema>;
export type ControlRecordType = (typeof CONTROL_RECORD_TYPES)[number];
export type PaymentType = z.infer<typeof paymentTypeSchema>;
export type TseSignature = z.infer<typeof tseSignatureSchema>;
export type FiscalResult = z.infer<typeof fiscalResultSchema>;
export type OutageKind = z.infer<typeof outageKindSchema>;
export type FiscalOutage = z.infer<typeof fiscalOutageSchema>;
export type RefusedRecord = z.infer<typeof refusedRecordSchema>;
export type RegisterNotification = z.infer<typeof registerNotificationSchema>;
export type FiscalStatus = z.infer<typeof fiscalStatusSchema>;

/** The status of the caller's register. */
export const getFiscalStatusEndpoint = defineEndpoint({
  method: 'GET',
  path: '/fiscal/status',
  access: 'cashier',
  response: fiscalStatusSchema,
});

/** Sends waiting records at once and, during a TSE failure, a zero receipt. */
export const checkFiscalConnectionEndpoint = defineEndpoint({
  method: 'POST',
  path: '/fiscal/connection-checks',
  access: 'cashier',
  response: fiscalStatusSchema,
});

/** Sends the refused records of the caller's register again, after the cause was corrected. */
export const resendRefusedRecordsEndpoint = defineEndpoint({
  method: 'POST',
  path: '/fiscal/refused-records/resend',
  access: 'manageUsers',
  response: fiscalStatusSchema,
});

/** Documents a permanent refusal. The record becomes `failed` and is never sent again. */
export const documentRefusalEndpoint = defineEndpoint({
  method: 'POST',
  path: '/fiscal/refused-records/:id/documentation',
  access: 'manageUsers',
  params: idParamsSchema,
  body: z.object({ reason: textSchema }),
  response: emptyResponseSchema,
});
