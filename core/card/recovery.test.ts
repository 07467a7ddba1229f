import { closeDay } from '@/core/cash-book/day-close';
import { selectIsPaymentLocked } from '@/core/checkout/selectors';
import { flushPersistedState } from '@/core/flush-persisted-state';
import { waitForState } from '@/core/wait-for-state';
import { signInCashier } from '@/core/session/cashier-sign-in';
import { switchAccount } from '@/core/session/organiser-sign-in';
import { selectBinding } from '@/core/session/selectors';
import { removeAccount } from '@/core/session/sign-out';
import { signInStore } from '@/dev/backend/node-store';
import { seedOrganisation } from '@/dev/seed/organisation';
import { endBindingEndpoint } from '@/domain/api/administration';
import { setUpCardRegister } from '@/tests/support/card-register';
import { waitUntil } from '@/tests/support/wait-until';
import { recordManagerFinding } from './recovery';
import { selectCardResult } from './selectors';

const register = setUpCardRegister();

describe('recordManagerFinding', () => {
  async function recordFinding(cardType) {
    const transactionId = register.getActive().transaction.id;
    await register.store.dispatch(
      recordManagerFinding({ transactionId, cardType, reason: 'Journal 0976' }),
    );
    await register.waitUntilSettled();
  }

  beforeEach(register.payWithoutResult);

  it('pays the order if the journal shows the booking', async () => {
    await recordFinding('debit');

    expect(await register.getPaidCents()).toBe(4800);
  });

  it('unlocks the order if the journal shows none', async () => {
    await recordFinding(null);

    expect(selectIsPaymentLocked(register.store.getState())).toBe(false);
  });

  it('writes the finding to the audit log', async () => {
    const { id } = register.getActive().transaction;

    await recordFinding('credit');

    const entries = await register.backend.database.selectFrom('auditLog').selectAll().execute();
    expect(entries.filter(({ details }) => details.id === id)).toMatchObject([
      { action: 'card_outcome_booked', cashierName: 'Mara Keller' },
    ]);
  });

  it('refuses a cashier who is no manager', async () => {
    const { id: cashierId, pin } = register.backend.organisation.cashiers.cashier;
    await register.store.dispatch(signInCashier({ cashierId, pin }));

    await expect(recordFinding('debit')).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('an open outcome', () => {
  let otherOrganisation;

  async function signInManager({ login, cashiers, addRegister }) {
    const { id: registerId } = await addRegister();
    await signInStore(register.store, { login, cashier: cashiers.manager, registerId });
  }

  beforeAll(async () => {
    const login = { email: 'studio@example.org', password: 'correct password' };
    otherOrganisation = await seedOrganisation(register.backend, { login });
  });

  beforeEach(register.payWithoutResult);

  it('blocks the day close', async () => {
    await expect(register.store.dispatch(closeDay())).rejects.toMatchObject({
      details: { blockers: [{ kind: 'card_outcome', count: 1 }] },
    });
  });

  it('prevents the removal of its account', async () => {
    await expect(
      register.store.dispatch(removeAccount(register.backend.organisation.id)),
    ).rejects.toThrow('open card outcome');
  });

  it('is recovered on its own terminal while another account is active', async () => {
    await signInManager(otherOrganisation);
    await register.store.dispatch(flushPersistedState());
    await register.restartStore();
    register.terminal.setBehaviour({ isOffline: false });

    await waitUntil(() => !register.getActive());
    register.store.dispatch(switchAccount(register.backend.organisation.id));
    await register.waitUntilSettled();

    expect(await register.getPaidCents()).toBe(4800);
  });

  it('shows its result to no other account', async () => {
    await signInManager(otherOrganisation);
    register.terminal.setBehaviour({ isOffline: false });

    await waitUntil(() => !register.getActive());

    expect(selectCardResult(register.store.getState())).toBeNull();
  });

  it("cannot be recorded by another account's manager", async () => {
    await signInManager(otherOrganisation);
    const finding = {
      transactionId: register.getActive().transaction.id,
      cardType: null,
      reason: 'None',
    };

    await expect(register.store.dispatch(recordManagerFinding(finding))).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  it('is left to a manager after the device was replaced', async () => {
    const otherDevice = await register.backend.organisation.signInDevice();
    const params = { id: selectBinding(register.store.getState()).id };
    await otherDevice.call(endBindingEndpoint, { params });

    await signInManager(register.backend.organisation);
    await register.store.dispatch(
      waitForState((state) => state.card.active.phase === 'undecidable', 5000),
    );

    expect(register.getActive().phase).toBe('undecidable');
  });
});
