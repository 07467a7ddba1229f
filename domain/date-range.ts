import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subMonths } from 'date-fns/subMonths';
import { subYears } from 'date-fns/subYears';
import { dateSchema } from './api/fields';
import { formatIsoDate } from './dates';
import type { Language } from './language';

/** ISO dates, both inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

export const RANGE_PRESETS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;

export type RangePreset = (typeof RANGE_PRESETS)[number];

const PRESET_BOUNDS: Record<RangePreset, (today: Date) => [Date, Date]> = {
  thisMonth: (today) => [startOfMonth(today), today],
  lastMonth: (today) => [startOfMonth(subMonths(today, 1)), endOfMonth(subMonths(today, 1))],
  thisYear: (today) => [startOfYear(today), today],
  lastYear: (today) => [startOfYear(subYears(today, 1)), endOfYear(subYears(today, 1))],
};

function formatDay(day: Date): string {
  return formatISO(day, { representation: 'date' });
}

/** `today` is an ISO date. */
export function getPresetRange(preset: RangePreset, today: string): DateRange {
  const [firstDay, lastDay] = PRESET_BOUNDS[preset](parseISO(today));
  return { from: formatDay(firstDay), to: formatDay(lastDay) };
}

// Slashes are refused, because 01/02/2027 is a different day in Britain and in America.
const TYPED_DATE_PATTERNS = [/^(\d{1,2})[.,](\d{1,2})[.,](?:20)?(\d\d)$/, /^(\d\d)(\d\d)20(\d\d)$/];

/** Parses "31.12.2026", "1.2.27", "31122026" or an ISO date. Null for a day that does not exist. */
export function parseTypedDate(text: string): string | null {
  const compactText = text.replace(/\s/g, '');
  const [, day = '', month = '', year] =
    TYPED_DATE_PATTERNS.map((pattern) => pattern.exec(compactText)).find(Boolean) ?? [];
  const isoDate = year
    ? `20${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`
    : compactText;
  return dateSchema.safeParse(isoDate).data ?? null;
}

export function formatDateRange({ from, to }: DateRange, language: Language): string {
  const dates = from === to ? [from] : [from, to];
  return dates.map((date) => formatIsoDate(date, 'date', language)).join(' – ');
}
