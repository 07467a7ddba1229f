import { readConfig } from './config';
import { startServer } from './server';
import { exitWithError } from './startup-error';

async function runServer(): Promise<void> {
  const server = await startServer(readConfig(process.env));
  const signal = await new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  server.context.logger.info({ signal }, 'Shutting down');
  await server.stop();
}

runServer().catch(exitWithError);
