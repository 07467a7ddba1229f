/** The real store and printer driver on a scripted API, so that tests can use fake timers. */
import { getCashierTokenKey, getDeviceTokenKey } from '@/core/api/tokens';
import { changeQuantity } from '@/core/cart/edit-cart';
import { refreshCatalogue } from '@/core/catalogue/poll';
import { selectOffers } from '@/core/catalogue/selectors';
import { flushPersistedState } from '@/core/flush-persisted-state';
import { loadPrinters } from '@/core/printing/printers';
import { activeAccountChanged, cashierSignedIn, organiserSignedIn } from '@/core/session/slice';
import { createNodeDependencies, type NodeDependencies } from '@/dev/backend/node-dependencies';
import { type NodeStore, startNodeStore } from '@/dev/backend/node-store';
import { RECEIPT_INPUT, SIGNED_RESULT } from '@/dev/fakes/documents';
import { createMemoryStorage } from '@/dev/fakes/memory-storage';
import { createFakePrinter, type FakePrinter } from '@/dev/fakes/printer';
import { createDevPrinterDependencies } from '@/dev/fakes/printer-dependencies';
import { createScriptedApi, type ScriptedApi } from '@/dev/fakes/scripted-api';
import { getSessionEndpoint, type Session } from '@/domain/api/accounts';
import { availabilityEndpoint } from '@/domain/api/catalogue';
import { ApiError } from '@/domain/api/errors';
import { healthEndpoint } from '@/domain/api/health';
import { abortOrderEndpoint, signOrderEndpoint, submitOrderEndpoint } from '@/domain/api/orders';
import { listPrintersEndpoint, type PrinterConfig } from '@/domain/api/printers';
import type { SlotOffer } from '@/domain/cart-offers';
import type { Api, CallOptions } from '@/services/api/api';
import { buildDelta, buildMuseumCatalogue } from './museum-catalogue';

const SESSION: Session = {
  organisation: {
    ...RECEIPT_INPUT.organisation,
    id: 'theatre',
    venueName: null,
    venueAddress: null,
  },
  cashiers: [{ id: 'mara', name: 'Mara Keller', rights: ['sell'], isActive: true, pinVersion: 1 }],
  register: { id: 'register', name: 'Register 1', serialNumber: null },
  binding: { id: 'binding', numberPrefix: 'R1', lastRecordNumber: 0 },
};

const PRINTER: PrinterConfig = {
  id: 'printer',
  name: 'Counter',
  kind: 'receipt',
  connection: { type: 'lan', host: '127.0.0.1', port: 9100 },
  columnCount: 48,
  feedback: 'confirmation',
  hasDrawer: true,
  defaultKinds: ['receipt', 'ticket'],
};

export interface ScriptedRegister {
  /** Replaced by `restart`. */
  store: NodeStore;
  api: ScriptedApi;
  printer: FakePrinter;
  /** `refused` fails each call at once; `silent` leaves it unanswered until its timeout. */
  network: 'connected' | 'refused' | 'silent';
  getOffer(priceCategoryId?: string): SlotOffer;
  addTickets(count: number, priceCategoryId?: string): void;
  /** Starts a new store on a copy of `values`, by default of what is stored now. */
  restart(values?: Map<string, string>): Promise<void>;
}

/** Never answers. Like the real client, it rejects after the call's timeout or on its signal. */
export function leaveUnanswered({ timeoutMs = 15_000, signal }: CallOptions = {}): Promise<never> {
  return new Promise((_resolve, reject) => {
    setTimeout(() => reject(new ApiError('timeout', `No reply in ${timeoutMs} ms`)), timeoutMs);
    signal?.addEventListener('abort', () => reject(new ApiError('network_error', 'Aborted')));
  });
}

function createAcceptingApi(): ScriptedApi {
  const api = createScriptedApi();
  api.setHandler(healthEndpoint, () => ({ serverTime: new Date().toISOString() }));
  api.setHandler(getSessionEndpoint, () => SESSION);
  api.setHandler(listPrintersEndpoint, () => ({ printers: [PRINTER] }));
  api.setHandler(availabilityEndpoint, ({ query }) =>
    query.since ? buildDelta() : buildMuseumCatalogue(Date.now()),
  );
  api.setHandler(submitOrderEndpoint, ({ body: { id, payment } }) => ({
    id,
    state: payment ? 'paid' : 'open',
    number: null,
    flags: [],
  }));
  api.setHandler(abortOrderEndpoint, () => ({}));
  api.setHandler(signOrderEndpoint, () => SIGNED_RESULT);
  return api;
}

async function signIn({ dispatch, dependencies: { secureStorage } }: NodeStore): Promise<void> {
  await secureStorage.setItem(getDeviceTokenKey('theatre'), 'device-token');
  await secureStorage.setItem(getCashierTokenKey('theatre', 'mara'), 'cashier-token');
  dispatch(organiserSignedIn({ email: 'kasse@lindenau.example', session: SESSION }));
  dispatch(activeAccountChanged('theatre'));
  dispatch(cashierSignedIn({ accountId: 'theatre', cashierId: 'mara' }));
  await dispatch(loadPrinters());
  await dispatch(refreshCatalogue());
  await dispatch(flushPersistedState());
}

/** A signed-in register with the museum catalogue. Its API accepts and signs every order. */
async function startScriptedRegister(
  overrides: Partial<NodeDependencies> = {},
): Promise<ScriptedRegister> {
  const api = createAcceptingApi();
  const printer = createFakePrinter();
  const network = { state: 'connected' as ScriptedRegister['network'] };
  const call: Api['call'] = async (endpoint, input, options) => {
    if (network.state === 'refused') throw new ApiError('network_error', 'Connection refused');
    return network.state === 'silent'
      ? leaveUnanswered(options)
      : api.call(endpoint, input, options);
  };
  const printing = createDevPrinterDependencies(printer.connect);
  const store = await startNodeStore(
    createNodeDependencies({ call }, { ...printing, ...overrides }),
  );
  await signIn(store);

  const register: ScriptedRegister = {
    store,
    api,
    printer,
    get network() {
      return network.state;
    },
    set network(state) {
      network.state = state;
    },
    getOffer(priceCategoryId = 'adult') {
      const offers = selectOffers(register.store.getState(), 'slot', 'en', Date.now());
      return offers.find((offer) => offer.priceCategoryId === priceCategoryId)!;
    },
    addTickets(count, priceCategoryId) {
      register.store.dispatch(changeQuantity(register.getOffer(priceCategoryId), count));
    },
    async restart(values = register.store.dependencies.storage.values) {
      const storage = createMemoryStorage(new Map(values));
      register.store.stop();
      register.store = await startNodeStore({ ...register.store.dependencies, storage });
    },
  };
  return register;
}

/** Gives each test of a file fake timers and a new register. */
export function setUpScriptedRegister(assignRegister: (register: ScriptedRegister) => void): void {
  let register: ScriptedRegister;
  beforeEach(async () => {
    jest.useFakeTimers({ now: new Date('2027-01-16T18:00:00Z') });
    register = await startScriptedRegister();
    assignRegister(register);
  });
  afterEach(() => {
    register.store.stop();
    jest.useRealTimers();
    jest.restoreAllMocks();
  });
}

/** Lets `durationMs` of fake time pass. The default is enough for all work that waits for nothing. */
export function advanceTime(durationMs = 100): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}
