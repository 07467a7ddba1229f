/** A camera reports a code in every frame. It counts again only after it was out of view this long. */
const OUT_OF_VIEW_MS = 3000;

export interface RepeatFilter {
  /** Returns whether this sighting is a new scan. While `isPaused`, a new code stays new. */
  acceptCode(code: string, nowMs: number, isPaused: boolean): boolean;
}

export function createRepeatFilter(): RepeatFilter {
  const lastSeenMsByCode = new Map<string, number>();
  return {
    acceptCode(code, nowMs, isPaused) {
      for (const [seenCode, lastSeenMs] of lastSeenMsByCode) {
        if (nowMs - lastSeenMs >= OUT_OF_VIEW_MS) lastSeenMsByCode.delete(seenCode);
      }
      const isRepeated = lastSeenMsByCode.has(code);
      if (isRepeated || !isPaused) lastSeenMsByCode.set(code, nowMs);
      return !isRepeated && !isPaused;
    },
  };
}
