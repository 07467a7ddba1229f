import { randomUUID } from 'node:crypto';
import { closeDay } from '@/core/cash-book/day-close';
import { payCash } from '@/core/checkout/commit-payment';
import { selectIsPaymentLocked, selectOpenOrder } from '@/core/checkout/selectors';
import { selectWaitingCount } from '@/core/outbox/selectors';
import { flushPersistedState } from '@/core/flush-persisted-state';
import { waitForState } from '@/core/wait-for-state';
import { signInCashier } from '@/core/session/cashier-sign-in';
import { switchAccount } from '@/core/session/organiser-sign-in';
import { selectBinding } from '@/core/session/selectors';
import { removeAccount } from '@/core/session/sign-out';
import { callApi } from '@/core/api/call-api';
import { signInStore, startNodeStore } from '@/dev/backend/node-store';
import { createFakeCardTerminal } from '@/dev/fakes/card-terminal';
import { fillCart } from '@/dev/seed/cart';
import { seedOrganisation } from '@/dev/seed/organisation';
import { startCardTerminalSimulator } from '@/dev/simulators/card-terminal';
import { endBindingEndpoint } from '@/domain/api/administration';
import { cancelOrderEndpoint, listDueRefundsEndpoint } from '@/domain/api/order-cancellation';
import { startTestBackend } from '@/tests/support/test-backend';
import { startTestStore } from '@/tests/support/test-store';
import { waitUntil } from '@/tests/support/wait-until';
import { runTerminalEndOfDay } from './end-of-day';
import { payByCard } from './pay-by-card';
import { recordManagerFinding } from './recovery';
import { refundOnTerminal } from './refund-on-terminal';
import { selectActiveCardTransaction, selectCardResult } from './selectors';
import { pairTerminal } from './settings';

const JAZZ_NIGHT = { eventTitle: 'Jazz Night', priceCents: 2400 };

let backend;
let terminal;
let store;

const getActive = () => selectActiveCardTransaction(store.getState());

async function waitUntilSettled() {
  await waitUntil(() => !getActive() && selectWaitingCount(store.getState()) === 0);
}

/** The paid card orders of the current register, as the server has them. */
function listCardOrders() {
  return backend.database
    .selectFrom('orders')
    .select(['id', 'totalCents'])
    .where('registerId', '=', store.registerId)
    .where(({ eb, ref }) => eb(ref('payment', '->>').key('method'), '=', 'card_terminal'))
    .execute();
}

async function getPaidCents() {
  return (await listCardOrders()).reduce((sum, { totalCents }) => sum + totalCents, 0);
}

async function restartStore() {
  store.stop();
  store = { ...(await startNodeStore(store.dependencies)), registerId: store.registerId };
}

/** Leaves the payment booked on a terminal that has become unreachable. */
async function payWithoutResult() {
  terminal.setBehaviour({ decision: 'wait' });
  const payment = store.dispatch(payByCard());
  const waitingTransaction = await waitUntil(terminal.getWaitingTransaction);
  terminal.setBehaviour({ isOffline: true });
  waitingTransaction.decide('approve_and_drop');
  await payment;
  await waitUntil(() => getActive().phase === 'unreachable');
}

beforeAll(async () => {
  backend = await startTestBackend();
});

beforeEach(async () => {
  terminal = await startCardTerminalSimulator();
  store = await startTestStore(backend);
  await store.dispatch(pairTerminal(terminal.settings));
  await fillCart(store, 2, JAZZ_NIGHT);
});

afterEach(async () => {
  backend.gateway.setNetworkState('connected');
  store.stop();
  await backend.database.deleteFrom('cardSettings').execute();
  await terminal.stop();
});

afterAll(() => backend.stop());

