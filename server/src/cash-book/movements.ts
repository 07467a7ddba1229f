import type { CashMovement, OpeningFloat } from '@/domain/api/cash-book';
import { ApiError } from '@/domain/api/errors';
import { resolveRecordOrigin } from '../accounts/record-origin';
import type { ServerContext } from '../context';
import { lockInTransaction } from '../database/advisory-locks';
import type { RecordContent } from '../fiscal/record-lines';
import { appendFiscalRecord } from '../fiscal/records';
import { requestSigning } from '../fiscal/signing';
import type { CashierPrincipal } from '../http/principal';

/** The cash has already moved, so the balance is not checked here. Idempotent by `entry.id`. */
async function recordEntry(
  context: ServerContext,
  principal: CashierPrincipal,
  { id, origin, occurredAt }: OpeningFloat,
  content: RecordContent,
): Promise<{ id: string }> {
  const { organisationId } = principal;
  const registerId = await context.database.transaction().execute(async (transaction) => {
    await lockInTransaction(transaction, `cash-book-entry:${id}`);
    const stored = await transaction
      .selectFrom('fiscalRecords')
      .select(['organisationId', 'registerId', 'type'])
      .where('id', '=', id)
      .executeTakeFirst();
    if (stored?.organisationId === organisationId && stored.type === content.type) {
      return stored.registerId;
    }
    if (stored) throw new ApiError('invalid_request', `id ${id} belongs to another record`);

    const author = await resolveRecordOrigin(transaction, principal, origin);
    await appendFiscalRecord(transaction, { ...content, id, organisationId, author, occurredAt });
    return author.registerId;
  });
  requestSigning(context, registerId);
  return { id };
}

export function recordFloat(
  context: ServerContext,
  principal: CashierPrincipal,
  float: OpeningFloat,
): Promise<{ id: string }> {
  return recordEntry(context, principal, float, { type: 'float', amountCents: float.amountCents });
}

export function recordCashMovement(
  context: ServerContext,
  principal: CashierPrincipal,
  movement: CashMovement,
): Promise<{ id: string }> {
  const { direction: type, category, reason, amountCents } = movement;
  return recordEntry(context, principal, movement, { type, category, reason, amountCents });
}
