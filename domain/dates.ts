/** Times are stored and sent in UTC and always shown in the organisation's time zone. */
import { TZDate } from '@date-fns/tz';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';
import type { Language } from './language';

/** An ISO timestamp, Unix milliseconds or a Date. */
export type Instant = string | number | Date;

export interface DisplayContext {
  language: Language;
  timeZone: string;
}

const DATE_LOCALES = { en: enGB, de };

const DATE_PATTERNS = {
  time: { en: 'HH:mm', de: 'HH:mm' },
  day: { en: 'd', de: 'd' },
  month: { en: 'MMM', de: 'LLL' },
  weekday: { en: 'EEE', de: 'ccc' },
  dayMonth: { en: 'd MMM', de: 'd. MMM' },
  dayMonthTime: { en: 'd MMMM HH:mm', de: 'd. MMMM HH:mm' },
  weekdayDayMonth: { en: 'EEE d MMM', de: 'EEE d. MMM' },
  date: { en: 'd MMM yyyy', de: 'dd.MM.yyyy' },
  numericDate: { en: 'dd.MM.yyyy', de: 'dd.MM.yyyy' },
  weekdayDate: { en: 'EEE d MMM yyyy', de: 'EEE dd.MM.yyyy' },
  dateTime: { en: 'd MMM yyyy HH:mm', de: 'dd.MM.yyyy HH:mm' },
  dateTimeSeconds: { en: 'd MMM yyyy HH:mm:ss', de: 'dd.MM.yyyy HH:mm:ss' },
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS;

export function toZonedDate(instant: Instant, timeZone: string): TZDate {
  return new TZDate(new Date(instant), timeZone);
}

function formatDate(date: Date, style: DateStyle, language: Language): string {
  return format(date, DATE_PATTERNS[style][language], { locale: DATE_LOCALES[language] });
}

export function formatInstant(
  instant: Instant,
  style: DateStyle,
  { language, timeZone }: DisplayContext,
): string {
  return formatDate(toZonedDate(instant, timeZone), style, language);
}

/** Formats an ISO date such as a business date, which belongs to no time zone. */
export function formatIsoDate(isoDate: string, style: DateStyle, language: Language): string {
  return formatDate(parseISO(isoDate), style, language);
}

/** The calendar date of `instant` in `timeZone`, as an ISO date. */
export function toIsoDate(instant: Instant, timeZone: string): string {
  return format(toZonedDate(instant, timeZone), 'yyyy-MM-dd');
}

/** 0 if `instant` is on the same calendar day as `now`, 1 on the next, −1 on the previous. */
export function calculateDayOffset(instant: Instant, now: Instant, timeZone: string): number {
  return differenceInCalendarDays(toZonedDate(instant, timeZone), toZonedDate(now, timeZone));
}

/** "9:41", rounded up to whole seconds and never negative. */
export function formatDuration(durationMs: number): string {
  const secondCount = Math.max(0, Math.ceil(durationMs / 1000));
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
