/** The lines of a day report that the screen and the printout share. */
import type { Translator } from '@/locales';
import type { DayReport } from './api/day-close';
import { calculateExpectedCents } from './cash-book';

export interface AmountRow {
  label: string;
  amountCents: number;
}

export interface TakingsGroup {
  title: string;
  rows: { key: string; label: string; totalCents: number; ticketCount: number }[];
}

export function listTakingsGroups(report: DayReport, t: Translator): TakingsGroup[] {
  const toRows = (takings: DayReport['takingsByEvent']): TakingsGroup['rows'] =>
    takings.map(({ id, name, ...sums }) => ({ ...sums, key: id, label: name }));
  const paymentRows = report.takingsByPaymentType.map(({ paymentType, ...sums }) => ({
    ...sums,
    key: paymentType,
    label: t(`cashBook.paymentTypes.${paymentType}`),
  }));
  return [
    { title: t('cashBook.report.byPayment'), rows: paymentRows },
    { title: t('cashBook.report.byEvent'), rows: toRows(report.takingsByEvent) },
    { title: t('cashBook.report.byCashier'), rows: toRows(report.takingsByCashier) },
  ].filter(({ rows }) => rows.length > 0);
}

/** From the float to the expected cash, which is the last row. */
export function listCashRows({ cashTotals }: DayReport, t: Translator): AmountRow[] {
  const types = ['float', 'sale', 'refund', 'cash_in', 'cash_out'] as const;
  return [
    ...types.map((type) => ({
      label: t(`cashBook.totals.${type}`),
      amountCents: cashTotals[type],
    })),
    { label: t('cashBook.close.expected'), amountCents: calculateExpectedCents(cashTotals) },
  ];
}

export function listReceiptCounts(report: DayReport, t: Translator): [string, number][] {
  return [
    [t('cashBook.report.sales'), report.saleCount],
    [t('cashBook.report.reversals'), report.reversalCount],
    [t('cashBook.report.aborts'), report.abortCount],
    [t('cashBook.report.unsigned'), report.unsignedCount],
  ];
}

const HOUR_MS = 3_600_000;
const MIN_HOUR_COUNT = 8;
const MAX_HOUR_COUNT = 24;

/** Consecutive hours up to the last one with takings, including those without any. */
export function listHourlyTakings(
  takingsByHour: DayReport['takingsByHour'],
): { startsAt: number; totalCents: number }[] {
  const centsByHour = new Map(
    takingsByHour.map(({ startsAt, totalCents }) => [Date.parse(startsAt), totalCents]),
  );
  if (centsByHour.size === 0) return [];
  const lastHour = Math.max(...centsByHour.keys());
  const spanHourCount = (lastHour - Math.min(...centsByHour.keys())) / HOUR_MS + 1;
  const hourCount = Math.min(MAX_HOUR_COUNT, Math.max(MIN_HOUR_COUNT, spanHourCount));
  return Array.from({ length: hourCount }, (_, index) => {
    const startsAt = lastHour - (hourCount - 1 - index) * HOUR_MS;
    return { startsAt, totalCents: centsByHour.get(startsAt) ?? 0 };
  });
}
