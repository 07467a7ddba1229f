/** The shop's catalogue resources, with its field names. Fields that we do not read are omitted. */
import { z } from 'zod';

/** By locale, such as `de`, `de-informal` or `en`. Any locale can be absent. */
const textSchema = z.union([z.record(z.string(), z.string().nullable()), z.string()]).nullable();

/** A decimal string such as "12.50". */
export const decimalSchema = z.string().regex(/^-?\d+(\.\d+)?$/);
export const dateTimeSchema = z.iso.datetime({ offset: true });

const salesChannelsSchema = z.object({
  all_sales_channels: z.boolean(),
  limit_sales_channels: z.array(z.string()),
});

const salePeriodSchema = z.object({
  available_from: dateTimeSchema.nullable(),
  available_until: dateTimeSchema.nullable(),
});

const occurrenceSchema = z.object({
  date_from: dateTimeSchema,
  date_to: dateTimeSchema.nullable(),
  presale_start: dateTimeSchema.nullable(),
  seating_plan: z.int().nullable(),
  seat_category_mapping: z.record(z.string(), z.int()),
});

export const shopEventSchema = z.object({
  ...salesChannelsSchema.shape,
  ...occurrenceSchema.shape,
  slug: z.string(),
  name: textSchema,
  location: textSchema,
  timezone: z.string(),
  currency: z.string(),
  live: z.boolean(),
  testmode: z.boolean(),
  has_subevents: z.boolean(),
});

const priceOverrideSchema = salePeriodSchema.extend({
  price: decimalSchema.nullable(),
  disabled: z.boolean(),
});

export const shopSubeventSchema = occurrenceSchema.extend({
  id: z.int(),
  active: z.boolean(),
  item_price_overrides: z.array(priceOverrideSchema.extend({ item: z.int() })),
  variation_price_overrides: z.array(priceOverrideSchema.extend({ variation: z.int() })),
});

const productSchema = z.object({
  ...salesChannelsSchema.shape,
  ...salePeriodSchema.shape,
  id: z.int(),
  active: z.boolean(),
  description: textSchema,
  position: z.int(),
  require_approval: z.boolean(),
  require_membership: z.boolean(),
});

const variationSchema = productSchema.extend({
  value: textSchema,
  default_price: decimalSchema.nullable(),
});

export const shopItemSchema = productSchema.extend({
  name: textSchema,
  category: z.int().nullable(),
  default_price: decimalSchema,
  tax_rule: z.int().nullable(),
  personalized: z.boolean().optional(),
  free_price: z.boolean(),
  require_voucher: z.boolean(),
  require_bundling: z.boolean(),
  issue_giftcard: z.boolean(),
  min_per_order: z.int().nullable(),
  max_per_order: z.int().nullable(),
  addons: z.array(z.object({ min_count: z.int() })),
  bundles: z.array(z.unknown()),
  variations: z.array(variationSchema),
});

export const shopItemCategorySchema = z.object({ id: z.int(), is_addon: z.boolean() });

export const shopTaxRuleSchema = z.object({
  id: z.int(),
  rate: decimalSchema,
  price_includes_tax: z.boolean(),
});

export const shopQuestionnaireSchema = salesChannelsSchema.extend({
  type: z.string(),
  items: z.array(z.int()),
  rows: z.array(z.object({ datafield: z.string().nullable(), required: z.boolean() })),
});

export const shopQuotaSchema = z.object({
  id: z.int(),
  size: z.int().nullable(),
  items: z.array(z.int()),
  variations: z.array(z.int()),
  subevent: z.int().nullable(),
  available_number: z.int().nullable(),
});

export const shopSeatingPlanSchema = z.object({
  id: z.int(),
  layout: z.looseObject({
    zones: z.array(
      z.looseObject({ rows: z.array(z.looseObject({ seats: z.array(z.unknown()) })) }),
    ),
  }),
});

export const shopSeatSchema = z.object({
  seat_guid: z.string(),
  /** The item that the seat is sold as. Null: it cannot be sold. */
  product: z.int().nullable(),
  blocked: z.boolean(),
  orderposition: z.int().nullable(),
  cartposition: z.int().nullable(),
  voucher: z.int().nullable(),
});

export type ShopText = z.infer<typeof textSchema>;
export type ShopSalesChannels = z.infer<typeof salesChannelsSchema>;
export type ShopEvent = z.infer<typeof shopEventSchema>;
export type ShopSubevent = z.infer<typeof shopSubeventSchema>;
export type ShopItem = z.infer<typeof shopItemSchema>;
export type ShopVariation = z.infer<typeof variationSchema>;
export type ShopItemCategory = z.infer<typeof shopItemCategorySchema>;
export type ShopTaxRule = z.infer<typeof shopTaxRuleSchema>;
export type ShopQuestionnaire = z.infer<typeof shopQuestionnaireSchema>;
export type ShopQuota = z.infer<typeof shopQuotaSchema>;
export type ShopSeatingPlan = z.infer<typeof shopSeatingPlanSchema>;
export type ShopSeat = z.infer<typeof shopSeatSchema>;
