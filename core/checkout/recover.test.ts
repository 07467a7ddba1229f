import { selectCartTicketCount } from '@/core/cart/selectors';
import { abortOrderEndpoint, submitOrderEndpoint } from '@/domain/api/orders';
import {
  advanceTime,
  type ScriptedRegister,
  setUpScriptedRegister,
} from '@/tests/support/scripted-register';
import { payCash } from './commit-payment';
import { openOrder } from './open-order';

let register: ScriptedRegister;
setUpScriptedRegister((newRegister) => (register = newRegister));

beforeEach(async () => {
  register.addTickets(2);
  await advanceTime();
});

const getCartTicketCount = () => selectCartTicketCount(register.store.getState());

/** Restarts the app on what the storage holds after `itemCount` values of the payment's write. */
async function crashDuringPayment(itemCount: number): Promise<void> {
  await register.store.dispatch(openOrder('cash'));
  const { storage } = register.store.dependencies;
  const writeStarted = new Promise<[string, string][]>((resolve) => {
    storage.multiSet = (items) => new Promise(() => resolve(items));
  });
  void register.store.dispatch(payCash(3000));
  const items = await writeStarted;
  await register.restart(new Map([...storage.values, ...items.slice(0, itemCount)]));
  await advanceTime();
}

describe.each([1, 2, 3, 4])('a crash after %i of the 4 values of a payment', (itemCount) => {
  beforeEach(() => crashDuringPayment(itemCount));

  it('sends the payment once and clears the cart', () => {
    expect(
      register.api.getInputs(submitOrderEndpoint).filter(({ body }) => body.payment),
    ).toHaveLength(1);
    expect(register.api.getInputs(abortOrderEndpoint)).toEqual([]);
    expect(getCartTicketCount()).toBe(0);
  });

  it('prints the tickets and the receipt once, without a drawer pulse', async () => {
    await register.restart();
    await advanceTime();

    expect(register.printer.getPrintouts()).toHaveLength(3);
    expect(register.printer.getDrawerPulses()).toHaveLength(0);
  });

  it('does not use the number again', async () => {
    await register.restart();
    register.addTickets(1);

    expect((await register.store.dispatch(payCash(1250)))?.number).toBe('R1-000002');
  });
});

describe.each([1, 2, 3, 4])('a restart after a write failed at %i of 4 values', (itemCount) => {
  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await register.store.dispatch(openOrder('cash'));
    const { storage } = register.store.dependencies;
    jest.spyOn(storage, 'multiSet').mockImplementationOnce(async (items) => {
      for (const item of items.slice(0, itemCount)) await storage.setItem(...item);
      throw new Error('Database or disk is full');
    });
    await register.store.dispatch(payCash(3000));
    await register.restart();
    await advanceTime();
  });

  it('prints nothing and keeps the cart', () => {
    expect(register.printer.getEvents()).toEqual([]);
    expect(getCartTicketCount()).toBe(2);
  });

  it('pays the same order under the same number', async () => {
    const sale = await register.store.dispatch(payCash(3000));

    expect(sale?.number).toBe('R1-000001');
    expect(sale?.order.id).toBe(register.api.getInputs(submitOrderEndpoint)[0].body.id);
  });
});

it('keeps the cart and its open order after a crash before the write', async () => {
  await crashDuringPayment(0);

  const sale = await register.store.dispatch(payCash(3000));

  expect(sale?.order.id).toBe(register.api.getInputs(submitOrderEndpoint)[0].body.id);
});

it('aborts an open order whose cart was lost', async () => {
  const order = await register.store.dispatch(openOrder('cash'));
  const values = new Map(register.store.dependencies.storage.values);
  values.delete('persist:cart');

  await register.restart(values);
  await advanceTime();

  expect(register.api.getInputs(abortOrderEndpoint)).toMatchObject([{ params: { id: order?.id } }]);
});
