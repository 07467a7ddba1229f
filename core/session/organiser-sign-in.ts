import { callApi } from '@/core/api/call-api';
import { getDeviceTokenKey } from '@/core/api/tokens';
import { flushPersistedState } from '@/core/flush-persisted-state';
import { isTokenFailure } from '@/core/outbox/entry';
import { retryEntries } from '@/core/outbox/resolve';
import { selectRejectedEntries } from '@/core/outbox/selectors';
import type { AppThunk } from '@/core/thunk';
import { loginEndpoint } from '@/domain/api/accounts';
import { selectActiveAccountId } from './selectors';
import { activeAccountChanged, organiserSignedIn, registerLocked } from './slice';
import { applySession } from './sync-session';

// In secure storage, because a backup must not carry it to another device.
const INSTALLATION_ID_KEY = 'installation-id';

function getInstallationId(): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { secureStorage, createUuid }) => {
    const storedId = await secureStorage.getItem(INSTALLATION_ID_KEY);
    if (storedId !== null) return storedId;
    const installationId = createUuid();
    await secureStorage.setItem(INSTALLATION_ID_KEY, installationId);
    return installationId;
  };
}

/** Makes `accountId` the active account, with the register locked. */
export function switchAccount(accountId: string): AppThunk {
  return (dispatch, getState) => {
    const isActive = accountId === selectActiveAccountId(getState());
    dispatch(isActive ? registerLocked() : activeAccountChanged(accountId));
  };
}

/** A login makes the device's suspended cashier tokens valid again. */
function retrySuspendedEntries(): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const entries = selectRejectedEntries(getState());
    return dispatch(retryEntries(entries.filter(({ rejection }) => isTokenFailure(rejection))));
  };
}

export function signInOrganiser(login: {
  email: string;
  password: string;
}): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { secureStorage, deviceName }) => {
    const installationId = await dispatch(getInstallationId());
    const { token, session } = await dispatch(
      callApi(loginEndpoint, { body: { ...login, installationId, deviceName } }),
    );
    const accountId = session.organisation.id;
    await secureStorage.setItem(getDeviceTokenKey(accountId), token);
    await dispatch(applySession(session));
    dispatch(organiserSignedIn({ email: login.email.trim().toLowerCase(), session }));
    dispatch(switchAccount(accountId));
    await dispatch(retrySuspendedEntries());
    await dispatch(flushPersistedState());
  };
}
