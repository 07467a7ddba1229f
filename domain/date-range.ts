import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subMonths } from 'date-fns/subMonths';
import { subYears } from 'date-fns/subYears';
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

/** Takes calendar days in the device's time zone, as a date picker returns them, in any order. */
export function toDateRange(firstDay: Date, secondDay: Date): DateRange {
  const [start, end] = firstDay <= secondDay ? [firstDay, secondDay] : [secondDay, firstDay];
  return {
    from: formatISO(start, { representation: 'date' }),
    to: formatISO(end, { representation: 'date' }),
  };
}

/** `today` is an ISO date. */
export function getPresetRange(preset: RangePreset, today: string): DateRange {
  return toDateRange(...PRESET_BOUNDS[preset](parseISO(today)));
}

export function formatDateRange({ from, to }: DateRange, language: Language): string {
  const dates = from === to ? [from] : [from, to];
  return dates.map((date) => formatIsoDate(date, 'date', language)).join(' – ');
}
