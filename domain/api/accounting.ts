import { z } from 'zod';
import { ACCOUNT_ROLES, ACCOUNTING_VARIANTS, CHARTS, NUMBER_RANGES } from '@/domain/accounting';
import { defineEndpoint } from './endpoint';
import { idSchema, languageSchema, timestampSchema } from './fields';

export const accountingErrorStatuses = {
  accounting_not_configured: 409,
  /** The provider has not registered this server with DATEV. */
  datev_unavailable: 409,
} as const;

function createRangeSchema({ min, max }: { min: number; max: number }): z.ZodInt {
  return z.int().min(min).max(max);
}

const accountSchema = createRangeSchema(NUMBER_RANGES.account);

const accountingSettingsSchema = z.object({
  variant: z.enum(ACCOUNTING_VARIANTS),
  chart: z.enum(CHARTS),
  consultantNumber: createRangeSchema(NUMBER_RANGES.consultantNumber),
  clientNumber: createRangeSchema(NUMBER_RANGES.clientNumber),
  fiscalYearStartMonth: createRangeSchema(NUMBER_RANGES.fiscalYearStartMonth),
  /** Only the accounts that differ from the chart's defaults. */
  accounts: z.partialRecord(z.enum(ACCOUNT_ROLES), accountSchema),
  /** Likewise, by register id. */
  cashAccounts: z.record(idSchema, accountSchema),
});

const transferSchema = z.object({
  id: idSchema,
  /** YYYY-MM. */
  month: z.string(),
  closingCount: z.int(),
  /** After `failed`, the next accounting export sends the closings again; after `partial` it does not. */
  state: z.enum(['pending', 'succeeded', 'partial', 'failed']),
  /** DATEV's own words, or the technical reason of a delay. */
  detail: z.string().nullable(),
  createdAt: timestampSchema,
});

const accountingSchema = z.object({
  settings: accountingSettingsSchema.nullable(),
  /** In order of creation, for `getDefaultCashAccount`. */
  registers: z.array(z.object({ id: idSchema, name: z.string() })),
  link: z.enum(['unavailable', 'not_linked', 'linked', 'expired']),
  /** The latest uploads, newest first. */
  transfers: z.array(transferSchema),
});

export type AccountingSettings = z.infer<typeof accountingSettingsSchema>;
export type AccountingTransfer = z.infer<typeof transferSchema>;
export type Accounting = z.infer<typeof accountingSchema>;

export const getAccountingEndpoint = defineEndpoint({
  method: 'GET',
  path: '/accounting',
  access: 'export',
  response: accountingSchema,
});

/** A link is for one variant and DATEV client, so changing either ends it. */
export const saveAccountingSettingsEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/accounting/settings',
  access: 'export',
  body: accountingSettingsSchema,
  response: accountingSchema,
});

/** Returns DATEV's sign-in page, for the system browser. It is valid for 10 minutes. */
export const startDatevLinkEndpoint = defineEndpoint({
  method: 'POST',
  path: '/accounting/link',
  access: 'export',
  body: z.object({ language: languageSchema }),
  response: z.object({ authorizeUrl: z.string() }),
});

export const endDatevLinkEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/accounting/link',
  access: 'export',
  response: accountingSchema,
});
