import type { Generated } from 'kysely';
import type { ExportFailure, ExportFormat, ExportJob } from '@/domain/api/exports';
import type { GeneratedTimestamp, NullableTimestamp } from '../database/columns';

export interface ExportTables {
  exportJobs: {
    id: string;
    organisationId: string;
    format: ExportFormat;
    fromDate: string;
    toDate: string;
    dayCloseId: string | null;
    state: Generated<ExportJob['state']>;
    progress: Generated<number>;
    failure: ExportFailure | null;
    failureCount: Generated<number>;
    nextAttemptAt: NullableTimestamp;
    createdAt: GeneratedTimestamp;
  };
}
