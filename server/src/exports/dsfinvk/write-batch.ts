/** Runs on a worker thread. */
import type { Closing } from '../closings';
import { addClosingRows } from './closing-rows';
import type { ClosingScope, TseDevice } from './closing-scope';
import { addToTotals, type ClosingTotals } from './closing-totals';
import { createCsvWriter } from './csv-writer';
import type { Receipt } from './receipt';
import { addReceiptRows } from './receipt-rows';
import type { Tables } from './schema';
import { createTimestampFormatter } from './values';

/** Consecutive receipts of one closing. */
export interface Batch {
  closing: Closing;
  /** Each is a `Receipt`. As text, it costs the main thread neither parsing nor object copies. */
  jsonReceipts: string[];
  isLastOfClosing: boolean;
}

interface BatchInput extends Batch {
  outputDirectory: string;
  tables: Tables;
  /** Those of the closing's register, oldest first. */
  tseDevices: TseDevice[];
  /** Of the closing's earlier batches. */
  totals: ClosingTotals;
}

/** Appends the batch's rows to the CSV files, and returns `totals` with its receipts added. */
export function writeBatch(input: BatchInput): ClosingTotals {
  const { closing, tseDevices, totals } = input;
  const { registerId, closedAt, zNumber, masterData } = closing;
  const { addRow, flush } = createCsvWriter(input.outputDirectory, input.tables);
  const formatTimestamp = createTimestampFormatter(masterData.timeZone);
  const key = { Z_KASSE_ID: registerId, Z_ERSTELLUNG: formatTimestamp(closedAt), Z_NR: zNumber };
  const scope: ClosingScope = { key, tseDevices, formatTimestamp, addRow };

  for (const json of input.jsonReceipts) {
    const receipt = JSON.parse(json) as Receipt;
    addReceiptRows(scope, receipt);
    addToTotals(totals, receipt);
  }
  if (input.isLastOfClosing) addClosingRows(scope, closing, totals);
  flush();
  return totals;
}
