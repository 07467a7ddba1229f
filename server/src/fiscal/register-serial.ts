import { type RawBuilder, sql } from 'kysely';

/** For a query on `registers`. Null until the middleware has signed the initial operation. */
export const REGISTER_SERIAL_NUMBER: RawBuilder<string | null> = sql`(
  select register_serial_number from tse_devices
  where register_id = registers.id order by activated_at desc limit 1
)`;
