/** The outage log: start, end, cause and affected records, as the AEAO to § 146a AO requires. */
import { sql } from 'kysely';
import type { OutageKind } from '@/domain/api/fiscal';
import type { Database } from '../database/schema';
import type { RegisterScope } from './ledger';

const REGISTER_OFFLINE_CAUSE = 'The register could not deliver its records to the server';

export interface OpenOutage {
  id: string;
  kind: OutageKind;
  startedAt: Date;
}

export function startOutage(
  database: Database,
  { organisationId, registerId }: RegisterScope,
  outage: { kind: OutageKind; cause: string; startedAt: Date },
): Promise<OpenOutage> {
  return database
    .insertInto('fiscalOutages')
    .values({ organisationId, registerId, ...outage })
    .returning(['id', 'kind', 'startedAt'])
    .executeTakeFirstOrThrow();
}

export async function addOutageRecord(
  database: Database,
  outageId: string,
  recordId: string,
): Promise<void> {
  await database.insertInto('fiscalOutageRecords').values({ outageId, recordId }).execute();
}

export async function endOutage(
  database: Database,
  outageId: string,
  zeroReceiptRecordId: string | null,
): Promise<void> {
  await database
    .insertInto('fiscalOutageEnds')
    .values({ outageId, endedAt: new Date(), zeroReceiptRecordId })
    .execute();
}

/** Everything that is still queued when the middleware answers again was affected. */
export async function endMiddlewareOutage(
  database: Database,
  registerId: string,
  outageId: string,
): Promise<void> {
  await sql`
    insert into fiscal_outage_records (outage_id, record_id)
    select ${outageId}, record_id from signing_queue
    where register_id = ${registerId} and refusal is null and not is_start`.execute(database);
  await endOutage(database, outageId, null);
}

/**
 * Logs a record that reached the server too late for its receipt to carry a signature. The first
 * such record gives the start of the outage and its arrival the end; the others join that outage.
 */
export async function logRegisterOffline(
  database: Database,
  record: RegisterScope & { id: string; occurredAt: Date },
): Promise<void> {
  const { id, organisationId, registerId, occurredAt } = record;
  await sql`
    with latest_outage as (
      select id from fiscal_outages
      where register_id = ${registerId} and kind = 'register_offline' and started_at <= ${occurredAt}
      order by started_at desc limit 1
    ), known_outage as (
      select outage_id as id from fiscal_outage_ends
      where outage_id = (select id from latest_outage) and ended_at >= ${occurredAt}
    ), new_outage as (
      insert into fiscal_outages (organisation_id, register_id, kind, cause, started_at)
      select
        ${organisationId}, ${registerId}, 'register_offline', ${REGISTER_OFFLINE_CAUSE}, ${occurredAt}
      where not exists (select from known_outage)
      returning id
    ), new_end as (
      insert into fiscal_outage_ends (outage_id, ended_at) select id, ${new Date()} from new_outage
    )
    insert into fiscal_outage_records (outage_id, record_id)
    select id, ${id} from (table known_outage union all table new_outage) as outage`.execute(
    database,
  );
}
