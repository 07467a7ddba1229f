import { createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Database } from '../database/schema';
import { streamTseJournal } from '../fiscal/cashboxes';
import { type BuildInput, ExportError } from './builder';
import type { Closing } from './closings';

/** The middleware selects by its own clock. Logs of a neighbouring closing do no harm. */
const CLOCK_TOLERANCE_MS = 5 * 60_000;

/** A closing during a TSE outage collects no logs; the next signed closing does. */
async function findCollectionTimeMs(database: Database, lastClosing: Closing): Promise<number> {
  const result = await database
    .selectFrom('businessDays as day')
    .innerJoin('dayCloses', 'dayCloses.businessDayId', 'day.id')
    .innerJoin('fiscalResults', 'recordId', 'closingRecordId')
    .select('createdAt')
    .where('day.registerId', '=', lastClosing.registerId)
    .where('zNumber', '>=', lastClosing.zNumber)
    .where('state', '=', 'signed')
    .orderBy('zNumber')
    .limit(1)
    .executeTakeFirst();
  return result?.createdAt.getTime() ?? Date.now();
}

async function writeRegisterTar(
  { context, organisationId, outputDirectory }: BuildInput,
  firstClosing: Closing,
  lastClosing: Closing,
): Promise<void> {
  const { registerId } = firstClosing;
  const range = {
    from: new Date(firstClosing.openedAt.getTime() - CLOCK_TOLERANCE_MS),
    to: new Date((await findCollectionTimeMs(context.database, lastClosing)) + CLOCK_TOLERANCE_MS),
  };
  // The register id is also Z_KASSE_ID in the DSFinV-K export.
  const fileName = `${registerId}_Z${firstClosing.zNumber}-Z${lastClosing.zNumber}.tar`;
  const filePath = path.join(outputDirectory, fileName);
  try {
    const journal = await streamTseJournal(context, { organisationId, registerId }, range);
    await pipeline(journal, createWriteStream(filePath));
  } catch (error) {
    throw new ExportError('middleware_unavailable', `${fileName}: ${(error as Error).message}`);
  }
  if ((await stat(filePath)).size === 0) {
    throw new ExportError('tse_archive_empty', `The middleware returned no bytes for ${fileName}`);
  }
}

/** One TAR per register: the middleware's bytes, unchanged. */
export async function buildTseTar(input: BuildInput): Promise<void> {
  const { closings, reportProgress } = input;
  const registerIds = [...new Set(closings.map(({ registerId }) => registerId))];
  for (const [index, registerId] of registerIds.entries()) {
    const registerClosings = closings.filter((closing) => closing.registerId === registerId);
    await writeRegisterTar(
      input,
      registerClosings[0] as Closing,
      registerClosings.at(-1) as Closing,
    );
    await reportProgress((index + 1) / registerIds.length);
  }
}
