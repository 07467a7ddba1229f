import type { Database } from './schema';

/** Runs `read` on one snapshot, so that its queries agree while registers keep selling. */
export function readSnapshot<Result>(
  database: Database,
  read: (snapshot: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().setIsolationLevel('repeatable read').execute(read);
}
