/** What can be done with an order that Customer Search has found. */
import type { OrderDetail, OrderSummary, SaleDetail, TicketDetail } from './api/order-search';
import type { ReceiptInput } from './documents/receipt';

export function isOrderPaid({ state }: OrderSummary): boolean {
  return state === 'paid' || state === 'partly_cancelled';
}

export function isTicketActive({ state }: TicketDetail): boolean {
  return state === 'valid' || state === 'scanned';
}

/** False for an online ticket whose slot is not in the catalogue. */
export function hasTimeSlot(
  ticket: TicketDetail,
): ticket is TicketDetail & { slotStartsAt: string } {
  return ticket.slotStartsAt !== null;
}

/** Unpaid, expired and cancelled orders have none. */
export function getPrintableTickets(order: OrderDetail): TicketDetail[] {
  return isOrderPaid(order) ? order.tickets.filter(isTicketActive) : [];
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
