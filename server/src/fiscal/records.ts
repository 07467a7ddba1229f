/** Appends receipts to a register's fiscal records. */
import { DatabaseError } from 'pg';
import { ApiError } from '@/domain/api/errors';
import { SIGNATURE_TIMEOUT_MS } from '@/domain/api/fiscal';
import { calculateVatTotals, sumCents } from '@/domain/money';
import { formatOrderNumber, formatServerRecordNumber } from '@/domain/order';
import type { DatabaseTransaction } from '../database/schema';
import { insertRecord } from './insert-record';
import { advanceLedger } from './ledger';
import { buildSigningRequests, type OriginalRecord } from './middleware/requests';
import { logRegisterOffline } from './outages';
import { buildRecordLines, getPaymentType, type RecordContent } from './record-lines';
import { calculateBonNr } from './record-numbers';

/** The result of `resolveRecordOrigin` fits. */
export interface RecordAuthor {
  registerId: string;
  bindingIndex: number;
  numberPrefix: string;
  /** Null for a record that the server creates, which takes the register's next server number. */
  recordNumber: number | null;
  cashierId: string;
  cashierName: string;
}

export type FiscalRecordInput = RecordContent & {
  /** The id of the order or entry. The caller ensures that it appends each id once. */
  id: string;
  organisationId: string;
  author: RecordAuthor;
  /** The time of the first cart item. Defaults to `occurredAt`. */
  startedAt?: Date | string;
  occurredAt: Date | string;
};

export interface AppendedRecord {
  /** "R1-004182" from a device, "R1-S00007" from the server. */
  receiptNumber: string;
  bonId: number;
  bonNr: number;
  businessDayId: string;
  balanceAfterCents: number;
}

async function findOriginalRecord(
  transaction: DatabaseTransaction,
  input: FiscalRecordInput,
): Promise<OriginalRecord | undefined> {
  if (input.type !== 'reversal' || !input.originalRecordId) return undefined;
  const original = await transaction
    .selectFrom('fiscalRecords as record')
    .innerJoin('businessDays as day', 'day.id', 'record.businessDayId')
    .innerJoin('cashboxes', 'cashboxes.registerId', 'record.registerId')
    .leftJoin('tseDevices', 'tseDevices.registerId', 'record.registerId')
    .leftJoin('fiscalResults', 'fiscalResults.recordId', 'record.id')
    .select(['record.id', 'record.registerId', 'occurredAt', 'zNumber', 'signature'])
    .select(['registerSerialNumber', 'middlewareCashboxId'])
    .where('record.organisationId', '=', input.organisationId)
    .where('record.id', '=', input.originalRecordId)
    .executeTakeFirstOrThrow();
  if (original.registerId === input.author.registerId) {
    return { id: original.id, otherCashbox: null };
  }
  const otherCashbox = {
    serialNumber: original.registerSerialNumber ?? original.middlewareCashboxId,
    zNumber: original.zNumber,
    receiptIdentification: original.signature?.fiscalTxId ?? original.id,
    occurredAt: original.occurredAt,
  };
  return { id: original.id, otherCashbox };
}

function assignNumbers(
  { bindingIndex, numberPrefix, recordNumber }: RecordAuthor,
  serverRecordNumber: number,
): { bonNr: number; receiptNumber: string } {
  if (recordNumber === null) {
    const receiptNumber = formatServerRecordNumber(numberPrefix, serverRecordNumber);
    return { bonNr: calculateBonNr(0, serverRecordNumber), receiptNumber };
  }
  return {
    bonNr: calculateBonNr(bindingIndex, recordNumber),
    receiptNumber: formatOrderNumber(numberPrefix, recordNumber),
  };
}

/**
 * Writes the record, which is also the cash book entry, and queues it for signing. It locks the
 * register's ledger until the commit, so call it after taking every other lock, and call
 * `requestSigning` after the commit. Throws `record_number_used`.
 */
export async function appendFiscalRecord(
  transaction: DatabaseTransaction,
  input: FiscalRecordInput,
): Promise<AppendedRecord> {
  const { id, type, organisationId, author } = input;
  const { registerId, cashierId, cashierName } = author;
  const lines = buildRecordLines(input);
  const vatTotals = calculateVatTotals(
    lines.map((line) => ({ ...line, grossCents: line.quantity * line.unitPriceCents })),
  );
  const totalCents = sumCents(vatTotals.map(({ grossCents }) => grossCents));
  const paymentType = getPaymentType(input);
  const occurredAt = new Date(input.occurredAt);
  const isDelayed = Date.now() - occurredAt.getTime() > SIGNATURE_TIMEOUT_MS;
  const original = await findOriginalRecord(transaction, input);

  const scope = { organisationId, registerId };
  const position = await advanceLedger(transaction, scope, {
    cashCents: paymentType === 'cash' ? totalCents : 0,
    isServerRecord: author.recordNumber === null,
    occurredAt,
  });
  const { bonId, businessDayId, balanceAfterCents } = position;
  const numbers = assignNumbers(author, position.serverRecordNumber);
  const appended = { ...numbers, bonId, businessDayId, balanceAfterCents };
  const record = {
    ...scope,
    ...appended,
    ...('tickets' in input && { eventId: input.eventId, eventTitle: input.eventTitle }),
    ...('category' in input && { cashCategory: input.category, reason: input.reason }),
    id,
    type,
    cashierId,
    cashierName,
    startedAt: new Date(input.startedAt ?? occurredAt),
    occurredAt,
    totalCents,
    paymentType,
    originalRecordId: original?.id,
  };
  const payment = paymentType ? { type: paymentType, amountCents: totalCents } : undefined;
  const requests = buildSigningRequests(position, { ...record, lines, payment, original });

  try {
    const row = { ...record, lines: JSON.stringify(lines), vatTotals: JSON.stringify(vatTotals) };
    await insertRecord(transaction, row, requests);
  } catch (error) {
    if (error instanceof DatabaseError && error.constraint === 'fiscal_records_bon_nr_key') {
      const message = `receiptNumber ${numbers.receiptNumber} belongs to another record`;
      throw new ApiError('record_number_used', message);
    }
    throw error;
  }
  if (isDelayed && author.recordNumber !== null) await logRegisterOffline(transaction, record);
  return appended;
}
