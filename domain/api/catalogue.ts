import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { centsSchema, idSchema, timestampSchema, vatRatePercentSchema } from './fields';

/** The server fills a language that the shop lacks from one that it has. */
export const localizedTextSchema = z.object({ en: z.string(), de: z.string() });

/** What one price category costs and when it is sold. Read it with `getOffer`. */
const offerTermsSchema = z.object({
  priceCents: centsSchema,
  availableFrom: timestampSchema.nullable(),
  availableUntil: timestampSchema.nullable(),
});

/** How many tickets of one shop item an order may have, if it has any. */
const orderLimitSchema = z.object({
  /** The price categories with the same `itemId` are counted together. */
  itemId: z.int(),
  minCount: z.int().nullable(),
  maxCount: z.int().nullable(),
});

export const priceCategorySchema = offerTermsSchema.extend({
  id: idSchema,
  /** "Adult", or "Stalls · Adult" for a variation. */
  name: localizedTextSchema,
  /** One line of plain text; may be empty. */
  description: localizedTextSchema,
  vatRatePercent: vatRatePercentSchema,
  requiresName: z.boolean(),
  orderLimit: orderLimitSchema.nullish(),
});

export const eventSchema = z.object({
  id: idSchema,
  title: localizedTextSchema,
  venue: localizedTextSchema,
  /** False for an event with a single date, which has exactly one time slot. */
  hasTimeSlots: z.boolean(),
  /** In the shop's order. */
  priceCategories: z.array(priceCategorySchema),
});

export const timeSlotSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  startsAt: timestampSchema,
  /** The end of the starting day if the shop names no end. A slot is on sale until then. */
  endsAt: timestampSchema,
  /** Null for an unseated slot. */
  seatingPlanId: idSchema.nullable(),
  /** The price category ids of each category name in the seating plan. These require a seat. */
  seatCategories: z.record(z.string(), z.array(idSchema)),
  /** By price category id: terms that replace the category's own, or null if it is not sold. */
  offerOverrides: z.record(z.string(), offerTermsSchema.nullable()),
});

/**
 * A ticket takes one unit from every quota of its slot that lists its price category. A category
 * that no quota lists is not on sale in that slot.
 */
export const quotaSchema = z.object({
  id: idSchema,
  timeSlotId: idSchema,
  priceCategoryIds: z.array(idSchema),
  /** Null if unlimited. */
  size: z.int().nullable(),
  /** Null if unlimited. Open orders and seat holds are already subtracted. */
  availableCount: z.int().nullable(),
});

const availabilitySchema = z.object({
  /** Opaque. The next request sends it as `since`. */
  version: z.string(),
  /** True: the lists are the whole catalogue. False: they hold what changed after `since`. */
  isComplete: z.boolean(),
  /** When the server last read the shop; null if it never has. */
  shopSyncedAt: timestampSchema.nullable(),
  events: z.array(eventSchema),
  timeSlots: z.array(timeSlotSchema),
  quotas: z.array(quotaSchema),
  /** Ids of withdrawn events, time slots and quotas. Slots that have ended are not listed. */
  removedIds: z.array(idSchema),
});

export const availabilityEndpoint = defineEndpoint({
  method: 'GET',
  path: '/availability',
  access: 'device',
  query: z.object({
    since: z.string().max(8000).optional(),
    /** The event that is open on the register. The server polls the shop often for it. */
    eventId: idSchema.optional(),
  }),
  response: availabilitySchema,
});

export const UNSELLABLE_REASONS = [
  'not_live',
  'test_mode',
  'currency',
  'sales_channel',
  'vat_rate',
  'price',
  'free_price',
  'voucher',
  'add_on',
  'bundle',
  'approval',
  'membership',
  'gift_card',
  'sale_period',
  'no_quota',
  'seating_plan',
] as const;

export const SHOP_SYNC_ERRORS = ['unreachable', 'busy', 'unauthorized', 'failed'] as const;

const shopSyncStatusSchema = z.object({
  /** False until the provider has stored the shop's address and token. */
  isConnected: z.boolean(),
  catalogueSyncedAt: timestampSchema.nullable(),
  ordersSyncedAt: timestampSchema.nullable(),
  /** The latest failure that no successful run has followed. `message` is technical English. */
  lastError: z
    .object({ kind: z.enum(SHOP_SYNC_ERRORS), message: z.string(), occurredAt: timestampSchema })
    .nullable(),
  unsellable: z.array(
    z.object({
      id: idSchema,
      eventTitle: localizedTextSchema,
      /** Null if the reason applies to the event. */
      priceCategoryName: localizedTextSchema.nullable(),
      reason: z.enum(UNSELLABLE_REASONS),
    }),
  ),
});

export const shopSyncStatusEndpoint = defineEndpoint({
  method: 'GET',
  path: '/shop-sync',
  access: 'cashier',
  response: shopSyncStatusSchema,
});

export type LocalizedText = z.infer<typeof localizedTextSchema>;
export type OfferTerms = z.infer<typeof offerTermsSchema>;
export type OrderLimit = z.infer<typeof orderLimitSchema>;
export type PriceCategory = z.infer<typeof priceCategorySchema>;
export type CatalogueEvent = z.infer<typeof eventSchema>;
export type TimeSlot = z.infer<typeof timeSlotSchema>;
export type Quota = z.infer<typeof quotaSchema>;
export type Availability = z.infer<typeof availabilitySchema>;
export type UnsellableReason = (typeof UNSELLABLE_REASONS)[number];
export type ShopSyncErrorKind = (typeof SHOP_SYNC_ERRORS)[number];
export type ShopSyncStatus = z.infer<typeof shopSyncStatusSchema>;
