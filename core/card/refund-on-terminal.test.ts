import { randomUUID } from 'node:crypto';
import { callApi } from '@/core/api/call-api';
import { createFakeCardTerminal } from '@/dev/fakes/card-terminal';
import { cancelOrderEndpoint, listDueRefundsEndpoint } from '@/domain/api/order-cancellation';
import { setUpCardRegister } from '@/tests/support/card-register';
import { waitUntil } from '@/tests/support/wait-until';
import { runTerminalEndOfDay } from './end-of-day';
import { payByCard } from './pay-by-card';
import { refundOnTerminal } from './refund-on-terminal';
import { selectCardResult } from './selectors';

const register = setUpCardRegister();

describe('refundOnTerminal', () => {
  let reversalId;

  const listBookingKinds = () => register.terminal.getBookings().map(({ kind }) => kind);

  const isRefundReceiptPrinted = () =>
    register.backend.printer.getPrintouts().some(({ text }) => text.includes('Refund receipt'));

  async function isRefundDue() {
    const { refunds } = await register.store.dispatch(callApi(listDueRefundsEndpoint, {}));
    return refunds.some((refund) => refund.reversalId === reversalId);
  }

  beforeEach(async () => {
    await register.store.dispatch(payByCard());
    await register.waitUntilSettled();
    reversalId = randomUUID();
    const params = { id: selectCardResult(register.store.getState()).subjectId };
    const body = { id: reversalId, reason: 'Wrong day' };
    await register.store.dispatch(callApi(cancelOrderEndpoint, { params, body }));
  });

  it('reverses a payment of the same day', async () => {
    await register.store.dispatch(refundOnTerminal(reversalId));
    await register.waitUntilSettled();

    expect([listBookingKinds(), await isRefundDue()]).toEqual([['payment', 'reversal'], false]);
  });

  it("refunds after the terminal's end-of-day", async () => {
    await register.store.dispatch(runTerminalEndOfDay());

    await register.store.dispatch(refundOnTerminal(reversalId));

    expect(listBookingKinds()).toEqual(['payment', 'refund']);
  });

  it('refunds if the terminal refuses the reversal with a general error', async () => {
    const reverse = async () => ({ outcome: 'declined', reason: 'terminal_error', receipts: [] });
    register.store.dependencies.createCardTerminal = () => createFakeCardTerminal({ reverse });
    await register.restartStore();

    await register.store.dispatch(refundOnTerminal(reversalId));
    await register.waitUntilSettled();

    expect(await isRefundDue()).toBe(false);
  });

  it('leaves a declined refund due', async () => {
    register.terminal.setBehaviour({ decision: 'decline' });

    await register.store.dispatch(refundOnTerminal(reversalId));

    expect(await isRefundDue()).toBe(true);
  });

  it('pays out once after a double tap, a lost Completion and a retry', async () => {
    await register.store.dispatch(runTerminalEndOfDay());
    register.terminal.setBehaviour({ decision: 'approve_and_drop' });
    const refund = () => register.store.dispatch(refundOnTerminal(reversalId));
    register.backend.printer.clear();

    await Promise.allSettled([refund(), refund()]);
    await register.waitUntilSettled();
    await waitUntil(isRefundReceiptPrinted);

    await expect(refund()).rejects.toMatchObject({ code: 'refund_not_due' });
    expect(listBookingKinds()).toEqual(['payment', 'refund']);
  });
});
