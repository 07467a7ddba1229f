import type { Database } from '../database/schema';
import type { Verification } from './verify';

/** Every day but a register's open one has a closing, and every closing two automatic exports. */
export async function verifyClosings(
  database: Database,
  verification: Verification,
): Promise<void> {
  const days = await database
    .selectFrom('businessDays as day')
    .innerJoin('registers', 'registers.id', 'day.registerId')
    .innerJoin('registerLedgers as ledger', 'ledger.registerId', 'day.registerId')
    .leftJoin('dayCloses', 'dayCloses.businessDayId', 'day.id')
    .leftJoin('exportJobs', 'exportJobs.dayCloseId', 'dayCloses.id')
    .select(['registers.name', 'zNumber', 'dayCloses.id as dayCloseId'])
    .where('day.organisationId', '=', verification.organisationId)
    .whereRef('day.id', 'is distinct from', 'ledger.openBusinessDayId')
    .groupBy(['registers.name', 'day.id', 'dayCloses.id'])
    .having(({ fn }) => fn.count('exportJobs.id'), '<', 2)
    .execute();
  for (const { name, zNumber, dayCloseId } of days) {
    const subject = dayCloseId ? 'an automatic export of closing' : 'closing';
    verification.problems.push(`${name}: ${subject} Z ${zNumber} is missing`);
  }
}
