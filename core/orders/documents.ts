import type { Organisation } from '@/domain/api/accounts';
import type { Reversal } from '@/domain/api/order-cancellation';
import type { OrderDetail, SaleDetail, TicketDetail } from '@/domain/api/order-search';
import type { Payment } from '@/domain/api/orders';
import type { PrintDocument } from '@/domain/documents/blocks';
import { buildReceiptDocument } from '@/domain/documents/receipt';
import { buildCardDocument, buildTicketDocument } from '@/domain/documents/ticket';
import type { Language } from '@/domain/language';
import { hasTimeSlot, toReceiptContent } from '@/domain/order-detail';

export type TicketMedium = 'ticket' | 'plastic_card';

export interface DocumentOptions {
  organisation: Organisation;
  language: Language;
  isReprint: boolean;
}

export function buildOrderTicket(
  order: OrderDetail,
  ticket: TicketDetail,
  medium: TicketMedium,
  options: DocumentOptions,
): PrintDocument {
  const buildDocument = medium === 'ticket' ? buildTicketDocument : buildCardDocument;
  return buildDocument({ ...options, orderNumber: order.number, order, ticket });
}

export function buildSaleReceipt(
  order: OrderDetail,
  sale: SaleDetail,
  options: DocumentOptions,
): PrintDocument {
  return buildReceiptDocument({ ...options, ...toReceiptContent(order, sale) });
}

/** A refund's receipt must not show the terminal data of the original payment. */
function getRefundPayment(payment: Payment, { refundTerminal }: Reversal): Payment {
  if (payment.method !== 'card_terminal') return payment;
  return refundTerminal
    ? { ...payment, terminal: refundTerminal }
    : { method: 'card_external', cardType: payment.cardType };
}

export function buildReversalReceipt(
  order: OrderDetail,
  sale: SaleDetail,
  reversal: Reversal,
  options: DocumentOptions,
): PrintDocument {
  const { registerName, registerSerialNumber, cashierName, fiscalResult, createdAt, ticketIds } =
    reversal;
  return buildReceiptDocument({
    ...options,
    registerName,
    registerSerialNumber,
    cashierName,
    fiscalResult,
    orderNumber: reversal.number,
    reversedOrderNumber: order.number,
    order: {
      eventTitle: order.eventTitle,
      startedAt: createdAt,
      paidAt: createdAt,
      tickets: order.tickets.filter(hasTimeSlot).filter(({ id }) => ticketIds.includes(id)),
      payment: getRefundPayment(sale.payment, reversal),
    },
  });
}
