import type { FiscalRecordType, PaymentType } from '@/domain/api/fiscal';
import { formatDecimalCents, type VatTotal } from '@/domain/money';

/** The VAT columns of `Kassenbeleg-V1`. Nothing is sold at the agricultural rates. */
const VAT_RATE_COLUMNS = [19, 7, 10.7, 5.5, 0];

export interface ReceiptAmounts {
  type: FiscalRecordType;
  totalCents: number;
  paymentType: PaymentType | null;
  vatTotals: readonly VatTotal[];
}

/** The `processData` that the TSE must have signed for a stored receipt. */
export function formatProcessData(receipt: ReceiptAmounts): string {
  const { type, totalCents, paymentType, vatTotals } = receipt;
  const grossAmounts = VAT_RATE_COLUMNS.map((rate) =>
    formatDecimalCents(vatTotals.find((total) => total.vatRatePercent === rate)?.grossCents ?? 0),
  );
  const paymentKind = paymentType === 'cash' ? 'Bar' : 'Unbar';
  return [
    type === 'abort' ? 'AVBelegabbruch' : 'Beleg',
    grossAmounts.join('_'),
    totalCents === 0 ? '' : `${formatDecimalCents(totalCents)}:${paymentKind}`,
  ].join('^');
}
