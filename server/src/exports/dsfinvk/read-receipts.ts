import { sql } from 'kysely';
import type { FiscalRecordType, PaymentType, TseSignature } from '@/domain/api/fiscal';
import type { BusinessCase } from '@/domain/cash-book';
import type { VatTotal } from '@/domain/money';
import type { Database } from '../../database/schema';
import type { FiscalLine } from '../../fiscal/tables';

/** Small enough that building one batch does not hold up a sale or outlive the young heap. */
const BATCH_SIZE = 100;

export interface OriginalReceipt {
  registerId: string;
  zNumber: number;
  bonId: number;
  /** Of its closing, or of the receipt itself while its register's day is still open. */
  timestamp: string;
}

export interface Receipt {
  type: FiscalRecordType;
  bonId: number;
  bonNr: number;
  receiptNumber: string;
  cashierId: string | null;
  cashierName: string | null;
  startedAt: Date;
  occurredAt: Date;
  totalCents: number;
  paymentType: PaymentType | null;
  eventId: string | null;
  eventTitle: string | null;
  lines: FiscalLine[];
  vatTotals: VatTotal[];
  signature: Pick<
    TseSignature,
    | 'tseSerialNumber'
    | 'transactionNumber'
    | 'signatureCounter'
    | 'startTime'
    | 'endTime'
    | 'processType'
    | 'processData'
    | 'signature'
  > | null;
  failureReason: string | null;
  outageCause: string | null;
  original: OriginalReceipt | null;
}

/** All lines of a receipt have the same business case. */
export function getBusinessCase({ lines }: Receipt): BusinessCase {
  return lines[0]?.businessCase ?? 'Umsatz';
}

/** The day's receipts in the order of `bonId`, in batches. */
export async function* readReceipts(
  database: Database,
  businessDayId: string,
): AsyncGenerator<Receipt[]> {
  for (let lastBonId = 0; ;) {
    const { rows } = await sql<Receipt>`
      select record.type, bon_id, bon_nr, receipt_number, cashier_id, cashier_name, started_at,
        occurred_at, total_cents, payment_type, event_id, event_title, lines, vat_totals,
        signature - array['qrPayload', 'publicKey'] as signature, failure_reason,
        (select cause from fiscal_outage_records join fiscal_outages on id = outage_id
          where record_id = record.id order by fiscal_outages.started_at limit 1) as outage_cause,
        (select json_build_object(
            'registerId', original.register_id, 'zNumber', z_number, 'bonId', original.bon_id,
            'timestamp', coalesce(closed_at, original.occurred_at))
          from fiscal_records original
          join business_days day on day.id = original.business_day_id
          left join day_closes on day_closes.business_day_id = day.id
          where original.id = record.original_record_id) as original
      from fiscal_records record
      left join fiscal_results on record_id = record.id
      where business_day_id = ${businessDayId} and bon_id > ${lastBonId}
      order by bon_id
      limit ${sql.lit(BATCH_SIZE)}`.execute(database);
    const lastReceipt = rows.at(-1);
    if (lastReceipt) yield rows;
    if (!lastReceipt || rows.length < BATCH_SIZE) return;
    lastBonId = lastReceipt.bonId;
  }
}
