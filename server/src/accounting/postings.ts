/** Revenue is posted per closing, kind of payment and VAT rate; each cash movement singly. */
import { sql } from 'kysely';
import type { AccountRole } from '@/domain/accounting';
import type { BusinessCase } from '@/domain/cash-book';
import type { VatRatePercent } from '@/domain/money';
import type { Database } from '../database/schema';
import type { Closing } from '../exports/closings';
import type { Accounts } from './settings';

export interface Posting {
  closing: Closing;
  /** Positive when money comes in. Never 0. */
  amountCents: number;
  isCash: boolean;
  /** The register's cash account, or card clearing. */
  moneyAccount: number;
  contraAccount: number;
  /** Null for a cash movement. */
  vatRatePercent: VatRatePercent | null;
  documentNumber: string;
  text: string;
}

interface PostingRow {
  businessCase: BusinessCase;
  amountCents: number;
  isCash: boolean;
  vatRatePercent: VatRatePercent | null;
  receiptNumber: string | null;
  description: string | null;
}

const REVENUE_ROLES = { 19: 'revenue19', 7: 'revenue7', 0: 'revenueExempt' } as const;

function getContraRole({ businessCase, amountCents, vatRatePercent }: PostingRow): AccountRole {
  const rolesByBusinessCase: Record<BusinessCase, AccountRole> = {
    Umsatz: REVENUE_ROLES[vatRatePercent ?? 0],
    Geldtransit: 'transit',
    Privateinlage: 'privateDeposit',
    Privatentnahme: 'privateWithdrawal',
    Lohnzahlung: 'wages',
    Einzahlung: 'suspense',
    Auszahlung: 'suspense',
    DifferenzSollIst: amountCents < 0 ? 'shortage' : 'surplus',
  };
  return rolesByBusinessCase[businessCase];
}

function describeRevenue({ isCash, vatRatePercent }: PostingRow, { zNumber }: Closing): string {
  const rate = vatRatePercent ? `${vatRatePercent} %` : 'steuerfrei';
  return `${isCash ? 'Barumsatz' : 'Kartenumsatz'} ${rate} Z ${zNumber}`;
}

/** Money in comes first, because a DATEV cash book must never be negative. */
export async function listPostings(
  database: Database,
  closing: Closing,
  accounts: Accounts,
): Promise<Posting[]> {
  const { rows } = await sql<PostingRow>`
    select * from (
      select 'Umsatz' as business_case, sum((total ->> 'grossCents')::bigint)::bigint as amount_cents,
        payment_type = 'cash' as is_cash, (total ->> 'vatRatePercent')::int as vat_rate_percent,
        null as receipt_number, null as description, min(bon_id) as bon_id
      from fiscal_records, jsonb_array_elements(vat_totals) as total
      where business_day_id = ${closing.businessDayId} and type in ('sale', 'reversal')
      group by 3, 4
      union all
      select lines #>> '{0,businessCase}', total_cents, true, null, receipt_number,
        lines #>> '{0,description}', bon_id
      from fiscal_records
      where business_day_id = ${closing.businessDayId} and type not in ('sale', 'reversal')
    ) as posting
    where amount_cents <> 0
    order by amount_cents < 0, bon_id, vat_rate_percent`.execute(database);

  const cashAccount = accounts.cashByRegisterId[closing.registerId] as number;
  return rows.map((row) => ({
    closing,
    amountCents: row.amountCents,
    isCash: row.isCash,
    moneyAccount: row.isCash ? cashAccount : accounts.cardClearing,
    contraAccount: accounts[getContraRole(row)],
    vatRatePercent: row.vatRatePercent,
    documentNumber: row.receiptNumber ?? `K${cashAccount}-Z${closing.zNumber}`,
    text: row.description ?? describeRevenue(row, closing),
  }));
}
