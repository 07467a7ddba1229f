import type { Availability, CatalogueEvent, Quota, TimeSlot } from '@/domain/api/catalogue';
import { hasEnded } from '@/domain/time-slots';

export interface CatalogueContent {
  events: CatalogueEvent[];
  /** In ascending order of `startsAt`. */
  timeSlots: TimeSlot[];
  quotasBySlotId: Record<string, Quota[]>;
}

export const EMPTY_CONTENT: CatalogueContent = { events: [], timeSlots: [], quotasBySlotId: {} };

/** About 1 MB of JSON. Android cannot read a stored value of more than 2 MB. */
const MAX_OFFLINE_SLOT_COUNT = 1000;

/** Returns `items` itself if nothing changes, so that an unchanged poll re-renders nothing. */
function mergeById<Item extends { id: string }>(
  items: Item[],
  changedItems: readonly Item[],
  isRemoved: (item: Item) => boolean,
): Item[] {
  if (changedItems.length === 0 && !items.some(isRemoved)) return items;
  const itemsById = new Map([...items, ...changedItems].map((item) => [item.id, item]));
  return [...itemsById.values()].filter((item) => !isRemoved(item));
}

function mergeQuotas(
  quotasBySlotId: CatalogueContent['quotasBySlotId'],
  changedQuotas: readonly Quota[],
  removedIds: ReadonlySet<string>,
): CatalogueContent['quotasBySlotId'] {
  if (changedQuotas.length === 0 && removedIds.size === 0) return quotasBySlotId;
  const merged = { ...quotasBySlotId };
  for (const quota of changedQuotas) {
    merged[quota.timeSlotId] = mergeById(merged[quota.timeSlotId] ?? [], [quota], () => false);
  }
  if (removedIds.size === 0) return merged;
  return Object.fromEntries(
    Object.entries(merged).map(([timeSlotId, quotas]) => [
      timeSlotId,
      mergeById(quotas, [], ({ id }) => removedIds.has(id)),
    ]),
  );
}

/** Applies a complete catalogue or a delta, and drops ended slots. Unchanged parts are reused. */
export function applyAvailability(
  content: CatalogueContent,
  availability: Availability,
  nowMs: number,
): CatalogueContent {
  const base = availability.isComplete ? EMPTY_CONTENT : content;
  const removedIds = new Set(availability.removedIds);
  const events = mergeById(base.events, availability.events, ({ id }) => removedIds.has(id));
  const timeSlots = mergeById(
    base.timeSlots,
    availability.timeSlots,
    (slot) => removedIds.has(slot.id) || removedIds.has(slot.eventId) || hasEnded(slot, nowMs),
  );
  if (availability.timeSlots.length > 0) {
    timeSlots.sort((first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt));
  }
  const quotasBySlotId = mergeQuotas(base.quotasBySlotId, availability.quotas, removedIds);
  const isUnchanged =
    events === content.events &&
    timeSlots === content.timeSlots &&
    quotasBySlotId === content.quotasBySlotId;
  return isUnchanged ? content : { events, timeSlots, quotasBySlotId };
}

/** The earliest slots, which is what a register needs if it starts without a connection. */
export function createOfflineCopy(content: CatalogueContent): CatalogueContent {
  const timeSlots = content.timeSlots.slice(0, MAX_OFFLINE_SLOT_COUNT);
  const eventIds = new Set(timeSlots.map(({ eventId }) => eventId));
  return {
    events: content.events.filter(({ id }) => eventIds.has(id)),
    timeSlots,
    quotasBySlotId: Object.fromEntries(
      timeSlots.map(({ id }) => [id, content.quotasBySlotId[id] ?? []]),
    ),
  };
}
