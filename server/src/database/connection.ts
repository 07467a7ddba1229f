import { userInfo } from 'node:os';
import { Kysely } from 'kysely';
import { type ClientConfig, defaults, Pool, TypeOverrides, types } from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../startup-error';
import { resultNamePlugin, SnakeCaseDialect } from './dialect';
import { createPreparingPool } from './prepared-statements';
import type { Database, Tables } from './schema';

const CONNECT_TIMEOUT_MS = 10_000;
/** A connection keeps its prepared statements between two sales of a quiet box office. */
const IDLE_TIMEOUT_MS = 120_000;

/** What `databaseUrl` leaves out comes from the PG* variables, as with psql. */
export function getClientConfig(databaseUrl: string): ClientConfig {
  // pg falls back to $USER, which services and containers often lack.
  defaults.user ??= userInfo().username;
  const typeOverrides = new TypeOverrides();
  typeOverrides.setTypeParser(types.builtins.INT8, Number);
  typeOverrides.setTypeParser(types.builtins.DATE, String);
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    types: typeOverrides,
  };
}

export function createConnectionError(databaseUrl: string, cause: unknown): StartupError {
  const { message, code } = cause as Error & { code?: string };
  const address = databaseUrl.replace(/\/\/.*@/, '//').replace(/\?.*/, '');
  return new StartupError(
    `Cannot connect to PostgreSQL at ${address} (${message || code}): start the server, or correct DATABASE_URL and the PG* variables.`,
  );
}

export async function connectPool(
  databaseUrl: string,
  poolSize: number,
  logger: Logger,
): Promise<Pool> {
  const pool = new Pool({
    ...getClientConfig(databaseUrl),
    max: poolSize,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
  });
  // Without these listeners a dropped connection would end the process.
  const logError = (error: Error): void => logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    throw createConnectionError(databaseUrl, error);
  }
  return pool;
}

export function createDatabase(pool: Pool): Database {
  return new Kysely<Tables>({
    dialect: new SnakeCaseDialect({ pool: createPreparingPool(pool) }),
    plugins: [resultNamePlugin],
  });
}
