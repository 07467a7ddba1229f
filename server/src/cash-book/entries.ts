import { sql } from 'kysely';
import {
  CASH_BOOK_PAGE_SIZE,
  type CashBalance,
  type CashBook,
  type CashBookEntry,
} from '@/domain/api/cash-book';
import { addToCashTotals, type CashTotals, EMPTY_CASH_TOTALS } from '@/domain/cash-book';
import { requireBinding } from '../accounts/record-origin';
import type { Database } from '../database/schema';
import { getLastRecordNumber } from '../fiscal/record-numbers';
import type { Principal } from '../http/principal';
import { getBusinessDay } from './business-days';

export async function sumCashTotals(
  database: Database,
  businessDayId: string,
): Promise<CashTotals> {
  const sums = await database
    .selectFrom('cashBookEntries')
    .select(['type', sql<number>`sum(amount_cents)::bigint`.as('amountCents')])
    .where('businessDayId', '=', businessDayId)
    .groupBy('type')
    .execute();
  return addToCashTotals(EMPTY_CASH_TOTALS, sums);
}

/** One page, newest first. */
export async function listCashBookEntries(
  database: Database,
  organisationId: string,
  businessDayId: string,
  afterId?: string,
): Promise<CashBookEntry[]> {
  let query = database
    .selectFrom('cashBookEntries')
    .select(['id', 'type', 'receiptNumber', 'amountCents', 'balanceAfterCents'])
    .select(['category', 'reason', 'cashierName', 'occurredAt'])
    .where('organisationId', '=', organisationId)
    .where('businessDayId', '=', businessDayId)
    .orderBy('bonId', 'desc')
    .limit(CASH_BOOK_PAGE_SIZE);
  if (afterId) {
    const cursor = database.selectFrom('cashBookEntries').select('bonId').where('id', '=', afterId);
    query = query.where('bonId', '<', cursor);
  }
  const rows = await query.execute();
  return rows.map((row) => ({ ...row, occurredAt: row.occurredAt.toISOString() }));
}

/** Call it through `readSnapshot`. */
export async function getCashBalance(
  snapshot: Database,
  principal: Principal,
): Promise<CashBalance> {
  const { id: bindingId, registerId } = requireBinding(principal);
  const lastFloat = snapshot
    .selectFrom('fiscalRecords')
    .select('totalCents')
    .where('registerId', '=', registerId)
    .where('type', '=', 'float')
    .orderBy('bonId', 'desc')
    .limit(1);
  const { openBusinessDayId: dayId, ...amounts } = await snapshot
    .selectFrom('registerLedgers')
    .select(['openBusinessDayId', 'balanceCents', lastFloat.as('lastFloatCents')])
    .where('registerId', '=', registerId)
    .executeTakeFirstOrThrow();
  return {
    ...amounts,
    day: dayId ? await getBusinessDay(snapshot, principal.organisationId, dayId) : null,
    totals: dayId ? await sumCashTotals(snapshot, dayId) : EMPTY_CASH_TOTALS,
    lastRecordNumber: await getLastRecordNumber(snapshot, bindingId),
  };
}

/** Call it through `readSnapshot`. */
export async function getCashBook(snapshot: Database, principal: Principal): Promise<CashBook> {
  const balance = await getCashBalance(snapshot, principal);
  const entries = balance.day
    ? await listCashBookEntries(snapshot, principal.organisationId, balance.day.id)
    : [];
  return { ...balance, entries };
}
