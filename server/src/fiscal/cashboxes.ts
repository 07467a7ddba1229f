import type { Readable } from 'node:stream';
import type { Selectable } from 'kysely';
import { ApiError } from '@/domain/api/errors';
import type { ServerContext } from '../context';
import type { Database, DatabaseTransaction } from '../database/schema';
import { appendControlRecord } from './control-records';
import {
  type CashboxCredentials,
  createMiddlewareClient,
  type MiddlewareClient,
} from './middleware/client';
import type { FiscalTables } from './tables';

/** Stores a cashbox that the provider has set up in the middleware's portal. Returns its id. */
export async function addCashbox(
  { database, secretCipher }: Pick<ServerContext, 'database' | 'secretCipher'>,
  organisationId: string,
  { accessToken, baseUrl, middlewareCashboxId, posSystemId }: CashboxCredentials,
): Promise<string> {
  const credentials = {
    baseUrl,
    posSystemId,
    encryptedAccessToken: secretCipher.encrypt(accessToken),
  };
  // Adding a known cashbox again replaces its credentials.
  const cashbox = await database
    .insertInto('cashboxes')
    .values({ organisationId, middlewareCashboxId, ...credentials })
    .onConflict((conflict) =>
      conflict
        .column('middlewareCashboxId')
        .doUpdateSet(credentials)
        .where('cashboxes.organisationId', '=', organisationId),
    )
    .returning('id')
    .executeTakeFirst();
  if (!cashbox) throw new Error(`Cashbox ${middlewareCashboxId} belongs to another organisation`);
  return cashbox.id;
}

export async function countFreeCashboxes(
  database: Database,
  organisationId: string,
): Promise<number> {
  const { freeCount } = await database
    .selectFrom('cashboxes')
    .select(({ fn }) => fn.countAll<number>().as('freeCount'))
    .where('organisationId', '=', organisationId)
    .where('registerId', 'is', null)
    .executeTakeFirstOrThrow();
  return freeCount;
}

/**
 * Gives a new register its cashbox and ledger and queues the initial operation. Throws
 * `no_free_cashbox`. Call `requestSigning` after the commit.
 */
export async function assignFreeCashbox(
  transaction: DatabaseTransaction,
  organisationId: string,
  registerId: string,
): Promise<void> {
  const freeCashbox = transaction
    .selectFrom('cashboxes')
    .select('id')
    .where('organisationId', '=', organisationId)
    .where('registerId', 'is', null)
    .orderBy('createdAt')
    .limit(1)
    .forUpdate()
    .skipLocked();
  const cashbox = await transaction
    .updateTable('cashboxes')
    .set({ registerId })
    .where('id', '=', freeCashbox)
    .returning('id')
    .executeTakeFirst();
  if (!cashbox) {
    throw new ApiError('no_free_cashbox', `Organisation ${organisationId} has no free cashbox`);
  }
  await transaction.insertInto('registerLedgers').values({ registerId, organisationId }).execute();
  await appendControlRecord(transaction, { registerId, type: 'initial_operation' });
}

export function createCashboxClient(
  { secretCipher, httpDispatcher, backgroundWork }: ServerContext,
  cashbox: Selectable<FiscalTables['cashboxes']>,
): MiddlewareClient {
  const accessToken = secretCipher.decrypt(cashbox.encryptedAccessToken);
  const { shutdownSignal } = backgroundWork;
  return createMiddlewareClient({ ...cashbox, accessToken }, httpDispatcher, shutdownSignal);
}

/**
 * The register's TSE logs as the middleware's unchanged TAR. The middleware stores logs when it
 * books a closing, and `range` selects by that time.
 */
export async function streamTseJournal(
  context: ServerContext,
  register: { organisationId: string; registerId: string },
  range: { from: Date; to: Date },
): Promise<Readable> {
  const cashbox = await context.database
    .selectFrom('cashboxes')
    .selectAll()
    .where('organisationId', '=', register.organisationId)
    .where('registerId', '=', register.registerId)
    .executeTakeFirstOrThrow();
  return createCashboxClient(context, cashbox).streamTarJournal(range);
}
