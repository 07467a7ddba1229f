import { randomUUID } from 'node:crypto';
import type { ApiDevice } from '@/dev/backend/api-device';
import { startBackend } from '@/dev/backend/backend';
import { seedOrganisation } from '@/dev/seed/organisation';
import { buildPaidOrder, type CatalogueItem, findCatalogueItem } from '@/dev/seed/orders';
import type { OrderRecord } from '@/dev/simulators/shop/records';
import type { OnlineSale } from '@/dev/simulators/shop/sale-controls';
import { type Order, type PaidOrder, type Payment, submitOrderEndpoint } from '@/domain/api/orders';
import { getOrderEndpoint, searchOrdersEndpoint } from '@/domain/api/order-search';
import { seatAvailabilityEndpoint } from '@/domain/api/seats';
import { createSeatId } from '@/domain/seating/seat-id';
import { importOrders } from '@/server/src/online-orders/import-orders';
import { createGridZone, createLayout } from './seat-layouts';
import type { TestBackend } from './test-backend';
import { waitUntil } from './wait-until';

export const TERMINAL_PAYMENT = {
  method: 'card_terminal',
  cardType: 'debit',
  terminal: {
    terminalId: '52500001',
    receiptNumber: '0042',
    traceNumber: '000123',
    authorisationCode: null,
    cardName: 'girocard',
    cardLastDigits: '4711',
  },
} as const;

export interface TestEvent extends CatalogueItem {
  eventSlug: string;
}

/** Like `startTestBackend`, with a shop that has no events, which keeps each catalogue sync short. */
export async function startEmptyShopBackend(): Promise<TestBackend> {
  const backend = await startBackend();
  backend.shop.listEvents().forEach(({ slug }) => backend.shop.deleteEvent(slug));
  return { ...backend, organisation: await seedOrganisation(backend) };
}

/** Adds an event of its own to the shop, so that a test does not share capacity with another. */
export async function addTestEvent(
  { shop, organisation }: TestBackend,
  { capacity = 100, price = '12.50', isSeated = false } = {},
): Promise<TestEvent> {
  const eventSlug = `event-${randomUUID()}`;
  const startsAt = new Date(Date.now() + 3_600_000).toISOString();
  shop.addEvent({ slug: eventSlug, name: { en: eventSlug }, date_from: startsAt });
  const item = shop.addItem(eventSlug, {
    name: { en: 'Adult' },
    default_price: price,
    vatRatePercent: 7,
  });
  shop.addQuota(eventSlug, { size: capacity });
  if (isSeated) {
    const layout = createLayout(createGridZone(['aaaa']));
    shop.updateEvent(eventSlug, {
      seating_plan: shop.addSeatingPlan(layout),
      seat_category_mapping: Object.fromEntries(
        layout.categories.map(({ name }) => [name, item.id]),
      ),
    });
  }
  const catalogue = await organisation.syncCatalogue();
  return { ...findCatalogueItem(catalogue, { eventTitle: eventSlug }), eventSlug };
}

export async function getFirstSeatId(device: ApiDevice, { timeSlot }: TestEvent): Promise<string> {
  const input = { params: { id: timeSlot.id }, query: {} };
  const { availability } = await device.call(seatAvailabilityEndpoint, input);
  return createSeatId({
    timeSlotId: timeSlot.id,
    planVersion: availability!.planVersion,
    seatIndex: 0,
  });
}

export function submitOrder(device: ApiDevice, order: Order | PaidOrder) {
  return device.call(submitOrderEndpoint, { body: order });
}

export function buildAbortInput(device: ApiDevice, { id, startedAt }: Order) {
  const body = { id: randomUUID(), origin: device.createOrigin(), startedAt, abortedAt: startedAt };
  return { params: { id }, body };
}

/** Opens and pays `order`. */
export async function sellOrder(device: ApiDevice, order: Order, payment?: Payment) {
  await submitOrder(device, order);
  const paidOrder = buildPaidOrder(device, order, payment);
  const { number } = await submitOrder(device, paidOrder);
  return { ...paidOrder, number: number! };
}

export async function findOrders(device: ApiDevice, q: string) {
  return (await device.call(searchOrdersEndpoint, { query: { q } })).orders;
}

export function getOrderDetail(device: ApiDevice, id: string) {
  return device.call(getOrderEndpoint, { params: { id }, query: {} });
}

/** Resolves to the online order as `device` finds it after the import. */
export async function sellOnline(backend: TestBackend, device: ApiDevice, sale: OnlineSale) {
  const { code } = backend.shop.sellOnline(sale);
  await importOrders(backend.context, backend.organisation.id);
  const [order] = await findOrders(device, code);
  return getOrderDetail(device, order!.id);
}

export function listShopOrders({ shop }: TestBackend, { id }: Order): OrderRecord[] {
  return shop.listOrders().filter((order) => order.api_meta.foyer_order_id === id);
}

/** Resolves to the order's shop orders once no work is left for it. */
export async function waitForShopOrders(
  backend: TestBackend,
  order: Order,
): Promise<OrderRecord[]> {
  await waitUntil(() =>
    backend.database
      .selectFrom('shopOrders')
      .select('orderId')
      .where('orderId', '=', order.id)
      .where('nextAttemptAt', 'is', null)
      .executeTakeFirst(),
  );
  return listShopOrders(backend, order);
}

export async function getAvailableCount(backend: TestBackend, { timeSlot }: TestEvent) {
  const { quotas } = await backend.organisation.syncCatalogue();
  return quotas.find(({ timeSlotId }) => timeSlotId === timeSlot.id)?.availableCount;
}

export function listFiscalRecords({ database }: TestBackend, { registerId }: ApiDevice) {
  return database
    .selectFrom('fiscalRecords')
    .select(['type', 'totalCents', 'balanceAfterCents'])
    .where('registerId', '=', registerId)
    .where('bonId', 'is not', null)
    .orderBy('bonId')
    .execute();
}
