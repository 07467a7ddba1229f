import type { Session } from '@/domain/api/accounts';
import type { Database } from '../database/schema';
import { getLastRecordNumber } from '../fiscal/record-numbers';
import { REGISTER_SERIAL_NUMBER } from '../fiscal/register-serial';
import type { Principal, PrincipalBinding } from '../http/principal';
import { listCashiers } from './cashiers';
import { getOrganisation } from './organisations';

async function getBoundRegister(
  database: Database,
  organisationId: string,
  { id, registerId, numberPrefix }: PrincipalBinding,
): Promise<Pick<Session, 'register' | 'binding'>> {
  const [register, lastRecordNumber] = await Promise.all([
    database
      .selectFrom('registers')
      .select(['id', 'name', REGISTER_SERIAL_NUMBER.as('serialNumber')])
      .where('id', '=', registerId)
      .where('organisationId', '=', organisationId)
      .executeTakeFirstOrThrow(),
    getLastRecordNumber(database, id),
  ]);
  return { register, binding: { id, numberPrefix, lastRecordNumber } };
}

/** Everything about the organisation that a device needs in order to work offline. */
export async function getSession(
  database: Database,
  { organisationId, binding }: Principal,
): Promise<Session> {
  const [organisation, cashiers, boundRegister] = await Promise.all([
    getOrganisation(database, organisationId),
    listCashiers(database, organisationId),
    binding && getBoundRegister(database, organisationId, binding),
  ]);
  return { organisation, cashiers, register: null, binding: null, ...boundRegister };
}
