import { z } from 'zod';
import { isTerminalPassword } from '@/domain/card-terminal';
import { isHost, MAX_PORT } from '@/domain/network-address';
import { defineEndpoint } from './endpoint';
import { centsSchema, emptyResponseSchema, idSchema, textSchema } from './fields';

export const cardTerminalErrorStatuses = {
  /** Another register is paired with this terminal. */
  terminal_taken: 409,
} as const;

const pairedTerminalSchema = z.object({
  host: textSchema.refine(isHost, 'Expected an IPv4 address or a host name'),
  port: z.int().min(1).max(MAX_PORT),
  password: z.string().refine(isTerminalPassword, 'Expected 6 digits'),
  terminalId: textSchema.nullable(),
});

const cardSettingsSchema = z.object({
  terminal: pairedTerminalSchema.nullable(),
  emailPromptAfterCard: z.boolean(),
});

export type CardSettings = z.infer<typeof cardSettingsSchema>;

/** The settings of the caller's register. Its device needs the password to drive the terminal. */
export const getCardSettingsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/card-settings',
  access: 'device',
  response: cardSettingsSchema,
});

export const updateCardSettingsEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/card-settings',
  access: 'setupPrinters',
  body: cardSettingsSchema.partial(),
  response: cardSettingsSchema,
});

const cardOutcomeSchema = z.object({
  id: idSchema,
  purpose: z.enum(['payment', 'refund']),
  /** The order of a payment, or the reversal of a refund. */
  subjectId: idSchema,
  amountCents: centsSchema,
  isBooked: z.boolean(),
  reason: textSchema,
});

export type CardOutcome = z.infer<typeof cardOutcomeSchema>;

/** Audits what a manager read in the terminal's journal. Idempotent by `id`. */
export const recordCardOutcomeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/card-outcomes',
  access: 'manageUsers',
  body: cardOutcomeSchema,
  response: emptyResponseSchema,
});
