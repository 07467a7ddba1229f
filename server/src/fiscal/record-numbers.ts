import { sql } from 'kysely';
import { RECORD_NUMBERS_PER_BINDING } from '@/domain/limits';
import type { Database } from '../database/schema';

/** Records that the server creates have `bindingIndex` 0. */
export function calculateBonNr(bindingIndex: number, recordNumber: number): number {
  return bindingIndex * RECORD_NUMBERS_PER_BINDING + recordNumber;
}

/** The highest number of the binding's stored or discarded records; 0 if it has none. */
export async function getLastRecordNumber(database: Database, bindingId: string): Promise<number> {
  const isInBinding = sql`
    register_id = binding.register_id
    and bon_nr > binding.base and bon_nr < binding.base + ${RECORD_NUMBERS_PER_BINDING}`;
  const { rows } = await sql<{ lastRecordNumber: number | null }>`
    select greatest(
      (select max(bon_nr) from fiscal_records where ${isInBinding}),
      (select max(bon_nr) from discarded_records where ${isInBinding})
    ) - base as last_record_number
    from (
      select register_id, binding_index::bigint * ${RECORD_NUMBERS_PER_BINDING} as base
      from register_bindings where id = ${bindingId}
    ) as binding`.execute(database);
  return rows[0]?.lastRecordNumber ?? 0;
}
