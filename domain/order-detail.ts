/** What can be done with an order that Customer Search has found. */
import type { OrderDetail, OrderSummary, SaleDetail, TicketDetail } from './api/order-search';
import type { ReceiptInput } from './documents/receipt';

export function isOrderPaid({ state }: OrderSummary): boolean {
  return state === 'paid' || state === 'partly_cancelled';
}

export function isTicketActive({ state }: TicketDetail): boolean {
  return state === 'valid' || state === 'scanned';
}

export type ScheduledTicket = TicketDetail & { slotStartsAt: string };

/** False for an online ticket of a slot that ended before the catalogue was first read. */
export function hasTimeSlot(ticket: TicketDetail): ticket is ScheduledTicket {
  return ticket.slotStartsAt !== null;
}

/** Unpaid, expired and cancelled orders have none. */
export function getPrintableTickets(order: OrderDetail): ScheduledTicket[] {
  return isOrderPaid(order) ? order.tickets.filter(isTicketActive).filter(hasTimeSlot) : [];
}

/** An online order has none: it is refunded in the shop. */
export function getCancellableTickets(order: OrderDetail): TicketDetail[] {
  return order.sale ? order.tickets.filter(isTicketActive) : [];
}

/** The content of the sale's receipt, for a reprint or an e-mail. */
export function toReceiptContent(
  order: OrderDetail,
  { registerName, registerSerialNumber, cashierName, fiscalResult, startedAt, payment }: SaleDetail,
): Omit<ReceiptInput, 'organisation' | 'language'> {
  return {
    registerName,
    registerSerialNumber,
    cashierName,
    fiscalResult,
    orderNumber: order.number,
    order: {
      eventTitle: order.eventTitle,
      startedAt,
      paidAt: order.orderedAt,
      payment,
      tickets: order.tickets.filter(hasTimeSlot),
    },
  };
}

export function hasBuyerData({ buyerName, buyerEmail, tickets }: OrderDetail): boolean {
  const holderValues = tickets.flatMap(({ holderName, holderEmail }) => [holderName, holderEmail]);
  return [buyerName, buyerEmail, ...holderValues].some((value) => value !== null);
}
