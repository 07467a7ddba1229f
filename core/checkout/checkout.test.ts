import { changeQuantity, clearCart, setHolders, setSeat } from '@/core/cart/edit-cart';
import { selectCartTicketCount, selectCartTotalCents } from '@/core/cart/selectors';
import { refreshCatalogue } from '@/core/catalogue/poll';
import { selectWaitingCount } from '@/core/outbox/selectors';
import { activeAccountChanged } from '@/core/session/slice';
import { availabilityEndpoint } from '@/domain/api/catalogue';
import { ApiError, type ErrorCode } from '@/domain/api/errors';
import { abortOrderEndpoint, submitOrderEndpoint } from '@/domain/api/orders';
import { buildDelta, buildMuseumCatalogue, buildQuota } from '@/tests/support/museum-catalogue';
import {
  advanceTime,
  type ScriptedRegister,
  setUpScriptedRegister,
} from '@/tests/support/scripted-register';
import { commitPayment, payCash, payExternalCard } from './commit-payment';
import { openOrder } from './open-order';
import { lockPayment, unlockPayment } from './payment-lock';
import { selectCheckoutBlock, selectCheckoutRefusal, selectHasOpenOrder } from './selectors';
import { loadCheckout } from './storage';

const MINUTE_MS = 60_000;

let register: ScriptedRegister;
setUpScriptedRegister((newRegister) => (register = newRegister));
beforeEach(() => register.addTickets(2));

const getState = () => register.store.getState();
const listSubmissions = () => register.api.getInputs(submitOrderEndpoint).map(({ body }) => body);
const listAbortedIds = () =>
  register.api.getInputs(abortOrderEndpoint).map(({ params }) => params.id);

function refuseOrders(code: ErrorCode): void {
  register.api.setHandler(submitOrderEndpoint, () => Promise.reject(new ApiError(code, 'Refused')));
}

describe('cash payment', () => {
  it('opens the order, then sends the same order with its payment', async () => {
    await register.store.dispatch(payCash(3000));
    await advanceTime();

    const [openedOrder, paidOrder] = listSubmissions();
    expect(openedOrder.payment).toBeUndefined();
    expect(paidOrder).toMatchObject({
      ...openedOrder,
      payment: { method: 'cash', tenderedCents: 3000 },
    });
  });

  it('numbers the sale and empties the cart', async () => {
    const sale = await register.store.dispatch(payCash(3000));

    expect(sale?.number).toBe('R1-000001');
    expect(selectCartTicketCount(getState())).toBe(0);
  });

  it('takes one payment and opens the drawer once on a double tap (F4)', async () => {
    await Promise.all([
      register.store.dispatch(payCash(3000)),
      register.store.dispatch(payCash(3000)),
    ]);
    await advanceTime(80);
    await register.store.dispatch(payCash(3000));
    await advanceTime();

    expect(listSubmissions().filter(({ payment }) => payment)).toHaveLength(1);
    expect(register.printer.getDrawerPulses()).toHaveLength(1);
  });

  it('records nothing if the amount is too low', async () => {
    expect(await register.store.dispatch(payCash(2499))).toBeNull();
    expect(selectWaitingCount(getState())).toBe(0);
  });

  it('issues a free ticket without opening the drawer', async () => {
    register.store.dispatch(clearCart());
    register.addTickets(1, 'free');

    await register.store.dispatch(payCash(0));
    await advanceTime();

    expect(register.printer.getPrintouts()).toHaveLength(2);
    expect(register.printer.getDrawerPulses()).toHaveLength(0);
  });

  it('is blocked while a required name is missing', async () => {
    register.addTickets(1, 'pass');

    expect(await register.store.dispatch(payCash(10_000))).toBeNull();
    expect(selectCheckoutBlock(getState())).toBe('name_required');
  });

  it('leaves no buyer data on the device once the sale is printed and stored', async () => {
    register.store.dispatch(
      setHolders({ 'slot/adult': [{ name: 'Anna Müller', email: 'anna@example.org' }] }),
    );

    await register.store.dispatch(payCash(3000));
    await advanceTime();

    expect(listSubmissions()[1].tickets[0].holderName).toBe('Anna Müller');
    expect([...register.store.dependencies.storage.values.values()].join()).not.toMatch(/anna/i);
  });
});

it('does not sell over capacity on the second tap after a server error', async () => {
  const quotas = [buildQuota({ availableCount: 1 })];
  register.api.setHandler(availabilityEndpoint, () => buildDelta({ version: '2', quotas }));
  await register.store.dispatch(refreshCatalogue());
  refuseOrders('unavailable');
  await register.store.dispatch(payCash(3000));

  const sale = await register.store.dispatch(payCash(3000));

  expect(sale).toBeNull();
  expect(selectCheckoutBlock(getState())).toBe('over_capacity');
});

