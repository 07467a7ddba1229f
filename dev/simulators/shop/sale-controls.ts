/** What online buyers and the shop's own staff do. A refusal throws, as the API would refuse. */
import { randomBytes } from 'node:crypto';
import { createTicketCode } from '@/domain/ids';
import { createCartPosition } from './carts';
import { cancelOrder, cancelPosition, expireOrder } from './change-order';
import { createOrder } from './create-order';
import { countAvailable, getOccurrence, getPlanSeats, listProductQuotas } from './inventory';
import type { CartPositionRecord, OrderRecord } from './records';
import { redeemTicket } from './redeem';
import { getEvent, getInventory, getOrder, requireRecord, touchOrder } from './state';
import type { ShopState, Ticket } from './state';
import type { RequestedProduct } from './validation';

export interface SlotReference {
  eventSlug: string;
  /** Omitted or null for an event without subevents. */
  subeventId?: number | null;
}

export interface OnlineSelection extends SlotReference {
  /** One ticket per seat, as the first variation of the seat's item. */
  seatGuids?: string[];
  /** Without seats: this many tickets (default 1) of `itemId` (default: the first item). */
  ticketCount?: number;
  itemId?: number;
}

export interface OnlineSale extends OnlineSelection {
  isPaid?: boolean;
  buyerName?: string;
  email?: string;
  attendeeNames?: string[];
}

export interface SaleControls {
  sellOnline(sale: OnlineSale): OrderRecord;
  /** Sells the first item until `remainingCount` (default 0) tickets of it are left. */
  fillSlotOnline(slot: SlotReference, remainingCount?: number): void;
  /** Puts tickets into an online buyer's cart for 30 minutes. */
  holdOnline(selection: OnlineSelection): CartPositionRecord[];
  /** Ends every cart position now, the box office's too. */
  expireHolds(): void;
  setSeatBlocked(slot: SlotReference, seatGuid: string, isBlocked: boolean): void;
  cancelOrder(code: string): void;
  expireOrder(code: string): void;
  /** The order feed does not report this. */
  deleteOrder(code: string): void;
  updateOrder(
    code: string,
    changes: Partial<Pick<OrderRecord, 'email' | 'testmode' | 'datetime'>>,
  ): void;
  cancelTicket(secret: string): void;
  blockTicket(secret: string): void;
  /** Returns the new secret. */
  regenerateSecret(secret: string): string;
  /** Scans a ticket with the shop's own app. */
  checkIn(secret: string): void;
  revertCheckIn(secret: string): void;
}

const MAX_POSITIONS_PER_ORDER = 500;

function listProducts(
  state: ShopState,
  { eventSlug, subeventId = null, seatGuids, ticketCount = 1, itemId }: OnlineSelection,
): (RequestedProduct & { price: string })[] {
  const event = getEvent(state, eventSlug);
  const occurrence = getOccurrence(event, subeventId);
  const seats = seatGuids ?? Array.from({ length: ticketCount }, () => null);
  return seats.map((seat) => {
    const category = seat && requireRecord(getPlanSeats(state, occurrence).get(seat)).category;
    const [firstItemId] = event.items.keys();
    const id = category ? occurrence.seat_category_mapping[category] : (itemId ?? firstItemId);
    const item = requireRecord(event.items.get(requireRecord(id)));
    const [variation] = item.variations;
    const price = variation?.default_price ?? item.default_price;
    return { item: item.id, variation: variation?.id ?? null, subevent: subeventId, seat, price };
  });
}

export function createSaleControls(state: ShopState): SaleControls {
  const getTicket = (secret: string): Ticket => requireRecord(state.ticketsBySecret.get(secret));

  function sellOnline(sale: OnlineSale): OrderRecord {
    const { isPaid = true, buyerName, email = 'buyer@example.org', attendeeNames = [] } = sale;
    return createOrder(state, getEvent(state, sale.eventSlug), {
      status: isPaid ? 'p' : 'n',
      payment_provider: 'banktransfer',
      email,
      invoice_address: buyerName ? { name: buyerName } : null,
      positions: listProducts(state, sale).map((product, index) => ({
        ...product,
        attendee_name: attendeeNames[index],
      })),
    });
  }

  return {
    sellOnline,
    fillSlotOnline(slot, remainingCount = 0) {
      const event = getEvent(state, slot.eventSlug);
      const availableCounts = listProductQuotas(event, requireRecord(listProducts(state, slot)[0]))
        .map((quota) => countAvailable(event, quota))
        .filter((count) => count !== null);
      if (availableCounts.length === 0) throw new Error(`${slot.eventSlug} has no limited quota`);
      let ticketCount = Math.min(...availableCounts) - remainingCount;
      for (; ticketCount > 0; ticketCount -= MAX_POSITIONS_PER_ORDER) {
        sellOnline({ ...slot, ticketCount: Math.min(ticketCount, MAX_POSITIONS_PER_ORDER) });
      }
    },
    holdOnline: (selection) =>
      listProducts(state, selection).map((product) =>
        createCartPosition(state, getEvent(state, selection.eventSlug), product),
      ),
    expireHolds() {
      for (const event of state.events.values()) {
        for (const hold of event.cartPositions.values()) hold.expires = new Date().toISOString();
      }
    },
    setSeatBlocked({ eventSlug, subeventId = null }, seatGuid, isBlocked) {
      const { blockedSeats } = getInventory(getEvent(state, eventSlug), subeventId);
      if (isBlocked) blockedSeats.add(seatGuid);
      else blockedSeats.delete(seatGuid);
    },
    cancelOrder: (code) => cancelOrder(state, getOrder(state, code)),
    expireOrder: (code) => expireOrder(state, getOrder(state, code)),
    deleteOrder(code) {
      const order = getOrder(state, code);
      if (order.status !== 'c') cancelOrder(state, order);
      state.orders.delete(code);
      state.orderChanges = state.orderChanges.filter((change) => change.order !== order);
      for (const { id, secret } of order.positions) {
        state.ticketsByPositionId.delete(id);
        state.ticketsBySecret.delete(secret);
      }
    },
    updateOrder: (code, changes) =>
      touchOrder(state, Object.assign(getOrder(state, code), changes)),
    cancelTicket: (secret) => cancelPosition(state, getTicket(secret)),
    blockTicket(secret) {
      getTicket(secret).position.blocked = ['admin'];
      touchOrder(state, getTicket(secret).order);
    },
    regenerateSecret(secret) {
      const ticket = getTicket(secret);
      ticket.position.secret = createTicketCode(randomBytes);
      state.ticketsBySecret.delete(secret);
      state.ticketsBySecret.set(ticket.position.secret, ticket);
      touchOrder(state, ticket.order);
      return ticket.position.secret;
    },
    checkIn(secret) {
      const { checkInLists } = getEvent(state, getTicket(secret).order.event);
      redeemTicket(state, { secret, lists: checkInLists.map((list) => list.id) });
    },
    revertCheckIn(secret) {
      getTicket(secret).position.checkins = [];
      touchOrder(state, getTicket(secret).order);
    },
  };
}
