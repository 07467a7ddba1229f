import { createSelector } from '@reduxjs/toolkit';
import { selectRegister } from '@/core/session/selectors';
import type { RootState } from '@/core/thunk';
import type { PrinterConfig, PrinterKind } from '@/domain/api/printers';
import {
  matchesFilter,
  type PendingPrintJob,
  type PrintFault,
  type PrintGroup,
  type PrintJobFilter,
} from './print-job';
import type { DrawerResult, PrinterHealth } from './slice';

const NO_PRINTERS: PrinterConfig[] = [];

function selectRegisterId(state: RootState): string | undefined {
  return selectRegister(state)?.id;
}

function selectLoadedPrinters(state: RootState): PrinterConfig[] | undefined {
  const registerId = selectRegisterId(state);
  return registerId ? state.printing.printersByRegisterId[registerId] : undefined;
}

export function selectHasLoadedPrinters(state: RootState): boolean {
  return selectLoadedPrinters(state) !== undefined;
}

export function selectPrinters(state: RootState): PrinterConfig[] {
  return selectLoadedPrinters(state) ?? NO_PRINTERS;
}

export function selectDefaultPrinter(state: RootState, kind: PrinterKind): PrinterConfig | null {
  return selectPrinters(state).find(({ defaultKinds }) => defaultKinds.includes(kind)) ?? null;
}

export function selectDrawerPrinter(state: RootState): PrinterConfig | null {
  const receiptPrinter = selectDefaultPrinter(state, 'receipt');
  if (receiptPrinter?.hasDrawer) return receiptPrinter;
  return selectPrinters(state).find(({ hasDrawer }) => hasDrawer) ?? null;
}

/** Null until the printer has been contacted. */
export function selectPrinterHealth(state: RootState, printerId: string): PrinterHealth | null {
  return state.printing.healthByPrinterId[printerId] ?? null;
}

export function selectIsPaperLow(state: RootState): boolean {
  return selectPrinters(state).some(({ id }) => selectPrinterHealth(state, id) === 'paper_low');
}

/** The unprinted jobs of the active register, oldest first. */
export const selectPendingJobs = createSelector(
  [(state: RootState) => state.printing.pendingJobs, selectRegisterId],
  (jobs, registerId): PendingPrintJob[] => jobs.filter((job) => job.registerId === registerId),
);

/** Returns a new array on each call. */
export function selectFailedJobs(state: RootState, filter: PrintJobFilter): PendingPrintJob[] {
  return selectPendingJobs(state).filter((job) => job.fault !== null && matchesFilter(job, filter));
}

export function selectFailedJobCount(state: RootState): number {
  return selectFailedJobs(state, {}).length;
}

/** The order's "print pending" flag. */
export function selectIsPrintPending(state: RootState, groupId: string): boolean {
  return selectFailedJobs(state, { groupId }).length > 0;
}

export interface PrintProgress {
  /** `none`: no such job was enqueued, or all were discarded. */
  status: 'none' | 'printing' | 'printed' | 'failed';
  printedCount: number;
  pendingCount: number;
  /** Set if `status` is `failed`. */
  fault: PrintFault | null;
}

/** `selectPrintProgress(state, groupId, kind)` */
export const selectPrintProgress = createSelector(
  [
    selectPendingJobs,
    (state: RootState) => state.printing.finishedJobs,
    (_state: RootState, groupId: string) => groupId,
    (_state: RootState, _groupId: string, kind: PrinterKind) => kind,
  ],
  (allPendingJobs, finishedJobs, groupId, kind): PrintProgress => {
    const pendingJobs = allPendingJobs.filter((job) => matchesFilter(job, { groupId, kind }));
    const printedCount = finishedJobs.filter(
      (job) => job.state !== 'discarded' && matchesFilter(job, { groupId, kind }),
    ).length;
    const fault = pendingJobs.find((job) => job.fault !== null)?.fault ?? null;
    const progress = { printedCount, pendingCount: pendingJobs.length, fault };
    if (fault) return { ...progress, status: 'failed' };
    if (pendingJobs.length > 0) return { ...progress, status: 'printing' };
    return { ...progress, status: printedCount > 0 ? 'printed' : 'none' };
  },
);

/** Null unless the drawer was last asked to open for `groupId`. */
export function selectDrawerResult(state: RootState, groupId: string): DrawerResult | null {
  const attempt = state.printing.lastDrawerAttempt;
  return attempt?.groupId === groupId ? attempt.result : null;
}

export interface PendingPrintGroup extends PrintGroup {
  createdAt: string;
  jobs: PendingPrintJob[];
}

/** Newest first. */
export const selectPendingGroups = createSelector([selectPendingJobs], (jobs) => {
  const groupsById = new Map<string, PendingPrintGroup>();
  for (const job of jobs) {
    const { groupId, label, createdAt } = job;
    const group = groupsById.get(groupId) ?? { groupId, label, createdAt, jobs: [] };
    group.jobs.push(job);
    groupsById.set(groupId, group);
  }
  return [...groupsById.values()].reverse();
});
