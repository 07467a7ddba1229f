import { randomUUID } from 'node:crypto';
import type { ApiDevice } from '@/dev/backend/api-device';
import { buildOrder, buildPaidOrder, findCatalogueItem } from '@/dev/seed/orders';
import { seedOrganisation } from '@/dev/seed/organisation';
import type { OnlineSale } from '@/dev/simulators/shop/sale-controls';
import { countCheckInsEndpoint, listEntranceEventsEndpoint } from '@/domain/api/check-in';
import { type Scan, scanTicketEndpoint } from '@/domain/api/check-in';
import { cancelOrderEndpoint } from '@/domain/api/order-cancellation';
import { submitOrderEndpoint } from '@/domain/api/orders';
import {
  addEventSeries,
  addSingleEvent,
  deleteAllEvents,
  getTimeInMinutes,
} from '@/tests/support/shop-events';
import { startTestBackend, type TestBackend } from '@/tests/support/test-backend';
import { waitUntil } from '@/tests/support/wait-until';
import { importOrders } from '../online-orders/import-orders';
import { getEventId, getTimeSlotId } from '../shop/shop-ids';
import { pushCheckIns } from './shop-check-in';

let backend: TestBackend;
let register: ApiDevice;
let door: ApiDevice;
let eventSlug: string;
let eventId: string;

function sendScan(code: string, overrides: Partial<Scan> = {}, device = door) {
  const body = { id: randomUUID(), eventId, code, isOverridden: false, ...overrides };
  return device.call(scanTicketEndpoint, { body });
}

const getOutcome = async (...input: Parameters<typeof sendScan>) =>
  (await sendScan(...input)).outcome;

async function sellAtBoxOffice() {
  const item = findCatalogueItem(await backend.organisation.syncCatalogue(), {
    eventTitle: eventSlug,
  });
  const order = buildPaidOrder(register, buildOrder(item, [{ holderName: 'Anna Müller' }]));
  await register.call(submitOrderEndpoint, { body: order });
  return { orderId: order.id, code: order.tickets[0].code };
}

/** Returns the code of the first ticket, after its order was imported. */
async function sellOnline(sale: Partial<OnlineSale> = {}): Promise<string> {
  const { positions } = backend.shop.sellOnline({ eventSlug, ...sale });
  await importOrders(backend.context, backend.organisation.id);
  return positions[0].secret;
}

function cancelOrder(orderId: string) {
  const body = { id: randomUUID(), reason: 'Ill' };
  return register.call(cancelOrderEndpoint, { params: { id: orderId }, body });
}

async function pushAllCheckIns(): Promise<void> {
  const unconfirmed = backend.database.updateTable('checkIns').where('confirmedAt', 'is', null);
  await unconfirmed.set({ nextPushAt: new Date(0) }).execute();
  await pushCheckIns(backend.context);
}

beforeAll(async () => {
  backend = await startTestBackend();
  register = await backend.organisation.signInDevice();
  door = await backend.organisation.signInDevice({ role: 'usher' });
});
beforeEach(async () => {
  backend.shop.clearFaults();
  deleteAllEvents(backend.shop);
  ({ eventSlug } = addSingleEvent(backend.shop));
  eventId = getEventId(backend.organisation.id, eventSlug);
  await backend.organisation.syncCatalogue();
});
afterAll(() => backend.stop());

describe('outcomes', () => {
  it('admits a box-office ticket and describes it', async () => {
    expect(await sendScan((await sellAtBoxOffice()).code)).toMatchObject({
      outcome: 'valid',
      ticket: { priceCategoryName: { en: 'Adult' }, holderName: 'Anna Müller' },
    });
  });

  it('tells when a ticket was first scanned', async () => {
    const code = await sellOnline();
    const { checkedInAt } = await sendScan(code);
    expect(await sendScan(code)).toMatchObject({ outcome: 'already_scanned', checkedInAt });
  });

  it('admits a ticket once when two devices scan it at the same time', async () => {
    const codes = await Promise.all(Array.from({ length: 10 }, () => sellOnline()));
    const outcomePairs = await Promise.all(
      codes.map((code) => Promise.all([getOutcome(code), getOutcome(code, {}, register)])),
    );
    expect(outcomePairs.map((pair) => pair.sort())).toEqual(
      Array(10).fill(['already_scanned', 'valid']),
    );
  });

  it('answers a repeated request with valid again', async () => {
    const code = await sellOnline();
    const id = randomUUID();
    await sendScan(code, { id });
    expect(await getOutcome(code, { id })).toBe('valid');
  });

  it('says cancelled for a cancelled box-office ticket', async () => {
    const { orderId, code } = await sellAtBoxOffice();
    await cancelOrder(orderId);
    expect(await getOutcome(code)).toBe('cancelled');
  });

  it('says unpaid for a pending online order', async () => {
    expect(await getOutcome(await sellOnline({ isPaid: false }))).toBe('unpaid');
  });

  it('says wrong_event and records no entry', async () => {
    const code = await sellOnline();
    expect(await getOutcome(code, { eventId: randomUUID() })).toBe('wrong_event');
    expect(await getOutcome(code)).toBe('valid');
  });

  it.each(['abcdefghjkmnpqrs', 'https://example.org/?q=%_', 'Größe 🎭'])(
    'says unknown for "%s"',
    async (code) => {
      expect(await sendScan(code)).toEqual({ outcome: 'unknown', checkedInAt: null, ticket: null });
    },
  );

  it('accepts the first 8 characters of a code in upper case', async () => {
    expect(await getOutcome((await sellOnline()).slice(0, 8).toUpperCase())).toBe('valid');
  });

  it('does not accept the first 7 characters of a code', async () => {
    expect(await getOutcome((await sellOnline()).slice(0, 7))).toBe('unknown');
  });

  it("does not know another organisation's box-office ticket", async () => {
    const { code } = await sellAtBoxOffice();
    const login = { email: 'other@example.org', password: 'another-password' };
    const otherDoor = await (await seedOrganisation(backend, { login })).signInDevice();
    expect(await getOutcome(code, {}, otherDoor)).toBe('unknown');
  });
});

