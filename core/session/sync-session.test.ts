import { callApi } from '@/core/api/call-api';
import { getCashBalanceEndpoint } from '@/domain/api/cash-book';
import { setUpCashierSession } from '@/tests/support/cashier-session';
import { lockRegister } from './cashier-sign-in';
import { selectCaller, selectHasRight, selectSessionStep } from './selectors';
import { syncSession, trySyncSession } from './sync-session';

const session = setUpCashierSession();

describe('a sync', () => {
  it('applies changed rights', async () => {
    await session.changeCashier({ rights: ['cancel'] });
    await session.store.dispatch(syncSession());
    expect(selectHasRight(session.store.getState(), 'cancel')).toBe(true);
  });

  it('locks the register of a deactivated cashier', async () => {
    await session.changeCashier({ isActive: false });
    await session.store.dispatch(syncSession());
    expect(selectSessionStep(session.store.getState())).toBe('pin');
  });

  it('leaves the state identical when nothing has changed', async () => {
    await session.store.dispatch(syncSession());
    const previousState = session.store.getState().session;
    await session.store.dispatch(syncSession());
    expect(session.store.getState().session).toBe(previousState);
  });

  it('keeps the device signed in when a cashier call starts on a locked register', async () => {
    session.store.dispatch(lockRegister());
    await expect(session.store.dispatch(callApi(getCashBalanceEndpoint, {}))).rejects.toThrow();
    expect(selectCaller(session.store.getState())?.accountId).toBe(session.backend.organisation.id);
  });

  it('returns to the login after a 401', async () => {
    await session.revokeDeviceToken();
    await session.store.dispatch(trySyncSession());
    expect(selectSessionStep(session.store.getState())).toBe('login');
  });
});
