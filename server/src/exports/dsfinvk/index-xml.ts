import { MAX_TEXT_LENGTH } from '@/domain/limits';
import type { PostalAddress } from '../../cash-book/tables';
import { toSpreadsheetText } from '../spreadsheet-text';
import { serializeXml } from '../xml';
import type { Column, Table } from './columns';
import { CSV_DIALECT } from './csv-writer';
import { DTD_FILE_NAME } from './dtd';

function describeColumn(name: string, column: Column): object {
  if (column.type !== 'number')
    return { Name: name, AlphaNumeric: '', MaxLength: column.maxLength };
  return { Name: name, Numeric: column.decimalCount > 0 ? { Accuracy: column.decimalCount } : '' };
}

function describeTable(fileName: string, { name, columns }: Table): object {
  return {
    URL: fileName,
    Name: name,
    Description: fileName,
    UTF8: '',
    DecimalSymbol: ',',
    DigitGroupingSymbol: '.',
    // The first line is the header.
    Range: { From: 2 },
    VariableLength: {
      ColumnDelimiter: CSV_DIALECT.delimiter,
      RecordDelimiter: CSV_DIALECT.record_delimiter,
      TextEncapsulator: CSV_DIALECT.quote,
      VariableColumn: Object.entries(columns).map((entry) => describeColumn(...entry)),
    },
  };
}

export function buildIndexXml(tables: Record<string, Table>, supplier: PostalAddress): string {
  const dataSet = {
    Version: '1.0',
    DataSupplier: {
      Name: toSpreadsheetText(supplier.name, MAX_TEXT_LENGTH),
      Location: toSpreadsheetText(supplier.city, MAX_TEXT_LENGTH),
      Comment: 'Kassendaten nach DSFinV-K 2.4',
    },
    Media: {
      Name: 'DSFinV-K',
      Table: Object.entries(tables).map(([name, table]) => describeTable(`${name}.csv`, table)),
    },
  };
  return serializeXml({ DataSet: dataSet }, `<!DOCTYPE DataSet SYSTEM "${DTD_FILE_NAME}">\n`);
}
