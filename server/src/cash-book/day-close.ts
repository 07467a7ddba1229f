import { randomUUID } from 'node:crypto';
import type { BusinessDay } from '@/domain/api/cash-book';
import type { DayCloseRequest, DayReport } from '@/domain/api/day-close';
import { ApiError } from '@/domain/api/errors';
import { SIGNATURE_TIMEOUT_MS } from '@/domain/api/fiscal';
import { calculateDifferenceCents, getDuePeriodClosings } from '@/domain/day-close';
import { writeAuditEntry } from '../accounts/audit-log';
import { requireBinding } from '../accounts/record-origin';
import type { ServerContext } from '../context';
import type { Database, DatabaseTransaction } from '../database/schema';
import { queueClosingExports, requestExports } from '../exports/queue';
import { appendControlRecord } from '../fiscal/control-records';
import { lockLedger } from '../fiscal/ledger';
import { getLastRecordNumber } from '../fiscal/record-numbers';
import { appendFiscalRecord, type RecordAuthor } from '../fiscal/records';
import { waitForFiscalResult } from '../fiscal/results';
import { requestSigning, waitForSigning } from '../fiscal/signing';
import type { CashierPrincipal } from '../http/principal';
import { getBusinessDay } from './business-days';
import { listDayCloseBlockers } from './day-close-blockers';
import { getDayReport } from './day-report';
import { readMasterData } from './master-data';
import { sumTakings } from './takings';

interface StoredDayClose {
  businessDayId: string;
  closingRecordId: string;
}

function findStoredDayClose(
  database: Database,
  organisationId: string,
  id: string,
): Promise<StoredDayClose | undefined> {
  return database
    .selectFrom('dayCloses')
    .select(['businessDayId', 'closingRecordId'])
    .where('organisationId', '=', organisationId)
    .where('id', '=', id)
    .executeTakeFirst();
}

/** Queues the daily closing, then the monthly and yearly one if due. Returns the daily one's id. */
async function appendClosings(
  transaction: DatabaseTransaction,
  { registerId, cashierId, cashierName }: RecordAuthor,
  day: BusinessDay,
): Promise<string> {
  const previousDay = await transaction
    .selectFrom('businessDays')
    .select('businessDate')
    .where('registerId', '=', registerId)
    .where('zNumber', '=', day.zNumber - 1)
    .executeTakeFirst();
  const closing = { registerId, cashierId, cashierName, businessDayId: day.id };
  const recordId = await appendControlRecord(transaction, { ...closing, type: 'daily_closing' });
  for (const type of getDuePeriodClosings(day.businessDate, previousDay?.businessDate ?? null)) {
    await appendControlRecord(transaction, { ...closing, type });
  }
  return recordId;
}

async function storeDayClose(
  transaction: DatabaseTransaction,
  principal: CashierPrincipal,
  { id, lastRecordNumber, countedCents, denominations }: DayCloseRequest,
): Promise<StoredDayClose> {
  const { organisationId, cashier } = principal;
  const binding = requireBinding(principal);
  const { registerId } = binding;
  const scope = { organisationId, registerId };
  const { openBusinessDayId, balanceCents: expectedCents } = await lockLedger(transaction, scope);
  const stored = await findStoredDayClose(transaction, organisationId, id);
  if (stored) return stored;

  const unsyncedCount = lastRecordNumber - (await getLastRecordNumber(transaction, binding.id));
  const blockers = await listDayCloseBlockers(transaction, registerId, unsyncedCount);
  if (blockers.length > 0) {
    const summary = blockers.map(({ kind, count }) => `${kind} ${count}`).join(', ');
    throw new ApiError('day_close_blocked', `Day close is blocked: ${summary}`, { blockers });
  }
  if (!openBusinessDayId) {
    throw new ApiError('day_not_open', `registerId ${registerId} has no open business day`);
  }

  const closedAt = new Date();
  const closedBy = { cashierId: cashier.id, cashierName: cashier.name };
  const author = { ...binding, ...closedBy, recordNumber: null };
  const differenceCents = calculateDifferenceCents(countedCents, expectedCents);
  const movements = [
    { type: 'difference', amountCents: differenceCents },
    { type: 'removal', amountCents: countedCents },
  ] as const;
  for (const movement of movements.filter(({ amountCents }) => amountCents !== 0)) {
    const record = { id: randomUUID(), organisationId, author, occurredAt: closedAt };
    await appendFiscalRecord(transaction, { ...record, ...movement });
  }

  const day = await getBusinessDay(transaction, organisationId, openBusinessDayId);
  const closingRecordId = await appendClosings(transaction, author, day);
  const { takings } = await sumTakings(transaction, day.id);
  await transaction
    .insertInto('dayCloses')
    .values({
      ...scope,
      ...closedBy,
      id,
      businessDayId: day.id,
      closingRecordId,
      closedAt,
      expectedCents,
      countedCents,
      differenceCents,
      takingsCents: takings.totalCents,
      denominations: JSON.stringify(denominations),
      masterData: JSON.stringify(await readMasterData(transaction, scope)),
    })
    .execute();
  await transaction
    .updateTable('registerLedgers')
    .set({ openBusinessDayId: null })
    .where('registerId', '=', registerId)
    .execute();
  const { businessDate } = day;
  await queueClosingExports(transaction, { organisationId, dayCloseId: id, businessDate });
  await writeAuditEntry(transaction, principal, 'day_closed', { name: `Z ${day.zNumber}` });
  return { businessDayId: day.id, closingRecordId };
}

async function getSignedReport(
  context: ServerContext,
  organisationId: string,
  { businessDayId, closingRecordId }: StoredDayClose,
): Promise<DayReport> {
  await waitForFiscalResult(context, { organisationId, recordId: closingRecordId });
  return getDayReport(context.database, organisationId, businessDayId);
}

/**
 * Appends the difference, the removal and the closings in one transaction under the register's
 * lock. They are signed afterwards like any record, so an outage from then on loses nothing.
 */
export async function closeDay(
  context: ServerContext,
  principal: CashierPrincipal,
  request: DayCloseRequest,
): Promise<DayReport> {
  const { registerId } = requireBinding(principal);
  // A record that is being signed right now must not block the day close.
  await waitForSigning(context, registerId, SIGNATURE_TIMEOUT_MS);
  const stored = await context.database
    .transaction()
    .execute((transaction) => storeDayClose(transaction, principal, request));
  requestSigning(context, registerId);
  const report = await getSignedReport(context, principal.organisationId, stored);
  requestExports(context, principal.organisationId);
  return report;
}

/** Throws `not_found`. */
export async function getDayCloseReport(
  context: ServerContext,
  organisationId: string,
  id: string,
): Promise<DayReport> {
  const stored = await findStoredDayClose(context.database, organisationId, id);
  if (!stored) throw new ApiError('not_found', `Day close ${id} does not exist`);
  return getSignedReport(context, organisationId, stored);
}
