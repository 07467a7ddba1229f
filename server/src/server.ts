import type { FastifyInstance } from 'fastify';
import type { ServerConfig } from './config';
import { closeContext, type ContextOptions, openContext, type ServerContext } from './context';
import { FEATURES } from './features';
import { buildApp } from './http/app';
import { startInterval } from './jobs/intervals';
import { startWorker } from './jobs/worker';
import { StartupError } from './startup-error';

const IDLE_CHECK_INTERVAL_MS = 100;
const SHUTDOWN_GRACE_MS = 10_000;

export interface RunningServer {
  url: string;
  context: ServerContext;
  /** Stops accepting requests, waits for running requests and jobs, and disconnects. */
  stop(): Promise<void>;
}

/** By itself, `close` would wait for the keep-alive timeout of each connection that was busy. */
async function closeHttpServer(app: FastifyInstance): Promise<void> {
  const idleTimer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const graceTimer = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await app.close();
  clearInterval(idleTimer);
  clearTimeout(graceTimer);
}

/** Starts one instance: HTTP routes, the job worker and the intervals of every feature. */
export async function startServer(
  config: ServerConfig,
  options?: ContextOptions,
): Promise<RunningServer> {
  const context = await openContext(config, options);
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
      await closeHttpServer(app);
      await Promise.all([worker.stop(), context.backgroundWork.stop()]);
      await closeContext(context);
    },
  };
}
