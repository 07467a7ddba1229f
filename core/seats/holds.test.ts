import { randomUUID } from 'node:crypto';
import { clearCart } from '@/core/cart/edit-cart';
import { refreshCatalogue } from '@/core/catalogue/poll';
import { payCash } from '@/core/checkout/commit-payment';
import { openOrder } from '@/core/checkout/open-order';
import { selectHasOpenOrder } from '@/core/checkout/selectors';
import { connectionLost } from '@/core/connection/slice';
import { addSeatedEvent, resetShop } from '@/dev/seed/seated-event';
import { findCatalogueItem } from '@/dev/seed/orders';
import { createGridZone, createLayout } from '@/tests/support/seat-layouts';
import { startTestBackend, type TestBackend } from '@/tests/support/test-backend';
import { startTestStore } from '@/tests/support/test-store';
import { waitUntil } from '@/tests/support/wait-until';
import { removeExpiredSeats, waitForSeatHolds } from './holds';
import { pollSeats } from './poll';
import { type SeatRefusal, toggleSeat } from './select-seats';
import {
  selectCartSeatLines,
  selectPreparedPlan,
  selectSeatNotice,
  selectSlotSeats,
} from './selectors';
import { seatPlanClosed, seatPlanOpened } from './slice';

const MINUTE_MS = 60_000;

let backend: TestBackend;
let store: Awaited<ReturnType<typeof startTestStore>>;
let slot: { eventSlug: string; planId: number };
let timeSlotId: string;
let elapsedMs: number;

beforeAll(async () => {
  backend = await startTestBackend();
});

beforeEach(async () => {
  const eventTitle = randomUUID();
  resetShop(backend.shop);
  slot = addSeatedEvent(backend.shop, eventTitle, createLayout(createGridZone(['ffff'])));
  const catalogue = await backend.organisation.syncCatalogue();
  timeSlotId = findCatalogueItem(catalogue, { eventTitle, categoryName: 'Stalls · Adult' }).timeSlot
    .id;
  elapsedMs = 0;
  store = await startTestStore(backend, {
    overrides: { getDeviceTime: () => Date.now() + elapsedMs },
  });
  await store.dispatch(refreshCatalogue());
  store.dispatch(seatPlanOpened(timeSlotId));
  await waitUntil(() => selectSlotSeats(store.getState(), timeSlotId));
});

afterEach(() => store.stop());
afterAll(() => backend.stop());

function tapSeat(seatNumber: number): SeatRefusal | null {
  const seat = selectPreparedPlan(store.getState(), timeSlotId)?.seats[seatNumber - 1];
  if (!seat) throw new Error(`The plan has no seatNumber ${seatNumber}`);
  return store.dispatch(toggleSeat(timeSlotId, seat));
}

async function holdSeats(...seatNumbers: number[]): Promise<void> {
  seatNumbers.forEach(tapSeat);
  await store.dispatch(waitForSeatHolds());
}

function listCartSeats(): string[] {
  return selectCartSeatLines(store.getState()).map(({ seat }) => seat.label);
}

function listShopHolds(): unknown[] {
  return backend.shop
    .listHolds(slot)
    .map(({ seat }) => seat?.seat_guid)
    .sort();
}

describe('a tap on a seat', () => {
  it('puts it into the cart before the server has answered', () => {
    tapSeat(2);

    expect(selectCartSeatLines(store.getState())).toMatchObject([
      { seat: { label: 'Row A · Seat 2', holdExpiresAt: null }, offer: { priceCents: 4200 } },
    ]);
  });

  it('ends with one hold after add, remove and add in quick succession', async () => {
    await holdSeats(1, 1, 1);

    expect(listShopHolds()).toEqual(['Stalls-A1']);
  });

  it('leaves no hold when the seat is removed before the server has answered', async () => {
    backend.shop.clearRequests();

    await holdSeats(1, 1);

    await waitUntil(
      () =>
        backend.shop.listRequests().some((line) => line.startsWith('DELETE')) &&
        listShopHolds().length === 0,
    );
    expect(listCartSeats()).toEqual([]);
  });

  it('is refused while offline', () => {
    store.dispatch(connectionLost());

    expect(tapSeat(1)).toEqual({ reason: 'offline' });
  });

  it('is undone with the reason while the shop is unreachable', async () => {
    backend.shop.setDown(true);

    await holdSeats(1);

    expect(listCartSeats()).toEqual([]);
    expect(selectSeatNotice(store.getState())).toMatchObject({
      kind: 'failed',
      failure: { code: 'seat_hold_unavailable' },
    });
  });
});

describe('the holds of a cart', () => {
  it('are released when it is cleared', async () => {
    await holdSeats(1, 2);

    store.dispatch(clearCart());

    expect(await waitUntil(() => listShopHolds().length === 0)).toBe(true);
  });

  it('are awaited by a payment that follows the tap at once', async () => {
    tapSeat(1);

    await store.dispatch(payCash(5000));

    expect(backend.shop.listSoldSeatGuids(slot)).toEqual(['Stalls-A1']);
    expect(selectSlotSeats(store.getState(), timeSlotId)?.states).toBe('sfff');
  });

  it('stop a payment when one of them fails meanwhile', async () => {
    backend.shop.sellOnline({ ...slot, seatGuids: ['Stalls-A2'] });
    [1, 2].forEach(tapSeat);

    const sale = await store.dispatch(payCash(10_000));

    expect([sale, listCartSeats()]).toEqual([null, ['Row A · Seat 1']]);
  });

  it('are placed again when an edit aborts the open order', async () => {
    await holdSeats(1, 2);
    await store.dispatch(openOrder('cash'));

    await holdSeats(3);

    expect(listShopHolds()).toEqual(['Stalls-A1', 'Stalls-A2', 'Stalls-A3']);
    expect(backend.shop.listSoldSeatGuids(slot)).toEqual([]);
  });

  it('do not expire while an order is open', async () => {
    await holdSeats(1);
    await store.dispatch(openOrder('cash'));
    elapsedMs = 11 * MINUTE_MS;

    await store.dispatch(removeExpiredSeats());

    expect([selectHasOpenOrder(store.getState()), listCartSeats()]).toEqual([
      true,
      ['Row A · Seat 1'],
    ]);
  });
});

describe('after an edit of the plan in the shop', () => {
  async function editPlan(): Promise<void> {
    backend.shop.replaceSeatingPlan(slot.planId, createLayout(createGridZone(['fffff'])));
    await backend.organisation.syncCatalogue();
  }

  it('the next poll removes the seats from the cart and says why', async () => {
    await holdSeats(1);
    await editPlan();

    await store.dispatch(pollSeats(new AbortController().signal));

    expect(listCartSeats()).toEqual([]);
    expect(selectSeatNotice(store.getState())).toMatchObject({
      failure: { code: 'seat_plan_changed' },
      seatLabels: ['Row A · Seat 1'],
    });
  });

  it('a payment is refused and the seats leave the cart', async () => {
    await holdSeats(1);
    store.dispatch(seatPlanClosed());
    await editPlan();

    const sale = await store.dispatch(payCash(5000));

    expect([sale, listCartSeats()]).toEqual([null, []]);
  });
});

describe('pollSeats', () => {
  it('leaves the state untouched when nothing has changed', async () => {
    const { seats } = store.getState();

    await store.dispatch(pollSeats(new AbortController().signal));

    expect(store.getState().seats).toBe(seats);
  });
});
