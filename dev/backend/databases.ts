/** Creates databases on the developer's PostgreSQL server. Any role with CREATEDB will do. */
import { randomBytes } from 'node:crypto';
import { Client, escapeIdentifier, escapeLiteral } from 'pg';
import { createConnectionError, getClientConfig } from '@/server/src/database/connection';
import { StartupError } from '@/server/src/startup-error';

const DISPOSABLE_MARKER = 'Foyer test data; recreated by each start of npm run dev';

export function getDevelopmentDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  // Without a host in the address, pg reads PGHOST, which may be a socket directory, and PGPORT.
  if (process.env.PGHOST) return 'postgres:///foyer_dev';
  return `postgres://127.0.0.1:${process.env.PGPORT ?? 5432}/foyer_dev`;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function withClient<Result>(
  databaseUrl: string,
  work: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client(getClientConfig(databaseUrl));
  await client.connect().catch((error: unknown) => {
    throw createConnectionError(databaseUrl, error);
  });
  return work(client).finally(() => client.end());
}

function withMaintenanceClient<Result>(
  databaseUrl: string,
  work: (client: Client) => Promise<Result>,
): Promise<Result> {
  return withClient(replaceDatabaseName(databaseUrl, 'postgres'), work);
}

function createDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  return withMaintenanceClient(databaseUrl, async (client) => {
    await client.query(`create database ${name} template template0 encoding 'UTF8'`);
    await client.query(`comment on database ${name} is ${escapeLiteral(DISPOSABLE_MARKER)}`);
  });
}

/** Waits for the connections that are closing, and fails if one stays open. */
export async function dropDatabase(databaseUrl: string): Promise<void> {
  await withMaintenanceClient(databaseUrl, (client) =>
    client.query(`drop database if exists ${escapeIdentifier(getDatabaseName(databaseUrl))}`),
  );
}

/** Returns the address of a new, empty database. The caller drops it. */
export async function createTemporaryDatabase(): Promise<string> {
  const name = `foyer_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevelopmentDatabaseUrl(), name);
  await createDatabase(databaseUrl);
  return databaseUrl;
}

/** True unless the database holds tables and was not created by this module. */
async function isDisposable(databaseUrl: string): Promise<boolean> {
  const { rows } = await withMaintenanceClient(databaseUrl, (client) =>
    client.query<{ comment: string | null }>(
      `select shobj_description(oid, 'pg_database') as comment from pg_database where datname = $1`,
      [getDatabaseName(databaseUrl)],
    ),
  );
  if (rows.every(({ comment }) => comment === DISPOSABLE_MARKER)) return true;
  const { rowCount: tableCount } = await withClient(databaseUrl, (client) =>
    client.query('select from pg_stat_user_tables'),
  );
  return tableCount === 0;
}

/** The simulators keep their state in memory, so their database has to start anew with them. */
export async function recreateDevelopmentDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  if (name === 'postgres' || !(await isDisposable(databaseUrl))) {
    throw new StartupError(
      `Database "${name}" was not created by npm run dev: name a new one in DATABASE_URL.`,
    );
  }
  try {
    await dropDatabase(databaseUrl);
    await createDatabase(databaseUrl);
  } catch (error) {
    throw new StartupError(
      `Cannot recreate database "${name}" (${(error as Error).message}): close its connections, and use a role with CREATEDB.`,
    );
  }
}
