import type { Logger } from 'pino';
import type { ServerConfig } from './config';
import { closeContext, openContext, type ServerContext } from './context';
import { FEATURES } from './features';
import { buildApp } from './http/app';
import { startInterval } from './jobs/intervals';
import { startWorker } from './jobs/worker';
import { StartupError } from './startup-error';

export interface RunningServer {
  url: string;
  context: ServerContext;
  /** Stops accepting requests, waits for running requests and jobs, and disconnects. */
  stop(): Promise<void>;
}

/** Starts one instance: HTTP routes, the job worker and the intervals of every feature. */
export async function startServer(config: ServerConfig, logger?: Logger): Promise<RunningServer> {
  const context = await openContext(config, logger);
  const app = await buildApp(context, FEATURES);
  await app.ready();
  const url = await app.listen({ host: config.HOST, port: config.PORT }).catch((error: Error) => {
    throw new StartupError(`Cannot listen (${error.message}): change HOST or PORT.`);
  });
  const tasks = FEATURES.flatMap((feature) => feature.tasks ?? []);
  const worker = await startWorker(context, tasks);
  for (const interval of FEATURES.flatMap((feature) => feature.intervals ?? [])) {
    startInterval(context, interval);
  }
  return {
    url,
    context,
    async stop() {
      await app.close();
      await Promise.all([worker.stop(), context.backgroundWork.stop()]);
      await closeContext(context);
    },
  };
}
