import { randomUUID } from 'node:crypto';
import { getDeviceTokenKey } from '@/core/api/tokens';
import { selectIsOnline } from '@/core/connection/selectors';
import { healthCheckRequested } from '@/core/connection/slice';
import { signInCashier } from '@/core/session/cashier-sign-in';
import { logoutEndpoint } from '@/domain/api/accounts';
import { createCashierEndpoint, updateCashierEndpoint } from '@/domain/api/administration';
import { startTestBackend } from './test-backend';
import { startTestStore } from './test-store';
import { waitUntil } from './wait-until';

/** Gives each test of a file a new register, on which a new cashier is signed in. */
export function setUpCashierSession() {
  const session = {
    backend: undefined,
    manager: undefined,
    store: undefined,
    cashier: undefined,
    clockOffsetMs: undefined,
    setOnline,
    changeCashier,
    signInManager,
    revokeDeviceToken,
  };

  async function setOnline(isOnline: boolean) {
    session.backend.gateway.setNetworkState(isOnline ? 'connected' : 'refused');
    session.store.dispatch(healthCheckRequested());
    await waitUntil(() => selectIsOnline(session.store.getState()) === isOnline);
  }

  function changeCashier(body) {
    return session.manager.call(updateCashierEndpoint, {
      params: { id: session.cashier.cashierId },
      body,
    });
  }

  function signInManager() {
    const { id, pin } = session.backend.organisation.cashiers.manager;
    return session.store.dispatch(signInCashier({ cashierId: id, pin }));
  }

  async function revokeDeviceToken() {
    const token = await session.store.dependencies.secureStorage.getItem(
      getDeviceTokenKey(session.backend.organisation.id),
    );
    await session.backend.api.call(logoutEndpoint, {}, { token });
  }

  beforeAll(async () => {
    session.backend = await startTestBackend();
    session.manager = await session.backend.organisation.signInDevice();
  });
  afterAll(() => session.backend.stop());

  beforeEach(async () => {
    session.clockOffsetMs = 0;
    session.backend.gateway.setNetworkState('connected');
    session.store = await startTestStore(session.backend, {
      overrides: { getDeviceTime: () => Date.now() + session.clockOffsetMs },
    });
    session.cashier = { cashierId: randomUUID(), pin: '864213' };
    await session.manager.call(createCashierEndpoint, {
      body: {
        id: session.cashier.cashierId,
        name: session.cashier.cashierId,
        pin: session.cashier.pin,
        rights: ['sell'],
      },
    });
    await session.store.dispatch(signInCashier(session.cashier));
  });
  afterEach(() => session.store.stop());

  return session;
}
