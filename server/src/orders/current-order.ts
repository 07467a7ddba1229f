import type { OrderDetail, TicketDetail } from '@/domain/api/order-search';
import { hasTimeSlot } from '@/domain/order-detail';
import { syncCatalogueEvent } from '../catalogue/sync-catalogue';
import type { ServerContext } from '../context';
import { refreshOnlineOrder } from '../online-orders/import-orders';
import { getOrderDetail } from '../search/order-detail';
import { isShopError } from '../shop/errors';
import { waitForShopSync } from '../shop/wait-for-sync';

const EVENT_SYNC_TIMEOUT_MS = 3000;

/** An event that no register has open is read only every few minutes. */
async function syncOrderEvent(
  context: ServerContext,
  organisationId: string,
  onlineOrderId: string,
): Promise<void> {
  const { eventId } = await context.database
    .selectFrom('onlineOrders')
    .select('eventId')
    .where('id', '=', onlineOrderId)
    .executeTakeFirstOrThrow();
  const runSync = (): Promise<void> => syncCatalogueEvent(context, organisationId, eventId);
  await waitForShopSync(context, runSync, EVENT_SYNC_TIMEOUT_MS);
}

function isInCatalogue(ticket: TicketDetail): boolean {
  return hasTimeSlot(ticket) && ticket.priceCategoryName !== '';
}

/** Rereads an online order, because the shop can have cancelled it or replaced its codes. */
export async function getCurrentOrder(
  context: ServerContext,
  organisationId: string,
  orderId: string,
): Promise<OrderDetail> {
  const order = await getOrderDetail(context.database, organisationId, orderId);
  if (order.source !== 'online') return order;
  if (!order.tickets.every(isInCatalogue)) await syncOrderEvent(context, organisationId, orderId);
  try {
    await refreshOnlineOrder(context, organisationId, orderId);
  } catch (error) {
    if (!isShopError(error) || !error.isTransient) throw error;
    context.logger.warn({ err: error, orderId }, 'Printing an online order from its last import');
  }
  return getOrderDetail(context.database, organisationId, orderId);
}
