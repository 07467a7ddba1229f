import type { Selectable } from 'kysely';
import type { FiscalTables } from '../../fiscal/tables';
import type { AddRow } from './schema';

export type TseDevice = Selectable<FiscalTables['tseDevices']>;

/** What all rows of one closing share. */
export interface ClosingScope {
  key: { Z_KASSE_ID: string; Z_ERSTELLUNG: string; Z_NR: number };
  /** The register's TSEs, oldest first. `TSE_ID` is the index + 1. */
  tseDevices: TseDevice[];
  formatTimestamp(instant: Date | string): string;
  addRow: AddRow;
}
