import { useState } from 'react';
import { selectCartLines } from '@/core/cart/selectors';
import { selectCurrentSlot, selectEventTimeSlots } from '@/core/catalogue/selectors';
import { selectLastSale } from '@/core/checkout/selectors';
import { selectTimeZone } from '@/core/session/selectors';
import type { TimeSlot } from '@/domain/api/catalogue';
import { groupSlotsByDay, type SlotDay } from '@/domain/time-slots';
import { useAppSelector, useAppStore } from '@/hooks/use-store';

export interface SlotSelection {
  days: SlotDay<TimeSlot>[];
  /** Undefined if the event has no slot left. */
  timeSlot: TimeSlot | undefined;
  chooseSlot: (timeSlotId: string) => void;
  chooseDay: (day: SlotDay<TimeSlot>) => void;
}

interface Choice {
  timeSlotId: string | undefined;
  /** The choice lasts for one sale, so that the next buyer does not get another day unasked. */
  previousOrderId: string | undefined;
}

/** The cashier's choice, else the cart's slot, else the current slot, which follows the clock. */
export function useSlotSelection(eventId: string, nowMs: number): SlotSelection {
  const store = useAppStore();
  const timeZone = useAppSelector(selectTimeZone);
  const eventSlots = useAppSelector((state) => selectEventTimeSlots(state, eventId));
  const [choice, setChoice] = useState<Choice | null>(null);
  const days = groupSlotsByDay(eventSlots, nowMs, timeZone);
  const slotsById = new Map(
    days.flatMap(({ timeSlots }) => timeSlots.map((slot) => [slot.id, slot])),
  );

  const timeSlot = useAppSelector((state) => {
    const isChoiceValid = choice?.previousOrderId === selectLastSale(state)?.order.id;
    const chosenSlot = isChoiceValid ? slotsById.get(choice?.timeSlotId ?? '') : undefined;
    const cartSlot = slotsById.get(selectCartLines(state).at(-1)?.offer.timeSlotId ?? '');
    return chosenSlot ?? cartSlot ?? selectCurrentSlot(state, days[0]?.timeSlots ?? [], nowMs);
  });

  const chooseSlot = (timeSlotId: string | undefined): void => {
    const lastSale = selectLastSale(store.getState());
    setChoice({ timeSlotId, previousOrderId: lastSale?.order.id });
  };
  const chooseDay = ({ timeSlots }: SlotDay<TimeSlot>): void =>
    chooseSlot(selectCurrentSlot(store.getState(), timeSlots, nowMs)?.id);

  return { days, timeSlot, chooseSlot, chooseDay };
}
