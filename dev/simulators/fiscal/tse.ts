/** A technical security element that signs transaction logs as BSI TR-03151 describes. */
import { sign } from 'node:crypto';
import { encodeSignedBytes, type TransactionLog } from '@/server/src/fiscal/tse-log';
import { type CertifiedKey, createCertifiedKey } from './certificates';

export const ALGORITHM = 'ecdsa-plain-SHA256';
export const LOG_TIME_FORMAT = 'unixTime';
export const CERTIFICATION_ID = 'BSI-K-TR-0000-2026';
const ALGORITHM_OID = '0.4.0.127.0.7.1.1.4.1.3';

export interface SignedLog extends TransactionLog {
  signature: Buffer;
}

export interface Tse {
  key: CertifiedKey;
  authority: CertifiedKey;
  startTransaction(): SignedLog;
  finishTransaction(start: SignedLog, processType: string, processData: string): SignedLog;
  /** Returns and erases the logs since the last export. */
  exportLogs(): SignedLog[];
}

export function createTse(authority: CertifiedKey, registerSerialNumber: string): Tse {
  const key = createCertifiedKey('Simulated TSE', authority);
  const logs: SignedLog[] = [];
  let signatureCounter = 0;
  let transactionNumber = 0;

  function signLog(
    content: Pick<
      TransactionLog,
      'operationType' | 'transactionNumber' | 'processType' | 'processData'
    >,
  ): SignedLog {
    const log = {
      ...content,
      registerSerialNumber,
      tseSerialNumber: key.serialNumber,
      algorithmOid: ALGORITHM_OID,
      signatureCounter: ++signatureCounter,
      logTime: new Date(Math.floor(Date.now() / 1000) * 1000),
      logTimeFormat: LOG_TIME_FORMAT,
    };
    const signingKey = { key: key.privateKey, dsaEncoding: 'ieee-p1363' } as const;
    const signedLog = { ...log, signature: sign('sha256', encodeSignedBytes(log), signingKey) };
    logs.push(signedLog);
    return signedLog;
  }

  return {
    key,
    authority,
    startTransaction: () =>
      signLog({
        operationType: 'StartTransaction',
        transactionNumber: ++transactionNumber,
        processType: '',
        processData: '',
      }),
    finishTransaction: (start, processType, processData) =>
      signLog({
        operationType: 'FinishTransaction',
        transactionNumber: start.transactionNumber,
        processType,
        processData,
      }),
    exportLogs: () => logs.splice(0),
  };
}
