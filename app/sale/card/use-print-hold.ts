import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { selectActiveCardTransaction } from '@/core/card/selectors';
import { holdPrintJobs } from '@/core/printing/print-queue';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';

/**
 * Holds the tickets and receipts of the running payment while the screen is shown, so that they
 * print after the e-mail prompt, however the cashier leaves it.
 */
export function usePrintHold(isEnabled: boolean): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  // The first value is kept, because the transaction has ended by the time of the prompt.
  const [transaction] = useState(useAppSelector(selectActiveCardTransaction)?.transaction);

  useEffect(() => {
    if (!isEnabled || !isFocused || !transaction) return;
    return dispatch(holdPrintJobs([transaction.subjectId, transaction.id]));
  }, [dispatch, isEnabled, isFocused, transaction]);
}
