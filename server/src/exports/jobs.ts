import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { ApiError } from '@/domain/api/errors';
import type { ExportJob, ExportPage, ExportRequest } from '@/domain/api/exports';
import { requireSettings } from '../accounting/settings';
import { type AuditActor, writeAuditEntry } from '../accounts/audit-log';
import { createDownloadUrl } from '../archive/downloads';
import type { ServerContext } from '../context';
import { listClosings } from './closings';
import { requestExports } from './queue';

const PAGE_SIZE = 50;

async function readJobs(
  { database, config }: ServerContext,
  organisationId: string,
  { id, cursor }: { id?: string; cursor?: string },
): Promise<ExportJob[]> {
  const rows = await database
    .selectFrom('exportJobs as job')
    .leftJoin('archiveFiles as file', 'file.id', 'job.id')
    .leftJoin('dayCloses', 'dayCloses.id', 'dayCloseId')
    .leftJoin('businessDays', 'businessDays.id', 'businessDayId')
    .leftJoin('registers', 'registers.id', 'dayCloses.registerId')
    .select([
      'job.id',
      'format',
      'fromDate as from',
      'toDate as to',
      'state',
      'progress',
      'failure',
    ])
    .select(['job.createdAt', 'fileName', 'byteCount', 'sha256', 'retainUntil'])
    .select(['registers.name as registerName', 'zNumber'])
    .where('job.organisationId', '=', organisationId)
    .$if(id !== undefined, (query) => query.where('job.id', '=', id as string))
    .$if(cursor !== undefined, (query) =>
      query.where(sql<boolean>`(job.created_at, job.id) < (
        select created_at, id from export_jobs where id = ${cursor} and organisation_id = ${organisationId})`),
    )
    .orderBy('job.createdAt', 'desc')
    .orderBy('job.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return rows.map(({ registerName, zNumber, createdAt, ...job }) => ({
    ...job,
    createdAt: createdAt.toISOString(),
    closing: registerName && zNumber ? { registerName, zNumber } : null,
    fileUrl: job.fileName && createDownloadUrl(config, organisationId, job.id),
  }));
}

/** Throws `not_found`. */
export async function getExportJob(
  context: ServerContext,
  organisationId: string,
  id: string,
): Promise<ExportJob> {
  const [job] = await readJobs(context, organisationId, { id });
  if (!job) throw new ApiError('not_found', `Export ${id} does not exist`);
  return job;
}

export async function listExportJobs(
  context: ServerContext,
  organisationId: string,
  cursor?: string,
): Promise<ExportPage> {
  const rows = await readJobs(context, organisationId, { cursor });
  const jobs = rows.slice(0, PAGE_SIZE);
  return { jobs, nextCursor: rows.length > PAGE_SIZE ? (jobs.at(-1)?.id ?? null) : null };
}

export async function createExportJob(
  context: ServerContext,
  actor: AuditActor,
  { id = randomUUID(), format, from, to }: ExportRequest,
): Promise<ExportJob> {
  const { organisationId } = actor;
  if (format === 'accounting') await requireSettings(context.database, organisationId);
  const selection = { organisationId, fromDate: from, toDate: to, dayCloseId: null };
  if ((await listClosings(context.database, selection)).length === 0) {
    throw new ApiError('no_closed_day', `No day from ${from} to ${to} is closed`);
  }
  await context.database.transaction().execute(async (transaction) => {
    const insertedRow = await transaction
      .insertInto('exportJobs')
      .values({ ...selection, id, format })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (insertedRow)
      await writeAuditEntry(transaction, actor, 'export_requested', { id, format, from, to });
  });
  const job = await getExportJob(context, organisationId, id);
  requestExports(context, organisationId);
  return job;
}

export async function retryExportJob(
  context: ServerContext,
  organisationId: string,
  id: string,
): Promise<ExportJob> {
  await context.database
    .updateTable('exportJobs')
    .set({ state: 'queued', failure: null, progress: 0, nextAttemptAt: sql`now()` })
    .where('organisationId', '=', organisationId)
    .where('id', '=', id)
    .where('state', '=', 'failed')
    .execute();
  const job = await getExportJob(context, organisationId, id);
  requestExports(context, organisationId);
  return job;
}
