import { randomUUID } from 'node:crypto';
import type { ControlRecordType } from '@/domain/api/fiscal';
import type { Database } from '../database/schema';
import { insertRecord } from './insert-record';
import { buildSigningRequests } from './middleware/requests';

export interface ControlRecordInput {
  registerId: string;
  type: ControlRecordType;
  /** Only for closings. */
  businessDayId?: string;
  cashierId?: string;
  cashierName?: string;
}

/** Queues a record without amounts and returns its id. */
export async function appendControlRecord(
  database: Database,
  input: ControlRecordInput,
): Promise<string> {
  const { organisationId, ...cashbox } = await database
    .selectFrom('cashboxes')
    .select(['organisationId', 'middlewareCashboxId', 'posSystemId'])
    .where('registerId', '=', input.registerId)
    .executeTakeFirstOrThrow();
  const now = new Date();
  const record = { ...input, id: randomUUID(), organisationId, startedAt: now, occurredAt: now };
  await insertRecord(database, record, buildSigningRequests(cashbox, record));
  return record.id;
}
