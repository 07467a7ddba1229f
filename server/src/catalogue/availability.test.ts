import type { ApiDevice } from '@/dev/backend/api-device';
import { availabilityEndpoint, shopSyncStatusEndpoint } from '@/domain/api/catalogue';
import {
  addEventSeries,
  addSingleEvent,
  deleteAllEvents,
  getTimeInMinutes,
} from '@/tests/support/shop-events';
import { startTestBackend, type TestBackend } from '@/tests/support/test-backend';
import { waitUntil } from '@/tests/support/wait-until';
import { importOrders } from '../online-orders/import-orders';
import { runShopSync, type ShopSync } from '../shop/sync-runs';
import { openEventQuotaSync } from './refresh-quotas';
import { catalogueSync } from './sync-catalogue';

const NO_CHANGES = { isComplete: false, events: [], timeSlots: [], quotas: [], removedIds: [] };
let backend: TestBackend;
let device: ApiDevice;

const syncCatalogue = () => backend.organisation.syncCatalogue();
const runSync = (sync: ShopSync) => runShopSync(backend.context, backend.organisation.id, sync);
const poll = (since?: string, eventId?: string) =>
  device.call(availabilityEndpoint, { query: { since, eventId } });
const listEventRequests = (eventSlug: string) =>
  backend.shop.listRequests().filter((request) => request.includes(`/events/${eventSlug}/`));

async function markEventsDue(): Promise<void> {
  await backend.database
    .updateTable('eventSyncStates')
    .set({ syncedAt: new Date(0) })
    .execute();
}

beforeAll(async () => {
  backend = await startTestBackend();
  device = await backend.organisation.signInDevice();
});
beforeEach(() => {
  backend.shop.clearFaults();
  deleteAllEvents(backend.shop);
});
afterAll(() => backend.stop());

describe('GET /availability?since=', () => {
  it('is empty and below 1 KB after a sync that changed nothing', async () => {
    addEventSeries(backend.shop, [0, 15, 30]);
    const { version } = await syncCatalogue();
    await syncCatalogue();
    const reply = await poll(version);
    expect(reply).toMatchObject(NO_CHANGES);
    expect(JSON.stringify(reply).length).toBeLessThan(1024);
  });

  it('holds only the quota that changed', async () => {
    const { eventSlug, subeventIds } = addEventSeries(backend.shop, [0, 15, 30]);
    const { version, timeSlots } = await syncCatalogue();
    backend.shop.sellOnline({ eventSlug, subeventId: subeventIds[1], ticketCount: 2 });
    await syncCatalogue();
    expect(await poll(version)).toMatchObject({
      ...NO_CHANGES,
      quotas: [{ timeSlotId: timeSlots[1].id, availableCount: 23 }],
    });
  });

  it('holds the event whose price changed', async () => {
    const { eventSlug, item } = addSingleEvent(backend.shop);
    const { version } = await syncCatalogue();
    backend.shop.updateItem(eventSlug, item.id, { default_price: '14.00' });
    await syncCatalogue();
    expect((await poll(version)).events).toMatchObject([
      { priceCategories: [{ priceCents: 1400 }] },
    ]);
  });

  it('lists a deleted event, its slot and its quota as removed', async () => {
    const { eventSlug } = addSingleEvent(backend.shop);
    const { version, events, timeSlots, quotas } = await syncCatalogue();
    backend.shop.deleteEvent(eventSlug);
    await syncCatalogue();
    expect((await poll(version)).removedIds).toEqual([events[0].id, timeSlots[0].id, quotas[0].id]);
  });

  it('brings back the slots and quotas of an event that goes live again', async () => {
    const { eventSlug } = addSingleEvent(backend.shop, { event: { live: false } });
    const { version } = await syncCatalogue();
    backend.shop.updateEvent(eventSlug, { live: true });
    await syncCatalogue();
    expect(await poll(version)).toMatchObject({ timeSlots: [{}], quotas: [{ size: 25 }] });
  });

  it('holds a change that started before the last poll and committed after it', async () => {
    addEventSeries(backend.shop, [0, 15]);
    const { version, quotas } = await syncCatalogue();
    const reserve = (database: TestBackend['database'], id: string) =>
      database.updateTable('quotas').set({ reservedCount: 1 }).where('id', '=', id).execute();

    const pollDuringTransaction = await backend.database
      .transaction()
      .execute(async (transaction) => {
        await reserve(transaction, quotas[0].id);
        await reserve(backend.database, quotas[1].id);
        return poll(version);
      });

    expect(pollDuringTransaction.quotas).toMatchObject([{ id: quotas[1].id }]);
    expect((await poll(pollDuringTransaction.version)).quotas).toMatchObject([
      { id: quotas[0].id },
    ]);
  });

  it.each(['', 'yesterday', '1:2:3,', '999999999999:999999999999:'])(
    'returns the whole catalogue for the unusable version "%s"',
    async (version) => {
      addSingleEvent(backend.shop);
      await syncCatalogue();
      expect(await poll(version)).toMatchObject({ isComplete: true, events: [{}] });
    },
  );
});

