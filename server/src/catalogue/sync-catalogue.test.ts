import type { ApiDevice } from '@/dev/backend/api-device';
import { startShopSimulator } from '@/dev/simulators/shop';
import { buildGreatHallLayout } from '@/dev/simulators/shop/venue/great-hall';
import { shopSyncStatusEndpoint } from '@/domain/api/catalogue';
import {
  addEventSeries,
  addSeatedEvent,
  addSingleEvent,
  ADULT_ITEM,
  deleteAllEvents,
  getTimeInMinutes,
} from '@/tests/support/shop-events';
import { startTestBackend, type TestBackend } from '@/tests/support/test-backend';
import { createShopClient } from '../shop/client';
import { readProducts } from './products';

const NO_PERIOD = { available_from: null, available_until: null };
let backend: TestBackend;
let device: ApiDevice;

const syncCatalogue = () => backend.organisation.syncCatalogue();
const syncCategories = async () => (await syncCatalogue()).events[0].priceCategories;
const getStatus = () => device.call(shopSyncStatusEndpoint, {});

beforeAll(async () => {
  backend = await startTestBackend();
  device = await backend.organisation.signInDevice();
});
beforeEach(() => {
  backend.shop.clearFaults();
  deleteAllEvents(backend.shop);
});
afterAll(() => backend.stop());

describe('events and slots', () => {
  it('gives an event without subevents one slot', async () => {
    const period = { date_from: '2099-05-01T18:00:00Z', date_to: '2099-05-01T21:00:00Z' };
    addSingleEvent(backend.shop, { event: period });
    expect((await syncCatalogue()).timeSlots).toMatchObject([
      { startsAt: '2099-05-01T18:00:00.000Z', endsAt: '2099-05-01T21:00:00.000Z' },
    ]);
  });

  it("ends a slot without an end at midnight in the event's time zone", async () => {
    addSingleEvent(backend.shop, { event: { date_from: '2099-01-05T19:00:00Z', date_to: null } });
    expect((await syncCatalogue()).timeSlots[0].endsAt).toBe('2099-01-05T22:59:59.999Z');
  });

  it('reads slots and quotas beyond the first page', async () => {
    addEventSeries(
      backend.shop,
      Array.from({ length: 120 }, (_, index) => index * 15),
    );
    const { timeSlots, quotas } = await syncCatalogue();
    expect([timeSlots.length, quotas.length]).toEqual([120, 120]);
  });

  it('offers neither ended, inactive nor deleted slots', async () => {
    const { eventSlug, subeventIds } = addEventSeries(backend.shop, [-60, 0, 15, 30]);
    await syncCatalogue();
    backend.shop.updateSubevent(eventSlug, subeventIds[1], { active: false });
    backend.shop.deleteSubevent(eventSlug, subeventIds[2]);
    expect((await syncCatalogue()).timeSlots).toHaveLength(1);
  });

  it('follows a seat category that one date maps to another item', async () => {
    const { eventSlug, item, subeventIds } = addEventSeries(backend.shop, [0, 15]);
    const galaItem = backend.shop.addItem(eventSlug, { ...ADULT_ITEM, default_price: '40.00' });
    const planId = backend.shop.addSeatingPlan(buildGreatHallLayout());
    for (const [index, { id }] of [item, galaItem].entries()) {
      const seating = { seating_plan: planId, seat_category_mapping: { Stalls: id } };
      backend.shop.updateSubevent(eventSlug, subeventIds[index], seating);
    }
    const { events, timeSlots } = await syncCatalogue();
    const [regular, gala] = events[0].priceCategories;
    expect(timeSlots.map((slot) => slot.seatCategories.Stalls)).toEqual([[regular.id], [gala.id]]);
  });

  it('maps a seat category to the price categories of its item', async () => {
    addSeatedEvent(backend.shop);
    const { events, timeSlots } = await syncCatalogue();
    expect(timeSlots[0].seatCategories).toEqual({ Stalls: [events[0].priceCategories[0].id] });
  });
});

