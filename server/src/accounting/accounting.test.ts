import { parse } from 'csv-parse/sync';
import { readZip } from '@/dev/sample-exports/read-exports';
import { ACCOUNTING_SETTINGS } from '@/dev/seed/accounting';
import { buildOrder, buildTicket, findCatalogueItem } from '@/dev/seed/orders';
import {
  cancelOrder,
  closeDay,
  downloadExport,
  payAndSign,
  recordFloat,
  recordMovement,
  runExport,
} from '@/dev/seed/trading';
import {
  endDatevLinkEndpoint,
  getAccountingEndpoint,
  saveAccountingSettingsEndpoint,
  startDatevLinkEndpoint,
} from '@/domain/api/accounting';
import { startTestBackend } from '@/tests/support/test-backend';
import { waitUntil } from '@/tests/support/wait-until';
import { runTransfers } from './transfer-queue';

let backend;
let device;
let earlierImportCount;

const getAccounting = () => device.call(getAccountingEndpoint, {});
const listNewImports = () => backend.datev.listImports().slice(earlierImportCount);

function saveSettings(changes = {}) {
  return device.call(saveAccountingSettingsEndpoint, {
    body: { ...ACCOUNTING_SETTINGS, ...changes },
  });
}

async function exportFiles(changes) {
  await saveSettings(changes);
  return readZip(await downloadExport(await runExport(device, 'accounting')));
}

function findFile(files, prefix) {
  return files[Object.keys(files).find((name) => name.startsWith(prefix))];
}

function readExtf(content) {
  return parse(new TextDecoder('windows-1252').decode(content), {
    delimiter: ';',
    relax_column_count: true,
  });
}

function listPostings(content) {
  return readExtf(content)
    .slice(2)
    .map((fields) => `${fields[0]} ${fields[1]} ${fields[6]}/${fields[7]}`);
}

async function linkDatev() {
  const { authorizeUrl } = await device.call(startDatevLinkEndpoint, { body: { language: 'en' } });
  return fetch(authorizeUrl);
}

/** Exports, and resolves to the newest transfer once `isSettled` holds for it. */
async function exportAndTransfer(isSettled = ({ state }) => state !== 'pending') {
  await runExport(device, 'accounting');
  return waitUntil(async () => {
    await runTransfers(backend.context, backend.organisation.id);
    const [newestTransfer] = (await getAccounting()).transfers;
    return isSettled(newestTransfer) && newestTransfer;
  });
}

beforeAll(async () => {
  backend = await startTestBackend();
  device = await backend.organisation.signInDevice({
    registerId: backend.organisation.register.id,
  });
  const item = findCatalogueItem(await backend.organisation.syncCatalogue());
  await recordFloat(device, 10_000);
  await cancelOrder(device, await payAndSign(device, buildOrder(item, 2)));
  const cardOrder = buildOrder(item, 1);
  cardOrder.tickets.push(buildTicket(item, { priceCents: 3000, vatRatePercent: 19 }));
  await payAndSign(device, cardOrder, { method: 'card_external', cardType: 'credit' });
  await payAndSign(device, buildOrder(item, 4));
  const reason = '=1+1 <Blumen> &amp; "Grüße" für Şahin';
  await recordMovement(device, {
    direction: 'cash_out',
    category: 'other',
    amountCents: 1500,
    reason,
  });
  await closeDay(device, 13_000);
});

beforeEach(async () => {
  backend.datev.clearFaults();
  await backend.context.pool.query(`delete from datev_links; delete from accounting_settings;
    delete from transferred_closings; delete from accounting_transfers`);
  earlierImportCount = backend.datev.listImports().length;
});

afterAll(() => backend.stop());

it('refuses an export until the DATEV numbers are set', async () => {
  await expect(runExport(device, 'accounting')).rejects.toMatchObject({
    code: 'accounting_not_configured',
  });
});

describe('connect', () => {
  it('posts revenue per payment and rate, and each movement singly', async () => {
    expect(listPostings(findFile(await exportFiles(), 'EXTF_Kasse'))).toEqual([
      '100,00 S 1000/1360',
      '50,00 S 1000/8300',
      '12,50 S 1361/8300',
      '30,00 S 1361/8400',
      '15,00 H 1000/1590',
      '5,00 H 1000/2309',
      '130,00 H 1000/1360',
    ]);
  });

  it('uses SKR04 and edited accounts', async () => {
    const changes = {
      chart: 'SKR04',
      accounts: { revenue7: 4301 },
      cashAccounts: { [device.registerId]: 1610 },
    };

    const postings = listPostings(findFile(await exportFiles(changes), 'EXTF_Kasse'));

    expect(postings.slice(0, 2)).toEqual(['100,00 S 1610/1460', '50,00 S 1610/4301']);
  });

  it('has 31 header fields and 125 columns', async () => {
    const records = readExtf(findFile(await exportFiles(), 'EXTF_Kasse'));

    expect(records.slice(0, 3).map(({ length }) => length)).toEqual([31, 125, 125]);
  });

  it('keeps a cash reason as text in Windows-1252', async () => {
    const records = readExtf(findFile(await exportFiles(), 'EXTF_Kasse'));

    expect(records[6][13]).toBe(`'=1+1 <Blumen> &amp; "Grüße" für Sahin`);
  });
});

