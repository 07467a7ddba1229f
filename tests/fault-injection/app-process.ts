/** One run of the app, from its start until it is killed. */
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { createNodeDependencies } from '@/dev/backend/node-dependencies';
import { type NodeStore, startNodeStore } from '@/dev/backend/node-store';
import type { MemoryStorage } from '@/dev/fakes/memory-storage';
import { connectNodeTcp } from '@/dev/transport/node-tcp';
import type { Api } from '@/services/api/api';
import { createZvtTerminal } from '@/services/card-terminal/zvt/zvt-terminal';
import type { Printer } from '@/services/printer/printer';
import type { ConnectTcp, Transport } from '@/services/transport/transport';

/** What outlives the app's process. */
export interface Device {
  api: Api;
  storage: MemoryStorage;
  secureStorage: MemoryStorage;
  printer: Printer;
}

export interface WriteFault {
  /** After the stored items, the process dies or the write rejects. */
  effect: 'kill' | 'reject';
  /** Resolves to how many of the write's items reach the storage, or to null to spare the write. */
  getStoredCount(keys: string[]): number | null;
  onInjected(): void;
}

export interface AppProcess {
  store: NodeStore;
  kill(): void;
  isKilled(): boolean;
  /** Resolves when `work` has ended or the process was killed. */
  run(work: Promise<unknown>): Promise<unknown>;
  /** Applies to one later write. */
  setWriteFault(fault: WriteFault | null): void;
}

export class InjectedWriteError extends Error {}

const suspendForever = (): Promise<never> => new Promise(() => undefined);

/** The store's code cannot be stopped, so after a kill none of its I/O starts or returns. */
export async function startAppProcess(device: Device): Promise<AppProcess> {
  const killController = new AbortController();
  const { signal } = killController;
  const transports = new Set<Transport>();
  let writeFault: WriteFault | null = null;

  function guard<Arguments extends unknown[], Result>(
    operation: (...parameters: Arguments) => Promise<Result>,
  ): (...parameters: Arguments) => Promise<Result> {
    return async (...parameters) => {
      await yieldToEventLoop();
      if (signal.aborted) return suspendForever();
      return operation(...parameters).finally(() => signal.aborted && suspendForever());
    };
  }

  function guardConnections(connect: ConnectTcp): ConnectTcp {
    return guard(async (address) => {
      const transport = await connect(address);
      if (signal.aborted) transport.close();
      transports.add(transport);
      function close(): void {
        transports.delete(transport);
        transport.close();
      }
      return { ...transport, close, read: guard(transport.read), write: guard(transport.write) };
    });
  }

  async function writeItems(storage: MemoryStorage, items: [string, string][]): Promise<void> {
    const fault = writeFault;
    const storedCount = fault?.getStoredCount(items.map(([key]) => key)) ?? null;
    if (!fault || storedCount === null) return storage.multiSet(items);
    writeFault = null;
    fault.onInjected();
    if (fault.effect === 'kill') killController.abort();
    await storage.multiSet(items.slice(0, storedCount));
    throw new InjectedWriteError(`The write failed after ${storedCount} of ${items.length} items`);
  }

  function guardStorage(storage: MemoryStorage): MemoryStorage {
    return {
      ...storage,
      getItem: guard(storage.getItem),
      getAllKeys: guard(storage.getAllKeys),
      multiGet: guard(storage.multiGet),
      removeItem: guard(storage.removeItem),
      multiRemove: guard(storage.multiRemove),
      setItem: guard((key: string, value: string) => writeItems(storage, [[key, value]])),
      multiSet: guard((items: [string, string][]) => writeItems(storage, items)),
    };
  }

  const api = { call: guard(device.api.call) as Api['call'] };
  const store = await startNodeStore(
    createNodeDependencies(api, {
      getPrinter: () => ({ ...device.printer, print: guard(device.printer.print) }),
      createCardTerminal: (settings) =>
        createZvtTerminal(guardConnections(connectNodeTcp), settings),
      storage: guardStorage(device.storage),
      secureStorage: guardStorage(device.secureStorage),
    }),
  );
  signal.addEventListener('abort', () => {
    store.stop();
    transports.forEach((transport) => transport.close());
  });

  return {
    store,
    kill: () => killController.abort(),
    isKilled: () => signal.aborted,
    setWriteFault: (fault) => void (writeFault = fault),
    run: (work) =>
      new Promise((resolve, reject) => {
        if (signal.aborted) resolve(undefined);
        signal.addEventListener('abort', resolve);
        void work.then(resolve, reject).finally(() => signal.removeEventListener('abort', resolve));
      }),
  };
}