describe('prices', () => {
  it('makes each variation a price category with its own or the default price', async () => {
    const variations = [
      { value: { en: 'Full' } },
      { value: { en: 'Half' }, default_price: '6.25' },
    ];
    addSingleEvent(backend.shop, { item: { variations } });
    expect(await syncCategories()).toMatchObject([
      { name: { en: 'Adult · Full' }, priceCents: 1250, vatRatePercent: 7 },
      { name: { en: 'Adult · Half' }, priceCents: 625, vatRatePercent: 7 },
    ]);
  });

  it('adds VAT to a net price, rounding half up', async () => {
    const { eventSlug, item } = addSingleEvent(backend.shop, { item: { default_price: '10.50' } });
    const rule = backend.shop.addTaxRule(eventSlug, { rate: '19.0000', price_includes_tax: false });
    backend.shop.updateItem(eventSlug, item.id, { tax_rule: rule.id });
    expect(await syncCategories()).toMatchObject([{ priceCents: 1250, vatRatePercent: 19 }]);
  });

  it('treats an item without a tax rule as exempt', async () => {
    addSingleEvent(backend.shop, { item: { tax_rule: null } });
    expect(await syncCategories()).toMatchObject([{ vatRatePercent: 0 }]);
  });

  it("applies a slot's item price only to variations without their own", async () => {
    const variations = [
      { value: { en: 'Full' } },
      { value: { en: 'Half' }, default_price: '6.25' },
    ];
    const { eventSlug, item, subeventIds } = addEventSeries(backend.shop, [0], {
      item: { variations },
    });
    backend.shop.updateSubevent(eventSlug, subeventIds[0], {
      item_price_overrides: [{ item: item.id, price: '9.00', disabled: false, ...NO_PERIOD }],
    });
    const { events, timeSlots } = await syncCatalogue();
    expect(timeSlots[0].offerOverrides).toEqual({
      [events[0].priceCategories[0].id]: {
        priceCents: 900,
        availableFrom: null,
        availableUntil: null,
      },
    });
  });

  it('disables a category in one slot', async () => {
    const { eventSlug, item, subeventIds } = addEventSeries(backend.shop, [0, 15]);
    backend.shop.updateSubevent(eventSlug, subeventIds[0], {
      item_price_overrides: [{ item: item.id, price: null, disabled: true, ...NO_PERIOD }],
    });
    const { timeSlots } = await syncCatalogue();
    expect(timeSlots.map((slot) => Object.values(slot.offerOverrides))).toEqual([[null], []]);
  });

  it('keeps the sale period of an item', async () => {
    const availableUntil = getTimeInMinutes(30);
    addSingleEvent(backend.shop, { item: { available_until: availableUntil } });
    expect(await syncCategories()).toMatchObject([{ availableFrom: null, availableUntil }]);
  });

  it("starts the sale with the event's presale", async () => {
    const availableFrom = getTimeInMinutes(30);
    addSingleEvent(backend.shop, { event: { presale_start: availableFrom } });
    expect(await syncCategories()).toMatchObject([{ availableFrom }]);
  });

  it('starts the sale of a slot with its own presale', async () => {
    const { eventSlug, subeventIds } = addEventSeries(backend.shop, [60]);
    const availableFrom = getTimeInMinutes(30);
    backend.shop.updateSubevent(eventSlug, subeventIds[0], { presale_start: availableFrom });
    const { timeSlots } = await syncCatalogue();
    expect(Object.values(timeSlots[0].offerOverrides)).toMatchObject([{ availableFrom }]);
  });

  it('continues the sale after the presale has ended', async () => {
    addSingleEvent(backend.shop, { event: { presale_end: getTimeInMinutes(-30) } });
    expect(await syncCategories()).toMatchObject([{ availableUntil: null }]);
  });

  it('keeps the limits per order of an item, with 0 as no limit', async () => {
    const { item } = addSingleEvent(backend.shop, { item: { min_per_order: 5, max_per_order: 0 } });
    expect(await syncCategories()).toMatchObject([
      { orderLimit: { itemId: item.id, minCount: 5, maxCount: null } },
    ]);
  });

  it('requires a name where a questionnaire does', async () => {
    const { eventSlug } = addSingleEvent(backend.shop);
    backend.shop.addItem(eventSlug, { ...ADULT_ITEM, requiresName: true });
    expect(await syncCategories()).toMatchObject([{ requiresName: false }, { requiresName: true }]);
  });

  it('requires a name by the event settings of a shop without questionnaires', async () => {
    const shop = await startShopSimulator({ seed: 'empty', hasQuestionnaires: false });
    const { eventSlug } = addSingleEvent(shop, { item: { requiresName: true } });
    const options = {
      dispatcher: backend.context.httpDispatcher,
      rateLimit: { blockedUntilMs: 0 },
    };
    const products = readProducts(createShopClient(shop.connection, options), 'event', eventSlug);
    expect(await products.finally(shop.stop)).toMatchObject([{ requiresName: true }]);
  });
});

