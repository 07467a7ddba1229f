import { randomUUID } from 'node:crypto';
import {
  addEventSeries,
  addSeatedEvent,
  addSingleEvent,
  ADULT_ITEM,
  deleteAllEvents,
} from '@/tests/support/shop-events';
import { startTestBackend, type TestBackend } from '@/tests/support/test-backend';
import { getAvailability } from './availability';
import { checkOffers, type OfferedTicket } from './check-offers';
import { buildQuotaInclusion, releaseQuotas, reserveQuotas } from './quota-reservations';

let backend: TestBackend;

/** Syncs, and returns a ticket of the first category for each slot. */
async function syncTickets(): Promise<(OfferedTicket & { eventId: string })[]> {
  const { events, timeSlots } = await backend.organisation.syncCatalogue();
  const { id: priceCategoryId, priceCents, vatRatePercent } = events[0].priceCategories[0];
  const fields = { eventId: events[0].id, priceCategoryId, priceCents, vatRatePercent };
  return timeSlots.map((slot) => ({ ...fields, timeSlotId: slot.id }));
}

function reserveTickets(
  tickets: OfferedTicket[],
  { orderId = randomUUID(), isForced = false } = {},
) {
  return backend.database
    .transaction()
    .execute((transaction) => reserveQuotas(transaction, orderId, tickets, { isForced }));
}

async function getAvailableCounts(): Promise<(number | null)[]> {
  const { quotas } = await getAvailability(backend.context, backend.organisation.id, {});
  return quotas.map((quota) => quota.availableCount).sort();
}

beforeAll(async () => {
  backend = await startTestBackend();
});
beforeEach(() => deleteAllEvents(backend.shop));
afterAll(() => backend.stop());

describe('reserveQuotas', () => {
  it('takes a ticket from every quota that lists its category', async () => {
    backend.shop.addQuota(addSingleEvent(backend.shop, { size: 3 }).eventSlug, { size: 9 });
    const [ticket] = await syncTickets();
    await reserveTickets([ticket, ticket]);
    expect(await getAvailableCounts()).toEqual([1, 7]);
  });

  it('reserves nothing when one quota has no room', async () => {
    backend.shop.addQuota(addSingleEvent(backend.shop, { size: 1 }).eventSlug, { size: 9 });
    const [ticket] = await syncTickets();
    expect(await reserveTickets([ticket, ticket])).toBe(false);
    expect(await getAvailableCounts()).toEqual([1, 9]);
  });

  it('reserves beyond capacity when forced, and says so', async () => {
    addSingleEvent(backend.shop, { size: 1 });
    const [ticket] = await syncTickets();
    expect(await reserveTickets([ticket, ticket], { isForced: true })).toBe(false);
    expect(await getAvailableCounts()).toEqual([0]);
  });

  it('accepts any count in an unlimited quota', async () => {
    addSingleEvent(backend.shop, { size: null });
    const [ticket] = await syncTickets();
    expect(await reserveTickets(Array(500).fill(ticket))).toBe(true);
  });

  it('accepts exactly the capacity of 60 concurrent orders over two slots', async () => {
    addEventSeries(backend.shop, [0, 15], { size: 25 });
    const [first, second] = await syncTickets();
    const orders = Array(30)
      .fill([
        [first, second],
        [second, first],
      ])
      .flat();
    const [results] = await Promise.all([
      Promise.all(orders.map((tickets) => reserveTickets(tickets))),
      backend.organisation.syncCatalogue(),
    ]);
    expect(results.filter(Boolean)).toHaveLength(25);
  });
});

describe("the shop's number", () => {
  it('stays reduced by a sale that the shop does not have yet', async () => {
    addSingleEvent(backend.shop, { size: 25 });
    await reserveTickets(await syncTickets());
    await backend.organisation.syncCatalogue();
    expect(await getAvailableCounts()).toEqual([24]);
  });

  it('counts a sale once after the shop has it', async () => {
    const { eventSlug } = addSingleEvent(backend.shop, { size: 25 });
    const orderId = randomUUID();
    await reserveTickets(await syncTickets(), { orderId });
    backend.shop.sellOnline({ eventSlug });
    await buildQuotaInclusion(backend.database, orderId).execute();
    await backend.organisation.syncCatalogue();
    expect(await getAvailableCounts()).toEqual([24]);
  });

  it('is raised by a release that the shop does not have yet', async () => {
    backend.shop.sellOnline(addSingleEvent(backend.shop, { size: 1 }));
    const tickets = await syncTickets();
    await backend.database
      .transaction()
      .execute((transaction) => releaseQuotas(transaction, randomUUID(), tickets));
    await backend.organisation.syncCatalogue();
    expect(await getAvailableCounts()).toEqual([1]);
  });
});

describe('checkOffers', () => {
  async function listProblems(overrides: Partial<OfferedTicket> = {}, nowMs?: number) {
    const [ticket] = await syncTickets();
    const { database, organisation } = backend;
    const tickets = [{ ...ticket, ...overrides }];
    const problems = await checkOffers(database, organisation.id, ticket.eventId, tickets, nowMs);
    return problems.map((problem) => problem.kind);
  }

  it.each([
    [[], {}],
    [['price_changed'], { priceCents: 1200 }],
    [['price_changed'], { vatRatePercent: 19 }],
    [['unknown'], { timeSlotId: randomUUID() }],
    [['unknown'], { priceCategoryId: randomUUID() }],
    [['seat_not_allowed'], { seatId: 'seat' }],
  ])('returns %j for a ticket with %j', async (expected, overrides) => {
    addSingleEvent(backend.shop);
    expect(await listProblems(overrides)).toEqual(expected);
  });

  it('requires a name where the category does', async () => {
    addSingleEvent(backend.shop, { item: { ...ADULT_ITEM, requiresName: true } });
    expect(await listProblems()).toEqual(['name_required']);
  });

  it('requires a seat for a seated category', async () => {
    addSeatedEvent(backend.shop);
    expect(await listProblems()).toEqual(['seat_required']);
  });

  it('refuses one ticket of an item with a minimum of 5', async () => {
    addSingleEvent(backend.shop, { item: { min_per_order: 5 } });
    expect(await listProblems()).toEqual(['not_on_sale']);
  });

  it('refuses a category without a quota', async () => {
    backend.shop.deleteQuota(addSingleEvent(backend.shop).quota.id);
    expect(await listProblems()).toEqual(['not_on_sale']);
  });

  it('refuses a slot that ended 20 minutes ago', async () => {
    addEventSeries(backend.shop, [0]);
    expect(await listProblems({}, Date.now() + 35 * 60_000)).toEqual(['not_on_sale']);
  });

  it("does not know another organisation's event", async () => {
    addSingleEvent(backend.shop);
    const [ticket] = await syncTickets();
    expect(await checkOffers(backend.database, randomUUID(), ticket.eventId, [ticket])).toEqual([
      { kind: 'unknown', ticketIndex: 0 },
    ]);
  });
});
