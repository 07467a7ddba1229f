import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { findExceededQuotas, isSeatAvailable } from './inventory';
import type { CartPositionRecord } from './records';
import { createId, type EventState, getInventory, Refusal, type ShopState } from './state';
import * as validation from './validation';

const DEFAULT_HOLD_MS = 30 * 60_000;

const cartPositionSchema = validation.productSchema.extend({
  cart_id: z
    .string()
    .endsWith('@api', 'Cart ID should end in @api or be empty.')
    .default(() => `${randomUUID()}@api`),
  price: validation.priceSchema,
  expires: validation.dateTimeSchema.default(() =>
    new Date(Date.now() + DEFAULT_HOLD_MS).toISOString(),
  ),
  sales_channel: validation.salesChannelSchema,
});

export function createCartPosition(
  state: ShopState,
  event: EventState,
  body: unknown,
): CartPositionRecord {
  const request = validation.parseBody(cartPositionSchema, body);
  const productErrors = validation.findProductErrors(event, request);
  if (productErrors) throw new Refusal(400, productErrors);
  const offerError = validation.findOfferError(event, request);
  if (offerError) throw new Refusal(400, { non_field_errors: [offerError] });
  const { seat, error } = validation.resolveSeat(state, event, request);
  if (error) throw new Refusal(400, { seat: [error] });

  const [exceededQuota] = findExceededQuotas(event, [request]);
  if (exceededQuota) throw new Refusal(400, [validation.describeExceededQuota(exceededQuota)]);
  const inventory = getInventory(event, request.subevent);
  if (seat && !isSeatAvailable(inventory, seat.seat_guid)) {
    throw new Refusal(400, { seat: [validation.describeTakenSeat(seat)] });
  }

  const cartPosition = { ...request, id: createId(state), seat };
  event.cartPositions.set(cartPosition.id, cartPosition);
  inventory.cartPositions.set(cartPosition.id, cartPosition);
  return cartPosition;
}

export function deleteCartPosition(event: EventState, cartPosition: CartPositionRecord): void {
  event.cartPositions.delete(cartPosition.id);
  getInventory(event, cartPosition.subevent).cartPositions.delete(cartPosition.id);
}
