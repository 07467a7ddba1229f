import type { AppThunk } from '@/core/thunk';
import { waitForState } from '@/core/wait-for-state';
import { checkoutBlocked, type CheckoutState, stepChanged } from './slice';

/**
 * Runs `work` unless the cashier is already waiting for another step, so the second tap of a
 * double tap resolves to null. `work` rejects only if a storage write fails, which is then shown.
 */
export function runStep<Result>(
  step: NonNullable<CheckoutState['step']>,
  work: AppThunk<Promise<Result>>,
): AppThunk<Promise<Result | null>> {
  return async (dispatch, getState) => {
    if (getState().checkout.step === 'aborting') {
      await dispatch(waitForState((state) => state.checkout.step !== 'aborting'));
    }
    if (getState().checkout.step !== null) return null;
    dispatch(stepChanged(step));
    try {
      return await dispatch(work);
    } catch (error) {
      console.warn(`The checkout step "${step}" failed`, error);
      // A background abort is retried without a message.
      if (step !== 'aborting') dispatch(checkoutBlocked('storage_failed'));
      return null;
    } finally {
      dispatch(stepChanged(null));
    }
  };
}
