import { selectTimeZone } from '@/core/session/selectors';
import { calculateDayOffset, toZonedDate } from '@/domain/dates';
import { useFormat } from '@/hooks/use-format';
import { useServerTime } from '@/hooks/use-server-time';
import { useAppSelector } from '@/hooks/use-store';

const CLOCK_INTERVAL_MS = 60_000;

export interface OrderTimeFormatters {
  /** "Today 18:20" or "12 Jan 18:20", with the year if it is not the current one. */
  formatDayAndTime: (instant: string) => string;
  /** Without the time, except today. */
  formatShortDay: (instant: string) => string;
  /** Without the day, if it is today. */
  formatShortTime: (instant: string) => string;
}

export function useOrderTime(): OrderTimeFormatters {
  const { formatRelativeDay, formatTime } = useFormat();
  const timeZone = useAppSelector(selectTimeZone);
  const now = useServerTime(CLOCK_INTERVAL_MS);

  const isToday = (instant: string): boolean => calculateDayOffset(instant, now, timeZone) === 0;
  const formatDay = (instant: string): string => {
    const isThisYear =
      toZonedDate(instant, timeZone).getFullYear() === toZonedDate(now, timeZone).getFullYear();
    return formatRelativeDay(instant, now, isThisYear ? 'dayMonth' : 'date');
  };
  const formatDayAndTime = (instant: string): string =>
    `${formatDay(instant)} ${formatTime(instant)}`;
  return {
    formatDayAndTime,
    formatShortDay: (instant) =>
      isToday(instant) ? formatDayAndTime(instant) : formatDay(instant),
    formatShortTime: (instant) =>
      isToday(instant) ? formatTime(instant) : formatDayAndTime(instant),
  };
}
