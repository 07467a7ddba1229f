import { randomUUID } from 'node:crypto';
import type { ApiDevice } from '@/dev/backend/api-device';
import { buildOrder, buildPaidOrder } from '@/dev/seed/orders';
import { cancelOrderEndpoint } from '@/domain/api/order-cancellation';
import {
  dismissShopRefusalEndpoint,
  getOrderReviewEndpoint,
  retryShopOrderEndpoint,
} from '@/domain/api/order-review';
import { abortOrderEndpoint, type Order } from '@/domain/api/orders';
import {
  addTestEvent,
  buildAbortInput,
  getAvailableCount,
  getFirstSeatId,
  listShopOrders,
  sellOrder,
  startEmptyShopBackend,
  submitOrder,
  type TestEvent,
  waitForShopOrders,
} from '@/tests/support/order-fixtures';
import type { TestBackend } from '@/tests/support/test-backend';
import { waitUntil } from '@/tests/support/wait-until';

let backend: TestBackend;
let device: ApiDevice;
let event: TestEvent;

beforeAll(async () => {
  backend = await startEmptyShopBackend();
  device = await backend.organisation.signInDevice();
});
afterAll(() => backend.stop());
beforeEach(async () => {
  backend.shop.clearFaults();
  event = await addTestEvent(backend, { capacity: 25 });
});

async function findInReview(list: 'shopRefusals' | 'flaggedSales', order: Order) {
  const review = await device.call(getOrderReviewEndpoint, {});
  return review[list].find(({ id }) => id === order.id);
}

describe('during a shop outage', () => {
  it('sells unseated tickets and sends each order once afterwards', async () => {
    const orders = [1, 2, 3].map((ticketCount) => buildOrder(event, ticketCount));
    backend.shop.setDown(true);
    for (const order of orders) await sellOrder(device, order);
    const { waitingForShopCount } = await device.call(getOrderReviewEndpoint, {});

    backend.shop.setDown(false);

    expect(waitingForShopCount).toBe(3);
    const shopOrders = await Promise.all(orders.map((order) => waitForShopOrders(backend, order)));
    expect(shopOrders).toMatchObject(Array(3).fill([{ status: 'p' }]));
    expect(await getAvailableCount(backend, event)).toBe(19);
  });

  it('checks capacity against the cached quota', async () => {
    backend.shop.setDown(true);
    await sellOrder(device, buildOrder(event, 24));

    await expect(submitOrder(device, buildOrder(event, 2))).rejects.toMatchObject({
      code: 'sold_out',
    });
  });

  it('flags a sale for which the shop has no room afterwards', async () => {
    const order = buildOrder(event, 2);
    backend.shop.setDown(true);
    await sellOrder(device, order);
    backend.shop.fillSlotOnline(event);

    backend.shop.setDown(false);

    expect(await waitForShopOrders(backend, order)).toMatchObject([{ status: 'p' }]);
    expect(await findInReview('flaggedSales', order)).toMatchObject({ flags: ['over_capacity'] });
  });

  it('refuses a seated order', async () => {
    const seatedEvent = await addTestEvent(backend, { isSeated: true });
    const order = buildOrder(seatedEvent, [{ seatId: await getFirstSeatId(device, seatedEvent) }]);
    backend.shop.setDown(true);

    await expect(submitOrder(device, order)).rejects.toMatchObject({
      code: 'seated_sale_unavailable',
    });
  });
});

it('opens an unseated order before a slow shop has answered', async () => {
  const order = buildOrder(event, 2);
  backend.shop.setDelay(2000);

  await submitOrder(device, order);

  expect(listShopOrders(backend, order)).toEqual([]);
  backend.shop.setDelay(0);
  await submitOrder(device, buildPaidOrder(device, order));
  expect(await waitForShopOrders(backend, order)).toMatchObject([{ status: 'p' }]);
});

it('waits for a slow shop to refuse the last ticket', async () => {
  const scarceEvent = await addTestEvent(backend, { capacity: 1 });
  backend.shop.setDelay(2000);
  backend.shop.sellOnline({ eventSlug: scarceEvent.eventSlug, ticketCount: 1 });

  const opening = submitOrder(device, buildOrder(scarceEvent, 1));

  await expect(opening).rejects.toMatchObject({ code: 'sold_out' });
});

describe('after a lost reply', () => {
  it.each([
    ['creation', /^POST .*\/orders\/$/],
    ['payment confirmation', /\/confirm\/$/],
  ])('to the %s, the shop has one paid order', async (_request, pattern) => {
    const order = buildOrder(event, 2);
    backend.shop.loseNextReply(pattern);

    await sellOrder(device, order);

    expect(await waitForShopOrders(backend, order)).toMatchObject([{ status: 'p' }]);
    expect(await getAvailableCount(backend, event)).toBe(23);
  });

  it('to a refund, the shop has one refund', async () => {
    const order = await sellOrder(device, buildOrder(event, 2));
    await waitForShopOrders(backend, order);
    backend.shop.loseNextReply(/\/refunds\/$/);

    const body = { id: randomUUID(), ticketIds: [order.tickets[0]!.id], reason: 'Ill' };
    await device.call(cancelOrderEndpoint, { params: { id: order.id }, body });

    expect(await waitForShopOrders(backend, order)).toMatchObject([
      { refunds: [{ amount: '12.50' }] },
    ]);
  });

  it('to a seated order, the order is refused and its seat is freed', async () => {
    const seatedEvent = await addTestEvent(backend, { isSeated: true });
    const order = buildOrder(seatedEvent, [{ seatId: await getFirstSeatId(device, seatedEvent) }]);
    backend.shop.loseNextReply(/^POST .*\/orders\/$/);

    await expect(submitOrder(device, order)).rejects.toMatchObject({
      code: 'seated_sale_unavailable',
    });

    await waitUntil(() => listShopOrders(backend, order)[0]?.status === 'e');
    expect(backend.shop.listSoldSeatGuids(seatedEvent)).toEqual([]);
  });
});

