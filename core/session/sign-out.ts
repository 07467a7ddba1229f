/** Nothing here touches the outbox: its entries are sent after the account's next sign-in. */
import { callApi } from '@/core/api/call-api';
import { type Caller, getCashierTokenKey, getDeviceTokenKey } from '@/core/api/tokens';
import { selectCardOutcomeAccountId } from '@/core/card/selectors';
import { callWhileOnline } from '@/core/connection/call-while-online';
import { selectAccountEntryCount } from '@/core/outbox/selectors';
import { discardRegisterJobs } from '@/core/printing/print-queue';
import type { AppThunk } from '@/core/thunk';
import { getSessionEndpoint, logoutEndpoint } from '@/domain/api/accounts';
import { deleteVerifier } from './offline-verifier';
import { selectAccount, selectActiveAccountId } from './selectors';
import {
  type AccountCashier,
  accountRemoved,
  accountSignedOut,
  activeAccountChanged,
} from './slice';

function deleteDeviceToken(accountId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { secureStorage }) => {
    dispatch(accountSignedOut(accountId));
    await secureStorage.removeItem(getDeviceTokenKey(accountId));
  };
}

function deleteCashierCredentials(owner: AccountCashier): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { secureStorage }) => {
    await secureStorage.removeItem(getCashierTokenKey(owner.accountId, owner.cashierId));
    await dispatch(deleteVerifier(owner));
  };
}

/** Works offline too: the device then only deletes its token. It keeps its register. */
export function signOut(accountId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const caller = { accountId, cashierId: null };
    await Promise.allSettled([dispatch(callWhileOnline(logoutEndpoint, {}, { caller }))]);
    await dispatch(deleteDeviceToken(accountId));
  };
}

/**
 * Signs out and deletes the account's credentials.
 * Rejects while it has outbox entries or an open card outcome.
 */
export function removeAccount(accountId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const account = selectAccount(getState(), accountId);
    if (!account) return;
    const entryCount = selectAccountEntryCount(getState(), accountId);
    if (entryCount > 0) throw new Error(`Account ${accountId} has ${entryCount} outbox entries`);
    if (selectCardOutcomeAccountId(getState()) === accountId) {
      throw new Error(`Account ${accountId} has an open card outcome`);
    }

    if (account.isSignedIn) await dispatch(signOut(accountId));
    for (const { id: cashierId } of account.session.cashiers) {
      await dispatch(deleteCashierCredentials({ accountId, cashierId }));
    }
    const registerId = account.session.register?.id ?? null;
    // Unprinted tickets hold buyers' names.
    if (registerId) await dispatch(discardRegisterJobs(registerId));
    if (accountId === selectActiveAccountId(getState())) dispatch(activeAccountChanged(null));
    dispatch(accountRemoved({ accountId, registerId }));
  };
}

/** Reacts to a 401. `caller.cashierId` is null if the server refused the device token. */
export function discardRefusedToken({ accountId, cashierId }: Caller): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectAccount(getState(), accountId)?.isSignedIn) return;
    if (cashierId === null) return dispatch(deleteDeviceToken(accountId));

    // A signed-out device's cashier tokens are only suspended, and its outbox still needs them.
    // The token is revoked for good only if the server still accepts the device.
    const isDeviceAccepted = await dispatch(
      callApi(getSessionEndpoint, {}, { caller: { accountId, cashierId: null } }),
    ).then(
      () => true,
      () => false,
    );
    if (isDeviceAccepted) await dispatch(deleteCashierCredentials({ accountId, cashierId }));
  };
}
