/** Company data, cashiers, registers and the audit log. Error codes are in `accounts.ts`. */
import { z } from 'zod';
import {
  isValidPostalCode,
  isValidTaxNumber,
  isValidVatId,
  MAX_COMPANY_TEXT_LENGTH,
  normalizeVatId,
} from '@/domain/company';
import { RIGHTS } from '@/domain/rights';
import {
  cashierSchema,
  organisationSchema,
  pinSchema,
  registerSchema,
  sessionSchema,
} from './accounts';
import { defineEndpoint } from './endpoint';
import {
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  rightSchema,
  textSchema,
  timestampSchema,
} from './fields';

export const companyTextSchema = textSchema.max(MAX_COMPANY_TEXT_LENGTH);

const addressInputSchema = z.object({
  street: companyTextSchema,
  postalCode: z.string().trim().refine(isValidPostalCode, 'Expected 5 digits'),
  city: companyTextSchema,
});

const companyDataSchema = z
  .object({
    name: companyTextSchema,
    address: addressInputSchema,
    taxNumber: z.string().trim().refine(isValidTaxNumber, 'Expected 10 to 13 digits').nullable(),
    vatId: z
      .string()
      .overwrite(normalizeVatId)
      .refine(isValidVatId, 'Expected DE and 9 digits')
      .nullable(),
    venueName: companyTextSchema,
    venueAddress: addressInputSchema,
  })
  .refine(({ taxNumber, vatId }) => taxNumber !== null || vatId !== null, {
    path: ['taxNumber'],
    error: 'Expected taxNumber or vatId',
  });

const rightsSchema = z.array(rightSchema).max(RIGHTS.length);

const newCashierSchema = z.object({
  id: idSchema,
  name: textSchema,
  pin: pinSchema,
  rights: rightsSchema,
});

const cashierChangesSchema = z
  .object({ name: textSchema, rights: rightsSchema, isActive: z.boolean(), pin: pinSchema })
  .partial();

const registerOverviewSchema = registerSchema.extend({
  /** Null while the register is free. */
  binding: z
    .object({
      id: idSchema,
      numberPrefix: z.string(),
      deviceName: z.string(),
      boundAt: timestampSchema,
    })
    .nullable(),
});

const auditEntrySchema = z.object({
  id: z.int(),
  createdAt: timestampSchema,
  action: z.string(),
  /** Null for the provider's CLI and for a device without a cashier. */
  cashierName: z.string().nullable(),
  details: z.record(z.string(), z.unknown()),
});

const auditPageSchema = z.object({
  entries: z.array(auditEntrySchema),
  /** The `beforeId` of the next page, or null on the last page. */
  nextBeforeId: z.int().nullable(),
});

export type CompanyData = z.infer<typeof companyDataSchema>;
export type NewCashier = z.infer<typeof newCashierSchema>;
export type CashierChanges = z.infer<typeof cashierChangesSchema>;
export type RegisterOverview = z.infer<typeof registerOverviewSchema>;
export type AuditEntry = z.infer<typeof auditEntrySchema>;
export type AuditPage = z.infer<typeof auditPageSchema>;

export const updateCompanyEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/organisation',
  access: 'manageUsers',
  body: companyDataSchema,
  response: organisationSchema,
});

/** Idempotent by `id`. */
export const createCashierEndpoint = defineEndpoint({
  method: 'POST',
  path: '/cashiers',
  access: 'manageUsers',
  body: newCashierSchema,
  response: cashierSchema,
});

export const updateCashierEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/cashiers/:id',
  access: 'manageUsers',
  params: idParamsSchema,
  body: cashierChangesSchema,
  response: cashierSchema,
});

export const listRegistersEndpoint = defineEndpoint({
  method: 'GET',
  path: '/registers',
  access: 'cashier',
  response: z.object({ registers: z.array(registerOverviewSchema) }),
});

/** Needs the company data and takes one free cashbox. Idempotent by `id`. */
export const createRegisterEndpoint = defineEndpoint({
  method: 'POST',
  path: '/registers',
  access: 'manageUsers',
  body: z.object({ id: idSchema, name: textSchema }),
  response: registerSchema,
});

export const renameRegisterEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/registers/:id',
  access: 'manageUsers',
  params: idParamsSchema,
  body: z.object({ name: textSchema }),
  response: registerSchema,
});

/** Binds the calling device to a free register. */
export const bindRegisterEndpoint = defineEndpoint({
  method: 'POST',
  path: '/registers/:id/binding',
  access: 'cashier',
  params: idParamsSchema,
  response: sessionSchema,
});

/** Frees the register of a lost or retired device and revokes all tokens of that device. */
export const endBindingEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/bindings/:id',
  access: 'manageUsers',
  params: idParamsSchema,
  response: emptyResponseSchema,
});

export const listAuditEntriesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/audit-log',
  access: 'manageUsers',
  query: z.object({ beforeId: z.coerce.number<number>().int().min(1).optional() }),
  response: auditPageSchema,
});