describe('recurring sync', () => {
  it('polls the quotas of an event that is open on a register', async () => {
    const { eventSlug } = addSingleEvent(backend.shop);
    const { version, events } = await syncCatalogue();
    await poll(version, events[0].id);
    backend.shop.holdOnline({ eventSlug, ticketCount: 4 });
    await runSync(openEventQuotaSync);
    expect((await poll(version)).quotas).toMatchObject([{ availableCount: 21 }]);
  });

  it('does not poll an event that no register has open', async () => {
    const { eventSlug } = addSingleEvent(backend.shop);
    await syncCatalogue();
    backend.shop.clearRequests();
    await runSync(openEventQuotaSync);
    await runSync(catalogueSync);
    expect(listEventRequests(eventSlug)).toEqual([]);
  });

  it('asks only for modified slots when an event is due', async () => {
    const { eventSlug, subeventIds } = addEventSeries(backend.shop, [30]);
    await syncCatalogue();
    const startsAt = getTimeInMinutes(20);
    backend.shop.updateSubevent(eventSlug, subeventIds[0], { date_from: startsAt });
    await markEventsDue();
    backend.shop.clearRequests();
    await runSync(catalogueSync);
    expect(
      listEventRequests(eventSlug).filter((request) => request.includes('/subevents/')),
    ).toEqual([expect.stringContaining('modified_since=')]);
    expect((await poll()).timeSlots).toMatchObject([{ startsAt }]);
  });

  it('withdraws a deleted slot, which the list of modified slots omits', async () => {
    const { eventSlug, subeventIds } = addEventSeries(backend.shop, [0, 15]);
    await syncCatalogue();
    backend.shop.deleteSubevent(eventSlug, subeventIds[0]);
    await markEventsDue();
    await runSync(catalogueSync);
    expect((await poll()).timeSlots).toHaveLength(1);
  });

  it('finds a new event without being asked', async () => {
    const { eventSlug } = addSingleEvent(backend.shop);
    await backend.database
      .updateTable('shopSyncStates')
      .set({ dueAt: new Date(0) })
      .execute();
    const event = await waitUntil(async () =>
      (await poll()).events.find(({ title }) => title.en === eventSlug),
    );
    expect(event.priceCategories).toMatchObject([{ priceCents: 1250 }]);
  });

  it('keeps the catalogue during an outage', async () => {
    addSingleEvent(backend.shop);
    const { version } = await syncCatalogue();
    backend.shop.setDown(true);
    await expect(runSync(catalogueSync)).rejects.toThrow();
    expect(await poll(version)).toMatchObject(NO_CHANGES);
  });

  it('clears the last error after an outage', async () => {
    backend.shop.setDown(true);
    await expect(runSync(catalogueSync)).rejects.toThrow();
    backend.shop.setDown(false);
    await runSync(catalogueSync);
    await runSync(openEventQuotaSync);
    await importOrders(backend.context, backend.organisation.id);
    expect((await device.call(shopSyncStatusEndpoint, {})).lastError).toBeNull();
  });
});
