/** A TSE reports its key as an uncompressed EC point or as an SPKI structure, in Base64. */
import { createHash, createPublicKey, ECDH, type KeyObject } from 'node:crypto';
import { BitString, fromBER, ObjectIdentifier, Sequence } from 'asn1js';

const UNCOMPRESSED_POINT_PREFIX = 0x04;
const EC_PUBLIC_KEY_OID = '1.2.840.10045.2.1';

const CURVE_OIDS = {
  prime256v1: '1.2.840.10045.3.1.7',
  secp384r1: '1.3.132.0.34',
  brainpoolP256r1: '1.3.36.3.3.2.8.1.1.7',
  brainpoolP384r1: '1.3.36.3.3.2.8.1.1.11',
};

export function readPublicPoint(publicKey: string): Buffer {
  const bytes = Buffer.from(publicKey, 'base64');
  if (bytes[0] === UNCOMPRESSED_POINT_PREFIX) return bytes;
  const { result } = fromBER(bytes);
  const point = result instanceof Sequence ? result.valueBlock.value[1] : undefined;
  if (!(point instanceof BitString)) throw new Error('publicKey is neither an EC point nor SPKI');
  return Buffer.from(point.valueBlock.valueHexView);
}

/** The SHA-256 of the public point, in hex. */
export function calculateTseSerialNumber(publicKey: string): string {
  return createHash('sha256').update(readPublicPoint(publicKey)).digest('hex');
}

function isOnCurve(point: Buffer, curveName: string): boolean {
  try {
    ECDH.convertKey(point, curveName);
    return true;
  } catch {
    return false;
  }
}

/** A bare point does not name its curve, so this finds the curve that contains it. */
export function createTsePublicKey(publicKey: string): KeyObject {
  const point = readPublicPoint(publicKey);
  const [, curveOid] = Object.entries(CURVE_OIDS).find(([name]) => isOnCurve(point, name)) ?? [];
  if (!curveOid) throw new Error('publicKey is on none of the supported curves');
  const algorithm = [EC_PUBLIC_KEY_OID, curveOid].map((value) => new ObjectIdentifier({ value }));
  const keyInfo = new Sequence({
    value: [new Sequence({ value: algorithm }), new BitString({ valueHex: point })],
  });
  return createPublicKey({ key: Buffer.from(keyInfo.toBER()), format: 'der', type: 'spki' });
}
