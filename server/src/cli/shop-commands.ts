import type { Command } from 'commander';
import { textSchema } from '@/domain/api/fields';
import { writeAuditEntry } from '../accounts/audit-log';
import type { ServerContext } from '../context';
import { createShopClient, type ShopClient } from '../shop/client';
import { setShopConnection, shopConnectionSchema } from '../shop/connection';
import { isShopError } from '../shop/errors';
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

/** Returns false if the token may not list the channels. With a wrong one, every sale is refused. */
async function checkSalesChannel(client: ShopClient): Promise<boolean> {
  const channelIds = await client.listSalesChannelIds().catch((error: Error) => {
    if (isShopError(error, 'unauthorized')) return null;
    throw new StartupError(
      `The sales channel check failed (${error.message}), so nothing was stored.`,
    );
  });
  if (channelIds && !channelIds.includes(client.salesChannel)) {
    throw new StartupError(
      `The shop has no sales channel ${client.salesChannel}, so nothing was stored: --sales-channel must be one of ${channelIds.join(', ')}.`,
    );
  }
  return channelIds !== null;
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
  const isChannelChecked = await checkSalesChannel(client);

  await setShopConnection(context, organisationId, connection);
  await writeAuditEntry(context.database, { organisationId, cashier: null }, 'shop_connected', {
    name: connection.organizerSlug,
  });
  const summary = `Connected to ${connection.organizerSlug}. Events in the shop: ${events.length}.`;
  return isChannelChecked
    ? summary
    : `${summary} The token may not list sales channels: check in the shop that ${connection.salesChannel} exists.`;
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
