import { randomUUID } from 'node:crypto';
import { callApi } from '@/core/api/call-api';
import { getDeviceTokenKey } from '@/core/api/tokens';
import { selectIsOnline } from '@/core/connection/selectors';
import { healthCheckRequested } from '@/core/connection/slice';
import { enqueueRecord } from '@/core/outbox/enqueue';
import { isTokenFailure } from '@/core/outbox/entry';
import { selectAccountEntryCount, selectRejectedEntries } from '@/core/outbox/selectors';
import type { ApiDevice } from '@/dev/backend/api-device';
import { type NodeStore, startNodeStore } from '@/dev/backend/node-store';
import { buildOrder, findCatalogueItem } from '@/dev/seed/orders';
import { seedOrganisation } from '@/dev/seed/organisation';
import { logoutEndpoint } from '@/domain/api/accounts';
import {
  createCashierEndpoint,
  endBindingEndpoint,
  updateCashierEndpoint,
} from '@/domain/api/administration';
import { getCashBalanceEndpoint } from '@/domain/api/cash-book';
import { startTestBackend, type TestBackend } from '@/tests/support/test-backend';
import { startTestStore } from '@/tests/support/test-store';
import { waitUntil } from '@/tests/support/wait-until';
import { lockRegister, signInCashier } from './cashier-sign-in';
import { signInOrganiser, switchAccount } from './organiser-sign-in';
import {
  selectBinding,
  selectCaller,
  selectCashier,
  selectHasRight,
  selectSessionStep,
} from './selectors';
import { removeAccount, signOut } from './sign-out';
import { syncSession, trySyncSession } from './sync-session';

let backend: TestBackend;
let manager: ApiDevice;
let store: NodeStore;
let cashier: { cashierId: string; pin: string };
let clockOffsetMs: number;

beforeAll(async () => {
  backend = await startTestBackend();
  manager = await backend.organisation.signInDevice();
});
afterAll(() => backend.stop());

beforeEach(async () => {
  clockOffsetMs = 0;
  backend.gateway.setNetworkState('connected');
  store = await startTestStore(backend, {
    overrides: { getDeviceTime: () => Date.now() + clockOffsetMs },
  });
  cashier = { cashierId: randomUUID(), pin: '864213' };
  await manager.call(createCashierEndpoint, {
    body: { id: cashier.cashierId, name: cashier.cashierId, pin: cashier.pin, rights: ['sell'] },
  });
  await store.dispatch(signInCashier(cashier));
});
afterEach(() => store.stop());

async function setOnline(isOnline: boolean) {
  backend.gateway.setNetworkState(isOnline ? 'connected' : 'refused');
  store.dispatch(healthCheckRequested());
  await waitUntil(() => selectIsOnline(store.getState()) === isOnline);
}

async function restartApp() {
  store.stop();
  store = await startNodeStore(store.dependencies);
}

async function enterWrongPins(attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) {
    await expect(store.dispatch(signInCashier({ ...cashier, pin: '0000' }))).rejects.toMatchObject({
      code: 'wrong_pin',
    });
  }
}

function changeCashier(body) {
  return manager.call(updateCashierEndpoint, { params: { id: cashier.cashierId }, body });
}

function signInManager() {
  const { id, pin } = backend.organisation.cashiers.manager;
  return store.dispatch(signInCashier({ cashierId: id, pin }));
}

async function queueOfflineSale() {
  const order = buildOrder(findCatalogueItem(await backend.organisation.syncCatalogue()));
  const payment = { method: 'cash', tenderedCents: 2500 } as const;
  await setOnline(false);
  await store.dispatch(
    enqueueRecord((origin, paidAt) => ({
      kind: 'orderPayment',
      input: { body: { ...order, origin, paidAt, payment } },
    })),
  );
  return order.id;
}

function waitForStoredSale(orderId: string) {
  return waitUntil(() =>
    backend.database
      .selectFrom('fiscalRecords')
      .select('cashierId')
      .where('id', '=', orderId)
      .executeTakeFirst(),
  );
}

async function revokeDeviceToken() {
  const token = await store.dependencies.secureStorage.getItem(
    getDeviceTokenKey(backend.organisation.id),
  );
  await backend.api.call(logoutEndpoint, {}, { token });
}

