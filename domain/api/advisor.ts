import { z } from 'zod';
import { ACCESS_OUTCOMES, ADVISOR_RESOURCES, GRANT_STATES } from '@/domain/advisor';
import { defineEndpoint } from './endpoint';
import { emailSchema, idParamsSchema, idSchema, languageSchema, timestampSchema } from './fields';

export const advisorErrorStatuses = {
  /** `details.maxDayCount` is the longest lifetime. */
  grant_expiry_invalid: 400,
} as const;

const grantRequestSchema = z.object({
  /** Makes the request idempotent. */
  id: idSchema.optional(),
  email: emailSchema,
  expiresAt: timestampSchema,
  /** Of the e-mail. The page follows the advisor's browser. */
  language: languageSchema.default('de'),
});

const grantSchema = z.object({
  id: idSchema,
  email: z.string(),
  state: z.enum(GRANT_STATES),
  mailState: z.enum(['pending', 'sent', 'failed']),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
  revokedAt: timestampSchema.nullable(),
  lastAccessAt: timestampSchema.nullable(),
  /** Holds the token. Null unless the grant is active. */
  url: z.string().nullable(),
});

const accessSchema = z.object({
  id: z.int(),
  resource: z.enum(ADVISOR_RESOURCES),
  /** The name of the file or of the closing. */
  subject: z.string().nullable(),
  outcome: z.enum(ACCESS_OUTCOMES),
  clientIp: z.string(),
  accessedAt: timestampSchema,
});

const accessPageSchema = z.object({
  accesses: z.array(accessSchema),
  nextBeforeId: z.int().nullable(),
});

export type GrantRequest = z.infer<typeof grantRequestSchema>;
export type AdvisorGrant = z.infer<typeof grantSchema>;
export type AdvisorAccess = z.infer<typeof accessSchema>;
export type AdvisorAccessPage = z.infer<typeof accessPageSchema>;

/** Also queues the e-mail with the link. */
export const createGrantEndpoint = defineEndpoint({
  method: 'POST',
  path: '/advisor-grants',
  access: 'export',
  body: grantRequestSchema,
  response: grantSchema,
});

/** Newest first. */
export const listGrantsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/advisor-grants',
  access: 'export',
  response: z.object({ grants: z.array(grantSchema) }),
});

export const revokeGrantEndpoint = defineEndpoint({
  method: 'POST',
  path: '/advisor-grants/:id/revoke',
  access: 'export',
  params: idParamsSchema,
  response: grantSchema,
});

/** Newest first. */
export const listAccessesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/advisor-grants/:id/accesses',
  access: 'export',
  params: idParamsSchema,
  query: z.object({ beforeId: z.coerce.number<number>().int().positive().optional() }),
  response: accessPageSchema,
});
