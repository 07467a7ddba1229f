import { type KeyObject, verify } from 'node:crypto';
import type { TseSignature } from '@/domain/api/fiscal';
import { encodeSignedBytes, SIGNATURE_ALGORITHMS } from './tse-log';
import { calculateTseSerialNumber, createTsePublicKey } from './tse-public-key';

/** Lengths of r‖s on a 256-bit and a 384-bit curve. Some TSEs send DER instead. */
const PLAIN_SIGNATURE_LENGTHS = [64, 96];

export type SignedValues = Pick<
  TseSignature,
  | 'registerSerialNumber'
  | 'processType'
  | 'processData'
  | 'transactionNumber'
  | 'signatureCounter'
  | 'endTime'
  | 'algorithm'
  | 'logTimeFormat'
  | 'signature'
  | 'publicKey'
>;

/** Pass `key` from `createTsePublicKey` when verifying many signatures of one TSE. */
export function verifyTseSignature(
  values: SignedValues,
  key: KeyObject = createTsePublicKey(values.publicKey),
): boolean {
  const algorithm = SIGNATURE_ALGORITHMS[values.algorithm];
  if (!algorithm) return false;
  const signedBytes = encodeSignedBytes({
    ...values,
    operationType: 'FinishTransaction',
    tseSerialNumber: calculateTseSerialNumber(values.publicKey),
    algorithmOid: algorithm.oid,
    logTime: new Date(values.endTime),
  });
  const signature = Buffer.from(values.signature, 'base64');
  const dsaEncoding = PLAIN_SIGNATURE_LENGTHS.includes(signature.length) ? 'ieee-p1363' : 'der';
  return verify(algorithm.hashName, signedBytes, { key, dsaEncoding }, signature);
}

/** Verifies a receipt's QR code against the public key that it contains. */
export function verifyQrPayload(qrPayload: string): boolean {
  const fields = qrPayload.split(';');
  const getField = (index: number): string => fields[index] ?? '';
  if (getField(0) !== 'V0' || fields.length !== 12) return false;
  return verifyTseSignature({
    registerSerialNumber: getField(1),
    processType: getField(2),
    processData: getField(3),
    transactionNumber: Number(getField(4)),
    signatureCounter: Number(getField(5)),
    endTime: getField(7),
    algorithm: getField(8),
    logTimeFormat: getField(9),
    signature: getField(10),
    publicKey: getField(11),
  });
}
