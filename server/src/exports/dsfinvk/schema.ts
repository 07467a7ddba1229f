/** The 20 tables of DSFinV-K 2.4. The CSV files and index.xml are both written from them. */
import { CLOSING_TABLES } from './closing-tables';
import { defineCode, type Table } from './columns';
import { RECEIPT_TABLES } from './receipt-tables';

const TABLES = { ...CLOSING_TABLES, ...RECEIPT_TABLES };

export type TableName = keyof typeof TABLES;

export type Tables = Record<TableName, Table>;

export type Row<Name extends TableName> = {
  [ColumnName in keyof (typeof TABLES)[Name]['columns']]?: string | number | null;
};

export type AddRow = <Name extends TableName>(tableName: Name, row: Row<Name>) => void;

const CERTIFICATE_PART_LENGTH = 1000;
const ROMAN_NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X'];

/** The certificate's parts by column name. */
export function splitCertificate(certificateBase64: string): Record<string, string> {
  const parts = certificateBase64.match(new RegExp(`.{1,${CERTIFICATE_PART_LENGTH}}`, 'g')) ?? [];
  return Object.fromEntries(
    parts.map((part, index) => [`TSE_ZERTIFIKAT_${ROMAN_NUMERALS[index]}`, part]),
  );
}

/** A certificate of more than 2,000 characters adds columns to the `tse` table. */
export function getTables(certificatesBase64: string[]): Tables {
  const certificateColumns = certificatesBase64
    .flatMap((certificate) => Object.keys(splitCertificate(certificate)))
    .map((name) => [name, defineCode(CERTIFICATE_PART_LENGTH)]);
  const columns = { ...TABLES.tse.columns, ...Object.fromEntries(certificateColumns) };
  return { ...TABLES, tse: { ...TABLES.tse, columns } };
}