describe('offline sign-in', () => {
  it('accepts a known cashier after a restart without a network', async () => {
    await signInManager();
    await setOnline(false);
    await restartApp();
    await store.dispatch(signInCashier(cashier));
    expect(selectCashier(store.getState()).id).toBe(cashier.cashierId);
  });

  it('refuses a cashier who has never signed in on this device', async () => {
    const { id, pin } = backend.organisation.cashiers.usher;
    await setOnline(false);
    await expect(store.dispatch(signInCashier({ cashierId: id, pin }))).rejects.toMatchObject({
      code: 'offline_sign_in_unavailable',
    });
  });

  it('stays locked across a restart after 5 wrong PINs', async () => {
    await setOnline(false);
    await enterWrongPins(5);
    await restartApp();
    await expect(store.dispatch(signInCashier(cashier))).rejects.toMatchObject({
      code: 'pin_locked',
    });
  });

  it('accepts the PIN 5 minutes after the lock', async () => {
    store.dispatch(lockRegister());
    await setOnline(false);
    await enterWrongPins(5);
    clockOffsetMs = 300_000;
    await store.dispatch(signInCashier(cashier));
    expect(selectSessionStep(store.getState())).toBe('ready');
  });

  it('counts the wrong PINs that the server has seen', async () => {
    await enterWrongPins(4);
    await setOnline(false);
    await enterWrongPins(1);
    await expect(store.dispatch(signInCashier(cashier))).rejects.toMatchObject({
      code: 'pin_locked',
    });
  });

  it.each([{ isActive: false }, { pin: '1357' }])(
    'is no longer possible after a sync with %p',
    async (changes) => {
      await changeCashier(changes);
      await store.dispatch(syncSession());
      await setOnline(false);
      await expect(store.dispatch(signInCashier(cashier))).rejects.toMatchObject({
        code: 'offline_sign_in_unavailable',
      });
    },
  );

  it('keeps tokens out of the plain storage and the PIN out of both', async () => {
    const { storage, secureStorage } = store.dependencies;
    const [plainText, secureText] = await Promise.all(
      [storage, secureStorage].map(async (area) =>
        JSON.stringify(await area.multiGet(await area.getAllKeys())),
      ),
    );
    expect(plainText).not.toContain(
      await secureStorage.getItem(getDeviceTokenKey(backend.organisation.id)),
    );
    expect(plainText + secureText).not.toMatch(/\b864213\b/);
  });
});

describe('a sync', () => {
  it('applies changed rights', async () => {
    await changeCashier({ rights: ['cancel'] });
    await store.dispatch(syncSession());
    expect(selectHasRight(store.getState(), 'cancel')).toBe(true);
  });

  it('locks the register of a deactivated cashier', async () => {
    await changeCashier({ isActive: false });
    await store.dispatch(syncSession());
    expect(selectSessionStep(store.getState())).toBe('pin');
  });

  it('leaves the state identical when nothing has changed', async () => {
    await store.dispatch(syncSession());
    const { session } = store.getState();
    await store.dispatch(syncSession());
    expect(store.getState().session).toBe(session);
  });

  it('keeps the device signed in when a cashier call starts on a locked register', async () => {
    store.dispatch(lockRegister());
    await expect(store.dispatch(callApi(getCashBalanceEndpoint, {}))).rejects.toThrow();
    expect(selectCaller(store.getState())?.accountId).toBe(backend.organisation.id);
  });

  it('returns to the login after a 401', async () => {
    await revokeDeviceToken();
    await store.dispatch(trySyncSession());
    expect(selectSessionStep(store.getState())).toBe('login');
  });
});

describe('a queued sale', () => {
  it("is sent with its own cashier's token after another cashier has signed in", async () => {
    const orderId = await queueOfflineSale();
    await signInManager();
    await setOnline(true);
    expect(await waitForStoredSale(orderId)).toEqual({ cashierId: cashier.cashierId });
  });

  it('is sent after a 401 and a new login, without its cashier', async () => {
    const orderId = await queueOfflineSale();
    await revokeDeviceToken();
    await setOnline(true);
    await waitUntil(() => selectRejectedEntries(store.getState()).length === 1);
    await waitUntil(() => selectSessionStep(store.getState()) === 'login');
    await store.dispatch(signInOrganiser(backend.organisation.login));
    expect(await waitForStoredSale(orderId)).toEqual({ cashierId: cashier.cashierId });
  });

  it('is sent after a sign-out, a visit to another account and a new login', async () => {
    const otherLogin = { email: 'studio@example.org', password: 'correct password' };
    await seedOrganisation(backend, { login: otherLogin });
    const orderId = await queueOfflineSale();
    await store.dispatch(signOut(backend.organisation.id));
    await setOnline(true);
    await store.dispatch(signInOrganiser(otherLogin));
    await store.dispatch(signInOrganiser(backend.organisation.login));
    expect(await waitForStoredSale(orderId)).toEqual({ cashierId: cashier.cashierId });
  });

  it('prevents the removal of its account', async () => {
    await queueOfflineSale();
    await expect(store.dispatch(removeAccount(backend.organisation.id))).rejects.toThrow(
      '1 outbox entries',
    );
    expect(selectAccountEntryCount(store.getState(), backend.organisation.id)).toBe(1);
  });

  it('is kept as rejected on a replaced device that signs in again', async () => {
    await queueOfflineSale();
    await manager.call(endBindingEndpoint, { params: { id: selectBinding(store.getState()).id } });
    await setOnline(true);
    await waitUntil(() => selectSessionStep(store.getState()) === 'login');
    await store.dispatch(signInOrganiser(backend.organisation.login));
    const entry = await waitUntil(() => selectRejectedEntries(store.getState())[0]);
    expect(isTokenFailure(entry.rejection)).toBe(true);
  });
});

it('asks for a PIN, not for the login, when the user switches back to an account', async () => {
  const otherLogin = { email: 'kammerspiele@example.org', password: 'correct password' };
  await seedOrganisation(backend, { login: otherLogin });
  await store.dispatch(signInOrganiser(otherLogin));
  store.dispatch(switchAccount(backend.organisation.id));
  expect(selectSessionStep(store.getState())).toBe('pin');
});

it('deletes all credentials of a removed account', async () => {
  await store.dispatch(removeAccount(backend.organisation.id));
  expect(await store.dependencies.secureStorage.getAllKeys()).toEqual(['installation-id']);
});
