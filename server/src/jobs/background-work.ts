import { setMaxListeners } from 'node:events';
import type { Logger } from 'pino';

/** Work that outlives the request or timer that started it. Shutdown waits for it. */
export interface BackgroundWork {
  /** Starts `work` and logs its failure under `name`. Does nothing once shutdown has begun. */
  start(name: string, work: () => Promise<unknown>): Promise<void>;
  /** Aborts when shutdown begins. Loops check it between steps. */
  shutdownSignal: AbortSignal;
  stop(): Promise<void>;
}

export function createBackgroundWork(logger: Logger): BackgroundWork {
  const runningWork = new Set<Promise<void>>();
  const shutdown = new AbortController();
  // Every interval and every running call to an outside service listens.
  setMaxListeners(Infinity, shutdown.signal);

  async function runLogged(name: string, work: () => Promise<unknown>): Promise<void> {
    try {
      await work();
    } catch (error) {
      logger.error({ err: error, name }, 'Background work failed');
    }
  }

  return {
    shutdownSignal: shutdown.signal,
    start(name, work) {
      if (shutdown.signal.aborted) return Promise.resolve();
      const promise = runLogged(name, work).finally(() => runningWork.delete(promise));
      runningWork.add(promise);
      return promise;
    },
    async stop() {
      shutdown.abort();
      await Promise.all(runningWork);
    },
  };
}
