import type { FiscalRecordType, PaymentType, TseSignature } from '@/domain/api/fiscal';
import type { BusinessCase } from '@/domain/cash-book';
import type { VatTotal } from '@/domain/money';
import type { FiscalLine } from '../../fiscal/tables';

interface OriginalReceipt {
  registerId: string;
  zNumber: number;
  bonId: number;
  /** Of its closing, or of the receipt itself while its register's day is still open. */
  timestamp: string;
}

/** As JSON, so times are ISO strings. */
export interface Receipt {
  type: FiscalRecordType;
  bonId: number;
  bonNr: number;
  receiptNumber: string;
  cashierId: string | null;
  cashierName: string | null;
  startedAt: string;
  occurredAt: string;
  totalCents: number;
  paymentType: PaymentType | null;
  eventId: string | null;
  eventTitle: string | null;
  lines: FiscalLine[];
  vatTotals: VatTotal[];
  signature: Pick<
    TseSignature,
    | 'tseSerialNumber'
    | 'transactionNumber'
    | 'signatureCounter'
    | 'startTime'
    | 'endTime'
    | 'processType'
    | 'processData'
    | 'signature'
  > | null;
  failureReason: string | null;
  outageCause: string | null;
  original: OriginalReceipt | null;
}

/** All lines of a receipt have the same business case. */
export function getBusinessCase({ lines }: Receipt): BusinessCase {
  return lines[0]?.businessCase ?? 'Umsatz';
}
