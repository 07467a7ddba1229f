import { useState } from 'react';
import type { AppThunk } from '@/core/thunk';
import type { ApiFailure } from '@/domain/api/errors';
import { useErrorText } from '@/hooks/use-error-text';
import { useAppDispatch } from '@/hooks/use-store';

interface PrinterChange {
  /** Dispatches `savePrinter` or `removePrinter`, and resolves to whether it succeeded. */
  submitChange: (change: AppThunk<Promise<ApiFailure | null>>) => Promise<boolean>;
  isBusy: boolean;
  /** Why the last change failed. */
  errorText: string | undefined;
}

export function usePrinterChange(): PrinterChange {
  const dispatch = useAppDispatch();
  const getErrorText = useErrorText();
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<ApiFailure | null>(null);

  return {
    async submitChange(change) {
      setIsBusy(true);
      const newFailure = await dispatch(change);
      setFailure(newFailure);
      setIsBusy(false);
      return newFailure === null;
    },
    isBusy,
    errorText: failure ? getErrorText(failure) : undefined,
  };
}
