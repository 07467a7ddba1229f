import { cartSold } from '@/core/cart/slice';
import { isAbortOf, isPaymentOf } from '@/core/outbox/entry';
import { selectAllEntries } from '@/core/outbox/selectors';
import type { AppThunk } from '@/core/thunk';
import { createSale } from './commit-payment';
import { checkoutRestored, EMPTY_CHECKOUT } from './slice';
import { loadCheckout, loadSales, toCheckoutItem, toSaleItem } from './storage';

/**
 * Restores the open order and the recent sales. The outbox entry decides what happened: the values
 * that were written with it, and the cart, can be older after a crash.
 */
export function recoverCheckout(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    let [checkout, sales] = await Promise.all([loadCheckout(storage), loadSales(storage)]);

    if (checkout.openOrder) {
      const { order, cartId } = checkout.openOrder;
      const entries = selectAllEntries(getState());
      const paymentEntry = entries.find((entry) => isPaymentOf(entry, order.id));
      if (paymentEntry || entries.some((entry) => isAbortOf(entry, order.id))) {
        const newSales = paymentEntry ? [createSale(paymentEntry, cartId)] : [];
        sales = [...sales.filter((sale) => sale.order.id !== order.id), ...newSales];
        checkout = EMPTY_CHECKOUT;
        await storage
          .multiSet([...newSales.map(toSaleItem), toCheckoutItem(checkout)])
          .catch((error: unknown) => console.warn('Writing the recovered sale failed', error));
      }
    }

    if (sales.some(({ cartId }) => cartId === getState().cart.id)) dispatch(cartSold());
    dispatch(checkoutRestored({ ...checkout, sales }));
  };
}
