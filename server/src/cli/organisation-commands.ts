import type { Command } from 'commander';
import { z } from 'zod';
import { pinSchema } from '@/domain/api/accounts';
import { companyTextSchema } from '@/domain/api/administration';
import { emailSchema, textSchema } from '@/domain/api/fields';
import { MAX_TEXT_LENGTH } from '@/domain/limits';
import { listCashiers, updateCashier } from '../accounts/cashiers';
import { findByName } from '../accounts/names';
import {
  createOrganisation,
  DEFAULT_TIME_ZONE,
  findOrganisationByEmail,
  listOrganisations,
  resetLogin,
} from '../accounts/organisations';
import type { ServerContext } from '../context';
import { StartupError } from '../startup-error';
import { createEmailOption, createOption, requireOrganisationId } from './options';
import { readSecret } from './read-secret';
import { runCommand } from './run-command';

const MIN_PASSWORD_LENGTH = 12;

const passwordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_TEXT_LENGTH)
  .regex(/^.*$/, 'Expected one line');

const timeZoneSchema = z
  .string()
  .refine(
    (timeZone) => Intl.supportedValuesOf('timeZone').includes(timeZone),
    `Expected an IANA time zone such as ${DEFAULT_TIME_ZONE}`,
  );

function readPassword(): Promise<string> {
  return readSecret('Password', passwordSchema, { isRepeated: true });
}

async function assertEmailUnused(context: ServerContext, email: string): Promise<void> {
  if (await findOrganisationByEmail(context.database, email)) {
    throw new StartupError(`An organisation already has the login ${email}.`);
  }
}

async function runCreate(
  context: ServerContext,
  options: { name: string; email: string; timeZone: string },
): Promise<string> {
  await assertEmailUnused(context, options.email);
  const id = await createOrganisation(context, { ...options, password: await readPassword() });
  return `Created ${options.name} (${id}). Next: "shop set" and "cashbox add".`;
}

async function runList({ database }: ServerContext): Promise<string> {
  const organisations = await listOrganisations(database);
  const lines = organisations.map(({ id, loginEmail, name }) => [id, loginEmail, name].join('\t'));
  return lines.join('\n') || 'No organisation exists.';
}

async function runResetLogin(
  context: ServerContext,
  { email, newEmail = email }: { email: string; newEmail?: string },
): Promise<string> {
  const organisationId = await requireOrganisationId(context, email);
  if (newEmail.toLowerCase() !== email.toLowerCase()) await assertEmailUnused(context, newEmail);
  await resetLogin(context, organisationId, { email: newEmail, password: await readPassword() });
  return `The login is now ${newEmail} with the new password. All devices are signed out.`;
}

async function runResetPin(
  context: ServerContext,
  options: { email: string; cashier: string },
): Promise<string> {
  const organisationId = await requireOrganisationId(context, options.email);
  const cashier = findByName(await listCashiers(context.database, organisationId), options.cashier);
  if (!cashier) throw new StartupError(`The organisation has no cashier "${options.cashier}".`);
  const pin = await readSecret('PIN', pinSchema, { isRepeated: true });
  await updateCashier(context, { organisationId, cashier: null }, cashier.id, { pin });
  return `${cashier.name} has a new PIN.`;
}

export function addOrganisationCommands(program: Command): void {
  const group = program.command('organisation').description('organisations and their logins');
  group
    .command('create')
    .description('create an organisation; reads its password')
    .addOption(createOption('--name <name>', "the company's name", companyTextSchema))
    .addOption(createEmailOption())
    .addOption(
      createOption('--time-zone <zone>', 'of the venue', timeZoneSchema).default(DEFAULT_TIME_ZONE),
    )
    .action((options) => runCommand((context) => runCreate(context, options)));
  group
    .command('list')
    .description('print the id, login and name of each organisation')
    .action(() => runCommand(runList));
  group
    .command('reset-login')
    .description('read a new password and sign out all devices')
    .addOption(createEmailOption())
    .addOption(
      createOption('--new-email <address>', 'a new login', emailSchema).makeOptionMandatory(false),
    )
    .action((options) => runCommand((context) => runResetLogin(context, options)));
  group
    .command('reset-pin')
    .description('read a new PIN, for an only manager who has forgotten it')
    .addOption(createEmailOption())
    .addOption(createOption('--cashier <name>', "the cashier's full name", textSchema))
    .action((options) => runCommand((context) => runResetPin(context, options)));
}
