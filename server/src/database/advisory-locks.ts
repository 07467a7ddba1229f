import { sql } from 'kysely';
import { Client } from 'pg';
import type { Logger } from 'pino';
import { getClientConfig } from './connection';
import type { DatabaseTransaction } from './schema';

/** Waits for the lock named `key` and holds it until `transaction` ends. */
export async function lockInTransaction(
  transaction: DatabaseTransaction,
  key: string,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(transaction);
}

export type LockResult<Value> = { isAcquired: true; value: Value } | { isAcquired: false };

/**
 * Locks that may be held across HTTP calls. All of an instance's locks share one connection, so
 * that slow outside services cannot exhaust the pool. PostgreSQL frees them if the instance dies.
 */
export interface AdvisoryLocks {
  /** Runs `work` unless this or another instance holds the lock named `key`. */
  tryWithLock<Value>(key: string, work: () => Promise<Value>): Promise<LockResult<Value>>;
  close(): Promise<void>;
}

export function createAdvisoryLocks(databaseUrl: string, logger: Logger): AdvisoryLocks {
  // PostgreSQL grants a session the same lock twice, so this instance tracks its own keys.
  const heldKeys = new Set<string>();
  let connection: Promise<Client> | undefined;
  let lastQuery: Promise<unknown> = Promise.resolve();

  async function connect(): Promise<Client> {
    const client = new Client(getClientConfig(databaseUrl));
    client.on('error', (error) => logger.warn({ err: error }, 'Lock connection lost'));
    client.on('end', () => (connection = undefined));
    await client.connect();
    return client;
  }

  /** A connection executes one query at a time. */
  function callLockFunction(client: Client, name: string, key: string): Promise<boolean> {
    const text = `select ${name}(hashtextextended($1, 0)) as result`;
    const query = lastQuery.then(() =>
      client.query<{ result: boolean }>({ name, text, values: [key] }),
    );
    lastQuery = Promise.allSettled([query]);
    return query.then(({ rows }) => rows[0]?.result === true);
  }

  return {
    async tryWithLock(key, work) {
      if (heldKeys.has(key)) return { isAcquired: false };
      heldKeys.add(key);
      try {
        const client = await (connection ??= connect());
        if (!(await callLockFunction(client, 'pg_try_advisory_lock', key))) {
          return { isAcquired: false };
        }
        try {
          return { isAcquired: true, value: await work() };
        } finally {
          await callLockFunction(client, 'pg_advisory_unlock', key);
        }
      } finally {
        heldKeys.delete(key);
      }
    },
    async close() {
      await (await connection)?.end();
    },
  };
}
