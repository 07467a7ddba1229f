import type { AppThunk } from '@/core/thunk';
import type { EndOfDayResult } from '@/services/card-terminal/card-terminal';
import { printTerminalReceipts } from './print-receipts';
import { selectIsCardOutcomeOpen, selectPairedTerminal } from './selectors';

/** Settles the terminal and prints its report. Null without a terminal. It is safe to repeat. */
export function runTerminalEndOfDay(): AppThunk<Promise<EndOfDayResult | null>> {
  return async (dispatch, getState, { createCardTerminal, createUuid }) => {
    const settings = selectPairedTerminal(getState());
    if (!settings) return null;
    // It would replace the last transaction, which recovery has to read.
    if (selectIsCardOutcomeOpen(getState()))
      return { isSuccessful: false, reason: 'terminal_busy' };
    const result = await createCardTerminal(settings).runEndOfDay();
    if (result.isSuccessful) await dispatch(printTerminalReceipts(createUuid(), result.receipts));
    return result;
  };
}
