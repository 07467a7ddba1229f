import { calculateVatTotals, sumCents, type VatRatePercent, type VatTotal } from './money';

/** One price category in one time slot, with the names and the price that a ticket copies. */
export interface Offer {
  eventId: string;
  eventTitle: string;
  venue: string;
  timeSlotId: string;
  slotStartsAt: string;
  priceCategoryId: string;
  categoryName: string;
  priceCents: number;
  vatRatePercent: VatRatePercent;
  requiresName: boolean;
}

export interface CartSeat {
  id: string;
  /** As printed on the ticket, such as "Stalls · Row D · Seat 11". */
  label: string;
  /** Server time. Null until the server has confirmed the hold. */
  holdExpiresAt: string | null;
}

export interface TicketHolder {
  name: string | null;
  email: string | null;
}

/** Unseated tickets of one offer share a line. A seat has a line of its own, with quantity 1. */
export interface CartLine {
  id: string;
  offer: Offer;
  seat: CartSeat | null;
  quantity: number;
  /** By ticket index within the line. Can be shorter than `quantity`. */
  holders: TicketHolder[];
}

export interface CartTicket {
  lineId: string;
  offer: Offer;
  seat: CartSeat | null;
  holder: TicketHolder | null;
}

export type OfferReference = Pick<Offer, 'timeSlotId' | 'priceCategoryId'>;

/** Also the id of the offer's unseated cart line. */
export function getOfferId({ timeSlotId, priceCategoryId }: OfferReference): string {
  return `${timeSlotId}/${priceCategoryId}`;
}

export function getSeatLineId(timeSlotId: string, seatId: string): string {
  return `${timeSlotId}/seat/${seatId}`;
}

export function countTickets(lines: readonly CartLine[]): number {
  return lines.reduce((ticketCount, line) => ticketCount + line.quantity, 0);
}

/** By offer id. */
export function countUnseatedTickets(lines: readonly CartLine[]): Record<string, number> {
  return Object.fromEntries(
    lines.filter(({ seat }) => seat === null).map(({ id, quantity }) => [id, quantity]),
  );
}

export function calculateLineCents({ offer, quantity }: CartLine): number {
  return offer.priceCents * quantity;
}

export function calculateCartTotalCents(lines: readonly CartLine[]): number {
  return sumCents(lines.map(calculateLineCents));
}

export function calculateCartVatTotals(lines: readonly CartLine[]): VatTotal[] {
  return calculateVatTotals(
    lines.map((line) => ({
      grossCents: calculateLineCents(line),
      vatRatePercent: line.offer.vatRatePercent,
    })),
  );
}

/** Expands `lines` to one item per ticket, in cart order. */
export function listCartTickets(lines: readonly CartLine[]): CartTicket[] {
  return lines.flatMap(({ id, offer, seat, quantity, holders }) =>
    Array.from({ length: quantity }, (_, index) => ({
      lineId: id,
      offer,
      seat,
      holder: holders[index] ?? null,
    })),
  );
}

export function isRequiredNameMissing(lines: readonly CartLine[]): boolean {
  return listCartTickets(lines).some(({ offer, holder }) => offer.requiresName && !holder?.name);
}

export function hasSeats(lines: readonly CartLine[]): boolean {
  return lines.some((line) => line.seat !== null);
}

/** Parses a typed ticket count. Returns null unless `text` is a whole, non-negative number. */
export function parseQuantity(text: string): number | null {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : null;
}
