import { createCartPosition, deleteCartPosition } from './carts';
import * as changes from './change-order';
import { createOrder } from './create-order';
import { paginateItems, readTimeParameter, type ShopRequest, type ShopRoute } from './http';
import type { OrderRecord } from './records';
import { redeemTicket } from './redeem';
import { type EventState, getEvent, requireRecord, type ShopState, type Ticket } from './state';

function serializeOrder(order: OrderRecord, request: ShopRequest): OrderRecord {
  if (request.query.include_canceled_positions === 'true') return order;
  return { ...order, positions: changes.listActivePositions(order) };
}

/** Ordered by creation, not by modification. */
function listModifiedOrders({ orderChanges }: ShopState, modifiedSinceMs: number): OrderRecord[] {
  const startIndex =
    orderChanges.findLastIndex(({ modifiedAtMs }) => modifiedAtMs < modifiedSinceMs) + 1;
  const getSortKey = (order: OrderRecord): number => order.positions[0]?.id ?? 0;
  return [...new Set(orderChanges.slice(startIndex).map(({ order }) => order))].sort(
    (first, second) => getSortKey(first) - getSortKey(second),
  );
}

function listOrders(state: ShopState, request: ShopRequest): OrderRecord[] {
  const orders = listModifiedOrders(state, readTimeParameter(request, 'modified_since'));
  if (request.query.created_since === undefined) return orders;
  // UTC timestamps in one format compare as strings, which is much faster than parsing each.
  const createdSince = new Date(readTimeParameter(request, 'created_since')).toISOString();
  return orders.filter(({ datetime }) => datetime >= createdSince);
}

export function createOrderRoutes(state: ShopState): ShopRoute[] {
  const findEvent = ({ params }: ShopRequest): EventState => getEvent(state, params.event);

  function findOrder(request: ShopRequest): OrderRecord {
    const order = state.orders.get(request.params.id);
    return requireRecord(order?.event === findEvent(request).record.slug ? order : undefined);
  }

  function findTicket(request: ShopRequest): Ticket {
    const { slug } = findEvent(request).record;
    const ticket = state.ticketsByPositionId.get(Number(request.params.id));
    return requireRecord(
      ticket?.order.event === slug && !ticket.position.canceled ? ticket : undefined,
    );
  }

  const route = (
    method: ShopRoute['method'],
    path: string,
    status: number,
    handle: ShopRoute['handle'],
  ): ShopRoute => ({ method, path, status, handle });
  const carts = 'events/:event/cartpositions/';
  const orders = 'events/:event/orders/';
  const position = 'events/:event/orderpositions/:id/';

  return [
    route('POST', carts, 201, (request) =>
      createCartPosition(state, findEvent(request), request.body),
    ),
    route('DELETE', `${carts}:id/`, 204, (request) => {
      const event = findEvent(request);
      deleteCartPosition(event, requireRecord(event.cartPositions.get(Number(request.params.id))));
    }),
    route('GET', 'orders/', 200, (request) =>
      paginateItems(request, listOrders(state, request), (order) => serializeOrder(order, request)),
    ),
    route('POST', orders, 201, (request) => createOrder(state, findEvent(request), request.body)),
    route('GET', `${orders}:id/`, 200, (request) => serializeOrder(findOrder(request), request)),
    route('POST', `${orders}:id/payments/1/confirm/`, 200, (request) =>
      changes.confirmPayment(state, findOrder(request), request.body),
    ),
    route('POST', `${orders}:id/mark_expired/`, 200, (request) => {
      changes.expireOrder(state, findOrder(request));
      return serializeOrder(findOrder(request), request);
    }),
    route('POST', `${orders}:id/mark_canceled/`, 200, (request) => {
      changes.cancelOrder(state, findOrder(request));
      return serializeOrder(findOrder(request), request);
    }),
    route('POST', `${orders}:id/refunds/`, 201, (request) =>
      changes.createRefund(state, findOrder(request), request.body),
    ),
    route('DELETE', position, 204, (request) => changes.cancelPosition(state, findTicket(request))),
    route('PATCH', position, 200, (request) => {
      changes.updateAttendee(state, findTicket(request), request.body);
      return findTicket(request).position;
    }),
    route('POST', `${position}printlog/`, 201, (request) =>
      changes.logPrint(state, findTicket(request), request.body),
    ),
    route('POST', 'checkinrpc/redeem/', 201, (request) => redeemTicket(state, request.body)),
  ];
}
