import type { DayReport } from '@/domain/api/day-close';
import { formatInstant, formatIsoDate } from '@/domain/dates';
import { formatCents, formatSignedCents } from '@/domain/money';
import { getDayReport } from '../../cash-book/day-report';
import { readPage } from './paging';
import type { PageContent, PageRequest, Table } from './types';

function buildSummaries({ t, language }: PageRequest, report: DayReport): Table[] {
  const paymentTable = {
    caption: t('cashBook.report.byPayment'),
    columns: [
      { label: t('advisor.page.paymentMethod') },
      { label: t('cashBook.report.tickets'), isNumeric: true },
      { label: t('cashBook.report.takings'), isNumeric: true },
    ],
    rows: report.takingsByPaymentType.map(({ paymentType, ticketCount, totalCents }) => [
      { text: t(`cashBook.paymentTypes.${paymentType}`) },
      { text: ticketCount.toLocaleString(language) },
      { text: formatCents(totalCents, language) },
    ]),
  };
  const vatTable = {
    caption: t('cashBook.report.vat'),
    columns: [
      { label: t('advisor.page.vatRate') },
      { label: t('advisor.page.net'), isNumeric: true },
      { label: t('cashBook.report.vat'), isNumeric: true },
      { label: t('advisor.page.gross'), isNumeric: true },
    ],
    rows: report.vatTotals.map(({ vatRatePercent: rate, netCents, vatCents, grossCents }) => [
      {
        text: rate === 0 ? t('cashBook.report.vatExempt') : t('cashBook.report.vatRate', { rate }),
      },
      ...[netCents, vatCents, grossCents].map((cents) => ({ text: formatCents(cents, language) })),
    ]),
  };
  return [paymentTable, vatTable].filter(({ rows }) => rows.length > 0);
}

async function buildEntryTable(
  { context, organisation, language, t, query }: PageRequest,
  businessDayId: string,
): Promise<Pick<PageContent, 'table' | 'pageLinks'>> {
  const displayContext = { language, timeZone: organisation.timeZone };
  const entries = context.database
    .selectFrom('cashBookEntries')
    .select(['type', 'receiptNumber', 'amountCents', 'balanceAfterCents'])
    .select(['category', 'reason', 'cashierName', 'occurredAt'])
    .where('businessDayId', '=', businessDayId)
    .orderBy('bonId');
  const { rows, pageLinks } = await readPage(entries, query);
  const table = {
    caption: t('cashBook.report.entries'),
    emptyText: t('cashBook.noEntries'),
    columns: [
      { label: t('advisor.page.entry') },
      { label: t('advisor.page.receipt') },
      { label: t('cashBook.voucher.time') },
      { label: t('cashBook.movement.amount'), isNumeric: true },
      { label: t('advisor.page.balance'), isNumeric: true },
    ],
    rows: rows.map(({ type, category, reason, ...entry }) => [
      {
        text: t(`cashBook.entryTypes.${type}`),
        // Only cash in and out have a category. No other typed text is shown, as it can name a buyer.
        note: category ? `${t(`cashBook.categories.${category}`)} · ${reason}` : undefined,
      },
      { text: entry.receiptNumber },
      {
        text: formatInstant(entry.occurredAt, 'dateTime', displayContext),
        note: entry.cashierName,
      },
      { text: formatSignedCents(entry.amountCents, language) },
      { text: formatCents(entry.balanceAfterCents, language) },
    ]),
  };
  return { table, pageLinks };
}

/** Resolves to null unless the path's id is a closed business day of the grant's organisation. */
export async function buildCashBookPage(request: PageRequest): Promise<PageContent | null> {
  const { context, grant, language, t, id } = request;
  if (!id) return null;
  const register = await context.database
    .selectFrom('businessDays as day')
    .innerJoin('registers', 'registers.id', 'day.registerId')
    .select('registers.name')
    .where('day.organisationId', '=', grant.organisationId)
    .where('day.id', '=', id)
    .executeTakeFirst();
  if (!register) return null;
  const report = await getDayReport(context.database, grant.organisationId, id);
  const { day, close, takings } = report;
  if (!close) return null;

  const subject = t('exportArchive.closing', { registerName: register.name, zNumber: day.zNumber });
  return {
    tab: 'closings',
    title: formatIsoDate(day.businessDate, 'weekdayDate', language),
    description: `${subject} · ${t(`cashBook.report.closing.${close.fiscalResult.state}`)}`,
    subject,
    figures: [
      { label: t('cashBook.report.takings'), value: formatCents(takings.totalCents, language) },
      { label: t('cashBook.close.expected'), value: formatCents(close.expectedCents, language) },
      { label: t('cashBook.close.counted'), value: formatCents(close.countedCents, language) },
      {
        label: t('cashBook.close.difference'),
        value: formatSignedCents(close.differenceCents, language),
      },
    ],
    summaries: buildSummaries(request, report),
    ...(await buildEntryTable(request, id)),
  };
}
