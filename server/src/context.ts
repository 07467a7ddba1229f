import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { Agent, type Dispatcher } from 'undici';
import type { ServerConfig } from './config';
import { type AdvisoryLocks, createAdvisoryLocks } from './database/advisory-locks';
import { connectPool, createDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate';
import type { Database } from './database/schema';
import { type BackgroundWork, createBackgroundWork } from './jobs/background-work';
import { createThreadPool, type ThreadPool } from './jobs/thread-pool';
import { createLogger } from './logger';
import { createSecretCipher, type SecretCipher } from './secret-cipher';

/** What services share within one server instance. */
export interface ServerContext {
  config: ServerConfig;
  logger: Logger;
  pool: Pool;
  database: Database;
  advisoryLocks: AdvisoryLocks;
  backgroundWork: BackgroundWork;
  secretCipher: SecretCipher;
  /** The connection pool for calls to outside services. */
  httpDispatcher: Dispatcher;
  threadPool: ThreadPool;
}

export interface ContextOptions {
  logger?: Logger;
  /** The Node options of worker threads. Default: those of this process. */
  workerExecArgv?: string[];
}

/** Connects to the database and migrates it. */
export async function openContext(
  config: ServerConfig,
  { logger = createLogger(config.LOG_LEVEL), workerExecArgv }: ContextOptions = {},
): Promise<ServerContext> {
  const pool = await connectPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);
  const database = createDatabase(pool);
  await migrateDatabase(database, pool);
  return {
    config,
    logger,
    pool,
    database,
    advisoryLocks: createAdvisoryLocks(config.DATABASE_URL, logger),
    backgroundWork: createBackgroundWork(logger),
    secretCipher: createSecretCipher(config.SECRET_KEY),
    httpDispatcher: new Agent(),
    threadPool: createThreadPool(logger, workerExecArgv),
  };
}

export async function closeContext(context: ServerContext): Promise<void> {
  await context.backgroundWork.stop();
  await context.threadPool.close();
  await context.httpDispatcher.destroy();
  await context.advisoryLocks.close();
  await context.database.destroy();
}
