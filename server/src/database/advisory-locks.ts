import { sql } from 'kysely';
import type { Logger } from 'pino';
import { type LockConnection, openLockConnection } from './lock-connection';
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
  let connection: Promise<LockConnection> | undefined;

  function getConnection(): Promise<LockConnection> {
    return (connection ??= openLockConnection(databaseUrl, logger, () => (connection = undefined)));
  }

  return {
    async tryWithLock(key, work) {
      if (heldKeys.has(key)) return { isAcquired: false };
      heldKeys.add(key);
      try {
        const { tryLock, unlock } = await getConnection();
        if (!(await tryLock(key))) return { isAcquired: false };
        try {
          return { isAcquired: true, value: await work() };
        } finally {
          await unlock(key);
        }
      } finally {
        heldKeys.delete(key);
      }
    },
    async close() {
      await (await connection)?.close();
    },
  };
}
