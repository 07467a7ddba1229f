import type { PaymentType } from '@/domain/api/fiscal';
import {
  type BusinessCase,
  type CashCategory,
  type CashDirection,
  getCashBusinessCase,
  toSignedCents,
} from '@/domain/cash-book';
import type { VatRatePercent } from '@/domain/money';
import type { FiscalLine } from './tables';

export interface FiscalTicket {
  priceCategoryId: string;
  priceCategoryName: string;
  /** Positive in a reversal too. */
  priceCents: number;
  vatRatePercent: VatRatePercent;
}

interface TicketContent {
  eventId: string;
  eventTitle: string;
  paymentType: PaymentType;
  /** Only the fields of `FiscalTicket` are read, so no buyer data can reach a record. */
  tickets: readonly FiscalTicket[];
}

export type RecordContent =
  | ({ type: 'sale' } & TicketContent)
  /** `originalRecordId` is null for an order that no register sold. */
  | ({ type: 'reversal'; originalRecordId: string | null } & TicketContent)
  | { type: 'abort' }
  | { type: CashDirection; category: CashCategory; reason: string; amountCents: number }
  /** `amountCents` is negative only for a shortage. */
  | { type: 'float' | 'difference' | 'removal'; amountCents: number };

function groupTickets(tickets: readonly FiscalTicket[], sign: 1 | -1): FiscalLine[] {
  const linesByKey = new Map<string, FiscalLine>();
  for (const { priceCategoryId, priceCategoryName, priceCents, vatRatePercent } of tickets) {
    const key = `${priceCategoryId}/${priceCents}/${vatRatePercent}`;
    linesByKey.set(key, {
      businessCase: 'Umsatz',
      description: priceCategoryName,
      priceCategoryId,
      quantity: (linesByKey.get(key)?.quantity ?? 0) + sign,
      unitPriceCents: priceCents,
      vatRatePercent,
    });
  }
  return [...linesByKey.values()];
}

function createCashLine(
  businessCase: BusinessCase,
  description: string,
  unitPriceCents: number,
): FiscalLine {
  return {
    businessCase,
    description,
    priceCategoryId: null,
    quantity: 1,
    unitPriceCents,
    vatRatePercent: 0,
  };
}

/** Descriptions are German because they are written for the tax audit. */
export function buildRecordLines(content: RecordContent): FiscalLine[] {
  switch (content.type) {
    case 'sale':
      return groupTickets(content.tickets, 1);
    case 'reversal':
      return groupTickets(content.tickets, -1);
    case 'abort':
      return [];
    case 'float':
      return [createCashLine('Geldtransit', 'Wechselgeld', content.amountCents)];
    case 'difference':
      return [createCashLine('DifferenzSollIst', 'Kassendifferenz', content.amountCents)];
    case 'removal':
      return [createCashLine('Geldtransit', 'Entnahme Tagesabschluss', 0 - content.amountCents)];
    case 'cash_in':
    case 'cash_out': {
      const { type, category, reason, amountCents } = content;
      const businessCase = getCashBusinessCase(type, category);
      return [createCashLine(businessCase, reason, toSignedCents(type, amountCents))];
    }
  }
}

export function getPaymentType(content: RecordContent): PaymentType | null {
  if (content.type === 'abort') return null;
  return 'paymentType' in content ? content.paymentType : 'cash';
}
