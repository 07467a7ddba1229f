import { ApiError } from '@/domain/api/errors';
import type { RecordOrigin } from '@/domain/api/fields';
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

  const description = `bindingId ${origin.bindingId} with cashierId ${origin.cashierId}`;
  if (!cashier.rights.includes('manageUsers')) {
    throw new ApiError('foreign_origin', `${description} is not the caller's origin`);
  }
  const row = await database
    .selectFrom('registerBindings as binding')
    .innerJoin('cashiers', 'cashiers.organisationId', 'binding.organisationId')
    .select(['registerId', 'bindingIndex', 'numberPrefix', 'cashiers.name as cashierName'])
    .where('binding.organisationId', '=', organisationId)
    .where('binding.id', '=', origin.bindingId)
    .where('cashiers.id', '=', origin.cashierId)
    .executeTakeFirst();
  if (!row) throw new ApiError('not_found', `${description} does not exist`);

  const resolvedOrigin = { ...origin, ...row };
  await writeAuditEntry(database, principal, 'record_booked', resolvedOrigin);
  return resolvedOrigin;
}
