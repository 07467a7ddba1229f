/** What can be done with an order that Customer Search has found. */
import type { OrderDetail, OrderSummary, TicketDetail } from './api/order-search';

export function isOrderPaid({ state }: OrderSummary): boolean {
  return state === 'paid' || state === 'partly_cancelled';
}

export function isTicketActive({ state }: TicketDetail): boolean {
  return state === 'valid' || state === 'scanned';
}

/** Unpaid, expired and cancelled orders have none. */
export function getPrintableTickets(order: OrderDetail): TicketDetail[] {
  return isOrderPaid(order) ? order.tickets.filter(isTicketActive) : [];
}

/** An online order has none: it is refunded in the shop. */
export function getCancellableTickets(order: OrderDetail): TicketDetail[] {
  return order.sale ? order.tickets.filter(isTicketActive) : [];
}

export function hasBuyerData({ buyerName, buyerEmail, tickets }: OrderDetail): boolean {
  const holderValues = tickets.flatMap(({ holderName, holderEmail }) => [holderName, holderEmail]);
  return [buyerName, buyerEmail, ...holderValues].some((value) => value !== null);
}
