import { sql } from 'kysely';
import type { Database } from '@/server/src/database/schema';
import type { Venue } from './venue';

/** Prints how often each fault occurred and what the database holds. */
export async function printSummary({ tally }: Venue, database: Database): Promise<void> {
  const { rows } = await sql<{ name: string; count: number }>`
    select 'sales, ' || (payment ->> 'method') as name, count(*) from orders group by 1
    union all select 'seats sold on registers', count(seat_id) from tickets
    union all select 'records, ' || type, count(*) from fiscal_records group by 1
    union all select 'fiscal results, ' || state, count(*) from fiscal_results group by 1
    union all select 'flags, ' || flag, count(*) from order_flags group by 1
    order by 1`.execute(database);
  const storedCounts = Object.fromEntries(rows.map(({ name, count }) => [name, count]));
  console.log({ ...tally.getCounts(), ...storedCounts });
}
