/** Rules of the cash book that the app and the server share. */

export const CASH_CATEGORIES = ['transit', 'private', 'wages', 'other'] as const;

export type CashCategory = (typeof CASH_CATEGORIES)[number];
export type CashDirection = 'cash_in' | 'cash_out';

export const CASH_CATEGORIES_BY_DIRECTION: Record<CashDirection, readonly CashCategory[]> = {
  cash_in: ['transit', 'private', 'other'],
  cash_out: ['transit', 'private', 'wages', 'other'],
};

/** `GV_TYP` of DSFinV-K. */
export type BusinessCase =
  | 'Umsatz'
  | 'Geldtransit'
  | 'Privateinlage'
  | 'Privatentnahme'
  | 'Lohnzahlung'
  | 'Einzahlung'
  | 'Auszahlung'
  | 'DifferenzSollIst';

export function getCashBusinessCase(
  direction: CashDirection,
  category: CashCategory,
): BusinessCase {
  switch (category) {
    case 'transit':
      return 'Geldtransit';
    case 'wages':
      return 'Lohnzahlung';
    case 'private':
      return direction === 'cash_in' ? 'Privateinlage' : 'Privatentnahme';
    case 'other':
      return direction === 'cash_in' ? 'Einzahlung' : 'Auszahlung';
  }
}

export function toSignedCents(direction: CashDirection, amountCents: number): number {
  return direction === 'cash_in' ? amountCents : 0 - amountCents;
}

export function isCoveredByBalance(
  { direction, amountCents }: { direction: CashDirection; amountCents: number },
  balanceCents: number,
): boolean {
  return direction === 'cash_in' || amountCents <= balanceCents;
}

/** `day_close` is the removal of the counted cash. */
export const CASH_BOOK_ENTRY_TYPES = [
  'float',
  'sale',
  'refund',
  'cash_in',
  'cash_out',
  'difference',
  'day_close',
] as const;

export type CashBookEntryType = (typeof CASH_BOOK_ENTRY_TYPES)[number];

/** The signed sum of a business day's entries of each type. */
export type CashTotals = Record<CashBookEntryType, number>;

export const EMPTY_CASH_TOTALS: CashTotals = {
  float: 0,
  sale: 0,
  refund: 0,
  cash_in: 0,
  cash_out: 0,
  difference: 0,
  day_close: 0,
};

export function addToCashTotals(
  totals: CashTotals,
  entries: readonly { type: CashBookEntryType; amountCents: number }[],
): CashTotals {
  const sums = { ...totals };
  for (const { type, amountCents } of entries) sums[type] += amountCents;
  return sums;
}

/** The cash that the drawer should hold before day close books the difference and the removal. */
export function calculateExpectedCents(totals: CashTotals): number {
  return totals.float + totals.sale + totals.refund + totals.cash_in + totals.cash_out;
}
