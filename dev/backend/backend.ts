/** The real server with a simulator for each outside system. */
import { randomBytes } from 'node:crypto';
import getPort from 'get-port';
import {
  type CardTerminalSimulator,
  startCardTerminalSimulator,
} from '@/dev/simulators/card-terminal';
import { type DatevSimulator, startDatevSimulator } from '@/dev/simulators/datev';
import { type FiscalSimulator, startFiscalSimulator } from '@/dev/simulators/fiscal';
import { type MailSimulator, startMailSimulator } from '@/dev/simulators/mail';
import { type PrinterSimulator, startPrinterSimulator } from '@/dev/simulators/printer';
import { type ShopSimulator, startShopSimulator } from '@/dev/simulators/shop';
import { readConfig } from '@/server/src/config';
import type { ServerContext } from '@/server/src/context';
import type { Database } from '@/server/src/database/schema';
import { startServer } from '@/server/src/server';
import type { Api } from '@/services/api/api';
import { createHttpApi } from '@/services/api/http-api';
import { createTemporaryDatabase, dropDatabase } from './databases';
import { type Gateway, startGateway } from './gateway';

/** Lets the server's worker threads load its TypeScript sources. */
const WORKER_EXEC_ARGV = ['--require', 'tsx/cjs'];

export interface Simulators {
  shop: ShopSimulator;
  fiscal: FiscalSimulator;
  printer: PrinterSimulator;
  cardTerminal: CardTerminalSimulator;
  mail: MailSimulator;
  datev: DatevSimulator;
}

export interface Backend extends Simulators {
  /** The server's environment variables, for a second instance or the CLI. */
  settings: Record<string, string>;
  serverUrl: string;
  context: ServerContext;
  database: Database;
  /** Calls the server directly, not through the gateway. */
  api: Api;
  gateway: Gateway;
  /** Stops the in-process server, for callers that run their own with `startServerProcess`. */
  stopServer(): Promise<void>;
  stop(): Promise<void>;
}

export interface BackendOptions {
  /** Default: a temporary database, which `stop` drops. */
  databaseUrl?: string;
  /** Overrides the server's environment variables. */
  settings?: Record<string, string>;
}

async function startSimulators(): Promise<Simulators> {
  return {
    shop: await startShopSimulator(),
    fiscal: await startFiscalSimulator(),
    printer: await startPrinterSimulator(),
    cardTerminal: await startCardTerminalSimulator(),
    mail: await startMailSimulator(),
    datev: await startDatevSimulator(),
  };
}

/** Starts with an empty database. `seedOrganisation` fills it. */
export async function startBackend(options: BackendOptions = {}): Promise<Backend> {
  const databaseUrl = options.databaseUrl ?? (await createTemporaryDatabase());
  const simulators = await startSimulators();
  const port = await getPort({ host: '127.0.0.1' });
  const settings = {
    DATABASE_URL: databaseUrl,
    SECRET_KEY: randomBytes(32).toString('hex'),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    SMTP_URL: simulators.mail.url,
    MAIL_FROM: 'belege@foyer.example',
    PORT: String(port),
    DATABASE_POOL_SIZE: '8',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    ...simulators.datev.settings,
    ...options.settings,
  };
  const server = await startServer(readConfig(settings), { workerExecArgv: WORKER_EXEC_ARGV });

  const gateway = await startGateway({
    serverUrl: server.url,
    relayedPorts: [simulators.printer.port, simulators.cardTerminal.settings.port],
  });

  let serverStop: Promise<void> | undefined;
  const stopServer = (): Promise<void> => (serverStop ??= server.stop());

  return {
    ...simulators,
    settings,
    serverUrl: server.url,
    context: server.context,
    database: server.context.database,
    api: createHttpApi(server.url),
    gateway,
    stopServer,
    async stop() {
      await gateway.stop();
      await stopServer();
      await Promise.all(Object.values(simulators).map((simulator) => simulator.stop()));
      if (!options.databaseUrl) await dropDatabase(databaseUrl);
    },
  };
}