describe('payByCard', () => {
  it('charges once for a double tap', async () => {
    await Promise.all([store.dispatch(payByCard()), store.dispatch(payByCard())]);
    await waitUntilSettled();

    expect([terminal.getChargedCents(), await getPaidCents()]).toEqual([4800, 4800]);
  });

  it("prints the terminal's receipts", async () => {
    backend.printer.clear();

    await store.dispatch(payByCard());

    const printout = await waitUntil(() =>
      backend.printer.getPrintouts().find(({ text }) => text.includes('Kundenbeleg')),
    );
    expect(printout.text).toContain('girocard     ***************4417');
  });

  it('lets the cashier take cash for the same order after a decline', async () => {
    terminal.setBehaviour({ decision: 'decline' });
    await store.dispatch(payByCard());
    const openOrderId = selectOpenOrder(store.getState()).order.id;

    const sale = await store.dispatch(payCash(5000));

    expect(sale.order.id).toBe(openOrderId);
  });

  it('pays the order once when the socket drops after the approval (F5)', async () => {
    terminal.setBehaviour({ decision: 'approve_and_drop' });

    await store.dispatch(payByCard());
    await waitUntilSettled();

    expect(terminal.getBookings()).toMatchObject([{ kind: 'payment', amountCents: 4800 }]);
    expect(await listCardOrders()).toMatchObject([{ totalCents: 4800 }]);
  });

  it('refuses cash and a second charge while the outcome is unknown (F5)', async () => {
    await payWithoutResult();

    const sale = await store.dispatch(payCash(5000));
    await store.dispatch(payByCard());

    expect([sale, terminal.getChargedCents()]).toEqual([null, 4800]);
  });

  it('resumes recovery after a restart', async () => {
    await payWithoutResult();
    store.stop();
    terminal.setBehaviour({ isOffline: false });

    await restartStore();
    await waitUntilSettled();

    expect([terminal.getChargedCents(), await getPaidCents()]).toEqual([4800, 4800]);
  });

  it('keeps an approval that arrives after the backend has gone', async () => {
    terminal.setBehaviour({ decision: 'wait' });
    const payment = store.dispatch(payByCard());
    const waitingTransaction = await waitUntil(terminal.getWaitingTransaction);
    backend.gateway.setNetworkState('refused');
    waitingTransaction.decide('approve');
    await payment;

    backend.gateway.setNetworkState('connected');
    await restartStore();
    await waitUntilSettled();

    expect(await getPaidCents()).toBe(4800);
  });

  it('keeps the ledger equal to the paid orders with a cut before and after each frame', async () => {
    const differences = [];
    for (let frameIndex = 0; frameIndex < 14; frameIndex += 1) {
      for (const position of ['before', 'after']) {
        terminal.setBehaviour({ cutPoint: { frameIndex, position } });
        await fillCart(store, 2, JAZZ_NIGHT);
        await store.dispatch(payByCard());
        await waitUntilSettled();
        differences.push(terminal.getChargedCents() - (await getPaidCents()));
      }
    }

    expect(differences).toEqual(Array(28).fill(0));
    // The terminal books once it has the acknowledgement of the last receipt, frame 11.
    expect(terminal.getBookings()).toHaveLength(5);
  });
});

