/**
 * Our id of a shop resource is a hash of its ids in the shop. It needs no look-up, and it is the
 * same whichever sync sees the resource first.
 */
import { createHash } from 'node:crypto';

/** A name-based UUID of version 8 (RFC 9562). */
function deriveId(...parts: (string | number | null)[]): string {
  const hex = createHash('sha256').update(JSON.stringify(parts)).digest('hex');
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*$/, '$1-$2-8$3-8$4-$5');
}

export function getEventId(organisationId: string, eventSlug: string): string {
  return deriveId('event', organisationId, eventSlug);
}

export function getTimeSlotId(eventId: string, subeventId: number | null): string {
  return deriveId('time slot', eventId, subeventId);
}

export function getPriceCategoryId(
  eventId: string,
  itemId: number,
  variationId: number | null,
): string {
  return deriveId('price category', eventId, itemId, variationId);
}

export function getQuotaId(eventId: string, shopQuotaId: number): string {
  return deriveId('quota', eventId, shopQuotaId);
}

export function getSeatingPlanId(organisationId: string, shopPlanId: number): string {
  return deriveId('seating plan', organisationId, shopPlanId);
}

export function getOnlineOrderId(eventId: string, code: string): string {
  return deriveId('online order', eventId, code);
}

export function getOnlineTicketId(onlineOrderId: string, shopPositionId: number): string {
  return deriveId('online ticket', onlineOrderId, shopPositionId);
}
