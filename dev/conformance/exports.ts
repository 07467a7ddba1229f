/** Checks the sample exports against the official schemas, an independent checker and each other. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { writeSampleExports } from '@/dev/sample-exports/write-samples';
import {
  readCsvRows,
  readZip,
  verifyExportedSignatures,
  type ZipFiles,
} from '@/dev/sample-exports/read-exports';
import { sumCents } from '@/domain/money';

const REVENUE_ACCOUNTS = ['8100', '8300', '8400'];

function extractZip(sampleDirectory: string, name: string): ZipFiles {
  const files = readZip(readFileSync(path.join(sampleDirectory, `${name}.zip`)));
  mkdirSync(path.join(sampleDirectory, name));
  for (const [fileName, content] of Object.entries(files))
    writeFileSync(path.join(sampleDirectory, name, fileName), content);
  return files;
}

function toCents(amount: string): number {
  return Math.round(100 * Number(amount.replace(',', '.')));
}

function sumExtfRevenue(files: ZipFiles): number {
  const records = Object.entries(files)
    .filter(([name]) => name.startsWith('EXTF_'))
    .flatMap(([, content]): string[][] =>
      parse(content, { delimiter: ';', from_line: 3, encoding: 'latin1' }),
    );
  return sumCents(
    records
      .filter((fields) => REVENUE_ACCOUNTS.includes(fields[7] ?? ''))
      .map(([amount = '', side]) => (side === 'S' ? toCents(amount) : -toCents(amount))),
  );
}

function sumLedgerRevenue(files: ZipFiles): number {
  const entries = Buffer.concat(Object.values(files))
    .toString()
    .matchAll(/<amount>(.+)<\/amount>\s*<accountNo>(\d+)/g);
  return sumCents(
    [...entries]
      .filter(([, , account = '']) => REVENUE_ACCOUNTS.includes(account))
      .map(([, amount = '']) => toCents(amount)),
  );
}

function checkSamples(sampleDirectory: string, fixtureDirectory: string): void {
  const run = (command: string, ...commandArguments: string[]): void =>
    void execFileSync(command, commandArguments, { cwd: sampleDirectory, stdio: 'inherit' });
  const getFixture = (...parts: string[]): string =>
    path.resolve(fixtureDirectory, 'exports', ...parts);
  const dsfinvk = extractZip(sampleDirectory, 'dsfinvk');
  const onlineCompany = extractZip(sampleDirectory, 'accounting-online-company');

  run('python3', getFixture('..', '..', 'tools', 'validate_dsfinvk.py'), 'dsfinvk.zip');
  run('xmllint', '--noout', '--valid', 'dsfinvk/index.xml');
  // xmllint reports the official DTD as non-deterministic, and validates all the same.
  run('xmllint', '--noout', '--dtdvalid', getFixture('gdpdu-01-09-2004.dtd'), 'dsfinvk/index.xml');
  run('xmllint', '--noout', '--dtdvalid', 'dsfinvk/gdpdu-01-09-2004.dtd', getFixture('index.xml'));
  for (const name of Object.keys(onlineCompany).filter((fileName) => fileName.endsWith('.xml'))) {
    const schema = name === 'document.xml' ? 'Document' : 'Belegverwaltung_online_ledger_import';
    run(
      'xmllint',
      '--noout',
      '--schema',
      getFixture('datev', `${schema}_v060.xsd`),
      `accounting-online-company/${name}`,
    );
  }

  const tarBytes = Buffer.concat(Object.values(extractZip(sampleDirectory, 'tse-tar')));
  const signatures = verifyExportedSignatures(dsfinvk);
  assert.ok(signatures.length > 0, 'The DSFinV-K export holds no signature');
  assert.deepEqual(
    signatures.filter(({ isValid, signature }) => !isValid || !tarBytes.includes(signature)),
    [],
  );

  const revenueCents = sumCents(
    readCsvRows(dsfinvk, 'businesscases')
      .filter((row) => row.GV_TYP === 'Umsatz')
      .map((row) => toCents(row.Z_UMS_BRUTTO ?? '')),
  );
  assert.equal(sumExtfRevenue(extractZip(sampleDirectory, 'accounting-connect')), revenueCents);
  assert.equal(sumExtfRevenue(onlineCompany) + sumLedgerRevenue(onlineCompany), revenueCents);
}

export async function checkExports(fixtureDirectory: string): Promise<void> {
  const sampleDirectory = mkdtempSync(path.join(tmpdir(), 'foyer-samples-'));
  try {
    await writeSampleExports(sampleDirectory);
    checkSamples(sampleDirectory, fixtureDirectory);
  } finally {
    rmSync(sampleDirectory, { recursive: true });
  }
}
