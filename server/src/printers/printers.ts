import { sql } from 'kysely';
import { ApiError } from '@/domain/api/errors';
import type { PrinterConfig, PrinterKind } from '@/domain/api/printers';
import { writeAuditEntry } from '../accounts/audit-log';
import { requireBinding } from '../accounts/record-origin';
import type { Database, DatabaseTransaction } from '../database/schema';
import type { Principal } from '../http/principal';

export async function listPrinters(
  database: Database,
  { organisationId, binding }: Principal,
): Promise<PrinterConfig[]> {
  if (!binding) return [];
  return database
    .selectFrom('printers')
    .select(['id', 'name', 'kind', 'connection', 'columnCount', 'feedback', 'hasDrawer'])
    .select(
      sql<PrinterKind[]>`array(
        select kind from default_printers where printer_id = printers.id order by kind
      )`.as('defaultKinds'),
    )
    .where('organisationId', '=', organisationId)
    .where('registerId', '=', binding.registerId)
    .orderBy('createdAt')
    .execute();
}

function createNotFoundError(printerId: string): ApiError {
  return new ApiError('not_found', `printerId ${printerId} is not a printer of this register`);
}

async function replaceDefaultKinds(
  transaction: DatabaseTransaction,
  registerId: string,
  { id: printerId, defaultKinds }: PrinterConfig,
): Promise<void> {
  await transaction.deleteFrom('defaultPrinters').where('printerId', '=', printerId).execute();
  if (defaultKinds.length === 0) return;
  await transaction
    .insertInto('defaultPrinters')
    .values([...new Set(defaultKinds)].map((kind) => ({ registerId, kind, printerId })))
    .onConflict((conflict) => conflict.columns(['registerId', 'kind']).doUpdateSet({ printerId }))
    .execute();
}

export async function savePrinter(
  database: Database,
  principal: Principal,
  printer: PrinterConfig,
): Promise<void> {
  const { registerId } = requireBinding(principal);
  const { id, name, kind, columnCount, feedback, hasDrawer } = printer;
  const connection = JSON.stringify(printer.connection);
  const columns = { name, kind, connection, columnCount, feedback, hasDrawer };
  await database.transaction().execute(async (transaction) => {
    const savedRow = await transaction
      .insertInto('printers')
      .values({ id, organisationId: principal.organisationId, registerId, ...columns })
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet(columns).where('printers.registerId', '=', registerId),
      )
      .returning('id')
      .executeTakeFirst();
    if (!savedRow) throw createNotFoundError(id);
    await replaceDefaultKinds(transaction, registerId, printer);
    await writeAuditEntry(transaction, principal, 'printer_saved', { ...printer, registerId });
  });
}

export async function removePrinter(
  database: Database,
  principal: Principal,
  id: string,
): Promise<void> {
  const { registerId } = requireBinding(principal);
  await database.transaction().execute(async (transaction) => {
    const removedRow = await transaction
      .deleteFrom('printers')
      .where('id', '=', id)
      .where('registerId', '=', registerId)
      .returning(['id', 'name', 'registerId'])
      .executeTakeFirst();
    if (!removedRow) throw createNotFoundError(id);
    await writeAuditEntry(transaction, principal, 'printer_removed', removedRow);
  });
}
