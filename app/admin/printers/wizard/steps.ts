import type { PrinterDraft } from '@/core/navigation/printer-routes';

const STEP_NAMES = ['kind', 'connection', 'test', 'defaults', 'drawer'] as const;

export type StepName = (typeof STEP_NAMES)[number];

/** Only a receipt printer has the drawer step. `printer` is absent in the first step. */
export function listStepNames(printer: PrinterDraft | undefined): StepName[] {
  return STEP_NAMES.filter((name) => name !== 'drawer' || !printer || printer.kind === 'receipt');
}
