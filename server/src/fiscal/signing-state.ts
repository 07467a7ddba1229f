/** What the holder of a cashbox's lock reads before it sends requests. */
import { type Selectable, sql } from 'kysely';
import type { FiscalRecordType, OutageKind } from '@/domain/api/fiscal';
import type { Database } from '../database/schema';
import type { OpenOutage } from './outages';
import type { FiscalTables } from './tables';

const BATCH_SIZE = 50;

export interface QueuedRequest {
  id: number;
  recordId: string;
  recordType: FiscalRecordType;
  isStart: boolean;
  operationId: string;
  requestBody: string;
}

export interface SigningState {
  cashbox: Selectable<FiscalTables['cashboxes']> & { registerId: string };
  tseSerialNumbers: string[];
  middlewareOutage: OpenOutage | undefined;
  tseOutage: OpenOutage | undefined;
  /** The oldest requests that are not refused. */
  requests: QueuedRequest[];
}

type StateRow = SigningState['cashbox'] & {
  tseSerialNumbers: string[];
  outages: { id: string; kind: OutageKind; startedAt: string }[];
  requests: QueuedRequest[];
};

const QUEUED_REQUEST = sql`
  json_build_object(
    'id', queue.id,
    'recordId', record_id,
    'recordType', (select type from fiscal_records where id = record_id),
    'isStart', is_start,
    'operationId', operation_id,
    'requestBody', request_body
  )`;

/** One statement, because every sale waits for it. */
export async function readSigningState(
  database: Database,
  registerId: string,
): Promise<SigningState> {
  const { rows } = await sql<StateRow>`
    select
      cashboxes.*,
      array(select serial_number from tse_devices where register_id = ${registerId})
        as tse_serial_numbers,
      array(
        select json_build_object('id', id, 'kind', kind, 'startedAt', started_at)
        from open_fiscal_outages where register_id = ${registerId}
      ) as outages,
      array(
        select ${QUEUED_REQUEST} from signing_queue as queue
        where register_id = ${registerId} and refusal is null
        order by queue.id limit ${BATCH_SIZE}
      ) as requests
    from cashboxes where register_id = ${registerId}`.execute(database);
  const [row] = rows;
  if (!row) throw new Error(`registerId ${registerId} has no cashbox`);
  const { tseSerialNumbers, outages, requests, ...cashbox } = row;
  const openOutages = outages.map((outage) => ({
    ...outage,
    startedAt: new Date(outage.startedAt),
  }));
  return {
    cashbox,
    tseSerialNumbers,
    middlewareOutage: openOutages.find(({ kind }) => kind === 'middleware_unreachable'),
    tseOutage: openOutages.find(({ kind }) => kind === 'tse_failure'),
    requests,
  };
}

export interface LastZeroReceipt {
  createdAt: Date;
  /** Null once the middleware has answered. */
  request: QueuedRequest | null;
}

export function findLastZeroReceipt(
  database: Database,
  registerId: string,
): Promise<LastZeroReceipt | undefined> {
  return database
    .selectFrom('fiscalRecords as zeroReceipt')
    .select([
      'receivedAt as createdAt',
      sql<QueuedRequest | null>`(
        select ${QUEUED_REQUEST} from signing_queue as queue where record_id = zero_receipt.id
      )`.as('request'),
    ])
    .where('registerId', '=', registerId)
    .where('type', '=', 'zero_receipt')
    .orderBy('receivedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}
