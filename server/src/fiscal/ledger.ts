/** A register's ledger row holds its counters and cash balance. Its lock orders the records. */
import { sql } from 'kysely';
import { ApiError } from '@/domain/api/errors';
import type { DatabaseTransaction } from '../database/schema';
import type { CashboxIdentity } from './middleware/requests';

export interface RegisterScope {
  organisationId: string;
  registerId: string;
}

export interface LedgerPosition extends CashboxIdentity {
  businessDayId: string;
  bonId: number;
  serverRecordNumber: number;
  balanceAfterCents: number;
}

interface LedgerChange {
  cashCents: number;
  isServerRecord: boolean;
  occurredAt: Date;
}

async function openBusinessDay(
  transaction: DatabaseTransaction,
  registerId: string,
  openedAt: Date,
): Promise<string> {
  // A delayed record must not date the new day before the previous one.
  const { rows } = await sql<{ id: string }>`
    with previous_day as (
      select z_number, business_date from business_days
      where register_id = ${registerId} order by z_number desc limit 1
    ), new_day as (
      insert into business_days (organisation_id, register_id, z_number, business_date, opened_at)
      select
        organisations.id,
        registers.id,
        coalesce(previous_day.z_number, 0) + 1,
        greatest((${openedAt}::timestamptz at time zone time_zone)::date, previous_day.business_date),
        ${openedAt}
      from registers
      join organisations on organisations.id = registers.organisation_id
      left join previous_day on true
      where registers.id = ${registerId}
      returning id
    )
    update register_ledgers set open_business_day_id = new_day.id
    from new_day where register_id = ${registerId}
    returning new_day.id`.execute(transaction);
  const [day] = rows;
  if (!day) throw new Error(`No business day was opened for registerId ${registerId}`);
  return day.id;
}

/** Locks the ledger until the commit, counts one receipt and opens a day if none is open. */
export async function advanceLedger(
  transaction: DatabaseTransaction,
  { organisationId, registerId }: RegisterScope,
  { cashCents, isServerRecord, occurredAt }: LedgerChange,
): Promise<LedgerPosition> {
  const { rows } = await sql<Omit<LedgerPosition, 'businessDayId'> & { dayId: string | null }>`
    update register_ledgers as ledger set
      last_bon_id = last_bon_id + 1,
      last_server_record_number = last_server_record_number + ${isServerRecord ? 1 : 0},
      balance_cents = balance_cents + ${cashCents}
    from cashboxes
    where ledger.register_id = ${registerId}
      and ledger.organisation_id = ${organisationId}
      and cashboxes.register_id = ledger.register_id
    returning
      open_business_day_id as day_id,
      last_bon_id as bon_id,
      last_server_record_number as server_record_number,
      balance_cents as balance_after_cents,
      middleware_cashbox_id,
      pos_system_id`.execute(transaction);
  const [row] = rows;
  if (!row) throw new ApiError('not_found', `registerId ${registerId} has no ledger`);
  const { dayId, ...position } = row;
  const businessDayId = dayId ?? (await openBusinessDay(transaction, registerId, occurredAt));
  return { ...position, businessDayId };
}

/** Locks the ledger until the commit without changing it. */
export function lockLedger(
  transaction: DatabaseTransaction,
  { organisationId, registerId }: RegisterScope,
): Promise<{ openBusinessDayId: string | null; balanceCents: number }> {
  return transaction
    .selectFrom('registerLedgers')
    .select(['openBusinessDayId', 'balanceCents'])
    .where('organisationId', '=', organisationId)
    .where('registerId', '=', registerId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}