describe('time slots', () => {
  let subeventIds: number[];

  beforeEach(async () => {
    ({ eventSlug, subeventIds } = addEventSeries(backend.shop, [0, 60]));
    eventId = getEventId(backend.organisation.id, eventSlug);
    await backend.organisation.syncCatalogue();
  });

  it.each([
    ['valid', 0],
    ['wrong_slot', 1],
  ])('says %s for slot %i when no slot is chosen', async (expected, slotIndex) => {
    expect(await getOutcome(await sellOnline({ subeventId: subeventIds[slotIndex] }))).toBe(
      expected,
    );
  });

  it.each([
    ['wrong_slot', 0],
    ['valid', 1],
  ])('says %s for slot %i when slot 1 is chosen', async (expected, slotIndex) => {
    const code = await sellOnline({ subeventId: subeventIds[slotIndex] });
    expect(await getOutcome(code, { timeSlotId: getTimeSlotId(eventId, subeventIds[1]) })).toBe(
      expected,
    );
  });

  it('admits a ticket of a current slot that the catalogue has not read yet', async () => {
    const subeventId = backend.shop.addSubevent(eventSlug, { date_from: getTimeInMinutes(1) }).id;
    backend.shop.addQuota(eventSlug, { size: 10, subevent: subeventId });
    expect(await getOutcome(await sellOnline({ subeventId }))).toBe('valid');
  });

  it('admits the wrong slot when overridden', async () => {
    const code = await sellOnline({ subeventId: subeventIds[1] });
    expect(await getOutcome(code, { isOverridden: true })).toBe('valid');
  });
});

describe('the shop', () => {
  it('receives the scan', async () => {
    const code = await sellOnline();
    await sendScan(code);
    expect(backend.shop.findPosition(code)?.checkins).toMatchObject([{ type: 'entry' }]);
  });

  it('is read for a ticket that was bought after the last import', async () => {
    const { positions } = backend.shop.sellOnline({ eventSlug });
    expect(await getOutcome(positions[0].secret)).toBe('valid');
  });

  it.each([
    ['already_scanned', 'checkIn'],
    ['cancelled', 'cancelTicket'],
    ['blocked', 'blockTicket'],
    ['unknown', 'regenerateSecret'],
  ] as const)('decides %s after a %s that is not imported yet', async (expected, action) => {
    const code = await sellOnline({ ticketCount: 2 });
    backend.shop[action](code);
    expect(await getOutcome(code)).toBe(expected);
  });

  it('does not prevent the single admission of a box-office ticket whose order it has refused', async () => {
    backend.shop.refuseNextOrder();
    const { code } = await sellAtBoxOffice();
    expect([await getOutcome(code), await getOutcome(code)]).toEqual(['valid', 'already_scanned']);
  });

  it('receives a scan from an outage afterwards, with its time', async () => {
    const code = await sellOnline();
    backend.shop.setDown(true);
    const { checkedInAt } = await sendScan(code);
    backend.shop.setDown(false);
    await pushAllCheckIns();
    await waitUntil(() => backend.shop.findPosition(code)?.checkins.length);
    expect(backend.shop.findPosition(code)?.checkins).toMatchObject([{ datetime: checkedInAt }]);
  });

  it('records one entry when its reply is lost', async () => {
    const code = await sellOnline();
    backend.shop.loseNextReply(/checkinrpc/);
    await sendScan(code);
    await pushAllCheckIns();
    expect(backend.shop.findPosition(code)?.checkins).toHaveLength(1);
  });
});

describe('entrances', () => {
  it('counts admitted and paid tickets of both channels', async () => {
    await sendScan((await sellAtBoxOffice()).code);
    await sendScan(await sellOnline({ ticketCount: 2 }));
    await cancelOrder((await sellAtBoxOffice()).orderId);
    await sellOnline({ isPaid: false });
    expect(await door.call(countCheckInsEndpoint, { query: { eventId } })).toEqual({
      admittedCount: 2,
      ticketCount: 3,
    });
  });

  it('lists an event that only the shop sells', async () => {
    backend.shop.updateEvent(eventSlug, {
      all_sales_channels: false,
      limit_sales_channels: ['web'],
    });
    await backend.organisation.syncCatalogue();
    expect((await door.call(listEntranceEventsEndpoint, {})).events).toMatchObject([
      { id: eventId },
    ]);
  });
});

describe("a rule of the shop's check-in list", () => {
  function refuseByRule(): void {
    backend.shop.refuseNextRequest(/redeem/, 400, { status: 'error', reason: 'rules' });
  }

  it('refuses the ticket and records no entry', async () => {
    const code = await sellOnline();
    refuseByRule();

    expect([await getOutcome(code), await getOutcome(code)]).toEqual(['refused', 'valid']);
  });

  it('can be overridden once', async () => {
    const code = await sellOnline();
    refuseByRule();
    const override = { isOverridden: true };

    expect([await getOutcome(code, override), await getOutcome(code, override)]).toEqual([
      'valid',
      'already_scanned',
    ]);
  });
});
