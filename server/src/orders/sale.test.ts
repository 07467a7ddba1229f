import { randomUUID } from 'node:crypto';
import type { ApiDevice } from '@/dev/backend/api-device';
import { buildOrder, buildPaidOrder } from '@/dev/seed/orders';
import {
  abortOpenOrderEndpoint,
  acknowledgeFlagsEndpoint,
  getOrderReviewEndpoint,
} from '@/domain/api/order-review';
import { abortOrderEndpoint, signOrderEndpoint, type Ticket } from '@/domain/api/orders';
import {
  addTestEvent,
  buildAbortInput,
  getAvailableCount,
  listFiscalRecords,
  listShopOrders,
  sellOrder,
  startEmptyShopBackend,
  submitOrder,
  type TestEvent,
  waitForShopOrders,
} from '@/tests/support/order-fixtures';
import type { TestBackend } from '@/tests/support/test-backend';

let backend: TestBackend;
let device: ApiDevice;
let event: TestEvent;

beforeAll(async () => {
  backend = await startEmptyShopBackend();
});
afterAll(() => backend.stop());
afterEach(() => backend.shop.deleteEvent(event.eventSlug));
beforeEach(async () => {
  device = await backend.organisation.signInDevice();
  event = await addTestEvent(backend, { capacity: 25 });
});

describe('opening an order', () => {
  it('reserves its tickets here and in the shop', async () => {
    const order = buildOrder(event, 2);

    const reply = await submitOrder(device, order);

    expect(reply).toEqual({ id: order.id, state: 'open', number: null, flags: [] });
    expect(await waitForShopOrders(backend, order)).toMatchObject([
      { status: 'n', total: '25.00' },
    ]);
    expect(await getAvailableCount(backend, event)).toBe(23);
  });

  it('reserves once for concurrent resends', async () => {
    const order = buildOrder(event, 2);

    await Promise.all([1, 2, 3, 4].map(() => submitOrder(device, order)));

    expect(await waitForShopOrders(backend, order)).toHaveLength(1);
    expect(await getAvailableCount(backend, event)).toBe(23);
  });

  it('gives the last 2 tickets to one of two registers', async () => {
    const otherDevice = await backend.organisation.signInDevice();
    await sellOrder(device, buildOrder(event, 23));

    const results = await Promise.allSettled(
      [device, otherDevice].map((seller) => submitOrder(seller, buildOrder(event, 2))),
    );

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { status: 409, code: 'sold_out' } },
    ]);
    expect(await getAvailableCount(backend, event)).toBe(0);
  });

  it('refuses tickets that the shop has sold since the last sync', async () => {
    backend.shop.fillSlotOnline(event, 1);

    await expect(submitOrder(device, buildOrder(event, 2))).rejects.toMatchObject({
      code: 'sold_out',
    });

    expect(await getAvailableCount(backend, event)).toBe(1);
  });

  it('accepts a refused id again once the shop has room', async () => {
    const order = buildOrder(event, 2);
    backend.shop.refuseNextOrder();
    await expect(submitOrder(device, order)).rejects.toMatchObject({ code: 'shop_refused_order' });

    await submitOrder(device, order);

    expect(await waitForShopOrders(backend, order)).toMatchObject([{ status: 'n' }]);
  });

  it('refuses other tickets under the id of an open order', async () => {
    const order = buildOrder(event, 2);
    await submitOrder(device, order);

    const changedOrder = { ...buildOrder(event, 3), id: order.id };

    await expect(submitOrder(device, changedOrder)).rejects.toMatchObject({
      code: 'order_conflict',
    });
  });

  const duplicateCode = 'a'.repeat(32);
  it.each<[string, number | Partial<Ticket>[], string]>([
    ['a wrong price', [{ priceCents: 1000 }], 'price_changed'],
    ['a wrong VAT rate', [{ vatRatePercent: 19 }], 'price_changed'],
    ['more tickets than the slot has', 26, 'sold_out'],
    ['no tickets', 0, 'invalid_request'],
    ['501 tickets', 501, 'invalid_request'],
    ['a negative price', [{ priceCents: -1250 }], 'invalid_request'],
    ['an unknown slot', [{ timeSlotId: randomUUID() }], 'invalid_request'],
    ['one code twice', [{ code: duplicateCode }, { code: duplicateCode }], 'invalid_request'],
    ['a name of 201 characters', [{ holderName: 'a'.repeat(201) }], 'invalid_request'],
    ['a NUL character in a name', [{ holderName: 'Anna\u0000' }], 'invalid_request'],
  ])('refuses %s and changes nothing', async (_description, tickets, code) => {
    const order = buildOrder(event, tickets);

    await expect(submitOrder(device, order)).rejects.toMatchObject({ code });

    const { openOrders } = await device.call(getOrderReviewEndpoint, {});
    expect(openOrders.map(({ id }) => id)).not.toContain(order.id);
    expect(listShopOrders(backend, order)).toEqual([]);
    expect(await getAvailableCount(backend, event)).toBe(25);
  });
});

