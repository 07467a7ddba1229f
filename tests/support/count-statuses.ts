/** Waits for API `calls` and counts them by HTTP status. */
export async function countStatuses(calls: Promise<unknown>[]): Promise<Record<number, number>> {
  const counts: Record<number, number> = {};
  for (const result of await Promise.allSettled(calls)) {
    const status = result.status === 'fulfilled' ? 200 : result.reason.status;
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}
