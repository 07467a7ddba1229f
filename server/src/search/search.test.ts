import { randomUUID } from 'node:crypto';
import type { ApiDevice } from '@/dev/backend/api-device';
import { buildOrder, buildPaidOrder } from '@/dev/seed/orders';
import { seedOrganisation } from '@/dev/seed/organisation';
import { cancelOrderEndpoint } from '@/domain/api/order-cancellation';
import { searchOrdersEndpoint } from '@/domain/api/order-search';
import {
  addTestEvent,
  findOrders,
  sellOnline,
  sellOrder,
  startEmptyShopBackend,
  submitOrder,
  type TestEvent,
} from '@/tests/support/order-fixtures';
import type { TestBackend } from '@/tests/support/test-backend';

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
    await sellOnline(backend, device, {
      ...event,
      buyerName: 'Jörg Meyer-Weiss',
      email: 'jmw@example.com',
      attendeeNames: ['Ida Berg'],
    });
  });

  it.each([
    ['MÜLLER', 'MÜLLER', 'Paul Müller'],
    ['mueller', 'mueller', 'Paul Müller'],
    ['muller', 'muller', 'Paul Müller'],
    ['a decomposed umlaut', 'Mu\u0308ller', 'Paul Müller'],
    ['ss for ß', 'strauss', 'Jan Strauß'],
    ['words in another order', 'heide anna', 'Anna von der Heide'],
    ['stray spaces and a comma', '  Müller ,  Paul ', 'Paul Müller'],
    ['the start of each word', 'p mül', 'Paul Müller'],
    ['a name without its apostrophe', 'obrien siobhan', "Siobhán O'Brien"],
    ['a name without its accents', 'lukasz sahin', 'Łukasz Şahin'],
    ['three letters that normalise to two', 'Mue', 'Paul Müller'],
    ['a name of two letters', 'li', 'Mei Li'],
    ['half of a double name in an online order', 'weiß', 'Jörg Meyer-Weiss'],
    ["an online ticket's holder", 'ida berg', 'Jörg Meyer-Weiss'],
    ['an e-mail address in another case', 'paul_m+TICKETS@example.org ', 'Paul Müller'],
    ['the start of an e-mail address', 'jmw@ex', 'Jörg Meyer-Weiss'],
  ])('finds an order by %s', async (_description, query, expectedName) => {
    expect(await findOrders(device, query)).toMatchObject([{ buyerName: expectedName }]);
  });

  it.each(['%', '___', 'Mül%', 'M_ller', '%@example.org', '\\', '😀', 'Anna Müller', 'mu'])(
    'finds nothing for "%s"',
    async (query) => {
      expect(await findOrders(device, query)).toEqual([]);
    },
  );

  it('refuses a query of 101 characters', async () => {
    await expect(findOrders(device, 'a'.repeat(101))).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });

  it("finds nothing of another organisation's", async () => {
    const login = { email: 'other@example.org', password: 'another-long-password' };
    const otherOrganisation = await seedOrganisation(backend, { login });

    expect(await findOrders(await otherOrganisation.signInDevice(), 'müller')).toEqual([]);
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
      expect(await findOrders(device, query)).toMatchObject([{ number: 'R1-004182' }]);
    },
  );

  it.each<[string, (code: string) => string]>([
    ['as scanned', (code) => code],
    ['in capitals with spaces', (code) => code.toUpperCase().replace(/.{4}/g, '$& ')],
    ['by its first 8 characters', (code) => code.slice(0, 8)],
  ])('finds a ticket code %s', async (_description, toQuery) => {
    expect(await findOrders(device, toQuery(order.tickets[1]!.code))).toMatchObject([
      { id: order.id },
    ]);
  });

  it('finds an online order by its ticket code', async () => {
    const { id, tickets } = await sellOnline(backend, device, event);

    expect(await findOrders(device, tickets[0]!.code)).toMatchObject([{ id, source: 'online' }]);
  });

  it('finds an order by the number of its reversal', async () => {
    const { id } = await sellTo('Rita Roth');
    const body = { id: randomUUID(), reason: 'Ill' };
    const { number } = await device.call(cancelOrderEndpoint, { params: { id }, body });

    expect(await findOrders(device, number)).toMatchObject([{ id, state: 'cancelled' }]);
  });
});

it("lists the register's own sales for an empty query, newest first", async () => {
  const newDevice = await backend.organisation.signInDevice();
  const first = await sellOrder(newDevice, buildOrder(event, 1));
  const second = await sellOrder(newDevice, buildOrder(event, 1));

  expect(await findOrders(newDevice, ' ')).toMatchObject([{ id: second.id }, { id: first.id }]);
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

describe('among more than 1,000 matching words', () => {
  const orderIds: string[] = [];

  beforeAll(async () => {
    const largeEvent = await addTestEvent(backend, { capacity: 1500 });
    const group = Array.from({ length: 500 }, (_, index) => ({
      holderName: `Uwe Zöller ${index}`,
    }));
    for (const tickets of [group, group, group, [{ holderName: 'Uwe Zobel' }]]) {
      const order = buildPaidOrder(device, buildOrder(largeEvent, tickets));
      orderIds.unshift((await submitOrder(device, order)).id);
    }
  });

  it('finds a name whose every word is common', async () => {
    expect(await findOrders(device, 'zöller uwe')).toMatchObject(
      orderIds.slice(1).map((id) => ({ id })),
    );
  });

  it('finds three letters that normalise to two', async () => {
    expect(await findOrders(device, 'zoe')).toMatchObject(orderIds.map((id) => ({ id })));
  });
});
