import type { CatalogueEvent, TimeSlot } from '@/domain/api/catalogue';
import { groupSlotsByDay, type SlotDay } from '@/domain/time-slots';

/** An event on the first day on which it still has slots. */
export interface EventDay extends SlotDay<TimeSlot> {
  event: CatalogueEvent;
}

function getFirstStartMs({ timeSlots }: EventDay): number {
  return Date.parse(timeSlots[0]?.startsAt ?? '');
}

/** Leaves out events without a remaining slot, and sorts the others by their next start. */
export function listEventDays(
  events: readonly CatalogueEvent[],
  slotsByEventId: ReadonlyMap<string, TimeSlot[]>,
  nowMs: number,
  timeZone: string,
): EventDay[] {
  return events
    .flatMap((event) =>
      groupSlotsByDay(slotsByEventId.get(event.id) ?? [], nowMs, timeZone, 1).map((day) => ({
        ...day,
        event,
      })),
    )
    .sort((first, second) => getFirstStartMs(first) - getFirstStartMs(second));
}
