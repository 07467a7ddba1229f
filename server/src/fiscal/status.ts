/** A register's fiscal state, as Settings and day close show it. */
import { sql } from 'kysely';
import type {
  FiscalOutage,
  FiscalStatus,
  OutageKind,
  RegisterNotification,
} from '@/domain/api/fiscal';
import type { Database } from '../database/schema';
import { listRefusedRecords } from './refusals';
import { REGISTER_SYSTEM } from './register-system';

const OUTAGE_COUNT = 50;
const RECEIPT_NUMBERS_PER_OUTAGE = 30;
/** How many of the latest receipts to search for the last signature. */
const RECENT_RECEIPT_COUNT = 100;

export interface OpenWork {
  pendingCount: number;
  refusedCount: number;
  openOutageKinds: OutageKind[];
}

export function countOpenWork(database: Database, registerId: string): Promise<OpenWork> {
  return database
    .selectFrom('signingQueue')
    .select([
      sql<number>`count(*) filter (where refusal is null)`.as('pendingCount'),
      sql<number>`count(refusal)`.as('refusedCount'),
      sql<OutageKind[]>`array(
        select kind from open_fiscal_outages where register_id = ${registerId}
      )`.as('openOutageKinds'),
    ])
    .where('registerId', '=', registerId)
    .where('isStart', '=', false)
    .executeTakeFirstOrThrow();
}

type OutageRow = Omit<FiscalOutage, 'startedAt' | 'endedAt'> & {
  startedAt: Date;
  endedAt: Date | null;
};

/** Newest first. While the middleware is unreachable, the queue holds the affected records. */
async function listOutages(database: Database, registerId: string): Promise<FiscalOutage[]> {
  const { rows } = await sql<OutageRow>`
    select outage.id, kind, cause, started_at, ended_at, affected.*
    from (
      select * from fiscal_outages where register_id = ${registerId}
      order by started_at desc limit ${OUTAGE_COUNT}
    ) as outage
    left join fiscal_outage_ends on outage_id = outage.id
    cross join lateral (
      select
        count(*) as affected_count,
        coalesce((array_agg(receipt_number order by bon_id))[:${RECEIPT_NUMBERS_PER_OUTAGE}], '{}')
          as affected_receipt_numbers
      from fiscal_records
      where bon_id is not null and id in (
        select record_id from fiscal_outage_records where outage_id = outage.id
        union all
        select record_id from signing_queue
        where register_id = ${registerId} and refusal is null
          and kind = 'middleware_unreachable' and ended_at is null
      )
    ) as affected
    order by started_at desc`.execute(database);
  return rows.map((row) => ({
    ...row,
    startedAt: row.startedAt.toISOString(),
    endedAt: row.endedAt?.toISOString() ?? null,
  }));
}

async function findLastSignature(
  database: Database,
  registerId: string,
): Promise<FiscalStatus['lastSignature']> {
  const { rows } = await sql<NonNullable<FiscalStatus['lastSignature']>>`
    select
      signature ->> 'endTime' as signed_at,
      (signature ->> 'signatureCounter')::bigint as signature_counter
    from (
      select id from fiscal_records
      where business_day_id = (
        select id from business_days where register_id = ${registerId} order by z_number desc limit 1
      )
      order by bon_id desc limit ${RECENT_RECEIPT_COUNT}
    ) as recent
    join fiscal_results on record_id = recent.id and state = 'signed'
    order by created_at desc limit 1`.execute(database);
  return rows[0] ?? null;
}

async function getNotification(
  database: Database,
  registerId: string,
): Promise<RegisterNotification> {
  const ledger = await database
    .selectFrom('registerLedgers')
    .select('createdAt')
    .where('registerId', '=', registerId)
    .executeTakeFirstOrThrow();
  const devices = await database
    .selectFrom('tseDevices')
    .select(['registerSerialNumber', 'serialNumber', 'certificationId', 'activatedAt'])
    .where('registerId', '=', registerId)
    .orderBy('activatedAt')
    .execute();
  const [firstTse, currentTse] = [devices[0], devices.at(-1)];
  const commissioning =
    firstTse && currentTse
      ? {
          commissionedAt: firstTse.activatedAt.toISOString(),
          registerSerialNumber: currentTse.registerSerialNumber,
          tseSerialNumber: currentTse.serialNumber,
          tseCertificationId: currentTse.certificationId,
          tseActivatedAt: currentTse.activatedAt.toISOString(),
        }
      : null;
  return { ...REGISTER_SYSTEM, acquiredAt: ledger.createdAt.toISOString(), commissioning };
}

function getState(
  { openOutageKinds, refusedCount }: OpenWork,
  isCommissioned: boolean,
): FiscalStatus['state'] {
  if (openOutageKinds.includes('middleware_unreachable')) return 'middleware_unreachable';
  if (openOutageKinds.includes('tse_failure')) return 'tse_failure';
  if (refusedCount > 0) return 'refused';
  return isCommissioned ? 'operational' : 'starting';
}

export async function getFiscalStatus(
  database: Database,
  registerId: string,
): Promise<FiscalStatus> {
  const openWork = await countOpenWork(database, registerId);
  const notification = await getNotification(database, registerId);
  return {
    pendingCount: openWork.pendingCount,
    refusedCount: openWork.refusedCount,
    state: getState(openWork, notification.commissioning !== null),
    lastSignature: await findLastSignature(database, registerId),
    refusedRecords: await listRefusedRecords(database, registerId),
    outages: await listOutages(database, registerId),
    notification,
  };
}
