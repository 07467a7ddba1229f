const RETRY_INTERVAL_MS = 20_000;
const LONG_OUTAGE_MS = 10 * 60_000;
/** Each attempt counts towards the cashbox's fair-use limit of 10,000 receipts a month. */
const IDLE_RETRY_INTERVAL_MS = 5 * 60_000;

export interface ZeroReceiptSchedule {
  now: Date;
  outageStartedAt: Date;
  /** The register's latest zero receipt, which may be from before this outage. */
  lastAttemptAt: Date | undefined;
  hasWaitingRecords: boolean;
}

/** Whether to try to end a TSE failure now. */
export function isZeroReceiptDue(schedule: ZeroReceiptSchedule): boolean {
  const { now, outageStartedAt, lastAttemptAt, hasWaitingRecords } = schedule;
  const outageMs = now.getTime() - outageStartedAt.getTime();
  const sinceAttemptMs = Math.min(outageMs, now.getTime() - (lastAttemptAt?.getTime() ?? 0));
  const isIdle = outageMs > LONG_OUTAGE_MS && !hasWaitingRecords;
  return sinceAttemptMs >= (isIdle ? IDLE_RETRY_INTERVAL_MS : RETRY_INTERVAL_MS);
}
