import { MAX_TEXT_LENGTH } from '@/domain/limits';
import type { PlanSeat, PreparedPlan } from './prepared-plan';
import type { PlanRow } from './seat-plan';

/** The wording for plans that bring none. As in the shop, `%s` stands for the number. */
export interface SeatWording {
  row: string;
  seat: string;
}

const SEPARATOR = ' · ';

/** Some plans repeat the row in the seat number, as in "12-6". */
export function getShortSeatNumber({ number, row }: PlanSeat): string {
  const prefix = `${row.number}-`;
  return (number.startsWith(prefix) && number.slice(prefix.length)) || number;
}

/** Names the zone only if the plan has seats in several, because row numbers repeat across zones. */
export function formatRowLabel(plan: PreparedPlan, row: PlanRow, wording: SeatWording): string {
  const hasSeveralZones = plan.rows[0]?.zoneIndex !== plan.rows.at(-1)?.zoneIndex;
  const zoneName = hasSeveralZones ? plan.zoneNames[row.zoneIndex] : '';
  const rowName = (row.rowLabel ?? wording.row).split('%s').join(row.number);
  return zoneName ? zoneName + SEPARATOR + rowName : rowName;
}

export function formatSeatName(seat: PlanSeat, wording: SeatWording): string {
  return (seat.row.seatLabel ?? wording.seat).split('%s').join(getShortSeatNumber(seat));
}

/** Such as "Stalls · Row D · Seat 11". */
export function formatSeatLabel(plan: PreparedPlan, seat: PlanSeat, wording: SeatWording): string {
  const label = formatRowLabel(plan, seat.row, wording) + SEPARATOR + formatSeatName(seat, wording);
  return label.slice(-MAX_TEXT_LENGTH);
}

/** Shortens the labels of seats in one row to "Row D · Seat 6, 7". Null for several rows. */
export function summariseSeatLabels(labels: readonly string[]): string | null {
  const prefixes = new Set(labels.map((label) => label.slice(0, label.lastIndexOf(' ') + 1)));
  const [prefix] = prefixes;
  if (prefixes.size !== 1 || !prefix?.includes(SEPARATOR)) return null;
  return prefix + labels.map((label) => label.slice(prefix.length)).join(', ');
}
