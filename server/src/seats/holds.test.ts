import { randomUUID } from 'node:crypto';
import type { ApiDevice } from '@/dev/backend/api-device';
import { buildOrder, buildPaidOrder } from '@/dev/seed/orders';
import { seedOrganisation } from '@/dev/seed/organisation';
import { resetShop, type SeatedEvent, seedSeatedEvent } from '@/dev/seed/seated-event';
import { abortOrderEndpoint, type Order, submitOrderEndpoint } from '@/domain/api/orders';
import {
  holdSeatEndpoint,
  releaseSeatEndpoint,
  seatAvailabilityEndpoint,
} from '@/domain/api/seats';
import { createGridZone, createLayout } from '@/tests/support/seat-layouts';
import { startTestBackend, type TestBackend } from '@/tests/support/test-backend';
import { sweepHolds } from './shop-holds';

let backend: TestBackend;
let register: ApiDevice;
let otherRegister: ApiDevice;
/** Four seats in one row, with the guids `Stalls-A1` to `Stalls-A4`. */
let event: SeatedEvent;

beforeAll(async () => {
  backend = await startTestBackend();
  register = await backend.organisation.signInDevice();
  otherRegister = await backend.organisation.signInDevice();
});

beforeEach(async () => {
  resetShop(backend.shop);
  event = await seedSeatedEvent(
    backend,
    register,
    randomUUID(),
    createLayout(createGridZone(['ffff'])),
  );
});

afterAll(() => backend.stop());

function holdSeat(
  device: ApiDevice,
  seatIndex: number,
  priceCategoryId = event.item.priceCategory.id,
) {
  return device.call(holdSeatEndpoint, {
    params: { id: event.getSeatId(seatIndex) },
    body: { priceCategoryId },
  });
}

function releaseSeat(device: ApiDevice, seatIndex: number) {
  return device.call(releaseSeatEndpoint, { params: { id: event.getSeatId(seatIndex) } });
}

async function getStates(device: ApiDevice): Promise<string | undefined> {
  const input = { params: { id: event.item.timeSlot.id }, query: {} };
  return (await device.call(seatAvailabilityEndpoint, input)).availability?.states;
}

function buildSeatOrder(...seatIndexes: number[]): Order {
  return buildOrder(
    event.item,
    seatIndexes.map((index) => ({
      seatId: event.getSeatId(index),
      seatLabel: `Seat ${index + 1}`,
    })),
  );
}

function abortOrder({ id, startedAt }: Order) {
  const body = {
    id: randomUUID(),
    origin: register.createOrigin(),
    startedAt,
    abortedAt: new Date().toISOString(),
  };
  return register.call(abortOrderEndpoint, { params: { id }, body });
}

describe('POST /seats/:id/hold', () => {
  it('holds the seat for 10 minutes', async () => {
    const { expiresAt } = await holdSeat(register, 0);

    expect(Math.round((Date.parse(expiresAt) - Date.now()) / 60_000)).toBe(10);
  });

  it('prevents an online sale of the seat', async () => {
    await holdSeat(register, 0);

    expect(() => backend.shop.sellOnline({ ...event, seatGuids: ['Stalls-A1'] })).toThrow();
  });

  it('shows the seat as held on other registers only', async () => {
    await holdSeat(register, 1);

    expect([await getStates(register), await getStates(otherRegister)]).toEqual(['ffff', 'fhff']);
  });

  it('returns 409 when another register holds the seat, and keeps that hold', async () => {
    await holdSeat(otherRegister, 0);

    await expect(holdSeat(register, 0)).rejects.toMatchObject({
      status: 409,
      code: 'seat_taken',
      details: { seatIds: [event.getSeatId(0)] },
    });
    expect(await getStates(register)).toBe('hfff');
  });

  it('returns 409 for a seat sold online since the last sync, and shows it as sold', async () => {
    backend.shop.sellOnline({ ...event, seatGuids: ['Stalls-A1'] });

    await expect(holdSeat(register, 0)).rejects.toMatchObject({ code: 'seat_taken' });
    expect(await getStates(otherRegister)).toBe('sfff');
  });

  it('replaces the own hold instead of conflicting with it', async () => {
    await holdSeat(register, 0);

    const { expiresAt } = await holdSeat(register, 0);

    expect(backend.shop.listHolds(event).map((hold) => Date.parse(hold.expires))).toEqual([
      Date.parse(expiresAt),
    ]);
  });

  it('takes over an expired hold of another register', async () => {
    await holdSeat(otherRegister, 0);
    await backend.database
      .updateTable('seatHolds')
      .set({ expiresAt: new Date(Date.now() - 1000) })
      .execute();

    await holdSeat(register, 0);

    expect(await getStates(otherRegister)).toBe('hfff');
  });

  it('refuses a price category that does not belong to the seat', async () => {
    await expect(holdSeat(register, 0, randomUUID())).rejects.toMatchObject({
      code: 'seat_not_on_sale',
    });
  });

  it('returns 404 for a seat index beyond the plan', async () => {
    await expect(holdSeat(register, 4)).rejects.toMatchObject({ status: 404 });
  });

  it('returns 404 for a seat of another organisation', async () => {
    const login = { ...backend.organisation.login, email: 'other@example.org' };
    const foreignDevice = await (await seedOrganisation(backend, { login })).signInDevice();

    await expect(holdSeat(foreignDevice, 0)).rejects.toMatchObject({ status: 404 });
  });

  it('refuses a seat whose quota is exhausted', async () => {
    backend.shop.listQuotas(event).forEach(({ id }) => backend.shop.updateQuota(id, { size: 0 }));

    await expect(holdSeat(register, 0)).rejects.toMatchObject({ code: 'seat_category_sold_out' });
  });

  it('holds nothing while the shop is unreachable', async () => {
    backend.shop.setDown(true);

    await expect(holdSeat(register, 0)).rejects.toMatchObject({ code: 'seat_hold_unavailable' });
    expect(await getStates(otherRegister)).toBe('ffff');
  });

  it('holds the seat at the second try after the reply of the shop was lost', async () => {
    backend.shop.loseNextReply(/cartpositions/);
    await expect(holdSeat(register, 0)).rejects.toMatchObject({ code: 'seat_hold_unavailable' });

    await holdSeat(register, 0);

    expect(backend.shop.listHolds(event)).toHaveLength(1);
  });
});

