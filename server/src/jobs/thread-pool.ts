import type { Logger } from 'pino';
import { Piscina } from 'piscina';
import { getThreadModulePath } from '../paths';
import type renderPdf from '../threads/render-pdf';
import type writeDsfinvkBatch from '../threads/write-dsfinvk-batch';

/** An idle thread ends after this time, which frees its memory. */
const IDLE_TIMEOUT_MS = 10 * 60_000;
/** A quarter of V8's default, because a call allocates only a few megabytes. */
const RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 12 };

/** The default exports of the modules in `threads/`, by file name. Each is bundled separately. */
interface ThreadFunctions {
  'render-pdf': typeof renderPdf;
  'write-dsfinvk-batch': typeof writeDsfinvkBatch;
}

/** Runs CPU-bound functions on a worker thread, so that no request waits for them. */
export interface ThreadPool {
  /** `input` and the result are copied between the threads. */
  run<Name extends keyof ThreadFunctions>(
    name: Name,
    input: Parameters<ThreadFunctions[Name]>[0],
  ): Promise<Awaited<ReturnType<ThreadFunctions[Name]>>>;
  close(): Promise<void>;
}

/** The first call starts the thread. `execArgv` defaults to the Node options of this process. */
export function createThreadPool(logger: Logger, execArgv?: string[]): ThreadPool {
  const pool = new Piscina({
    execArgv,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: RESOURCE_LIMITS,
    recordTiming: false,
  });
  // Without a listener, a thread's error between two calls would end the process.
  pool.on('error', (error) => logger.error({ err: error }, 'Worker thread failed'));
  return {
    run: (name, input) => pool.run(input, { filename: getThreadModulePath(name) }),
    close: () => pool.destroy(),
  };
}
