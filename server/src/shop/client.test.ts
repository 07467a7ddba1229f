import { randomUUID } from 'node:crypto';
import { Agent } from 'undici';
import { type ShopSimulator, startShopSimulator } from '@/dev/simulators/shop';
import { addEventSeries, addSeatedEvent, addSingleEvent } from '@/tests/support/shop-events';
import { createShopClient, type ShopClient } from './client';
import { createShopOrderCode, type NewShopOrder } from './order-client';
import type { ShopTransportOptions } from './transport';

const dispatcher = new Agent();
const IN_AN_HOUR = new Date(Date.now() + 3_600_000);
let shop: ShopSimulator;
let client: ShopClient;

function createClient(options: Partial<ShopTransportOptions> = {}, connection = shop.connection) {
  return createShopClient(connection, { dispatcher, rateLimit: { blockedUntilMs: 0 }, ...options });
}

function buildProduct(itemId: number, seatGuid: string | null = null) {
  return { itemId, variationId: null, subeventId: null, seatGuid, priceCents: 1250 };
}

function buildOrder(itemId: number, seatGuids: (string | null)[], overrides = {}): NewShopOrder {
  return {
    foyerOrderId: randomUUID(),
    code: createShopOrderCode(),
    payment: { status: 'pending', expiresAt: IN_AN_HOUR },
    isForced: false,
    consumedCartIds: [],
    positions: seatGuids.map((seat) => ({ ...buildProduct(itemId, seat), secret: randomUUID() })),
    ...overrides,
  };
}

function buildHold(itemId: number, seatGuid: string | null) {
  return { ...buildProduct(itemId, seatGuid), cartId: 'cart@api', expiresAt: IN_AN_HOUR };
}

beforeEach(async () => {
  shop = await startShopSimulator({ seed: 'empty' });
  client = createClient();
});
afterEach(() => shop.stop());
afterAll(() => dispatcher.close());

describe('transport', () => {
  it('reads every page of a list', async () => {
    const { eventSlug } = addEventSeries(
      shop,
      Array.from({ length: 120 }, (_, index) => index),
    );
    expect((await client.listSubevents(eventSlug, { endsAfter: new Date() })).items).toHaveLength(
      120,
    );
  });

  it('throws unauthorized for a wrong token', async () => {
    const wrongClient = createClient({}, { ...shop.connection, token: 'wrong' });
    await expect(wrongClient.listEvents()).rejects.toMatchObject({ kind: 'unauthorized' });
  });

  it('throws unreachable when the connection closes', async () => {
    shop.setDown(true);
    await expect(client.listEvents()).rejects.toMatchObject({ kind: 'unreachable' });
  });

  it('throws unreachable for a 404 without JSON, so that a paid order is resent', async () => {
    const { eventSlug, item } = addSingleEvent(shop);
    shop.refuseNextRequest(/orders/, 404, undefined);
    await expect(client.createOrder(eventSlug, buildOrder(item.id, [null]))).rejects.toMatchObject({
      kind: 'unreachable',
    });
  });

  it('throws unreachable after timeoutMs', async () => {
    shop.setDelay(1000);
    await expect(createClient({ timeoutMs: 50 }).listEvents()).rejects.toMatchObject({
      kind: 'unreachable',
    });
  });

  it('sends nothing while Retry-After of a 429 lasts', async () => {
    shop.limitRate(30);
    await expect(client.listEvents()).rejects.toMatchObject({ kind: 'busy' });
    await expect(client.listEvents()).rejects.toMatchObject({ kind: 'busy' });
    expect(shop.listRequests()).toHaveLength(1);
  });

  it('repeats a rate-limited request once after Retry-After when it may wait', async () => {
    shop.limitRate(1);
    await createClient({ rateLimitWaitSignal: new AbortController().signal }).listEvents();
    expect(shop.listRequests()).toHaveLength(2);
  });

  it('treats a 409 as busy, not as a taken seat', async () => {
    const { eventSlug, item } = addSeatedEvent(shop);
    shop.timeOutNextLock();
    await expect(
      client.createCartPosition(eventSlug, buildHold(item.id, 'stalls-A-5')),
    ).rejects.toMatchObject({ kind: 'busy', retryAfterMs: 5000 });
  });
});

