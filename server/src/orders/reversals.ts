import { sql } from 'kysely';
import type { Reversal } from '@/domain/api/order-cancellation';
import type { Database } from '../database/schema';
import { REGISTER_SERIAL_NUMBER } from '../fiscal/register-serial';
import { toFiscalResult } from '../fiscal/results';

/** Returns null unless `reversalId` names a reversal of the organisation. */
export async function findReversedOrderId(
  database: Database,
  organisationId: string,
  reversalId: string,
): Promise<string | null> {
  const reversal = await database
    .selectFrom('reversals')
    .select('orderId')
    .where('id', '=', reversalId)
    .where('organisationId', '=', organisationId)
    .executeTakeFirst();
  return reversal?.orderId ?? null;
}

/** Oldest first. The caller has checked that the order belongs to its organisation. */
export async function listReversals(database: Database, orderId: string): Promise<Reversal[]> {
  const rows = await database
    .selectFrom('reversals')
    .innerJoin('registers', 'registers.id', 'registerId')
    .leftJoin('terminalRefunds', 'reversalId', 'reversals.id')
    .leftJoin('fiscalResults', 'recordId', 'reversals.id')
    .select(['reversals.id', 'number', 'registerId', 'cashierName', 'reason', 'totalCents'])
    .select(['reversals.createdAt', 'registers.name as registerName', 'state', 'signature'])
    .select([
      REGISTER_SERIAL_NUMBER.as('registerSerialNumber'),
      'terminal as refundTerminal',
      sql<boolean>`reversal_id is not null and settled_at is null`.as('isRefundDue'),
      sql<string[]>`array(
        select ticket_id from tickets join cancelled_tickets cancelled on ticket_id = tickets.id
        where tickets.order_id = ${orderId} and cancelled.reversal_id = reversals.id
        order by position_index
      )`.as('ticketIds'),
    ])
    .where('orderId', '=', orderId)
    .orderBy('reversals.createdAt')
    .execute();
  return rows.map(({ state, signature, createdAt, ...reversal }) => ({
    ...reversal,
    createdAt: createdAt.toISOString(),
    fiscalResult: toFiscalResult({ state, signature }),
  }));
}
