import type { PaymentType } from './api/fiscal';
import type { Payment } from './api/orders';
import { sumCents } from './money';

const ORDER_NUMBER_DIGIT_COUNT = 6;

export function calculateTotalCents(tickets: readonly { priceCents: number }[]): number {
  return sumCents(tickets.map(({ priceCents }) => priceCents));
}

/** "R1-004182" for the prefix "R1" and the record number 4182. */
export function formatOrderNumber(numberPrefix: string, recordNumber: number): string {
  return `${numberPrefix}-${String(recordNumber).padStart(ORDER_NUMBER_DIGIT_COUNT, '0')}`;
}

/** "R1-S00007", for a record that the server creates, such as a reversal. */
export function formatServerRecordNumber(numberPrefix: string, recordNumber: number): string {
  return `${numberPrefix}-S${String(recordNumber).padStart(5, '0')}`;
}

/** How the fiscal records classify a payment: by the kind of card, not by the kind of terminal. */
export function getPaymentType(payment: Payment): PaymentType {
  return payment.method === 'cash' ? 'cash' : `${payment.cardType}_card`;
}
