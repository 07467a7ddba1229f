/** A manager resolves a record that the middleware refused: by resending or by documenting it. */
import { sql } from 'kysely';
import { ApiError } from '@/domain/api/errors';
import type { RefusedRecord } from '@/domain/api/fiscal';
import { writeAuditEntry } from '../accounts/audit-log';
import type { Database } from '../database/schema';
import type { CashierPrincipal } from '../http/principal';
import { insertResult } from './signing-outcomes';

const REFUSED_RECORD_COUNT = 50;

/** Oldest first. */
export async function listRefusedRecords(
  database: Database,
  registerId: string,
): Promise<RefusedRecord[]> {
  const rows = await database
    .selectFrom('signingQueue as queue')
    .innerJoin('fiscalRecords as record', 'record.id', 'queue.recordId')
    .select(['record.id', 'type', 'receiptNumber', 'totalCents', 'occurredAt', 'refusal'])
    .where('queue.registerId', '=', registerId)
    .where('isStart', '=', false)
    .where('refusal', 'is not', null)
    .$narrowType<{ refusal: string }>()
    .orderBy('queue.id')
    .limit(REFUSED_RECORD_COUNT)
    .execute();
  return rows.map((row) => ({ ...row, occurredAt: row.occurredAt.toISOString() }));
}

/** The middleware would answer an old operation id with the stored refusal. */
export async function requeueRefusedRecords(database: Database, registerId: string): Promise<void> {
  await database
    .updateTable('signingQueue')
    .set({ refusal: null, operationId: sql`gen_random_uuid()` })
    .where('registerId', '=', registerId)
    .where('refusal', 'is not', null)
    .execute();
}

/** Throws `record_not_refused`, also when another manager has just resolved the record. */
export async function documentRefusal(
  database: Database,
  principal: CashierPrincipal,
  recordId: string,
  reason: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const record = await transaction
      .selectFrom('signingQueue as queue')
      .innerJoin('fiscalRecords as record', 'record.id', 'queue.recordId')
      .select(['type', 'receiptNumber', 'refusal'])
      .where('organisationId', '=', principal.organisationId)
      .where('recordId', '=', recordId)
      .where('refusal', 'is not', null)
      .forUpdate('queue')
      .executeTakeFirst();
    if (!record) throw new ApiError('record_not_refused', `Record ${recordId} is not refused`);

    await insertResult(transaction, {
      recordId,
      state: 'failed',
      failureReason: `${reason} (${record.refusal})`,
      documentedByCashierId: principal.cashier.id,
    });
    const name = record.receiptNumber ?? record.type;
    await writeAuditEntry(transaction, principal, 'refusal_documented', { name, reason, recordId });
  });
}
