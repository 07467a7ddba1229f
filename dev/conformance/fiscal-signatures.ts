/** Checks the response parser and the signature verifier against the vendor's published samples. */
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseSignResponse } from '@/server/src/fiscal/middleware/responses';
import { calculateTseSerialNumber } from '@/server/src/fiscal/tse-public-key';
import { verifyQrPayload, verifyTseSignature } from '@/server/src/fiscal/verify-signature';

interface QrSample {
  name: string;
  qrPayload: string;
  expectedValid: boolean;
  tseSerialNumber?: string;
}

function checkQrSample({ name, qrPayload, expectedValid, tseSerialNumber }: QrSample): void {
  assert.equal(verifyQrPayload(qrPayload), expectedValid, `${name}: signature`);
  const alteredPayload = qrPayload.replace('Beleg^', 'Beleg^1');
  assert.equal(verifyQrPayload(alteredPayload), false, `${name}: altered amount`);
  if (!tseSerialNumber) return;
  const publicKey = qrPayload.slice(qrPayload.lastIndexOf(';') + 1);
  assert.equal(calculateTseSerialNumber(publicKey), tseSerialNumber, `${name}: TSE serial number`);
}

function checkSaleResponse(text: string): void {
  const outcome = parseSignResponse(text);
  assert.ok(outcome.kind === 'booked' && outcome.signature, 'The sample sale is signed');
  const { fiscalTxId, transactionNumber, signatureCounter, firstItemTime } = outcome.signature;
  assert.equal(outcome.middlewareState, '4919338167972134912');
  assert.deepEqual(
    [fiscalTxId, transactionNumber, signatureCounter, firstItemTime],
    ['ftD#IT11', 11, 21, '2020-05-22T10:47:40.960Z'],
  );
  assert.ok(verifyTseSignature(outcome.signature), 'The parsed values verify');
}

export async function checkFiscalSignatures(fixtureDirectory: string): Promise<void> {
  const readFixture = (name: string): Promise<string> =>
    readFile(path.join(fixtureDirectory, 'fiscal', name), 'utf8');
  const samples = JSON.parse(await readFixture('qr-signatures.json')) as QrSample[];
  assert.ok(samples.length > 0, 'qr-signatures.json has samples');
  samples.forEach(checkQrSample);
  checkSaleResponse(await readFixture('implicit-sale-response.json'));
}
