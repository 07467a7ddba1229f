import { addDays } from 'date-fns/addDays';
import { toIsoDate, toZonedDate } from './dates';
import { sumCents } from './money';

export const NOTE_VALUES_CENTS = [50_000, 20_000, 10_000, 5000, 2000, 1000, 500] as const;
export const COIN_VALUES_CENTS = [200, 100, 50, 20, 10, 5, 2, 1] as const;
export const DENOMINATION_VALUES_CENTS = [...NOTE_VALUES_CENTS, ...COIN_VALUES_CENTS];
export const MAX_DENOMINATION_COUNT = 999;

type DenominationValue = (typeof DENOMINATION_VALUES_CENTS)[number];

export interface DenominationCount {
  valueCents: number;
  count: number;
}

export function calculateCountedCents(denominations: readonly DenominationCount[]): number {
  return sumCents(denominations.map(({ valueCents, count }) => valueCents * count));
}

/** What the cashier has entered. Switching `mode` keeps the other mode's input. */
export interface CashCount {
  mode: 'denominations' | 'amount';
  amountCents: number;
  countsByValueCents: Record<number, number>;
}

export const EMPTY_CASH_COUNT: CashCount = {
  mode: 'denominations',
  amountCents: 0,
  countsByValueCents: {},
};

export function summariseCount({ mode, amountCents, countsByValueCents }: CashCount): {
  countedCents: number;
  denominations: { valueCents: DenominationValue; count: number }[];
} {
  if (mode === 'amount') return { countedCents: amountCents, denominations: [] };
  const denominations = DENOMINATION_VALUES_CENTS.map((valueCents) => ({
    valueCents,
    count: countsByValueCents[valueCents] ?? 0,
  })).filter(({ count }) => count > 0);
  return { countedCents: calculateCountedCents(denominations), denominations };
}

/** Negative for a shortage. */
export function calculateDifferenceCents(countedCents: number, expectedCents: number): number {
  return countedCents - expectedCents;
}

export type PeriodClosing = 'monthly_closing' | 'yearly_closing';

function getNextIsoDate(isoDate: string): string {
  return toIsoDate(addDays(toZonedDate(`${isoDate}T00:00:00Z`, 'UTC'), 1), 'UTC');
}

/**
 * The closings that follow the daily closing of `businessDate`. A month or year is closed with its
 * last day, or with the first day close after it.
 */
export function getDuePeriodClosings(
  businessDate: string,
  previousBusinessDate: string | null,
): PeriodClosing[] {
  const firstUnclosedDate = previousBusinessDate
    ? getNextIsoDate(previousBusinessDate)
    : businessDate;
  const nextDate = getNextIsoDate(businessDate);
  const closings: PeriodClosing[] = [];
  if (nextDate.slice(0, 7) > firstUnclosedDate.slice(0, 7)) closings.push('monthly_closing');
  if (nextDate.slice(0, 4) > firstUnclosedDate.slice(0, 4)) closings.push('yearly_closing');
  return closings;
}
