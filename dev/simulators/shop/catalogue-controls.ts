/** What the operator does in the shop's back office. Fields have the names of the shop's API. */
import type * as records from './records';
import { createId, getEvent, getInventory, requireRecord } from './state';
import type { PlanState, ShopState } from './state';

type Draft<Value, RequiredKey extends keyof Value> = Pick<Value, RequiredKey> & Partial<Value>;

export type ItemDraft = Draft<Omit<records.ItemRecord, 'variations'>, 'name' | 'default_price'> & {
  variations?: Draft<records.VariationRecord, 'value'>[];
  /** Adds a tax rule with this rate, unless `tax_rule` is given. */
  vatRatePercent?: number;
  /** Adds a questionnaire that requires the attendee's name. */
  requiresName?: boolean;
};

export interface CatalogueControls {
  /** The event gets a check-in list for all products and dates. */
  addEvent(event: Draft<records.EventRecord, 'slug' | 'name' | 'date_from'>): records.EventRecord;
  updateEvent(eventSlug: string, changes: Partial<records.EventRecord>): void;
  deleteEvent(eventSlug: string): void;
  addSubevent(
    eventSlug: string,
    subevent: Draft<records.SubeventRecord, 'date_from'>,
  ): records.SubeventRecord;
  updateSubevent(eventSlug: string, id: number, changes: Partial<records.SubeventRecord>): void;
  deleteSubevent(eventSlug: string, id: number): void;
  addTaxRule(eventSlug: string, rule: Draft<records.TaxRuleRecord, 'rate'>): records.TaxRuleRecord;
  addItemCategory(
    eventSlug: string,
    category: Omit<records.ItemCategoryRecord, 'id'>,
  ): records.ItemCategoryRecord;
  addItem(eventSlug: string, item: ItemDraft): records.ItemRecord;
  updateItem(eventSlug: string, id: number, changes: Partial<records.ItemRecord>): void;
  /** By default the quota lists all current items, and all variations of the listed items. */
  addQuota(eventSlug: string, quota: Draft<records.QuotaRecord, 'size'>): records.QuotaRecord;
  updateQuota(id: number, changes: Partial<Omit<records.QuotaRecord, 'subevent'>>): void;
  deleteQuota(id: number): void;
  /** Returns the plan's id. */
  addSeatingPlan(layout: records.Layout): number;
  replaceSeatingPlan(id: number, layout: records.Layout): void;
}

const ALL_CHANNELS = { all_sales_channels: true, limit_sales_channels: [] };
const DEFAULT_OCCURRENCE = {
  date_to: null,
  presale_start: null,
  presale_end: null,
  seating_plan: null,
  seat_category_mapping: {},
};

function createProductFields(state: ShopState): records.ProductFields {
  return {
    ...ALL_CHANNELS,
    id: createId(state),
    active: true,
    description: null,
    position: 0,
    available_from: null,
    available_until: null,
    require_approval: false,
    require_membership: false,
  };
}

function addTaxRule(
  state: ShopState,
  eventSlug: string,
  draft: Draft<records.TaxRuleRecord, 'rate'>,
): records.TaxRuleRecord {
  const name = { de: 'MwSt.', en: 'VAT' };
  const rule = { id: createId(state), name, price_includes_tax: true, ...draft };
  getEvent(state, eventSlug).taxRules.push(rule);
  return rule;
}

function addItem(state: ShopState, eventSlug: string, draft: ItemDraft): records.ItemRecord {
  const { variations = [], vatRatePercent, requiresName = false, ...fields } = draft;
  const event = getEvent(state, eventSlug);
  const rate = vatRatePercent?.toFixed(2);
  const taxRule = rate
    ? (event.taxRules.find((rule) => rule.rate === rate) ?? addTaxRule(state, eventSlug, { rate }))
    : null;
  const item: records.ItemRecord = {
    ...createProductFields(state),
    category: null,
    admission: true,
    personalized: requiresName,
    tax_rule: taxRule?.id ?? null,
    free_price: false,
    require_voucher: false,
    require_bundling: false,
    issue_giftcard: false,
    min_per_order: null,
    max_per_order: null,
    addons: [],
    bundles: [],
    has_variations: variations.length > 0,
    variations: variations.map((variation) => ({
      ...createProductFields(state),
      default_price: null,
      ...variation,
    })),
    ...fields,
  };
  event.items.set(item.id, item);
  if (requiresName) {
    event.questionnaires.push({
      ...ALL_CHANNELS,
      id: createId(state),
      type: 'position_purchase',
      items: [item.id],
      rows: [{ datafield: '@attendee_name_parts', required: true }],
    });
  }
  return item;
}

