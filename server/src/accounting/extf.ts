/** A DATEV Buchungsstapel (EXTF 700, format version 13) for one month. */
import { stringify } from 'csv-stringify/sync';
import { format } from 'date-fns/format';
import { encode } from 'iconv-lite';
import type { AccountingSettings } from '@/domain/api/accounting';
import { toZonedDate } from '@/domain/dates';
import { formatDecimalCents } from '@/domain/money';
import { toSpreadsheetText } from '../exports/spreadsheet-text';
import { EXTF_COLUMNS } from './extf-columns';
import type { Posting } from './postings';

const MAX_TEXT_LENGTH = 60;
const MIN_ACCOUNT_LENGTH = 4;
const OUTSIDE_WINDOWS_1252 = /[^\x20-\xff€‚„…‘’“”–—]/gu;

/** Strings are quoted. Numbers are not, also those that are given as text. */
type Field = string | number | { unquoted: string } | null;

function toCompactDate(isoDate: string): number {
  return Number(isoDate.replaceAll('-', ''));
}

function getFiscalYearStart(month: string, startMonth: number): number {
  const [year = 0, monthNumber = 0] = month.split('-').map(Number);
  return (monthNumber < startMonth ? year - 1 : year) * 10_000 + startMonth * 100 + 1;
}

function buildHeader(postings: Posting[], month: string, settings: AccountingSettings): Field[] {
  const dates = postings.map(({ closing }) => toCompactDate(closing.businessDate));
  const accounts = postings.flatMap(({ moneyAccount, contraAccount }) => [
    moneyAccount,
    contraAccount,
  ]);
  const createdAt = toZonedDate(Date.now(), postings[0]?.closing.masterData.timeZone ?? 'UTC');
  return [
    ...['EXTF', 700, 21, 'Buchungsstapel', 13],
    { unquoted: format(createdAt, 'yyyyMMddHHmmssSSS') },
    ...[null, 'RE', 'Foyer', ''],
    settings.consultantNumber,
    settings.clientNumber,
    getFiscalYearStart(month, settings.fiscalYearStartMonth),
    Math.max(MIN_ACCOUNT_LENGTH, String(Math.max(...new Set(accounts))).length),
    Math.min(...new Set(dates)),
    Math.max(...new Set(dates)),
    `Kasse ${month.slice(5)}/${month.slice(0, 4)}`,
    // Financial accounting, no special purpose, not locked: the advisor may still correct it.
    ...['', 1, 0, 0, 'EUR', null, '', null, null],
    settings.chart.slice('SKR'.length),
    ...[null, null, '', ''],
  ];
}

function buildRecord(posting: Posting): Field[] {
  const {
    amountCents,
    closing: { businessDate },
  } = posting;
  const plainText = posting.text
    .normalize('NFC')
    .replace(OUTSIDE_WINDOWS_1252, (character) =>
      character.normalize('NFKD').replace(/\p{M}/gu, ''),
    );
  const fields: Record<string, Field> = {
    'Umsatz (ohne Soll/Haben-Kz)': { unquoted: formatDecimalCents(Math.abs(amountCents), ',') },
    'Soll/Haben-Kennzeichen': amountCents > 0 ? 'S' : 'H',
    'WKZ Umsatz': 'EUR',
    Konto: posting.moneyAccount,
    'Gegenkonto (ohne BU-Schlüssel)': posting.contraAccount,
    Belegdatum: { unquoted: businessDate.slice(8) + businessDate.slice(5, 7) },
    'Belegfeld 1': posting.documentNumber,
    Buchungstext: toSpreadsheetText(plainText, MAX_TEXT_LENGTH),
    Festschreibung: 0,
  };
  return EXTF_COLUMNS.map((title) => fields[title] ?? null);
}

/** `postings` is not empty. */
export function buildExtfFile(
  postings: Posting[],
  month: string,
  settings: AccountingSettings,
): Buffer {
  const titles = EXTF_COLUMNS.map((unquoted) => ({ unquoted }));
  const text = stringify(
    [buildHeader(postings, month, settings), titles, ...postings.map(buildRecord)],
    {
      delimiter: ';',
      record_delimiter: '\r\n',
      quoted_string: true,
      cast: { object: ({ unquoted }) => String(unquoted) },
    },
  );
  return encode(text, 'windows-1252');
}
