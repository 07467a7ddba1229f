import { sql } from 'kysely';
import type { z } from 'zod';
import type { ServerContext } from '../context';
import type { Database } from '../database/schema';

/**
 * A durable job. If `run` throws, the job is retried with exponential backoff. A job that was
 * running on a killed instance stays locked for 4 hours, so work that must resume sooner keeps its
 * own pending rows and has an `Interval` that sweeps them.
 */
export interface Task<Payload = unknown> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  run(context: ServerContext, payload: Payload): Promise<void>;
}

export function defineTask<Payload>(task: Task<Payload>): Task<Payload> {
  return task;
}

/** Within a transaction, the job commits or rolls back with it. */
export async function enqueueTask<Payload>(
  database: Database,
  task: Pick<Task<Payload>, 'name' | 'payloadSchema'>,
  payload: Payload,
): Promise<void> {
  await sql`
    select 1 from graphile_worker.add_job(${task.name}, ${JSON.stringify(payload)}::json)
  `.execute(database);
}
