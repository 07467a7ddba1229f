import { clearCart, setHolders, setSeat } from '@/core/cart/edit-cart';
import { selectCartTicketCount } from '@/core/cart/selectors';
import { refreshCatalogue } from '@/core/catalogue/poll';
import { selectWaitingCount } from '@/core/outbox/selectors';
import { availabilityEndpoint } from '@/domain/api/catalogue';
import { buildDelta, buildQuota } from '@/tests/support/museum-catalogue';
import { listSubmissions, refuseOrders } from '@/tests/support/scripted-orders';
import {
  advanceTime,
  type ScriptedRegister,
  setUpScriptedRegister,
} from '@/tests/support/scripted-register';
import { payCash, payExternalCard } from './commit-payment';
import { openOrder } from './open-order';
import { selectCheckoutBlock } from './selectors';

let register: ScriptedRegister;
setUpScriptedRegister((newRegister) => (register = newRegister));
beforeEach(() => register.addTickets(2));

const getState = () => register.store.getState();

describe('cash payment', () => {
  it('opens the order, then sends the same order with its payment', async () => {
    await register.store.dispatch(payCash(3000));
    await advanceTime();

    const [openedOrder, paidOrder] = listSubmissions(register);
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

  it('takes one payment and opens the drawer once on a double tap', async () => {
    await Promise.all([
      register.store.dispatch(payCash(3000)),
      register.store.dispatch(payCash(3000)),
    ]);
    await advanceTime(80);
    await register.store.dispatch(payCash(3000));
    await advanceTime();

    expect(listSubmissions(register).filter(({ payment }) => payment)).toHaveLength(1);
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

    expect(listSubmissions(register)[1].tickets[0].holderName).toBe('Anna Müller');
    expect([...register.store.dependencies.storage.values.values()].join()).not.toMatch(/anna/i);
  });
});

it('does not sell over capacity on the second tap after a server error', async () => {
  const quotas = [buildQuota({ availableCount: 1 })];
  register.api.setHandler(availabilityEndpoint, () => buildDelta({ version: '2', quotas }));
  await register.store.dispatch(refreshCatalogue());
  refuseOrders(register, 'unavailable');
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

    expect(listSubmissions(register)[1].payment).toEqual({
      method: 'card_external',
      cardType: 'credit',
    });
    expect(register.printer.getDrawerPulses()).toHaveLength(0);
  });

  it('is recorded when the connection fails after the order was opened', async () => {
    await register.store.dispatch(openOrder('card_external'));
    register.network = 'refused';
    await advanceTime(16_000);

    expect(await register.store.dispatch(payExternalCard('debit'))).not.toBeNull();
  });
});
