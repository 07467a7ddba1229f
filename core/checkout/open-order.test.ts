import { selectCartTicketCount, selectCartTotalCents } from '@/core/cart/selectors';
import { activeAccountChanged } from '@/core/session/slice';
import { availabilityEndpoint } from '@/domain/api/catalogue';
import { buildMuseumCatalogue } from '@/tests/support/museum-catalogue';
import { listAbortedIds, listSubmissions, refuseOrders } from '@/tests/support/scripted-orders';
import {
  advanceTime,
  type ScriptedRegister,
  setUpScriptedRegister,
} from '@/tests/support/scripted-register';
import { payCash } from './commit-payment';
import { openOrder } from './open-order';
import { selectCheckoutRefusal, selectHasOpenOrder } from './selectors';

const MINUTE_MS = 60_000;

let register: ScriptedRegister;
setUpScriptedRegister((newRegister) => (register = newRegister));
beforeEach(() => register.addTickets(2));

const getState = () => register.store.getState();

describe('refused order', () => {
  it('keeps the cart, shows the reason and needs no abort', async () => {
    refuseOrders(register, 'sold_out');

    await register.store.dispatch(payCash(3000));
    await advanceTime();

    expect(selectCheckoutRefusal(getState())?.code).toBe('sold_out');
    expect(selectCartTicketCount(getState())).toBe(2);
    expect(listAbortedIds(register)).toEqual([]);
  });

  it('uses new ticket codes for the next attempt', async () => {
    refuseOrders(register, 'sold_out');

    await register.store.dispatch(openOrder('cash'));
    await register.store.dispatch(openOrder('cash'));

    const codes = listSubmissions(register).flatMap(({ tickets }) =>
      tickets.map(({ code }) => code),
    );
    expect(new Set(codes).size).toBe(4);
  });

  it('updates the cart to a changed price', async () => {
    refuseOrders(register, 'price_changed');
    register.api.setHandler(availabilityEndpoint, () => buildMuseumCatalogue(Date.now(), 1400));

    await register.store.dispatch(payCash(3000));
    await advanceTime();

    expect(selectCartTotalCents(getState())).toBe(2800);
  });

  it('does not stop a cash sale if the server only fails', async () => {
    refuseOrders(register, 'unavailable');

    expect(await register.store.dispatch(payCash(3000))).not.toBeNull();
  });

  it('stops a card sale if the server only fails', async () => {
    refuseOrders(register, 'unavailable');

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
    expect(listSubmissions(register)).toHaveLength(1);
  });

  it('is aborted by an edit of the cart', async () => {
    register.addTickets(1);
    await advanceTime();

    expect(listAbortedIds(register)).toEqual([orderId]);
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

    expect(listAbortedIds(register)).toEqual([orderId]);
  });

  it('stays open for 10 idle minutes', async () => {
    await advanceTime(10 * MINUTE_MS - 1000);

    expect(selectHasOpenOrder(getState())).toBe(true);
  });

  it('is aborted after 10 idle minutes, and the cart stays', async () => {
    await advanceTime(10 * MINUTE_MS + 5000);

    expect(listAbortedIds(register)).toEqual([orderId]);
    expect(selectCartTicketCount(getState())).toBe(2);
  });
});
