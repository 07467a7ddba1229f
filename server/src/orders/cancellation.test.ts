import { randomUUID } from 'node:crypto';
import type { ApiDevice } from '@/dev/backend/api-device';
import { sendDayClose } from '@/dev/seed/cash-book';
import { buildOrder } from '@/dev/seed/orders';
import {
  cancelOrderEndpoint,
  type Cancellation,
  listDueRefundsEndpoint,
  recordManualRefundEndpoint,
  recordTerminalRefundEndpoint,
} from '@/domain/api/order-cancellation';
import { getOrderEndpoint } from '@/domain/api/order-search';
import { type Order, reprintOrderEndpoint, signOrderEndpoint } from '@/domain/api/orders';
import {
  addTestEvent,
  getAvailableCount,
  getFirstSeatId,
  listFiscalRecords,
  sellOrder,
  startEmptyShopBackend,
  submitOrder,
  TERMINAL_PAYMENT,
  type TestEvent,
  waitForShopOrders,
} from '@/tests/support/order-fixtures';
import type { TestBackend } from '@/tests/support/test-backend';

let backend: TestBackend;
let device: ApiDevice;
let otherDevice: ApiDevice;
let event: TestEvent;

beforeAll(async () => {
  backend = await startEmptyShopBackend();
});
afterAll(() => backend.stop());
afterEach(() => backend.shop.deleteEvent(event.eventSlug));
beforeEach(async () => {
  backend.shop.clearFaults();
  device = await backend.organisation.signInDevice();
  otherDevice = await backend.organisation.signInDevice();
  event = await addTestEvent(backend, { capacity: 25 });
});

function cancel(caller: ApiDevice, order: { id: string }, body: Partial<Cancellation> = {}) {
  return caller.call(cancelOrderEndpoint, {
    params: { id: order.id },
    body: { id: randomUUID(), reason: 'Ill', ...body },
  });
}

async function sellAndSync(order: Order) {
  const paidOrder = await sellOrder(device, order);
  await waitForShopOrders(backend, order);
  return paidOrder;
}

it('writes a signed reversal that refunds the cash', async () => {
  const order = await sellAndSync(buildOrder(event, 2));

  const reversal = await cancel(device, order);

  const fiscalResult = await device.call(signOrderEndpoint, { params: { id: reversal.id } });
  expect(fiscalResult).toMatchObject({
    state: 'signed',
    processData: expect.stringContaining('-25.00:Bar'),
  });
  expect((await listFiscalRecords(backend, device)).at(-1)).toEqual({
    type: 'reversal',
    totalCents: -2500,
    balanceAfterCents: 0,
  });
});

it('frees the capacity here and in the shop', async () => {
  const order = await sellAndSync(buildOrder(event, 2));

  await cancel(device, order);

  expect(await waitForShopOrders(backend, order)).toMatchObject([
    { status: 'c', refunds: [{ amount: '25.00' }] },
  ]);
  expect(await getAvailableCount(backend, event)).toBe(25);
});

it('frees the seat for the next sale', async () => {
  const seatedEvent = await addTestEvent(backend, { isSeated: true });
  const tickets = [{ seatId: await getFirstSeatId(device, seatedEvent) }];
  const order = await sellAndSync(buildOrder(seatedEvent, tickets));

  await cancel(device, order);

  await waitForShopOrders(backend, order);
  expect(await submitOrder(otherDevice, buildOrder(seatedEvent, tickets))).toMatchObject({
    state: 'open',
  });
});

it('cancels chosen tickets, and the rest later', async () => {
  const order = await sellAndSync(buildOrder(event, 3));
  await cancel(device, order, { ticketIds: [order.tickets[1]!.id] });
  await waitForShopOrders(backend, order);
  const detail = await device.call(getOrderEndpoint, { params: { id: order.id }, query: {} });

  const { totalCents } = await cancel(device, order);

  expect(detail.state).toBe('partly_cancelled');
  expect(detail.tickets.map(({ state }) => state)).toEqual(['valid', 'cancelled', 'valid']);
  expect(totalCents).toBe(-2500);
  expect(await waitForShopOrders(backend, order)).toMatchObject([
    { status: 'c', refunds: [{ amount: '12.50' }, { amount: '25.00' }] },
  ]);
});

it('sends only the remaining tickets to a shop that was down', async () => {
  backend.shop.setDown(true);
  const order = await sellOrder(device, buildOrder(event, 3));
  await cancel(device, order, { ticketIds: [order.tickets[0]!.id] });

  backend.shop.setDown(false);

  expect(await waitForShopOrders(backend, order)).toMatchObject([
    { status: 'p', total: '25.00', refunds: [] },
  ]);
});

