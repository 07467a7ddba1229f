/** The checks and error texts that cart positions and order positions share. */
import { z } from 'zod';
import { getOccurrence, getPlanSeats, listProductQuotas } from './inventory';
import type { Product, QuotaRecord, SeatReference } from './records';
import { type EventState, Refusal, SALES_CHANNEL, type ShopState } from './state';

export type FieldErrors = Record<string, string[]>;

export const priceSchema = z.string().regex(/^-?\d+(\.\d{1,2})?$/, 'A valid number is required.');
export const dateTimeSchema = z.iso.datetime({ offset: true });
export const salesChannelSchema = z
  .enum(['web', SALES_CHANNEL], {
    error: ({ input }) => `Object with identifier=${String(input)} does not exist.`,
  })
  .default('web');

export const productSchema = z.object({
  item: z.int(),
  variation: z.int().nullable().default(null),
  subevent: z.int().nullable().default(null),
  seat: z.string().nullable().default(null),
});

export type RequestedProduct = z.infer<typeof productSchema>;

/** Refuses with one list of messages per top-level field, as the shop's framework does. */
export function parseBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body ?? {});
  if (result.success) return result.data;
  throw new Refusal(400, z.flattenError(result.error).fieldErrors);
}

export function describeExceededQuota(quota: QuotaRecord): string {
  return `There is not enough quota available on quota "${quota.name}" to perform the operation.`;
}

export function describeTakenSeat(seat: SeatReference): string {
  return `The selected seat "${seat.name}" is not available.`;
}

/** Checks that `product` exists and is active. `force` does not skip this. */
export function findProductErrors(event: EventState, product: Product): FieldErrors | null {
  const item = event.items.get(product.item);
  if (!item) return { item: ['The specified item does not belong to this event.'] };
  if (!item.active) return { item: ['The specified item is not active.'] };
  if (event.record.has_subevents && product.subevent === null) {
    return { subevent: ['You need to set a subevent.'] };
  }
  if (product.subevent !== null && !event.subevents.has(product.subevent)) {
    return { subevent: [`Invalid pk "${product.subevent}" - object does not exist.`] };
  }
  if (item.has_variations && product.variation === null) {
    return { variation: ['You should specify a variation for this item.'] };
  }
  if (product.variation !== null && !item.variations.some(({ id }) => id === product.variation)) {
    return { variation: ['The specified variation does not belong to the specified item.'] };
  }
  return null;
}

/** Returns why `product` is not offered in its subevent, whatever the numbers. */
export function findOfferError(event: EventState, product: Product): string | null {
  const itemName = event.items.get(product.item)?.name.en;
  const subevent = product.subevent === null ? undefined : event.subevents.get(product.subevent);
  const isDisabled =
    subevent?.item_price_overrides.some(
      ({ item, disabled }) => disabled && item === product.item,
    ) ||
    subevent?.variation_price_overrides.some(
      ({ variation, disabled }) => disabled && variation === product.variation,
    );
  if (isDisabled) return `The product "${itemName}" is not available on this date.`;
  if (listProductQuotas(event, product).length > 0) return null;
  return `The product "${itemName}" is not assigned to a quota.`;
}

/** Like the shop, this does not check that the item is the seat's own product. */
export function resolveSeat(
  state: ShopState,
  event: EventState,
  product: RequestedProduct,
): { seat: SeatReference | null; error?: string } {
  const occurrence = getOccurrence(event, product.subevent);
  const isSeated = Object.values(occurrence.seat_category_mapping).includes(product.item);
  if (product.seat === null) {
    const error = isSeated ? 'The specified product requires to choose a seat.' : undefined;
    return { seat: null, error };
  }
  if (!isSeated) {
    return { seat: null, error: 'The specified product does not allow to choose a seat.' };
  }
  const seat = getPlanSeats(state, occurrence).get(product.seat)?.reference;
  return seat ? { seat } : { seat: null, error: 'The specified seat does not exist.' };
}
