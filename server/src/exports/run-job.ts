import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Selectable, Updateable } from 'kysely';
import { storeArchiveFile } from '../archive/files';
import type { ServerContext } from '../context';
import type { Database } from '../database/schema';
import { type BuildInput, ExportError } from './builder';
import { type Closing, listClosings } from './closings';
import { FORMATS } from './formats';
import type { ExportTables } from './tables';
import { zipDirectory } from './zip';

export type JobRow = Selectable<ExportTables['exportJobs']>;

/** The rest of the progress bar is for compressing and storing. */
const BUILD_SHARE = 0.85;
const PROGRESS_INTERVAL_MS = 500;
const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 3_600_000;

async function updateJob(
  database: Database,
  id: string,
  changes: Updateable<ExportTables['exportJobs']>,
): Promise<void> {
  await database.updateTable('exportJobs').set(changes).where('id', '=', id).execute();
}

function createProgressReporter(
  { database, backgroundWork }: ServerContext,
  id: string,
): BuildInput['reportProgress'] {
  let reportedAtMs = Date.now();
  return async (fraction) => {
    backgroundWork.shutdownSignal.throwIfAborted();
    if (Date.now() - reportedAtMs < PROGRESS_INTERVAL_MS) return;
    reportedAtMs = Date.now();
    await updateJob(database, id, { progress: fraction * BUILD_SHARE });
  };
}

async function buildAndStore(
  context: ServerContext,
  job: JobRow,
  workDirectory: string,
): Promise<void> {
  const { id, organisationId, fromDate, toDate, dayCloseId } = job;
  const closings = await listClosings(context.database, job);
  const pendingClosing = closings.find(({ isPending }) => isPending);
  if (pendingClosing) {
    throw new ExportError('closing_unsigned', `Closing ${pendingClosing.id} has a pending record`);
  }

  const format = FORMATS[job.format];
  const outputDirectory = path.join(workDirectory, 'files');
  const zipPath = path.join(workDirectory, 'export.zip');
  const reportProgress = createProgressReporter(context, id);
  await mkdir(outputDirectory);
  await format.build({
    context,
    organisationId,
    closings,
    outputDirectory,
    reportProgress,
  });
  await zipDirectory(outputDirectory, zipPath);

  const { zNumber, registerId, masterData } = closings[0] as Closing;
  const scope = dayCloseId ? `${registerId.slice(0, 8)}_Z${zNumber}` : toDate;
  const fileName = `${format.fileNamePrefix}_${fromDate}_${scope}.zip`;
  await context.database.transaction().execute(async (transaction) => {
    await storeArchiveFile(
      transaction,
      { id, organisationId, fileName, timeZone: masterData.timeZone },
      zipPath,
    );
    await updateJob(transaction, id, {
      state: 'done',
      progress: 1,
      failure: null,
      nextAttemptAt: null,
    });
  });
}

/** A manager's export waits for Retry. The automatic export of a closing is never given up. */
async function storeFailure(
  { database, logger }: ServerContext,
  job: JobRow,
  error: unknown,
): Promise<void> {
  const failure = error instanceof ExportError ? error.failure : 'internal_error';
  logger[error instanceof ExportError ? 'warn' : 'error'](
    { err: error, jobId: job.id },
    'Export failed',
  );
  const retryDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** job.failureCount, MAX_RETRY_DELAY_MS);
  const isWaitingForSignature = job.dayCloseId !== null && failure === 'closing_unsigned';
  await updateJob(database, job.id, {
    state: isWaitingForSignature ? 'queued' : 'failed',
    failure,
    failureCount: job.failureCount + 1,
    nextAttemptAt: job.dayCloseId ? new Date(Date.now() + retryDelayMs) : null,
  });
}

export async function runJob(context: ServerContext, job: JobRow): Promise<void> {
  await updateJob(context.database, job.id, { state: 'running', progress: 0 });
  const workDirectory = await mkdtemp(path.join(tmpdir(), 'foyer-export-'));
  try {
    await buildAndStore(context, job, workDirectory);
  } catch (error) {
    // After a shutdown the job is still due, and the next instance repeats it.
    if (!context.backgroundWork.shutdownSignal.aborted) await storeFailure(context, job, error);
  } finally {
    await rm(workDirectory, { recursive: true });
  }
}
