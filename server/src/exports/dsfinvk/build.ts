/** DSFinV-K 2.4 from the stored records, in one pass and with a few batches of receipts in memory. */
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import type { Database } from '../../database/schema';
import type { BuildInput } from '../builder';
import type { Closing } from '../closings';
import type { TseDevice } from './closing-scope';
import { createClosingTotals } from './closing-totals';
import { createCsvFiles } from './csv-writer';
import { DTD, DTD_FILE_NAME } from './dtd';
import { buildIndexXml } from './index-xml';
import { readBatches } from './read-batches';
import { getTables } from './schema';
import type { Batch } from './write-batch';

/** PostgreSQL prepares the next batches while the worker thread writes the current one. */
const READ_AHEAD_BATCH_COUNT = 2;

function listTseDevices(database: Database, closings: Closing[]): Promise<TseDevice[]> {
  const registerIds = new Set(closings.map(({ registerId }) => registerId));
  return database
    .selectFrom('tseDevices')
    .selectAll()
    .where('registerId', 'in', [...registerIds])
    .orderBy('activatedAt')
    .execute();
}

export async function buildDsfinvk({
  context: { database, threadPool },
  closings,
  outputDirectory,
  reportProgress,
}: BuildInput): Promise<void> {
  const tseDevices = await listTseDevices(database, closings);
  const tables = getTables(tseDevices.flatMap(({ certificates }) => certificates.slice(0, 1)));
  await createCsvFiles(outputDirectory, tables);

  const batches: AsyncIterable<Batch> = Readable.from(readBatches(database, closings), {
    highWaterMark: READ_AHEAD_BATCH_COUNT,
  });
  let totals = createClosingTotals();
  let writtenClosingCount = 0;
  for await (const batch of batches) {
    totals = await threadPool.run('write-dsfinvk-batch', {
      ...batch,
      outputDirectory,
      tables,
      tseDevices: tseDevices.filter(({ registerId }) => registerId === batch.closing.registerId),
      totals,
    });
    if (batch.isLastOfClosing) {
      totals = createClosingTotals();
      writtenClosingCount += 1;
    }
    await reportProgress(writtenClosingCount / closings.length);
  }

  const { company } = (closings.at(-1) as Closing).masterData;
  await writeFile(path.join(outputDirectory, 'index.xml'), buildIndexXml(tables, company));
  await writeFile(path.join(outputDirectory, DTD_FILE_NAME), DTD);
}
