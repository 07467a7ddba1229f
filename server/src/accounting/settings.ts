import { DEFAULT_ACCOUNTS, getDefaultCashAccount, type AccountRole } from '@/domain/accounting';
import type { AccountingSettings } from '@/domain/api/accounting';
import { ApiError } from '@/domain/api/errors';
import type { Database } from '../database/schema';

export interface Accounts extends Record<AccountRole, number> {
  cashByRegisterId: Record<string, number>;
}

export async function findSettings(
  database: Database,
  organisationId: string,
): Promise<AccountingSettings | null> {
  const row = await database
    .selectFrom('accountingSettings')
    .select('settings')
    .where('organisationId', '=', organisationId)
    .executeTakeFirst();
  return row?.settings ?? null;
}

/** Throws `accounting_not_configured`: DATEV imports nothing without the two numbers. */
export async function requireSettings(
  database: Database,
  organisationId: string,
): Promise<AccountingSettings> {
  const settings = await findSettings(database, organisationId);
  if (settings) return settings;
  throw new ApiError('accounting_not_configured', 'consultantNumber and clientNumber are not set');
}

export async function storeSettings(
  database: Database,
  organisationId: string,
  settings: AccountingSettings,
): Promise<void> {
  const row = { organisationId, settings: JSON.stringify(settings) };
  await database
    .insertInto('accountingSettings')
    .values(row)
    .onConflict((conflict) => conflict.column('organisationId').doUpdateSet(row))
    .execute();
}

export function getDatevClientId({ consultantNumber, clientNumber }: AccountingSettings): string {
  return `${consultantNumber}-${clientNumber}`;
}

/** Whether uploads under `settings` go to the DATEV client and service of `target`. */
export function hasTarget(
  settings: AccountingSettings,
  target: Pick<AccountingSettings, 'variant'> & { clientId: string },
): boolean {
  return settings.variant === target.variant && getDatevClientId(settings) === target.clientId;
}

export function listRegistersByAge(
  database: Database,
  organisationId: string,
): Promise<{ id: string; name: string }[]> {
  return database
    .selectFrom('registers')
    .select(['id', 'name'])
    .where('organisationId', '=', organisationId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

export async function resolveAccounts(
  database: Database,
  organisationId: string,
  { chart, accounts, cashAccounts }: AccountingSettings,
): Promise<Accounts> {
  const registers = await listRegistersByAge(database, organisationId);
  const cashByRegisterId = Object.fromEntries(
    registers.map(({ id }, index) => [id, cashAccounts[id] ?? getDefaultCashAccount(chart, index)]),
  );
  return { ...DEFAULT_ACCOUNTS[chart], ...accounts, cashByRegisterId };
}
