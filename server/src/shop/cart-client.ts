import { z } from 'zod';
import { formatDecimalCents } from '@/domain/money';
import { isShopError } from './errors';
import { type ShopCartPosition, shopCartPositionSchema } from './order-schemas';
import { getEventPath, type ShopTransport } from './transport';

/** One ticket, by the shop's ids. */
export interface ShopProduct {
  itemId: number;
  variationId: number | null;
  subeventId: number | null;
  seatGuid: string | null;
  priceCents: number;
}

export interface NewShopCartPosition extends ShopProduct {
  /** Must end in `@api`. An order that consumes a cart deletes all of its positions. */
  cartId: string;
  expiresAt: Date;
}

export interface ShopCartClient {
  /** Throws `seat_taken` or `quota_exceeded`. A cart position cannot be updated. */
  createCartPosition(
    eventSlug: string,
    position: NewShopCartPosition,
    idempotencyKey?: string,
  ): Promise<ShopCartPosition>;
  /** Succeeds if the position no longer exists. */
  deleteCartPosition(eventSlug: string, cartPositionId: number): Promise<void>;
}

export function toProductFields(product: ShopProduct): Record<string, unknown> {
  return {
    item: product.itemId,
    variation: product.variationId,
    subevent: product.subeventId,
    seat: product.seatGuid,
    price: formatDecimalCents(product.priceCents),
  };
}

export function createCartClient({ send }: ShopTransport, salesChannel: string): ShopCartClient {
  const toBody = (position: NewShopCartPosition): unknown => ({
    ...toProductFields(position),
    cart_id: position.cartId,
    expires: position.expiresAt.toISOString(),
    sales_channel: salesChannel,
  });
  return {
    createCartPosition: (eventSlug, position, idempotencyKey) =>
      send({
        method: 'POST',
        path: `${getEventPath(eventSlug)}cartpositions/`,
        body: toBody(position),
        idempotencyKey,
        responseSchema: shopCartPositionSchema,
      }),
    async deleteCartPosition(eventSlug, cartPositionId) {
      const path = `${getEventPath(eventSlug)}cartpositions/${cartPositionId}/`;
      try {
        await send({ method: 'DELETE', path, responseSchema: z.unknown() });
      } catch (error) {
        if (!isShopError(error, 'not_found')) throw error;
      }
    },
  };
}
