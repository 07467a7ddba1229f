import type { Generated } from 'kysely';
import type { LocalizedText, TimeSlot, UnsellableReason } from '@/domain/api/catalogue';
import type { VatRatePercent } from '@/domain/money';
import type { GeneratedTimestamp, Json, NullableTimestamp, Timestamp } from '../database/columns';

interface CatalogueRow {
  id: string;
  organisationId: string;
  isWithdrawn: Generated<boolean>;
}

export interface CatalogueTables {
  events: CatalogueRow & {
    shopSlug: string;
    title: Json<LocalizedText>;
    venue: Json<LocalizedText>;
    hasTimeSlots: boolean;
    unsellableReason: UnsellableReason | null;
  };
  eventSyncStates: {
    eventId: string;
    eventHash: string;
    offersHash: string;
    /** The cursor of the subevent list, on the shop's clock. */
    modifiedSince: string | null;
    syncedAt: Timestamp;
    fullySyncedAt: Timestamp;
  };
  openEvents: { eventId: string; organisationId: string; openedAt: GeneratedTimestamp };
  seatingPlans: {
    id: string;
    organisationId: string;
    shopPlanId: number;
    /** As the shop sends it. */
    layout: Json<unknown>;
    layoutHash: string;
  };
  priceCategories: CatalogueRow & {
    eventId: string;
    shopItemId: number;
    shopVariationId: number | null;
    sortIndex: number;
    name: Json<LocalizedText>;
    description: Json<LocalizedText>;
    priceCents: number;
    /** 0 if `unsellableReason` is `vat_rate`. */
    vatRatePercent: VatRatePercent;
    requiresName: boolean;
    minPerOrder: number | null;
    maxPerOrder: number | null;
    availableFrom: NullableTimestamp;
    availableUntil: NullableTimestamp;
    unsellableReason: UnsellableReason | null;
  };
  timeSlots: CatalogueRow & {
    eventId: string;
    /** Null for an event without subevents. */
    shopSubeventId: number | null;
    startsAt: Timestamp;
    endsAt: Timestamp;
    seatingPlanId: string | null;
    seatCategories: Json<TimeSlot['seatCategories']>;
    offerOverrides: Json<TimeSlot['offerOverrides']>;
  };
  quotas: CatalogueRow & {
    timeSlotId: string;
    shopQuotaId: number;
    priceCategoryIds: string[];
    size: number | null;
    shopAvailableCount: number | null;
    reservedCount: Generated<number>;
    /** When the request that returned `shopAvailableCount` started. */
    fetchedAt: Timestamp;
  };
  quotaReservations: {
    orderId: string;
    quotaId: string;
    ticketCount: number;
    includedAt: NullableTimestamp;
  };
}
