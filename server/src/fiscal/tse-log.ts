/** The signed part of a TSE transaction log (BSI TR-03151, log version 2). */
import {
  type BaseBlock,
  Integer,
  ObjectIdentifier,
  OctetString,
  Primitive,
  Sequence,
  UTCTime,
} from 'asn1js';

const LOG_VERSION = 2;
const TRANSACTION_LOG_OID = '0.4.0.127.0.7.3.7.1.1';
const CONTEXT_SPECIFIC_CLASS = 3;

export const SIGNATURE_ALGORITHMS: Record<string, { oid: string; hashName: string } | undefined> = {
  'ecdsa-plain-SHA256': { oid: '0.4.0.127.0.7.1.1.4.1.3', hashName: 'sha256' },
  'ecdsa-plain-SHA384': { oid: '0.4.0.127.0.7.1.1.4.1.4', hashName: 'sha384' },
};

export interface TransactionLog {
  operationType: 'StartTransaction' | 'FinishTransaction';
  registerSerialNumber: string;
  processData: string;
  processType: string;
  transactionNumber: number;
  /** Hex. */
  tseSerialNumber: string;
  algorithmOid: string;
  signatureCounter: number;
  logTime: Date;
  /** `unixTime`, or a name that starts with `utcTime`. */
  logTimeFormat: string;
}

function createField(tagNumber: number, valueHex: Uint8Array): Primitive {
  return new Primitive({ idBlock: { tagClass: CONTEXT_SPECIFIC_CLASS, tagNumber }, valueHex });
}

function encodeElements(elements: BaseBlock[]): Buffer {
  return Buffer.concat(elements.map((element) => Buffer.from(element.toBER())));
}

const LOG_HEADER = encodeElements([
  new Integer({ value: LOG_VERSION }),
  new ObjectIdentifier({ value: TRANSACTION_LOG_OID }),
]);

/** The DER elements that precede the signature in the log, without an enclosing SEQUENCE. */
export function encodeSignedBytes(log: TransactionLog): Buffer {
  const elements = [
    createField(0, Buffer.from(log.operationType)),
    createField(1, Buffer.from(log.registerSerialNumber)),
    createField(2, Buffer.from(log.processData)),
    createField(3, Buffer.from(log.processType)),
    createField(5, new Integer({ value: log.transactionNumber }).valueBlock.valueHexView),
    new OctetString({ valueHex: Buffer.from(log.tseSerialNumber, 'hex') }),
    new Sequence({ value: [new ObjectIdentifier({ value: log.algorithmOid })] }),
    new Integer({ value: log.signatureCounter }),
    log.logTimeFormat.startsWith('utcTime')
      ? new UTCTime({ valueDate: log.logTime })
      : new Integer({ value: Math.floor(log.logTime.getTime() / 1000) }),
  ];
  return Buffer.concat([LOG_HEADER, encodeElements(elements)]);
}
