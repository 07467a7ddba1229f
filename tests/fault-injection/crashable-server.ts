import { type ServerProcess, startServerProcess } from '@/dev/backend/server-process';
import { ApiError } from '@/domain/api/errors';
import type { Api } from '@/services/api/api';
import { createHttpApi } from '@/services/api/http-api';

export interface CrashableServer {
  /** Reaches whichever process is running. */
  api: Api;
  kill(): Promise<void>;
  start(): Promise<void>;
}

/** Each start takes a new port, because another test may take the old one in the meantime. */
export function createCrashableServer(settings: Record<string, string>): CrashableServer {
  let running: { process: ServerProcess; api: Api } | null = null;
  return {
    api: {
      async call(endpoint, input, options) {
        if (!running) throw new ApiError('network_error', 'The server is not running');
        return running.api.call(endpoint, input, options);
      },
    },
    async start() {
      const process = await startServerProcess(settings);
      running = { process, api: createHttpApi(process.url) };
    },
    async kill() {
      await running?.process.kill();
      running = null;
    },
  };
}