describe('paying an order', () => {
  it('books a resent payment once everywhere', async () => {
    const order = buildOrder(event, 2);
    await submitOrder(device, order);
    const paidOrder = buildPaidOrder(device, order);

    const replies = await Promise.all([1, 2, 3].map(() => submitOrder(device, paidOrder)));
    replies.push(await submitOrder(device, paidOrder));
    const fiscalResult = await device.call(signOrderEndpoint, { params: { id: order.id } });

    const number = `${device.binding.numberPrefix}-000001`;
    expect(replies).toEqual(Array(4).fill({ id: order.id, state: 'paid', number, flags: [] }));
    const tickets = backend.database
      .selectFrom('tickets')
      .select('id')
      .where('orderId', '=', order.id);
    expect(await tickets.execute()).toHaveLength(2);
    expect(fiscalResult.state).toBe('signed');
    expect(
      backend.fiscal.listReceipts().filter(({ reference }) => reference === order.id),
    ).toHaveLength(1);
    expect(await waitForShopOrders(backend, order)).toMatchObject([{ status: 'p' }]);
    expect(await listFiscalRecords(backend, device)).toEqual([
      { type: 'sale', totalCents: 2500, balanceAfterCents: 2500 },
    ]);
  });

  it('leaves the cash balance unchanged for a card payment', async () => {
    await sellOrder(device, buildOrder(event, 2), { method: 'card_external', cardType: 'debit' });

    expect(await listFiscalRecords(backend, device)).toMatchObject([{ balanceAfterCents: 0 }]);
  });

  it('books an order of 500 tickets', async () => {
    const order = buildOrder(await addTestEvent(backend, { capacity: 500 }), 500);

    await sellOrder(device, order);

    expect(await waitForShopOrders(backend, order)).toMatchObject([
      { status: 'p', total: '6250.00' },
    ]);
  });

  it.each<[string, number | Partial<Ticket>[], string[]]>([
    ['within the rules', 2, []],
    ['over capacity', 26, ['over_capacity']],
    ['at an old price', [{ priceCents: 1000 }], ['price_changed']],
  ])('books an offline sale %s', async (_description, tickets, expectedFlags) => {
    const order = buildPaidOrder(device, buildOrder(event, tickets));

    const { flags } = await submitOrder(device, order);

    expect(flags).toEqual(expectedFlags);
    expect(await waitForShopOrders(backend, order)).toMatchObject([{ status: 'p' }]);
  });

  it('lists a flagged sale until a manager acknowledges it', async () => {
    const order = buildPaidOrder(device, buildOrder(event, 26));
    await submitOrder(device, order);
    const reviewBefore = await device.call(getOrderReviewEndpoint, {});

    await device.call(acknowledgeFlagsEndpoint, { params: { id: order.id } });

    const reviewAfter = await device.call(getOrderReviewEndpoint, {});
    expect(reviewBefore.flaggedSales.at(-1)).toMatchObject({
      id: order.id,
      flags: ['over_capacity'],
    });
    expect(reviewAfter.flaggedSales.map(({ id }) => id)).not.toContain(order.id);
  });

  it('refuses a tender below the total', async () => {
    const order = buildPaidOrder(device, buildOrder(event, 2), {
      method: 'cash',
      tenderedCents: 2000,
    });

    await expect(submitOrder(device, order)).rejects.toMatchObject({ code: 'invalid_request' });

    expect(await listFiscalRecords(backend, device)).toEqual([]);
  });

  it('refuses a second order with the same record number', async () => {
    const { origin } = await sellOrder(device, buildOrder(event, 1));

    const order = { ...buildPaidOrder(device, buildOrder(event, 1)), origin };

    await expect(submitOrder(device, order)).rejects.toMatchObject({ code: 'record_number_used' });
  });

  it('lets a manager book the sale of another register on that register', async () => {
    const cashierDevice = await backend.organisation.signInDevice({ role: 'cashier' });

    await submitOrder(device, buildPaidOrder(cashierDevice, buildOrder(event, 2)));

    expect(await listFiscalRecords(backend, cashierDevice)).toMatchObject([{ totalCents: 2500 }]);
  });
});

describe('aborting an order', () => {
  it('frees its capacity once and writes one fiscal record', async () => {
    const order = buildOrder(event, 2);
    await submitOrder(device, order);
    const input = buildAbortInput(device, order);

    await Promise.all([1, 2].map(() => device.call(abortOrderEndpoint, input)));

    expect(await waitForShopOrders(backend, order)).toMatchObject([{ status: 'e' }]);
    expect(await getAvailableCount(backend, event)).toBe(25);
    expect(await listFiscalRecords(backend, device)).toMatchObject([{ type: 'abort' }]);
  });

  it('refuses to open an order whose abort arrived first', async () => {
    const order = buildOrder(event, 2);
    await device.call(abortOrderEndpoint, buildAbortInput(device, order));

    await expect(submitOrder(device, order)).rejects.toMatchObject({ code: 'order_aborted' });
  });

  it('refuses to abort a paid order', async () => {
    const order = await sellOrder(device, buildOrder(event, 2));

    const abort = device.call(abortOrderEndpoint, buildAbortInput(device, order));

    await expect(abort).rejects.toMatchObject({ code: 'order_already_paid' });
  });

  it("books and flags a payment that arrives after a manager's abort", async () => {
    const order = buildOrder(event, [{ holderName: 'Anna Müller' }]);
    await submitOrder(device, order);
    await device.call(abortOpenOrderEndpoint, {
      params: { id: order.id },
      body: { reason: 'Stuck' },
    });

    const { flags } = await submitOrder(device, buildPaidOrder(device, order));

    expect(flags).toEqual(['paid_after_abort']);
    expect(await waitForShopOrders(backend, order)).toMatchObject([
      { status: 'p', positions: [{ attendee_name: 'Anna Müller' }] },
    ]);
    expect(await getAvailableCount(backend, event)).toBe(24);
  });
});
