import { appendFile } from 'node:fs/promises';
import path from 'node:path';
import { stringify } from 'csv-stringify/sync';
import { toSpreadsheetText } from '../spreadsheet-text';
import type { Column, Table } from './columns';
import type { AddRow, TableName } from './schema';

export const CSV_DIALECT = { delimiter: ';', record_delimiter: '\r\n', quote: '"' };

export interface CsvWriter {
  addRow: AddRow;
  /** Appends the rows that were added since the last call to their files. */
  flush(): Promise<void>;
}

function formatValue(column: Column, value: unknown): string {
  if (value === undefined || value === null) return '';
  return column.type === 'text'
    ? toSpreadsheetText(String(value), column.maxLength)
    : String(value);
}

export function createCsvWriter(
  outputDirectory: string,
  tables: Record<TableName, Table>,
): CsvWriter {
  const buffers = new Map(
    Object.entries(tables).map(([tableName, { columns }]) => [
      tableName,
      { columns: Object.entries(columns), records: [Object.keys(columns)] },
    ]),
  );
  return {
    addRow(tableName, row: Record<string, unknown>) {
      const buffer = buffers.get(tableName);
      buffer?.records.push(buffer.columns.map(([name, column]) => formatValue(column, row[name])));
    },
    async flush() {
      const filledBuffers = [...buffers].filter(([, { records }]) => records.length > 0);
      await Promise.all(
        filledBuffers.map(([tableName, { records }]) =>
          appendFile(
            path.join(outputDirectory, `${tableName}.csv`),
            stringify(records.splice(0), CSV_DIALECT),
          ),
        ),
      );
    },
  };
}