it('books the refund on the cancelling register', async () => {
  const order = await sellOrder(device, buildOrder(event, 2));

  await cancel(otherDevice, order);

  expect(await listFiscalRecords(backend, device)).toMatchObject([{ totalCents: 2500 }]);
  expect(await listFiscalRecords(backend, otherDevice)).toMatchObject([{ totalCents: -2500 }]);
});

it('books the refund for a closed day on the next business day', async () => {
  const order = await sellAndSync(buildOrder(event, 2));
  await device.call(signOrderEndpoint, { params: { id: order.id } });
  await sendDayClose(device, 2500);

  const reversal = await cancel(device, order);

  const records = await backend.database
    .selectFrom('fiscalRecords')
    .innerJoin('businessDays', 'businessDays.id', 'businessDayId')
    .select(['zNumber', 'originalRecordId'])
    .where('fiscalRecords.id', '=', reversal.id)
    .execute();
  expect(records).toEqual([{ zNumber: 2, originalRecordId: order.id }]);
});

it('refunds once when two registers cancel at once', async () => {
  const order = await sellOrder(device, buildOrder(event, 2));

  const results = await Promise.allSettled([cancel(device, order), cancel(otherDevice, order)]);

  const { sale } = await device.call(getOrderEndpoint, { params: { id: order.id }, query: {} });
  expect(sale?.reversals).toMatchObject([{ totalCents: -2500 }]);
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'ticket_cancelled' } },
  ]);
});

it('refuses to cancel a reversal', async () => {
  const reversal = await cancel(device, await sellOrder(device, buildOrder(event, 2)));

  await expect(cancel(device, reversal)).rejects.toMatchObject({ code: 'order_not_cancellable' });
});

it('returns the same reversal for a resent request', async () => {
  const order = await sellOrder(device, buildOrder(event, 2));
  const reversal = await cancel(device, order);

  const { number } = await cancel(device, order, { id: reversal.id });

  expect(number).toBe(reversal.number);
  expect(await listFiscalRecords(backend, device)).toHaveLength(2);
});

it.each<[string, Partial<Cancellation>]>([
  ['a blank reason', { reason: '  ' }],
  ['no tickets', { ticketIds: [] }],
  ['a ticket of another order', { ticketIds: [randomUUID()] }],
])('refuses %s and changes nothing', async (_description, body) => {
  const order = await sellOrder(device, buildOrder(event, 2));

  await expect(cancel(device, order, body)).rejects.toMatchObject({ code: 'invalid_request' });

  expect(await listFiscalRecords(backend, device)).toHaveLength(1);
});

it('refuses to reprint a cancelled ticket', async () => {
  const order = await sellOrder(device, buildOrder(event, 1));
  await cancel(device, order);

  const reprint = device.call(reprintOrderEndpoint, {
    params: { id: order.id },
    body: {
      id: randomUUID(),
      document: 'ticket',
      ticketIds: [order.tickets[0]!.id],
      printedAt: order.paidAt,
      isAlreadyPrinted: false,
    },
  });

  await expect(reprint).rejects.toMatchObject({ code: 'ticket_cancelled' });
});

describe('the refund of a terminal payment', () => {
  async function cancelTerminalSale() {
    const reversal = await cancel(
      device,
      await sellOrder(device, buildOrder(event, 2), TERMINAL_PAYMENT),
    );
    return { id: reversal.id };
  }

  async function findDueRefund({ id }: { id: string }) {
    const { refunds } = await device.call(listDueRefundsEndpoint, {});
    return refunds.find(({ reversalId }) => reversalId === id);
  }

  it("is due until the terminal's approval is recorded", async () => {
    const params = await cancelTerminalSale();
    const dueRefund = await findDueRefund(params);

    await device.call(recordTerminalRefundEndpoint, {
      params,
      body: { terminal: TERMINAL_PAYMENT.terminal },
    });

    expect(dueRefund).toMatchObject({ amountCents: 2500, registerId: device.registerId });
    expect(await findDueRefund(params)).toBeUndefined();
  });

  it('cannot be reported by another register', async () => {
    const params = await cancelTerminalSale();

    const report = otherDevice.call(recordTerminalRefundEndpoint, {
      params,
      body: { terminal: TERMINAL_PAYMENT.terminal },
    });

    await expect(report).rejects.toMatchObject({ code: 'refund_not_due' });
  });

  it("is settled by a manager's record", async () => {
    const params = await cancelTerminalSale();

    await otherDevice.call(recordManualRefundEndpoint, {
      params,
      body: { reason: 'Bank transfer' },
    });

    expect(await findDueRefund(params)).toBeUndefined();
  });
});
