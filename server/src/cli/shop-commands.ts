import type { Command } from 'commander';
import { textSchema } from '@/domain/api/fields';
import { writeAuditEntry } from '../accounts/audit-log';
import type { ServerContext } from '../context';
import { createShopClient } from '../shop/client';
import { setShopConnection, shopConnectionSchema } from '../shop/connection';
import { StartupError } from '../startup-error';
import {
  createEmailOption,
  createOption,
  requireOrganisationId,
  serviceUrlSchema,
} from './options';
import { readToken } from './read-secret';
import { runCommand } from './run-command';

interface ShopOptions {
  email: string;
  url: string;
  organizer: string;
  salesChannel: string;
}

async function runSet(context: ServerContext, options: ShopOptions): Promise<string> {
  const organisationId = await requireOrganisationId(context, options.email);
  const connection = shopConnectionSchema.parse({
    baseUrl: options.url,
    organizerSlug: options.organizer,
    salesChannel: options.salesChannel,
    token: await readToken('API token'),
  });

  const client = createShopClient(connection, {
    dispatcher: context.httpDispatcher,
    rateLimit: { blockedUntilMs: 0 },
  });
  const events = await client.listEvents().catch((error: Error) => {
    throw new StartupError(
      `The shop check failed (${error.message}), so nothing was stored: check --url, --organizer and the token.`,
    );
  });

  await setShopConnection(context, organisationId, connection);
  await writeAuditEntry(context.database, { organisationId, cashier: null }, 'shop_connected', {
    name: connection.organizerSlug,
  });
  return `Connected to ${connection.organizerSlug}. Events in the shop: ${events.length}.`;
}

export function addShopCommands(program: Command): void {
  program
    .command('shop')
    .description('the connection to the online shop')
    .command('set')
    .description('check and store the connection; reads the API token')
    .addOption(createEmailOption())
    .addOption(createOption('--url <url>', 'such as https://tickets.example.org', serviceUrlSchema))
    .addOption(createOption('--organizer <slug>', "the organizer's slug in the shop", textSchema))
    .addOption(createOption('--sales-channel <id>', 'such as api.boxoffice', textSchema))
    .action((options) => runCommand((context) => runSet(context, options)));
}