describe('DELETE /seats/:id/hold', () => {
  it('frees the seat here and in the shop', async () => {
    await holdSeat(register, 0);

    await releaseSeat(register, 0);

    expect([await getStates(otherRegister), backend.shop.listHolds(event)]).toEqual(['ffff', []]);
  });

  it('leaves the hold of another register', async () => {
    await holdSeat(otherRegister, 0);

    await releaseSeat(register, 0);

    expect(await getStates(register)).toBe('hfff');
  });

  it('frees the seat in the shop after an outage', async () => {
    await holdSeat(register, 0);
    backend.shop.setDown(true);
    await releaseSeat(register, 0);
    backend.shop.setDown(false);

    await sweepHolds(backend.context);

    expect(backend.shop.listHolds(event)).toEqual([]);
  });
});

describe('an order with seats', () => {
  it('turns its holds into a shop order, also for the last seats of the quota', async () => {
    await Promise.all([0, 1, 2, 3].map((seatIndex) => holdSeat(register, seatIndex)));
    await backend.organisation.syncCatalogue();

    await register.call(submitOrderEndpoint, { body: buildSeatOrder(0, 1, 2, 3) });

    expect(backend.shop.listSoldSeatGuids(event)).toHaveLength(4);
    expect(await getStates(otherRegister)).toBe('ssss');
  });

  it('is refused for a seat that another register holds', async () => {
    await holdSeat(otherRegister, 1);

    await expect(
      register.call(submitOrderEndpoint, { body: buildSeatOrder(0, 1) }),
    ).rejects.toMatchObject({
      code: 'seat_taken',
      details: { seatIds: [event.getSeatId(1)] },
    });
  });

  it('is refused for a seat at the price of another seat category', async () => {
    const { timeSlot, priceCategory } = event.item;
    const seatCategories = JSON.stringify({ Stalls: [], Balcony: [priceCategory.id] });
    await backend.database
      .updateTable('timeSlots')
      .set({ seatCategories })
      .where('id', '=', timeSlot.id)
      .execute();

    await expect(
      register.call(submitOrderEndpoint, { body: buildSeatOrder(0) }),
    ).rejects.toMatchObject({ code: 'seat_not_on_sale' });
  });

  it('is refused for a seat of a plan that the shop has edited since', async () => {
    await holdSeat(register, 3);
    backend.shop.replaceSeatingPlan(event.planId, createLayout(createGridZone(['fff'])));
    await backend.organisation.syncCatalogue();

    await expect(
      register.call(submitOrderEndpoint, { body: buildSeatOrder(3) }),
    ).rejects.toMatchObject({
      code: 'seat_plan_changed',
      details: { seatIds: [event.getSeatId(3)] },
    });
  });

  it('keeps its other holds when the shop has sold one seat', async () => {
    await holdSeat(register, 0);
    backend.shop.sellOnline({ ...event, seatGuids: ['Stalls-A2'] });

    await expect(
      register.call(submitOrderEndpoint, { body: buildSeatOrder(0, 1) }),
    ).rejects.toMatchObject({
      details: { seatIds: [event.getSeatId(1)] },
    });
    expect(await getStates(otherRegister)).toBe('hsff');
    expect(backend.shop.listHolds(event)).toHaveLength(1);
  });

  it('frees its seats for a new hold when it is aborted', async () => {
    const order = buildSeatOrder(0, 1);
    await holdSeat(register, 0);
    await register.call(submitOrderEndpoint, { body: order });
    await abortOrder(order);

    await holdSeat(register, 0);

    expect(await getStates(otherRegister)).toBe('hfff');
  });

  it('is booked and flagged when it is paid after its seat was sold again', async () => {
    const order = buildSeatOrder(0);
    await register.call(submitOrderEndpoint, { body: order });
    await abortOrder(order);
    await otherRegister.call(submitOrderEndpoint, { body: buildSeatOrder(0) });

    const result = await register.call(submitOrderEndpoint, {
      body: buildPaidOrder(register, order),
    });

    expect(result).toMatchObject({ flags: expect.arrayContaining(['seat_conflict']) });
  });
});
