import { randomBytes, randomUUID } from 'node:crypto';
import type { AppDependencies } from '@/core/dependencies';
import { createMemoryStorage, type MemoryStorage } from '@/dev/fakes/memory-storage';
import { createDevPrinterDependencies } from '@/dev/fakes/printer-dependencies';
import { connectNodeTcp } from '@/dev/transport/node-tcp';
import type { Api } from '@/services/api/api';
import { createZvtTerminal } from '@/services/card-terminal/zvt/zvt-terminal';

export interface NodeDependencies extends AppDependencies {
  storage: MemoryStorage;
  secureStorage: MemoryStorage;
}

/** The real drivers over Node's sockets, with storage in memory. */
export function createNodeDependencies(
  api: Api,
  overrides: Partial<NodeDependencies> = {},
): NodeDependencies {
  return {
    ...createDevPrinterDependencies(connectNodeTcp),
    createCardTerminal: (settings) => createZvtTerminal(connectNodeTcp, settings),
    api,
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    createUuid: randomUUID,
    getRandomBytes: randomBytes,
    getDeviceTime: () => Date.now(),
    language: 'en',
    deviceName: 'iPad',
    ...overrides,
  };
}
