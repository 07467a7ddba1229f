import { createAction } from '@reduxjs/toolkit';
import type { AppThunk, RootState } from '@/core/thunk';
import type { PrinterConfig } from '@/domain/api/printers';
import { getPrinterFault } from '@/services/printer/printer';
import { pruneFinishedJobs, saveJobs } from './job-storage';
import { finishJob, type PendingPrintJob, type PrintFault } from './print-job';
import { selectDefaultPrinter, selectPendingJobs, selectPrinters } from './selectors';
import { printerBecameBusy, printerBecameIdle, printerHealthChanged } from './slice';

/** These jobs have just failed and wait for Retry. */
export const printJobsFailed = createAction<{ jobs: PendingPrintJob[]; fault: PrintFault }>(
  'printing/jobsFailed',
);

/** The printable jobs that go to `printerId`, or to no printer if it is undefined. */
function selectWaitingJobs(state: RootState, printerId: string | undefined): PendingPrintJob[] {
  return selectPendingJobs(state).filter(
    ({ fault, kind, groupId }) =>
      fault === null &&
      !state.printing.heldGroupIds.includes(groupId) &&
      selectDefaultPrinter(state, kind)?.id === printerId,
  );
}

function failJobs(jobs: PendingPrintJob[], fault: PrintFault): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (jobs.length === 0) return;
    const saved = dispatch(saveJobs(jobs.map((job) => ({ ...job, fault }))));
    dispatch(printJobsFailed({ jobs, fault }));
    await saved;
  };
}

function printJob(job: PendingPrintJob, printer: PrinterConfig): AppThunk<Promise<void>> {
  return async (dispatch, getState, { getPrinter }) => {
    const isDiscarded = (): boolean =>
      !getState().printing.pendingJobs.some(({ id }) => id === job.id);
    const { isPaperLow } = await getPrinter(printer).print(job.document, async () => {
      if (isDiscarded()) return false;
      await dispatch(saveJobs([{ ...job, state: 'sent' }]));
      return true;
    });
    dispatch(
      printerHealthChanged({ printerId: printer.id, health: isPaperLow ? 'paper_low' : 'ready' }),
    );
    if (isDiscarded()) return;
    const state = printer.feedback === 'confirmation' ? 'confirmed' : 'delivered';
    await dispatch(saveJobs([finishJob(job, state)]));
  };
}

function drainPrinterQueue(printerId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(printerBecameBusy(printerId));
    try {
      while (getState().printing.isQueueRunning) {
        const [job] = selectWaitingJobs(getState(), printerId);
        const printer = selectPrinters(getState()).find(({ id }) => id === printerId);
        if (!job || !printer) break;
        await dispatch(printJob(job, printer));
      }
    } catch (error) {
      const fault = getPrinterFault(error);
      dispatch(printerHealthChanged({ printerId, health: fault }));
      // The jobs behind the failed one would each run into the same fault or timeout.
      return dispatch(failJobs(selectWaitingJobs(getState(), printerId), fault));
    } finally {
      dispatch(printerBecameIdle(printerId));
    }
  };
}

/** Prints the waiting jobs: one at a time on each printer, and the printers in parallel. */
export function runPrintQueue(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    if (!state.printing.isQueueRunning) return;
    const printers = selectPrinters(state).filter(
      ({ id }) =>
        !state.printing.busyPrinterIds.includes(id) && selectWaitingJobs(state, id).length > 0,
    );
    try {
      await Promise.all([
        dispatch(failJobs(selectWaitingJobs(state, undefined), 'no_printer')),
        ...printers.map(({ id }) => dispatch(drainPrinterQueue(id))),
      ]);
      await dispatch(pruneFinishedJobs());
    } catch (error) {
      // The state is correct. After a restart, a job whose fault was not stored is tried again.
      console.warn('Cannot store the print queue', error);
    }
  };
}
