import { Logger as WorkerLogger, run, type Runner } from 'graphile-worker';
import type { ServerContext } from '../context';
import type { Task } from './task';

const CONCURRENT_JOB_COUNT = 10;

export function startWorker(context: ServerContext, tasks: Task[]): Promise<Runner> {
  return run({
    pgPool: context.pool,
    concurrency: Math.min(CONCURRENT_JOB_COUNT, context.config.DATABASE_POOL_SIZE),
    noHandleSignals: true,
    parsedCronItems: [],
    logger: new WorkerLogger(() => (level, message) => {
      if (level === 'error' || level === 'warning') context.logger.warn(message);
    }),
    taskList: Object.fromEntries(
      tasks.map((task) => [
        task.name,
        (payload: unknown) => task.run(context, task.payloadSchema.parse(payload)),
      ]),
    ),
  });
}
