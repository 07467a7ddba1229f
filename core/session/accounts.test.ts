import { enqueueRecord } from '@/core/outbox/enqueue';
import { isTokenFailure } from '@/core/outbox/entry';
import { selectAccountEntryCount, selectRejectedEntries } from '@/core/outbox/selectors';
import { buildOrder, findCatalogueItem } from '@/dev/seed/orders';
import { seedOrganisation } from '@/dev/seed/organisation';
import { endBindingEndpoint } from '@/domain/api/administration';
import { setUpCashierSession } from '@/tests/support/cashier-session';
import { waitUntil } from '@/tests/support/wait-until';
import { signInOrganiser, switchAccount } from './organiser-sign-in';
import { selectBinding, selectSessionStep } from './selectors';
import { removeAccount, signOut } from './sign-out';

const session = setUpCashierSession();

async function queueOfflineSale() {
  const order = buildOrder(findCatalogueItem(await session.backend.organisation.syncCatalogue()));
  const payment = { method: 'cash', tenderedCents: 2500 } as const;
  await session.setOnline(false);
  await session.store.dispatch(
    enqueueRecord((origin, paidAt) => ({
      kind: 'orderPayment',
      input: { body: { ...order, origin, paidAt, payment } },
    })),
  );
  return order.id;
}

function waitForStoredSale(orderId: string) {
  return waitUntil(() =>
    session.backend.database
      .selectFrom('fiscalRecords')
      .select('cashierId')
      .where('id', '=', orderId)
      .executeTakeFirst(),
  );
}

describe('a queued sale', () => {
  it("is sent with its own cashier's token after another cashier has signed in", async () => {
    const orderId = await queueOfflineSale();
    await session.signInManager();
    await session.setOnline(true);
    expect(await waitForStoredSale(orderId)).toEqual({ cashierId: session.cashier.cashierId });
  });

  it('is sent after a 401 and a new login, without its cashier', async () => {
    const orderId = await queueOfflineSale();
    await session.revokeDeviceToken();
    await session.setOnline(true);
    await waitUntil(() => selectRejectedEntries(session.store.getState()).length === 1);
    await waitUntil(() => selectSessionStep(session.store.getState()) === 'login');
    await session.store.dispatch(signInOrganiser(session.backend.organisation.login));
    expect(await waitForStoredSale(orderId)).toEqual({ cashierId: session.cashier.cashierId });
  });

  it('is sent after a sign-out, a visit to another account and a new login', async () => {
    const otherLogin = { email: 'studio@example.org', password: 'correct password' };
    await seedOrganisation(session.backend, { login: otherLogin });
    const orderId = await queueOfflineSale();
    await session.store.dispatch(signOut(session.backend.organisation.id));
    await session.setOnline(true);
    await session.store.dispatch(signInOrganiser(otherLogin));
    await session.store.dispatch(signInOrganiser(session.backend.organisation.login));
    expect(await waitForStoredSale(orderId)).toEqual({ cashierId: session.cashier.cashierId });
  });

  it('prevents the removal of its account', async () => {
    await queueOfflineSale();
    await expect(
      session.store.dispatch(removeAccount(session.backend.organisation.id)),
    ).rejects.toThrow('1 outbox entries');
    expect(selectAccountEntryCount(session.store.getState(), session.backend.organisation.id)).toBe(
      1,
    );
  });

  it('is kept as rejected on a replaced device that signs in again', async () => {
    await queueOfflineSale();
    await session.manager.call(endBindingEndpoint, {
      params: { id: selectBinding(session.store.getState()).id },
    });
    await session.setOnline(true);
    await waitUntil(() => selectSessionStep(session.store.getState()) === 'login');
    await session.store.dispatch(signInOrganiser(session.backend.organisation.login));
    const entry = await waitUntil(() => selectRejectedEntries(session.store.getState())[0]);
    expect(isTokenFailure(entry.rejection)).toBe(true);
  });
});

it('asks for a PIN, not for the login, when the user switches back to an account', async () => {
  const otherLogin = { email: 'kammerspiele@example.org', password: 'correct password' };
  await seedOrganisation(session.backend, { login: otherLogin });
  await session.store.dispatch(signInOrganiser(otherLogin));
  session.store.dispatch(switchAccount(session.backend.organisation.id));
  expect(selectSessionStep(session.store.getState())).toBe('pin');
});

it('deletes all credentials of a removed account', async () => {
  await session.store.dispatch(removeAccount(session.backend.organisation.id));
  expect(await session.store.dependencies.secureStorage.getAllKeys()).toEqual(['installation-id']);
});
