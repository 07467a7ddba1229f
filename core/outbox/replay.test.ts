/** The outbox against the real server. */
import { callApi } from '@/core/api/call-api';
import { payCash } from '@/core/checkout/commit-payment';
import { selectIsOnline } from '@/core/connection/selectors';
import { healthCheckRequested } from '@/core/connection/slice';
import { flushPersistedState } from '@/core/flush-persisted-state';
import { signInCashier } from '@/core/session/cashier-sign-in';
import { signInOrganiser } from '@/core/session/organiser-sign-in';
import { selectCaller } from '@/core/session/selectors';
import { activeAccountChanged } from '@/core/session/slice';
import { type NodeStore, startNodeStore } from '@/dev/backend/node-store';
import { createMemoryStorage } from '@/dev/fakes/memory-storage';
import { fillCart } from '@/dev/seed/cart';
import { logoutEndpoint } from '@/domain/api/accounts';
import { updateCashierEndpoint } from '@/domain/api/administration';
import type { Right } from '@/domain/rights';
import { refreshCatalogue } from '@/core/catalogue/poll';
import type { TestRole } from '@/dev/seed/logins';
import { startTestBackend, type TestBackend } from '@/tests/support/test-backend';
import { startTestStore } from '@/tests/support/test-store';
import { waitUntil } from '@/tests/support/wait-until';
import { bookEntry, discardEntry } from './resolve';
import { selectAllEntries, selectRejectedEntries, selectWaitingCount } from './selectors';

let backend: TestBackend;
let store: NodeStore & { registerId: string };

beforeAll(async () => {
  backend = await startTestBackend();
});

afterAll(() => backend.stop());

beforeEach(async () => {
  backend.gateway.setNetworkState('connected');
  store = await startTestStore(backend);
  await store.dispatch(refreshCatalogue());
});

afterEach(() => store.stop());

async function setOnline(isOnline: boolean): Promise<void> {
  backend.gateway.setNetworkState(isOnline ? 'connected' : 'refused');
  store.dispatch(healthCheckRequested());
  await waitUntil(() => selectIsOnline(store.getState()) === isOnline);
}

async function sellTicket(): Promise<void> {
  await fillCart(store, 1);
  await store.dispatch(payCash(1250));
}

function signIn(role: TestRole): Promise<unknown> {
  const { id, pin } = backend.organisation.cashiers[role];
  return store.dispatch(signInCashier({ cashierId: id, pin }));
}

async function listStoredSales(): Promise<string[]> {
  const orders = await backend.database
    .selectFrom('orders')
    .select(['recordNumber', 'cashierName'])
    .where('registerId', '=', store.registerId)
    .orderBy('recordNumber')
    .execute();
  return orders.map(({ recordNumber, cashierName }) => `${recordNumber} ${cashierName}`);
}

const waitUntilEmpty = (someStore: NodeStore) =>
  waitUntil(() => selectAllEntries(someStore.getState()).length === 0);

it('stores 3 queued sales once when a reconnect and a restart both replay them', async () => {
  await setOnline(false);
  await sellTicket();
  await sellTicket();
  await sellTicket();
  await store.dispatch(flushPersistedState());
  const storage = createMemoryStorage(new Map(store.dependencies.storage.values));

  const [, restartedStore] = await Promise.all([
    setOnline(true),
    startNodeStore({ ...store.dependencies, storage }),
  ]);
  await Promise.all([waitUntilEmpty(store), waitUntilEmpty(restartedStore)]);
  restartedStore.stop();

  expect(await listStoredSales()).toEqual(['1 Mara Keller', '2 Mara Keller', '3 Mara Keller']);
});

it('sends the sales of an account that is no longer the active one', async () => {
  await setOnline(false);
  await sellTicket();
  store.dispatch(activeAccountChanged(null));

  await setOnline(true);
  await waitUntilEmpty(store);

  expect(await listStoredSales()).toEqual(['1 Mara Keller']);
});

it('keeps a sale through a 401 and sends it after the next sign-in', async () => {
  await fillCart(store, 1);
  await store.dispatch(callApi(logoutEndpoint, {}));
  await setOnline(false);
  await store.dispatch(payCash(1250));
  await setOnline(true);
  await waitUntil(() => selectCaller(store.getState()) === null);

  await store.dispatch(signInOrganiser(backend.organisation.login));
  await signIn('manager');
  await waitUntilEmpty(store);

  expect(await listStoredSales()).toEqual(['1 Mara Keller']);
});

describe('A, B and C are queued, and the cashier of B has lost the right to sell', () => {
  async function setCashierRights(rights: Right[]): Promise<void> {
    const manager = await backend.organisation.signInDevice();
    const params = { id: backend.organisation.cashiers.cashier.id };
    await manager.call(updateCashierEndpoint, { params, body: { rights } });
  }

  const getRejectedEntry = () => selectRejectedEntries(store.getState())[0];

  beforeEach(async () => {
    await setCashierRights(['sell']);
    await signIn('cashier');
    await setOnline(false);
    for (const role of ['manager', 'cashier', 'manager'] as const) {
      await signIn(role);
      await sellTicket();
    }
    await setCashierRights([]);
    await setOnline(true);
    await waitUntil(() => selectWaitingCount(store.getState()) === 0);
  });

  it('syncs A and C, and keeps B across a restart', async () => {
    await store.dispatch(flushPersistedState());
    store.stop();
    store = { ...store, ...(await startNodeStore(store.dependencies)) };

    expect(await listStoredSales()).toEqual(['1 Mara Keller', '3 Mara Keller']);
    expect(selectRejectedEntries(store.getState())).toMatchObject([
      { cashierName: 'Jonas Brandt', rejection: { code: 'forbidden' } },
    ]);
  });

  it('lets the manager book B for its own cashier', async () => {
    await store.dispatch(bookEntry(getRejectedEntry()));

    expect(await listStoredSales()).toEqual(['1 Mara Keller', '2 Jonas Brandt', '3 Mara Keller']);
    expect(selectAllEntries(store.getState())).toEqual([]);
  });

  it('lets the manager discard B with an audited reason', async () => {
    await store.dispatch(discardEntry(getRejectedEntry(), 'Test sale during training'));

    const auditRows = await backend.database.selectFrom('auditLog').selectAll().execute();
    expect(JSON.stringify(auditRows)).toContain('Test sale during training');
    expect(selectAllEntries(store.getState())).toEqual([]);
  });

  it('keeps B if its discarding cannot be audited', async () => {
    await setOnline(false);

    await expect(store.dispatch(discardEntry(getRejectedEntry(), 'Test'))).rejects.toMatchObject({
      code: 'network_error',
    });
    expect(selectAllEntries(store.getState())).toHaveLength(1);
  });
});
