import { z } from 'zod';
import * as schemas from './catalogue-schemas';
import { getEventPath, type ShopPage, type ShopTransport } from './transport';

export interface ShopSeatFilter {
  /** False: sold, held or reserved by a voucher. It ignores `blocked`. */
  isAvailable?: boolean;
  isBlocked?: boolean;
}

export interface ShopCatalogueClient {
  /** Throws `unauthorized` unless the token may change the organizer's settings. */
  listSalesChannelIds(): Promise<string[]>;
  listEvents(): Promise<schemas.ShopEvent[]>;
  /** With `modifiedSince`, deletions are not reported. */
  listSubevents(
    eventSlug: string,
    filter: { endsAfter: Date; modifiedSince?: string },
  ): Promise<ShopPage<schemas.ShopSubevent>>;
  listItems(eventSlug: string): Promise<schemas.ShopItem[]>;
  listItemCategories(eventSlug: string): Promise<schemas.ShopItemCategory[]>;
  listTaxRules(eventSlug: string): Promise<schemas.ShopTaxRule[]>;
  /** Answers 404 before pretix 2027.1, where `readIsAttendeeNameRequired` applies. */
  listQuestionnaires(eventSlug: string): Promise<schemas.ShopQuestionnaire[]>;
  readIsAttendeeNameRequired(eventSlug: string): Promise<boolean>;
  /** Lists all of the event's quotas if `subeventIds` is empty. */
  listQuotas(eventSlug: string, subeventIds: readonly number[]): Promise<schemas.ShopQuota[]>;
  getSeatingPlan(planId: number): Promise<schemas.ShopSeatingPlan>;
  /** `subeventId` is null for an event without subevents. */
  listSeats(
    eventSlug: string,
    subeventId: number | null,
    filter?: ShopSeatFilter,
  ): Promise<schemas.ShopSeat[]>;
}

export function createCatalogueClient(transport: ShopTransport): ShopCatalogueClient {
  const { send, readAll, readPages } = transport;
  return {
    async listSalesChannelIds() {
      const channels = await readAll('saleschannels/', z.object({ identifier: z.string() }));
      return channels.map(({ identifier }) => identifier);
    },

    listEvents: () => readAll('events/', schemas.shopEventSchema),
    async listSubevents(eventSlug, { endsAfter, modifiedSince }) {
      const pages = readPages(`${getEventPath(eventSlug)}subevents/`, schemas.shopSubeventSchema, {
        ends_after: endsAfter.toISOString(),
        modified_since: modifiedSince,
      });
      const result: ShopPage<schemas.ShopSubevent> = { items: [], generatedAt: null };
      for await (const { items, generatedAt } of pages) {
        result.items.push(...items);
        result.generatedAt = generatedAt;
      }
      return result;
    },
    listItems: (eventSlug) => readAll(`${getEventPath(eventSlug)}items/`, schemas.shopItemSchema),
    listItemCategories: (eventSlug) =>
      readAll(`${getEventPath(eventSlug)}categories/`, schemas.shopItemCategorySchema),
    listTaxRules: (eventSlug) =>
      readAll(`${getEventPath(eventSlug)}taxrules/`, schemas.shopTaxRuleSchema),
    listQuestionnaires: (eventSlug) =>
      readAll(`${getEventPath(eventSlug)}questionnaires/`, schemas.shopQuestionnaireSchema),
    async readIsAttendeeNameRequired(eventSlug) {
      const settings = await send({
        method: 'GET',
        path: `${getEventPath(eventSlug)}settings/`,
        responseSchema: z.object({
          attendee_names_asked: z.boolean(),
          attendee_names_required: z.boolean(),
        }),
      });
      return settings.attendee_names_asked && settings.attendee_names_required;
    },
    listQuotas: (eventSlug, subeventIds) =>
      readAll(`${getEventPath(eventSlug)}quotas/`, schemas.shopQuotaSchema, {
        with_availability: true,
        subevent__in: subeventIds.length > 0 ? subeventIds.join(',') : undefined,
      }),
    getSeatingPlan: (planId) =>
      send({
        method: 'GET',
        path: `seatingplans/${planId}/`,
        responseSchema: schemas.shopSeatingPlanSchema,
      }),
    listSeats(eventSlug, subeventId, filter = {}) {
      const subeventPath = subeventId === null ? '' : `subevents/${subeventId}/`;
      return readAll(`${getEventPath(eventSlug)}${subeventPath}seats/`, schemas.shopSeatSchema, {
        is_available: filter.isAvailable,
        blocked: filter.isBlocked,
      });
    },
  };
}
