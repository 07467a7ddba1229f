import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import type { AppDependencies } from '@/core/dependencies';
import { flushPersistedState } from '@/core/flush-persisted-state';
import { appForegrounded } from '@/core/lifecycle';
import { startStore } from '@/core/start-store';
import { createStore, type AppStore } from '@/core/store';

interface StoreProviderProps {
  dependencies: AppDependencies;
  children: ReactNode;
}

/** Renders `children` once the store has restored its state. */
export function StoreProvider({ dependencies, children }: StoreProviderProps): ReactElement | null {
  const { showBoundary } = useErrorBoundary();
  const [startedStore, setStartedStore] = useState<AppStore | null>(null);

  useEffect(() => {
    const store = createStore(dependencies);
    const start = startStore(store);
    start.then(() => setStartedStore(store), showBoundary);
    return () => void start.then((stop) => stop(), showBoundary);
  }, [dependencies, showBoundary]);

  useEffect(() => {
    if (!startedStore) return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') startedStore.dispatch(appForegrounded());
      // The system may end a background app without further notice.
      else void startedStore.dispatch(flushPersistedState());
    });
    return () => subscription.remove();
  }, [startedStore]);

  return startedStore && <Provider store={startedStore}>{children}</Provider>;
}
