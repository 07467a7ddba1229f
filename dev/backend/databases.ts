/** Creates databases on the developer's PostgreSQL server. Any role with CREATEDB will do. */
import { randomBytes } from 'node:crypto';
import { Client, escapeIdentifier } from 'pg';
import { createConnectionError, getClientConfig } from '@/server/src/database/connection';

export function getDevelopmentDatabaseUrl(): string {
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGDATABASE = 'foyer_dev' } = process.env;
  if (DATABASE_URL) return DATABASE_URL;
  // Without a host in the address, pg reads PGHOST, which may be a socket directory, and PGPORT.
  return `postgres://${PGHOST ? '' : `127.0.0.1:${PGPORT}`}/${PGDATABASE}`;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function withMaintenanceClient(
  databaseUrl: string,
  work: (client: Client) => Promise<unknown>,
): Promise<void> {
  const client = new Client(getClientConfig(replaceDatabaseName(databaseUrl, 'postgres')));
  await client.connect().catch((error: unknown) => {
    throw createConnectionError(databaseUrl, error);
  });
  await work(client).finally(() => client.end());
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return withMaintenanceClient(databaseUrl, async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount) return;
    await client.query(
      `create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  });
}

/** Waits for the connections that are closing, and fails if one stays open. */
export function dropDatabase(databaseUrl: string): Promise<void> {
  return withMaintenanceClient(databaseUrl, (client) =>
    client.query(`drop database if exists ${escapeIdentifier(getDatabaseName(databaseUrl))}`),
  );
}

/** Returns the address of a new, empty database. The caller drops it. */
export async function createTemporaryDatabase(): Promise<string> {
  const name = `foyer_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevelopmentDatabaseUrl(), name);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}
