import type { FiscalResult } from '@/domain/api/fiscal';
import type { Language } from '@/domain/language';
import { getTranslator } from '@/locales';
import type { DocumentBlock } from './blocks';
import { buildCentredBlocks, buildRowBlocks } from './seller-blocks';

/** The TSE's values under § 6 KassenSichV, unshortened, or the outage mark of AEAO 1.14. */
export function buildTseBlocks(
  result: FiscalResult,
  { language, registerSerialNumber }: { language: Language; registerSerialNumber: string | null },
): DocumentBlock[] {
  const t = getTranslator(language);
  if (result.state !== 'signed') {
    return [
      { type: 'banner', text: t('documents.tse.failure') },
      ...buildCentredBlocks([t(`documents.tse.failureCauses.${result.state}`)]),
      ...buildRowBlocks([[t('documents.tse.registerSerialNumber'), registerSerialNumber]]),
    ];
  }
  const blocks: DocumentBlock[] = [
    ...buildRowBlocks([
      [t('documents.tse.transactionNumber'), String(result.transactionNumber)],
      [t('documents.tse.signatureCounter'), String(result.signatureCounter)],
      [t('documents.tse.firstItemTime'), result.firstItemTime],
      [t('documents.tse.startTime'), result.startTime],
      [t('documents.tse.endTime'), result.endTime],
      [t('documents.tse.fiscalTxId'), result.fiscalTxId],
      [t('documents.tse.registerSerialNumber'), result.registerSerialNumber],
      [t('documents.tse.certificationId'), result.certificationId],
    ]),
    { type: 'text', text: t('documents.tse.tseSerialNumber') },
    { type: 'text', text: result.tseSerialNumber },
    { type: 'text', text: t('documents.tse.signature') },
    { type: 'text', text: result.signature },
  ];
  if (result.qrPayload) blocks.push({ type: 'space' }, { type: 'qr', data: result.qrPayload });
  return blocks;
}
