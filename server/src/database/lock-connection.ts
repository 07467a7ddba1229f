/** The connection that holds an instance's session-level advisory locks. */
import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { Client } from 'pg';
import type { Logger } from 'pino';
import { getClientConfig } from './connection';

export interface LockConnection {
  tryLock(key: string): Promise<boolean>;
  unlock(key: string): Promise<boolean>;
  close(): Promise<void>;
}

interface LockCall {
  key: string;
  isUnlock: boolean;
  resolve(result: boolean): void;
  reject(error: unknown): void;
}

const LOCK_QUERY = {
  name: 'change-advisory-locks',
  text: `
    select case when is_unlock then pg_advisory_unlock(hashtextextended(key, 0))
      else pg_try_advisory_lock(hashtextextended(key, 0)) end as result
    from unnest($1::text[], $2::boolean[]) with ordinality as call (key, is_unlock, call_index)
    order by call_index`,
};

/**
 * A connection executes one statement at a time, and a sale makes six calls. The calls that arrive
 * during a statement, or in one turn of the event loop, therefore share the next one.
 */
export async function openLockConnection(
  databaseUrl: string,
  logger: Logger,
  onEnd: () => void,
): Promise<LockConnection> {
  const client = new Client(getClientConfig(databaseUrl));
  client.on('error', (error) => logger.warn({ err: error }, 'Lock connection lost'));
  client.on('end', onEnd);
  await client.connect();

  const waitingCalls: LockCall[] = [];
  let isSending = false;

  async function sendWaitingCalls(): Promise<void> {
    isSending = true;
    while (waitingCalls.length > 0) {
      await waitForNextTurn();
      const calls = waitingCalls.splice(0);
      const values = [calls.map(({ key }) => key), calls.map(({ isUnlock }) => isUnlock)];
      try {
        const { rows } = await client.query<{ result: boolean }>({ ...LOCK_QUERY, values });
        calls.forEach((call, index) => call.resolve(rows[index]?.result === true));
      } catch (error) {
        calls.forEach((call) => call.reject(error));
      }
    }
    isSending = false;
  }

  function queueCall(key: string, isUnlock: boolean): Promise<boolean> {
    return new Promise((resolve, reject) => {
      waitingCalls.push({ key, isUnlock, resolve, reject });
      if (!isSending) void sendWaitingCalls();
    });
  }

  return {
    tryLock: (key) => queueCall(key, false),
    unlock: (key) => queueCall(key, true),
    close: () => client.end(),
  };
}
