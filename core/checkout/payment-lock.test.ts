import { changeQuantity } from '@/core/cart/edit-cart';
import { listAbortedIds } from '@/tests/support/scripted-orders';
import {
  advanceTime,
  type ScriptedRegister,
  setUpScriptedRegister,
} from '@/tests/support/scripted-register';
import { commitPayment, payCash } from './commit-payment';
import { openOrder } from './open-order';
import { lockPayment, unlockPayment } from './payment-lock';
import { selectCheckoutBlock } from './selectors';
import { loadCheckout } from './storage';

const MINUTE_MS = 60_000;

let register: ScriptedRegister;
setUpScriptedRegister((newRegister) => (register = newRegister));
beforeEach(() => register.addTickets(2));

const getState = () => register.store.getState();

describe('payment lock', () => {
  beforeEach(async () => {
    await register.store.dispatch(openOrder('card_terminal'));
    await register.store.dispatch(lockPayment());
    await advanceTime();
  });

  it('is stored', async () => {
    expect(await loadCheckout(register.store.dependencies.storage)).toMatchObject({
      isPaymentLocked: true,
    });
  });

  it('blocks cash', async () => {
    expect(await register.store.dispatch(payCash(3000))).toBeNull();
    expect(selectCheckoutBlock(getState())).toBe('payment_locked');
  });

  it('blocks edits of the cart', () => {
    expect(register.store.dispatch(changeQuantity(register.getOffer(), 1))).toEqual({
      reason: 'payment_in_progress',
    });
  });

  it('prevents the idle abort', async () => {
    await advanceTime(11 * MINUTE_MS);

    expect(listAbortedIds(register)).toEqual([]);
  });

  it('allows cash again after unlockPayment', async () => {
    await register.store.dispatch(unlockPayment());

    expect(await register.store.dispatch(payCash(3000))).not.toBeNull();
  });

  it('ends with the terminal payment', async () => {
    const terminal = {
      terminalId: null,
      receiptNumber: null,
      traceNumber: null,
      authorisationCode: null,
      cardName: null,
      cardLastDigits: null,
    };

    await register.store.dispatch(
      commitPayment({ method: 'card_terminal', cardType: 'debit', terminal }),
    );

    expect(register.store.dispatch(changeQuantity(register.getOffer(), 1))).toBeNull();
  });
});
