import { randomUUID } from 'node:crypto';
import { flushPersistedState } from '@/core/flush-persisted-state';
import { signInCashier } from '@/core/session/cashier-sign-in';
import type { ApiDevice } from '@/dev/backend/api-device';
import { type NodeStore, startNodeStore } from '@/dev/backend/node-store';
import { createMemoryStorage } from '@/dev/fakes/memory-storage';
import { buildOrder } from '@/dev/seed/orders';
import type { Endpoint } from '@/domain/api/endpoint';
import { ApiError } from '@/domain/api/errors';
import { type Cancellation, cancelOrderEndpoint } from '@/domain/api/order-cancellation';
import type { OrderDetail } from '@/domain/api/order-search';
import type { Api } from '@/services/api/api';
import {
  addTestEvent,
  getOrderDetail,
  sellOrder,
  startEmptyShopBackend,
  type TestEvent,
} from '@/tests/support/order-fixtures';
import type { TestBackend } from '@/tests/support/test-backend';
import { startTestStore } from '@/tests/support/test-store';
import { waitUntil } from '@/tests/support/wait-until';
import { cancelOrder } from './cancel-order';
import {
  payOutRefund,
  recoverCancellations,
  selectUnpaidCancellation,
} from './recover-cancellations';

let backend: TestBackend;
let device: ApiDevice;
let event: TestEvent;
let store: NodeStore;
let order: OrderDetail;
let cancellation: Cancellation;
/** Stands between the store and the server for cancellation requests. */
let interceptCancellation: (sendRequest: () => Promise<unknown>) => Promise<unknown>;

const call = ((endpoint: Endpoint, input, options) => {
  const sendRequest = () => backend.api.call(endpoint, input, options);
  return endpoint === cancelOrderEndpoint ? interceptCancellation(sendRequest) : sendRequest();
}) as Api['call'];

beforeAll(async () => {
  backend = await startEmptyShopBackend();
  device = await backend.organisation.signInDevice();
  event = await addTestEvent(backend);
});
afterAll(() => backend.stop());
beforeEach(async () => {
  backend.printer.clear();
  store = await startTestStore(backend, { overrides: { api: { call } } });
  order = await getOrderDetail(device, (await sellOrder(device, buildOrder(event, 2))).id);
  cancellation = { id: randomUUID(), reason: 'Ill' };
});
afterEach(() => store.stop());

const getPayOut = () => selectUnpaidCancellation(store.getState())?.payOut;

async function restartStore(): Promise<void> {
  await store.dispatch(flushPersistedState());
  const storage = createMemoryStorage(new Map(store.dependencies.storage.values));
  store.stop();
  store = await startNodeStore({ ...store.dependencies, storage });
  const { id, pin } = backend.organisation.cashiers.manager;
  await store.dispatch(signInCashier({ cashierId: id, pin }));
}

async function crashBeforeReply(): Promise<void> {
  await new Promise((resolveCommit) => {
    interceptCancellation = (sendRequest) =>
      new Promise(() => void sendRequest().then(resolveCommit));
    void store.dispatch(cancelOrder(order, cancellation));
  });
  await restartStore();
  await waitUntil(getPayOut);
}

async function failCancellation({ isCommitted }: { isCommitted: boolean }): Promise<void> {
  interceptCancellation = async (sendRequest) => {
    if (isCommitted) await sendRequest();
    throw new ApiError('timeout', 'No reply');
  };
  await expect(store.dispatch(cancelOrder(order, cancellation))).rejects.toThrow('No reply');
  await store.dispatch(recoverCancellations());
}

describe('after a crash before the reply', () => {
  beforeEach(crashBeforeReply);

  it('names the amount to hand back, and prints the receipt with the drawer shut', async () => {
    await waitUntil(() => backend.printer.getPrintouts().length === 1);

    expect(getPayOut()).toEqual({ orderNumber: order.number, method: 'cash', amountCents: 2500 });
    expect(backend.printer.getDrawerPulses()).toHaveLength(0);
  });

  it('opens the drawer once for a double tap', async () => {
    await Promise.all([1, 2].map(() => store.dispatch(payOutRefund(cancellation.id))));

    await waitUntil(() => backend.printer.getDrawerPulses().length > 0);
    expect(backend.printer.getDrawerPulses()).toHaveLength(1);
  });

  it('owes nothing after the pay-out and another restart', async () => {
    await store.dispatch(payOutRefund(cancellation.id));

    await restartStore();

    expect(store.getState().orders.interruptedCancellations).toEqual([]);
  });
});

it('owes the refund of a request whose reply was lost', async () => {
  await failCancellation({ isCommitted: true });

  expect(getPayOut()).toMatchObject({ amountCents: 2500 });
});

it('does not owe it a second time after a successful retry', async () => {
  await failCancellation({ isCommitted: true });
  interceptCancellation = (sendRequest) => sendRequest();

  await store.dispatch(cancelOrder(order, cancellation));

  expect(getPayOut()).toBeUndefined();
});

it('leaves the order paid if the request never arrived', async () => {
  await failCancellation({ isCommitted: false });

  expect(getPayOut()).toBeUndefined();
  expect((await getOrderDetail(device, order.id)).state).toBe('paid');
});
