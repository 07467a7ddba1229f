import { getServerTimestamp } from '@/core/connection/server-time';
import { selectRegister } from '@/core/session/selectors';
import type { AppThunk } from '@/core/thunk';
import { saveJobs } from './job-storage';
import {
  finishJob,
  matchesFilter,
  type NewPrintJob,
  type PendingPrintJob,
  type PrintGroup,
  type PrintJobFilter,
} from './print-job';
import { runPrintQueue } from './run-queue';
import { selectFailedJobs, selectPendingJobs } from './selectors';
import { printJobsChanged } from './slice';

/**
 * Resolves when the jobs are stored, without waiting for a printer. Ignores a job whose id is
 * pending or among the recently finished.
 */
export function enqueuePrintJobs(group: PrintGroup, jobs: NewPrintJob[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const register = selectRegister(getState());
    if (!register) throw new Error(`Cannot print groupId ${group.groupId} without a register`);
    const { pendingJobs, finishedJobs, nextSequenceNumber } = getState().printing;
    const knownIds = new Set([...pendingJobs, ...finishedJobs].map(({ id }) => id));
    const createdAt = dispatch(getServerTimestamp());
    const newJobs = jobs
      .filter(({ id }) => !knownIds.has(id))
      .map((job, index): PendingPrintJob => ({
        ...job,
        ...group,
        registerId: register.id,
        sequenceNumber: nextSequenceNumber + index,
        createdAt,
        state: 'not_sent',
        fault: null,
      }));
    const saved = dispatch(saveJobs(newJobs));
    // Connecting overlaps with the write. No job is sent before its own "sent" state is stored.
    void dispatch(runPrintQueue());
    await saved;
  };
}

/** Sends failed jobs again. Confirmed jobs are finished, and the drawer pulse is no job. */
export function retryPrintJobs(filter: PrintJobFilter = {}): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const jobs = selectFailedJobs(getState(), filter).map((job) => ({ ...job, fault: null }));
    // Retry changes only the state. If the app ends first, the stored jobs still wait for Retry.
    dispatch(printJobsChanged(jobs));
    return dispatch(runPrintQueue());
  };
}

/** Drops pending jobs with their documents. */
export function discardPrintJobs(filter: PrintJobFilter): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const jobs = selectPendingJobs(getState()).filter((job) => matchesFilter(job, filter));
    return dispatch(saveJobs(jobs.map((job) => finishJob(job, 'discarded'))));
  };
}

/** For a register that has left this device, whose unprinted tickets can hold buyer data. */
export function discardRegisterJobs(registerId: string): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const jobs = getState().printing.pendingJobs.filter((job) => job.registerId === registerId);
    return dispatch(saveJobs(jobs.map((job) => finishJob(job, 'discarded'))));
  };
}
