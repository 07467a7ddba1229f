import type { Register } from '@/domain/api/accounts';
import type { RegisterOverview } from '@/domain/api/administration';
import { ApiError } from '@/domain/api/errors';
import type { ServerContext } from '../context';
import type { Database } from '../database/schema';
import { assignFreeCashbox } from '../fiscal/cashboxes';
import { requestSigning } from '../fiscal/signing';
import { type AuditActor, writeAuditEntry } from './audit-log';
import { assertUniqueName, sortByName } from './names';
import { changeMasterData, getOrganisation } from './organisations';

export async function getRegister(
  database: Database,
  organisationId: string,
  registerId: string,
): Promise<Register> {
  const register = await database
    .selectFrom('registers')
    .select(['id', 'name'])
    .where('id', '=', registerId)
    .where('organisationId', '=', organisationId)
    .executeTakeFirst();
  if (!register) throw new ApiError('not_found', `Register ${registerId} does not exist`);
  return register;
}

export async function listRegisters(
  database: Database,
  organisationId: string,
): Promise<RegisterOverview[]> {
  const registers = await database
    .selectFrom('registers')
    .select(['id', 'name'])
    .where('organisationId', '=', organisationId)
    .execute();
  const bindings = await database
    .selectFrom('registerBindings as binding')
    .innerJoin('devices', 'devices.id', 'binding.deviceId')
    .select(['binding.id', 'registerId', 'numberPrefix', 'binding.createdAt', 'devices.name'])
    .where('binding.organisationId', '=', organisationId)
    .where('endedAt', 'is', null)
    .execute();
  const bindingsByRegisterId = new Map(
    bindings.map(({ id, registerId, numberPrefix, createdAt, name }) => [
      registerId,
      { id, numberPrefix, deviceName: name, boundAt: createdAt.toISOString() },
    ]),
  );
  return sortByName(registers).map((register) => ({
    ...register,
    binding: bindingsByRegisterId.get(register.id) ?? null,
  }));
}

export async function createRegister(
  context: ServerContext,
  actor: AuditActor,
  register: Register,
): Promise<Register> {
  const { organisationId } = actor;
  await changeMasterData(context.database, organisationId, async (transaction) => {
    const registers = await listRegisters(transaction, organisationId);
    if (registers.some(({ id }) => id === register.id)) return;
    assertUniqueName(registers, register);
    if ((await getOrganisation(transaction, organisationId)).address === null) {
      throw new ApiError('company_data_missing', 'A register needs the company data');
    }
    const { numInsertedOrUpdatedRows } = await transaction
      .insertInto('registers')
      .values({ ...register, organisationId })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .executeTakeFirstOrThrow();
    if (!numInsertedOrUpdatedRows) {
      throw new ApiError('invalid_request', `id ${register.id} is already in use`);
    }
    await assignFreeCashbox(transaction, organisationId, register.id);
    await writeAuditEntry(transaction, actor, 'register_created', register);
  });
  requestSigning(context, register.id);
  return getRegister(context.database, organisationId, register.id);
}

export function renameRegister(
  database: Database,
  actor: AuditActor,
  register: Register,
): Promise<Register> {
  const { organisationId } = actor;
  const { id, name } = register;
  return changeMasterData(database, organisationId, async (transaction) => {
    const { name: previousName } = await getRegister(transaction, organisationId, id);
    if (name === previousName) return register;
    assertUniqueName(await listRegisters(transaction, organisationId), register);
    await transaction.updateTable('registers').set({ name }).where('id', '=', id).execute();
    await writeAuditEntry(transaction, actor, 'register_renamed', { id, name, previousName });
    return register;
  });
}
