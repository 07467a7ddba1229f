import type { DayCloseBlocker } from '@/domain/api/day-close';
import type { Database } from '../database/schema';
import { countOpenWork } from '../fiscal/status';

/** A `failed` record blocks only through its outage, which a signed zero receipt ends. */
export async function listDayCloseBlockers(
  database: Database,
  registerId: string,
  unsyncedCount = 0,
): Promise<DayCloseBlocker[]> {
  const { pendingCount, refusedCount, openOutageKinds } = await countOpenWork(database, registerId);
  const blockers: DayCloseBlocker[] = [
    { kind: 'unsynced', count: unsyncedCount },
    { kind: 'outage', count: openOutageKinds.length },
    { kind: 'pending', count: pendingCount },
    { kind: 'refused', count: refusedCount },
  ];
  return blockers.filter(({ count }) => count > 0);
}
