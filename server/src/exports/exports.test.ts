import { createHash } from 'node:crypto';
import { readCsvRows, readZip, verifyExportedSignatures } from '@/dev/sample-exports/read-exports';
import { sendCashMovement, sendDayClose, sendFloat } from '@/dev/seed/cash-book';
import { buildOrder, buildTicket, findCatalogueItem } from '@/dev/seed/orders';
import {
  cancelOrder,
  downloadExport,
  payAndSign,
  runExport,
  waitForExport,
} from '@/dev/seed/trading';
import { listExportsEndpoint, retryExportEndpoint } from '@/domain/api/exports';
import { startTestBackend } from '@/tests/support/test-backend';
import { waitUntil } from '@/tests/support/wait-until';
import { createDownloadUrl } from '../archive/downloads';

let backend;
let device;
let job;
let files;

const readRows = (tableName) => readCsvRows(files, tableName);

function readColumns(tableName, ...columnNames) {
  return readRows(tableName).map((row) => columnNames.map((name) => row[name]).join(' '));
}

/** Float, cash sale, mixed card sale, reversal, cash out, and a count that is €5.00 short. */
async function tradeOneDay() {
  const item = findCatalogueItem(await backend.organisation.syncCatalogue());
  await sendFloat(device, 10_000);
  const cashOrder = await payAndSign(device, buildOrder(item, [{ holderName: 'Anna Müller' }, {}]));
  const cardOrder = buildOrder(item, 1);
  cardOrder.tickets.push(buildTicket(item, { priceCents: 3000, vatRatePercent: 19 }));
  await payAndSign(device, cardOrder, { method: 'card_external', cardType: 'debit' });
  await cancelOrder(device, cashOrder);
  await payAndSign(device, buildOrder(item, 4));
  const reason = '=1+1;"Blumen"\nfür die Bühne';
  await sendCashMovement(device, {
    direction: 'cash_out',
    category: 'other',
    amountCents: 1500,
    reason,
  });
  await sendDayClose(device, 13_000);
}

beforeAll(async () => {
  backend = await startTestBackend();
  device = await backend.organisation.signInDevice();
  await tradeOneDay();
  job = await runExport(device, 'dsfinvk');
  files = readZip(await downloadExport(job));
});

afterEach(() => backend.fiscal.setFaults({ isUnreachable: false }));
afterAll(() => backend.stop());

describe('DSFinV-K', () => {
  it('holds 20 tables, index.xml and the DTD', () => {
    expect(Object.keys(files).filter((name) => !name.endsWith('.csv'))).toEqual([
      'gdpdu-01-09-2004.dtd',
      'index.xml',
    ]);
    expect(Object.keys(files)).toHaveLength(22);
  });

  it('numbers the receipts consecutively', () => {
    expect(readColumns('transactions', 'BON_ID', 'BON_STORNO', 'UMS_BRUTTO')).toEqual([
      '1 0 100,00',
      '2 0 25,00',
      '3 0 42,50',
      '4 1 -25,00',
      '5 0 50,00',
      '6 0 -15,00',
      '7 0 -5,00',
      '8 0 -130,00',
    ]);
  });

  it('sums the printed VAT per business case', () => {
    const columns = ['GV_TYP', 'UST_SCHLUESSEL', 'Z_UMS_BRUTTO', 'Z_UMS_NETTO', 'Z_UST'];

    expect(readColumns('businesscases', ...columns).sort()).toEqual([
      'Auszahlung 5 -15,00 -15,00 0,00',
      'DifferenzSollIst 5 -5,00 -5,00 0,00',
      'Geldtransit 5 -30,00 -30,00 0,00',
      'Umsatz 1 30,00 25,21 4,79',
      'Umsatz 2 62,50 58,41 4,09',
    ]);
  });

  it('sums the payments of the closing', () => {
    expect(readColumns('cashpointclosing', 'Z_NR', 'Z_SE_ZAHLUNGEN', 'Z_SE_BARZAHLUNGEN')).toEqual([
      '1 42,50 0,00',
    ]);
  });

  it('refers from the reversal to the original', () => {
    expect(readColumns('references', 'BON_ID', 'REF_Z_NR', 'REF_BON_ID')).toEqual(['4 1 2']);
  });

  it('keeps a cash reason as text', () => {
    expect(readRows('lines').find((row) => row.GV_TYP === 'Auszahlung').ARTIKELTEXT).toBe(
      `'=1+1;"Blumen" für die Bühne`,
    );
  });

  it('holds no buyer data', () => {
    expect(Buffer.concat(Object.values(files)).toString()).not.toContain('Müller');
  });

  it("has signatures that verify with the export's own values", () => {
    const results = verifyExportedSignatures(files).map(({ isValid }) => isValid);

    expect(results).toEqual(Array(8).fill(true));
  });
});

