import type { CashBookEntry } from '@/domain/api/cash-book';
import type { FiscalResult } from '@/domain/api/fiscal';
import { formatInstant } from '@/domain/dates';
import type { Language } from '@/domain/language';
import { formatSignedCents } from '@/domain/money';
import { getTranslator } from '@/locales';
import type { PrintDocument } from './blocks';
import { buildRowBlocks, buildSellerBlocks, type Seller } from './seller-blocks';
import { buildTseBlocks } from './tse-blocks';

export interface RegisterDocumentContext {
  organisation: Seller;
  language: Language;
  registerName: string;
  registerSerialNumber: string | null;
}

export interface CashMovementDocumentInput extends RegisterDocumentContext {
  entry: Omit<CashBookEntry, 'balanceAfterCents'>;
  fiscalResult: FiscalResult;
}

/** The voucher for cash in or out, with a line for the signature of whoever handled the cash. */
export function buildCashMovementDocument(input: CashMovementDocumentInput): PrintDocument {
  const { organisation, language, registerName, entry, fiscalResult } = input;
  const t = getTranslator(language);
  const display = { language, timeZone: organisation.timeZone };
  const title = t(`cashBook.entryTypes.${entry.type}`);
  return [
    ...buildSellerBlocks(organisation, language),
    { type: 'space' },
    { type: 'row', label: title, value: entry.receiptNumber, isBold: true },
    ...buildRowBlocks([
      [t('cashBook.voucher.time'), formatInstant(entry.occurredAt, 'dateTimeSeconds', display)],
      [t('documents.receipt.register'), registerName],
      [t('documents.receipt.cashier'), entry.cashierName],
      [
        t('cashBook.movement.category'),
        entry.category && t(`cashBook.categories.${entry.category}`),
      ],
    ]),
    { type: 'rule' },
    { type: 'text', text: entry.reason ?? '' },
    {
      type: 'row',
      label: t('cashBook.movement.amount'),
      value: formatSignedCents(entry.amountCents, language),
      size: 'tall',
      isBold: true,
    },
    { type: 'space' },
    { type: 'space' },
    { type: 'rule' },
    { type: 'text', text: t('cashBook.voucher.signature') },
    { type: 'space' },
    ...buildTseBlocks(fiscalResult, input),
  ];
}
