import type { Language } from '@/domain/language';
import { getTranslator } from '@/locales';
import type { PrintDocument } from './blocks';
import { buildCentredBlocks, buildRowBlocks } from './seller-blocks';

export interface TestPageInput {
  language: Language;
  registerName: string;
  columnCount: number;
}

/** Shows whether the paper width, each code page and QR codes work. */
export function buildTestPageDocument(input: TestPageInput): PrintDocument {
  const t = getTranslator(input.language);
  return [
    { type: 'text', text: 'Foyer', align: 'center', size: 'large', isBold: true },
    ...buildCentredBlocks([t('documents.testPage.title'), input.registerName]),
    { type: 'space' },
    { type: 'banner', text: t('documents.testPage.width', { count: input.columnCount }) },
    ...buildCentredBlocks([t('documents.testPage.widthHint')]),
    { type: 'rule' },
    ...buildRowBlocks([[t('documents.testPage.characters'), '€ äöüß ş ł Ж']]),
    { type: 'rule' },
    { type: 'space' },
    { type: 'qr', data: 'Foyer' },
  ];
}
