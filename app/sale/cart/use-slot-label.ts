import { selectTimeZone } from '@/core/session/selectors';
import { calculateDayOffset } from '@/domain/dates';
import { useFormat } from '@/hooks/use-format';
import { useServerTime } from '@/hooks/use-server-time';
import { useAppSelector } from '@/hooks/use-store';

/** Returns a function that gives "19:15" for a slot of today, and adds the date for another day. */
export function useSlotLabel(): (slotStartsAt: string) => string {
  const { formatDate, formatTime } = useFormat();
  const nowMs = useServerTime();
  const timeZone = useAppSelector(selectTimeZone);
  return (slotStartsAt) =>
    calculateDayOffset(slotStartsAt, nowMs, timeZone) === 0
      ? formatTime(slotStartsAt)
      : `${formatDate(slotStartsAt, 'dayMonth')} ${formatTime(slotStartsAt)}`;
}
