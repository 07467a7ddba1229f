import { appendFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { stringify } from 'csv-stringify/sync';
import { toSpreadsheetText } from '../spreadsheet-text';
import type { Column } from './columns';
import type { AddRow, Tables } from './schema';

export const CSV_DIALECT = { delimiter: ';', record_delimiter: '\r\n', quote: '"' };

export interface CsvWriter {
  addRow: AddRow;
  /** Appends the rows that were added since the last call to their files. */
  flush(): void;
}

function formatValue(column: Column, value: unknown): string {
  if (value === undefined || value === null) return '';
  return column.type === 'text'
    ? toSpreadsheetText(String(value), column.maxLength)
    : String(value);
}

function getFilePath(outputDirectory: string, tableName: string): string {
  return path.join(outputDirectory, `${tableName}.csv`);
}

/** Writes each table's header. */
export async function createCsvFiles(outputDirectory: string, tables: Tables): Promise<void> {
  for (const [tableName, { columns }] of Object.entries(tables)) {
    const header = stringify([Object.keys(columns)], CSV_DIALECT);
    await writeFile(getFilePath(outputDirectory, tableName), header);
  }
}

/** Blocks while it writes, so it belongs on a worker thread. */
export function createCsvWriter(outputDirectory: string, tables: Tables): CsvWriter {
  const buffers = new Map(
    Object.entries(tables).map(([tableName, { columns }]) => [
      tableName,
      { columns: Object.entries(columns), records: [] as string[][] },
    ]),
  );
  return {
    addRow(tableName, row: Record<string, unknown>) {
      const buffer = buffers.get(tableName);
      buffer?.records.push(buffer.columns.map(([name, column]) => formatValue(column, row[name])));
    },
    flush() {
      for (const [tableName, { records }] of buffers) {
        if (records.length === 0) continue;
        const text = stringify(records.splice(0), CSV_DIALECT);
        appendFileSync(getFilePath(outputDirectory, tableName), text);
      }
    },
  };
}