describe('quotas', () => {
  it('keeps a shared quota and the quota nested in it apart', async () => {
    const { eventSlug } = addSingleEvent(backend.shop, { size: 20 });
    backend.shop.addItem(eventSlug, { ...ADULT_ITEM, name: { en: 'Reduced' } });
    backend.shop.addQuota(eventSlug, { size: 200 });
    backend.shop.sellOnline({ eventSlug, ticketCount: 3 });
    const { quotas } = await syncCatalogue();
    const summaries = quotas.map(
      (quota) => `${quota.priceCategoryIds.length}: ${quota.availableCount}`,
    );
    expect(summaries.sort()).toEqual(['1: 17', '2: 197']);
  });

  it('reports an unlimited quota as null', async () => {
    addSingleEvent(backend.shop, { size: null });
    expect((await syncCatalogue()).quotas).toMatchObject([{ size: null, availableCount: null }]);
  });

  it('reports a closed quota as sold out', async () => {
    backend.shop.updateQuota(addSingleEvent(backend.shop, { size: null }).quota.id, {
      closed: true,
    });
    expect((await syncCatalogue()).quotas).toMatchObject([{ availableCount: 0 }]);
  });
});

describe('what cannot be sold', () => {
  it.each([
    ['vat_rate', { vatRatePercent: 20 }],
    ['price', { default_price: '-1.00' }],
    ['free_price', { free_price: true }],
    ['voucher', { require_voucher: true }],
    ['add_on', { addons: [{ addon_category: 1, min_count: 1, max_count: 1 }] }],
    ['bundle', { bundles: [{ bundled_item: 1, count: 1 }] }],
    ['approval', { require_approval: true }],
    ['membership', { require_membership: true }],
    ['gift_card', { issue_giftcard: true }],
    ['sales_channel', { all_sales_channels: false, limit_sales_channels: ['web'] }],
  ])('does not offer an item and lists it with the reason %s', async (reason, item) => {
    addSingleEvent(backend.shop, { item });
    expect(await syncCategories()).toEqual([]);
    expect((await getStatus()).unsellable).toMatchObject([
      { priceCategoryName: { en: 'Adult' }, reason },
    ]);
  });

  it.each([
    ['not_live', { live: false }],
    ['test_mode', { testmode: true }],
    ['currency', { currency: 'CHF' }],
    ['sales_channel', { all_sales_channels: false, limit_sales_channels: ['web'] }],
  ])('does not offer an event and lists it with the reason %s', async (reason, event) => {
    addSingleEvent(backend.shop, { event });
    expect(await syncCatalogue()).toMatchObject({ events: [], timeSlots: [], quotas: [] });
    expect((await getStatus()).unsellable).toMatchObject([{ priceCategoryName: null, reason }]);
  });

  it('does not offer an item of an add-on category', async () => {
    const { eventSlug, item } = addSingleEvent(backend.shop);
    const category = backend.shop.addItemCategory(eventSlug, {
      name: { en: 'Extras' },
      is_addon: true,
    });
    backend.shop.updateItem(eventSlug, item.id, { category: category.id });
    expect(await syncCategories()).toEqual([]);
  });

  it('lists an item whose presale has not started', async () => {
    addSingleEvent(backend.shop, { event: { presale_start: getTimeInMinutes(30) } });
    await syncCatalogue();
    expect((await getStatus()).unsellable).toMatchObject([{ reason: 'sale_period' }]);
  });

  it('lists an item without a quota', async () => {
    backend.shop.deleteQuota(addSingleEvent(backend.shop).quota.id);
    await syncCatalogue();
    expect((await getStatus()).unsellable).toMatchObject([{ reason: 'no_quota' }]);
  });

  it('does not offer an event whose plan has 50,001 seats', async () => {
    const seats = Array.from({ length: 50_001 }, (_, index) => ({
      seat_guid: `seat-${index}`,
      seat_number: '1',
      category: 'Stalls',
    }));
    const layout = { ...buildGreatHallLayout(), zones: [{ rows: [{ row_number: '1', seats }] }] };
    addSingleEvent(backend.shop, { event: { seating_plan: backend.shop.addSeatingPlan(layout) } });
    expect((await syncCatalogue()).events).toEqual([]);
    expect((await getStatus()).unsellable).toMatchObject([{ reason: 'seating_plan' }]);
  });
});

describe('failures', () => {
  it('reports an outage as the last error', async () => {
    backend.shop.setDown(true);
    await expect(syncCatalogue()).rejects.toMatchObject({ kind: 'unreachable' });
    expect((await getStatus()).lastError).toMatchObject({ kind: 'unreachable' });
  });

  it('syncs the other events when the data of one is unreadable', async () => {
    addSingleEvent(backend.shop, { item: { default_price: 'free' } });
    const { eventSlug } = addSingleEvent(backend.shop);
    await expect(syncCatalogue()).rejects.toThrow('invalid field "results.0.default_price"');
    const events = backend.database.selectFrom('events').select('shopSlug');
    expect(await events.where('isWithdrawn', '=', false).execute()).toEqual([
      { shopSlug: eventSlug },
    ]);
  });

  it('completes after a 429', async () => {
    addSingleEvent(backend.shop);
    backend.shop.limitRate(1);
    expect((await syncCatalogue()).events).toHaveLength(1);
  });
});