describe('holds', () => {
  it('throws quota_exceeded for the bare array that a full quota returns', async () => {
    const { eventSlug, item } = addSingleEvent(shop, { size: 0 });
    await expect(
      client.createCartPosition(eventSlug, buildHold(item.id, null)),
    ).rejects.toMatchObject({ kind: 'quota_exceeded' });
  });

  it('sells a held seat to the order that consumes its cart', async () => {
    const { eventSlug, item } = addSeatedEvent(shop);
    await client.createCartPosition(eventSlug, buildHold(item.id, 'stalls-A-5'));
    const order = buildOrder(item.id, ['stalls-A-5'], { consumedCartIds: ['cart@api'] });
    await client.createOrder(eventSlug, order);
    expect(await client.listSeats(eventSlug, null, { isAvailable: false })).toMatchObject([
      { seat_guid: 'stalls-A-5', cartposition: null, orderposition: expect.any(Number) },
    ]);
  });

  it('succeeds in deleting a hold that no longer exists', async () => {
    const { eventSlug } = addSingleEvent(shop);
    await expect(client.deleteCartPosition(eventSlug, 999)).resolves.toBeUndefined();
  });
});

describe('orders', () => {
  it('names the position whose seat is taken, even when forced', async () => {
    const { eventSlug, item } = addSeatedEvent(shop);
    shop.sellOnline({ eventSlug, seatGuids: ['stalls-A-6'] });
    const order = buildOrder(item.id, ['stalls-A-5', 'stalls-A-6'], { isForced: true });
    await expect(client.createOrder(eventSlug, order)).rejects.toMatchObject({
      kind: 'seat_taken',
      positionIndexes: [1],
    });
  });

  it('selects the rounding mode that leaves the prices unchanged', async () => {
    const { eventSlug, item } = addSingleEvent(shop);
    await client.createOrder(eventSlug, buildOrder(item.id, [null]));
    expect(shop.listOrders()).toMatchObject([{ tax_rounding_mode: 'line' }]);
  });

  it('throws quota_exceeded for an order over quota', async () => {
    const { eventSlug, item } = addSingleEvent(shop, { size: 1 });
    await expect(
      client.createOrder(eventSlug, buildOrder(item.id, [null, null])),
    ).rejects.toMatchObject({ kind: 'quota_exceeded' });
  });

  it('creates one order when a lost reply is repeated with its idempotency key', async () => {
    const { eventSlug, item } = addSingleEvent(shop);
    const order = buildOrder(item.id, [null]);
    shop.loseNextReply();
    await expect(client.createOrder(eventSlug, order, 'key')).rejects.toThrow();
    await client.createOrder(eventSlug, order, 'key');
    expect(shop.listOrders()).toHaveLength(1);
  });

  it('gets a refusal again for the same idempotency key', async () => {
    const { eventSlug, item, quota } = addSingleEvent(shop, { size: 0 });
    const order = buildOrder(item.id, [null]);
    await expect(client.createOrder(eventSlug, order, 'key')).rejects.toThrow();
    shop.updateQuota(quota.id, { size: 10 });
    await expect(client.createOrder(eventSlug, order, 'key')).rejects.toMatchObject({
      kind: 'quota_exceeded',
    });
  });

  it('throws duplicate_code for a repeated order without a key', async () => {
    const { eventSlug, item } = addSingleEvent(shop);
    const order = buildOrder(item.id, [null]);
    await client.createOrder(eventSlug, order);
    await expect(client.createOrder(eventSlug, order)).rejects.toMatchObject({
      kind: 'duplicate_code',
    });
  });

  it('throws seat_taken when the seat of an expired order was resold', async () => {
    const { eventSlug, item } = addSeatedEvent(shop);
    const { code } = await client.createOrder(eventSlug, buildOrder(item.id, ['stalls-A-5']));
    await client.markOrderExpired(eventSlug, code);
    shop.sellOnline({ eventSlug, seatGuids: ['stalls-A-5'] });
    await expect(client.confirmPayment(eventSlug, code, { isForced: true })).rejects.toMatchObject({
      kind: 'seat_taken',
    });
  });

  it('frees the quota when a refund cancels the order', async () => {
    const { eventSlug, item } = addSingleEvent(shop, { size: 5 });
    const payment = { status: 'paid', paidAt: new Date() };
    const { code } = await client.createOrder(eventSlug, buildOrder(item.id, [null], { payment }));
    await client.createRefund(eventSlug, code, { amountCents: 1250, cancelsOrder: true });
    expect(await client.listQuotas(eventSlug, [])).toMatchObject([{ available_number: 5 }]);
  });

  it("clears an attendee's name", async () => {
    const { eventSlug } = addSingleEvent(shop);
    const { positions } = shop.sellOnline({ eventSlug, attendeeNames: ['Anna Müller'] });
    await client.updateAttendee(eventSlug, positions[0].id, { name: null, email: null });
    expect(shop.findPosition(positions[0].secret)?.attendee_name).toBeNull();
  });

  it('returns null for an unknown order code', async () => {
    expect(await client.getOrder(addSingleEvent(shop).eventSlug, 'ABCDE')).toBeNull();
  });
});
