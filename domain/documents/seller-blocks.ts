import type { Organisation } from '@/domain/api/accounts';
import type { Language } from '@/domain/language';
import { getTranslator } from '@/locales';
import type { DocumentBlock } from './blocks';

export type Seller = Pick<Organisation, 'name' | 'timeZone' | 'address' | 'taxNumber' | 'vatId'>;

/** Centred lines; a null entry is left out. */
export function buildCentredBlocks(texts: (string | null)[]): DocumentBlock[] {
  return texts.flatMap((text) => (text ? [{ type: 'text', text, align: 'center' } as const] : []));
}

/** Label and value rows; a row with a null value is left out. */
export function buildRowBlocks(rows: [label: string, value: string | null][]): DocumentBlock[] {
  return rows.flatMap(([label, value]) => (value ? [{ type: 'row', label, value } as const] : []));
}

/** The head of every fiscal document: the seller's name, address and tax numbers. */
export function buildSellerBlocks(seller: Seller, language: Language): DocumentBlock[] {
  const t = getTranslator(language);
  const { name, address, taxNumber, vatId } = seller;
  return [
    { type: 'text', text: name, align: 'center', size: 'tall', isBold: true },
    ...buildCentredBlocks([
      address && address.street,
      address && `${address.postalCode} ${address.city}`,
      taxNumber && t('documents.seller.taxNumber', { taxNumber }),
      vatId && t('documents.seller.vatId', { vatId }),
    ]),
  ];
}
