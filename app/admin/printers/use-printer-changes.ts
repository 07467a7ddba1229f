import { removePrinter, savePrinter } from '@/core/printing/printers';
import { ApiError, type ApiFailure } from '@/domain/api/errors';
import type { PrinterConfig } from '@/domain/api/printers';
import { useAppDispatch } from '@/hooks/use-store';

interface PrinterChanges {
  saveConfig: (printer: PrinterConfig) => Promise<void>;
  removeConfig: (printerId: string) => Promise<void>;
}

/** `savePrinter` and `removePrinter` as requests that reject on failure, for `useRequest`. */
export function usePrinterChanges(): PrinterChanges {
  const dispatch = useAppDispatch();
  return {
    saveConfig: (printer) => dispatch(savePrinter(printer)).then(throwFailure),
    removeConfig: (printerId) => dispatch(removePrinter(printerId)).then(throwFailure),
  };
}

function throwFailure(failure: ApiFailure | null): void {
  if (failure) throw new ApiError(failure.code, failure.message, failure.details);
}
