import { formatByteCount } from '@/domain/byte-count';
import { formatDateRange } from '@/domain/date-range';
import { formatInstant, formatIsoDate } from '@/domain/dates';
import { getFilterRange, readPage } from './paging';
import type { PageContent, PageRequest } from './types';

export async function findFileName(
  { context, grant }: PageRequest,
  fileId: string,
): Promise<string | undefined> {
  const file = await context.database
    .selectFrom('archiveFiles')
    .select('fileName')
    .where('organisationId', '=', grant.organisationId)
    .where('id', '=', fileId)
    .executeTakeFirst();
  return file?.fileName;
}

export async function buildArchivePage(request: PageRequest): Promise<PageContent> {
  const { context, grant, organisation, language, t, baseUrl, query } = request;
  const displayContext = { language, timeZone: organisation.timeZone };
  const range = getFilterRange(query);
  const files = context.database
    .selectFrom('archiveFiles as file')
    .innerJoin('exportJobs as job', 'job.id', 'file.id')
    .leftJoin('dayCloses', 'dayCloses.id', 'dayCloseId')
    .leftJoin('businessDays', 'businessDays.id', 'businessDayId')
    .leftJoin('registers', 'registers.id', 'dayCloses.registerId')
    .select(['file.id', 'file.createdAt', 'byteCount', 'sha256', 'retainUntil'])
    .select(['format', 'fromDate as from', 'toDate as to'])
    .select(['registers.name as registerName', 'zNumber'])
    .where('job.organisationId', '=', grant.organisationId)
    .where('toDate', '>=', range.from)
    .where('fromDate', '<=', range.to)
    .orderBy('job.createdAt', 'desc')
    .orderBy('job.id', 'desc');
  const { rows, pageLinks } = await readPage(files, query);
  const downloadLabel = t('exportArchive.download');

  return {
    tab: 'archive',
    title: t('exportArchive.archive'),
    description: t('advisor.page.archiveDescription'),
    hasDateFilter: true,
    pageLinks,
    table: {
      emptyText: t('advisor.page.noFiles'),
      columns: [
        { label: t('exportArchive.file') },
        { label: t('exportArchive.period') },
        { label: t('exportArchive.createdAt') },
        { label: t('exportArchive.retainUntil') },
        { label: t('exportArchive.size'), isNumeric: true },
        { label: downloadLabel, isNumeric: true },
      ],
      rows: rows.map(({ registerName, zNumber, ...file }) => [
        { text: t(`exportArchive.formats.${file.format}.title`), checksum: file.sha256 },
        {
          text: formatDateRange(file, language),
          note: zNumber
            ? t('exportArchive.closing', { registerName, zNumber })
            : t('exportArchive.allRegisters'),
        },
        { text: formatInstant(file.createdAt, 'dateTime', displayContext) },
        { text: formatIsoDate(file.retainUntil, 'date', language) },
        { text: formatByteCount(file.byteCount, language) },
        { text: downloadLabel, url: `${baseUrl}/files/${file.id}` },
      ]),
    },
  };
}
