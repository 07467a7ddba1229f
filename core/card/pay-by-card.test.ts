import { payCash } from '@/core/checkout/commit-payment';
import { selectOpenOrder } from '@/core/checkout/selectors';
import { fillCart } from '@/dev/seed/cart';
import { JAZZ_NIGHT, setUpCardRegister } from '@/tests/support/card-register';
import { waitUntil } from '@/tests/support/wait-until';
import { payByCard } from './pay-by-card';

const register = setUpCardRegister();

describe('payByCard', () => {
  it('charges once for a double tap', async () => {
    await Promise.all([register.store.dispatch(payByCard()), register.store.dispatch(payByCard())]);
    await register.waitUntilSettled();

    expect([register.terminal.getChargedCents(), await register.getPaidCents()]).toEqual([
      4800, 4800,
    ]);
  });

  it("prints the terminal's receipts", async () => {
    register.backend.printer.clear();

    await register.store.dispatch(payByCard());

    const printout = await waitUntil(() =>
      register.backend.printer.getPrintouts().find(({ text }) => text.includes('Kundenbeleg')),
    );
    expect(printout.text).toContain('girocard     ***************4417');
  });

  it('lets the cashier take cash for the same order after a decline', async () => {
    register.terminal.setBehaviour({ decision: 'decline' });
    await register.store.dispatch(payByCard());
    const openOrderId = selectOpenOrder(register.store.getState()).order.id;

    const sale = await register.store.dispatch(payCash(5000));

    expect(sale.order.id).toBe(openOrderId);
  });

  it('pays the order once when the socket drops after the approval', async () => {
    register.terminal.setBehaviour({ decision: 'approve_and_drop' });

    await register.store.dispatch(payByCard());
    await register.waitUntilSettled();

    expect(register.terminal.getBookings()).toMatchObject([{ kind: 'payment', amountCents: 4800 }]);
    expect(await register.listCardOrders()).toMatchObject([{ totalCents: 4800 }]);
  });

  it('refuses cash and a second charge while the outcome is unknown', async () => {
    await register.payWithoutResult();

    const sale = await register.store.dispatch(payCash(5000));
    await register.store.dispatch(payByCard());

    expect([sale, register.terminal.getChargedCents()]).toEqual([null, 4800]);
  });

  it('resumes recovery after a restart', async () => {
    await register.payWithoutResult();
    register.store.stop();
    register.terminal.setBehaviour({ isOffline: false });

    await register.restartStore();
    await register.waitUntilSettled();

    expect([register.terminal.getChargedCents(), await register.getPaidCents()]).toEqual([
      4800, 4800,
    ]);
  });

  it('keeps an approval that arrives after the backend has gone', async () => {
    register.terminal.setBehaviour({ decision: 'wait' });
    const payment = register.store.dispatch(payByCard());
    const waitingTransaction = await waitUntil(register.terminal.getWaitingTransaction);
    register.backend.gateway.setNetworkState('refused');
    waitingTransaction.decide('approve');
    await payment;

    register.backend.gateway.setNetworkState('connected');
    await register.restartStore();
    await register.waitUntilSettled();

    expect(await register.getPaidCents()).toBe(4800);
  });

  it('keeps the ledger equal to the paid orders with a cut before and after each frame', async () => {
    const differences = [];
    for (let frameIndex = 0; frameIndex < 14; frameIndex += 1) {
      for (const position of ['before', 'after']) {
        register.terminal.setBehaviour({ cutPoint: { frameIndex, position } });
        await fillCart(register.store, 2, JAZZ_NIGHT);
        await register.store.dispatch(payByCard());
        await register.waitUntilSettled();
        differences.push(register.terminal.getChargedCents() - (await register.getPaidCents()));
      }
    }

    expect(differences).toEqual(Array(28).fill(0));
    // The terminal books once it has the acknowledgement of the last receipt, frame 11.
    expect(register.terminal.getBookings()).toHaveLength(5);
  });
});
