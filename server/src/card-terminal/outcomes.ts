import type { CardOutcome } from '@/domain/api/card-terminal';
import { writeAuditEntry } from '../accounts/audit-log';
import type { Database } from '../database/schema';
import type { CashierPrincipal } from '../http/principal';

export function recordCardOutcome(
  database: Database,
  principal: CashierPrincipal,
  outcome: CardOutcome,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const insertedRow = await transaction
      .insertInto('cardOutcomes')
      .values({
        ...outcome,
        organisationId: principal.organisationId,
        cashierId: principal.cashier.id,
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!insertedRow) return;
    const action = outcome.isBooked ? 'card_outcome_booked' : 'card_outcome_not_booked';
    await writeAuditEntry(transaction, principal, action, outcome);
  });
}
