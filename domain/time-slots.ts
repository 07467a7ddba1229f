/** Every function expects the slots of one event, in ascending order of `startsAt`. */
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import type { TimeSlot } from './api/catalogue';
import { toZonedDate } from './dates';

type SlotTimes = Pick<TimeSlot, 'startsAt' | 'endsAt'>;

export interface SlotDay<Slot> {
  /** Midnight in the organisation's time zone. */
  startsAtMs: number;
  timeSlots: Slot[];
}

/** For this long after its start, a slot is preferred to the next one of the day. */
const STARTED_SLOT_PRIORITY_MS = 30 * 60_000;

export function hasEnded({ endsAt }: SlotTimes, nowMs: number): boolean {
  return Date.parse(endsAt) <= nowMs;
}

/** Leaves out the slots that have ended. One that began on an earlier day belongs to today. */
export function groupSlotsByDay<Slot extends SlotTimes>(
  timeSlots: readonly Slot[],
  nowMs: number,
  timeZone: string,
  maxDayCount = Infinity,
): SlotDay<Slot>[] {
  const days: SlotDay<Slot>[] = [];
  let dayEndMs = -Infinity;
  for (const timeSlot of timeSlots.filter((slot) => !hasEnded(slot, nowMs))) {
    const startsAtMs = Math.max(Date.parse(timeSlot.startsAt), nowMs);
    // Time zone conversion is slow, so it runs once per day and not once per slot.
    if (startsAtMs >= dayEndMs) {
      if (days.length === maxDayCount) break;
      const midnight = startOfDay(toZonedDate(startsAtMs, timeZone));
      dayEndMs = addDays(midnight, 1).getTime();
      days.push({ startsAtMs: midnight.getTime(), timeSlots: [] });
    }
    days.at(-1)?.timeSlots.push(timeSlot);
  }
  return days;
}

/**
 * The slot of one day that a buyer at the counter most likely wants: the one that has just begun,
 * or else the next. Full slots are skipped unless all are full.
 */
export function findCurrentSlot<Slot extends SlotTimes>(
  daySlots: readonly Slot[],
  nowMs: number,
  isAvailable: (timeSlot: Slot) => boolean,
): Slot | undefined {
  const startedSlot = daySlots.filter(({ startsAt }) => Date.parse(startsAt) <= nowMs).at(-1);
  const laterSlots = daySlots.filter(({ startsAt }) => Date.parse(startsAt) > nowMs);
  if (!startedSlot) return laterSlots.find(isAvailable) ?? laterSlots[0];
  const hasJustBegun = nowMs - Date.parse(startedSlot.startsAt) < STARTED_SLOT_PRIORITY_MS;
  const candidates = hasJustBegun ? [startedSlot, ...laterSlots] : [...laterSlots, startedSlot];
  return candidates.find(isAvailable) ?? candidates[0];
}
