/** DSFinV-K 2.4 from the stored records, in one pass and with one batch of receipts in memory. */
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Database } from '../../database/schema';
import type { BuildInput } from '../builder';
import type { Closing } from '../closings';
import { addClosingRows } from './closing-rows';
import type { ClosingScope, TseDevice } from './closing-scope';
import { addToTotals, createClosingTotals } from './closing-totals';
import { createCsvWriter, type CsvWriter } from './csv-writer';
import { DTD, DTD_FILE_NAME } from './dtd';
import { buildIndexXml } from './index-xml';
import { readReceipts } from './read-receipts';
import { addReceiptRows } from './receipt-rows';
import { getTables } from './schema';
import { createTimestampFormatter } from './values';

function listTseDevices(database: Database, closings: Closing[]): Promise<TseDevice[]> {
  const registerIds = new Set(closings.map(({ registerId }) => registerId));
  return database
    .selectFrom('tseDevices')
    .selectAll()
    .where('registerId', 'in', [...registerIds])
    .orderBy('activatedAt')
    .execute();
}

async function writeClosing(
  database: Database,
  writer: CsvWriter,
  closing: Closing,
  allTseDevices: TseDevice[],
): Promise<void> {
  const { registerId, closedAt, zNumber } = closing;
  const formatTimestamp = createTimestampFormatter(closing.masterData.timeZone);
  const scope: ClosingScope = {
    key: { Z_KASSE_ID: registerId, Z_ERSTELLUNG: formatTimestamp(closedAt), Z_NR: zNumber },
    tseDevices: allTseDevices.filter((tse) => tse.registerId === registerId),
    formatTimestamp,
    addRow: writer.addRow,
  };
  const totals = createClosingTotals();
  for await (const receipts of readReceipts(database, closing.businessDayId)) {
    for (const receipt of receipts) {
      addReceiptRows(scope, receipt);
      addToTotals(totals, receipt);
    }
    await writer.flush();
  }
  addClosingRows(scope, closing, totals);
}

export async function buildDsfinvk({
  context: { database },
  closings,
  outputDirectory,
  reportProgress,
}: BuildInput): Promise<void> {
  const tseDevices = await listTseDevices(database, closings);
  const tables = getTables(tseDevices.flatMap(({ certificates }) => certificates.slice(0, 1)));
  const writer = createCsvWriter(outputDirectory, tables);
  for (const [index, closing] of closings.entries()) {
    await writeClosing(database, writer, closing, tseDevices);
    await reportProgress((index + 1) / closings.length);
  }
  await writer.flush();

  const { company } = (closings.at(-1) as Closing).masterData;
  await writeFile(path.join(outputDirectory, 'index.xml'), buildIndexXml(tables, company));
  await writeFile(path.join(outputDirectory, DTD_FILE_NAME), DTD);
}
