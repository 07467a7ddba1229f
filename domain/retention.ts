import { toZonedDate } from './dates';

const RETENTION_YEARS = 10;

/** § 147 AO: the period starts at the end of the calendar year. Returns an ISO date. */
export function calculateRetainUntil(createdAt: Date, timeZone: string): string {
  return `${toZonedDate(createdAt, timeZone).getFullYear() + RETENTION_YEARS}-12-31`;
}
