import type { DayClose, DayReport } from '@/domain/api/day-close';
import { formatInstant, formatIsoDate } from '@/domain/dates';
import { listCashRows, listReceiptCounts, listTakingsGroups } from '@/domain/day-report-rows';
import { formatCents, formatSignedCents } from '@/domain/money';
import { getTranslator } from '@/locales';
import type { DocumentBlock, PrintDocument } from './blocks';
import type { RegisterDocumentContext } from './cash-movement';
import { buildCentredBlocks, buildRowBlocks, buildSellerBlocks } from './seller-blocks';
import { buildTseBlocks } from './tse-blocks';
import { buildVatTable } from './vat-table';

export interface DayReportDocumentInput extends RegisterDocumentContext {
  report: DayReport;
  printedAt: string;
  isReprint: boolean;
}

function buildSection(title: string, rows: [string, string][]): DocumentBlock[] {
  if (rows.length === 0) return [];
  return [{ type: 'rule' }, { type: 'text', text: title, isBold: true }, ...buildRowBlocks(rows)];
}

function buildHeadBlocks(input: DayReportDocumentInput): DocumentBlock[] {
  const { language, organisation, report, printedAt } = input;
  const { day, close } = report;
  const t = getTranslator(language);
  const formatTime = (instant: string): string =>
    formatInstant(instant, 'dateTime', { language, timeZone: organisation.timeZone });
  const title = close ? t('cashBook.report.zTitle', day) : t('cashBook.report.interimTitle');
  return [
    { type: 'banner', text: title },
    ...buildCentredBlocks([
      close ? null : t('cashBook.report.interimNote'),
      close && input.isReprint ? t('documents.reprint') : null,
    ]),
    { type: 'space' },
    ...buildRowBlocks([
      [t('documents.receipt.register'), input.registerName],
      [t('cashBook.report.businessDate'), formatIsoDate(day.businessDate, 'date', language)],
      [t('cashBook.report.openedAt'), formatTime(day.openedAt)],
      [t('cashBook.report.closedAt'), close && formatTime(close.closedAt)],
      [t('cashBook.report.closedBy'), close && close.cashierName],
      [t('cashBook.report.printedAt'), formatTime(printedAt)],
    ]),
  ];
}

function buildCloseBlocks(close: DayClose, context: RegisterDocumentContext): DocumentBlock[] {
  const { language } = context;
  const t = getTranslator(language);
  return [
    ...buildRowBlocks([[t('cashBook.close.counted'), formatCents(close.countedCents, language)]]),
    {
      type: 'row',
      label: t('cashBook.close.difference'),
      value: formatSignedCents(close.differenceCents, language),
      size: 'tall',
      isBold: true,
    },
    ...buildSection(
      t('cashBook.report.countRecord'),
      close.denominations.map(({ valueCents, count }) => [
        `${count} × ${formatCents(valueCents, language)}`,
        formatCents(count * valueCents, language),
      ]),
    ),
    { type: 'space' },
    { type: 'space' },
    { type: 'rule' },
    { type: 'text', text: t('cashBook.voucher.signature') },
    { type: 'space' },
    ...buildTseBlocks(close.fiscalResult, context),
  ];
}

/** The Z report of a closed day, or the interim report of an open one. */
export function buildDayReportDocument(input: DayReportDocumentInput): PrintDocument {
  const { language, report } = input;
  const t = getTranslator(language);
  return [
    ...buildSellerBlocks(input.organisation, language),
    { type: 'space' },
    ...buildHeadBlocks(input),
    { type: 'rule' },
    {
      type: 'row',
      label: t('cashBook.report.takings'),
      value: formatCents(report.takings.totalCents, language),
      size: 'tall',
      isBold: true,
    },
    ...buildRowBlocks([
      [t('cashBook.report.tickets'), String(report.takings.ticketCount)],
      [t('cashBook.report.reversedAmount'), formatCents(report.reversedCents, language)],
    ]),
    ...(report.vatTotals.length > 0 ? [buildVatTable(report.vatTotals, language)] : []),
    ...listTakingsGroups(report, t).flatMap(({ title, rows }) =>
      buildSection(
        title,
        rows.map(({ label, totalCents }) => [label, formatCents(totalCents, language)]),
      ),
    ),
    ...buildSection(
      t('cashBook.report.receipts'),
      listReceiptCounts(report, t).map(([label, count]) => [label, String(count)]),
    ),
    ...buildSection(
      t('cashBook.report.cash'),
      listCashRows(report, t).map((row) => [row.label, formatCents(row.amountCents, language)]),
    ),
    ...(report.close ? buildCloseBlocks(report.close, input) : []),
  ];
}
