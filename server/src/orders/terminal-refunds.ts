/** The refund of a sale on the card terminal is due from its reversal until its outcome is stored. */
import { sql } from 'kysely';
import { ApiError } from '@/domain/api/errors';
import type { DueRefund } from '@/domain/api/order-cancellation';
import type { TerminalTransaction } from '@/domain/api/orders';
import { writeAuditEntry } from '../accounts/audit-log';
import { requireBinding } from '../accounts/record-origin';
import type { Database, DatabaseTransaction } from '../database/schema';
import type { CashierPrincipal } from '../http/principal';

export async function listDueRefunds(
  database: Database,
  organisationId: string,
): Promise<DueRefund[]> {
  const rows = await database
    .selectFrom('terminalRefunds')
    .innerJoin('reversals', 'reversals.id', 'reversalId')
    .innerJoin('orders', 'orders.id', 'orderId')
    .innerJoin('registers', 'registers.id', 'reversals.registerId')
    .select(['reversalId', 'orderId', 'reversals.registerId', 'reversals.createdAt'])
    .select(['orders.number as orderNumber', 'registers.name as registerName'])
    .select(sql<number>`-reversals.total_cents`.as('amountCents'))
    .where('terminalRefunds.organisationId', '=', organisationId)
    .where('settledAt', 'is', null)
    .orderBy('reversals.createdAt')
    .execute();
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

async function lockRefund(
  transaction: DatabaseTransaction,
  organisationId: string,
  reversalId: string,
): Promise<{ number: string; registerId: string; settledAt: Date | null }> {
  const refund = await transaction
    .selectFrom('terminalRefunds')
    .innerJoin('reversals', 'id', 'reversalId')
    .select(['number', 'registerId', 'settledAt'])
    .where('reversalId', '=', reversalId)
    .where('reversals.organisationId', '=', organisationId)
    .forUpdate('terminalRefunds')
    .executeTakeFirst();
  if (!refund) throw new ApiError('not_found', `Reversal ${reversalId} has no terminal refund`);
  return refund;
}

/** Idempotent. The terminal's result is also kept after a manager's entry: the money has moved. */
export function recordTerminalRefund(
  database: Database,
  principal: CashierPrincipal,
  reversalId: string,
  terminal: TerminalTransaction,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { registerId, settledAt } = await lockRefund(
      transaction,
      principal.organisationId,
      reversalId,
    );
    if (registerId !== requireBinding(principal).registerId) {
      throw new ApiError('refund_not_due', `Reversal ${reversalId} belongs to another register`);
    }
    await transaction
      .updateTable('terminalRefunds')
      .set({ settledAt: settledAt ?? new Date(), terminal: JSON.stringify(terminal) })
      .where('reversalId', '=', reversalId)
      .where('terminal', 'is', null)
      .execute();
  });
}

export function recordManualRefund(
  database: Database,
  principal: CashierPrincipal,
  reversalId: string,
  reason: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { number, settledAt } = await lockRefund(
      transaction,
      principal.organisationId,
      reversalId,
    );
    if (settledAt)
      throw new ApiError('refund_not_due', `Reversal ${reversalId} is already refunded`);
    await transaction
      .updateTable('terminalRefunds')
      .set({ settledAt: new Date(), managerNote: reason })
      .where('reversalId', '=', reversalId)
      .execute();
    await writeAuditEntry(transaction, principal, 'refund_recorded', { name: number, reason });
  });
}
