import type { AppThunk } from '@/core/thunk';
import { runStep } from './run-step';
import { selectOpenOrder } from './selectors';
import { storeCheckout } from './storage';

function storePaymentLock(isPaymentLocked: boolean): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const isStored = await dispatch(
      runStep('locking', async (_dispatch, getState, { getDeviceTime }) => {
        const current = selectOpenOrder(getState());
        if (!current || getState().checkout.isPaymentLocked === isPaymentLocked) return false;
        const openOrder = { ...current, activeAtMs: getDeviceTime() };
        await dispatch(storeCheckout({ openOrder, isPaymentLocked }));
        return true;
      }),
    );
    return isStored === true;
  };
}

/**
 * Freezes the open order and its cart, also across a restart, until `unlockPayment` or
 * `commitPayment`. The terminal may be asked only if this resolves to true.
 */
export function lockPayment(): AppThunk<Promise<boolean>> {
  return storePaymentLock(true);
}

/** Call it once the terminal is known not to have charged. The order stays open. */
export function unlockPayment(): AppThunk<Promise<boolean>> {
  return storePaymentLock(false);
}
