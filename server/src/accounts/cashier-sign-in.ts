import { randomUUID } from 'node:crypto';
import type { Cashier, CashierSignIn } from '@/domain/api/accounts';
import { ApiError } from '@/domain/api/errors';
import { addFailedAttempt, NO_PIN_LOCKOUT, type PinLockout } from '@/domain/pin';
import { assertPinUnlocked, createWrongPinError } from '@/domain/pin-errors';
import { RIGHTS } from '@/domain/rights';
import type { ServerContext } from '../context';
import type { Database } from '../database/schema';
import type { Principal } from '../http/principal';
import { CASHIER_COLUMNS, insertCashier, listCashiers } from './cashiers';
import { createToken, hashCredential, verifyCredential } from './credentials';
import { changeMasterData } from './organisations';

// A new token does not revoke the previous one: the reply may be lost, and the device then goes on
// with the token that it has.
const MAX_SESSIONS_PER_DEVICE_AND_CASHIER = 10;

interface PinAttempt {
  cashierId: string;
  pin: string;
}

async function createCashierSession(
  database: Database,
  deviceId: string,
  cashier: Cashier,
): Promise<CashierSignIn> {
  const { token, tokenHash } = createToken();
  const owner = { deviceId, cashierId: cashier.id };
  await database
    .insertInto('cashierSessions')
    .values({ ...owner, tokenHash })
    .execute();
  const oldTokenHashes = database
    .selectFrom('cashierSessions')
    .select('tokenHash')
    .where((builder) => builder.and(owner))
    .orderBy('createdAt', 'desc')
    .offset(MAX_SESSIONS_PER_DEVICE_AND_CASHIER);
  await database.deleteFrom('cashierSessions').where('tokenHash', 'in', oldTokenHashes).execute();
  return { token, cashier };
}

/** The row lock serialises parallel attempts, so that each one is counted. */
function recordPinAttempt(
  { config, database }: ServerContext,
  organisationId: string,
  { cashierId, pin }: PinAttempt,
): Promise<{ cashier: Cashier; isCorrect: boolean; lockout: PinLockout }> {
  return database.transaction().execute(async (transaction) => {
    const row = await transaction
      .selectFrom('cashiers')
      .select([...CASHIER_COLUMNS, 'pinHash', 'failedAttemptCount', 'lockedUntil'])
      .where('id', '=', cashierId)
      .where('organisationId', '=', organisationId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!row) throw new ApiError('not_found', `Cashier ${cashierId} does not exist`);
    const { pinHash, failedAttemptCount, lockedUntil, ...cashier } = row;
    if (!cashier.isActive) {
      throw new ApiError('cashier_deactivated', `Cashier ${cashierId} is deactivated`);
    }
    const previousLockout = { failedAttemptCount, lockedUntilMs: lockedUntil?.getTime() ?? null };
    assertPinUnlocked(previousLockout, Date.now());

    const isCorrect = await verifyCredential(config, pinHash, pin);
    const lockout = isCorrect ? NO_PIN_LOCKOUT : addFailedAttempt(previousLockout, Date.now());
    await transaction
      .updateTable('cashiers')
      .set({
        failedAttemptCount: lockout.failedAttemptCount,
        lockedUntil: lockout.lockedUntilMs === null ? null : new Date(lockout.lockedUntilMs),
      })
      .where('id', '=', cashierId)
      .execute();
    return { cashier, isCorrect, lockout };
  });
}

export async function signInWithPin(
  context: ServerContext,
  { organisationId, deviceId }: Principal,
  attempt: PinAttempt,
): Promise<CashierSignIn> {
  const { cashier, isCorrect, lockout } = await recordPinAttempt(context, organisationId, attempt);
  if (!isCorrect) throw createWrongPinError(lockout, Date.now());
  return createCashierSession(context.database, deviceId, cashier);
}

export async function createFirstManager(
  { config, database }: ServerContext,
  principal: Principal,
  { name, pin }: { name: string; pin: string },
): Promise<CashierSignIn> {
  const { organisationId, deviceId } = principal;
  const pinHash = await hashCredential(config, pin);
  return changeMasterData(database, organisationId, async (transaction) => {
    if ((await listCashiers(transaction, organisationId)).length > 0) {
      throw new ApiError('manager_exists', `Organisation ${organisationId} already has a manager`);
    }
    const values = { id: randomUUID(), name, rights: [...RIGHTS], pinHash };
    const manager = await insertCashier(transaction, principal, values);
    return createCashierSession(transaction, deviceId, manager);
  });
}
