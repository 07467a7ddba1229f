import type { TimeSlot } from '@/domain/api/catalogue';
import type { SlotDay } from '@/domain/time-slots';

const LOOKAHEAD_MS = 3 * 3_600_000;

/** Late in the evening, today's slots continue with those shortly after midnight. */
export function listPickerSlots<Slot extends Pick<TimeSlot, 'startsAt'>>(
  days: readonly SlotDay<Slot>[],
  selectedDay: SlotDay<Slot>,
  nowMs: number,
): Slot[] {
  const nextDaySlots = days[days.indexOf(selectedDay) + 1]?.timeSlots ?? [];
  return [
    ...selectedDay.timeSlots,
    ...nextDaySlots.filter(({ startsAt }) => Date.parse(startsAt) <= nowMs + LOOKAHEAD_MS),
  ];
}
