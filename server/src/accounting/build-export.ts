import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { AccountingSettings } from '@/domain/api/accounting';
import type { DatabaseTransaction } from '../database/schema';
import type { BuildInput } from '../exports/builder';
import { buildArchiveFiles, buildUploadFiles, getMonth, groupBy } from './files';
import { listPostings, type Posting } from './postings';
import { getDatevClientId, requireSettings, resolveAccounts } from './settings';
import { requestTransfers } from './transfer-queue';

/** Queues one upload a month for the closings that no transfer has taken yet. */
async function queueTransfers(
  transaction: DatabaseTransaction,
  organisationId: string,
  postings: Posting[],
  settings: AccountingSettings,
): Promise<void> {
  const transferredClosings = await transaction
    .selectFrom('transferredClosings')
    .innerJoin('accountingTransfers', 'id', 'transferId')
    .select('dayCloseId')
    .where('organisationId', '=', organisationId)
    .execute();
  const transferredIds = new Set(transferredClosings.map(({ dayCloseId }) => dayCloseId));
  const newPostings = postings.filter(({ closing }) => !transferredIds.has(closing.id));

  for (const [month, monthPostings] of groupBy(newPostings, ({ closing }) => getMonth(closing))) {
    const files = buildUploadFiles(monthPostings, settings);
    if (files.length === 0) continue;
    const dayCloseIds = [...new Set(monthPostings.map(({ closing }) => closing.id))];
    const { id: transferId } = await transaction
      .insertInto('accountingTransfers')
      .values({
        organisationId,
        month,
        variant: settings.variant,
        clientId: getDatevClientId(settings),
        closingCount: dayCloseIds.length,
        files: JSON.stringify(
          files.map(({ name, content }) => ({ name, contentBase64: content.toString('base64') })),
        ),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await transaction
      .insertInto('transferredClosings')
      .values(dayCloseIds.map((dayCloseId) => ({ dayCloseId, transferId })))
      .execute();
  }
}

/** The archived files cover every closing of the range, whether or not it was uploaded before. */
export async function buildAccountingExport(input: BuildInput): Promise<void> {
  const { context, organisationId, closings, outputDirectory, reportProgress } = input;
  const { database } = context;
  const settings = await requireSettings(database, organisationId);
  const accounts = await resolveAccounts(database, organisationId, settings);
  const postings: Posting[] = [];
  for (const [index, closing] of closings.entries()) {
    postings.push(...(await listPostings(database, closing, accounts)));
    await reportProgress((index + 1) / closings.length);
  }
  for (const { name, content } of buildArchiveFiles(postings, settings)) {
    await writeFile(path.join(outputDirectory, name), content);
  }

  const link = await database
    .selectFrom('datevLinks')
    .select('clientId')
    .where('organisationId', '=', organisationId)
    .executeTakeFirst();
  if (!link) return;
  await database
    .transaction()
    .execute((transaction) => queueTransfers(transaction, organisationId, postings, settings));
  requestTransfers(context, organisationId);
}
