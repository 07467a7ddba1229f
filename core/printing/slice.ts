import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import type { PrinterConfig } from '@/domain/api/printers';
import type { PrinterFault } from '@/services/printer/printer';
import {
  type FinishedPrintJob,
  isPendingJob,
  type PendingPrintJob,
  type PrintJob,
} from './print-job';

export type PrinterHealth = 'ready' | 'paper_low' | PrinterFault;

export type DrawerResult = 'opened' | 'failed' | 'no_drawer';

export interface PrintingState {
  printersByRegisterId: Record<string, PrinterConfig[]>;
  /** The outcome of the last contact with each printer. */
  healthByPrinterId: Record<string, PrinterHealth>;
  /** Both lists start with the oldest job. */
  pendingJobs: PendingPrintJob[];
  finishedJobs: FinishedPrintJob[];
  nextSequenceNumber: number;
  isQueueRunning: boolean;
  busyPrinterIds: string[];
  /** Groups whose jobs wait for the cashier's answer to a prompt. A restart releases them. */
  heldGroupIds: string[];
  lastDrawerAttempt: { groupId: string; result: DrawerResult } | null;
}

const initialState: PrintingState = {
  printersByRegisterId: {},
  healthByPrinterId: {},
  pendingJobs: [],
  finishedJobs: [],
  nextSequenceNumber: 1,
  isQueueRunning: false,
  busyPrinterIds: [],
  heldGroupIds: [],
  lastDrawerAttempt: null,
};

/** Jobs are not listed: each has its own storage key. */
export const printingPersistedKeys = ['printersByRegisterId'] as const;

function compareJobs(first: PrintJob, second: PrintJob): number {
  return first.sequenceNumber - second.sequenceNumber;
}

export const printingSlice = createSlice({
  name: 'printing',
  initialState,
  reducers: {
    printersLoaded(
      state,
      { payload }: PayloadAction<{ registerId: string; printers: PrinterConfig[] }>,
    ) {
      state.printersByRegisterId[payload.registerId] = payload.printers;
    },
    printerHealthChanged(
      state,
      { payload }: PayloadAction<{ printerId: string; health: PrinterHealth }>,
    ) {
      state.healthByPrinterId[payload.printerId] = payload.health;
    },
    /** Adds jobs or replaces those with the same id. */
    printJobsChanged(state, { payload: jobs }: PayloadAction<PrintJob[]>) {
      const changedIds = new Set(jobs.map(({ id }) => id));
      const finishedJobs = jobs.filter((job): job is FinishedPrintJob => !isPendingJob(job));
      // Reading through the draft would create a proxy for each job.
      state.pendingJobs = current(state.pendingJobs)
        .filter(({ id }) => !changedIds.has(id))
        .concat(jobs.filter(isPendingJob))
        .sort(compareJobs);
      state.finishedJobs.push(...finishedJobs.sort(compareJobs));
      for (const { sequenceNumber } of jobs) {
        state.nextSequenceNumber = Math.max(state.nextSequenceNumber, sequenceNumber + 1);
      }
    },
    oldestFinishedJobsRemoved(state, { payload: jobCount }: PayloadAction<number>) {
      state.finishedJobs.splice(0, jobCount);
    },
    printQueueToggled(state, { payload: isRunning }: PayloadAction<boolean>) {
      state.isQueueRunning = isRunning;
    },
    printerBecameBusy(state, { payload: printerId }: PayloadAction<string>) {
      state.busyPrinterIds.push(printerId);
    },
    printerBecameIdle(state, { payload: printerId }: PayloadAction<string>) {
      state.busyPrinterIds = state.busyPrinterIds.filter((id) => id !== printerId);
    },
    heldGroupsChanged(state, { payload: groupIds }: PayloadAction<string[]>) {
      state.heldGroupIds = groupIds;
    },
    drawerAttempted(state, { payload }: PayloadAction<{ groupId: string; result: DrawerResult }>) {
      state.lastDrawerAttempt = payload;
    },
  },
});

export const {
  printersLoaded,
  printerHealthChanged,
  printJobsChanged,
  oldestFinishedJobsRemoved,
  printQueueToggled,
  printerBecameBusy,
  printerBecameIdle,
  heldGroupsChanged,
  drawerAttempted,
} = printingSlice.actions;
