import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { calculateRetainUntil } from '@/domain/retention';
import type { Database, DatabaseTransaction } from '../database/schema';

/** The driver allocates about ten times a chunk's size to read it. */
const CHUNK_BYTES = 128 * 1024;

export interface NewArchiveFile {
  id: string;
  organisationId: string;
  fileName: string;
  timeZone: string;
}

/** Copies the file at `filePath` into the archive, where it can no longer be changed. */
export async function storeArchiveFile(
  transaction: DatabaseTransaction,
  { timeZone, ...file }: NewArchiveFile,
  filePath: string,
): Promise<void> {
  const hash = createHash('sha256');
  let byteCount = 0;
  let chunkIndex = 0;
  for await (const data of createReadStream(filePath, { highWaterMark: CHUNK_BYTES })) {
    hash.update(data);
    byteCount += data.length;
    const chunk = { fileId: file.id, chunkIndex: chunkIndex++, data };
    await transaction.insertInto('archiveChunks').values(chunk).execute();
  }
  const createdAt = new Date();
  const retainUntil = calculateRetainUntil(createdAt, timeZone);
  await transaction
    .insertInto('archiveFiles')
    .values({ ...file, byteCount, sha256: hash.digest('hex'), retainUntil, createdAt })
    .execute();
}

/** Holds no connection between two chunks, so a slow download blocks nothing. */
export async function* readArchiveFile(database: Database, fileId: string): AsyncGenerator<Buffer> {
  for (let chunkIndex = 0; ; chunkIndex += 1) {
    const chunk = await database
      .selectFrom('archiveChunks')
      .select('data')
      .where('fileId', '=', fileId)
      .where('chunkIndex', '=', chunkIndex)
      .executeTakeFirst();
    if (!chunk) return;
    yield chunk.data;
  }
}
