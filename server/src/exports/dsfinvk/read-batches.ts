import { sql } from 'kysely';
import type { Database } from '../../database/schema';
import type { Closing } from '../closings';
import type { Batch } from './write-batch';

/** Bounds the memory of a batch, and the time for which it occupies the worker thread. */
const BATCH_SIZE = 200;

interface ReceiptPage {
  receiptsJson: string;
  receiptCount: number;
  lastBonId: number;
}

/** The column names are the properties of `Receipt`. */
async function readReceiptPage(
  database: Database,
  businessDayId: string,
  afterBonId: number,
): Promise<ReceiptPage> {
  const { rows } = await sql<ReceiptPage>`
    select coalesce(json_agg(receipt order by "bonId"), '[]')::text as receipts_json,
      count(*) as receipt_count, coalesce(max("bonId"), 0) as last_bon_id
    from (
      select record.type, bon_id as "bonId", bon_nr as "bonNr", receipt_number as "receiptNumber",
        cashier_id as "cashierId", cashier_name as "cashierName", started_at as "startedAt",
        occurred_at as "occurredAt", total_cents as "totalCents", payment_type as "paymentType",
        event_id as "eventId", event_title as "eventTitle", lines, vat_totals as "vatTotals",
        signature - array['qrPayload', 'publicKey'] as signature, failure_reason as "failureReason",
        (select cause from fiscal_outage_records join fiscal_outages on id = outage_id
          where record_id = record.id order by fiscal_outages.started_at limit 1) as "outageCause",
        (select json_build_object(
            'registerId', original.register_id, 'zNumber', z_number, 'bonId', original.bon_id,
            'timestamp', coalesce(closed_at, original.occurred_at))
          from fiscal_records original
          join business_days day on day.id = original.business_day_id
          left join day_closes on day_closes.business_day_id = day.id
          where original.id = record.original_record_id) as original
      from fiscal_records record
      left join fiscal_results on record_id = record.id
      where business_day_id = ${businessDayId} and bon_id > ${afterBonId}
      order by bon_id
      limit ${sql.lit(BATCH_SIZE)}) receipt`.execute(database);
  return rows[0] as ReceiptPage;
}

/** In the order of `closings` and then of `bonId`. A closing's last batch can be empty. */
export async function* readBatches(database: Database, closings: Closing[]): AsyncGenerator<Batch> {
  for (const closing of closings) {
    let afterBonId = 0;
    let isLastOfClosing = false;
    while (!isLastOfClosing) {
      const page = await readReceiptPage(database, closing.businessDayId, afterBonId);
      afterBonId = page.lastBonId;
      isLastOfClosing = page.receiptCount < BATCH_SIZE;
      yield { closing, receiptsJson: page.receiptsJson, isLastOfClosing };
    }
  }
}
