import type { Accounting, AccountingSettings } from '@/domain/api/accounting';
import { type AuditActor, writeAuditEntry } from '../accounts/audit-log';
import type { ServerContext } from '../context';
import { endLink } from './link';
import {
  findSettings,
  getDatevClientId,
  hasTarget,
  listRegistersByAge,
  storeSettings,
} from './settings';
import { requestTransfers } from './transfer-queue';

const LISTED_TRANSFER_COUNT = 24;

async function getLinkState(
  { config, database }: ServerContext,
  organisationId: string,
): Promise<Accounting['link']> {
  if (!config.DATEV_CLIENT_ID) return 'unavailable';
  const link = await database
    .selectFrom('datevLinks')
    .select('encryptedTokens')
    .where('organisationId', '=', organisationId)
    .executeTakeFirst();
  if (!link) return 'not_linked';
  return link.encryptedTokens ? 'linked' : 'expired';
}

export async function getAccounting(
  context: ServerContext,
  organisationId: string,
): Promise<Accounting> {
  const { database } = context;
  const transfers = await database
    .selectFrom('accountingTransfers')
    .select(['id', 'month', 'closingCount', 'state', 'detail', 'createdAt'])
    .where('organisationId', '=', organisationId)
    .orderBy('createdAt', 'desc')
    .limit(LISTED_TRANSFER_COUNT)
    .execute();
  return {
    settings: await findSettings(database, organisationId),
    registers: await listRegistersByAge(database, organisationId),
    link: await getLinkState(context, organisationId),
    transfers: transfers.map((transfer) => ({
      ...transfer,
      createdAt: transfer.createdAt.toISOString(),
    })),
  };
}

export async function saveAccountingSettings(
  context: ServerContext,
  actor: AuditActor,
  settings: AccountingSettings,
): Promise<void> {
  const previous = await findSettings(context.database, actor.organisationId);
  const target = { variant: settings.variant, clientId: getDatevClientId(settings) };
  if (!previous || !hasTarget(previous, target)) await endLink(context, actor);
  await context.database.transaction().execute(async (transaction) => {
    await storeSettings(transaction, actor.organisationId, settings);
    await writeAuditEntry(transaction, actor, 'accounting_settings_saved', settings);
  });
  requestTransfers(context, actor.organisationId);
}
