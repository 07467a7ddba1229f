import { callApi } from '@/core/api/call-api';
import { getCashierTokenKey } from '@/core/api/tokens';
import { callWhileOnline } from '@/core/connection/call-while-online';
import { flushPersistedState } from '@/core/flush-persisted-state';
import type { AppThunk, RootState } from '@/core/thunk';
import {
  type CashierSignIn,
  createFirstManagerEndpoint,
  pinSignInEndpoint,
} from '@/domain/api/accounts';
import { ApiError, isTransientFailure } from '@/domain/api/errors';
import { copyServerLockout, storeVerifier, verifyPinOffline } from './offline-verifier';
import { selectCaller } from './selectors';
import { cashierReceived, cashierSignedIn, registerLocked } from './slice';

function requireAccountId(state: RootState): string {
  const caller = selectCaller(state);
  if (!caller) throw new ApiError('unauthenticated', 'No organiser is signed in');
  return caller.accountId;
}

function completeOnlineSignIn(
  accountId: string,
  { token, cashier }: CashierSignIn,
  pin: string,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { secureStorage }) => {
    await secureStorage.setItem(getCashierTokenKey(accountId, cashier.id), token);
    await dispatch(storeVerifier(accountId, cashier, pin));
    dispatch(cashierReceived({ accountId, cashier }));
    dispatch(cashierSignedIn({ accountId, cashierId: cashier.id }));
  };
}

/** Asks the server, and the device's own verifier if the server cannot answer. */
export function signInCashier(attempt: {
  cashierId: string;
  pin: string;
}): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const owner = { accountId: requireAccountId(getState()), cashierId: attempt.cashierId };
    try {
      const signIn = await dispatch(callWhileOnline(pinSignInEndpoint, { body: attempt }));
      await dispatch(completeOnlineSignIn(owner.accountId, signIn, attempt.pin));
    } catch (error) {
      const isServerUnavailable = error instanceof ApiError && isTransientFailure(error);
      if (!isServerUnavailable) {
        await dispatch(copyServerLockout(owner, error));
        throw error;
      }
      await dispatch(verifyPinOffline(owner, attempt.pin));
      dispatch(cashierSignedIn(owner));
    }
    await dispatch(flushPersistedState());
  };
}

export function createFirstManager(manager: {
  name: string;
  pin: string;
}): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const accountId = requireAccountId(getState());
    const signIn = await dispatch(callApi(createFirstManagerEndpoint, { body: manager }));
    await dispatch(completeOnlineSignIn(accountId, signIn, manager.pin));
  };
}

/** Returns to the PIN screen. The cashier's token stays, for their queued outbox entries. */
export function lockRegister(): AppThunk {
  return (dispatch) => {
    dispatch(registerLocked());
  };
}
