/** The shop's order resources, with its field names. Fields that we do not read are omitted. */
import { z } from 'zod';
import { dateTimeSchema, decimalSchema } from './catalogue-schemas';

const seatSchema = z
  .object({
    seat_guid: z.string(),
    zone_name: z.string(),
    row_name: z.string(),
    row_label: z.string().nullable(),
    seat_number: z.string(),
    seat_label: z.string().nullable(),
  })
  .nullable();

export const shopCartPositionSchema = z.object({
  id: z.int(),
  cart_id: z.string(),
  expires: dateTimeSchema,
  seat: seatSchema,
});

export const shopCheckInsSchema = z.array(z.object({ type: z.string(), datetime: dateTimeSchema }));

const positionSchema = z.object({
  id: z.int(),
  positionid: z.int(),
  item: z.int(),
  variation: z.int().nullable(),
  subevent: z.int().nullable(),
  price: decimalSchema,
  secret: z.string(),
  attendee_name: z.string().nullable(),
  attendee_email: z.string().nullable(),
  seat: seatSchema,
  /** Stays false when the whole order is cancelled. */
  canceled: z.boolean(),
  blocked: z.array(z.string()).nullable(),
  checkins: shopCheckInsSchema,
});

const transferSchema = z.object({ local_id: z.int(), state: z.string(), amount: decimalSchema });

export const shopOrderSchema = z.object({
  code: z.string(),
  event: z.string(),
  /** Pending, paid, expired or cancelled. */
  status: z.enum(['n', 'p', 'e', 'c']),
  testmode: z.boolean(),
  email: z.string().nullable(),
  datetime: dateTimeSchema,
  last_modified: dateTimeSchema,
  total: decimalSchema,
  /** `foyer_order_id` is set on the orders that we created. */
  api_meta: z.object({ foyer_order_id: z.uuid().optional() }).catch({}),
  invoice_address: z.object({ name: z.string().nullable() }).nullable(),
  payments: z.array(transferSchema),
  refunds: z.array(transferSchema),
  positions: z.array(positionSchema),
});

export const shopCheckInListSchema = z.object({
  id: z.int(),
  subevent: z.int().nullable(),
  all_products: z.boolean(),
  limit_products: z.array(z.int()),
});

export const shopRedeemResultSchema = z.object({
  status: z.string(),
  reason: z.string().nullish(),
  position: z.object({ checkins: shopCheckInsSchema }).nullish(),
});

export type ShopCartPosition = z.infer<typeof shopCartPositionSchema>;
export type ShopCheckIns = z.infer<typeof shopCheckInsSchema>;
export type ShopOrderPosition = z.infer<typeof positionSchema>;
export type ShopOrder = z.infer<typeof shopOrderSchema>;
export type ShopCheckInList = z.infer<typeof shopCheckInListSchema>;
export type ShopRedeemResult = z.infer<typeof shopRedeemResultSchema>;

/** Converts a decimal string such as "12.50". */
export function parseShopCents(decimal: string): number {
  return Math.round(Number(decimal) * 100);
}
