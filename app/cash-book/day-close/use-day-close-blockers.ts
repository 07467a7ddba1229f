import { selectDeviceBlockers } from '@/core/cash-book/day-close-blockers';
import { useListDayCloseBlockersQuery } from '@/core/cash-book/queries';
import { selectIsOnline } from '@/core/connection/selectors';
import type { DayCloseBlocker } from '@/domain/api/day-close';
import { useAppSelector } from '@/hooks/use-store';

const POLL_INTERVAL_MS = 3000;

export type ShownBlocker = DayCloseBlocker | { kind: 'offline'; count: 1 };

/** The current blockers of the device and the server. The list empties as they are resolved. */
export function useDayCloseBlockers(): ShownBlocker[] {
  const isOnline = useAppSelector(selectIsOnline);
  const deviceBlockers = useAppSelector(selectDeviceBlockers);
  const { currentData } = useListDayCloseBlockersQuery(undefined, {
    skip: !isOnline,
    pollingInterval: POLL_INTERVAL_MS,
  });
  if (!isOnline) return [{ kind: 'offline', count: 1 }, ...deviceBlockers];
  return [...deviceBlockers, ...(currentData?.blockers ?? [])];
}
