/** The `ftSignatures` of a reply, in the middleware's order and with its captions. */
import { RECEIPT_PROCESS_TYPE } from './receipt-request';
import { ALGORITHM, CERTIFICATION_ID, LOG_TIME_FORMAT, type SignedLog } from './tse';

export const GERMANY = 0x4445_0000_0000_0000n;

const TEXT_FORMAT = 1;
const QR_FORMAT = 3;
const BASE64_FORMAT = 13;

export interface SignatureItem {
  ftSignatureFormat: number;
  ftSignatureType: bigint;
  Caption: string;
  Data: string;
}

export function createItem(
  type: number,
  caption: string,
  data: string | number,
  format = TEXT_FORMAT,
): SignatureItem {
  return {
    ftSignatureFormat: format,
    ftSignatureType: GERMANY | BigInt(type),
    Caption: caption,
    Data: String(data),
  };
}

export function createStartItem({ signature }: SignedLog): SignatureItem {
  const data = signature.toString('base64');
  return createItem(0x10, 'start-transaction-signature', data, BASE64_FORMAT);
}

export function createFinishItems({ processData, signature }: SignedLog): SignatureItem[] {
  const payload = Buffer.from(processData).toString('base64');
  return [
    createItem(0x11, 'finish-transaction-payload', payload, BASE64_FORMAT),
    createItem(0x12, 'finish-transaction-signature', signature.toString('base64'), BASE64_FORMAT),
  ];
}

export function createTransactionItems(
  start: SignedLog,
  finish: SignedLog,
  { publicKey, earliestMoment }: { publicKey: string; earliestMoment: string },
): SignatureItem[] {
  const commonItems = [
    createStartItem(start),
    ...createFinishItems(finish),
    createItem(0x22, '<certification-id>', CERTIFICATION_ID),
  ];
  const valueItems = [
    createItem(0x14, '<kassen-seriennummer>', finish.registerSerialNumber),
    createItem(0x15, '<processType>', finish.processType),
    createItem(0x16, '<processData>', finish.processData),
    createItem(0x17, '<transaktions-nummer>', finish.transactionNumber),
    createItem(0x18, '<signatur-zaehler>', finish.signatureCounter),
    createItem(0x19, '<start-zeit>', start.logTime.toISOString()),
    createItem(0x1a, '<log-time>', finish.logTime.toISOString()),
    createItem(0x1b, '<sig-alg>', ALGORITHM),
    createItem(0x1c, '<log-time-format>', LOG_TIME_FORMAT),
    createItem(0x1d, '<signatur>', finish.signature.toString('base64')),
    createItem(0x1e, '<public-key>', publicKey),
  ];
  if (finish.processType !== RECEIPT_PROCESS_TYPE) return [...commonItems, ...valueItems];

  const qrItems = [createItem(0x13, '<qr-code-version>', 'V0'), ...valueItems];
  return [
    createItem(0x01, 'www.fiskaltrust.de', qrItems.map(({ Data }) => Data).join(';'), QR_FORMAT),
    ...commonItems,
    createItem(0x23, '<tse-seriennummer>', finish.tseSerialNumber),
    ...qrItems,
    createItem(0x1f, '<vorgangsbeginn>', earliestMoment),
  ];
}
