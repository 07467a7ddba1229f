import { getDeviceTokenKey } from '@/core/api/tokens';
import { startNodeStore } from '@/dev/backend/node-store';
import { setUpCashierSession } from '@/tests/support/cashier-session';
import { lockRegister, signInCashier } from './cashier-sign-in';
import { selectCashier, selectSessionStep } from './selectors';
import { syncSession } from './sync-session';

const session = setUpCashierSession();

async function restartApp() {
  session.store.stop();
  session.store = await startNodeStore(session.store.dependencies);
}

async function enterWrongPins(attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) {
    await expect(
      session.store.dispatch(signInCashier({ ...session.cashier, pin: '0000' })),
    ).rejects.toMatchObject({
      code: 'wrong_pin',
    });
  }
}

describe('offline sign-in', () => {
  it('accepts a known cashier after a restart without a network', async () => {
    await session.signInManager();
    await session.setOnline(false);
    await restartApp();
    await session.store.dispatch(signInCashier(session.cashier));
    expect(selectCashier(session.store.getState()).id).toBe(session.cashier.cashierId);
  });

  it('refuses a cashier who has never signed in on this device', async () => {
    const { id, pin } = session.backend.organisation.cashiers.usher;
    await session.setOnline(false);
    await expect(
      session.store.dispatch(signInCashier({ cashierId: id, pin })),
    ).rejects.toMatchObject({
      code: 'offline_sign_in_unavailable',
    });
  });

  it('stays locked across a restart after 5 wrong PINs', async () => {
    await session.setOnline(false);
    await enterWrongPins(5);
    await restartApp();
    await expect(session.store.dispatch(signInCashier(session.cashier))).rejects.toMatchObject({
      code: 'pin_locked',
    });
  });

  it('accepts the PIN 5 minutes after the lock', async () => {
    session.store.dispatch(lockRegister());
    await session.setOnline(false);
    await enterWrongPins(5);
    session.clockOffsetMs = 300_000;
    await session.store.dispatch(signInCashier(session.cashier));
    expect(selectSessionStep(session.store.getState())).toBe('ready');
  });

  it('counts the wrong PINs that the server has seen', async () => {
    await enterWrongPins(4);
    await session.setOnline(false);
    await enterWrongPins(1);
    await expect(session.store.dispatch(signInCashier(session.cashier))).rejects.toMatchObject({
      code: 'pin_locked',
    });
  });

  it.each([{ isActive: false }, { pin: '1357' }])(
    'is no longer possible after a sync with %p',
    async (changes) => {
      await session.changeCashier(changes);
      await session.store.dispatch(syncSession());
      await session.setOnline(false);
      await expect(session.store.dispatch(signInCashier(session.cashier))).rejects.toMatchObject({
        code: 'offline_sign_in_unavailable',
      });
    },
  );

  it('keeps tokens out of the plain storage and the PIN out of both', async () => {
    const { storage, secureStorage } = session.store.dependencies;
    const [plainText, secureText] = await Promise.all(
      [storage, secureStorage].map(async (area) =>
        JSON.stringify(await area.multiGet(await area.getAllKeys())),
      ),
    );
    expect(plainText).not.toContain(
      await secureStorage.getItem(getDeviceTokenKey(session.backend.organisation.id)),
    );
    expect(plainText + secureText).not.toMatch(/\b864213\b/);
  });
});
