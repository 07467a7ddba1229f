import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';
import { PROJECT_ROOT } from './project-root';

const POLL_INTERVAL_MS = 50;
const SOURCE_ARGUMENTS = ['--require', 'tsx/cjs', 'server/src/main.ts'];
const BUILD_ARGUMENTS = [
  '--enable-source-maps',
  '--max-old-space-size=1024',
  'server/dist/main.js',
];

export interface ServerProcess {
  url: string;
  port: number;
  pid: number;
  /** Sends SIGTERM and resolves to the exit code. */
  stop(): Promise<number | null>;
  /** Sends SIGKILL, like a crash. */
  kill(): Promise<number | null>;
}

async function isReady(url: string): Promise<boolean> {
  return fetch(`${url}/ready`).then(
    (response) => response.ok,
    () => false,
  );
}

export interface ServerProcessOptions {
  port?: number;
  nodeArguments?: string[];
  /** Runs the output of `npm run build` as `npm start` does, instead of the sources. */
  isBuilt?: boolean;
}

/** Runs the production entry point as a child process, with `settings` as its environment. */
export async function startServerProcess(
  settings: Record<string, string>,
  { port, nodeArguments = [], isBuilt = false }: ServerProcessOptions = {},
): Promise<ServerProcess> {
  port ??= await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(
    process.execPath,
    [...nodeArguments, ...(isBuilt ? BUILD_ARGUMENTS : SOURCE_ARGUMENTS)],
    {
      cwd: PROJECT_ROOT,
      env: { ...process.env, ...settings, PORT: String(port) },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  const exit = once(child, 'exit');

  async function sendSignal(signal: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    await exit;
    return child.exitCode;
  }

  while (!(await isReady(url))) {
    const exitStatus = child.exitCode ?? child.signalCode;
    if (exitStatus !== null) throw new Error(`The server exited with ${exitStatus} at start-up`);
    await sleep(POLL_INTERVAL_MS);
  }
  return {
    url,
    port,
    pid: child.pid as number,
    stop: () => sendSignal('SIGTERM'),
    kill: () => sendSignal('SIGKILL'),
  };
}
