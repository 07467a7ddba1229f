import { isDeepStrictEqual } from 'node:util';
import type { Organisation } from '@/domain/api/accounts';
import type { CompanyData } from '@/domain/api/administration';
import type { Database } from '../database/schema';
import { type AuditActor, writeAuditEntry } from './audit-log';
import { changeMasterData, getOrganisation } from './organisations';

export function updateCompany(
  database: Database,
  actor: AuditActor,
  company: CompanyData,
): Promise<Organisation> {
  const { organisationId } = actor;
  return changeMasterData(database, organisationId, async (transaction) => {
    const previous = await getOrganisation(transaction, organisationId);
    const organisation = { ...previous, ...company };
    if (isDeepStrictEqual(organisation, previous)) return previous;

    const { address, venueAddress, ...columns } = company;
    await transaction
      .updateTable('organisations')
      .set({
        ...columns,
        ...address,
        venueStreet: venueAddress.street,
        venuePostalCode: venueAddress.postalCode,
        venueCity: venueAddress.city,
      })
      .where('id', '=', organisationId)
      .execute();
    await writeAuditEntry(transaction, actor, 'company_changed', { ...company, previous });
    return organisation;
  });
}
