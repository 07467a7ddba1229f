import type * as records from './records';

export const ORGANIZER_SLUG = 'kulturforum';
export const API_TOKEN = 'shop-simulator-token';
export const SALES_CHANNEL = 'api.boxoffice';

/** What is sold or held in one subevent, or in an event that has none. */
export interface Inventory {
  quotas: Map<number, records.QuotaRecord>;
  /** Positions of pending and paid orders, by `getProductKey`. */
  orderedCounts: Map<string, number>;
  cartPositions: Map<number, records.CartPositionRecord>;
  positionIdsBySeat: Map<string, number>;
  blockedSeats: Set<string>;
}

export interface EventState {
  record: records.EventRecord;
  subevents: Map<number, records.SubeventRecord>;
  items: Map<number, records.ItemRecord>;
  itemCategories: records.ItemCategoryRecord[];
  taxRules: records.TaxRuleRecord[];
  questionnaires: records.QuestionnaireRecord[];
  checkInLists: records.CheckInListRecord[];
  inventories: Map<number | null, Inventory>;
  cartPositions: Map<number, records.CartPositionRecord>;
}

export interface PlanState {
  record: { id: number; name: string; layout: records.Layout };
  seats: Map<string, { reference: records.SeatReference; category: string }>;
}

export interface Ticket {
  order: records.OrderRecord;
  position: records.PositionRecord;
  checkInNonces: Set<string>;
}

export interface ShopState {
  lastId: number;
  events: Map<string, EventState>;
  plans: Map<number, PlanState>;
  orders: Map<string, records.OrderRecord>;
  ticketsBySecret: Map<string, Ticket>;
  ticketsByPositionId: Map<number, Ticket>;
  /** Oldest first, so that `modified_since` reads only its end. */
  orderChanges: { modifiedAtMs: number; order: records.OrderRecord }[];
}

/** Thrown to answer with `status` and `body`. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly body: unknown,
  ) {
    super(`The shop refused with status ${status}: ${JSON.stringify(body)}`);
  }
}

export function createState(): ShopState {
  return {
    lastId: 0,
    events: new Map(),
    plans: new Map(),
    orders: new Map(),
    ticketsBySecret: new Map(),
    ticketsByPositionId: new Map(),
    orderChanges: [],
  };
}

export function createId(state: ShopState): number {
  state.lastId += 1;
  return state.lastId;
}

export function requireRecord<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new Refusal(404, { detail: 'Not found.' });
  return value;
}

export function getEvent(state: ShopState, eventSlug: string): EventState {
  const event = state.events.get(eventSlug);
  if (event) return event;
  throw new Refusal(403, { detail: 'You do not have permission to perform this action.' });
}

export function getOrder(state: ShopState, code: string): records.OrderRecord {
  return requireRecord(state.orders.get(code));
}

export function getInventory(event: EventState, subeventId: number | null): Inventory {
  const inventory = event.inventories.get(subeventId) ?? {
    quotas: new Map(),
    orderedCounts: new Map(),
    cartPositions: new Map(),
    positionIdsBySeat: new Map(),
    blockedSeats: new Set(),
  };
  event.inventories.set(subeventId, inventory);
  return inventory;
}

export function touchOrder(state: ShopState, order: records.OrderRecord): void {
  const modifiedAtMs = Date.now();
  order.last_modified = new Date(modifiedAtMs).toISOString();
  state.orderChanges.push({ modifiedAtMs, order });
}
