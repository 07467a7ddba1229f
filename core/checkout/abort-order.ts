import { enqueueRecord } from '@/core/outbox/enqueue';
import type { AppThunk } from '@/core/thunk';
import { runStep } from './run-step';
import { selectIsOpenOrderOutdated, selectIsPaymentLocked, selectOpenOrder } from './selectors';
import { checkoutStored, EMPTY_CHECKOUT, type OpenOrder } from './slice';
import { toCheckoutItem } from './storage';

const IDLE_TIMEOUT_MS = 10 * 60_000;

/** Queues the abort and forgets the order in one write. The cart stays as it is. */
export function enqueueAbort({ order, author }: OpenOrder): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { createUuid }) => {
    await dispatch(
      enqueueRecord(
        (origin, abortedAt) => ({
          kind: 'orderAbort',
          input: {
            params: { id: order.id },
            body: { id: createUuid(), origin, startedAt: order.startedAt, abortedAt },
          },
        }),
        { author, buildExtraItems: () => [toCheckoutItem(EMPTY_CHECKOUT)] },
      ),
    );
    dispatch(checkoutStored(EMPTY_CHECKOUT));
  };
}

/** Aborts the open order if the cart was edited, or after 10 minutes without a payment attempt. */
export function abortObsoleteOrder(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { getDeviceTime }) => {
    const state = getState();
    const openOrder = selectOpenOrder(state);
    if (!openOrder || selectIsPaymentLocked(state) || state.checkout.step !== null) return;
    const isIdle = getDeviceTime() - openOrder.activeAtMs >= IDLE_TIMEOUT_MS;
    if (isIdle || selectIsOpenOrderOutdated(state)) {
      await dispatch(runStep('aborting', enqueueAbort(openOrder)));
    }
  };
}
