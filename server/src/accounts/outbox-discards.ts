import { sql } from 'kysely';
import type { discardOutboxEntryEndpoint } from '@/domain/api/accounts';
import type { EndpointRequest } from '@/domain/api/endpoint';
import { lockInTransaction } from '../database/advisory-locks';
import type { Database } from '../database/schema';
import { recordDiscardedNumber } from '../fiscal/discarded-records';
import type { CashierPrincipal } from '../http/principal';
import { writeAuditEntry } from './audit-log';
import { readRecordOrigin } from './record-origin';

const AUDIT_ACTION = 'outbox_entry_discarded';

export function discardOutboxEntry(
  database: Database,
  principal: CashierPrincipal,
  entry: EndpointRequest<typeof discardOutboxEntryEndpoint>['body'],
): Promise<void> {
  const { organisationId, cashier } = principal;
  return database.transaction().execute(async (transaction) => {
    await lockInTransaction(transaction, `outbox-discard:${entry.id}`);
    const existingEntry = await transaction
      .selectFrom('auditLog')
      .select('id')
      .where('organisationId', '=', organisationId)
      .where('action', '=', AUDIT_ACTION)
      .where(sql`details ->> 'id'`, '=', entry.id)
      .executeTakeFirst();
    if (existingEntry) return;

    if (entry.origin) {
      const origin = await readRecordOrigin(transaction, organisationId, entry.origin);
      await recordDiscardedNumber(transaction, {
        ...origin,
        reason: entry.reason,
        cashierId: cashier.id,
      });
    }
    const name = entry.receiptNumber ?? undefined;
    await writeAuditEntry(transaction, principal, AUDIT_ACTION, { ...entry, name });
  });
}
