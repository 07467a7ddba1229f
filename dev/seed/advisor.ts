import { addDays } from 'date-fns/addDays';
import type { ApiDevice } from '@/dev/backend/api-device';
import type { Backend } from '@/dev/backend/backend';
import { type AdvisorGrant, createGrantEndpoint, type GrantRequest } from '@/domain/api/advisor';

/** Creates a grant for 30 days, unless `overrides` says otherwise. */
export function createGrant(
  device: ApiDevice,
  email: string,
  overrides: Partial<GrantRequest> = {},
): Promise<AdvisorGrant> {
  const body = { email, expiresAt: addDays(new Date(), 30).toISOString(), ...overrides };
  return device.call(createGrantEndpoint, { body });
}

export async function expireGrant({ database }: Backend, { id }: AdvisorGrant): Promise<void> {
  await database
    .updateTable('advisorGrants')
    .set({ expiresAt: new Date() })
    .where('id', '=', id)
    .execute();
}
