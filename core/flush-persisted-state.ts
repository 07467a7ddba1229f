import { FLUSH } from 'redux-persist';
import type { AppThunk } from './thunk';

/** Resolves when redux-persist has attempted to write the current state. */
export function flushPersistedState(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const writes: Promise<void>[] = [];
    dispatch({ type: FLUSH, result: (write: Promise<void>) => writes.push(write) });
    await Promise.all(writes);
  };
}
