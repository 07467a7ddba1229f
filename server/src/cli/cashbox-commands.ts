import type { Command } from 'commander';
import { z } from 'zod';
import { writeAuditEntry } from '../accounts/audit-log';
import type { ServerContext } from '../context';
import { addCashbox, countFreeCashboxes } from '../fiscal/cashboxes';
import { createMiddlewareClient } from '../fiscal/middleware/client';
import { StartupError } from '../startup-error';
import {
  createEmailOption,
  createOption,
  requireOrganisationId,
  serviceUrlSchema,
} from './options';
import { readToken } from './read-secret';
import { runCommand } from './run-command';

// In lower case, so that one cashbox cannot be added twice under two spellings.
const portalIdSchema = z.string().trim().toLowerCase().pipe(z.guid());

interface CashboxOptions {
  email: string;
  url: string;
  cashboxId: string;
  posSystemId: string;
}

async function runAdd(context: ServerContext, options: CashboxOptions): Promise<string> {
  const organisationId = await requireOrganisationId(context, options.email);
  const credentials = {
    baseUrl: options.url,
    middlewareCashboxId: options.cashboxId,
    posSystemId: options.posSystemId,
    accessToken: await readToken('Access token'),
  };

  try {
    await createMiddlewareClient(credentials, context.httpDispatcher).echo();
    await addCashbox(context, organisationId, credentials);
  } catch (error) {
    throw new StartupError(
      `The cashbox was not stored (${(error as Error).message}): check --url, both ids and the token.`,
    );
  }

  await writeAuditEntry(context.database, { organisationId, cashier: null }, 'cashbox_added', {
    name: options.cashboxId,
  });
  const freeCount = await countFreeCashboxes(context.database, organisationId);
  return `Stored cashbox ${options.cashboxId}. Free for new registers: ${freeCount}.`;
}

export function addCashboxCommands(program: Command): void {
  program
    .command('cashbox')
    .description('cashboxes of the fiscal middleware; each register takes one')
    .command('add')
    .description('check and store a cashbox, or replace its credentials; reads the access token')
    .addOption(createEmailOption())
    .addOption(
      createOption('--url <url>', "the POS System API's address, with /v2", serviceUrlSchema),
    )
    .addOption(createOption('--cashbox-id <id>', "from the middleware's portal", portalIdSchema))
    .addOption(createOption('--pos-system-id <id>', "from the middleware's portal", portalIdSchema))
    .action((options) => runCommand((context) => runAdd(context, options)));
}
