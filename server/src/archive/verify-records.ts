import type { KeyObject } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { type Selectable, sql } from 'kysely';
import type { TseSignature } from '@/domain/api/fiscal';
import { calculateVatTotals } from '@/domain/money';
import type { Database } from '../database/schema';
import { formatProcessData } from '../fiscal/process-data';
import type { FiscalTables } from '../fiscal/tables';
import { createTsePublicKey } from '../fiscal/tse-public-key';
import { verifyTseSignature } from '../fiscal/verify-signature';
import type { Verification } from './verify';

interface StoredRecord extends Selectable<FiscalTables['fiscalRecords']> {
  signature: TseSignature | null;
  isAccountedFor: boolean;
  ticketSumCents: number | null;
}

interface RegisterLedger {
  registerId: string;
  name: string;
  lastBonId: number;
}

/** Reads one business day at a time; `null` stands for the records that belong to none. */
function listRecords(
  database: Database,
  registerId: string,
  dayId: string | null,
): Promise<StoredRecord[]> {
  return database
    .selectFrom('fiscalRecords as record')
    .leftJoin('fiscalResults as result', 'result.recordId', 'record.id')
    .selectAll('record')
    .select([
      'signature',
      sql<boolean>`result.state is not null
        or exists (select from signing_queue where record_id = record.id)`.as('isAccountedFor'),
      sql<number | null>`(select sum(price_cents) from tickets where order_id = record.id)`.as(
        'ticketSumCents',
      ),
    ])
    .where('registerId', '=', registerId)
    .where('businessDayId', dayId === null ? 'is' : '=', dayId)
    .orderBy('bonId')
    .execute();
}

function findSignatureProblem(record: StoredRecord, keys: Map<string, KeyObject>): string | null {
  const { signature } = record;
  if (!signature) return record.isAccountedFor ? null : 'has lost its signing result';
  const key = keys.get(signature.publicKey);
  if (!key) return "was altered: its public key is not that of the register's TSE";
  if (!verifyTseSignature(signature, key)) return 'was altered: its TSE signature does not verify';
  const isAmountSigned =
    record.bonId === null || formatProcessData(record) === signature.processData;
  return isAmountSigned ? null : 'was altered: its amounts are not those that the TSE signed';
}

function findAmountProblem({
  type,
  lines,
  vatTotals,
  totalCents,
  ticketSumCents,
}: StoredRecord): string | null {
  const amounts = lines.map((line) => ({
    ...line,
    grossCents: line.quantity * line.unitPriceCents,
  }));
  if (!isDeepStrictEqual(calculateVatTotals(amounts), vatTotals)) {
    return 'was altered: its lines do not add up to its totals';
  }
  const hasTickets = type !== 'sale' || ticketSumCents === totalCents;
  return hasTickets ? null : 'was altered: its tickets do not add up to its total';
}

async function verifyRegister(
  database: Database,
  verification: Verification,
  { registerId, name, lastBonId }: RegisterLedger,
): Promise<void> {
  const tses = await database
    .selectFrom('tseDevices')
    .select('publicKey')
    .where('registerId', '=', registerId)
    .execute();
  const keys = new Map(tses.map(({ publicKey }) => [publicKey, createTsePublicKey(publicKey)]));
  const days = await database
    .selectFrom('businessDays')
    .select('id')
    .where('registerId', '=', registerId)
    .orderBy('zNumber')
    .execute();
  const usedSignatures = new Set<string>();
  let expectedBonId = 1;

  function reportGapBefore(bonId: number): void {
    if (bonId > expectedBonId) {
      verification.problems.push(`${name}: BON_ID ${expectedBonId} to ${bonId - 1} is missing`);
    }
    expectedBonId = bonId + 1;
  }

  function findReuseProblem({ signature }: StoredRecord): string | null {
    if (!signature) return null;
    const key = `${signature.tseSerialNumber.slice(0, 8)}/${signature.signatureCounter}`;
    const isReused = usedSignatures.has(key);
    usedSignatures.add(key);
    return isReused ? "was altered: it carries another record's signature" : null;
  }

  for (const dayId of [null, ...days.map(({ id }) => id)]) {
    for (const record of await listRecords(database, registerId, dayId)) {
      verification.recordCount += 1;
      if (record.bonId !== null) reportGapBefore(record.bonId);
      const problem =
        findSignatureProblem(record, keys) ?? findAmountProblem(record) ?? findReuseProblem(record);
      if (problem)
        verification.problems.push(
          `${name}: ${record.type} ${record.receiptNumber ?? record.id} ${problem}`,
        );
    }
  }
  reportGapBefore(lastBonId + 1);
}

export async function verifyRecords(database: Database, verification: Verification): Promise<void> {
  const ledgers = await database
    .selectFrom('registerLedgers')
    .innerJoin('registers', 'registers.id', 'registerId')
    .select(['registerId', 'name', 'lastBonId'])
    .where('registerLedgers.organisationId', '=', verification.organisationId)
    .execute();
  for (const ledger of ledgers) await verifyRegister(database, verification, ledger);
}
