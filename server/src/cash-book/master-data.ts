import { getOrganisation } from '../accounts/organisations';
import type { Database } from '../database/schema';
import type { RegisterScope } from '../fiscal/ledger';
import { REGISTER_SYSTEM } from '../fiscal/register-system';
import type { ClosingMasterData } from './tables';

export async function readMasterData(
  database: Database,
  { organisationId, registerId }: RegisterScope,
): Promise<ClosingMasterData> {
  const { name, address, taxNumber, vatId, venueName, venueAddress, timeZone } =
    await getOrganisation(database, organisationId);
  if (!address || !venueAddress) {
    throw new Error(`Organisation ${organisationId} has a register but no address`);
  }
  const register = await database
    .selectFrom('registers')
    .innerJoin('tseDevices', 'tseDevices.registerId', 'registers.id')
    .select(['name', 'registerSerialNumber as serialNumber'])
    .where('registers.id', '=', registerId)
    .executeTakeFirstOrThrow();
  const { manufacturer: brand, model, softwareVersion } = REGISTER_SYSTEM;
  return {
    company: { name, ...address, taxNumber, vatId },
    location: { name: venueName ?? name, ...venueAddress },
    register: { ...register, brand, model, softwareVersion },
    timeZone,
  };
}
