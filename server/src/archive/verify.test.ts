import { execFileSync } from 'node:child_process';
import { sql } from 'kysely';
import { createTemporaryDatabase, dropDatabase } from '@/dev/backend/databases';
import { sendDayClose, sendFloat } from '@/dev/seed/cash-book';
import { buildOrder, findCatalogueItem } from '@/dev/seed/orders';
import { payAndSign } from '@/dev/seed/trading';
import { runAdmin } from '@/tests/support/run-admin';
import { startTestBackend } from '@/tests/support/test-backend';
import { waitUntil } from '@/tests/support/wait-until';
import { verifyFiles } from './verify-files';
import { verifyRecords } from './verify-records';

let backend;

/** Runs `statement` with the table's protection off, verifies, and rolls everything back. */
async function findProblemsAfter(tableName, statement) {
  const transaction = await backend.database.startTransaction().execute();
  try {
    await sql
      .raw(`alter table ${tableName} disable trigger forbid_change; ${statement}`)
      .execute(transaction);
    const verification = {
      organisationId: backend.organisation.id,
      fileCount: 0,
      recordCount: 0,
      problems: [],
    };
    await verifyFiles(transaction, verification);
    await verifyRecords(transaction, verification);
    return verification.problems;
  } finally {
    await transaction.rollback().execute();
  }
}

beforeAll(async () => {
  backend = await startTestBackend();
  const device = await backend.organisation.signInDevice({
    registerId: backend.organisation.register.id,
  });
  await sendFloat(device, 1000);
  await payAndSign(
    device,
    buildOrder(findCatalogueItem(await backend.organisation.syncCatalogue())),
  );
  await sendDayClose(device, 3500);
  await waitUntil(
    async () => (await backend.context.pool.query('select from archive_files')).rowCount === 2,
  );
});

afterAll(() => backend.stop());

describe('PostgreSQL', () => {
  it.each([
    "update archive_files set retain_until = '2000-01-01'",
    'delete from archive_files',
    "update archive_chunks set data = ''",
    'truncate archive_chunks',
    "update export_jobs set to_date = '2000-01-01'",
  ])('refuses to %s', async (statement) => {
    await expect(backend.context.pool.query(statement)).rejects.toThrow('append-only');
  });
});

describe('verification', () => {
  it('names an altered file', async () => {
    const problems = await findProblemsAfter(
      'archive_chunks',
      `update archive_chunks set data = data || 'x' from archive_files
       where id = file_id and file_name like 'DSFinV-K%'`,
    );

    expect(problems).toEqual([expect.stringMatching(/^File DSFinV-K_.*_Z1\.zip .* was altered/)]);
  });

  it('names a missing file', async () => {
    const problems = await findProblemsAfter(
      'archive_files',
      `alter table archive_chunks disable trigger forbid_change; delete from archive_chunks;
       delete from archive_files`,
    );

    expect(problems).toEqual(Array(2).fill(expect.stringMatching(/export .* is missing$/)));
  });

  it('names a record whose amount was altered', async () => {
    const problems = await findProblemsAfter(
      'fiscal_records',
      "update fiscal_records set total_cents = 1250 where type = 'sale'",
    );

    expect(problems).toEqual([
      'Register 1: sale R1-000002 was altered: its amounts are not those that the TSE signed',
    ]);
  });

  it('names a record whose signed data was altered', async () => {
    const problems = await findProblemsAfter(
      'fiscal_results',
      "update fiscal_results set signature = replace(signature::text, '25.00', '12.50')::jsonb",
    );

    expect(problems).toEqual([
      'Register 1: sale R1-000002 was altered: its TSE signature does not verify',
    ]);
  });

  it('names a missing record', async () => {
    const problems = await findProblemsAfter(
      'fiscal_records',
      `alter table fiscal_results disable trigger forbid_change;
       delete from fiscal_results using fiscal_records where id = record_id and type = 'sale';
       delete from fiscal_records where type = 'sale'`,
    );

    expect(problems).toEqual(['Register 1: BON_ID 2 to 2 is missing']);
  });
});

describe('verify-archive', () => {
  it('passes on a database restored from pg_dump', async () => {
    const restoredUrl = await createTemporaryDatabase();
    try {
      const dump = execFileSync('pg_dump', ['--format=custom', backend.settings.DATABASE_URL], {
        maxBuffer: Infinity,
      });
      execFileSync('pg_restore', ['--no-owner', '--exit-on-error', `--dbname=${restoredUrl}`], {
        input: dump,
      });

      const result = await runAdmin(
        { ...backend.settings, DATABASE_URL: restoredUrl },
        'verify-archive',
      );

      expect(result).toMatchObject({
        exitCode: 0,
        stdout: expect.stringMatching(/checked 2 files.*\n0 problems\n$/),
      });
    } finally {
      await dropDatabase(restoredUrl);
    }
  });
});
