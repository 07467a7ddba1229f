import type { ScanOutcome } from './api/check-in';

const MIN_EARLY_ENTRY_MS = 15 * 60_000;
const MAX_EARLY_ENTRY_MS = 2 * 3_600_000;
export const LATE_ENTRY_MS = 15 * 60_000;

/**
 * Entry opens as long before a slot as the slot lasts, within the limits above: 15 minutes for a
 * museum slot, 2 hours for an opera.
 */
export function isSlotAdmitting(startsAt: Date, endsAt: Date, nowMs: number): boolean {
  const durationMs = endsAt.getTime() - startsAt.getTime();
  const earlyEntryMs = Math.min(Math.max(durationMs, MIN_EARLY_ENTRY_MS), MAX_EARLY_ENTRY_MS);
  return nowMs >= startsAt.getTime() - earlyEntryMs && nowMs <= endsAt.getTime() + LATE_ENTRY_MS;
}

/** Whether door staff may admit a ticket with this outcome anyway. */
export function isOverridable(outcome: ScanOutcome): boolean {
  return outcome === 'wrong_slot' || outcome === 'refused';
}
