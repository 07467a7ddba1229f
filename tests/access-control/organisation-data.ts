/** Fills an organisation with records and reads them back, whatever tables the features have. */
import { randomUUID } from 'node:crypto';
import { createGrant } from '@/dev/seed/advisor';
import { buildOrder, buildPaidOrder, findCatalogueItem } from '@/dev/seed/orders';
import { cancelOrderEndpoint } from '@/domain/api/order-cancellation';
import { recordFloatEndpoint } from '@/domain/api/cash-book';
import { closeDayEndpoint, listDayCloseBlockersEndpoint } from '@/domain/api/day-close';
import { createExportEndpoint, getExportEndpoint } from '@/domain/api/exports';
import { submitOrderEndpoint } from '@/domain/api/orders';
import type { TestBackend } from '@/tests/support/test-backend';
import { waitUntil } from '@/tests/support/wait-until';
import { findIds } from './sample-inputs';

/** A float, a cancelled and a valid sale, a day close, an export, an advisor grant and an open order. */
export async function seedTradingDay({ organisation }: TestBackend): Promise<void> {
  const device = await organisation.signInDevice();
  const item = findCatalogueItem(await organisation.syncCatalogue());
  const occurredAt = new Date().toISOString();
  const float = { id: randomUUID(), origin: device.createOrigin(), occurredAt, amountCents: 1000 };
  await device.call(recordFloatEndpoint, { body: float });
  const sales = [1, 2].map(() => buildPaidOrder(device, buildOrder(item)));
  for (const body of sales) await device.call(submitOrderEndpoint, { body });
  await device.call(cancelOrderEndpoint, {
    params: { id: sales[1].id },
    body: { id: randomUUID(), reason: 'Wrong time slot' },
  });
  await waitUntil(
    async () => (await device.call(listDayCloseBlockersEndpoint, {})).blockers.length === 0,
  );
  const { day } = await device.call(closeDayEndpoint, {
    body: { id: randomUUID(), lastRecordNumber: 3, countedCents: 3500 },
  });
  const range = { from: day.businessDate, to: day.businessDate };
  const { id } = await device.call(createExportEndpoint, { body: { format: 'dsfinvk', ...range } });
  await waitUntil(async () => (await device.call(getExportEndpoint, { params: { id } })).fileUrl);
  await createGrant(device, 'advisor@example.org');
  await device.call(submitOrderEndpoint, { body: buildOrder(item) });
}

async function listTablesWithColumn(
  { context }: TestBackend,
  columnName: string,
): Promise<string[]> {
  const { rows } = await context.pool.query(
    `select table_name from information_schema.columns
     where table_schema = 'public' and column_name = $1 and data_type = 'uuid'`,
    [columnName],
  );
  return rows.map((row) => row.table_name);
}

/** The ids in each table, in the order of insertion. Call it while only one organisation exists. */
export async function readIdsByTable(backend: TestBackend): Promise<string[][]> {
  const idsByTable = [];
  for (const table of await listTablesWithColumn(backend, 'id')) {
    const { rows } = await backend.context.pool.query(`select id from ${table}`);
    idsByTable.push(rows.map(({ id }) => id));
  }
  return idsByTable;
}

/** Every row, as text, that holds one of `ids`. */
export async function readRowsWithIds({ context }: TestBackend, ids: string[]): Promise<string[]> {
  const { rows: tables } = await context.pool.query(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const idSet = new Set(ids);
  const rowTexts = [];
  for (const { tablename } of tables) {
    const { rows } = await context.pool.query(`select t::text as text from ${tablename} t`);
    rowTexts.push(...rows.map(({ text }) => `${tablename} ${text}`));
  }
  return rowTexts.filter((text) => findIds(text).some((id) => idSet.has(id)));
}
