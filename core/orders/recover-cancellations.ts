/** Finds out what became of a cancellation whose reply was lost. It never cancels anything. */
import { callApi } from '@/core/api/call-api';
import { selectIsOnline } from '@/core/connection/selectors';
import { getServerTime } from '@/core/connection/server-time';
import { openDrawer } from '@/core/printing/drawer';
import { selectIsReadyToSell, selectRegister } from '@/core/session/selectors';
import type { AppThunk, RootState } from '@/core/thunk';
import { toApiFailure } from '@/domain/api/errors';
import type { Reversal } from '@/domain/api/order-cancellation';
import { getReversedOrderEndpoint, type OrderDetail } from '@/domain/api/order-search';
import { removeAttempt, storeAttempt } from './attempt-storage';
import { applyReversal } from './cancel-order';
import { invalidateOrders } from './queries';
import { type CancellationAttempt, interruptedCancellationSet, type OpenPayOut } from './slice';

/** For this long after it was sent, a request may still be on its way to its commit. */
const COMMIT_WINDOW_MS = 120_000;

function selectRegisterAttempts(state: RootState): CancellationAttempt[] {
  const registerId = selectRegister(state)?.id;
  return state.orders.interruptedCancellations.filter(
    (attempt) => attempt.registerId === registerId,
  );
}

/** The active register's first interrupted cancellation that is booked but may not be paid out. */
export function selectUnpaidCancellation(state: RootState): CancellationAttempt | undefined {
  return selectRegisterAttempts(state).find(({ payOut }) => payOut !== null);
}

function toPayOut({ number, sale }: OrderDetail, { totalCents }: Reversal): OpenPayOut | null {
  const method = sale?.payment.method;
  if (!method || method === 'card_terminal' || totalCents === 0) return null;
  return { orderNumber: number, method, amountCents: -totalCents };
}

/** Null if the server has no such reversal. */
function findReversedOrder(reversalId: string): AppThunk<Promise<OrderDetail | null>> {
  return (dispatch) =>
    dispatch(callApi(getReversedOrderEndpoint, { params: { id: reversalId } })).catch(
      (error: unknown) => {
        if (toApiFailure(error).code === 'not_found') return null;
        throw error;
      },
    );
}

function recoverCancellation(attempt: CancellationAttempt): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { reversalId, sentAtMs } = attempt;
    const hasWindowEnded = dispatch(getServerTime()) - sentAtMs > COMMIT_WINDOW_MS;
    const order = await dispatch(findReversedOrder(reversalId));
    // The cashier may have repeated the request, or switched the account, during the call.
    if (!selectRegisterAttempts(getState()).includes(attempt)) return;

    const reversal = order?.sale?.reversals.find(({ id }) => id === reversalId);
    if (!order || !reversal) {
      if (hasWindowEnded) await dispatch(removeAttempt(reversalId));
      return;
    }
    dispatch(invalidateOrders());
    void dispatch(applyReversal(order, reversal));
    const payOut = toPayOut(order, reversal);
    if (!payOut) return dispatch(removeAttempt(reversalId));
    dispatch(interruptedCancellationSet({ ...attempt, payOut }));
    await dispatch(storeAttempt({ ...attempt, payOut }));
  };
}

/** A failed request waits for the next run. */
export function recoverCancellations(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectIsOnline(getState()) || !selectIsReadyToSell(getState())) return;
    const attempts = selectRegisterAttempts(getState()).filter(({ payOut }) => payOut === null);
    await Promise.allSettled(attempts.map((attempt) => dispatch(recoverCancellation(attempt))));
  };
}

/** Ends the notice of an open pay-out, and opens the drawer for cash. A second call does nothing. */
export function payOutRefund(reversalId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const attempts = selectRegisterAttempts(getState());
    const payOut = attempts.find((attempt) => attempt.reversalId === reversalId)?.payOut;
    if (!payOut) return;
    await dispatch(removeAttempt(reversalId));
    if (payOut.method === 'cash') await dispatch(openDrawer(reversalId));
  };
}
