/** The price and the sale period of a product, by the shop's rules. */
import type { OfferTerms } from '@/domain/api/catalogue';
import { MAX_AMOUNT_CENTS } from '@/domain/limits';
import type * as shop from '../shop/catalogue-schemas';
import { parseShopCents } from '../shop/order-schemas';

export interface PricedProduct {
  item: shop.ShopItem;
  variation: shop.ShopVariation | null;
  taxRule: shop.ShopTaxRule | null;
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
  { item, variation, taxRule }: PricedProduct,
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
