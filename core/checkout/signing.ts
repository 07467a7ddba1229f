import { callWhileOnline } from '@/core/connection/call-while-online';
import { selectIsOnline } from '@/core/connection/selectors';
import { waitUntilStored } from '@/core/outbox/wait-until-stored';
import type { AppThunk } from '@/core/thunk';
import { SIGNATURE_TIMEOUT_MS } from '@/domain/api/fiscal';
import { signOrderEndpoint } from '@/domain/api/orders';
import { needsSignature, type Sale } from './sale';
import { selectPaymentEntry, selectRecentSales } from './selectors';
import { fiscalResultReceived } from './slice';

/** A failed request counts as "pending", so the retry asks again. */
function requestSignature({ order, accountId }: Sale): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const caller = { accountId, cashierId: order.origin.cashierId };
    const fiscalResult = await dispatch(
      callWhileOnline(signOrderEndpoint, { params: { id: order.id } }, { caller }),
    ).catch(() => ({ state: 'pending' }) as const);
    dispatch(fiscalResultReceived({ orderId: order.id, fiscalResult }));
  };
}

function signOnceStored(sale: Sale): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const isStored = await dispatch(
      waitUntilStored((state) => selectPaymentEntry(state, sale.order.id), SIGNATURE_TIMEOUT_MS),
    );
    if (isStored) await dispatch(requestSignature(sale));
  };
}

/**
 * Resolves when the server has answered or after 5 s, and at once when offline or behind a
 * backlog. A later answer still reaches the state.
 */
export function waitForSignature(sale: Sale): AppThunk<Promise<void>> {
  return (dispatch) =>
    new Promise((resolve) => {
      const timer = setTimeout(resolve, SIGNATURE_TIMEOUT_MS);
      void dispatch(signOnceStored(sale)).finally(() => {
        clearTimeout(timer);
        resolve();
      });
    });
}

/** Asks again for the signatures of stored sales whose receipts were printed without one. */
export function retrySigning(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const sale of selectRecentSales(getState())) {
      const isDue = sale.printStep === 'done' && needsSignature(sale);
      if (signal.aborted || !selectIsOnline(getState())) return;
      if (isDue && !selectPaymentEntry(getState(), sale.order.id)) {
        await dispatch(requestSignature(sale));
      }
    }
  };
}
