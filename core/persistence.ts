/**
 * redux-persist writes in the background and cannot report a failure to its caller. What must be
 * stored before the next step (outbox, print jobs, payment attempts) uses the storage directly.
 */
import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { createMigrate, persistReducer } from 'redux-persist';
import type { KeyValueStorage } from '@/services/storage/storage';
import { sessionPersistedKeys } from './session/slice';
import { cataloguePersistedKeys } from './catalogue/slice';
import { cartPersistedKeys } from './cart/slice';
import { cashBookPersistedKeys } from './cash-book/slice';
import { connectionPersistedKeys } from './connection/slice';
import { printingPersistedKeys } from './printing/slice';
import { reducers, type RootState } from './root-reducer';

const STORAGE_FORMAT_VERSION = 1;

/** Each persisted slice has its own storage key, so that a change rewrites only that slice. */
export function createPersistedReducer(storage: KeyValueStorage): Reducer<RootState> {
  function persistSlice<Name extends keyof RootState>(
    name: Name,
    persistedKeys: readonly (keyof RootState[Name] & string)[],
  ): Reducer<RootState[Name]> {
    const config = {
      key: name,
      storage,
      whitelist: [...persistedKeys],
      version: STORAGE_FORMAT_VERSION,
      migrate: createMigrate({}),
      // After the default timeout of 5 s, the initial state would overwrite the stored one.
      timeout: 0,
    };
    return persistReducer(config, reducers[name] as Reducer) as Reducer;
  }

  return combineReducers({
    ...reducers,
    session: persistSlice('session', sessionPersistedKeys),
    connection: persistSlice('connection', connectionPersistedKeys),
    catalogue: persistSlice('catalogue', cataloguePersistedKeys),
    printing: persistSlice('printing', printingPersistedKeys),
    cart: persistSlice('cart', cartPersistedKeys),
    cashBook: persistSlice('cashBook', cashBookPersistedKeys),
  });
}
