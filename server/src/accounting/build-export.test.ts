import { parse } from 'csv-parse/sync';
import { readZip } from '@/dev/sample-exports/read-exports';
import { downloadExport, runExport } from '@/dev/seed/trading';
import { setUpAccountingDay } from '@/tests/support/accounting-day';

const day = setUpAccountingDay();

async function exportFiles(changes) {
  await day.saveSettings(changes);
  return readZip(await downloadExport(await runExport(day.device, 'accounting')));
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

it('refuses an export until the DATEV numbers are set', async () => {
  await expect(runExport(day.device, 'accounting')).rejects.toMatchObject({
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
      cashAccounts: { [day.device.registerId]: 1610 },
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
