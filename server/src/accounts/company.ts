import { isDeepStrictEqual } from 'node:util';
import type { Organisation } from '@/domain/api/accounts';
import type { CompanyData } from '@/domain/api/administration';
import { ApiError } from '@/domain/api/errors';
import type { Database } from '../database/schema';
import { type AuditActor, writeAuditEntry } from './audit-log';
import { changeMasterData, getOrganisation } from './organisations';

/** DSFinV-K stores master data once per closing, so it must not change within a business day. */
async function assertAllDaysClosed(database: Database, organisationId: string): Promise<void> {
  const openLedger = await database
    .selectFrom('registerLedgers')
    .select('registerId')
    .where('organisationId', '=', organisationId)
    .where('openBusinessDayId', 'is not', null)
    .executeTakeFirst();
  if (openLedger) {
    throw new ApiError('closing_required', `Register ${openLedger.registerId} has an open day`);
  }
}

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
    await assertAllDaysClosed(transaction, organisationId);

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
