import type { Language } from '@/domain/language';
import { formatDecimalCents, type VatRatePercent, type VatTotal } from '@/domain/money';
import { getTranslator } from '@/locales';
import type { DocumentBlock } from './blocks';

/** A receipt marks each line with the letter of its VAT rate. */
export const VAT_LETTERS: Record<VatRatePercent, string> = { 19: 'A', 7: 'B', 0: 'C' };

export function buildVatTable(vatTotals: readonly VatTotal[], language: Language): DocumentBlock {
  const t = getTranslator(language);
  return {
    type: 'table',
    header: (['rate', 'net', 'vat', 'gross'] as const).map((key) => t(`documents.vat.${key}`)),
    rows: vatTotals.map(({ vatRatePercent, netCents, vatCents, grossCents }) => [
      `${VAT_LETTERS[vatRatePercent]} ${vatRatePercent}%`,
      ...[netCents, vatCents, grossCents].map((amountCents) =>
        formatDecimalCents(amountCents, language === 'de' ? ',' : '.'),
      ),
    ]),
  };
}
