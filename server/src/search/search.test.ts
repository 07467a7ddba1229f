import { randomUUID } from 'node:crypto';
import type { ApiDevice } from '@/dev/backend/api-device';
import { buildOrder, buildPaidOrder } from '@/dev/seed/orders';
import { seedOrganisation } from '@/dev/seed/organisation';
import type { OnlineSale } from '@/dev/simulators/shop/sale-controls';
import { cancelOrderEndpoint } from '@/domain/api/order-cancellation';
import {
  collectTicketsEndpoint,
  eraseBuyerDataEndpoint,
  exportBuyerDataEndpoint,
  getOrderEndpoint,
  searchOrdersEndpoint,
} from '@/domain/api/order-search';
import { reprintOrderEndpoint } from '@/domain/api/orders';
import {
  addTestEvent,
  listFiscalRecords,
  sellOrder,
  startEmptyShopBackend,
  submitOrder,
  type TestEvent,
  waitForShopOrders,
} from '@/tests/support/order-fixtures';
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

async function search(q: string, caller = device) {
  return (await caller.call(searchOrdersEndpoint, { query: { q } })).orders;
}

function getOrder(id: string) {
  return device.call(getOrderEndpoint, { params: { id }, query: {} });
}

function sellTo(holderName: string, holderEmail: string | null = null) {
  return sellOrder(device, buildOrder(event, [{ holderName, holderEmail }]));
}

async function sellOnline(sale: Partial<OnlineSale> = {}) {
  const { code } = backend.shop.sellOnline({ eventSlug: event.eventSlug, ...sale });
  await importOrders(backend.context, backend.organisation.id);
  return getOrder((await search(code))[0]!.id);
}

describe('by name or e-mail', () => {
  beforeAll(async () => {
    for (const name of [
      'Anna von der Heide',
      'Jan Strauß',
      "Siobhán O'Brien",
      'Łukasz Şahin',
      'Mei Li',
    ]) {
      await sellTo(name);
    }
    await sellTo('Paul Müller', 'Paul_M+tickets@example.org');
    await sellOnline({
      buyerName: 'Jörg Meyer-Weiss',
      email: 'jmw@example.com',
      attendeeNames: ['Ida Berg'],
    });
  });

  it.each([
    ['(F12) MÜLLER', 'MÜLLER', 'Paul Müller'],
    ['(F12) mueller', 'mueller', 'Paul Müller'],
    ['(F12) muller', 'muller', 'Paul Müller'],
    ['(F12) a decomposed umlaut', 'Mu\u0308ller', 'Paul Müller'],
    ['(F12) ss for ß', 'strauss', 'Jan Strauß'],
    ['(F13) words in another order', 'heide anna', 'Anna von der Heide'],
    ['stray spaces and a comma', '  Müller ,  Paul ', 'Paul Müller'],
    ['the start of each word', 'p mül', 'Paul Müller'],
    ['a name without its apostrophe', 'obrien siobhan', "Siobhán O'Brien"],
    ['a name without its accents', 'lukasz sahin', 'Łukasz Şahin'],
    ['a name of two letters', 'li', 'Mei Li'],
    ['half of a double name in an online order', 'weiß', 'Jörg Meyer-Weiss'],
    ["an online ticket's holder", 'ida berg', 'Jörg Meyer-Weiss'],
    ['an e-mail address in another case', 'paul_m+TICKETS@example.org ', 'Paul Müller'],
    ['the start of an e-mail address', 'jmw@ex', 'Jörg Meyer-Weiss'],
  ])('finds an order by %s', async (_description, query, expectedName) => {
    expect(await search(query)).toMatchObject([{ buyerName: expectedName }]);
  });

  it.each(['%', '___', 'Mül%', 'M_ller', '%@example.org', '\\', '😀', 'Anna Müller'])(
    'finds nothing for "%s"',
    async (query) => {
      expect(await search(query)).toEqual([]);
    },
  );

  it('refuses a query of 101 characters', async () => {
    await expect(search('a'.repeat(101))).rejects.toMatchObject({ code: 'invalid_request' });
  });

  it("finds nothing of another organisation's", async () => {
    const login = { email: 'other@example.org', password: 'another-long-password' };
    const otherOrganisation = await seedOrganisation(backend, { login });

    expect(await search('müller', await otherOrganisation.signInDevice())).toEqual([]);
  });
});

describe('by number or code', () => {
  let order: Awaited<ReturnType<typeof sellOrder>>;
  beforeAll(async () => {
    const origin = { ...device.createOrigin(), recordNumber: 4182 };
    const paidOrder = { ...buildPaidOrder(device, buildOrder(event, 2)), origin };
    order = { ...paidOrder, number: (await submitOrder(device, paidOrder)).number! };
  });

  it.each(['R1-004182', 'r1-4182', 'R1 4182', 'R1004182', '4182', '#004182'])(
    'finds "%s"',
    async (query) => {
      expect(await search(query)).toMatchObject([{ number: 'R1-004182' }]);
    },
  );

  it.each<[string, (code: string) => string]>([
    ['as scanned', (code) => code],
    ['in capitals with spaces', (code) => code.toUpperCase().replace(/.{4}/g, '$& ')],
    ['by its first 8 characters', (code) => code.slice(0, 8)],
  ])('finds a ticket code %s', async (_description, toQuery) => {
    expect(await search(toQuery(order.tickets[1]!.code))).toMatchObject([{ id: order.id }]);
  });

  it('finds an online order by its ticket code', async () => {
    const { id, tickets } = await sellOnline();

    expect(await search(tickets[0]!.code)).toMatchObject([{ id, source: 'online' }]);
  });

  it('finds an order by the number of its reversal', async () => {
    const { id } = await sellTo('Rita Roth');
    const body = { id: randomUUID(), reason: 'Ill' };
    const { number } = await device.call(cancelOrderEndpoint, { params: { id }, body });

    expect(await search(number)).toMatchObject([{ id, state: 'cancelled' }]);
  });
});

