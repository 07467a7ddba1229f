import { buildOrder, buildPaidOrder, findCatalogueItem } from '@/dev/seed/orders';
import { submitOrderEndpoint } from '@/domain/api/orders';
import { addSeatedEvent, addSingleEvent, deleteAllEvents } from '@/tests/support/shop-events';
import { startTestBackend, type TestBackend } from '@/tests/support/test-backend';
import { waitUntil } from '@/tests/support/wait-until';
import { getAvailability } from '../catalogue/availability';
import { eraseOnlineBuyerData } from './erase-buyer-data';
import { importOrders, refreshOnlineOrder } from './import-orders';

let backend: TestBackend;

const importFeed = () => importOrders(backend.context, backend.organisation.id);
const findOrder = (code: string) =>
  backend.database
    .selectFrom('onlineOrders')
    .selectAll()
    .where('code', '=', code)
    .executeTakeFirst();

async function listTickets(orderCode: string) {
  return backend.database
    .selectFrom('onlineTickets')
    .selectAll()
    .where('onlineOrderId', '=', (await findOrder(orderCode)).id)
    .orderBy('positionNumber')
    .execute();
}

const listCheckIns = (code: string) =>
  backend.database.selectFrom('checkIns').selectAll().where('ticketCode', '=', code).execute();

/** Sells one ticket at the box office, and resolves when the shop has its order. */
async function sellAtBoxOffice() {
  const { eventSlug } = addSingleEvent(backend.shop);
  const item = findCatalogueItem(await backend.organisation.syncCatalogue(), {
    eventTitle: eventSlug,
  });
  const device = await backend.organisation.signInDevice();
  const order = buildPaidOrder(device, buildOrder(item, 1));
  await device.call(submitOrderEndpoint, { body: order });
  const [ticket] = order.tickets;
  return { ticket, shopOrder: await waitUntil(() => backend.shop.findOrderBySecret(ticket.code)) };
}

beforeAll(async () => {
  backend = await startTestBackend();
});
beforeEach(() => {
  backend.shop.clearFaults();
  deleteAllEvents(backend.shop);
});
afterAll(() => backend.stop());

describe('online orders', () => {
  it('imports an order with its buyer and tickets', async () => {
    const { code, positions } = backend.shop.sellOnline({
      ...addSingleEvent(backend.shop),
      ticketCount: 2,
      buyerName: 'Anna Müller',
      attendeeNames: ['Paul Strauß'],
    });
    await importFeed();
    expect(await findOrder(code)).toMatchObject({
      status: 'paid',
      totalCents: 2500,
      buyerName: 'Anna Müller',
    });
    expect(await listTickets(code)).toMatchObject([
      { code: positions[0].secret, priceCents: 1250, holderName: 'Paul Strauß' },
      { code: positions[1].secret, priceCents: 1250, holderName: null },
    ]);
  });

  it('labels a seat in both languages', async () => {
    const sale = { ...addSeatedEvent(backend.shop), seatGuids: ['stalls-A-5'] };
    const { code } = backend.shop.sellOnline(sale);
    await importFeed();
    expect(await listTickets(code)).toMatchObject([
      { seatLabels: { en: 'Stalls · Row A · Seat 5', de: 'Stalls · Reihe A · Platz 5' } },
    ]);
  });

  it('links a ticket to a slot that is synced after it', async () => {
    const { code } = backend.shop.sellOnline(addSingleEvent(backend.shop));
    await importFeed();
    const { timeSlots } = await backend.organisation.syncCatalogue();
    expect(await listTickets(code)).toMatchObject([{ timeSlotId: timeSlots[0].id }]);
  });

  it('imports orders beyond the first page', async () => {
    const event = addSingleEvent(backend.shop, { size: null });
    const codes = Array.from({ length: 120 }, () => backend.shop.sellOnline(event).code);
    await importFeed();
    const orders = backend.database
      .selectFrom('onlineOrders')
      .select('id')
      .where('code', 'in', codes);
    expect(await orders.execute()).toHaveLength(120);
  });

  it('asks only for orders that changed since the last read', async () => {
    await importFeed();
    backend.shop.clearRequests();
    await importFeed();
    expect(backend.shop.listRequests()).toContainEqual(
      expect.stringContaining('orders/?modified_since='),
    );
  });

  it('imports the orders of an outage afterwards', async () => {
    backend.shop.setDown(true);
    const { code } = backend.shop.sellOnline(addSingleEvent(backend.shop));
    await expect(importFeed()).rejects.toThrow();
    backend.shop.setDown(false);
    await importFeed();
    expect(await findOrder(code)).toMatchObject({ status: 'paid' });
  });

  it('marks the tickets of a cancelled order as cancelled', async () => {
    const { code } = backend.shop.sellOnline(addSingleEvent(backend.shop));
    await importFeed();
    backend.shop.cancelOrder(code);
    await importFeed();
    expect(await listTickets(code)).toMatchObject([{ isCancelled: true }]);
  });

  it('rereads a regenerated ticket code on request', async () => {
    const { code, positions } = backend.shop.sellOnline(addSingleEvent(backend.shop));
    await importFeed();
    const newSecret = backend.shop.regenerateSecret(positions[0].secret);
    await refreshOnlineOrder(backend.context, backend.organisation.id, (await findOrder(code)).id);
    expect(await listTickets(code)).toMatchObject([{ code: newSecret }]);
  });

  it('cancels the tickets of a deleted order when it is reread', async () => {
    const { code } = backend.shop.sellOnline(addSingleEvent(backend.shop));
    await importFeed();
    backend.shop.deleteOrder(code);
    await refreshOnlineOrder(backend.context, backend.organisation.id, (await findOrder(code)).id);
    expect(await listTickets(code)).toMatchObject([{ isCancelled: true }]);
  });

  it("keeps the tickets valid when the shop's reverse proxy answers 404", async () => {
    const { code } = backend.shop.sellOnline(addSingleEvent(backend.shop));
    await importFeed();
    const { id } = await findOrder(code);
    backend.shop.refuseNextRequest(new RegExp(`orders/${code}/`), 404, undefined);

    await refreshOnlineOrder(backend.context, backend.organisation.id, id).catch(() => null);

    expect(await listTickets(code)).toMatchObject([{ isCancelled: false }]);
  });

  it('does not import a test order', async () => {
    const { code } = backend.shop.sellOnline(addSingleEvent(backend.shop));
    backend.shop.updateOrder(code, { testmode: true });
    await importFeed();
    expect(await findOrder(code)).toBeUndefined();
  });

  it('does not import our own order', async () => {
    const { shopOrder } = await sellAtBoxOffice();
    await importFeed();
    expect(await findOrder(shopOrder.code)).toBeUndefined();
  });

  it('does not restore erased buyer data', async () => {
    const sale = { buyerName: 'Anna Müller', attendeeNames: ['Paul Strauß'] };
    const { code } = backend.shop.sellOnline({ ...addSingleEvent(backend.shop), ...sale });
    await importFeed();
    const { id } = await findOrder(code);
    await backend.database
      .transaction()
      .execute((transaction) => eraseOnlineBuyerData(transaction, id));
    backend.shop.updateOrder(code, { email: 'anna@example.org' });
    await importFeed();
    expect(await findOrder(code)).toMatchObject({ buyerName: null, buyerEmail: null });
    expect(await listTickets(code)).toMatchObject([{ holderName: null }]);
  });
});

