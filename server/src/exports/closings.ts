import { sql } from 'kysely';
import type { ClosingMasterData } from '../cash-book/tables';
import type { Database } from '../database/schema';

export interface ClosingSelection {
  organisationId: string;
  fromDate: string;
  toDate: string;
  /** Narrows the range to one closing. */
  dayCloseId: string | null;
}

export interface Closing {
  /** That of the day close. */
  id: string;
  registerId: string;
  businessDayId: string;
  businessDate: string;
  zNumber: number;
  openedAt: Date;
  closedAt: Date;
  masterData: ClosingMasterData;
  /** Whether the middleware has still to answer for one of the day's records. */
  isPending: boolean;
}

/** By register, then in the order of closing. */
export function listClosings(
  database: Database,
  { organisationId, fromDate, toDate, dayCloseId }: ClosingSelection,
): Promise<Closing[]> {
  return database
    .selectFrom('businessDays as day')
    .innerJoin('dayCloses as closing', 'closing.businessDayId', 'day.id')
    .select(['closing.id', 'day.registerId', 'businessDayId', 'businessDate', 'zNumber'])
    .select(['openedAt', 'closedAt', 'masterData'])
    .select(
      sql<boolean>`day.id in (
        select business_day_id from signing_queue join fiscal_records record on record.id = record_id
        where business_day_id is not null)`.as('isPending'),
    )
    .where('day.organisationId', '=', organisationId)
    .where('businessDate', '>=', fromDate)
    .where('businessDate', '<=', toDate)
    .$if(dayCloseId !== null, (query) => query.where('closing.id', '=', dayCloseId))
    .orderBy('day.registerId')
    .orderBy('zNumber')
    .execute();
}
