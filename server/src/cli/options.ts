import { InvalidArgumentError, Option } from 'commander';
import { z } from 'zod';
import { emailSchema } from '@/domain/api/fields';
import { findOrganisationByEmail } from '../accounts/organisations';
import type { ServerContext } from '../context';
import { StartupError } from '../startup-error';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/** The address of a service that receives a secret. */
export const serviceUrlSchema = z
  .url({
    protocol: /^https?$/,
    abort: true,
    error: 'Expected an address that starts with https://',
  })
  .refine((text) => {
    const { protocol, hostname } = new URL(text);
    return protocol === 'https:' || LOOPBACK_HOSTS.includes(hostname);
  }, 'Expected https://, because the token would travel unencrypted');

/** A mandatory option whose value must match `schema`. */
export function createOption(
  flags: string,
  description: string,
  schema: z.ZodType<string>,
): Option {
  return new Option(flags, description).makeOptionMandatory().argParser((text) => {
    const result = schema.safeParse(text);
    if (!result.success) throw new InvalidArgumentError(result.error.issues[0]?.message ?? '');
    return result.data;
  });
}

/** Commands identify an organisation by its login. */
export function createEmailOption(): Option {
  return createOption('--email <address>', "the organisation's login", emailSchema);
}

export async function requireOrganisationId(
  context: ServerContext,
  email: string,
): Promise<string> {
  const organisation = await findOrganisationByEmail(context.database, email);
  if (!organisation) {
    throw new StartupError(`No organisation has the login ${email}: see "organisation list".`);
  }
  return organisation.id;
}
