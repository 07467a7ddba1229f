import { randomUUID } from 'node:crypto';
import { callApi } from '@/core/api/call-api';
import { refundOnTerminal } from '@/core/card/refund-on-terminal';
import { pairTerminal } from '@/core/card/settings';
import { setHolders } from '@/core/cart/edit-cart';
import { selectCartLines } from '@/core/cart/selectors';
import { recordOpeningFloat } from '@/core/cash-book/movements';
import { payCash } from '@/core/checkout/commit-payment';
import { selectIsOnline } from '@/core/connection/selectors';
import { healthCheckRequested } from '@/core/connection/slice';
import { selectWaitingCount } from '@/core/outbox/selectors';
import { loadPrinters } from '@/core/printing/printers';
import { selectFailedJobCount } from '@/core/printing/selectors';
import { fillCart } from '@/dev/seed/cart';
import { buildOrder, findCatalogueItem } from '@/dev/seed/orders';
import { EVENT_SLUGS } from '@/dev/simulators/shop';
import {
  eraseBuyerDataEndpoint,
  getOrderEndpoint,
  searchOrdersEndpoint,
} from '@/domain/api/order-search';
import { importOrders } from '@/server/src/online-orders/import-orders';
import { sellOrder, TERMINAL_PAYMENT } from '@/tests/support/order-fixtures';
import { startTestBackend, type TestBackend } from '@/tests/support/test-backend';
import { startTestStore } from '@/tests/support/test-store';
import { waitUntil } from '@/tests/support/wait-until';
import { cancelOrder } from './cancel-order';
import { filterLocalOrders, selectLocalOrders } from './local-orders';
import { printOrder } from './print-order';

let backend: TestBackend;
let store: Awaited<ReturnType<typeof startTestStore>>;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.stop());
beforeEach(async () => {
  backend.gateway.setNetworkState('connected');
  await backend.printer.setFault(null);
  backend.printer.clear();
  store = await startTestStore(backend);
  await store.dispatch(loadPrinters());
  await store.dispatch(recordOpeningFloat(10_000));
});
afterEach(() => store.stop());

function getOrder(id: string) {
  return store.dispatch(callApi(getOrderEndpoint, { params: { id }, query: {} }));
}

async function waitForPrintouts(count: number) {
  await waitUntil(() => backend.printer.getPrintouts().length >= count);
  return backend.printer.getPrintouts();
}

async function fillCartFor(name: string | null) {
  await fillCart(store, 1);
  const [line] = selectCartLines(store.getState());
  store.dispatch(setHolders({ [line!.id]: [{ name, email: null }] }));
}

/** Sells one ticket, and clears the printer once the ticket and the receipt are out. */
async function sellTicket(holderName: string | null = null) {
  await fillCartFor(holderName);
  const sale = await store.dispatch(payCash(1250));
  await waitForPrintouts(2);
  await waitUntil(() => selectWaitingCount(store.getState()) === 0);
  backend.printer.clear();
  return getOrder(sale!.order.id);
}

async function setOnline(isOnline: boolean) {
  backend.gateway.setNetworkState(isOnline ? 'connected' : 'refused');
  store.dispatch(healthCheckRequested());
  await waitUntil(() => selectIsOnline(store.getState()) === isOnline);
}

function printTickets({ id, tickets }, options = {}) {
  const ticketIds = tickets.map((ticket) => ticket.id);
  return store.dispatch(
    printOrder({
      id: randomUUID(),
      orderId: id,
      document: 'ticket',
      ticketIds,
      isReprint: true,
      ...options,
    }),
  );
}

it('reprints a recent sale offline and counts it after reconnecting', async () => {
  const order = await sellTicket();
  await setOnline(false);

  await printTickets(order);

  expect(await waitForPrintouts(1)).toMatchObject([{ qrCodes: [order.tickets[0]!.code] }]);
  await setOnline(true);
  await waitUntil(() => selectWaitingCount(store.getState()) === 0);
  expect((await getOrder(order.id)).tickets).toMatchObject([{ printCount: 1 }]);
});

it('refuses an offline reprint of a ticket whose name it has dropped', async () => {
  const order = await sellTicket('Anna Berg');
  await setOnline(false);

  await expect(printTickets(order)).rejects.toMatchObject({ code: 'holder_name_unavailable' });
});

