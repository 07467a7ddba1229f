/** Stores what the middleware answered to one request. */
import { randomUUID } from 'node:crypto';
import { type Insertable, sql } from 'kysely';
import type { TseSignature } from '@/domain/api/fiscal';
import type { Database } from '../database/schema';
import { appendControlRecord } from './control-records';
import type { BookedOutcome, TseInfo } from './middleware/responses';
import { addOutageRecord, endOutage, startOutage } from './outages';
import { findLastZeroReceipt, type QueuedRequest, type SigningState } from './signing-state';
import type { FiscalTables } from './tables';

/** `state_changed`: more than the queue differs from the `SigningState` that was read. */
export type QueueProgress = 'requests_left' | 'drained' | 'state_changed';

const HAS_REQUESTS_LEFT = sql<boolean>`exists (
  select from signing_queue as queue join dequeued using (register_id)
  where queue.record_id <> dequeued.record_id and queue.refusal is null
)`.as('hasRequestsLeft');

/** Ends a record's signing: removes its requests from the queue and appends its result. */
export async function insertResult(
  database: Database,
  result: Insertable<FiscalTables['fiscalResults']>,
): Promise<QueueProgress> {
  const { hasRequestsLeft } = await database
    .with('dequeued', (creator) =>
      creator.deleteFrom('signingQueue').where('recordId', '=', result.recordId).returningAll(),
    )
    .insertInto('fiscalResults')
    .values(result)
    .returning(HAS_REQUESTS_LEFT)
    .executeTakeFirstOrThrow();
  return hasRequestsLeft ? 'requests_left' : 'drained';
}

async function dequeueBooked(
  database: Database,
  { id, isStart, recordId }: QueuedRequest,
  { signature, middlewareState, notice }: BookedOutcome,
): Promise<QueueProgress> {
  if (isStart) {
    await database.deleteFrom('signingQueue').where('id', '=', id).execute();
    return 'requests_left';
  }
  const result = signature
    ? ({ state: 'signed', signature: JSON.stringify(signature) } as const)
    : ({ state: 'failed', failureReason: notice } as const);
  return insertResult(database, { recordId, middlewareState, ...result });
}

async function insertTseDevice(
  database: Database,
  registerId: string,
  signature: TseSignature,
  tseInfo: TseInfo | null,
): Promise<void> {
  await database
    .insertInto('tseDevices')
    .values({
      registerId,
      serialNumber: signature.tseSerialNumber,
      registerSerialNumber: signature.registerSerialNumber,
      algorithm: signature.algorithm,
      logTimeFormat: signature.logTimeFormat,
      publicKey: signature.publicKey,
      certificates: JSON.stringify(tseInfo?.CertificatesBase64 ?? []),
      certificationId: tseInfo?.CertificationIdentification ?? signature.certificationId,
      activatedAt: signature.startTime,
    })
    .execute();
}

export async function storeBookedOutcome(
  database: Database,
  state: SigningState,
  request: QueuedRequest,
  outcome: BookedOutcome,
): Promise<QueueProgress> {
  const { cashbox, tseOutage } = state;
  const { registerId } = cashbox;
  const { signature } = outcome;
  const isTseFailed = !signature && (outcome.isTseFailed || !request.isStart);
  const isTseUnknown = !!signature && !state.tseSerialNumbers.includes(signature.tseSerialNumber);
  const isZeroReceipt = request.recordType === 'zero_receipt';
  const hasTseInfo = isZeroReceipt || request.recordType === 'initial_operation';

  if (!isTseFailed && !isTseUnknown && !hasTseInfo && !outcome.isZeroReceiptDue) {
    return dequeueBooked(database, request, outcome);
  }

  await database.transaction().execute(async (transaction) => {
    await dequeueBooked(transaction, request, outcome);
    if (isTseFailed) {
      const start = { kind: 'tse_failure', cause: outcome.notice, startedAt: new Date() } as const;
      const outage = tseOutage ?? (await startOutage(transaction, cashbox, start));
      if (!request.isStart) await addOutageRecord(transaction, outage.id, request.recordId);
    } else if (signature && hasTseInfo) {
      if (isTseUnknown) await insertTseDevice(transaction, registerId, signature, outcome.tseInfo);
      if (isZeroReceipt && tseOutage) await endOutage(transaction, tseOutage.id, request.recordId);
    } else if (!(await findLastZeroReceipt(transaction, registerId))?.request) {
      // A zero receipt fetches the middleware's message, or the certificate of a replaced TSE.
      await appendControlRecord(transaction, { registerId, type: 'zero_receipt' });
    }
  });
  return 'state_changed';
}

/** A refused record stays pending, out of the way of later ones, until a manager resolves it. */
export async function storeRefusal(
  database: Database,
  { recordId, recordType }: QueuedRequest,
  reason: string,
): Promise<void> {
  if (recordType === 'zero_receipt') {
    await insertResult(database, { recordId, state: 'failed', failureReason: reason });
    return;
  }
  await database
    .updateTable('signingQueue')
    .set({ refusal: reason })
    .where('recordId', '=', recordId)
    .execute();
}

/** The middleware would answer the old operation id with the stored refusal. */
export async function renewOperationId(database: Database, request: QueuedRequest): Promise<void> {
  await database
    .updateTable('signingQueue')
    .set({ operationId: randomUUID() })
    .where('id', '=', request.id)
    .execute();
}
