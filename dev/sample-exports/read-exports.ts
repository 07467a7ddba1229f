import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import { verifyTseSignature } from '@/server/src/fiscal/verify-signature';

export type ZipFiles = Record<string, Buffer>;

export function readZip(bytes: Buffer): ZipFiles {
  const entries = Object.entries(unzipSync(bytes));
  return Object.fromEntries(entries.map(([name, content]) => [name, Buffer.from(content)]));
}

/** The rows of a DSFinV-K table, by column name. */
export function readCsvRows(files: ZipFiles, tableName: string): Record<string, string>[] {
  return parse(files[`${tableName}.csv`] ?? '', {
    columns: true,
    delimiter: ';',
    record_delimiter: '\r\n',
  });
}

/** Verifies each signature of a DSFinV-K export from the export's own values, as an auditor would. */
export function verifyExportedSignatures(
  files: ZipFiles,
): { signature: Buffer; isValid: boolean }[] {
  const masterRows = [...readCsvRows(files, 'tse'), ...readCsvRows(files, 'cashregister')];
  return readCsvRows(files, 'transactions_tse')
    .filter((row) => row.TSE_TA_SIG)
    .map((row) => {
      const relatedRows = masterRows.filter(
        ({ Z_KASSE_ID, Z_NR, TSE_ID = row.TSE_ID }) =>
          Z_KASSE_ID === row.Z_KASSE_ID && Z_NR === row.Z_NR && TSE_ID === row.TSE_ID,
      );
      const values = Object.assign({}, ...relatedRows, row);
      const isValid = verifyTseSignature({
        registerSerialNumber: values.KASSE_SERIENNR,
        processType: values.TSE_TA_VORGANGSART,
        processData: values.TSE_VORGANGSDATEN,
        transactionNumber: Number(values.TSE_TANR),
        signatureCounter: Number(values.TSE_TA_SIGZ),
        endTime: values.TSE_TA_ENDE,
        signature: values.TSE_TA_SIG,
        algorithm: values.TSE_SIG_ALGO,
        logTimeFormat: values.TSE_ZEITFORMAT,
        publicKey: values.TSE_PUBLIC_KEY,
      });
      return { signature: Buffer.from(values.TSE_TA_SIG, 'base64'), isValid };
    });
}
