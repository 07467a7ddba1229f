import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { serverQueries } from './api/server-queries';
import type { AppDependencies } from './dependencies';
import { createPersistedReducer } from './persistence';
import type { AppDispatch, RootState } from './thunk';

export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

/** Creates an idle store. `startStore` loads its stored state and starts its background work. */
export function createStore(dependencies: AppDependencies): AppStore {
  return configureStore({
    reducer: createPersistedReducer(dependencies.storage),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks walk the whole catalogue and outbox on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware({ extra: dependencies }).middleware)
        .concat(serverQueries.middleware),
    // Actions carry buyer data and PIN verifiers.
    devTools: false,
  }) as AppStore;
}
