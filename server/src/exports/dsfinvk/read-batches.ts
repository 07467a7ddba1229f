import { sql } from 'kysely';
import type { Database } from '../../database/schema';
import type { Closing } from '../closings';
import type { Batch } from './write-batch';

/** Bounds the memory of a batch, and the time for which it occupies the worker thread. */
const BATCH_SIZE = 200;

interface ReceiptRow {
  bonId: number;
  json: string;
}

/** The inner column names are the properties of `Receipt`. */
async function listReceipts(
  database: Database,
  businessDayId: string,
  afterBonId: number,
): Promise<ReceiptRow[]> {
  const { rows } = await sql<ReceiptRow>`
    select "bonId" as bon_id, to_json(receipt)::text as json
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
      limit ${sql.lit(BATCH_SIZE)}) receipt
    order by "bonId"`.execute(database);
  return rows;
}

/** In the order of `closings` and then of `bonId`. A closing's last batch can be empty. */
export async function* readBatches(database: Database, closings: Closing[]): AsyncGenerator<Batch> {
  for (const closing of closings) {
    let afterBonId = 0;
    let isLastOfClosing = false;
    while (!isLastOfClosing) {
      const rows = await listReceipts(database, closing.businessDayId, afterBonId);
      afterBonId = rows.at(-1)?.bonId ?? afterBonId;
      isLastOfClosing = rows.length < BATCH_SIZE;
      yield { closing, jsonReceipts: rows.map(({ json }) => json), isLastOfClosing };
    }
  }
}
