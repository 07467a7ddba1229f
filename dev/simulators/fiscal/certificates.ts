/** Creates a TSE's key pair and an X.509 chain for it. */
import { generateKeyPairSync, type KeyObject, randomBytes, sign } from 'node:crypto';
import { AsnConvert, OctetString } from '@peculiar/asn1-schema';
import * as x509 from '@peculiar/asn1-x509';
import { addYears } from 'date-fns/addYears';
import { subDays } from 'date-fns/subDays';
import { calculateTseSerialNumber, readPublicPoint } from '@/server/src/fiscal/tse-public-key';

const COMMON_NAME_OID = '2.5.4.3';
const ECDSA_WITH_SHA256_OID = '1.2.840.10045.4.3.2';

export interface CertifiedKey {
  name: string;
  privateKey: KeyObject;
  /** The uncompressed point in Base64. */
  publicKey: string;
  serialNumber: string;
  certificate: Buffer;
}

function toArrayBuffer(bytes: Uint8Array): ArrayBuffer {
  return Uint8Array.from(bytes).buffer;
}

function createName(commonName: string): x509.Name {
  const value = new x509.AttributeValue({ utf8String: commonName });
  const attribute = new x509.AttributeTypeAndValue({ type: COMMON_NAME_OID, value });
  return new x509.Name([new x509.RelativeDistinguishedName([attribute])]);
}

/** Without `issuer`, the result is a self-signed certificate authority. */
export function createCertifiedKey(name: string, issuer?: CertifiedKey): CertifiedKey {
  const keyPair = generateKeyPairSync('ec', { namedCurve: 'prime256v1' });
  const keyInfo = keyPair.publicKey.export({ format: 'der', type: 'spki' });
  const algorithm = new x509.AlgorithmIdentifier({ algorithm: ECDSA_WITH_SHA256_OID });
  const basicConstraints = new x509.Extension({
    extnID: x509.id_ce_basicConstraints,
    critical: true,
    extnValue: new OctetString(AsnConvert.serialize(new x509.BasicConstraints({ cA: !issuer }))),
  });
  const now = new Date();
  const tbsCertificate = new x509.TBSCertificate({
    version: x509.Version.v3,
    // The leading 1 keeps the DER integer positive and minimal.
    serialNumber: toArrayBuffer(Uint8Array.of(1, ...randomBytes(8))),
    signature: algorithm,
    issuer: createName(issuer?.name ?? name),
    validity: new x509.Validity({ notBefore: subDays(now, 1), notAfter: addYears(now, 8) }),
    subject: createName(name),
    subjectPublicKeyInfo: AsnConvert.parse(keyInfo, x509.SubjectPublicKeyInfo),
    extensions: new x509.Extensions([basicConstraints]),
  });
  const signedBytes = Buffer.from(AsnConvert.serialize(tbsCertificate));
  const signature = sign('sha256', signedBytes, (issuer ?? keyPair).privateKey);
  const certificate = new x509.Certificate({
    tbsCertificate,
    signatureAlgorithm: algorithm,
    signatureValue: toArrayBuffer(signature),
  });
  const publicKey = readPublicPoint(keyInfo.toString('base64')).toString('base64');
  return {
    name,
    privateKey: keyPair.privateKey,
    publicKey,
    serialNumber: calculateTseSerialNumber(publicKey),
    certificate: Buffer.from(AsnConvert.serialize(certificate)),
  };
}
