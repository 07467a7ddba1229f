import { sql } from 'kysely';
import { ApiError } from '@/domain/api/errors';
import { type FiscalResult, SIGNATURE_TIMEOUT_MS, type TseSignature } from '@/domain/api/fiscal';
import type { ServerContext } from '../context';
import type { Database } from '../database/schema';
import type { Principal } from '../http/principal';
import { waitForActiveSigning, waitForSigning } from './signing';

/** How often to look for a result while the records behind it are still being sent. */
const POLL_INTERVAL_MS = 100;
/** A record with more requests ahead of it will not be signed in time for its receipt. */
const BACKLOG_LENGTH = 10;

/** The columns of a left join with `fiscalResults`. */
export interface ResultColumns {
  state: 'signed' | 'failed' | null;
  signature: TseSignature | null;
}

export function toFiscalResult({ state, signature }: ResultColumns): FiscalResult {
  if (signature) return { ...signature, state: 'signed' };
  return { state: state === 'failed' ? 'failed' : 'pending' };
}

interface RecordKey {
  organisationId: string;
  recordId: string;
}

async function readResult(
  database: Database,
  { organisationId, recordId }: RecordKey,
): Promise<ResultColumns & { registerId: string; refusal: string | null }> {
  const row = await database
    .selectFrom('fiscalRecords')
    .leftJoin('fiscalResults', 'fiscalResults.recordId', 'fiscalRecords.id')
    .leftJoin('signingQueue', 'signingQueue.recordId', 'fiscalRecords.id')
    .select(['fiscalRecords.registerId', 'state', 'signature', 'refusal'])
    .where('organisationId', '=', organisationId)
    .where('fiscalRecords.id', '=', recordId)
    .executeTakeFirst();
  if (!row) throw new ApiError('not_found', `Fiscal record ${recordId} does not exist`);
  return row;
}

async function isBehindBacklog(
  database: Database,
  registerId: string,
  recordId: string,
): Promise<boolean> {
  const { rows } = await sql<{ isBehind: boolean }>`
    select exists (
      select from open_fiscal_outages
      where register_id = ${registerId} and kind = 'middleware_unreachable'
    ) or exists (
      select from signing_queue
      where register_id = ${registerId} and refusal is null
        and id < (select min(id) from signing_queue where record_id = ${recordId})
      offset ${BACKLOG_LENGTH}
    ) as is_behind`.execute(database);
  return rows[0]?.isBehind === true;
}

/** Throws `not_found`. */
export async function getFiscalResult(database: Database, key: RecordKey): Promise<FiscalResult> {
  return toFiscalResult(await readResult(database, key));
}

/**
 * Sends the record's queue if necessary. Resolves to `pending` after `timeoutMs`, or as soon as
 * the record turns out to be refused, in an outage or behind a backlog. Throws `not_found`.
 */
export async function waitForFiscalResult(
  context: ServerContext,
  key: RecordKey,
  timeoutMs = SIGNATURE_TIMEOUT_MS,
): Promise<FiscalResult> {
  const deadline = Date.now() + timeoutMs;
  let row = await readResult(context.database, key);
  while (row.state === null && row.refusal === null && Date.now() < deadline) {
    const outcome = await waitForSigning(context, row.registerId, POLL_INTERVAL_MS);
    const isDelayed =
      outcome === 'stalled' ||
      (outcome !== 'drained' &&
        (await isBehindBacklog(context.database, row.registerId, key.recordId)));
    row = await readResult(context.database, key);
    if (isDelayed) break;
  }
  return toFiscalResult(row);
}

/** The record that a register asks for is usually being signed, so waiting first saves a read. */
export async function waitForReceiptSignature(
  context: ServerContext,
  { organisationId, binding }: Principal,
  recordId: string,
): Promise<FiscalResult> {
  const deadlineMs = Date.now() + SIGNATURE_TIMEOUT_MS;
  if (binding) await waitForActiveSigning(context, binding.registerId, POLL_INTERVAL_MS);
  return waitForFiscalResult(context, { organisationId, recordId }, deadlineMs - Date.now());
}