it("lists the register's own sales for an empty query, newest first", async () => {
  const newDevice = await backend.organisation.signInDevice();
  const first = await sellOrder(newDevice, buildOrder(event, 1));
  const second = await sellOrder(newDevice, buildOrder(event, 1));

  expect(await search(' ', newDevice)).toMatchObject([{ id: second.id }, { id: first.id }]);
});

it('returns each order once across pages, also for equal times and several matches', async () => {
  const family = ['A', 'B', 'C', 'D', 'E'].map((initial) => ({ holderName: `${initial} Quandt` }));
  const paidAt = new Date().toISOString();
  const orders = Array.from({ length: 40 }, () => ({
    ...buildPaidOrder(device, buildOrder(event, family)),
    paidAt,
  }));
  for (const order of orders) await submitOrder(device, order);

  const firstPage = await device.call(searchOrdersEndpoint, { query: { q: 'quandt' } });
  const cursor = firstPage.nextCursor!;
  const secondPage = await device.call(searchOrdersEndpoint, { query: { q: 'quandt', cursor } });

  const foundIds = [...firstPage.orders, ...secondPage.orders].map(({ id }) => id);
  expect(foundIds.sort()).toEqual(orders.map(({ id }) => id).sort());
  expect(secondPage.nextCursor).toBeNull();
});

it('finds a name whose every word is common', async () => {
  const largeEvent = await addTestEvent(backend, { capacity: 1500 });
  const group = Array.from({ length: 500 }, (_, index) => ({ holderName: `Uwe Zander ${index}` }));
  const orderIds: string[] = [];
  for (const tickets of [group, group, group, [{ holderName: 'Uwe Zanetti' }]]) {
    const order = buildPaidOrder(device, buildOrder(largeEvent, tickets));
    orderIds.unshift((await submitOrder(device, order)).id);
  }

  expect(await search('zander uwe')).toMatchObject(orderIds.slice(1).map((id) => ({ id })));
});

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

  expect((await getOrder(order.id)).tickets).toMatchObject([{ printCount: 1 }]);
});

describe('will-call', () => {
  function collect({ id, tickets }: Awaited<ReturnType<typeof getOrder>>, caller = device) {
    const body = { id: randomUUID(), ticketIds: tickets.map((ticket) => ticket.id) };
    return caller.call(collectTicketsEndpoint, { params: { id }, body });
  }

  it('is no reprint and books no revenue', async () => {
    const newDevice = await backend.organisation.signInDevice();
    const order = await sellOnline();

    await collect(order, newDevice);

    expect((await getOrder(order.id)).tickets).toMatchObject([{ isPrinted: true, printCount: 0 }]);
    expect(await listFiscalRecords(backend, newDevice)).toEqual([]);
  });

  it("appears in the shop's print log", async () => {
    const order = await sellOnline();

    await collect(order);

    const position = backend.shop.findPosition(order.tickets[0]!.code)!;
    expect(await waitUntil(() => position.print_logs[0])).toMatchObject({ type: 'ticket' });
  });

  it('succeeds once for two requests at once', async () => {
    const order = await sellOnline({ ticketCount: 2 });

    const results = await Promise.allSettled([collect(order), collect(order)]);

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'ticket_already_collected' } },
    ]);
  });

  it('is refused for an unpaid order', async () => {
    await expect(collect(await sellOnline({ isPaid: false }))).rejects.toMatchObject({
      code: 'order_not_printable',
    });
  });

  it('is refused for an order that the shop has just cancelled', async () => {
    const order = await sellOnline();
    backend.shop.cancelOrder(order.number);

    await expect(collect(order)).rejects.toMatchObject({ code: 'ticket_cancelled' });
  });

  it('yields the code that the shop has just replaced', async () => {
    const order = await sellOnline();
    const code = backend.shop.regenerateSecret(order.tickets[0]!.code);

    await collect(order);

    expect((await getOrder(order.id)).tickets).toMatchObject([{ code }]);
  });
});

it('refuses to cancel an online order', async () => {
  const params = { id: (await sellOnline()).id };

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

    expect(await search('vogel')).toEqual([]);
    expect((await getOrder(order.id)).tickets).toMatchObject([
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

    expect((await getOrder(order.id)).buyerName).toBeNull();
  });

  it('does not return with a later import of the online order', async () => {
    const order = await sellOnline({ buyerName: 'Lea Sommer' });
    await device.call(eraseBuyerDataEndpoint, { params: { id: order.id } });

    backend.shop.updateOrder(order.number, { email: 'lea.sommer@example.org' });
    await importOrders(backend.context, backend.organisation.id);

    expect(await getOrder(order.id)).toMatchObject({ buyerName: null, buyerEmail: null });
    expect(await search('sommer')).toEqual([]);
  });
});
