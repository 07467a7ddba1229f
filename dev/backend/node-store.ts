/** The app's real store in Node, for tests and benchmarks. */
import { loadCardSettings } from '@/core/card/settings';
import { loadPrinters } from '@/core/printing/printers';
import { bindRegister } from '@/core/session/register-binding';
import { signInCashier } from '@/core/session/cashier-sign-in';
import { signInOrganiser } from '@/core/session/organiser-sign-in';
import { startStore } from '@/core/start-store';
import { type AppStore, createStore } from '@/core/store';
import type { StopFunction } from '@/core/thunk';
import type { DeviceIdentity } from './api-device';
import type { NodeDependencies } from './node-dependencies';

export interface NodeStore extends AppStore {
  dependencies: NodeDependencies;
  stop: StopFunction;
}

/** Starting again with the same `dependencies` is a restart of the app. */
export async function startNodeStore(dependencies: NodeDependencies): Promise<NodeStore> {
  const store = createStore(dependencies);
  return { ...store, dependencies, stop: await startStore(store) };
}

export async function signInStore(
  store: AppStore,
  { login, cashier, registerId }: DeviceIdentity,
): Promise<void> {
  await store.dispatch(signInOrganiser(login));
  await store.dispatch(signInCashier({ cashierId: cashier.id, pin: cashier.pin }));
  await store.dispatch(bindRegister(registerId));
  // The store loads these in the background as well; callers should not have to race with that.
  await store.dispatch(loadPrinters());
  await store.dispatch(loadCardSettings());
}
