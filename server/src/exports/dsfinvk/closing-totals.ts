import type { PaymentType } from '@/domain/api/fiscal';
import type { BusinessCase } from '@/domain/cash-book';
import { getBusinessCase, type Receipt } from './receipt';
import { getVatKey } from './values';

export interface BusinessCaseTotal {
  businessCase: BusinessCase;
  vatKey: number;
  grossCents: number;
  /** The sum of the printed amounts, not the VAT of the sum. */
  vatCents: number;
}

export interface ClosingTotals {
  firstBonId: number | null;
  lastBonId: number | null;
  businessCases: Map<string, BusinessCaseTotal>;
  centsByPaymentType: Map<PaymentType, number>;
}

export function createClosingTotals(): ClosingTotals {
  return {
    firstBonId: null,
    lastBonId: null,
    businessCases: new Map(),
    centsByPaymentType: new Map(),
  };
}

export function addToTotals(totals: ClosingTotals, receipt: Receipt): void {
  const { businessCases, centsByPaymentType } = totals;
  const { bonId, paymentType, totalCents, vatTotals } = receipt;
  const businessCase = getBusinessCase(receipt);
  totals.firstBonId ??= bonId;
  totals.lastBonId = bonId;
  if (paymentType) {
    centsByPaymentType.set(paymentType, (centsByPaymentType.get(paymentType) ?? 0) + totalCents);
  }
  for (const { vatRatePercent, grossCents, vatCents } of vatTotals) {
    const vatKey = getVatKey(businessCase, vatRatePercent);
    const key = `${businessCase}/${vatKey}`;
    const total = businessCases.get(key) ?? { businessCase, vatKey, grossCents: 0, vatCents: 0 };
    total.grossCents += grossCents;
    total.vatCents += vatCents;
    businessCases.set(key, total);
  }
}
