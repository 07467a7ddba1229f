import type { Database } from '../database/schema';
import { readSnapshot } from '../database/snapshot';
import { verifyClosings } from './verify-closings';
import { verifyFiles } from './verify-files';
import { verifyRecords } from './verify-records';

export interface Verification {
  organisationId: string;
  fileCount: number;
  recordCount: number;
  /** One line for each file or record that was altered or is missing. */
  problems: string[];
}

/** Reads one snapshot, so that sales during the check do not look like gaps. */
export function verifyArchive(database: Database, organisationId: string): Promise<Verification> {
  return readSnapshot(database, async (snapshot) => {
    const verification = { organisationId, fileCount: 0, recordCount: 0, problems: [] };
    await verifyFiles(snapshot, verification);
    await verifyClosings(snapshot, verification);
    await verifyRecords(snapshot, verification);
    return verification;
  });
}
