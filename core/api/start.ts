import { appForegrounded } from '@/core/lifecycle';
import { selectCaller } from '@/core/session/selectors';
import { addAppListener, type AppThunk, type StopFunction } from '@/core/thunk';
import { serverQueries } from './server-queries';

/** Refreshes cached server data in the foreground, and drops it when the account changes. */
export function startServerQueries(): AppThunk<Promise<StopFunction>> {
  return async (dispatch) => {
    const removeForegroundListener = dispatch(
      addAppListener({
        actionCreator: appForegrounded,
        effect: () => void dispatch(serverQueries.internalActions.onFocus()),
      }),
    );
    const removeAccountListener = dispatch(
      addAppListener({
        predicate: (_action, state, previousState) =>
          selectCaller(state)?.accountId !== selectCaller(previousState)?.accountId,
        effect: () => void dispatch(serverQueries.util.resetApiState()),
      }),
    );
    return () => {
      removeForegroundListener();
      removeAccountListener();
      dispatch(serverQueries.util.resetApiState());
    };
  };
}
