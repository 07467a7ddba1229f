import type { RootState } from '@/core/thunk';
import { calculateCartTotalCents, type CartLine, countTickets } from '@/domain/cart';
import type { CartState } from './slice';

export function selectCart(state: RootState): CartState {
  return state.cart;
}

export function selectCartLines(state: RootState): CartLine[] {
  return state.cart.lines;
}

export function selectCartLine(state: RootState, lineId: string): CartLine | undefined {
  return state.cart.lines.find(({ id }) => id === lineId);
}

export function selectIsCartEmpty(state: RootState): boolean {
  return state.cart.lines.length === 0;
}

/** A cart holds tickets of one event. */
export function selectCartEventId(state: RootState): string | null {
  return state.cart.lines[0]?.offer.eventId ?? null;
}

export function selectCartTicketCount(state: RootState): number {
  return countTickets(state.cart.lines);
}

export function selectCartTotalCents(state: RootState): number {
  return calculateCartTotalCents(state.cart.lines);
}

export function selectIsPersonalised(state: RootState): boolean {
  return state.cart.lines.some(({ holders }) => holders.some(({ name, email }) => name ?? email));
}
