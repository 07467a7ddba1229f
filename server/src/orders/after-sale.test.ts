/** Reprints, will-call and buyer data. */
import { randomUUID } from 'node:crypto';
import type { ApiDevice } from '@/dev/backend/api-device';
import { buildOrder } from '@/dev/seed/orders';
import { seedOrganisation } from '@/dev/seed/organisation';
import { cancelOrderEndpoint } from '@/domain/api/order-cancellation';
import {
  collectTicketsEndpoint,
  eraseBuyerDataEndpoint,
  exportBuyerDataEndpoint,
  findErasedOrdersEndpoint,
  type OrderDetail,
} from '@/domain/api/order-search';
import { reprintOrderEndpoint } from '@/domain/api/orders';
import {
  addTestEvent,
  findOrders,
  getOrderDetail,
  listFiscalRecords,
  sellOnline,
  sellOrder,
  startEmptyShopBackend,
  submitOrder,
  type TestEvent,
  waitForShopOrders,
} from '@/tests/support/order-fixtures';
import { addEventSeries } from '@/tests/support/shop-events';
import type { TestBackend } from '@/tests/support/test-backend';
import { waitUntil } from '@/tests/support/wait-until';
import { importOrders } from '../online-orders/import-orders';

let backend: TestBackend;
let device: ApiDevice;
let event: TestEvent;

beforeAll(async () => {
  backend = await startEmptyShopBackend();
  device = await backend.organisation.signInDevice();
  event = await addTestEvent(backend, { capacity: 1000 });
});
afterAll(() => backend.stop());

function sellTo(holderName: string, holderEmail: string | null = null) {
  return sellOrder(device, buildOrder(event, [{ holderName, holderEmail }]));
}

it('counts a resent reprint once', async () => {
  const order = await sellTo('Nora Falk');
  const ticketIds = [order.tickets[0]!.id];
  const body = {
    id: randomUUID(),
    document: 'ticket' as const,
    ticketIds,
    printedAt: order.paidAt,
    isAlreadyPrinted: false,
  };

  await Promise.all(
    [1, 2].map(() => device.call(reprintOrderEndpoint, { params: { id: order.id }, body })),
  );

  expect((await getOrderDetail(device, order.id)).tickets).toMatchObject([{ printCount: 1 }]);
});

describe('will-call', () => {
  function collect({ id, tickets }: OrderDetail, caller = device) {
    const body = { id: randomUUID(), ticketIds: tickets.map((ticket) => ticket.id) };
    return caller.call(collectTicketsEndpoint, { params: { id }, body });
  }

  it('is no reprint and books no revenue', async () => {
    const newDevice = await backend.organisation.signInDevice();
    const order = await sellOnline(backend, device, event);

    await collect(order, newDevice);

    expect((await getOrderDetail(device, order.id)).tickets).toMatchObject([
      { isPrinted: true, printCount: 0 },
    ]);
    expect(await listFiscalRecords(backend, newDevice)).toEqual([]);
  });

  it("appears in the shop's print log", async () => {
    const order = await sellOnline(backend, device, event);

    await collect(order);

    const position = backend.shop.findPosition(order.tickets[0]!.code)!;
    expect(await waitUntil(() => position.print_logs[0])).toMatchObject({ type: 'ticket' });
  });

  it('succeeds once for two requests at once', async () => {
    const order = await sellOnline(backend, device, { ...event, ticketCount: 2 });

    const results = await Promise.allSettled([collect(order), collect(order)]);

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'ticket_already_collected' } },
    ]);
  });

  it('is refused for an unpaid order', async () => {
    await expect(
      collect(await sellOnline(backend, device, { ...event, isPaid: false })),
    ).rejects.toMatchObject({
      code: 'order_not_printable',
    });
  });

  it('is refused for an order that the shop has just cancelled', async () => {
    const order = await sellOnline(backend, device, event);
    backend.shop.cancelOrder(order.number);

    await expect(collect(order)).rejects.toMatchObject({ code: 'ticket_cancelled' });
  });

  it('yields the time of a slot that the catalogue has not read yet', async () => {
    const { eventSlug } = addEventSeries(backend.shop, []);
    await backend.organisation.syncCatalogue();
    const startsAt = '2040-05-01T18:00:00.000Z';
    const subeventId = backend.shop.addSubevent(eventSlug, { date_from: startsAt }).id;
    backend.shop.addQuota(eventSlug, { size: 10, subevent: subeventId });
    const order = await sellOnline(backend, device, { eventSlug, subeventId });

    await collect(order);

    expect((await getOrderDetail(device, order.id)).tickets).toMatchObject([
      { isPrinted: true, slotStartsAt: startsAt },
    ]);
  });

  it('succeeds for a slot that ended before the catalogue was first read', async () => {
    const { eventSlug, subeventIds } = addEventSeries(backend.shop, [-48 * 60]);
    const order = await sellOnline(backend, device, { eventSlug, subeventId: subeventIds[0] });

    await collect(order);

    expect((await getOrderDetail(device, order.id)).tickets).toMatchObject([
      { isPrinted: true, slotStartsAt: null },
    ]);
  });

  it('yields the code that the shop has just replaced', async () => {
    const order = await sellOnline(backend, device, event);
    const code = backend.shop.regenerateSecret(order.tickets[0]!.code);

    await collect(order);

    expect((await getOrderDetail(device, order.id)).tickets).toMatchObject([{ code }]);
  });
});