describe('DSFinV-K whose worker thread fails after it has written rows', () => {
  let failedJob;

  beforeAll(async () => {
    const { logger, threadPool } = backend.context;
    const { run } = threadPool;
    jest.spyOn(logger, 'error').mockImplementation();
    jest.spyOn(threadPool, 'run').mockImplementationOnce(async (name, input) => {
      await run(name, input);
      throw new Error('worker exited with code: 1');
    });
    failedJob = await runExport(device, 'dsfinvk');
  });
  afterAll(() => jest.restoreAllMocks());

  it('offers no file', () => {
    expect(failedJob).toMatchObject({ state: 'failed', failure: 'internal_error', fileUrl: null });
  });

  it('holds each row once after Retry', async () => {
    await device.call(retryExportEndpoint, { params: { id: failedJob.id } });

    expect(readZip(await downloadExport(await waitForExport(device, failedJob.id)))).toEqual(files);
  });
});

describe('DSFinV-K of a closing with several batches', () => {
  let largeFiles;

  /** The day's 8 receipts and 392 copies of its cash sale of €25.00 fill two batches exactly. */
  beforeAll(async () => {
    await backend.context.pool.query(`
      insert into fiscal_records
      select copy.* from fiscal_records original, generate_series(9, 400) as number,
        jsonb_populate_record(original, jsonb_build_object(
          'id', gen_random_uuid(), 'bon_id', number, 'bon_nr', -number)) as copy
      where original.bon_id = 2`);
    largeFiles = readZip(await downloadExport(await runExport(device, 'dsfinvk')));
  });

  it('holds each receipt once and in order', () => {
    const bonIds = readCsvRows(largeFiles, 'transactions').map((row) => Number(row.BON_ID));

    expect(bonIds).toEqual(Array.from({ length: 400 }, (_, index) => index + 1));
  });

  it('sums all batches in one closing row', () => {
    expect(readCsvRows(largeFiles, 'cashpointclosing')).toMatchObject([
      { Z_START_ID: '1', Z_ENDE_ID: '400', Z_SE_ZAHLUNGEN: '9842,50' },
    ]);
  });
});

describe('TSE-TAR', () => {
  it('holds every signature of the DSFinV-K export', async () => {
    const [tar] = Object.values(readZip(await downloadExport(await runExport(device, 'tse_tar'))));

    const results = readRows('transactions_tse').map((row) =>
      tar.includes(row.TSE_TA_SIG, 0, 'base64'),
    );

    expect(results).toEqual(Array(8).fill(true));
  });

  it('fails with the reason while the middleware is unreachable', async () => {
    backend.fiscal.setFaults({ isUnreachable: true });

    expect(await runExport(device, 'tse_tar')).toMatchObject({
      state: 'failed',
      failure: 'middleware_unavailable',
      fileUrl: null,
    });
  });

  it('succeeds on Retry', async () => {
    backend.fiscal.setFaults({ isUnreachable: true });
    const { id } = await runExport(device, 'tse_tar');
    backend.fiscal.setFaults({ isUnreachable: false });

    await device.call(retryExportEndpoint, { params: { id } });

    expect(await waitForExport(device, id)).toMatchObject({ state: 'done', failure: null });
  });
});

describe('jobs', () => {
  it('refuses a range with no closed day', async () => {
    const request = runExport(device, 'dsfinvk', { from: '2020-01-01', to: '2020-12-31' });

    await expect(request).rejects.toMatchObject({ code: 'no_closed_day' });
  });

  it('refuses a range that ends before it starts', async () => {
    const request = runExport(device, 'dsfinvk', { from: '2027-02-01', to: '2027-01-01' });

    await expect(request).rejects.toMatchObject({ code: 'invalid_request' });
  });

  it('archives each closing without being asked', async () => {
    const listAutomaticFormats = async () =>
      (await device.call(listExportsEndpoint, { query: {} })).jobs
        .filter(({ closing, state }) => closing?.zNumber === 1 && state === 'done')
        .map(({ format }) => format);

    await waitUntil(async () => (await listAutomaticFormats()).length === 2);

    expect((await listAutomaticFormats()).sort()).toEqual(['dsfinvk', 'tse_tar']);
  });
});

describe('downloads', () => {
  it('returns the bytes whose SHA-256 the archive lists', async () => {
    expect(
      createHash('sha256')
        .update(await downloadExport(job))
        .digest('hex'),
    ).toBe(job.sha256);
  });

  it('refuses an expired link', async () => {
    const url = createDownloadUrl(
      backend.context.config,
      backend.organisation.id,
      job.id,
      Date.now() - 1,
    );

    expect((await fetch(url)).status).toBe(403);
  });

  it('refuses a link whose expiry was changed', async () => {
    expect((await fetch(job.fileUrl.replace(/\/(\d{13})\//, '/9$1/'))).status).toBe(403);
  });
});
