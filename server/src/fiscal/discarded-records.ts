import type { Database } from '../database/schema';
import { calculateBonNr } from './record-numbers';

export interface DiscardedRecord {
  registerId: string;
  bindingIndex: number;
  recordNumber: number;
  reason: string;
  /** The manager who discarded the entry. */
  cashierId: string;
}

/** Accounts for the number of a discarded outbox entry, so that day close does not wait for it. */
export async function recordDiscardedNumber(
  database: Database,
  { registerId, bindingIndex, recordNumber, reason, cashierId }: DiscardedRecord,
): Promise<void> {
  await database
    .insertInto('discardedRecords')
    .values({ registerId, bonNr: calculateBonNr(bindingIndex, recordNumber), reason, cashierId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
