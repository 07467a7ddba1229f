import { tzOffset } from '@date-fns/tz';
import type { PaymentType } from '@/domain/api/fiscal';
import type { BusinessCase } from '@/domain/cash-book';
import { formatDecimalCents, type VatRatePercent } from '@/domain/money';

export const VAT_KEYS = [
  { key: 1, ratePercent: 19, description: 'Allgemeiner Steuersatz' },
  { key: 2, ratePercent: 7, description: 'Ermäßigter Steuersatz' },
  { key: 5, ratePercent: 0, description: 'Nicht steuerbar' },
  { key: 6, ratePercent: 0, description: 'Umsatzsteuerfrei' },
];

/** A ticket without VAT is exempt; a cash movement is not taxable. */
export function getVatKey(businessCase: BusinessCase, vatRatePercent: VatRatePercent): number {
  if (vatRatePercent === 0) return businessCase === 'Umsatz' ? 6 : 5;
  return vatRatePercent === 19 ? 1 : 2;
}

export const PAYMENT_COLUMNS: Record<PaymentType, { ZAHLART_TYP: string; ZAHLART_NAME: string }> = {
  cash: { ZAHLART_TYP: 'Bar', ZAHLART_NAME: 'Bargeld' },
  debit_card: { ZAHLART_TYP: 'ECKarte', ZAHLART_NAME: 'Debitkarte' },
  credit_card: { ZAHLART_TYP: 'Kreditkarte', ZAHLART_NAME: 'Kreditkarte' },
};

export function formatAmount(amountCents: number): string {
  return formatDecimalCents(amountCents, ',');
}

/** Five decimals, from thousandths of a cent. */
export function formatPreciseAmount(amountMillicents: number): string {
  return (amountMillicents / 100_000).toFixed(5).replace('.', ',');
}

const HOUR_MS = 3_600_000;

interface UtcOffset {
  offsetMs: number;
  /** Such as `+01:00`. */
  text: string;
}

function getUtcOffset(timeZone: string, instant: Date): UtcOffset {
  const offsetMs = tzOffset(timeZone, instant) * 60_000;
  const hoursAndMinutes = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  return { offsetMs, text: `${offsetMs < 0 ? '-' : '+'}${hoursAndMinutes}` };
}

/** Formats as `2026-03-14T22:00:00+01:00`. Looking up an offset is slow, so each hour's is kept. */
export function createTimestampFormatter(timeZone: string): (instant: Date | string) => string {
  const offsetsByHour = new Map<number, UtcOffset>();
  return (instant) => {
    const date = new Date(instant);
    const hour = Math.floor(date.getTime() / HOUR_MS);
    const offset = offsetsByHour.get(hour) ?? getUtcOffset(timeZone, date);
    offsetsByHour.set(hour, offset);
    return new Date(date.getTime() + offset.offsetMs).toISOString().slice(0, 19) + offset.text;
  };
}
