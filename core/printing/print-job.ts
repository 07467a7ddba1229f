import type { PrinterKind } from '@/domain/api/printers';
import type { PrintDocument } from '@/domain/documents/blocks';
import type { PrinterFault } from '@/services/printer/printer';

export type PrintFault =
  | PrinterFault
  /** The register has no default printer for the job's kind. */
  | 'no_printer'
  /** The app ended while the job was being printed. */
  | 'interrupted';

export interface NewPrintJob {
  /** Derive it from what is printed, such as the ticket's id, so that a repetition is ignored. */
  id: string;
  /** Which of the register's default printers prints it. */
  kind: PrinterKind;
  document: PrintDocument;
}

/** The documents of one order, reprint, cash movement or day close. */
export interface PrintGroup {
  groupId: string;
  /** Names the group in the print queue, such as "R1-004182". Never buyer data. */
  label: string;
}

interface PrintJobIdentity {
  id: string;
  groupId: string;
  kind: PrinterKind;
  sequenceNumber: number;
}

export interface PendingPrintJob extends PrintJobIdentity, PrintGroup {
  state: 'not_sent' | 'sent';
  registerId: string;
  createdAt: string;
  document: PrintDocument;
  /** A job with a fault waits for the cashier's Retry. */
  fault: PrintFault | null;
}

/** Keeps no document, and so no buyer data. */
export interface FinishedPrintJob extends PrintJobIdentity {
  /** `delivered`: sent in full to a printer that cannot confirm. */
  state: 'confirmed' | 'delivered' | 'discarded';
}

export type PrintJob = PendingPrintJob | FinishedPrintJob;

export function isPendingJob(job: PrintJob): job is PendingPrintJob {
  return job.state === 'not_sent' || job.state === 'sent';
}

/** A printer keeps what it has received, and prints it after a paper change. */
export function mayHavePrinted({ state, fault }: PendingPrintJob): boolean {
  return state === 'sent' && fault !== null;
}

export function finishJob(
  { id, groupId, kind, sequenceNumber }: PendingPrintJob,
  state: FinishedPrintJob['state'],
): FinishedPrintJob {
  return { id, groupId, kind, sequenceNumber, state };
}

/** Matches the jobs that have every given value; `{}` matches all. */
export type PrintJobFilter = Partial<Pick<PrintJobIdentity, 'id' | 'groupId' | 'kind'>>;

export function matchesFilter(job: PrintJob, { id, groupId, kind }: PrintJobFilter): boolean {
  return (
    (id === undefined || job.id === id) &&
    (groupId === undefined || job.groupId === groupId) &&
    (kind === undefined || job.kind === kind)
  );
}
