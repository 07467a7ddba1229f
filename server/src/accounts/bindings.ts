/** A register is bound to one device at a time, and a device to one register. */
import { ApiError } from '@/domain/api/errors';
import type { Database } from '../database/schema';
import type { Principal, PrincipalBinding } from '../http/principal';
import { type AuditActor, writeAuditEntry } from './audit-log';
import { changeMasterData } from './organisations';
import { signOutDevice } from './organiser-sign-in';
import { getRegister } from './registers';

const BINDING_COLUMNS = ['id', 'registerId', 'bindingIndex', 'numberPrefix'] as const;

/** Binding the same device again returns its binding. */
export function bindRegister(
  database: Database,
  principal: Principal,
  registerId: string,
): Promise<PrincipalBinding> {
  const { organisationId, deviceId } = principal;
  return changeMasterData(database, organisationId, async (transaction) => {
    const { name } = await getRegister(transaction, organisationId, registerId);
    const bindings = await transaction
      .selectFrom('registerBindings')
      .select([...BINDING_COLUMNS, 'deviceId', 'endedAt'])
      .where('organisationId', '=', organisationId)
      .execute();
    const registerBindings = bindings.filter((binding) => binding.registerId === registerId);

    const ownBinding = bindings.find(
      (binding) => binding.deviceId === deviceId && !binding.endedAt,
    );
    if (ownBinding?.registerId === registerId) return ownBinding;
    if (ownBinding) {
      throw new ApiError('device_already_bound', `Device ${deviceId} has another register`);
    }
    if (registerBindings.some(({ endedAt }) => !endedAt)) {
      throw new ApiError('register_taken', `Register ${registerId} is bound to another device`);
    }

    // Bindings are never deleted, so neither the index nor the prefix is ever reused.
    const bindingIndex = registerBindings.length + 1;
    const numberPrefix = `R${bindings.length + 1}`;
    await writeAuditEntry(transaction, principal, 'register_bound', {
      name,
      deviceId,
      numberPrefix,
    });
    return transaction
      .insertInto('registerBindings')
      .values({ organisationId, registerId, deviceId, bindingIndex, numberPrefix })
      .returning(BINDING_COLUMNS)
      .executeTakeFirstOrThrow();
  });
}

/** Ending a binding again does nothing. */
export function endBinding(
  database: Database,
  actor: AuditActor,
  bindingId: string,
): Promise<void> {
  return changeMasterData(database, actor.organisationId, async (transaction) => {
    const binding = await transaction
      .selectFrom('registerBindings as binding')
      .innerJoin('registers', 'registers.id', 'binding.registerId')
      .select(['deviceId', 'numberPrefix', 'endedAt', 'registers.name'])
      .where('binding.id', '=', bindingId)
      .where('binding.organisationId', '=', actor.organisationId)
      .executeTakeFirst();
    if (!binding) throw new ApiError('not_found', `Binding ${bindingId} does not exist`);
    const { endedAt, ...details } = binding;
    if (endedAt) return;

    await transaction
      .updateTable('registerBindings')
      .set({ endedAt: new Date() })
      .where('id', '=', bindingId)
      .execute();
    await signOutDevice(transaction, binding.deviceId);
    await transaction
      .deleteFrom('cashierSessions')
      .where('deviceId', '=', binding.deviceId)
      .execute();
    await writeAuditEntry(transaction, actor, 'device_revoked', details);
  });
}