describe('availability', () => {
  it('rereads the quota of a slot with an online sale', async () => {
    const event = addSingleEvent(backend.shop, { size: 25 });
    await backend.organisation.syncCatalogue();
    backend.shop.sellOnline({ ...event, ticketCount: 3 });
    await importFeed();
    const { quotas } = await getAvailability(backend.context, backend.organisation.id, {});
    expect(quotas).toMatchObject([{ availableCount: 22 }]);
  });

  it('continues past an order whose event the shop has deleted', async () => {
    const event = addSingleEvent(backend.shop);
    await backend.organisation.syncCatalogue();
    backend.shop.sellOnline(event);
    backend.shop.deleteEvent(event.eventSlug);
    await expect(importFeed()).resolves.toBeUndefined();
  });

  it('keeps a seat sold that one order freed and another took', async () => {
    const sale = { ...addSeatedEvent(backend.shop), seatGuids: ['stalls-A-5'] };
    const { timeSlots } = await backend.organisation.syncCatalogue();
    backend.shop.cancelOrder(backend.shop.sellOnline(sale).code);
    backend.shop.sellOnline(sale);
    await importFeed();
    const seats = backend.database.selectFrom('shopSeatStates').select(['seatGuid', 'state']);
    expect(await seats.where('timeSlotId', '=', timeSlots[0].id).execute()).toEqual([
      { seatGuid: 'stalls-A-5', state: 'sold' },
    ]);
  });
});

describe("the shop's scans", () => {
  it('imports the scan of a box-office ticket', async () => {
    const { ticket } = await sellAtBoxOffice();
    backend.shop.checkIn(ticket.code);
    await importFeed();
    expect(await listCheckIns(ticket.code)).toMatchObject([{ ticketId: ticket.id }]);
  });

  it('removes a scan that the shop has reverted', async () => {
    const [{ secret }] = backend.shop.sellOnline(addSingleEvent(backend.shop)).positions;
    backend.shop.checkIn(secret);
    await importFeed();
    expect(await listCheckIns(secret)).toHaveLength(1);
    backend.shop.revertCheckIn(secret);
    await importFeed();
    expect(await listCheckIns(secret)).toEqual([]);
  });
});
