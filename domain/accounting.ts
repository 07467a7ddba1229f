export const ACCOUNTING_VARIANTS = ['connect', 'online_company'] as const;
export const CHARTS = ['SKR03', 'SKR04'] as const;

export const ACCOUNT_ROLES = [
  'transit',
  'cardClearing',
  'revenue19',
  'revenue7',
  'revenueExempt',
  'shortage',
  'surplus',
  'privateWithdrawal',
  'privateDeposit',
  'wages',
  'suspense',
] as const;

export type AccountingVariant = (typeof ACCOUNTING_VARIANTS)[number];
export type Chart = (typeof CHARTS)[number];
export type AccountRole = (typeof ACCOUNT_ROLES)[number];

/** The revenue accounts calculate VAT themselves, so postings are gross. */
export const DEFAULT_ACCOUNTS: Record<Chart, Record<AccountRole, number>> = {
  SKR03: {
    transit: 1360,
    cardClearing: 1361,
    revenue19: 8400,
    revenue7: 8300,
    revenueExempt: 8100,
    shortage: 2309,
    surplus: 2709,
    privateWithdrawal: 1800,
    privateDeposit: 1890,
    wages: 1740,
    suspense: 1590,
  },
  SKR04: {
    transit: 1460,
    cardClearing: 1461,
    revenue19: 4400,
    revenue7: 4300,
    revenueExempt: 4100,
    shortage: 6969,
    surplus: 4839,
    privateWithdrawal: 2100,
    privateDeposit: 2180,
    wages: 3720,
    suspense: 1370,
  },
};

const FIRST_CASH_ACCOUNTS: Record<Chart, number> = { SKR03: 1000, SKR04: 1600 };

/** Each register has its own cash account; `registerIndex` counts them in order of creation. */
export function getDefaultCashAccount(chart: Chart, registerIndex: number): number {
  return FIRST_CASH_ACCOUNTS[chart] + registerIndex;
}

/** The ranges that DATEV accepts. */
export const NUMBER_RANGES = {
  consultantNumber: { min: 1001, max: 9_999_999 },
  clientNumber: { min: 1, max: 99_999 },
  fiscalYearStartMonth: { min: 1, max: 12 },
  account: { min: 1, max: 99_999_999 },
} as const;

/** Parses digits with any spaces, as in "8400 0". Returns null outside the range. */
export function parseRangedNumber(
  text: string,
  { min, max }: { min: number; max: number },
): number | null {
  const digits = text.replace(/\s/g, '');
  return /^\d+$/.test(digits) && Number(digits) >= min && Number(digits) <= max
    ? Number(digits)
    : null;
}
