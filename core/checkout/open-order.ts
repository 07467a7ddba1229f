import { selectOrderLimitViolation } from '@/core/cart/order-limits';
import { selectCart, selectCartLines } from '@/core/cart/selectors';
import { selectAvailableCount } from '@/core/catalogue/selectors';
import { callWhileOnline } from '@/core/connection/call-while-online';
import { selectIsOnline } from '@/core/connection/selectors';
import { selectAuthor, selectIsBacklogged, selectWaitingEntries } from '@/core/outbox/selectors';
import { waitForSeatHolds } from '@/core/seats/holds';
import type { AppThunk, RootState } from '@/core/thunk';
import { waitForState } from '@/core/wait-for-state';
import { type ApiFailure, isTransientFailure, toApiFailure } from '@/domain/api/errors';
import { type Order, type PaymentMethod, submitOrderEndpoint } from '@/domain/api/orders';
import { countUnseatedTickets, hasSeats, isRequiredNameMissing } from '@/domain/cart';
import { enqueueAbort } from './abort-order';
import { createOrder } from './create-order';
import { runStep } from './run-step';
import { selectIsOpenOrderOutdated, selectIsPaymentLocked, selectOpenOrder } from './selectors';
import {
  type CheckoutBlock,
  checkoutBlocked,
  EMPTY_CHECKOUT,
  type OpenOrder,
  orderRefused,
  orderReserved,
  paymentAttempted,
} from './slice';
import { storeCheckout } from './storage';

const ABORT_WAIT_TIMEOUT_MS = 10_000;

function needsReservation(state: RootState, method: PaymentMethod): boolean {
  return method !== 'cash' || hasSeats(selectCartLines(state));
}

function exceedsCachedCapacity(state: RootState): boolean {
  const lines = selectCartLines(state);
  const cartCounts = countUnseatedTickets(lines);
  return lines.some(({ offer }) => selectAvailableCount(state, offer, cartCounts) < 0);
}

function findBlock(state: RootState, method: PaymentMethod): CheckoutBlock | null {
  if (selectIsPaymentLocked(state)) return 'payment_locked';
  if (isRequiredNameMissing(selectCartLines(state))) return 'name_required';
  if (selectOrderLimitViolation(state)) return 'order_limit';
  if (selectIsOnline(state)) return null;
  if (method !== 'cash') return 'card_needs_connection';
  if (selectOpenOrder(state)?.isReserved && !selectIsOpenOrderOutdated(state)) return null;
  if (hasSeats(selectCartLines(state))) return 'seats_need_connection';
  return exceedsCachedCapacity(state) ? 'over_capacity' : null;
}

/** Until its abort arrives, the previous order holds the tickets that the new one asks for. */
function isAbortOnItsWay(state: RootState): boolean {
  return (
    selectIsOnline(state) &&
    !selectIsBacklogged(state) &&
    selectWaitingEntries(state).some(({ request }) => request.kind === 'orderAbort')
  );
}

/** Stores the order before it is sent: after a crash, only this device can abort it. */
function storeNewOrder(): AppThunk<Promise<OpenOrder | null>> {
  return async (dispatch, getState, dependencies) => {
    await dispatch(waitForState((state) => !isAbortOnItsWay(state), ABORT_WAIT_TIMEOUT_MS));
    if (!(await dispatch(waitForSeatHolds()))) return null;
    const { id: cartId, revision: cartRevision, startedAt, lines } = selectCart(getState());
    const author = selectAuthor(getState());
    if (!cartId || !startedAt || !author) return null;
    const openOrder = {
      order: createOrder(lines, startedAt, dependencies),
      author,
      cartId,
      cartRevision,
      activeAtMs: dependencies.getDeviceTime(),
      isReserved: false,
    };
    await dispatch(storeCheckout({ openOrder, isPaymentLocked: false }));
    return openOrder;
  };
}

function requestReservation(order: Order): AppThunk<Promise<ApiFailure | null>> {
  return (dispatch) =>
    dispatch(callWhileOnline(submitOrderEndpoint, { body: order })).then(() => null, toApiFailure);
}

/** Decides without the server's answer whether the sale goes on. */
function continueUnreserved(method: PaymentMethod, failure: ApiFailure): AppThunk<boolean> {
  return (dispatch, getState) => {
    const state = getState();
    if (needsReservation(state, method) && selectIsOnline(state)) {
      dispatch(orderRefused(failure));
      return false;
    }
    const block =
      findBlock(state, method) ?? (exceedsCachedCapacity(state) ? 'over_capacity' : null);
    if (block) dispatch(checkoutBlocked(block));
    return block === null;
  };
}

/** The work of `openOrder`, for callers that already run a checkout step. */
export function ensureOpenOrder(method: PaymentMethod): AppThunk<Promise<Order | null>> {
  return async (dispatch, getState, { getDeviceTime }) => {
    dispatch(paymentAttempted(getDeviceTime()));
    const block = findBlock(getState(), method);
    if (block) {
      dispatch(checkoutBlocked(block));
      return null;
    }
    const previousOrder = selectOpenOrder(getState());
    if (previousOrder && selectIsOpenOrderOutdated(getState())) {
      await dispatch(enqueueAbort(previousOrder));
    }

    const existingOrder = selectOpenOrder(getState());
    const canSkipServer =
      !needsReservation(getState(), method) && !exceedsCachedCapacity(getState());
    if (existingOrder && (existingOrder.isReserved || canSkipServer)) return existingOrder.order;
    const openOrder = existingOrder ?? (await dispatch(storeNewOrder()));
    if (!openOrder) return null;

    const failure = await dispatch(requestReservation(openOrder.order));
    // A seat that lost its hold in the meantime has left the cart, but the order still contains it.
    if (selectIsOpenOrderOutdated(getState())) {
      await dispatch(enqueueAbort(openOrder));
      return null;
    }
    if (!failure) {
      dispatch(orderReserved());
      return openOrder.order;
    }
    if (isTransientFailure(failure)) {
      return dispatch(continueUnreserved(method, failure)) ? openOrder.order : null;
    }
    // A refused order is not stored, but an earlier, unanswered request may have opened it.
    await dispatch(existingOrder ? enqueueAbort(existingOrder) : storeCheckout(EMPTY_CHECKOUT));
    dispatch(orderRefused(failure));
    return null;
  };
}

/**
 * Opens the cart as an order, or returns the order that is already open for it. Resolves to null
 * if it must not be paid with `method`; the reason is then in the state, and the cart is intact.
 */
export function openOrder(method: PaymentMethod): AppThunk<Promise<Order | null>> {
  return runStep('opening', ensureOpenOrder(method));
}
