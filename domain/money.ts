/** Money is always integer cents in euros. */
import type { Language } from './language';
import { MAX_AMOUNT_CENTS } from './limits';

export type VatRatePercent = 0 | 7 | 19;

export interface VatTotal {
  vatRatePercent: VatRatePercent;
  grossCents: number;
  netCents: number;
  vatCents: number;
}

/** The VAT that `grossCents` includes, rounded half away from zero so that a reversal mirrors it. */
export function calculateVatCents(grossCents: number, vatRatePercent: number): number {
  const vatCents = Math.round((Math.abs(grossCents) * vatRatePercent) / (100 + vatRatePercent));
  return grossCents < 0 ? 0 - vatCents : vatCents;
}

/** Sums `items` per VAT rate, highest rate first, and rounds once per rate. */
export function calculateVatTotals(
  items: readonly { grossCents: number; vatRatePercent: VatRatePercent }[],
): VatTotal[] {
  const grossCentsByRate = new Map<VatRatePercent, number>();
  for (const { grossCents, vatRatePercent } of items) {
    grossCentsByRate.set(vatRatePercent, (grossCentsByRate.get(vatRatePercent) ?? 0) + grossCents);
  }
  return [...grossCentsByRate]
    .sort(([firstRate], [secondRate]) => secondRate - firstRate)
    .map(([vatRatePercent, grossCents]) => {
      const vatCents = calculateVatCents(grossCents, vatRatePercent);
      return { vatRatePercent, grossCents, netCents: grossCents - vatCents, vatCents };
    });
}

export function sumCents(amountsCents: readonly number[]): number {
  return amountsCents.reduce((totalCents, amountCents) => totalCents + amountCents, 0);
}

/** Negative while `tenderedCents` does not cover `totalCents`. */
export function calculateChangeCents(tenderedCents: number, totalCents: number): number {
  return tenderedCents - totalCents;
}

const CURRENCY_AFFIX = /^(?:€|euro?)\s*|\s*(?:€|euro?)$/i;

// Each pattern captures euros and cents. "1.250" matches none: it could mean 1250 or 1.25.
const AMOUNT_PATTERNS = [
  /^(\d+)(?:[.,](\d{0,2}|[-–]{1,2}))?$/,
  /^()[.,](\d{1,2})$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2}|[-–]{1,2})$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)\.(\d{1,2})$/,
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d{1,2}|[-–]{1,2}))?$/,
];

/**
 * Parses a typed, non-negative amount in German or English notation. Returns null if `text` is not
 * an amount, is ambiguous or exceeds `MAX_AMOUNT_CENTS`.
 */
export function parseAmountCents(text: string): number | null {
  const numberText = text.normalize('NFKC').trim().replace(CURRENCY_AFFIX, '');
  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(numberText)).find(Boolean);
  if (!match) return null;
  const [, euroText = '', centText = ''] = match;
  const amountCents = Number(
    euroText.replace(/\D/g, '') + centText.replace(/\D/g, '').padEnd(2, '0'),
  );
  return amountCents <= MAX_AMOUNT_CENTS ? amountCents : null;
}

const NUMBER_LOCALES = { en: 'en-IE', de: 'de-DE' } as const;

function createCurrencyFormats(fractionDigits: number): Record<Language, Intl.NumberFormat> {
  const options = {
    style: 'currency',
    currency: 'EUR',
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  } as const;
  return {
    en: new Intl.NumberFormat(NUMBER_LOCALES.en, options),
    de: new Intl.NumberFormat(NUMBER_LOCALES.de, options),
  };
}

const CENT_FORMATS = createCurrencyFormats(2);
const EURO_FORMATS = createCurrencyFormats(0);

/** "€12.50" or "12,50 €"; a negative amount starts with U+2212. */
export function formatCents(amountCents: number, language: Language): string {
  const sign = amountCents < 0 ? '−' : '';
  return sign + CENT_FORMATS[language].format(Math.abs(amountCents) / 100);
}

/** Like `formatCents`, with "+" before a positive amount. */
export function formatSignedCents(amountCents: number, language: Language): string {
  return (amountCents > 0 ? '+' : '') + formatCents(amountCents, language);
}

/** Like `formatCents`, without decimals for whole euros: "€50". */
export function formatCompactCents(amountCents: number, language: Language): string {
  return amountCents >= 0 && amountCents % 100 === 0
    ? EURO_FORMATS[language].format(amountCents / 100)
    : formatCents(amountCents, language);
}

/** "-12.50": no grouping and no currency, for protocols and export files. */
export function formatDecimalCents(amountCents: number, decimalSeparator: '.' | ',' = '.'): string {
  return (amountCents / 100).toFixed(2).replace('.', decimalSeparator);
}
