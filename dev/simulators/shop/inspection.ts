import { countAvailable, listHolds, listSeats, type SeatState } from './inventory';
import type * as records from './records';
import type { SlotReference } from './sale-controls';
import { getEvent, getInventory, type Inventory, type ShopState } from './state';

/** Read access for tests and the console. The records are live: do not change them. */
export interface ShopInspection {
  listEvents(): records.EventRecord[];
  listSubevents(eventSlug: string): records.SubeventRecord[];
  listItems(eventSlug: string): records.ItemRecord[];
  listQuotas(slot: SlotReference): (records.QuotaRecord & { available_number: number | null })[];
  listSeats(slot: SlotReference): SeatState[];
  /** The seats of pending and paid orders. */
  listSoldSeatGuids(slot: SlotReference): string[];
  /** Unexpired cart positions. */
  listHolds(slot: SlotReference): records.CartPositionRecord[];
  /** Oldest first. */
  listOrders(): records.OrderRecord[];
  findOrderBySecret(secret: string): records.OrderRecord | undefined;
  findPosition(secret: string): records.PositionRecord | undefined;
}

export function createInspection(state: ShopState): ShopInspection {
  const getSlotInventory = ({ eventSlug, subeventId = null }: SlotReference): Inventory =>
    getInventory(getEvent(state, eventSlug), subeventId);
  return {
    listEvents: () => [...state.events.values()].map((event) => event.record),
    listSubevents: (eventSlug) => [...getEvent(state, eventSlug).subevents.values()],
    listItems: (eventSlug) => [...getEvent(state, eventSlug).items.values()],
    listQuotas: (slot) =>
      [...getSlotInventory(slot).quotas.values()].map((quota) => ({
        ...quota,
        available_number: countAvailable(getEvent(state, slot.eventSlug), quota),
      })),
    listSeats: ({ eventSlug, subeventId = null }) =>
      listSeats(state, getEvent(state, eventSlug), subeventId),
    listSoldSeatGuids: (slot) => [...getSlotInventory(slot).positionIdsBySeat.keys()],
    listHolds: (slot) => listHolds(getSlotInventory(slot)),
    listOrders: () => [...state.orders.values()],
    findOrderBySecret: (secret) => state.ticketsBySecret.get(secret)?.order,
    findPosition: (secret) => state.ticketsBySecret.get(secret)?.position,
  };
}
