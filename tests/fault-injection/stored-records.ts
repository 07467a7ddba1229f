import { sql } from 'kysely';
import type { FiscalRecordType } from '@/domain/api/fiscal';
import type { Database } from '@/server/src/database/schema';

export interface StoredRecord {
  id: string;
  type: FiscalRecordType;
  bonNr: number | null;
  totalCents: number;
  ticketCodes: string[];
  signatureCounter: number | null;
}

/** The register's records in the order of `BON_ID`, without control records. */
export function listStoredRecords(database: Database, registerId: string): Promise<StoredRecord[]> {
  return database
    .selectFrom('fiscalRecords')
    .leftJoin('fiscalResults', 'recordId', 'id')
    .select(['id', 'type', 'bonNr', 'totalCents'])
    .select([
      sql<string[]>`array(select code from tickets where order_id = fiscal_records.id)`.as(
        'ticketCodes',
      ),
      sql<number | null>`(signature ->> 'signatureCounter')::integer`.as('signatureCounter'),
    ])
    .where('registerId', '=', registerId)
    .where('bonId', 'is not', null)
    .orderBy('bonId')
    .execute();
}
