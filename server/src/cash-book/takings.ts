/** Sums a business day's receipts. */
import { sql } from 'kysely';
import type { DayReport } from '@/domain/api/day-close';
import type { PaymentType } from '@/domain/api/fiscal';
import type { Database } from '../database/schema';

type Takings = Pick<
  DayReport,
  'takings' | 'takingsByPaymentType' | 'takingsByEvent' | 'takingsByCashier' | 'takingsByHour'
>;

/** A row has the key of the one dimension that it sums, or none for the day's total. */
interface TakingsRow {
  paymentType: PaymentType | null;
  eventId: string | null;
  cashierId: string | null;
  hour: Date | null;
  eventTitle: string;
  cashierName: string;
  totalCents: number;
  ticketCount: number;
}

export async function sumTakings(database: Database, businessDayId: string): Promise<Takings> {
  const { rows } = await sql<TakingsRow>`
    select
      payment_type, event_id, cashier_id, hour,
      max(event_title) as event_title,
      max(cashier_name) as cashier_name,
      coalesce(sum(total_cents), 0)::bigint as total_cents,
      coalesce(sum(ticket_count), 0)::bigint as ticket_count
    from fiscal_records,
      date_trunc('hour', occurred_at, 'UTC') as hour,
      lateral (
        select sum((line ->> 'quantity')::integer) as ticket_count
        from jsonb_array_elements(lines) as line
      ) as tickets
    where business_day_id = ${businessDayId} and type in ('sale', 'reversal')
    group by grouping sets ((), payment_type, event_id, cashier_id, hour)
    order by hour, total_cents desc`.execute(database);

  const result: Takings = {
    takings: { totalCents: 0, ticketCount: 0 },
    takingsByPaymentType: [],
    takingsByEvent: [],
    takingsByCashier: [],
    takingsByHour: [],
  };
  for (const { paymentType, eventId, cashierId, hour, eventTitle, cashierName, ...sums } of rows) {
    if (paymentType) result.takingsByPaymentType.push({ ...sums, paymentType });
    else if (eventId) result.takingsByEvent.push({ ...sums, id: eventId, name: eventTitle });
    else if (cashierId) result.takingsByCashier.push({ ...sums, id: cashierId, name: cashierName });
    else if (hour) result.takingsByHour.push({ ...sums, startsAt: hour.toISOString() });
    else result.takings = sums;
  }
  return result;
}

export async function sumVatTotals(
  database: Database,
  businessDayId: string,
): Promise<DayReport['vatTotals']> {
  const { rows } = await sql<DayReport['vatTotals'][number]>`
    select
      "vatRatePercent" as vat_rate_percent,
      sum("grossCents") as gross_cents,
      sum("netCents") as net_cents,
      sum("vatCents") as vat_cents
    from fiscal_records, jsonb_to_recordset(vat_totals)
      as total("vatRatePercent" integer, "grossCents" integer, "netCents" integer, "vatCents" integer)
    where business_day_id = ${businessDayId} and type in ('sale', 'reversal')
    group by 1 order by 1 desc`.execute(database);
  return rows;
}

type ReceiptCounts = Pick<
  DayReport,
  'saleCount' | 'reversalCount' | 'reversedCents' | 'abortCount' | 'unsignedCount'
>;

export function countReceipts(database: Database, businessDayId: string): Promise<ReceiptCounts> {
  return database
    .selectFrom('fiscalRecords')
    .select([
      sql<number>`count(*) filter (where type = 'sale')`.as('saleCount'),
      sql<number>`count(*) filter (where type = 'reversal')`.as('reversalCount'),
      sql<number>`coalesce(sum(total_cents) filter (where type = 'reversal'), 0)::bigint`.as(
        'reversedCents',
      ),
      sql<number>`count(*) filter (where type = 'abort')`.as('abortCount'),
      sql<number>`count(*) filter (
        where (select state from fiscal_results where record_id = id) is distinct from 'signed'
      )`.as('unsignedCount'),
    ])
    .where('businessDayId', '=', businessDayId)
    .where('bonId', 'is not', null)
    .executeTakeFirstOrThrow();
}
