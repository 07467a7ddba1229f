import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { listPaidTickets } from '@/core/outbox/entry';
import { selectUnsyncedEntries } from '@/core/outbox/selectors';
import type { RootState } from '@/core/thunk';
import type { CatalogueEvent, Quota, TimeSlot } from '@/domain/api/catalogue';
import type { ApiFailure } from '@/domain/api/errors';
import {
  addTicketCounts,
  calculateAvailableCount,
  calculateSlotCapacity,
  type SlotCapacity,
  type TicketCounts,
} from '@/domain/capacity';
import type { OfferReference } from '@/domain/cart';
import { listOffers, type SlotOffer } from '@/domain/cart-offers';
import type { Language } from '@/domain/language';
import { findCurrentSlot } from '@/domain/time-slots';

const NO_SLOTS: TimeSlot[] = [];
const NO_QUOTAS: Quota[] = [];

export function selectEvents(state: RootState): CatalogueEvent[] {
  return state.catalogue.content.events;
}

export function selectEvent(state: RootState, eventId: string): CatalogueEvent | undefined {
  return selectEvents(state).find(({ id }) => id === eventId);
}

function selectAllTimeSlots(state: RootState): TimeSlot[] {
  return state.catalogue.content.timeSlots;
}

const selectSlotsById = createSelector(
  selectAllTimeSlots,
  (timeSlots) => new Map(timeSlots.map((timeSlot) => [timeSlot.id, timeSlot])),
);

export const selectSlotsByEventId = createSelector(selectAllTimeSlots, (timeSlots) => {
  const slotsByEventId = new Map<string, TimeSlot[]>();
  for (const timeSlot of timeSlots) {
    const eventSlots = slotsByEventId.get(timeSlot.eventId) ?? [];
    eventSlots.push(timeSlot);
    slotsByEventId.set(timeSlot.eventId, eventSlots);
  }
  return slotsByEventId;
});

export function selectTimeSlot(state: RootState, timeSlotId: string): TimeSlot | undefined {
  return selectSlotsById(state).get(timeSlotId);
}

/** In ascending order of `startsAt`. */
export function selectEventTimeSlots(state: RootState, eventId: string): TimeSlot[] {
  return selectSlotsByEventId(state).get(eventId) ?? NO_SLOTS;
}

function selectSlotQuotas(state: RootState, timeSlotId: string): Quota[] {
  return state.catalogue.content.quotasBySlotId[timeSlotId] ?? NO_QUOTAS;
}

function selectSlotEvent(state: RootState, timeSlotId: string): CatalogueEvent | undefined {
  const timeSlot = selectTimeSlot(state, timeSlotId);
  return timeSlot && selectEvent(state, timeSlot.eventId);
}

/** `selectOffers(state, timeSlotId, language, nowMs)` */
export const selectOffers = createSelector(
  [
    selectSlotEvent,
    selectTimeSlot,
    selectSlotQuotas,
    (_state: RootState, _timeSlotId: string, language: Language) => language,
    (_state: RootState, _timeSlotId: string, _language: Language, nowMs: number) => nowMs,
  ],
  (event, timeSlot, quotas, language, nowMs): SlotOffer[] =>
    event && timeSlot ? listOffers(event, timeSlot, quotas, { language, nowMs }) : [],
  // The default cache would keep one result for every value of nowMs.
  { memoize: lruMemoize, memoizeOptions: { maxSize: 4 } },
);

/** This device's sales that the cached quotas may not include yet. */
const selectUnsyncedTicketCounts = createSelector(
  [selectUnsyncedEntries, (state: RootState) => state.catalogue.storedTicketCounts],
  (entries, storedCounts) => addTicketCounts(storedCounts, listPaidTickets(entries)),
);

/** Negative if `cartCounts` exceed the capacity. */
export function selectAvailableCount(
  state: RootState,
  { timeSlotId, priceCategoryId }: OfferReference,
  cartCounts: TicketCounts = {},
): number {
  return calculateAvailableCount(selectSlotQuotas(state, timeSlotId), priceCategoryId, [
    selectUnsyncedTicketCounts(state),
    cartCounts,
  ]);
}

/** Returns a new object on each call: select it with `shallowEqual`. */
export function selectSlotCapacity(state: RootState, timeSlotId: string): SlotCapacity {
  return calculateSlotCapacity(selectSlotQuotas(state, timeSlotId), [
    selectUnsyncedTicketCounts(state),
  ]);
}

export function selectCurrentSlot(
  state: RootState,
  daySlots: readonly TimeSlot[],
  nowMs: number,
): TimeSlot | undefined {
  return findCurrentSlot(
    daySlots,
    nowMs,
    ({ id }) => selectSlotCapacity(state, id).availableCount > 0,
  );
}

/** Null until the first poll of this account has succeeded. */
export function selectCatalogueSyncedAtMs(state: RootState): number | null {
  return state.catalogue.syncedAtMs;
}

export function selectHasCatalogue(state: RootState): boolean {
  return state.catalogue.syncedAtMs !== null;
}

export function selectCatalogueFailure(state: RootState): ApiFailure | null {
  return state.catalogue.failure;
}
