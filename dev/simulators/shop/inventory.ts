/** Quota and seat availability. */
import type * as records from './records';
import {
  type EventState,
  getInventory,
  type Inventory,
  type PlanState,
  requireRecord,
  type ShopState,
} from './state';

function getProductKey({ item, variation }: Omit<records.Product, 'subevent'>): string {
  return variation === null ? `item ${item}` : `variation ${variation}`;
}

function isInQuota(quota: records.QuotaRecord, { item, variation }: records.Product): boolean {
  return variation === null ? quota.items.includes(item) : quota.variations.includes(variation);
}

export function listProductQuotas(
  event: EventState,
  product: records.Product,
): records.QuotaRecord[] {
  const { quotas } = getInventory(event, product.subevent);
  return [...quotas.values()].filter((quota) => isInQuota(quota, product));
}

/** Unexpired cart positions, except those of `ignoredCartIds`. */
export function listHolds(
  inventory: Inventory,
  ignoredCartIds: readonly string[] = [],
): records.CartPositionRecord[] {
  const nowMs = Date.now();
  return [...inventory.cartPositions.values()].filter(
    (hold) => Date.parse(hold.expires) > nowMs && !ignoredCartIds.includes(hold.cart_id),
  );
}

/** Returns null if `quota` is unlimited. */
export function countAvailable(
  event: EventState,
  quota: records.QuotaRecord,
  ignoredCartIds: readonly string[] = [],
): number | null {
  if (quota.closed) return 0;
  if (quota.size === null) return null;
  const inventory = getInventory(event, quota.subevent);
  const orderedCount = [
    ...quota.items.map((item) => getProductKey({ item, variation: null })),
    ...quota.variations.map((variation) => getProductKey({ item: 0, variation })),
  ].reduce((sum, key) => sum + (inventory.orderedCounts.get(key) ?? 0), 0);
  const holds = listHolds(inventory, ignoredCartIds).filter((hold) => isInQuota(quota, hold));
  return Math.max(0, quota.size - orderedCount - holds.length);
}

/** Returns for each of `products` the first quota that has no room for it after the earlier ones. */
export function findExceededQuotas(
  event: EventState,
  products: readonly records.Product[],
  ignoredCartIds: readonly string[] = [],
): (records.QuotaRecord | undefined)[] {
  const remainingCounts = new Map<number, number>();
  return products.map((product) => {
    const exceededQuotas = listProductQuotas(event, product).filter((quota) => {
      const remainingCount =
        remainingCounts.get(quota.id) ?? countAvailable(event, quota, ignoredCartIds) ?? Infinity;
      remainingCounts.set(quota.id, remainingCount - 1);
      return remainingCount < 1;
    });
    return exceededQuotas[0];
  });
}

export function getOccurrence(event: EventState, subeventId: number | null): records.Occurrence {
  return subeventId === null ? event.record : requireRecord(event.subevents.get(subeventId));
}

export function getPlanSeats(state: ShopState, occurrence: records.Occurrence): PlanState['seats'] {
  if (occurrence.seating_plan === null) return new Map();
  return requireRecord(state.plans.get(occurrence.seating_plan)).seats;
}

export function isSeatAvailable(
  inventory: Inventory,
  seatGuid: string,
  ignoredCartIds: readonly string[] = [],
): boolean {
  return (
    !inventory.blockedSeats.has(seatGuid) &&
    !inventory.positionIdsBySeat.has(seatGuid) &&
    !listHolds(inventory, ignoredCartIds).some((hold) => hold.seat?.seat_guid === seatGuid)
  );
}

/** Makes `position` count, or stop counting, against its quotas and its seat. */
export function setPositionCounted(
  event: EventState,
  position: records.PositionRecord,
  isCounted: boolean,
): void {
  const { orderedCounts, positionIdsBySeat } = getInventory(event, position.subevent);
  const key = getProductKey(position);
  orderedCounts.set(key, (orderedCounts.get(key) ?? 0) + (isCounted ? 1 : -1));
  if (!position.seat) return;
  if (isCounted) positionIdsBySeat.set(position.seat.seat_guid, position.id);
  else positionIdsBySeat.delete(position.seat.seat_guid);
}

export interface SeatState extends records.SeatReference {
  subevent: number | null;
  product: number | null;
  blocked: boolean;
  orderposition: number | null;
  cartposition: number | null;
  voucher: null;
}

export function listSeats(
  state: ShopState,
  event: EventState,
  subeventId: number | null,
): SeatState[] {
  const occurrence = getOccurrence(event, subeventId);
  const inventory = getInventory(event, subeventId);
  const holdIds = new Map(listHolds(inventory).map((hold) => [hold.seat?.seat_guid, hold.id]));
  return [...getPlanSeats(state, occurrence)].map(([seatGuid, { reference, category }]) => ({
    ...reference,
    subevent: subeventId,
    product: occurrence.seat_category_mapping[category] ?? null,
    blocked: inventory.blockedSeats.has(seatGuid),
    orderposition: inventory.positionIdsBySeat.get(seatGuid) ?? null,
    cartposition: holdIds.get(seatGuid) ?? null,
    voucher: null,
  }));
}
