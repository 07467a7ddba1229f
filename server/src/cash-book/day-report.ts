import type { DayClose, DayReport } from '@/domain/api/day-close';
import type { Database } from '../database/schema';
import { readSnapshot } from '../database/snapshot';
import { toFiscalResult } from '../fiscal/results';
import { getBusinessDay } from './business-days';
import { sumCashTotals } from './entries';
import { countReceipts, sumTakings, sumVatTotals } from './takings';

async function findDayClose(database: Database, businessDayId: string): Promise<DayClose | null> {
  const row = await database
    .selectFrom('dayCloses')
    .leftJoin('fiscalResults', 'fiscalResults.recordId', 'dayCloses.closingRecordId')
    .select(['id', 'closedAt', 'cashierName', 'expectedCents', 'countedCents', 'differenceCents'])
    .select(['denominations', 'state', 'signature'])
    .where('businessDayId', '=', businessDayId)
    .executeTakeFirst();
  if (!row) return null;
  const { state, signature, closedAt, ...close } = row;
  const fiscalResult = toFiscalResult({ state, signature });
  return { ...close, closedAt: closedAt.toISOString(), fiscalResult };
}

/** Throws `not_found`. `database` must not be a transaction. */
export function getDayReport(
  database: Database,
  organisationId: string,
  businessDayId: string,
): Promise<DayReport> {
  return readSnapshot(database, async (snapshot) => ({
    day: await getBusinessDay(snapshot, organisationId, businessDayId),
    close: await findDayClose(snapshot, businessDayId),
    cashTotals: await sumCashTotals(snapshot, businessDayId),
    vatTotals: await sumVatTotals(snapshot, businessDayId),
    ...(await sumTakings(snapshot, businessDayId)),
    ...(await countReceipts(snapshot, businessDayId)),
  }));
}