it('refuses to cancel an online order', async () => {
  const params = { id: (await sellOnline(backend, device, event)).id };

  const cancellation = device.call(cancelOrderEndpoint, {
    params,
    body: { id: randomUUID(), reason: 'Ill' },
  });

  await expect(cancellation).rejects.toMatchObject({ code: 'order_not_cancellable' });
});

describe('buyer data', () => {
  it('is exported with its order', async () => {
    const { id, number } = await sellTo('Eva Lindner', 'eva@example.org');

    const buyerData = await device.call(exportBuyerDataEndpoint, { params: { id }, query: {} });

    expect(buyerData).toMatchObject({
      orderNumber: number,
      tickets: [{ holderName: 'Eva Lindner', holderEmail: 'eva@example.org' }],
    });
  });

  it('is erased here and in our shop order, while the fiscal records stay', async () => {
    const order = await sellTo('Tom Vogel', 'tom@example.org');
    await waitForShopOrders(backend, order);
    const fiscalRecords = await listFiscalRecords(backend, device);

    await device.call(eraseBuyerDataEndpoint, { params: { id: order.id } });

    expect(await findOrders(device, 'vogel')).toEqual([]);
    expect((await getOrderDetail(device, order.id)).tickets).toMatchObject([
      { holderName: null, holderEmail: null },
    ]);
    expect(await waitForShopOrders(backend, order)).toMatchObject([
      { status: 'p', positions: [{ attendee_name: null, attendee_email: null }] },
    ]);
    expect(await listFiscalRecords(backend, device)).toEqual(fiscalRecords);
  });

  it('does not return with a resent payment', async () => {
    const order = await sellTo('Kai Winter');
    await device.call(eraseBuyerDataEndpoint, { params: { id: order.id } });

    await submitOrder(device, order);

    expect((await getOrderDetail(device, order.id)).buyerName).toBeNull();
  });

  it('does not return with a later import of the online order', async () => {
    const order = await sellOnline(backend, device, { ...event, buyerName: 'Lea Sommer' });
    await device.call(eraseBuyerDataEndpoint, { params: { id: order.id } });

    backend.shop.updateOrder(order.number, { email: 'lea.sommer@example.org' });
    await importOrders(backend.context, backend.organisation.id);

    expect(await getOrderDetail(device, order.id)).toMatchObject({
      buyerName: null,
      buyerEmail: null,
    });
    expect(await findOrders(device, 'sommer')).toEqual([]);
  });
});

describe('the search for erased orders', () => {
  let erasedIds: string[];

  beforeAll(async () => {
    erasedIds = [(await sellTo('Ida Roth')).id, (await sellOnline(backend, device, event)).id];
    for (const id of erasedIds) await device.call(eraseBuyerDataEndpoint, { params: { id } });
  });

  it('returns only the erased box-office and online orders', async () => {
    const otherIds = [(await sellTo('Jan Roth')).id, (await sellOnline(backend, device, event)).id];
    const body = { orderIds: [...erasedIds, ...otherIds] };

    expect(await device.call(findErasedOrdersEndpoint, { body })).toEqual({ orderIds: erasedIds });
  });

  it('returns nothing to another organisation', async () => {
    const login = { email: 'studio@example.org', password: 'correct password' };
    const otherDevice = await (await seedOrganisation(backend, { login })).signInDevice();
    const body = { orderIds: erasedIds };

    expect(await otherDevice.call(findErasedOrdersEndpoint, { body })).toEqual({ orderIds: [] });
  });
});
