/** Uploads an organisation's months one at a time, oldest first, as a DATEV cash book requires. */
import { type Selectable, sql, type Updateable } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/schema';
import type { Interval } from '../jobs/intervals';
import { createClientCaller } from './datev/http';
import type { UploadResult } from './datev/uploader';
import { UPLOADERS } from './datev/uploaders';
import { getAccessToken } from './link';
import { hasTarget, requireSettings } from './settings';
import type { AccountingTables } from './tables';

type TransferRow = Selectable<AccountingTables['accountingTransfers']>;

const SWEEP_INTERVAL_MS = 5000;
/** DATEV's `Retry-After` for a new job. */
const MIN_DELAY_MS = 5000;
const MAX_DELAY_MS = 15 * 60_000;

async function updateTransfer(
  database: Database,
  id: string,
  changes: Updateable<AccountingTables['accountingTransfers']>,
): Promise<void> {
  await database.updateTable('accountingTransfers').set(changes).where('id', '=', id).execute();
}

/** Failing frees the closings for the new target, so it is safe only if DATEV has not got them. */
function getOutdatedResult({ isSent, clientId, variant }: TransferRow): UploadResult {
  const detail = `The settings no longer name DATEV client ${clientId} with variant ${variant}`;
  return { state: isSent ? 'pending' : 'failed', detail };
}

async function advanceTransfer(
  context: ServerContext,
  transfer: TransferRow,
): Promise<UploadResult> {
  const { id, organisationId, clientId, variant, files } = transfer;
  try {
    const accessToken = await getAccessToken(context, organisationId, clientId);
    if (!accessToken) return { state: 'pending', detail: `DATEV client ${clientId} is not linked` };
    const callClient = createClientCaller(context, clientId, accessToken);
    return await UPLOADERS[variant].advanceUpload(callClient, {
      ...transfer,
      files: files.map(({ name, contentBase64 }) => ({
        name,
        content: Buffer.from(contentBase64, 'base64'),
      })),
      markSent: () => updateTransfer(context.database, id, { isSent: true }),
      storeJobId: (datevJobId) => updateTransfer(context.database, id, { datevJobId }),
    });
  } catch (error) {
    context.logger.warn({ err: error, transferId: id }, 'A DATEV transfer is delayed');
    return { state: 'pending', detail: (error as Error).message };
  }
}

/** DATEV booked nothing of a failed transfer, so its closings may be sent again. */
function storeResult(
  database: Database,
  { id, createdAt }: TransferRow,
  result: UploadResult,
): Promise<void> {
  // The delay grows with the transfer's age.
  const ageMs = Date.now() - createdAt.getTime();
  const delayMs = Math.min(Math.max(ageMs / 4, MIN_DELAY_MS), MAX_DELAY_MS);
  return database.transaction().execute(async (transaction) => {
    await updateTransfer(transaction, id, {
      ...result,
      nextAttemptAt: new Date(Date.now() + delayMs),
    });
    if (result.state === 'failed')
      await transaction.deleteFrom('transferredClosings').where('transferId', '=', id).execute();
  });
}

export function runTransfers(context: ServerContext, organisationId: string): Promise<unknown> {
  return context.advisoryLocks.tryWithLock(`accounting:${organisationId}`, async () => {
    const transfers = await context.database
      .selectFrom('accountingTransfers')
      .selectAll()
      .where('organisationId', '=', organisationId)
      .where('state', '=', 'pending')
      .orderBy('month')
      .orderBy('createdAt')
      .execute();
    if (transfers.length === 0) return;
    const settings = await requireSettings(context.database, organisationId);
    for (const transfer of transfers.filter((row) => !hasTarget(settings, row))) {
      await storeResult(context.database, transfer, getOutdatedResult(transfer));
    }
    for (const transfer of transfers.filter((row) => hasTarget(settings, row))) {
      const result = await advanceTransfer(context, transfer);
      await storeResult(context.database, transfer, result);
      if (result.state === 'pending') return;
    }
  });
}

export function requestTransfers(context: ServerContext, organisationId: string): void {
  void context.backgroundWork.start('accounting-transfers', () =>
    runTransfers(context, organisationId),
  );
}

export const transferSweep: Interval = {
  name: 'accounting-sweep',
  intervalMs: SWEEP_INTERVAL_MS,
  async run(context) {
    const rows = await context.database
      .selectFrom('accountingTransfers')
      .select('organisationId')
      .where('state', '=', 'pending')
      .groupBy('organisationId')
      .having(sql`max(next_attempt_at)`, '<=', sql`now()`)
      .execute();
    for (const { organisationId } of rows) await runTransfers(context, organisationId);
  },
};
