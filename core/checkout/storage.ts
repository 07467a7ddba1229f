import type { StorageItem } from '@/core/outbox/storage';
import { parseStoredValue, readByPrefix } from '@/core/stored-values';
import type { AppThunk } from '@/core/thunk';
import type { KeyValueStorage } from '@/services/storage/storage';
import type { Sale } from './sale';
import { checkoutStored, EMPTY_CHECKOUT, type StoredCheckout } from './slice';

const CHECKOUT_KEY = 'checkout.current';
const SALE_KEY_PREFIX = 'checkout.sale.';

export function toCheckoutItem(checkout: StoredCheckout): StorageItem {
  return [CHECKOUT_KEY, JSON.stringify(checkout)];
}

function getSaleKey({ order }: Sale): string {
  return `${SALE_KEY_PREFIX}${order.id}`;
}

export function toSaleItem(sale: Sale): StorageItem {
  return [getSaleKey(sale), JSON.stringify(sale)];
}

/** Changes the state only after the write, and rejects if the write fails. */
export function storeCheckout(checkout: StoredCheckout): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    await storage.setItem(...toCheckoutItem(checkout));
    dispatch(checkoutStored(checkout));
  };
}

export async function loadCheckout(storage: KeyValueStorage): Promise<StoredCheckout> {
  return parseStoredValue<StoredCheckout>(await storage.getItem(CHECKOUT_KEY)) ?? EMPTY_CHECKOUT;
}

/** Oldest first. */
export async function loadSales(storage: KeyValueStorage): Promise<Sale[]> {
  const items = await readByPrefix<Sale>(storage, SALE_KEY_PREFIX);
  return items
    .flatMap(({ value }) => value ?? [])
    .sort(
      ({ order: first }, { order: second }) =>
        Date.parse(first.paidAt) - Date.parse(second.paidAt) ||
        first.origin.recordNumber - second.origin.recordNumber,
    );
}

/** Writes the sales that changed and removes those that are gone. A new sale is already stored. */
export async function storeSaleChanges(
  storage: KeyValueStorage,
  sales: readonly Sale[],
  previousSales: readonly Sale[],
): Promise<void> {
  const salesByKey = new Map(sales.map((sale) => [getSaleKey(sale), sale]));
  await Promise.all(
    previousSales.map(async (previousSale) => {
      const key = getSaleKey(previousSale);
      const sale = salesByKey.get(key);
      if (!sale) await storage.removeItem(key);
      else if (sale !== previousSale) await storage.setItem(...toSaleItem(sale));
    }),
  );
}
