import { addAppListener, type AppThunk, type RootState } from './thunk';

/** Resolves to true as soon as `predicate` holds, or to false after `timeoutMs`. */
export function waitForState(
  predicate: (state: RootState) => boolean,
  timeoutMs?: number,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    if (predicate(getState())) return true;
    return new Promise((resolve) => {
      const timer = timeoutMs === undefined ? undefined : setTimeout(settle, timeoutMs, false);
      const removeListener = dispatch(
        addAppListener({
          predicate: (_action, state) => predicate(state),
          effect: () => settle(true),
        }),
      );
      function settle(isSatisfied: boolean): void {
        clearTimeout(timer);
        removeListener();
        resolve(isSatisfied);
      }
    });
  };
}
