import { formatInstant, formatIsoDate } from '@/domain/dates';
import { formatCents, formatSignedCents } from '@/domain/money';
import { getFilterRange, readPage } from './paging';
import type { PageContent, PageRequest } from './types';

export async function buildClosingsPage(request: PageRequest): Promise<PageContent> {
  const { context, grant, organisation, language, t, baseUrl, query } = request;
  const displayContext = { language, timeZone: organisation.timeZone };
  const range = getFilterRange(query);
  const closings = context.database
    .selectFrom('dayCloses')
    .innerJoin('businessDays as day', 'day.id', 'businessDayId')
    .innerJoin('registers', 'registers.id', 'dayCloses.registerId')
    .select(['day.id', 'businessDate', 'zNumber', 'registers.name as registerName'])
    .select(['closedAt', 'cashierName', 'takingsCents', 'countedCents', 'differenceCents'])
    .where('dayCloses.organisationId', '=', grant.organisationId)
    .where('businessDate', '>=', range.from)
    .where('businessDate', '<=', range.to)
    .orderBy('closedAt', 'desc')
    .orderBy('dayCloses.id');
  const { rows, pageLinks } = await readPage(closings, query);
  const cashBookLabel = t('cashBook.title');

  return {
    tab: 'closings',
    title: t('advisor.page.closings'),
    description: t('advisor.page.closingsDescription'),
    hasDateFilter: true,
    pageLinks,
    table: {
      emptyText: t('advisor.page.noClosings'),
      columns: [
        { label: t('cashBook.report.businessDate') },
        { label: t('cashBook.report.closedAt') },
        { label: t('cashBook.report.takings'), isNumeric: true },
        { label: t('cashBook.close.counted'), isNumeric: true },
        { label: t('cashBook.close.difference'), isNumeric: true },
        { label: cashBookLabel, isNumeric: true },
      ],
      rows: rows.map(({ registerName, zNumber, ...closing }) => [
        {
          text: formatIsoDate(closing.businessDate, 'weekdayDate', language),
          note: t('exportArchive.closing', { registerName, zNumber }),
        },
        {
          text: formatInstant(closing.closedAt, 'dateTime', displayContext),
          note: closing.cashierName,
        },
        { text: formatCents(closing.takingsCents, language) },
        { text: formatCents(closing.countedCents, language) },
        { text: formatSignedCents(closing.differenceCents, language) },
        { text: cashBookLabel, url: `${baseUrl}/closings/${closing.id}` },
      ]),
    },
  };
}
