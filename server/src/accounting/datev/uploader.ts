import type { AccountingTransfer } from '@/domain/api/accounting';
import type { AccountingFile } from '../files';
import type { CallClient } from './http';

export interface Upload {
  id: string;
  month: string;
  files: AccountingFile[];
  datevJobId: string | null;
  /** Call it before a request that could make DATEV book the files. */
  markSent(): Promise<void>;
  storeJobId(datevJobId: string | null): Promise<void>;
}

export type UploadResult = Pick<AccountingTransfer, 'state' | 'detail'>;

/** Neither service has an idempotency key, so each call looks up the state of the earlier one. */
export interface Uploader {
  /** Whether the DATEV client has ordered this service. */
  isServiceAvailable(callClient: CallClient): Promise<boolean>;
  /** Is called until the state is not `pending`. Throws if DATEV's state is unknown. */
  advanceUpload(callClient: CallClient, upload: Upload): Promise<UploadResult>;
}
