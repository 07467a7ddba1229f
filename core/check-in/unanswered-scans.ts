import type { Scan } from '@/domain/api/check-in';

/** After this time the guest may be inside, and the same code may be a copy of the ticket. */
const RETRY_WINDOW_MS = 60_000;

/** A ticket whose result was never shown must not come back as "already scanned" on a retry. */
export interface UnansweredScans {
  /** Returns `scan` with the id of a recent unanswered scan of its code, if there is one. */
  reuseId(scan: Scan, nowMs: number): Scan;
  markSent(scan: Scan, nowMs: number): void;
  markAnswered(scan: Scan): void;
}

export function createUnansweredScans(): UnansweredScans {
  const sentScansByCode = new Map<string, { id: string; sentAtMs: number }>();
  return {
    reuseId(scan, nowMs) {
      const sentScan = sentScansByCode.get(scan.code);
      const isRetry = sentScan !== undefined && nowMs - sentScan.sentAtMs < RETRY_WINDOW_MS;
      return isRetry ? { ...scan, id: sentScan.id } : scan;
    },
    markSent: ({ code, id }, nowMs) => void sentScansByCode.set(code, { id, sentAtMs: nowMs }),
    markAnswered: ({ code }) => void sentScansByCode.delete(code),
  };
}
