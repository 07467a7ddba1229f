import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { updateListedJob, useGetExportQuery } from '@/core/exports/queries';
import type { ExportJob } from '@/domain/api/exports';
import { useAppDispatch } from '@/hooks/use-store';

const PROGRESS_INTERVAL_MS = 1000;
/** A failed job changes only when the server retries it. */
const FAILURE_INTERVAL_MS = 10_000;

/** Keeps a job of the archive list current until it is done. */
export function useJobPolling({ id, state }: ExportJob): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const skip = state === 'done' || !isFocused;
  const { currentData: polledJob, fulfilledTimeStamp } = useGetExportQuery(id, {
    skip,
    pollingInterval: state === 'failed' ? FAILURE_INTERVAL_MS : PROGRESS_INTERVAL_MS,
  });

  // After every reply, also an unchanged one: a reload of the list can have brought an older state.
  useEffect(() => {
    if (polledJob && !skip) dispatch(updateListedJob(polledJob));
  }, [dispatch, polledJob, fulfilledTimeStamp, skip]);
}