function storePlan(state: ShopState, id: number, layout: records.Layout): void {
  const seats: PlanState['seats'] = new Map();
  for (const { name: zoneName = '', rows } of layout.zones) {
    for (const row of rows) {
      for (const { seat_guid, seat_number, category } of row.seats) {
        const rowLabel = row.row_label?.replace('%s', row.row_number) ?? null;
        const seatLabel = row.seat_label?.replace('%s', seat_number) ?? null;
        const nameParts = [
          zoneName,
          rowLabel ?? `Row ${row.row_number}`,
          seatLabel ?? `Seat ${seat_number}`,
        ];
        const reference = {
          id: createId(state),
          seat_guid,
          name: nameParts.filter(Boolean).join(', '),
          zone_name: zoneName,
          row_name: row.row_number,
          row_label: rowLabel,
          seat_number,
          seat_label: seatLabel,
        };
        seats.set(seat_guid, { reference, category });
      }
    }
  }
  state.plans.set(id, { record: { id, name: `Plan ${id}`, layout }, seats });
}

export function createCatalogueControls(state: ShopState): CatalogueControls {
  function findQuotaOwner(id: number): Map<number, records.QuotaRecord> {
    const inventories = [...state.events.values()].flatMap((event) => [
      ...event.inventories.values(),
    ]);
    return requireRecord(inventories.find(({ quotas }) => quotas.has(id))).quotas;
  }

  return {
    addEvent(draft) {
      const record = {
        ...ALL_CHANNELS,
        ...DEFAULT_OCCURRENCE,
        location: null,
        timezone: 'Europe/Berlin',
        currency: 'EUR',
        live: true,
        testmode: false,
        has_subevents: false,
        ...draft,
      };
      const list = { name: 'Default', all_products: true, limit_products: [], subevent: null };
      state.events.set(record.slug, {
        record,
        subevents: new Map(),
        items: new Map(),
        itemCategories: [],
        taxRules: [],
        questionnaires: [],
        checkInLists: [{ ...list, id: createId(state) }],
        inventories: new Map(),
        cartPositions: new Map(),
      });
      return record;
    },
    updateEvent(eventSlug, changes) {
      Object.assign(getEvent(state, eventSlug).record, changes);
    },
    deleteEvent(eventSlug) {
      state.events.delete(eventSlug);
    },
    addSubevent(eventSlug, draft) {
      const { record, subevents } = getEvent(state, eventSlug);
      const subevent = {
        ...DEFAULT_OCCURRENCE,
        id: createId(state),
        event: eventSlug,
        name: record.name,
        location: record.location,
        active: true,
        last_modified: new Date().toISOString(),
        item_price_overrides: [],
        variation_price_overrides: [],
        ...draft,
      };
      subevents.set(subevent.id, subevent);
      return subevent;
    },
    updateSubevent(eventSlug, id, changes) {
      const subevent = requireRecord(getEvent(state, eventSlug).subevents.get(id));
      Object.assign(subevent, { last_modified: new Date().toISOString() }, changes);
    },
    deleteSubevent(eventSlug, id) {
      getEvent(state, eventSlug).subevents.delete(id);
      getEvent(state, eventSlug).inventories.delete(id);
    },
    addTaxRule: (eventSlug, draft) => addTaxRule(state, eventSlug, draft),
    addItemCategory(eventSlug, draft) {
      const category = { ...draft, id: createId(state) };
      getEvent(state, eventSlug).itemCategories.push(category);
      return category;
    },
    addItem: (eventSlug, draft) => addItem(state, eventSlug, draft),
    updateItem(eventSlug, id, changes) {
      Object.assign(requireRecord(getEvent(state, eventSlug).items.get(id)), changes);
    },
    addQuota(eventSlug, draft) {
      const event = getEvent(state, eventSlug);
      const items = draft.items ?? [...event.items.keys()];
      const variations = items
        .flatMap((itemId) => requireRecord(event.items.get(itemId)).variations)
        .map((variation) => variation.id);
      const defaults = { name: 'Tickets', items, variations, subevent: null, closed: false };
      const quota = { id: createId(state), ...defaults, ...draft };
      getInventory(event, quota.subevent).quotas.set(quota.id, quota);
      return quota;
    },
    updateQuota(id, changes) {
      Object.assign(requireRecord(findQuotaOwner(id).get(id)), changes);
    },
    deleteQuota(id) {
      findQuotaOwner(id).delete(id);
    },
    addSeatingPlan(layout) {
      const id = createId(state);
      storePlan(state, id, layout);
      return id;
    },
    replaceSeatingPlan: (id, layout) => storePlan(state, id, layout),
  };
}
