import type { Timestamp } from '../database/columns';

export interface ArchiveTables {
  archiveFiles: {
    /** That of the export job. */
    id: string;
    organisationId: string;
    fileName: string;
    byteCount: number;
    sha256: string;
    retainUntil: string;
    createdAt: Timestamp;
  };
  archiveChunks: { fileId: string; chunkIndex: number; data: Buffer };
}
