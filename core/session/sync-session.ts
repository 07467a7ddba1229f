import { callWhileOnline } from '@/core/connection/call-while-online';
import type { AppThunk } from '@/core/thunk';
import { getSessionEndpoint, type Session } from '@/domain/api/accounts';
import { deleteVerifier } from './offline-verifier';
import { selectAccount, selectCaller } from './selectors';
import { sessionReceived } from './slice';

/** Stores `session` and deletes the verifiers of cashiers who were deactivated or got a new PIN. */
export function applySession(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(sessionReceived(session));
    const accountId = session.organisation.id;
    const verifierPinVersions = selectAccount(getState(), accountId)?.verifierPinVersions ?? {};
    for (const { id: cashierId, isActive, pinVersion } of session.cashiers) {
      const verifierPinVersion = verifierPinVersions[cashierId];
      if (verifierPinVersion !== undefined && (!isActive || verifierPinVersion < pinVersion)) {
        await dispatch(deleteVerifier({ accountId, cashierId }));
      }
    }
  };
}

/** Fetches the active account's company data, cashiers, rights and register. */
export function syncSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const caller = selectCaller(getState());
    if (!caller) return;
    const getStoredSession = (): Session | undefined =>
      selectAccount(getState(), caller.accountId)?.session;
    const sessionBeforeCall = getStoredSession();
    const session = await dispatch(callWhileOnline(getSessionEndpoint, {}, { caller }));
    // If another reply arrived meanwhile, this one may be the older of the two.
    await dispatch(
      getStoredSession() === sessionBeforeCall ? applySession(session) : syncSession(),
    );
  };
}

/** For polls and after a saved change, where the next poll makes up for a failure. */
export function trySyncSession(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await Promise.allSettled([dispatch(syncSession())]);
  };
}
