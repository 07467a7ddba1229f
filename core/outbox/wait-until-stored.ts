import { selectIsOnline } from '@/core/connection/selectors';
import type { AppThunk, RootState } from '@/core/thunk';
import { waitForState } from '@/core/wait-for-state';
import type { OutboxEntry } from './entry';
import { selectIsBacklogged } from './selectors';

/**
 * Resolves to whether the server has stored the entry that `selectEntry` finds in the outbox. It
 * gives up after `timeoutMs`, and at once when offline, behind a backlog or rejected.
 */
export function waitUntilStored(
  selectEntry: (state: RootState) => OutboxEntry | undefined,
  timeoutMs: number,
): AppThunk<Promise<boolean>> {
  const isAboutToBeStored = (state: RootState): boolean =>
    selectIsOnline(state) && !selectIsBacklogged(state) && selectEntry(state)?.rejection === null;

  return async (dispatch, getState) => {
    await dispatch(waitForState((state) => !isAboutToBeStored(state), timeoutMs));
    return selectEntry(getState()) === undefined;
  };
}
