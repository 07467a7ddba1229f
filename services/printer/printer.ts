import type { PrinterFeedback, PrinterSettings } from '@/domain/api/printers';
import type { PrintDocument } from '@/domain/documents/blocks';
import { TransportError, type TransportFault } from '@/services/transport/transport';

export type PrinterFault =
  | TransportFault
  | 'no_response'
  | 'cover_open'
  | 'paper_out'
  /** The printer reports another error, such as a jammed cutter. */
  | 'device_error'
  | 'internal_error';

export class PrinterError extends Error {
  readonly fault: PrinterFault;

  constructor(fault: PrinterFault, message: string) {
    super(message);
    this.name = 'PrinterError';
    this.fault = fault;
  }
}

export function getPrinterFault(error: unknown): PrinterFault {
  return error instanceof PrinterError || error instanceof TransportError
    ? error.fault
    : 'internal_error';
}

export interface PrinterStatus {
  isPaperLow: boolean;
}

/** One physical printer. Pass what a method rejects with to `getPrinterFault`. */
export interface Printer {
  /** Rejects unless the printer is ready to print. */
  checkStatus(): Promise<PrinterStatus>;
  /**
   * Checks the status, writes `document` if `beforeWrite` resolves to true and, if the printer's
   * feedback is `confirmation`, waits until it has printed.
   */
  print(document: PrintDocument, beforeWrite: () => Promise<boolean>): Promise<PrinterStatus>;
  /** Prints `document` whatever feedback was configured, and returns the feedback that it got. */
  printTestPage(document: PrintDocument): Promise<PrinterFeedback>;
  /** Does not wait for documents that are queued or printing. */
  openDrawer(): Promise<void>;
}

export type PrinterProfile = Pick<PrinterSettings, 'connection' | 'columnCount' | 'feedback'>;

/** Printers with the same connection share one queue. */
export type GetPrinter = (profile: PrinterProfile) => Printer;
