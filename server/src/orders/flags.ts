import type { OrderFlag } from '@/domain/api/orders';
import type { Database } from '../database/schema';

export async function addOrderFlags(
  database: Database,
  organisationId: string,
  orderId: string,
  flags: readonly OrderFlag[],
): Promise<void> {
  if (flags.length === 0) return;
  await database
    .insertInto('orderFlags')
    .values(flags.map((flag) => ({ organisationId, orderId, flag })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function getOrderFlags(database: Database, orderId: string): Promise<OrderFlag[]> {
  const rows = await database
    .selectFrom('orderFlags')
    .select('flag')
    .where('orderId', '=', orderId)
    .orderBy('flag')
    .execute();
  return rows.map(({ flag }) => flag);
}
