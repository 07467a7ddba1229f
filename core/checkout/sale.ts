import type { FiscalResult } from '@/domain/api/fiscal';
import type { PaidOrder } from '@/domain/api/orders';
import { calculateChangeCents } from '@/domain/money';
import { calculateTotalCents } from '@/domain/order';

/** One of this device's recent sales, kept for crash recovery, signing and offline reprints. */
export interface Sale {
  /** Its tickets lose their holders once the sale is printed and stored. */
  order: PaidOrder;
  /** The tickets that were printed with a name. Absent in a sale that an older version stored. */
  namedTicketIds?: string[];
  number: string;
  accountId: string;
  cashierName: string;
  cartId: string;
  /** Null until the signature has been requested. */
  fiscalResult: FiscalResult | null;
  /** The next document to hand to the print queue. */
  printStep: 'tickets' | 'receipt' | 'done';
}

export function needsSignature({ fiscalResult }: Sale): boolean {
  return fiscalResult === null || fiscalResult.state === 'pending';
}

export function hasHolders({ order }: Sale): boolean {
  return order.tickets.some(({ holderName, holderEmail }) => holderName ?? holderEmail);
}

/** Whether a reprint of one of `ticketIds` from this copy would lack the name on the original. */
export function lacksHolderName(sale: Sale, ticketIds: readonly string[]): boolean {
  return sale.order.tickets.some(
    ({ id, holderName }) =>
      ticketIds.includes(id) && holderName === null && sale.namedTicketIds?.includes(id),
  );
}

/** Null for a card payment. */
export function calculateSaleChangeCents({ order: { payment, tickets } }: Sale): number | null {
  if (payment.method !== 'cash') return null;
  return calculateChangeCents(payment.tenderedCents, calculateTotalCents(tickets));
}
