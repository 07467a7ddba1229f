/** Packs TSE logs as the flat TAR of BSI TR-03151. */
import { OctetString, Primitive, Sequence } from 'asn1js';
import { type Pack, pack } from 'tar-stream';
import { encodeSignedBytes } from '@/server/src/fiscal/tse-log';
import type { SignedLog, Tse } from './tse';

const INFO_CSV = '"description:","Simulated TSE","manufacturer:","Foyer","version:","1"\n';

function encodeLog(log: SignedLog): Buffer {
  const signature = Buffer.from(new OctetString({ valueHex: log.signature }).toBER());
  // A block with the tag of a SEQUENCE and ready content, so that the signed bytes stay unchanged.
  const block = new Primitive({ valueHex: Buffer.concat([encodeSignedBytes(log), signature]) });
  block.idBlock = new Sequence().idBlock;
  return Buffer.from(block.toBER());
}

function getLogFileName(log: SignedLog): string {
  const operation = log.operationType.replace('Transaction', '');
  const prefix = `Unixt_${log.logTime.getTime() / 1000}_Sig-${log.signatureCounter}`;
  const transaction = `No-${log.transactionNumber}_${operation}`;
  return `${prefix}_Log-Tra_${transaction}_Client-${log.registerSerialNumber}.log`;
}

export function packTarJournal(tse: Tse, logs: readonly SignedLog[]): Pack {
  const archive = pack();
  archive.entry({ name: 'info.csv' }, INFO_CSV);
  for (const { serialNumber, certificate } of [tse.key, tse.authority]) {
    archive.entry({ name: `${serialNumber}_X509.der` }, certificate);
  }
  for (const log of logs) {
    archive.entry({ name: getLogFileName(log), mtime: log.logTime }, encodeLog(log));
  }
  archive.finalize();
  return archive;
}
