import { callWhileOnline } from '@/core/connection/call-while-online';
import { getServerTime } from '@/core/connection/server-time';
import { selectCaller } from '@/core/session/selectors';
import type { AppThunk } from '@/core/thunk';
import { waitForState } from '@/core/wait-for-state';
import { availabilityEndpoint } from '@/domain/api/catalogue';
import { toApiFailure } from '@/domain/api/errors';
import { availabilityReceived, pollEnded, pollFailed, pollRequested, pollStarted } from './slice';

function loadAvailability(accountId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { version, openEventId, storedTicketCounts } = getState().catalogue;
    const query = { since: version ?? undefined, eventId: openEventId ?? undefined };
    const action = await dispatch(callWhileOnline(availabilityEndpoint, { query })).then(
      (availability) =>
        availabilityReceived({
          availability,
          nowMs: dispatch(getServerTime()),
          includedCounts: storedTicketCounts,
        }),
      (error: unknown) => pollFailed(toApiFailure(error)),
    );
    // A delta is valid only for the account and the version that it was requested for.
    const isCurrent =
      selectCaller(getState())?.accountId === accountId && getState().catalogue.version === version;
    if (isCurrent) dispatch(action);
  };
}

export function pollAvailability(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const caller = selectCaller(getState());
    dispatch(pollStarted());
    try {
      if (caller) await dispatch(loadAvailability(caller.accountId));
    } finally {
      dispatch(pollEnded());
    }
  };
}

/** Resolves when a poll that begins after this call has succeeded or failed. */
export function refreshCatalogue(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { startedPollCount } = getState().catalogue;
    dispatch(pollRequested());
    await dispatch(waitForState((state) => state.catalogue.endedPollCount > startedPollCount));
  };
}
