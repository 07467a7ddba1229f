import { createNodeDependencies, type NodeDependencies } from '@/dev/backend/node-dependencies';
import { type NodeStore, signInStore, startNodeStore } from '@/dev/backend/node-store';
import type { TestRole } from '@/dev/seed/logins';
import { createHttpApi } from '@/services/api/http-api';
import type { TestBackend } from './test-backend';

export interface TestStoreOptions {
  role?: TestRole;
  /** Default: a new register with the printer simulator as its printer. */
  registerId?: string;
  overrides?: Partial<NodeDependencies>;
}

/** The real store, signed in and bound, calling the server through the gateway. */
export async function startTestStore(
  backend: TestBackend,
  { role = 'manager', overrides, ...options }: TestStoreOptions = {},
): Promise<NodeStore & { registerId: string }> {
  const { login, cashiers, addRegister } = backend.organisation;
  const registerId = options.registerId ?? (await addRegister()).id;
  const api = createHttpApi(backend.gateway.apiUrl);
  const store = await startNodeStore(createNodeDependencies(api, overrides));
  await signInStore(store, { login, cashier: cashiers[role], registerId });
  return { ...store, registerId };
}
