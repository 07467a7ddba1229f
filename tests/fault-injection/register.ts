/** A device with its own printer and card terminal, and what its cashier has seen happen. */
import { updateCardSettings } from '@/core/card/settings';
import { refreshCatalogue } from '@/core/catalogue/poll';
import type { Sale } from '@/core/checkout/sale';
import { selectRecentSales } from '@/core/checkout/selectors';
import { flushPersistedState } from '@/core/flush-persisted-state';
import { signInCashier } from '@/core/session/cashier-sign-in';
import { signInStore } from '@/dev/backend/node-store';
import { createMemoryStorage } from '@/dev/fakes/memory-storage';
import type { SeededOrganisation, SeededRegister } from '@/dev/seed/organisation';
import {
  type CardTerminalSimulator,
  startCardTerminalSimulator,
} from '@/dev/simulators/card-terminal';
import type { Printer } from '@/services/printer/printer';
import { type AppProcess, startAppProcess } from './app-process';
import type { FaultyNetwork } from './faulty-network';

export interface Movement {
  /** Negative for cash out. Unique on its register, so that it identifies the movement. */
  amountCents: number;
  /** `unknown`: the app was killed before it answered. */
  outcome: 'confirmed' | 'refused' | 'unknown';
}

export interface Register extends SeededRegister {
  /** Replaced by `restartApp`. */
  app: AppProcess;
  network: FaultyNetwork;
  terminal: CardTerminalSimulator;
  /** By order id: each sale that the app has shown as paid, at once or after a restart. */
  confirmedSales: Map<string, Sale>;
  movements: Movement[];
  printedQrCodes: Set<string>;
  restartApp(): Promise<void>;
}

/** In place of the ESC/POS driver, which would take a quarter of a run's processor time. */
function createRecordingPrinter(printedQrCodes: Set<string>): Printer {
  const status = { isPaperLow: false };
  return {
    checkStatus: async () => status,
    printTestPage: async () => 'confirmation',
    openDrawer: async () => undefined,
    async print(document, beforeWrite) {
      if (!(await beforeWrite())) return status;
      for (const block of document) if (block.type === 'qr') printedQrCodes.add(block.data);
      return status;
    },
  };
}

export function countConfirmedSales(registers: Register[]): number {
  return registers.reduce((count, { confirmedSales }) => count + confirmedSales.size, 0);
}

function recordSales({ app: { store, isKilled }, confirmedSales }: Register): void {
  let knownSales: Sale[] = [];
  function recordNewSales(): void {
    const sales = selectRecentSales(store.getState());
    if (sales === knownSales || isKilled()) return;
    knownSales = sales;
    for (const sale of sales) confirmedSales.set(sale.order.id, sale);
  }
  recordNewSales();
  store.subscribe(recordNewSales);
}

export async function startRegister(
  { login, cashiers }: SeededOrganisation,
  seededRegister: SeededRegister,
  network: FaultyNetwork,
): Promise<Register> {
  const printedQrCodes = new Set<string>();
  const device = {
    api: network.api,
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    printer: createRecordingPrinter(printedQrCodes),
  };
  const register: Register = {
    ...seededRegister,
    network,
    app: await startAppProcess(device),
    terminal: await startCardTerminalSimulator(),
    confirmedSales: new Map(),
    movements: [],
    printedQrCodes,
    async restartApp() {
      register.app = await startAppProcess(device);
      recordSales(register);
    },
  };
  recordSales(register);

  const { store } = register.app;
  await signInStore(store, { login, cashier: cashiers.manager, registerId: register.id });
  // Every simulator reports the same id, and the server gives an id to one register only.
  const terminal = { ...register.terminal.settings, terminalId: null };
  await store.dispatch(updateCardSettings({ terminal }));
  await store.dispatch(refreshCatalogue());
  // Both cashiers can then sign in offline.
  await store.dispatch(
    signInCashier({ cashierId: cashiers.cashier.id, pin: cashiers.cashier.pin }),
  );
  await store.dispatch(flushPersistedState());
  return register;
}
