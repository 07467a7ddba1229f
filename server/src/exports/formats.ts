import type { ExportFormat } from '@/domain/api/exports';
import { buildAccountingExport } from '../accounting/build-export';
import type { ExportBuilder } from './builder';
import { buildDsfinvk } from './dsfinvk/build';
import { buildTseTar } from './tse-tar';

export const FORMATS: Record<ExportFormat, { fileNamePrefix: string; build: ExportBuilder }> = {
  dsfinvk: { fileNamePrefix: 'DSFinV-K', build: buildDsfinvk },
  tse_tar: { fileNamePrefix: 'TSE-TAR', build: buildTseTar },
  accounting: { fileNamePrefix: 'DATEV', build: buildAccountingExport },
};
