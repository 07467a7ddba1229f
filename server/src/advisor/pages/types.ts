import type { Organisation } from '@/domain/api/accounts';
import type { Language } from '@/domain/language';
import type { Translator } from '@/locales';
import type { ServerContext } from '../../context';
import type { GrantRow } from '../tables';
import type { PageLinks, PageQuery } from './paging';

/** A request with an active grant. */
export interface PageRequest {
  context: ServerContext;
  grant: GrantRow;
  organisation: Organisation;
  language: Language;
  t: Translator;
  /** The grant's link, below which all its pages are. */
  baseUrl: string;
  /** The path's id, if it is a UUID. */
  id: string | undefined;
  query: PageQuery;
}

export interface Cell {
  text: string;
  /** A second, smaller line. */
  note?: string;
  checksum?: string;
  /** Makes the cell a button. */
  url?: string;
}

export interface Table {
  caption?: string;
  /** On a phone the first column is the heading of each row. */
  columns: { label: string; isNumeric?: boolean }[];
  rows: Cell[][];
  emptyText?: string;
}

/** Every string is plain text. */
export interface PageContent {
  tab: 'archive' | 'closings';
  title: string;
  description: string;
  /** Names the page in the access log. */
  subject?: string;
  hasDateFilter?: boolean;
  figures?: { label: string; value: string }[];
  /** Shown side by side above the main table. */
  summaries?: Table[];
  table: Table;
  pageLinks: PageLinks | null;
}