describe('online_company', () => {
  const exportLedger = async () =>
    findFile(await exportFiles({ variant: 'online_company' }), 'Kasse_').toString();

  it('lists the cash postings with money in first', async () => {
    expect((await exportLedger()).match(/(?<=<amount>)[^<]+/g)).toEqual([
      '100.00',
      '50.00',
      '-15.00',
      '-5.00',
      '-130.00',
    ]);
  });

  it('adds card revenue as an EXTF file', async () => {
    const files = await exportFiles({ variant: 'online_company' });

    expect(listPostings(findFile(files, 'EXTF_Kartenumsatz'))).toEqual([
      '12,50 S 1361/8300',
      '30,00 S 1361/8400',
    ]);
  });

  it('escapes a cash reason', async () => {
    expect(await exportLedger()).toContain('&lt;Blumen&gt; &amp;amp;');
  });
});

describe('linking', () => {
  beforeEach(() => saveSettings());

  it('is linked after the sign-in at DATEV', async () => {
    await linkDatev();

    expect((await getAccounting()).link).toBe('linked');
  });

  it('accepts a callback once', async () => {
    const { url: callbackUrl } = await linkDatev();

    expect(await (await fetch(callbackUrl)).text()).toContain('abgelaufen');
  });

  it('stays unlinked if the client lacks the data service', async () => {
    backend.datev.setFaults({ isServiceMissing: true });

    await linkDatev();

    expect((await getAccounting()).link).toBe('not_linked');
  });

  it('uploads nothing after unlinking', async () => {
    await linkDatev();
    await device.call(endDatevLinkEndpoint, {});

    await runExport(device, 'accounting');

    expect((await getAccounting()).transfers).toEqual([]);
  });

  it('is expired once DATEV refuses the refresh token', async () => {
    backend.datev.setFaults({ accessTokenLifetimeSeconds: 0 });
    await linkDatev();
    backend.datev.revokeRefreshTokens();

    await exportAndTransfer(({ detail }) => detail !== null);

    expect((await getAccounting()).link).toBe('expired');
  });
});

describe.each(['connect', 'online_company'])('transfer as %s', (variant) => {
  beforeEach(async () => {
    // Every call then needs the next single-use refresh token.
    backend.datev.setFaults({ accessTokenLifetimeSeconds: 0 });
    await saveSettings({ variant });
    await linkDatev();
  });

  it('uploads a closing once for two exports', async () => {
    await exportAndTransfer();

    const { state } = await exportAndTransfer();

    expect([state, listNewImports().length]).toEqual(['succeeded', 1]);
  });

  it('uploads once when the reply is lost', async () => {
    backend.datev.setFaults({ isNextReplyLost: true });

    const { state } = await exportAndTransfer();

    expect([state, listNewImports().length]).toEqual(['succeeded', 1]);
  });

  it('resumes after an outage', async () => {
    backend.datev.setFaults({ isUnavailable: true });
    await exportAndTransfer(({ detail }) => detail?.includes('503'));
    backend.datev.setFaults({ isUnavailable: false });

    expect(await exportAndTransfer()).toMatchObject({ state: 'succeeded' });
  });

  it('schedules the next attempt at least 5 s later', async () => {
    backend.datev.setFaults({ isUnavailable: true });
    await exportAndTransfer(({ detail }) => detail?.includes('503'));

    const { createdAt, nextAttemptAt } = await backend.database
      .selectFrom('accountingTransfers')
      .selectAll()
      .executeTakeFirstOrThrow();

    expect(nextAttemptAt - createdAt).toBeGreaterThanOrEqual(5000);
  });

  it("shows DATEV's reason for a refusal", async () => {
    backend.datev.setFaults({ validationError: 'Konto 8300 ist gesperrt.' });

    expect(await exportAndTransfer()).toMatchObject({
      state: 'failed',
      detail: 'Konto 8300 ist gesperrt.',
    });
  });

  it('sends a refused closing with the next export', async () => {
    backend.datev.setFaults({ validationError: 'Konto 8300 ist gesperrt.' });
    await exportAndTransfer();
    backend.datev.setFaults({ validationError: null });

    await exportAndTransfer();

    expect(listNewImports()).toHaveLength(1);
  });
});

describe('a waiting transfer after a change of variant', () => {
  async function switchToOnlineCompany() {
    await saveSettings({ variant: 'online_company' });
    backend.datev.clearFaults();
    await linkDatev();
    await waitUntil(async () => {
      await runTransfers(backend.context, backend.organisation.id);
      return (await getAccounting()).transfers[0].detail?.includes('no longer');
    });
  }

  beforeEach(async () => {
    await saveSettings({ variant: 'connect' });
    await linkDatev();
    backend.datev.setFaults({ isUnavailable: true });
    await exportAndTransfer(({ detail }) => detail?.includes('503'));
  });

  it('is uploaded in the new variant if it was never sent', async () => {
    await switchToOnlineCompany();

    await exportAndTransfer();

    expect(listNewImports()).toMatchObject([{ service: 'dxso' }]);
  });

  it('is not uploaded again if DATEV may have booked it', async () => {
    await backend.database.updateTable('accountingTransfers').set({ isSent: true }).execute();
    await switchToOnlineCompany();

    await runExport(device, 'accounting');

    expect((await getAccounting()).transfers).toMatchObject([{ state: 'pending' }]);
  });
});
