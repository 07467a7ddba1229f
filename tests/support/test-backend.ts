import { type Backend, type BackendOptions, startBackend } from '@/dev/backend/backend';
import { type SeededOrganisation, seedOrganisation } from '@/dev/seed/organisation';

export interface TestBackend extends Backend {
  organisation: SeededOrganisation;
}

/** A backend on a temporary database, with the seeded organisation. */
export async function startTestBackend(options?: BackendOptions): Promise<TestBackend> {
  const backend = await startBackend(options);
  return { ...backend, organisation: await seedOrganisation(backend) };
}
