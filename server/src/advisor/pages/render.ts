import Mustache from 'mustache';
import type { AccessOutcome } from '@/domain/advisor';
import { formatInstant } from '@/domain/dates';
import type { Language } from '@/domain/language';
import { getTranslator } from '@/locales';
import type { ServerConfig } from '../../config';
import { declareFontFaces } from './fonts';
import { STYLES } from './styles';
import { NOTICE_TEMPLATE, PAGE_TEMPLATE } from './templates';
import type { PageContent, PageRequest, Table } from './types';

/** Why there is no page to show. `unknown` is a token of no grant. */
export type Notice = Exclude<AccessOutcome, 'served'> | 'unknown';

/** Each cell gets its column's label and alignment, because a phone shows no header row. */
function toTableView(table: Table): object {
  const rows = table.rows.map((cells) => ({
    cells: cells.map((cell, index) => ({ ...table.columns[index], ...cell })),
  }));
  return { ...table, rows };
}

export function renderPage(
  { context, grant, organisation, language, t, baseUrl, query }: PageRequest,
  content: PageContent,
): string {
  const { name, timeZone } = organisation;
  const tabs = [
    { tab: 'archive', label: t('exportArchive.archive'), tabUrl: baseUrl },
    { tab: 'closings', label: t('advisor.page.closings'), tabUrl: `${baseUrl}/closings` },
  ];
  return Mustache.render(PAGE_TEMPLATE, {
    ...content,
    language,
    query,
    siteName: name,
    styles: declareFontFaces(context.config) + STYLES,
    tabs: tabs.map((item) => ({ ...item, isCurrent: item.tab === content.tab })),
    summaries: content.summaries?.map(toTableView),
    table: toTableView(content.table),
    words: {
      validity: t('advisor.page.validity', {
        date: formatInstant(grant.expiresAt, 'date', { language, timeZone }),
      }),
      from: t('exportArchive.from'),
      to: t('exportArchive.to'),
      filter: t('advisor.page.filter'),
      previous: t('advisor.page.previous'),
      next: t('advisor.page.next'),
      page: t('advisor.page.page', { page: query.page }),
      logNotice: t('advisor.page.logNotice'),
    },
  });
}

/** Names no organisation, because the reader has no valid grant. */
export function renderNotice(config: ServerConfig, language: Language, notice: Notice): string {
  const t = getTranslator(language);
  return Mustache.render(NOTICE_TEMPLATE, {
    language,
    siteName: 'Foyer',
    styles: declareFontFaces(config) + STYLES,
    title: t(`advisor.notices.${notice}.title`),
    message: t(`advisor.notices.${notice}.message`),
  });
}
