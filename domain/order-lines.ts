import type { Ticket } from './api/orders';

export type LineTicket = Pick<
  Ticket,
  'priceCategoryName' | 'priceCents' | 'vatRatePercent' | 'slotStartsAt'
>;

export interface OrderLine extends LineTicket {
  quantity: number;
  grossCents: number;
}

/** One line for each slot, category and price, ordered by slot. `sign` is -1 for a reversal. */
export function groupTickets(tickets: readonly LineTicket[], sign: 1 | -1 = 1): OrderLine[] {
  const linesByKey = new Map<string, OrderLine>();
  for (const ticket of tickets) {
    const { slotStartsAt, priceCategoryName, priceCents, vatRatePercent } = ticket;
    const key = [slotStartsAt, priceCents, vatRatePercent, priceCategoryName].join('/');
    const quantity = (linesByKey.get(key)?.quantity ?? 0) + sign;
    linesByKey.set(key, { ...ticket, quantity, grossCents: quantity * priceCents });
  }
  return [...linesByKey.values()].sort(
    (first, second) => Date.parse(first.slotStartsAt) - Date.parse(second.slotStartsAt),
  );
}
