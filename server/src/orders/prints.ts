/** Records reprints, and the first print of online tickets (will-call). */
import { ApiError } from '@/domain/api/errors';
import type { OrderDetail } from '@/domain/api/order-search';
import type { Reprint } from '@/domain/api/orders';
import { getPrintableTickets } from '@/domain/order-detail';
import type { ServerContext } from '../context';
import type { CashierPrincipal } from '../http/principal';
import { getCurrentOrder } from './current-order';
import { logPrintsInShop } from './shop-print-log';

function assertOwnTickets({ id, tickets }: OrderDetail, ticketIds: readonly string[]): void {
  const ownIds = new Set(tickets.map((ticket) => ticket.id));
  if (ticketIds.length === 0 || !ticketIds.every((ticketId) => ownIds.has(ticketId))) {
    throw new ApiError('invalid_request', `ticketIds must name tickets of order ${id}`);
  }
}

function assertPrintable(order: OrderDetail, ticketIds: readonly string[]): void {
  const printableIds = new Set(getPrintableTickets(order).map(({ id }) => id));
  const ticket = order.tickets.find(({ id }) => ticketIds.includes(id) && !printableIds.has(id));
  if (!ticket) return;
  throw ticket.state === 'cancelled'
    ? new ApiError('ticket_cancelled', `Ticket ${ticket.id} is cancelled`)
    : new ApiError(
        'order_not_printable',
        `Ticket ${ticket.id} is ${ticket.state} in an order that is ${order.state}`,
      );
}

export async function recordReprint(
  context: ServerContext,
  { organisationId, cashier }: CashierPrincipal,
  orderId: string,
  { isAlreadyPrinted, ...reprint }: Reprint,
): Promise<void> {
  const order = await getCurrentOrder(context, organisationId, orderId);
  const isReceipt = reprint.document === 'receipt';
  if (isReceipt && !order.sale) {
    throw new ApiError('order_not_printable', `Online order ${orderId} has no receipt`);
  }
  const ticketIds = isReceipt ? [] : reprint.ticketIds;
  if (!isReceipt) assertOwnTickets(order, ticketIds);
  if (!isAlreadyPrinted) assertPrintable(order, ticketIds);
  await context.database
    .insertInto('reprints')
    .values({ ...reprint, ticketIds, organisationId, orderId, cashierId: cashier.id })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
  if (order.source === 'online') logPrintsInShop(context, organisationId, ticketIds);
}

/** Of two registers that collect one ticket at once, one is refused and has to reprint it. */
export async function recordPickup(
  context: ServerContext,
  { organisationId, cashier }: CashierPrincipal,
  orderId: string,
  { id: pickupId, ticketIds }: { id: string; ticketIds: string[] },
): Promise<void> {
  const order = await getCurrentOrder(context, organisationId, orderId);
  assertOwnTickets(order, ticketIds);
  assertPrintable(order, ticketIds);
  const collectedError = new ApiError(
    'ticket_already_collected',
    `A ticket of order ${orderId} has been printed before`,
  );
  if (order.source !== 'online') throw collectedError;

  // Rows are written in key order to prevent deadlocks.
  const pickups = [...new Set(ticketIds)]
    .sort()
    .map((ticketId) => ({ ticketId, pickupId, cashierId: cashier.id }));
  await context.database.transaction().execute(async (transaction) => {
    const { numInsertedOrUpdatedRows } = await transaction
      .insertInto('ticketPickups')
      .values(pickups)
      .onConflict((conflict) =>
        conflict
          .column('ticketId')
          .doUpdateSet({ pickupId })
          .where('ticketPickups.pickupId', '=', pickupId),
      )
      .executeTakeFirstOrThrow();
    if (Number(numInsertedOrUpdatedRows) < pickups.length) throw collectedError;
  });
  logPrintsInShop(context, organisationId, ticketIds);
}
