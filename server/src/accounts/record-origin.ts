import { ApiError } from '@/domain/api/errors';
import type { RecordOrigin } from '@/domain/api/fields';
import { formatOrderNumber } from '@/domain/order';
import type { Database } from '../database/schema';
import type { CashierPrincipal, Principal, PrincipalBinding } from '../http/principal';
import { writeAuditEntry } from './audit-log';

export interface ResolvedOrigin extends RecordOrigin {
  registerId: string;
  bindingIndex: number;
  numberPrefix: string;
  cashierName: string;
}

/** Returns the caller's register binding, for a route that acts on the caller's register. */
export function requireBinding({ binding, deviceId }: Principal): PrincipalBinding {
  if (!binding) {
    throw new ApiError('register_not_bound', `Device ${deviceId} is not bound to a register`);
  }
  return binding;
}

/** Throws `not_found` unless binding and cashier both belong to the organisation. */
export async function readRecordOrigin(
  database: Database,
  organisationId: string,
  origin: RecordOrigin,
): Promise<ResolvedOrigin> {
  const { bindingId, cashierId } = origin;
  const row = await database
    .selectFrom('registerBindings as binding')
    .innerJoin('cashiers', 'cashiers.organisationId', 'binding.organisationId')
    .select(['registerId', 'bindingIndex', 'numberPrefix', 'cashiers.name as cashierName'])
    .where('binding.organisationId', '=', organisationId)
    .where('binding.id', '=', bindingId)
    .where('cashiers.id', '=', cashierId)
    .executeTakeFirst();
  if (!row) {
    throw new ApiError('not_found', `bindingId ${bindingId} or cashierId ${cashierId} is unknown`);
  }
  return { ...origin, ...row };
}

/**
 * Returns the register and cashier that a device's record belongs to. Only a manager may submit a
 * record of another cashier or binding, such as a rejected outbox entry, and that is audited.
 */
export async function resolveRecordOrigin(
  database: Database,
  principal: CashierPrincipal,
  origin: RecordOrigin,
): Promise<ResolvedOrigin> {
  const { binding, cashier, organisationId } = principal;
  if (binding?.id === origin.bindingId && cashier.id === origin.cashierId) {
    const { registerId, bindingIndex, numberPrefix } = binding;
    return { ...origin, registerId, bindingIndex, numberPrefix, cashierName: cashier.name };
  }

  if (!cashier.rights.includes('manageUsers')) {
    throw new ApiError('foreign_origin', 'origin names another binding or cashier than the token');
  }
  const resolvedOrigin = await readRecordOrigin(database, organisationId, origin);
  const name = formatOrderNumber(resolvedOrigin.numberPrefix, origin.recordNumber);
  await writeAuditEntry(database, principal, 'record_booked', { ...resolvedOrigin, name });
  return resolvedOrigin;
}
