import type { AppDependencies } from '@/core/dependencies';
import type { Order } from '@/domain/api/orders';
import { type CartLine, listCartTickets } from '@/domain/cart';
import { createTicketCode } from '@/domain/ids';

/** Copies `lines` into an order with new ids and ticket codes, so that it also exists offline. */
export function createOrder(
  lines: readonly CartLine[],
  startedAt: string,
  { createUuid, getRandomBytes, language }: AppDependencies,
): Order {
  const [firstLine] = lines;
  if (!firstLine) throw new Error('lines must not be empty');
  const { eventId, eventTitle, venue } = firstLine.offer;
  return {
    id: createUuid(),
    eventId,
    eventTitle,
    venue,
    language,
    startedAt,
    tickets: listCartTickets(lines).map(({ offer, seat, holder }) => ({
      id: createUuid(),
      code: createTicketCode(getRandomBytes),
      timeSlotId: offer.timeSlotId,
      slotStartsAt: offer.slotStartsAt,
      priceCategoryId: offer.priceCategoryId,
      priceCategoryName: offer.categoryName,
      priceCents: offer.priceCents,
      vatRatePercent: offer.vatRatePercent,
      seatId: seat?.id ?? null,
      seatLabel: seat?.label ?? null,
      holderName: holder?.name ?? null,
      holderEmail: holder?.email ?? null,
    })),
  };
}
