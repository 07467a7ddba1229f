import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { Logger as WorkerLogger, runMigrations } from 'graphile-worker';
import { type Migration, Migrator, sql } from 'kysely';
import type { Pool } from 'pg';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { lockInTransaction } from './advisory-locks';
import type { Database } from './schema';

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    const statements = await readFile(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8');
    migrations[path.basename(fileName, '.sql')] = {
      async up(database) {
        await sql.raw(statements).execute(database);
      },
    };
  }
  return migrations;
}

/** Applies the job queue's migrations and ours. Instances that start together take turns. */
export async function migrateDatabase(database: Database, pool: Pool): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockInTransaction(transaction, 'migrations');
    await runMigrations({ pgPool: pool, logger: new WorkerLogger(() => () => undefined) });
    const { error } = await new Migrator({
      db: database,
      provider: { getMigrations },
    }).migrateToLatest();
    if (error) throw error;
  });
}
