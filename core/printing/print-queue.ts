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
import { selectFailedJobs } from './selectors';
import { heldGroupsChanged, printJobsChanged } from './slice';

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

/** Drops the matching pending jobs of every register on this device, with their documents. */
export function discardJobsWhere(
  predicate: (job: PendingPrintJob) => boolean,
): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const jobs = getState().printing.pendingJobs.filter(predicate);
    return dispatch(saveJobs(jobs.map((job) => finishJob(job, 'discarded'))));
  };
}

/** Drops pending jobs of the active register. */
export function discardPrintJobs(filter: PrintJobFilter): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const registerId = selectRegister(getState())?.id;
    return dispatch(
      discardJobsWhere((job) => job.registerId === registerId && matchesFilter(job, filter)),
    );
  };
}

/** For a register that has left this device, whose unprinted tickets can hold buyer data. */
export function discardRegisterJobs(registerId: string): AppThunk<Promise<void>> {
  return discardJobsWhere((job) => job.registerId === registerId);
}

/** Keeps the jobs of `groupIds` stored but unprinted until the returned function is called. */
export function holdPrintJobs(groupIds: string[]): AppThunk<() => void> {
  return (dispatch) => {
    dispatch(heldGroupsChanged(groupIds));
    return () => {
      dispatch(heldGroupsChanged([]));
      void dispatch(runPrintQueue());
    };
  };
}