it('takes no payment if a seat loses its hold while the order is being stored', async () => {
  const { store } = register;

  store.dispatch(setSeat(register.getOffer(), { id: 'seat', label: 'A5', holdExpiresAt: null }));
  const { storage } = store.dependencies;
  const { setItem } = storage;
  storage.setItem = async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, 50));
    await setItem(key, value);
  };
  register.network = 'silent';

  const sale = store.dispatch(payCash(5000));
  await advanceTime(5000);

  expect(await sale).toBeNull();
});

describe('failed storage write', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await register.store.dispatch(openOrder('cash'));
    await advanceTime();
    register.store.dependencies.storage.setWriteFailure(true);
    await register.store.dispatch(payCash(3000));
    await advanceTime();
  });

  it('stops the sale before the drawer opens, and keeps the cart', () => {
    expect(selectCheckoutBlock(getState())).toBe('storage_failed');
    expect(register.printer.getEvents()).toEqual([]);
    expect(selectCartTicketCount(getState())).toBe(2);
  });

  it('leaves no gap in the numbers', async () => {
    register.store.dependencies.storage.setWriteFailure(false);

    expect((await register.store.dispatch(payCash(3000)))?.number).toBe('R1-000001');
  });
});

describe('external card', () => {
  it('records the card type and leaves the drawer closed', async () => {
    await register.store.dispatch(payExternalCard('credit'));
    await advanceTime();

    expect(listSubmissions()[1].payment).toEqual({ method: 'card_external', cardType: 'credit' });
    expect(register.printer.getDrawerPulses()).toHaveLength(0);
  });

  it('is recorded when the connection fails after the order was opened', async () => {
    await register.store.dispatch(openOrder('card_external'));
    register.network = 'refused';
    await advanceTime(16_000);

    expect(await register.store.dispatch(payExternalCard('debit'))).not.toBeNull();
  });
});

describe('refused order', () => {
  it('keeps the cart, shows the reason and needs no abort', async () => {
    refuseOrders('sold_out');

    await register.store.dispatch(payCash(3000));
    await advanceTime();

    expect(selectCheckoutRefusal(getState())?.code).toBe('sold_out');
    expect(selectCartTicketCount(getState())).toBe(2);
    expect(listAbortedIds()).toEqual([]);
  });

  it('uses new ticket codes for the next attempt', async () => {
    refuseOrders('sold_out');

    await register.store.dispatch(openOrder('cash'));
    await register.store.dispatch(openOrder('cash'));

    const codes = listSubmissions().flatMap(({ tickets }) => tickets.map(({ code }) => code));
    expect(new Set(codes).size).toBe(4);
  });

  it('updates the cart to a changed price', async () => {
    refuseOrders('price_changed');
    register.api.setHandler(availabilityEndpoint, () => buildMuseumCatalogue(Date.now(), 1400));

    await register.store.dispatch(payCash(3000));
    await advanceTime();

    expect(selectCartTotalCents(getState())).toBe(2800);
  });

  it('does not stop a cash sale if the server only fails', async () => {
    refuseOrders('unavailable');

    expect(await register.store.dispatch(payCash(3000))).not.toBeNull();
  });

  it('stops a card sale if the server only fails', async () => {
    refuseOrders('unavailable');

    expect(await register.store.dispatch(openOrder('card_terminal'))).toBeNull();
  });
});

describe('open order', () => {
  let orderId: string | undefined;

  beforeEach(async () => {
    orderId = (await register.store.dispatch(openOrder('cash')))?.id;
  });

  it('is reused by another payment method', async () => {
    expect((await register.store.dispatch(openOrder('card_external')))?.id).toBe(orderId);
    expect(listSubmissions()).toHaveLength(1);
  });

  it('is aborted by an edit of the cart', async () => {
    register.addTickets(1);
    await advanceTime();

    expect(listAbortedIds()).toEqual([orderId]);
  });

  it('is replaced by an order with a new id and the next number after an edit', async () => {
    register.addTickets(1);

    const sale = await register.store.dispatch(payCash(5000));

    expect(sale?.order.id).not.toBe(orderId);
    expect(sale).toMatchObject({ number: 'R1-000002', order: { tickets: { length: 3 } } });
  });

  it('is aborted when the account is switched', async () => {
    register.store.dispatch(activeAccountChanged(null));
    await advanceTime();

    expect(listAbortedIds()).toEqual([orderId]);
  });

  it('stays open for 10 idle minutes', async () => {
    await advanceTime(10 * MINUTE_MS - 1000);

    expect(selectHasOpenOrder(getState())).toBe(true);
  });

  it('is aborted after 10 idle minutes, and the cart stays', async () => {
    await advanceTime(10 * MINUTE_MS + 5000);

    expect(listAbortedIds()).toEqual([orderId]);
    expect(selectCartTicketCount(getState())).toBe(2);
  });
});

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

    expect(listAbortedIds()).toEqual([]);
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
