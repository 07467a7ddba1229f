import { create } from 'xmlbuilder2';
import type { PostalAddress } from '../../cash-book/tables';
import { toXmlText } from '../xml-text';
import type { Column, Table } from './columns';
import { CSV_DIALECT } from './csv-writer';
import { DTD_FILE_NAME } from './dtd';

function describeColumn(name: string, column: Column): object {
  if (column.type !== 'number')
    return { Name: name, AlphaNumeric: {}, MaxLength: column.maxLength };
  return { Name: name, Numeric: column.decimalCount > 0 ? { Accuracy: column.decimalCount } : {} };
}

function describeTable(fileName: string, { name, columns }: Table): object {
  return {
    URL: fileName,
    Name: name,
    Description: fileName,
    UTF8: {},
    DecimalSymbol: ',',
    DigitGroupingSymbol: '.',
    // The first line is the header.
    Range: { From: 2 },
    VariableLength: {
      ColumnDelimiter: CSV_DIALECT.delimiter,
      // As character references, because an XML parser turns a literal CRLF into LF.
      RecordDelimiter: '&#xD;&#xA;',
      TextEncapsulator: CSV_DIALECT.quote,
      VariableColumn: Object.entries(columns).map((entry) => describeColumn(...entry)),
    },
  };
}

export function buildIndexXml(tables: Record<string, Table>, supplier: PostalAddress): string {
  const dataSet = {
    Version: '1.0',
    DataSupplier: {
      Name: toXmlText(supplier.name),
      Location: toXmlText(supplier.city),
      Comment: 'Kassendaten nach DSFinV-K 2.4',
    },
    Media: {
      Name: 'DSFinV-K',
      Table: Object.entries(tables).map(([name, table]) => describeTable(`${name}.csv`, table)),
    },
  };
  return create({ version: '1.0', encoding: 'UTF-8' }, { DataSet: dataSet })
    .dtd({ sysID: DTD_FILE_NAME })
    .end({ prettyPrint: true });
}
