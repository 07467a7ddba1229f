import type { AccountingVariant } from '@/domain/accounting';
import { dxsoUploader } from './dxso-uploader';
import { extfUploader } from './extf-uploader';
import type { Uploader } from './uploader';

export const UPLOADERS: Record<AccountingVariant, Uploader> = {
  connect: extfUploader,
  online_company: dxsoUploader,
};
