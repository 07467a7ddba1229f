/** A product is an item without variations, or one variation of an item: our price category. */
import type { LocalizedText, UnsellableReason } from '@/domain/api/catalogue';
import type { VatRatePercent } from '@/domain/money';
import type * as shop from '../shop/catalogue-schemas';
import type { ShopClient } from '../shop/client';
import { isShopError } from '../shop/errors';
import { getPriceCategoryId } from '../shop/shop-ids';
import { joinNames, toLocalizedText, toPlainDescription } from './localized-text';
import { hasValidPrice, type PricedProduct, resolveTerms } from './offer-terms';

const VAT_RATES = [0, 7, 19] as const;

export interface Product extends PricedProduct {
  id: string;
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
    if (!isShopError(error) || !(error.isRouteMissing || error.kind === 'not_found')) throw error;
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
