import { createHash } from 'node:crypto';
import type { Database } from '../database/schema';
import { readArchiveFile } from './files';
import type { Verification } from './verify';

async function calculateSha256(database: Database, fileId: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of readArchiveFile(database, fileId)) hash.update(chunk);
  return hash.digest('hex');
}

async function verifyHashes(database: Database, verification: Verification): Promise<void> {
  const jobs = await database
    .selectFrom('exportJobs as job')
    .leftJoin('archiveFiles as file', 'file.id', 'job.id')
    .select(['job.id', 'format', 'fromDate', 'toDate', 'fileName', 'sha256'])
    .where('job.organisationId', '=', verification.organisationId)
    .where('state', '=', 'done')
    .execute();
  for (const { id, format, fromDate, toDate, fileName, sha256 } of jobs) {
    verification.fileCount += 1;
    if (!fileName) {
      verification.problems.push(
        `The ${format} export ${fromDate} to ${toDate} (${id}) is missing`,
      );
    } else if ((await calculateSha256(database, id)) !== sha256) {
      verification.problems.push(`File ${fileName} (${id}) was altered: its SHA-256 differs`);
    }
  }
}

/** Every day but a register's open one has a closing, and every closing two automatic exports. */
async function verifyClosings(database: Database, verification: Verification): Promise<void> {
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

export async function verifyFiles(database: Database, verification: Verification): Promise<void> {
  await verifyHashes(database, verification);
  await verifyClosings(database, verification);
}