it('reprints a ticket of an unsynced sale with its name', async () => {
  await fillCartFor('Anna Berg');
  await setOnline(false);
  const sale = await store.dispatch(payCash(1250));
  await waitForPrintouts(2);

  await printTickets(sale!.order);

  expect((await waitForPrintouts(3))[2]!.text).toContain('Anna Berg');
});

it("finds an unsynced sale offline by its holder's name", async () => {
  await fillCartFor('Jürgen Müller');
  await setOnline(false);
  const sale = await store.dispatch(payCash(1250));
  await waitForPrintouts(2);

  const orders = filterLocalOrders(selectLocalOrders(store.getState()), 'mueller j');

  expect(orders).toMatchObject([{ id: sale!.order.id }]);
});

it('drops an unprinted ticket whose buyer data another device has erased', async () => {
  await fillCartFor('Anna Berg');
  await backend.printer.setFault('paper_out');
  const sale = await store.dispatch(payCash(1250));
  await waitUntil(() => selectFailedJobCount(store.getState()) === 2);
  const otherDevice = await backend.organisation.signInDevice();
  await otherDevice.call(eraseBuyerDataEndpoint, { params: { id: sale!.order.id } });

  await setOnline(false);
  await setOnline(true);

  await waitUntil(() => selectFailedJobCount(store.getState()) === 1);
  expect([...store.dependencies.storage.values.values()].join()).not.toContain('Anna Berg');
});

it('finds a recent sale offline by its number without zeros', async () => {
  const { id, number } = await sellTicket();
  await setOnline(false);

  const orders = filterLocalOrders(selectLocalOrders(store.getState()), number.replace(/-0+/, ' '));

  expect(orders).toMatchObject([{ id }]);
});

it('does not reprint offline a ticket that this device has cancelled', async () => {
  const order = await sellTicket();
  await store.dispatch(cancelOrder(order, { id: randomUUID(), reason: 'Ill' }));
  await waitForPrintouts(1);
  await setOnline(false);

  await expect(printTickets(order)).rejects.toMatchObject({ code: 'network_error' });
});

it('reprints the receipt with its signature and without opening the drawer', async () => {
  const { id, sale } = await sellTicket();

  await store.dispatch(printOrder({ id: randomUUID(), orderId: id, document: 'receipt' }));

  const [receipt] = await waitForPrintouts(1);
  expect(receipt!.text).toContain('Reprint');
  expect(sale!.fiscalResult).toMatchObject({ state: 'signed', qrPayload: receipt!.qrCodes[0] });
  expect(backend.printer.getDrawerPulses()).toEqual([]);
});

it('prints a ticket in the plastic card layout', async () => {
  const order = await sellTicket();

  await printTickets(order, { document: 'plastic_card' });

  const [card] = await waitForPrintouts(1);
  expect(card!.qrCodes).toEqual([order.tickets[0]!.code]);
  expect(card!.text).not.toContain('12.50');
});

it('prints a will-call ticket without "Reprint"', async () => {
  const { code, positions } = backend.shop.sellOnline({ eventSlug: EVENT_SLUGS.concert });
  await importOrders(backend.context, backend.organisation.id);
  const { orders } = await store.dispatch(callApi(searchOrdersEndpoint, { query: { q: code } }));

  await printTickets(await getOrder(orders[0]!.id), { isReprint: false });

  const [ticket] = await waitForPrintouts(1);
  expect(ticket!.qrCodes).toEqual([positions[0]!.secret]);
  expect(ticket!.text).not.toContain('Reprint');
});

it('prints the cancellation receipt once the terminal has refunded', async () => {
  const item = findCatalogueItem(await backend.organisation.syncCatalogue());
  const otherDevice = await backend.organisation.signInDevice();
  const { id } = await sellOrder(otherDevice, buildOrder(item, 2), TERMINAL_PAYMENT);
  await store.dispatch(pairTerminal(backend.cardTerminal.settings));
  const reversal = await store.dispatch(
    cancelOrder(await getOrder(id), { id: randomUUID(), reason: 'Ill' }),
  );

  await store.dispatch(refundOnTerminal(reversal.id));

  await waitUntil(() =>
    backend.printer.getPrintouts().some(({ text }) => text.includes(reversal.number)),
  );
  expect(backend.cardTerminal.getChargedCents()).toBe(-2500);
  expect((await getOrder(id)).sale?.reversals).toMatchObject([{ isRefundDue: false }]);
  expect(backend.printer.getDrawerPulses()).toEqual([]);
});
