import type { Cashier } from '@/domain/api/accounts';
import type { CashierChanges, NewCashier } from '@/domain/api/administration';
import { ApiError } from '@/domain/api/errors';
import { type Right, RIGHTS } from '@/domain/rights';
import type { ServerContext } from '../context';
import type { Database, DatabaseTransaction } from '../database/schema';
import { type AuditActor, writeAuditEntry } from './audit-log';
import { hashCredential } from './credentials';
import { assertUniqueName, sortByName } from './names';
import { changeMasterData } from './organisations';

export const CASHIER_COLUMNS = ['id', 'name', 'rights', 'isActive', 'pinVersion'] as const;

/** Includes deactivated cashiers. */
export async function listCashiers(database: Database, organisationId: string): Promise<Cashier[]> {
  const cashiers = await database
    .selectFrom('cashiers')
    .select(CASHIER_COLUMNS)
    .where('organisationId', '=', organisationId)
    .execute();
  return sortByName(cashiers);
}

/** Removes duplicates and fixes the order. */
function normalizeRights(rights: readonly Right[]): Right[] {
  return RIGHTS.filter((right) => rights.includes(right));
}

function isActiveManager({ isActive, rights }: Cashier): boolean {
  return isActive && rights.includes('manageUsers');
}

export async function insertCashier(
  transaction: DatabaseTransaction,
  actor: AuditActor,
  values: Omit<NewCashier, 'pin'> & { pinHash: string },
): Promise<Cashier> {
  const { id, name } = values;
  const rights = normalizeRights(values.rights);
  const cashier = await transaction
    .insertInto('cashiers')
    .values({ ...values, rights, organisationId: actor.organisationId })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning(CASHIER_COLUMNS)
    .executeTakeFirst();
  if (!cashier) throw new ApiError('invalid_request', `id ${id} is already in use`);
  await writeAuditEntry(transaction, actor, 'cashier_created', { id, name, addedRights: rights });
  return cashier;
}

export async function createCashier(
  { config, database }: ServerContext,
  actor: AuditActor,
  { pin, ...values }: NewCashier,
): Promise<Cashier> {
  const pinHash = await hashCredential(config, pin);
  return changeMasterData(database, actor.organisationId, async (transaction) => {
    const cashiers = await listCashiers(transaction, actor.organisationId);
    const existingCashier = cashiers.find(({ id }) => id === values.id);
    if (existingCashier) return existingCashier;
    assertUniqueName(cashiers, values);
    return insertCashier(transaction, actor, { ...values, pinHash });
  });
}

async function auditCashierChanges(
  transaction: DatabaseTransaction,
  actor: AuditActor,
  previous: Cashier,
  { id, name, rights, isActive, pinVersion }: Cashier,
): Promise<void> {
  const writeEntry = (action: string, details = {}): Promise<void> =>
    writeAuditEntry(transaction, actor, action, { id, name, ...details });
  const addedRights = rights.filter((right) => !previous.rights.includes(right));
  const removedRights = previous.rights.filter((right) => !rights.includes(right));

  if (name !== previous.name) await writeEntry('cashier_renamed', { previousName: previous.name });
  if (addedRights.length > 0 || removedRights.length > 0) {
    await writeEntry('rights_changed', { addedRights, removedRights });
  }
  if (isActive !== previous.isActive) {
    await writeEntry(isActive ? 'cashier_activated' : 'cashier_deactivated');
  }
  if (pinVersion !== previous.pinVersion) await writeEntry('pin_reset');
}

/** A new PIN also lifts the lock. The cashier's tokens stay valid for queued outbox entries. */
export async function updateCashier(
  { config, database }: ServerContext,
  actor: AuditActor,
  cashierId: string,
  { pin, ...changes }: CashierChanges,
): Promise<Cashier> {
  const pinHash = pin && (await hashCredential(config, pin));
  return changeMasterData(database, actor.organisationId, async (transaction) => {
    const cashiers = await listCashiers(transaction, actor.organisationId);
    const previous = cashiers.find(({ id }) => id === cashierId);
    if (!previous) throw new ApiError('not_found', `Cashier ${cashierId} does not exist`);

    const cashier = {
      ...previous,
      ...changes,
      rights: normalizeRights(changes.rights ?? previous.rights),
      pinVersion: previous.pinVersion + (pinHash ? 1 : 0),
    };
    assertUniqueName(cashiers, cashier);
    const otherCashiers = cashiers.filter(({ id }) => id !== cashierId);
    if (![cashier, ...otherCashiers].some(isActiveManager)) {
      throw new ApiError('last_manager', `Cashier ${cashierId} is the last one with manageUsers`);
    }

    const { id, ...columns } = cashier;
    await transaction
      .updateTable('cashiers')
      .set({ ...columns, ...(pinHash && { pinHash, failedAttemptCount: 0, lockedUntil: null }) })
      .where('id', '=', id)
      .execute();
    await auditCashierChanges(transaction, actor, previous, cashier);
    return cashier;
  });
}
