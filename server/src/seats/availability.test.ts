import { randomUUID } from 'node:crypto';
import { request } from 'undici';
import type { ApiDevice } from '@/dev/backend/api-device';
import { createArenaLayout } from '@/dev/seed/arena-layout';
import { resetShop, type SeatedEvent, seedSeatedEvent } from '@/dev/seed/seated-event';
import { holdSeatEndpoint, seatAvailabilityEndpoint, seatPlanEndpoint } from '@/domain/api/seats';
import { createGridZone, createLayout } from '@/tests/support/seat-layouts';
import { startTestBackend, type TestBackend } from '@/tests/support/test-backend';
import { applyShopSeatChanges } from './shop-seat-states';

let backend: TestBackend;
let register: ApiDevice;
let event: SeatedEvent;

beforeAll(async () => {
  backend = await startTestBackend();
  register = await backend.organisation.signInDevice();
});

afterAll(() => backend.stop());

function pollSeats(since?: string) {
  return register.call(seatAvailabilityEndpoint, {
    params: { id: event.item.timeSlot.id },
    query: { since },
  });
}

/** Makes the sync with the shop due, blocked seats included, and polls. */
async function pollWithSync() {
  await backend.database.deleteFrom('seatSyncs').execute();
  return pollSeats();
}

describe('GET /time-slots/:id/seats', () => {
  beforeEach(async () => {
    resetShop(backend.shop);
    event = await seedSeatedEvent(
      backend,
      register,
      randomUUID(),
      createLayout(createGridZone(['ffff'])),
    );
  });

  it('shows what is sold, held and blocked in the shop', async () => {
    backend.shop.sellOnline({ ...event, seatGuids: ['Stalls-A1'] });
    backend.shop.holdOnline({ ...event, seatGuids: ['Stalls-A2'] });
    backend.shop.setSeatBlocked(event, 'Stalls-A3', true);

    expect((await pollWithSync()).availability?.states).toBe('shbf');
  });

  it('frees seats that are no longer taken in the shop', async () => {
    backend.shop.holdOnline({ ...event, seatGuids: ['Stalls-A2'] });
    backend.shop.setSeatBlocked(event, 'Stalls-A3', true);
    await pollWithSync();
    backend.shop.expireHolds();
    backend.shop.setSeatBlocked(event, 'Stalls-A3', false);

    expect((await pollWithSync()).availability?.states).toBe('ffff');
  });

  it('does not report the own cart position as an online hold', async () => {
    const body = { priceCategoryId: event.item.priceCategory.id };
    await register.call(holdSeatEndpoint, { params: { id: event.getSeatId(0) }, body });

    expect((await pollWithSync()).availability?.states).toBe('ffff');
  });

  it('does not ask the shop again before the sync is due', async () => {
    backend.shop.clearRequests();

    await pollSeats();

    expect(backend.shop.listRequests().filter((line) => line.includes('/seats/'))).toEqual([]);
  });

  it('answers with the last known states while the shop is unreachable', async () => {
    backend.shop.sellOnline({ ...event, seatGuids: ['Stalls-A1'] });
    await pollWithSync();
    backend.shop.setDown(true);

    expect(await pollWithSync()).toMatchObject({
      isShopInSync: false,
      availability: { states: 'sfff' },
    });
  });

  it('keeps the state of a seat when an edit of the plan changes its index', async () => {
    backend.shop.sellOnline({ ...event, seatGuids: ['Stalls-A1'] });
    await pollWithSync();
    backend.shop.replaceSeatingPlan(
      event.planId,
      createLayout(createGridZone(['ff'], 'Pit'), createGridZone(['ffff'])),
    );
    await backend.organisation.syncCatalogue();

    expect((await pollSeats()).availability?.states).toBe('ffsfff');
  });

  it('returns 404 for an unknown time slot', async () => {
    const input = { params: { id: randomUUID() }, query: {} };

    await expect(register.call(seatAvailabilityEndpoint, input)).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe('a plan of 20,000 seats with a third sold', () => {
  async function countReplyBytes(path: string): Promise<number> {
    const headers = { authorization: `Bearer ${register.token}`, 'accept-encoding': 'gzip' };
    const { statusCode, body } = await request(backend.serverUrl + path, { headers });
    expect(statusCode).toBe(200);
    return (await body.arrayBuffer()).byteLength;
  }

  beforeAll(async () => {
    resetShop(backend.shop);
    const layout = createArenaLayout(20_000);
    event = await seedSeatedEvent(backend, register, 'Arena', layout);
    // The guids are hashes, so their first digit scatters the sold seats.
    const soldSeats = layout.zones
      .flatMap((zone) => zone.rows.flatMap((row) => row.seats))
      .filter((seat) => seat.seat_guid < '5')
      .map((seat) => ({
        timeSlotId: event.item.timeSlot.id,
        seatGuid: seat.seat_guid,
        state: 'sold' as const,
      }));
    await applyShopSeatChanges(backend.database, soldSeats);
    await backend.database
      .updateTable('seatSyncs')
      .set({ dueAt: new Date(Date.now() + 3_600_000) })
      .execute();
  });

  it('arrives whole', async () => {
    const version = (await pollSeats()).availability?.planVersion ?? '';

    expect((await register.call(seatPlanEndpoint, { params: { version } })).seats.x).toHaveLength(
      20_000,
    );
  });

  it('loads in at most 300 KB compressed', async () => {
    const version = (await pollSeats()).availability?.planVersion;

    const stateBytes = await countReplyBytes(`/time-slots/${event.item.timeSlot.id}/seats`);
    const planBytes = await countReplyBytes(`/seat-plans/${version}`);

    expect(stateBytes + planBytes).toBeLessThanOrEqual(300_000);
  });

  it('answers an unchanged poll in at most 1 KB', async () => {
    const revision = (await pollSeats()).availability?.revision;

    const byteCount = await countReplyBytes(
      `/time-slots/${event.item.timeSlot.id}/seats?since=${revision}`,
    );

    expect(byteCount).toBeLessThanOrEqual(1000);
  });
});
