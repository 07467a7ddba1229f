/** Jobs are rows with a due time, so that any instance resumes those of one that was killed. */
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/schema';
import type { Interval } from '../jobs/intervals';
import { type JobRow, runJob } from './run-job';

const SWEEP_INTERVAL_MS = 5000;

/** A manager's exports go before the automatic ones. */
function findDueJob(database: Database, organisationId: string): Promise<JobRow | undefined> {
  return database
    .selectFrom('exportJobs')
    .selectAll()
    .where('organisationId', '=', organisationId)
    .where('nextAttemptAt', '<=', sql<Date>`now()`)
    .orderBy(sql`day_close_id is not null`)
    .orderBy('createdAt')
    .limit(1)
    .executeTakeFirst();
}

/** One export at a time per organisation. */
function runDueJobs(context: ServerContext, organisationId: string): Promise<unknown> {
  return context.advisoryLocks.tryWithLock(`exports:${organisationId}`, async () => {
    while (!context.backgroundWork.shutdownSignal.aborted) {
      const job = await findDueJob(context.database, organisationId);
      if (!job) return;
      await runJob(context, job);
    }
  });
}

/** Call it after the commit that made a job due. */
export function requestExports(context: ServerContext, organisationId: string): void {
  void context.backgroundWork.start('exports', () => runDueJobs(context, organisationId));
}

/** Call it in the transaction of the day close. */
export async function queueClosingExports(
  database: Database,
  {
    organisationId,
    dayCloseId,
    businessDate,
  }: { organisationId: string; dayCloseId: string; businessDate: string },
): Promise<void> {
  const job = { organisationId, dayCloseId, fromDate: businessDate, toDate: businessDate };
  const formats = ['dsfinvk', 'tse_tar'] as const;
  await database
    .insertInto('exportJobs')
    .values(formats.map((format) => ({ ...job, id: randomUUID(), format })))
    .execute();
}

export const exportSweep: Interval = {
  name: 'export-sweep',
  intervalMs: SWEEP_INTERVAL_MS,
  async run(context) {
    const rows = await context.database
      .selectFrom('exportJobs')
      .select('organisationId')
      .distinct()
      .where('nextAttemptAt', '<=', sql<Date>`now()`)
      .execute();
    for (const { organisationId } of rows) await runDueJobs(context, organisationId);
  },
};
