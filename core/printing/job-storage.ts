/** Each print job has its own storage key, because one large value fails on Android. */
import { readByPrefix } from '@/core/stored-values';
import type { AppThunk } from '@/core/thunk';
import { isPendingJob, type PrintJob } from './print-job';
import { oldestFinishedJobsRemoved, printJobsChanged } from './slice';

const KEY_PREFIX = 'print-job:';

/** Enough to recognise every job of the largest order as finished. */
const MAX_FINISHED_JOB_COUNT = 600;

/** Changes the state at once, and resolves when the change is stored. */
export function saveJobs(jobs: PrintJob[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    if (jobs.length === 0) return;
    dispatch(printJobsChanged(jobs));
    await storage.multiSet(jobs.map((job) => [KEY_PREFIX + job.id, JSON.stringify(job)]));
  };
}

export function pruneFinishedJobs(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const oldestJobs = getState().printing.finishedJobs.slice(0, -MAX_FINISHED_JOB_COUNT);
    if (oldestJobs.length === 0) return;
    dispatch(oldestFinishedJobsRemoved(oldestJobs.length));
    await storage.multiRemove(oldestJobs.map(({ id }) => KEY_PREFIX + id));
  };
}

/** A job that was being sent when the app ended may have printed, so it waits for Retry. */
function markInterrupted(job: PrintJob): PrintJob {
  return isPendingJob(job) && job.state === 'sent'
    ? { ...job, fault: job.fault ?? 'interrupted' }
    : job;
}

export function restoreJobs(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    const items = await readByPrefix<PrintJob>(storage, KEY_PREFIX);
    const jobs = items.flatMap(({ value }) => value ?? []);
    dispatch(printJobsChanged(jobs.map(markInterrupted)));
  };
}
