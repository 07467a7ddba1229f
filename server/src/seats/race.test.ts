import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { type ApiDevice, signInApiDevice } from '@/dev/backend/api-device';
import { type ServerProcess, startServerProcess } from '@/dev/backend/server-process';
import { buildOrder, buildPaidOrder } from '@/dev/seed/orders';
import { type SeatedEvent, seedSeatedEvent } from '@/dev/seed/seated-event';
import { toApiFailure } from '@/domain/api/errors';
import { submitOrderEndpoint } from '@/domain/api/orders';
import { holdSeatEndpoint } from '@/domain/api/seats';
import { convertLayout } from '@/domain/seating/convert-layout';
import { createHttpApi } from '@/services/api/http-api';
import { createGridZone, createLayout } from '@/tests/support/seat-layouts';
import { startTestBackend, type TestBackend } from '@/tests/support/test-backend';
import { waitUntil } from '@/tests/support/wait-until';

const REGISTER_COUNT = 20;
const ONLINE_DELAY_PER_SEAT_MS = 5;
const TIMEOUT_MS = 180_000;

const layout = createLayout(createGridZone(Array(10).fill('ffffffffff')));
const { seatGuids } = convertLayout(layout);

interface Sale {
  seatGuid: string | undefined;
  ticketCode: string | undefined;
  channel: 'register' | 'online';
}

let backend: TestBackend;
let servers: ServerProcess[] = [];
let event: SeatedEvent;
const sales: Sale[] = [];

function shuffleSeatIndexes(seed: number): number[] {
  const indexes = seatGuids.map((_, index) => index);
  return fc
    .sample(fc.shuffledSubarray(indexes, { minLength: indexes.length }), { seed, numRuns: 1 })
    .flat();
}

/** Without `usesHold` the order alone has to win the seat, as after an expired hold. */
async function sellOnRegister(
  device: ApiDevice,
  seatIndex: number,
  usesHold: boolean,
): Promise<void> {
  const seatId = event.getSeatId(seatIndex);
  const seatGuid = seatGuids[seatIndex];
  const order = buildOrder(event.item, [{ seatId, seatLabel: seatGuid }]);
  const body = { priceCategoryId: event.item.priceCategory.id };
  try {
    if (usesHold) await device.call(holdSeatEndpoint, { params: { id: seatId }, body });
    await device.call(submitOrderEndpoint, { body: order });
  } catch (error) {
    if (toApiFailure(error).status === 409) return;
    throw error;
  }
  await device.call(submitOrderEndpoint, { body: buildPaidOrder(device, order) });
  sales.push({ seatGuid, ticketCode: order.tickets[0]?.code, channel: 'register' });
}

/** The delay differs by seat, so that buyers arrive before, during and after a register's sale. */
async function buyOnline(seatIndex: number): Promise<void> {
  await sleep(seatIndex * ONLINE_DELAY_PER_SEAT_MS);
  const seatGuid = seatGuids[seatIndex] ?? '';
  const seat = backend.shop.listSeats(event).find(({ seat_guid }) => seat_guid === seatGuid);
  if (seat?.orderposition || seat?.cartposition) return;
  const { positions } = backend.shop.sellOnline({ ...event, seatGuids: [seatGuid] });
  sales.push({ seatGuid, ticketCode: positions[0]?.secret, channel: 'online' });
}

/** Four registers at a time, two on each server, try the same seat; every third has a buyer too. */
async function tryEverySeat(device: ApiDevice, deviceIndex: number): Promise<void> {
  const purchases: Promise<void>[] = [];
  for (const seatIndex of shuffleSeatIndexes(Math.floor(deviceIndex / 4))) {
    if (seatIndex % 3 === 0) purchases.push(buyOnline(seatIndex));
    await sellOnRegister(device, seatIndex, deviceIndex % 4 < 3);
  }
  await Promise.all(purchases);
}

beforeAll(async () => {
  backend = await startTestBackend();
  const { login, cashiers, addRegister, signInDevice } = backend.organisation;
  event = await seedSeatedEvent(backend, await signInDevice(), 'Race', layout);
  const registerIds: string[] = [];
  while (registerIds.length < REGISTER_COUNT) registerIds.push((await addRegister()).id);
  await backend.stopServer();
  servers = await Promise.all([
    startServerProcess(backend.settings),
    startServerProcess(backend.settings),
  ]);

  const devices: ApiDevice[] = [];
  for (const [index, registerId] of registerIds.entries()) {
    const api = createHttpApi(servers[index % 2]?.url ?? '');
    devices.push(await signInApiDevice(api, { login, cashier: cashiers.manager, registerId }));
  }
  await Promise.all(devices.map(tryEverySeat));
}, TIMEOUT_MS);

afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await backend.stop();
});

describe('20 registers on two server processes and online buyers racing for 100 seats', () => {
  it('sell through both channels', () => {
    expect(new Set(sales.map((sale) => sale.channel))).toEqual(new Set(['register', 'online']));
  });

  it('sell each seat exactly once', () => {
    expect(sales.map((sale) => sale.seatGuid).sort()).toEqual([...seatGuids].sort());
  });

  it('leave the shop with exactly the sold tickets, paid and on their seats', async () => {
    await waitUntil(() => backend.shop.listOrders().every((order) => order.status !== 'n'));

    const shopTickets = backend.shop
      .listOrders()
      .filter((order) => order.status === 'p')
      .flatMap((order) =>
        order.positions.map(({ seat, secret }) => `${seat?.seat_guid} ${secret}`),
      );

    expect(shopTickets.sort()).toEqual(
      sales.map(({ seatGuid, ticketCode }) => `${seatGuid} ${ticketCode}`).sort(),
    );
  });
});