it('takes a new code when another order of the shop has ours', async () => {
  const order = buildPaidOrder(device, buildOrder(event, 1));
  const onlineOrder = backend.shop.sellOnline(event);
  backend.shop.setDown(true);
  await submitOrder(device, order);
  await backend.database
    .updateTable('shopOrders')
    .set({ code: onlineOrder.code })
    .where('orderId', '=', order.id)
    .execute();

  backend.shop.setDown(false);

  expect(await waitForShopOrders(backend, order)).toMatchObject([{ status: 'p' }]);
});

describe('a free order, which the shop marks as paid at once,', () => {
  it('is sold without a refusal', async () => {
    const order = await sellOrder(
      device,
      buildOrder(await addTestEvent(backend, { price: '0.00' })),
    );

    expect(await waitForShopOrders(backend, order)).toMatchObject([{ status: 'p' }]);
    expect(await findInReview('shopRefusals', order)).toBeUndefined();
  });

  it('is cancelled in the shop by its abort', async () => {
    const order = buildOrder(await addTestEvent(backend, { price: '0.00' }));
    await submitOrder(device, order);

    await device.call(abortOrderEndpoint, buildAbortInput(device, order));

    expect(await waitForShopOrders(backend, order)).toMatchObject([{ status: 'c' }]);
  });
});

it('clears the names of an aborted order in the shop', async () => {
  const order = buildOrder(event, [{ holderName: 'Anna Müller', holderEmail: 'anna@example.org' }]);
  await submitOrder(device, order);

  await device.call(abortOrderEndpoint, buildAbortInput(device, order));

  expect(await waitForShopOrders(backend, order)).toMatchObject([
    { positions: [{ attendee_name: null, attendee_email: null }] },
  ]);
});

describe('a paid order that the shop refuses permanently', () => {
  async function sellInactiveItem() {
    const itemId = backend.shop.listItems(event.eventSlug)[0]!.id;
    backend.shop.updateItem(event.eventSlug, itemId, { active: false });
    const order = buildPaidOrder(device, buildOrder(event, 1));
    await submitOrder(device, order);
    await waitForShopOrders(backend, order);
    return { order, itemId };
  }

  it("is shown to the manager with the shop's reason", async () => {
    const { order } = await sellInactiveItem();

    expect((await findInReview('shopRefusals', order))?.reason).toContain('not active');
  });

  it('reaches the shop when the manager retries after correcting the cause', async () => {
    const { order, itemId } = await sellInactiveItem();
    backend.shop.updateItem(event.eventSlug, itemId, { active: true });

    await device.call(retryShopOrderEndpoint, { params: { id: order.id } });

    expect(await waitForShopOrders(backend, order)).toMatchObject([{ status: 'p' }]);
    expect(await findInReview('shopRefusals', order)).toBeUndefined();
  });

  it('leaves the list when the manager dismisses it', async () => {
    const { order } = await sellInactiveItem();

    await device.call(dismissShopRefusalEndpoint, {
      params: { id: order.id },
      body: { reason: 'Known' },
    });

    expect(await findInReview('shopRefusals', order)).toBeUndefined();
  });

  it('includes one whose event was deleted', async () => {
    const order = buildPaidOrder(device, buildOrder(event, 1));
    backend.shop.deleteEvent(event.eventSlug);
    await backend.organisation.syncCatalogue();

    await submitOrder(device, order);

    await waitForShopOrders(backend, order);
    expect(await findInReview('shopRefusals', order)).toBeDefined();
  });

  it('includes one that was cancelled in the shop while it was open', async () => {
    const order = buildOrder(event, 1);
    await submitOrder(device, order);
    backend.shop.cancelOrder((await waitForShopOrders(backend, order))[0]!.code);

    await submitOrder(device, buildPaidOrder(device, order));

    await waitForShopOrders(backend, order);
    expect(await findInReview('shopRefusals', order)).toBeDefined();
  });

  it('includes one whose seat was resold after its abort', async () => {
    const seatedEvent = await addTestEvent(backend, { isSeated: true });
    const order = buildOrder(seatedEvent, [{ seatId: await getFirstSeatId(device, seatedEvent) }]);
    await submitOrder(device, order);
    const seatGuids = backend.shop.listSoldSeatGuids(seatedEvent);
    await device.call(abortOrderEndpoint, buildAbortInput(device, order));
    await waitForShopOrders(backend, order);
    backend.shop.sellOnline({ ...seatedEvent, seatGuids });

    await submitOrder(device, buildPaidOrder(device, order));

    await waitForShopOrders(backend, order);
    expect((await findInReview('shopRefusals', order))?.reason).toContain('no longer available');
  });
});