describe('recordManagerFinding', () => {
  async function recordFinding(cardType) {
    const transactionId = getActive().transaction.id;
    await store.dispatch(recordManagerFinding({ transactionId, cardType, reason: 'Journal 0976' }));
    await waitUntilSettled();
  }

  beforeEach(payWithoutResult);

  it('pays the order if the journal shows the booking', async () => {
    await recordFinding('debit');

    expect(await getPaidCents()).toBe(4800);
  });

  it('unlocks the order if the journal shows none', async () => {
    await recordFinding(null);

    expect(selectIsPaymentLocked(store.getState())).toBe(false);
  });

  it('writes the finding to the audit log', async () => {
    const { id } = getActive().transaction;

    await recordFinding('credit');

    const entries = await backend.database.selectFrom('auditLog').selectAll().execute();
    expect(entries.filter(({ details }) => details.id === id)).toMatchObject([
      { action: 'card_outcome_booked', cashierName: 'Mara Keller' },
    ]);
  });

  it('refuses a cashier who is no manager', async () => {
    const { id: cashierId, pin } = backend.organisation.cashiers.cashier;
    await store.dispatch(signInCashier({ cashierId, pin }));

    await expect(recordFinding('debit')).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('an open outcome', () => {
  let otherOrganisation;

  async function signInManager({ login, cashiers, addRegister }) {
    const { id: registerId } = await addRegister();
    await signInStore(store, { login, cashier: cashiers.manager, registerId });
  }

  beforeAll(async () => {
    const login = { email: 'studio@example.org', password: 'correct password' };
    otherOrganisation = await seedOrganisation(backend, { login });
  });

  beforeEach(payWithoutResult);

  it('blocks the day close', async () => {
    await expect(store.dispatch(closeDay())).rejects.toMatchObject({
      details: { blockers: [{ kind: 'card_outcome', count: 1 }] },
    });
  });

  it('prevents the removal of its account', async () => {
    await expect(store.dispatch(removeAccount(backend.organisation.id))).rejects.toThrow(
      'open card outcome',
    );
  });

  it('is recovered on its own terminal while another account is active', async () => {
    await signInManager(otherOrganisation);
    await store.dispatch(flushPersistedState());
    await restartStore();
    terminal.setBehaviour({ isOffline: false });

    await waitUntil(() => !getActive());
    store.dispatch(switchAccount(backend.organisation.id));
    await waitUntilSettled();

    expect(await getPaidCents()).toBe(4800);
  });

  it('shows its result to no other account', async () => {
    await signInManager(otherOrganisation);
    terminal.setBehaviour({ isOffline: false });

    await waitUntil(() => !getActive());

    expect(selectCardResult(store.getState())).toBeNull();
  });

  it("cannot be recorded by another account's manager", async () => {
    await signInManager(otherOrganisation);
    const finding = { transactionId: getActive().transaction.id, cardType: null, reason: 'None' };

    await expect(store.dispatch(recordManagerFinding(finding))).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  it('is left to a manager after the device was replaced', async () => {
    const otherDevice = await backend.organisation.signInDevice();
    const params = { id: selectBinding(store.getState()).id };
    await otherDevice.call(endBindingEndpoint, { params });

    await signInManager(backend.organisation);
    await store.dispatch(waitForState((state) => state.card.active.phase === 'undecidable', 5000));

    expect(getActive().phase).toBe('undecidable');
  });
});

describe('refundOnTerminal', () => {
  let reversalId;

  const listBookingKinds = () => terminal.getBookings().map(({ kind }) => kind);

  async function isRefundDue() {
    const { refunds } = await store.dispatch(callApi(listDueRefundsEndpoint, {}));
    return refunds.some((refund) => refund.reversalId === reversalId);
  }

  beforeEach(async () => {
    await store.dispatch(payByCard());
    await waitUntilSettled();
    reversalId = randomUUID();
    const params = { id: selectCardResult(store.getState()).subjectId };
    const body = { id: reversalId, reason: 'Wrong day' };
    await store.dispatch(callApi(cancelOrderEndpoint, { params, body }));
  });

  it('reverses a payment of the same day', async () => {
    await store.dispatch(refundOnTerminal(reversalId));
    await waitUntilSettled();

    expect([listBookingKinds(), await isRefundDue()]).toEqual([['payment', 'reversal'], false]);
  });

  it("refunds after the terminal's end-of-day", async () => {
    await store.dispatch(runTerminalEndOfDay());

    await store.dispatch(refundOnTerminal(reversalId));

    expect(listBookingKinds()).toEqual(['payment', 'refund']);
  });

  it('refunds if the terminal refuses the reversal with a general error', async () => {
    const reverse = async () => ({ outcome: 'declined', reason: 'terminal_error', receipts: [] });
    store.dependencies.createCardTerminal = () => createFakeCardTerminal({ reverse });
    await restartStore();

    await store.dispatch(refundOnTerminal(reversalId));
    await waitUntilSettled();

    expect(await isRefundDue()).toBe(false);
  });

  it('leaves a declined refund due', async () => {
    terminal.setBehaviour({ decision: 'decline' });

    await store.dispatch(refundOnTerminal(reversalId));

    expect(await isRefundDue()).toBe(true);
  });

  it('pays out once after a double tap, a lost Completion and a retry', async () => {
    await store.dispatch(runTerminalEndOfDay());
    terminal.setBehaviour({ decision: 'approve_and_drop' });
    const refund = () => store.dispatch(refundOnTerminal(reversalId));

    await Promise.allSettled([refund(), refund()]);
    await waitUntilSettled();

    await expect(refund()).rejects.toMatchObject({ code: 'refund_not_due' });
    expect(listBookingKinds()).toEqual(['payment', 'refund']);
  });
});
