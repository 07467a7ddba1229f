import { type Expression, type Insertable, sql } from 'kysely';
import type { Database, Tables } from '../database/schema';

/** A statement takes at most 65,535 parameters. */
const ROWS_PER_STATEMENT = 1000;

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/**
 * Inserts `rows`, or overwrites the row with the same id if `condition` holds. All rows have the
 * same keys. They are written in id order to prevent deadlocks; of two with one id, the later wins.
 */
export async function upsertRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  rows: readonly (Insertable<Tables[Table]> & { id: string })[],
  condition: Expression<boolean> = sql`true`,
): Promise<void> {
  const distinctRows = [...new Map(rows.map((row) => [row.id, row])).values()];
  distinctRows.sort((first, second) => (first.id < second.id ? -1 : 1));
  const columns = Object.keys(distinctRows[0] ?? {});
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => sql`${sql.ref(column)} = excluded.${sql.ref(column)}`);
  for (const chunk of splitIntoChunks(distinctRows, ROWS_PER_STATEMENT)) {
    const tuples = chunk.map(
      (row: Record<string, unknown>) => sql`(${sql.join(columns.map((column) => row[column]))})`,
    );
    await sql`
      insert into ${sql.table(table)} (${sql.join(columns.map((column) => sql.ref(column)))})
      values ${sql.join(tuples)}
      on conflict (id) do update set ${sql.join(assignments)} where ${condition}
    `.execute(database);
  }
}
