import { useTranslation } from 'react-i18next';
import { selectTimeZone } from '@/core/session/selectors';
import {
  calculateDayOffset,
  formatInstant,
  formatIsoDate,
  type DateStyle,
  type Instant,
} from '@/domain/dates';
import { formatCents, formatCompactCents, formatSignedCents } from '@/domain/money';
import { useLanguage } from './use-language';
import { useAppSelector } from './use-store';

export interface Formatters {
  formatMoney: (amountCents: number) => string;
  formatSignedMoney: (amountCents: number) => string;
  formatCompactMoney: (amountCents: number) => string;
  formatCount: (count: number) => string;
  formatTime: (instant: Instant) => string;
  formatDate: (instant: Instant, style?: DateStyle) => string;
  formatBusinessDate: (isoDate: string, style?: DateStyle) => string;
  /** "Yesterday", "Today", "Tomorrow", or the date in `style`. */
  formatRelativeDay: (instant: Instant, now: Instant, style?: DateStyle) => string;
}

const RELATIVE_DAY_KEYS: Record<number, `common.${'yesterday' | 'today' | 'tomorrow'}`> = {
  [-1]: 'common.yesterday',
  0: 'common.today',
  1: 'common.tomorrow',
};

/** Formatters for the app's language and the organisation's time zone. */
export function useFormat(): Formatters {
  const { t } = useTranslation();
  const language = useLanguage();
  const timeZone = useAppSelector(selectTimeZone);
  const context = { language, timeZone };

  return {
    formatMoney: (amountCents) => formatCents(amountCents, language),
    formatSignedMoney: (amountCents) => formatSignedCents(amountCents, language),
    formatCompactMoney: (amountCents) => formatCompactCents(amountCents, language),
    formatCount: (count) => count.toLocaleString(language),
    formatTime: (instant) => formatInstant(instant, 'time', context),
    formatDate: (instant, style) => formatInstant(instant, style ?? 'date', context),
    formatBusinessDate: (isoDate, style) => formatIsoDate(isoDate, style ?? 'date', language),
    formatRelativeDay: (instant, now, style) => {
      const key = RELATIVE_DAY_KEYS[calculateDayOffset(instant, now, timeZone)];
      return key ? t(key) : formatInstant(instant, style ?? 'weekdayDayMonth', context);
    },
  };
}
