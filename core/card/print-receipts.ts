import { enqueuePrintJobs } from '@/core/printing/print-queue';
import type { AppThunk } from '@/core/thunk';
import type { TerminalReceipt } from '@/domain/card-terminal';
import { buildTerminalReceiptDocument } from '@/domain/documents/terminal-receipt';
import { getTranslator } from '@/locales';

/** Never rejects: the print queue reports its own faults. Idempotent by `groupId`. */
export function printTerminalReceipts(
  groupId: string,
  receipts: TerminalReceipt[],
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { language }) => {
    if (receipts.length === 0) return;
    const label = getTranslator(language)('card.receiptLabel');
    const jobs = receipts.map((receipt, index) => ({
      id: `${groupId}-${index}`,
      kind: 'receipt' as const,
      document: buildTerminalReceiptDocument(receipt),
    }));
    await dispatch(enqueuePrintJobs({ groupId, label }, jobs)).catch((error: unknown) =>
      console.warn("Storing the terminal's receipts failed", error),
    );
  };
}
