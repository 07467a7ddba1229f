import { render } from '@testing-library/react-native';
import { App } from '@/app/App';
import { flushPersistedState } from '@/core/flush-persisted-state';
import { createNodeDependencies, type NodeDependencies } from '@/dev/backend/node-dependencies';
import { createHttpApi } from '@/services/api/http-api';
import type { TestBackend } from './test-backend';
import { startTestStore, type TestStoreOptions } from './test-store';

/** `startTestBackend` for `*.test.tsx`: the backend runs in this process, outside Jest's sandbox. */
export function startAppTestBackend(...options): Promise<TestBackend> {
  // A real server replies at any time, so React must schedule updates itself, as on a device.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  return globalThis.requireNodeModule('tests/support/test-backend.ts').startTestBackend(...options);
}

/** Renders the app on whatever `dependencies` have stored; with used ones it is a restart. */
export function renderApp(dependencies: NodeDependencies) {
  return { ...render(<App dependencies={dependencies} />), dependencies };
}

/** Renders the app as on its first start. */
export function renderNewApp(backend: TestBackend, overrides?: Partial<NodeDependencies>) {
  return renderApp(createNodeDependencies(createHttpApi(backend.gateway.apiUrl), overrides));
}

/**
 * Renders the app on a new register with a cashier signed in. `prepare` can dispatch further
 * thunks first, such as an opening float.
 */
export async function renderSignedInApp(
  backend: TestBackend,
  { prepare, ...options }: TestStoreOptions & { prepare?: (store) => Promise<unknown> } = {},
) {
  const store = await startTestStore(backend, options);
  await prepare?.(store);
  await store.dispatch(flushPersistedState());
  store.stop();
  return { ...renderApp(store.dependencies), registerId: store.registerId };
}
