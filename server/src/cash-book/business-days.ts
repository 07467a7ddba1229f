import { type BusinessDay, CASH_BOOK_PAGE_SIZE } from '@/domain/api/cash-book';
import type { ClosedDay } from '@/domain/api/day-close';
import { ApiError } from '@/domain/api/errors';
import type { Database } from '../database/schema';
import type { RegisterScope } from '../fiscal/ledger';

/** Throws `not_found`. */
export async function getBusinessDay(
  database: Database,
  organisationId: string,
  id: string,
): Promise<BusinessDay> {
  const day = await database
    .selectFrom('businessDays')
    .select(['id', 'zNumber', 'businessDate', 'openedAt'])
    .where('organisationId', '=', organisationId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!day) throw new ApiError('not_found', `Business day ${id} does not exist`);
  return { ...day, openedAt: day.openedAt.toISOString() };
}

/** Newest first. */
export async function listClosedDays(
  database: Database,
  { organisationId, registerId }: RegisterScope,
  beforeZNumber: number | undefined,
): Promise<ClosedDay[]> {
  const rows = await database
    .selectFrom('businessDays as day')
    .innerJoin('dayCloses', 'dayCloses.businessDayId', 'day.id')
    .select(['day.id', 'zNumber', 'businessDate', 'openedAt'])
    .select(['closedAt', 'takingsCents', 'differenceCents'])
    .where('day.organisationId', '=', organisationId)
    .where('day.registerId', '=', registerId)
    .$if(beforeZNumber !== undefined, (query) => query.where('zNumber', '<', beforeZNumber ?? 0))
    .orderBy('zNumber', 'desc')
    .limit(CASH_BOOK_PAGE_SIZE)
    .execute();
  return rows.map((row) => ({
    ...row,
    openedAt: row.openedAt.toISOString(),
    closedAt: row.closedAt.toISOString(),
  }));
}
