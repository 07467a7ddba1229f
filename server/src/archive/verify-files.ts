import { createHash } from 'node:crypto';
import type { Database } from '../database/schema';
import { readArchiveFile } from './files';
import type { Verification } from './verify';

async function calculateSha256(database: Database, fileId: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of readArchiveFile(database, fileId)) hash.update(chunk);
  return hash.digest('hex');
}

export async function verifyFiles(database: Database, verification: Verification): Promise<void> {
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
