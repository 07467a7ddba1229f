import type { Insertable } from 'kysely';
import type { Database } from '../database/schema';
import type { SigningRequest } from './middleware/requests';
import type { FiscalTables } from './tables';

/** Writes a record and its requests to the middleware in one statement. */
export async function insertRecord(
  database: Database,
  record: Insertable<FiscalTables['fiscalRecords']>,
  requests: readonly SigningRequest[],
): Promise<void> {
  const { id: recordId, registerId } = record;
  await database
    .with('record', (creator) => creator.insertInto('fiscalRecords').values(record))
    .insertInto('signingQueue')
    .values(requests.map((request) => ({ ...request, recordId, registerId })))
    .execute();
}
