/** Sign-in, and what a device knows about its organisation. `administration.ts` changes it. */
import { z } from 'zod';
import { MAX_TEXT_LENGTH } from '@/domain/limits';
import { isValidPin } from '@/domain/pin';
import { defineEndpoint } from './endpoint';
import {
  emailSchema,
  emptyResponseSchema,
  idSchema,
  recordOriginSchema,
  rightSchema,
  signedCentsSchema,
  textSchema,
  timestampSchema,
} from './fields';

export const accountErrorStatuses = {
  wrong_login: 401,
  too_many_logins: 429,
  wrong_pin: 403,
  pin_locked: 423,
  cashier_deactivated: 403,
  foreign_origin: 403,
  manager_exists: 409,
  last_manager: 409,
  name_taken: 409,
  company_data_missing: 409,
  closing_required: 409,
  register_taken: 409,
  device_already_bound: 409,
  register_not_bound: 409,
  // The app raises these two itself, for credentials that the device does not hold.
  cashier_signed_out: 403,
  offline_sign_in_unavailable: 403,
} as const;

export const pinSchema = z.string().refine(isValidPin, 'Expected 4 to 6 digits');

const addressSchema = z.object({ street: z.string(), postalCode: z.string(), city: z.string() });

/** The nullable fields are null until a manager has entered the company data. */
export const organisationSchema = z.object({
  id: idSchema,
  name: z.string(),
  timeZone: z.string(),
  address: addressSchema.nullable(),
  /** Complete company data has `taxNumber`, `vatId` or both. */
  taxNumber: z.string().nullable(),
  vatId: z.string().nullable(),
  venueName: z.string().nullable(),
  venueAddress: addressSchema.nullable(),
});

export const cashierSchema = z.object({
  id: idSchema,
  name: z.string(),
  rights: z.array(rightSchema),
  isActive: z.boolean(),
  /** Increases with each new PIN. */
  pinVersion: z.int(),
});

export const registerSchema = z.object({ id: idSchema, name: z.string() });

const boundRegisterSchema = registerSchema.extend({
  /** For receipts without a signature. Null until the middleware has signed the initial operation. */
  serialNumber: z.string().nullable(),
});

const bindingSchema = z.object({
  id: idSchema,
  numberPrefix: z.string(),
  /** The highest record number of this binding that the server has stored, or 0. */
  lastRecordNumber: z.int(),
});

export const sessionSchema = z.object({
  organisation: organisationSchema,
  cashiers: z.array(cashierSchema),
  register: boundRegisterSchema.nullable(),
  binding: bindingSchema.nullable(),
});

const cashierSignInSchema = z.object({ token: z.string(), cashier: cashierSchema });

export type Address = z.infer<typeof addressSchema>;
export type Organisation = z.infer<typeof organisationSchema>;
export type Cashier = z.infer<typeof cashierSchema>;
export type Register = z.infer<typeof registerSchema>;
export type BoundRegister = z.infer<typeof boundRegisterSchema>;
export type Binding = z.infer<typeof bindingSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type CashierSignIn = z.infer<typeof cashierSignInSchema>;

/** Returns a device token. A known `installationId` keeps its device and register binding. */
export const loginEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/login',
  access: 'public',
  body: z.object({
    email: emailSchema,
    password: z.string().min(1).max(MAX_TEXT_LENGTH),
    installationId: idSchema,
    deviceName: textSchema,
  }),
  response: z.object({ token: z.string(), session: sessionSchema }),
});

/** Revokes the device token and suspends the device's cashier tokens until the next login. */
export const logoutEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/logout',
  access: 'device',
  response: emptyResponseSchema,
});

/** Returns a token for this cashier on this device. Other cashiers' tokens stay valid. */
export const pinSignInEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/pin',
  access: 'device',
  body: z.object({ cashierId: idSchema, pin: pinSchema }),
  response: cashierSignInSchema,
});

/** Creates and signs in a cashier with all rights, while the organisation has no cashier. */
export const createFirstManagerEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/first-manager',
  access: 'device',
  body: z.object({ name: textSchema, pin: pinSchema }),
  response: cashierSignInSchema,
});

export const getSessionEndpoint = defineEndpoint({
  method: 'GET',
  path: '/session',
  access: 'device',
  response: sessionSchema,
});

/** Audits that a manager dropped a rejected outbox entry. Idempotent by the entry's `id`. */
export const discardOutboxEntryEndpoint = defineEndpoint({
  method: 'POST',
  path: '/outbox-discards',
  access: 'manageUsers',
  body: z.object({
    id: idSchema,
    kind: textSchema,
    origin: recordOriginSchema.nullable(),
    receiptNumber: textSchema.nullable(),
    amountCents: signedCentsSchema.nullable(),
    createdAt: timestampSchema,
    rejectionCode: textSchema,
    reason: textSchema,
  }),
  response: emptyResponseSchema,
});
