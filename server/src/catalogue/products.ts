/** A product is an item without variations, or one variation of an item: our price category. */
import type { LocalizedText, OfferTerms, UnsellableReason } from '@/domain/api/catalogue';
import { MAX_AMOUNT_CENTS } from '@/domain/limits';
import type { VatRatePercent } from '@/domain/money';
import type * as shop from '../shop/catalogue-schemas';
import type { ShopClient } from '../shop/client';
import { isShopError } from '../shop/errors';
import { parseShopCents } from '../shop/order-schemas';
import { getPriceCategoryId } from '../shop/shop-ids';
import { joinNames, toLocalizedText, toPlainDescription } from './localized-text';

const VAT_RATES = [0, 7, 19] as const;

export interface Product {
  id: string;
  item: shop.ShopItem;
  variation: shop.ShopVariation | null;
  taxRule: shop.ShopTaxRule | null;
  name: LocalizedText;
  description: LocalizedText;
  vatRatePercent: VatRatePercent;
  requiresName: boolean;
  isActive: boolean;
  unsellableReason: UnsellableReason | null;
}

interface ProductSources {
  salesChannel: string;
  taxRules: shop.ShopTaxRule[];
  categories: shop.ShopItemCategory[];
  nameRequiredItemIds: number[];
}

export function isOnSalesChannel(resource: shop.ShopSalesChannels, salesChannel: string): boolean {
  return resource.all_sales_channels || resource.limit_sales_channels.includes(salesChannel);
}

function pickTime(times: (string | null)[], pick: (...values: number[]) => number): string | null {
  const timesMs = times.filter((time) => time !== null).map((time) => Date.parse(time));
  return timesMs.length === 0 ? null : new Date(pick(...timesMs)).toISOString();
}

/**
 * Returns the terms of `product`, with the overrides of `subevent`; null if they disable it. Nothing
 * is sold before the presale starts. Its end is ignored: the box office sells on after online sales.
 */
export function resolveTerms(
  { item, variation, taxRule }: Pick<Product, 'item' | 'variation' | 'taxRule'>,
  event?: shop.ShopEvent,
  subevent?: shop.ShopSubevent,
): OfferTerms | null {
  const itemOverride = subevent?.item_price_overrides.find((entry) => entry.item === item.id);
  const variationOverride = subevent?.variation_price_overrides.find(
    (entry) => entry.variation === variation?.id,
  );
  if (itemOverride?.disabled || variationOverride?.disabled) return null;

  const listedCents = parseShopCents(
    variationOverride?.price ??
      variation?.default_price ??
      itemOverride?.price ??
      item.default_price,
  );
  const addedPercent = taxRule && !taxRule.price_includes_tax ? Number(taxRule.rate) : 0;
  const periods = [item, variation, itemOverride, variationOverride].filter((entry) => !!entry);
  const startTimes = [
    ...periods.map((period) => period.available_from),
    event?.presale_start ?? null,
    subevent?.presale_start ?? null,
  ];
  const endTimes = periods.map((period) => period.available_until);
  return {
    priceCents: Math.round((listedCents * (100 + addedPercent)) / 100),
    availableFrom: pickTime(startTimes, Math.max),
    availableUntil: pickTime(endTimes, Math.min),
  };
}

export function hasValidPrice(terms: OfferTerms | null): terms is OfferTerms {
  return terms !== null && terms.priceCents >= 0 && terms.priceCents <= MAX_AMOUNT_CENTS;
}

function buildProduct(
  eventId: string,
  item: shop.ShopItem,
  variation: shop.ShopVariation | null,
  sources: ProductSources,
): Product {
  const taxRule = sources.taxRules.find((rule) => rule.id === item.tax_rule) ?? null;
  const vatRatePercent = VAT_RATES.find((rate) => rate === Number(taxRule?.rate ?? 0));
  const levels = variation ? [item, variation] : [item];
  const isAddOn = sources.categories.some(({ id, is_addon }) => is_addon && id === item.category);
  const reasons: [UnsellableReason, boolean][] = [
    ['sales_channel', !levels.every((level) => isOnSalesChannel(level, sources.salesChannel))],
    ['vat_rate', vatRatePercent === undefined || (item.tax_rule !== null && !taxRule)],
    ['price', !hasValidPrice(resolveTerms({ item, variation, taxRule }))],
    ['free_price', item.free_price],
    ['voucher', item.require_voucher],
    ['add_on', isAddOn || item.addons.some((addOn) => addOn.min_count > 0)],
    ['bundle', item.require_bundling || item.bundles.length > 0],
    ['approval', levels.some((level) => level.require_approval)],
    ['membership', levels.some((level) => level.require_membership)],
    ['gift_card', item.issue_giftcard],
  ];
  const itemName = toLocalizedText(item.name, `#${item.id}`);
  const variationDescription = toPlainDescription(variation?.description ?? null);
  return {
    id: getPriceCategoryId(eventId, item.id, variation?.id ?? null),
    item,
    variation,
    taxRule,
    name: variation ? joinNames(itemName, toLocalizedText(variation.value)) : itemName,
    description: variationDescription.en
      ? variationDescription
      : toPlainDescription(item.description),
    vatRatePercent: vatRatePercent ?? 0,
    requiresName: sources.nameRequiredItemIds.includes(item.id),
    isActive: levels.every((level) => level.active),
    unsellableReason: reasons.find(([, applies]) => applies)?.[0] ?? null,
  };
}

async function readNameRequiredItemIds(
  client: ShopClient,
  eventSlug: string,
  items: shop.ShopItem[],
): Promise<number[]> {
  try {
    return (await client.listQuestionnaires(eventSlug))
      .filter(
        (questionnaire) =>
          questionnaire.type === 'position_purchase' &&
          isOnSalesChannel(questionnaire, client.salesChannel) &&
          questionnaire.rows.some(
            (row) => row.required && row.datafield === '@attendee_name_parts',
          ),
      )
      .flatMap((questionnaire) => questionnaire.items);
  } catch (error) {
    if (!isShopError(error, 'not_found')) throw error;
    const isRequired = await client.readIsAttendeeNameRequired(eventSlug);
    return items.filter((item) => isRequired && item.personalized).map((item) => item.id);
  }
}

function sortByPosition<Entry extends { position: number; id: number }>(entries: Entry[]): Entry[] {
  return [...entries].sort((a, b) => a.position - b.position || a.id - b.id);
}

/** Returns the event's products in the shop's order, inactive and unsellable ones too. */
export async function readProducts(
  client: ShopClient,
  eventId: string,
  eventSlug: string,
): Promise<Product[]> {
  const items = await client.listItems(eventSlug);
  const hasCategories = items.some((item) => item.category !== null);
  const sources = {
    salesChannel: client.salesChannel,
    taxRules: await client.listTaxRules(eventSlug),
    categories: hasCategories ? await client.listItemCategories(eventSlug) : [],
    nameRequiredItemIds: await readNameRequiredItemIds(client, eventSlug, items),
  };
  return sortByPosition(items).flatMap((item) =>
    (item.variations.length > 0 ? sortByPosition(item.variations) : [null]).map((variation) =>
      buildProduct(eventId, item, variation, sources),
    ),
  );
}
