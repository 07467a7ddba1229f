import { type RawBuilder, sql } from 'kysely';

/** By the database's clock, which all instances share. Null if `delayMs` is null. */
export function getTimeFromNow(delayMs: number | null): RawBuilder<Date> {
  return sql`now() + ${delayMs}::float8 * interval '1 millisecond'`;
}
