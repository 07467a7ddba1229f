import { cartSold } from '@/core/cart/slice';
import { enqueueRecord } from '@/core/outbox/enqueue';
import { getPaidOrder, type OutboxEntry } from '@/core/outbox/entry';
import { selectAuthor } from '@/core/outbox/selectors';
import { openDrawer } from '@/core/printing/drawer';
import type { AppThunk } from '@/core/thunk';
import type { CardType, Payment } from '@/domain/api/orders';
import { calculateTotalCents, formatOrderNumber } from '@/domain/order';
import { ensureOpenOrder } from './open-order';
import { printSale } from './print-sale';
import { runStep } from './run-step';
import type { Sale } from './sale';
import { selectIsOpenOrderOutdated, selectIsPaymentLocked, selectOpenOrder } from './selectors';
import { checkoutBlocked, EMPTY_CHECKOUT, saleCommitted } from './slice';
import { toCheckoutItem, toSaleItem } from './storage';

export function createSale(paymentEntry: OutboxEntry, cartId: string): Sale {
  const order = getPaidOrder(paymentEntry);
  if (!order) throw new Error(`Outbox entry ${paymentEntry.id} is not a payment`);
  return {
    order,
    namedTicketIds: order.tickets.filter(({ holderName }) => holderName).map(({ id }) => id),
    number: formatOrderNumber(paymentEntry.numberPrefix, order.origin.recordNumber),
    accountId: paymentEntry.caller.accountId,
    cashierName: paymentEntry.cashierName,
    cartId,
    fiscalResult: null,
    printStep: 'tickets',
  };
}

function writePayment(payment: Payment): AppThunk<Promise<Sale | null>> {
  return async (dispatch, getState) => {
    const openOrder = selectOpenOrder(getState());
    if (!openOrder) return null;
    const { order, cartId } = openOrder;
    const totalCents = calculateTotalCents(order.tickets);
    if (payment.method === 'cash' && payment.tenderedCents < totalCents) return null;
    if (payment.method !== 'card_terminal' && selectIsPaymentLocked(getState())) {
      dispatch(checkoutBlocked('payment_locked'));
      return null;
    }
    // A card approval can arrive while the register is locked or another account is active.
    const signedInAuthor = selectAuthor(getState());
    const isSameBinding = signedInAuthor?.bindingId === openOrder.author.bindingId;

    // This write is the commit point. Nothing is handed out before it has succeeded.
    const entry = await dispatch(
      enqueueRecord(
        (origin, paidAt) => ({
          kind: 'orderPayment',
          input: { body: { ...order, origin, paidAt, payment } },
        }),
        {
          author: isSameBinding ? signedInAuthor : openOrder.author,
          buildExtraItems: (newEntry) => [
            toSaleItem(createSale(newEntry, cartId)),
            toCheckoutItem(EMPTY_CHECKOUT),
          ],
        },
      ),
    );

    const sale = createSale(entry, cartId);
    if (payment.method === 'cash' && totalCents > 0) void dispatch(openDrawer(order.id));
    if (getState().cart.id === cartId) dispatch(cartSold());
    dispatch(saleCommitted(sale));
    void dispatch(printSale(order.id));
    return sale;
  };
}

/**
 * Records `payment` for the open order, with or without a connection, and ends a payment lock.
 * Resolves to null if nothing was recorded. Printing and signing go on in the background.
 */
export function commitPayment(payment: Payment): AppThunk<Promise<Sale | null>> {
  return runStep('committing', writePayment(payment));
}

/** Opens the order if necessary and records `payment`, as one step. */
function payCart(payment: Payment): AppThunk<Promise<Sale | null>> {
  return runStep('committing', async (dispatch) => {
    const order = await dispatch(ensureOpenOrder(payment.method));
    return order && dispatch(writePayment(payment));
  });
}

/** A free order is paid with `tenderedCents` 0. */
export function payCash(tenderedCents: number): AppThunk<Promise<Sale | null>> {
  return payCart({ method: 'cash', tenderedCents });
}

/** The other terminal has already charged, so an open order is paid even without a connection. */
export function payExternalCard(cardType: CardType): AppThunk<Promise<Sale | null>> {
  return (dispatch, getState) => {
    const payment = { method: 'card_external', cardType } as const;
    const isPayable = selectOpenOrder(getState()) && !selectIsOpenOrderOutdated(getState());
    return dispatch(isPayable ? commitPayment(payment) : payCart(payment));
  };
}
