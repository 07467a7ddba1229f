import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';

export function readZip(bytes: Buffer): Record<string, Buffer> {
  const entries = Object.entries(unzipSync(bytes));
  return Object.fromEntries(entries.map(([name, content]) => [name, Buffer.from(content)]));
}

/** The rows of a DSFinV-K table, by column name. */
export function readCsvRows(content: Buffer): Record<string, string>[] {
  return parse(content, { columns: true, delimiter: ';', record_delimiter: '\r\n' });
}
