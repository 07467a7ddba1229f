/**
 * A printer serves one connection at a time, so all work for an address shares one. It closes when
 * idle, which lets other registers use the printer.
 */
import { Mutex } from 'async-mutex';
import type { Transport } from '@/services/transport/transport';
import { createEscPosSession, type EscPosSession } from './escpos-session';

type SessionTask<Result> = (session: EscPosSession) => Promise<Result>;

export interface PrinterChannel {
  /** Runs `task` after the tasks enqueued before it. */
  enqueue<Result>(task: SessionTask<Result>): Promise<Result>;
  /** Runs `task` at once, beside the running one. It must not read. */
  runImmediately<Result>(task: SessionTask<Result>): Promise<Result>;
}

export function createPrinterChannel(
  connect: () => Promise<Transport>,
  idleTimeoutMs: number,
): PrinterChannel {
  const queue = new Mutex();
  let connection: Promise<EscPosSession> | undefined;
  let session: EscPosSession | undefined;
  let taskCount = 0;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function disconnect(): void {
    session?.close();
    session = undefined;
    connection = undefined;
  }

  async function runImmediately<Result>(task: SessionTask<Result>): Promise<Result> {
    clearTimeout(idleTimer);
    if (session && !session.isOpen()) disconnect();
    taskCount++;
    try {
      connection ??= connect().then(createEscPosSession);
      session = await connection;
      return await task(session);
    } catch (error) {
      if (!session) connection = undefined;
      throw error;
    } finally {
      if (--taskCount === 0 && session) idleTimer = setTimeout(disconnect, idleTimeoutMs);
    }
  }

  return {
    runImmediately,
    enqueue: (task) => queue.runExclusive(() => runImmediately(task)),
  };
}
