import type { OrderRecord } from '@/dev/simulators/shop/records';
import { addSingleEvent } from '@/tests/support/shop-events';
import { startTestBackend, type TestBackend } from '@/tests/support/test-backend';
import { importOrders } from './import-orders';

let backend: TestBackend;
/** 60 orders, created a minute apart: two pages of the feed. */
let orders: OrderRecord[];

const importFeed = () => importOrders(backend.context, backend.organisation.id);
const listOrders = () =>
  backend.database.selectFrom('onlineOrders').select('status').orderBy('createdAt').execute();

beforeAll(async () => {
  backend = await startTestBackend();
  // The recurring import must not finish the interrupted one.
  const updateStates = backend.database.updateTable('shopSyncStates');
  await updateStates.set({ dueAt: new Date(Date.now() + 3_600_000) }).execute();
  await importFeed();
  await updateStates.set({ modifiedSince: null }).execute();

  const event = addSingleEvent(backend.shop, { size: null });
  orders = Array.from({ length: 60 }, () => backend.shop.sellOnline(event));
  for (const [minute, { code }] of orders.entries()) {
    backend.shop.updateOrder(code, {
      datetime: new Date(Date.UTC(2026, 0, 1, 0, minute)).toISOString(),
    });
  }
  backend.shop.refuseNextRequest(/orders\/.*page=2/, 503, {});
  await expect(importFeed()).rejects.toMatchObject({ kind: 'unreachable' });
  backend.shop.cancelOrder(orders[0].code);
  backend.shop.clearRequests();
  await importFeed();
});
afterAll(() => backend.stop());

describe('a first import that fails on its second page', () => {
  it('continues from the last order of the first page', () => {
    expect(backend.shop.listRequests().filter((line) => line.includes('/orders/'))).toEqual([
      expect.stringContaining('created_since=2026-01-01T00%3A49%3A00.000Z'),
    ]);
  });

  it('stores every order', async () => {
    expect(await listOrders()).toHaveLength(60);
  });

  it('is followed by a run that reads a change made during the interruption', async () => {
    await importFeed();
    expect((await listOrders())[0]).toEqual({ status: 'cancelled' });
  });
});
