/** A printer without its interface: the TCP simulator and the in-memory fakes both wrap it. */
import type { PrinterFeedback } from '@/domain/api/printers';
import { readCommand } from './commands';
import { createPrintEngine } from './print-engine';
import {
  createPrintout,
  type DrawerPulse,
  type PrintedItem,
  type PrinterEvent,
  type Printout,
} from './printout';

/** `offline` refuses connections. `silent` accepts them, and neither prints nor answers. */
export const PRINTER_FAULTS = [
  'offline',
  'cover_open',
  'paper_out',
  'paper_low',
  'silent',
] as const;

export type SimulatedFault = (typeof PRINTER_FAULTS)[number];

export interface VirtualPrinterOptions {
  columnCount?: number;
  /** Cheap printers do not confirm jobs, and some answer nothing. */
  feedback?: PrinterFeedback;
}

export interface PrinterControls {
  /** Printouts and drawer pulses, oldest first. */
  getEvents(): PrinterEvent[];
  getPrintouts(): Printout[];
  getDrawerPulses(): DrawerPulse[];
  /** Returns the function that unsubscribes. */
  subscribe(listener: (event: PrinterEvent) => void): () => void;
  /** Forgets all events and any buffered data. */
  clear(): void;
  getFault(): SimulatedFault | null;
  /** Clearing a fault prints the data that was buffered, as a real printer does. */
  setFault(fault: SimulatedFault | null): Promise<void>;
  /** Runs out of paper after the first line of the document that follows `printoutCount` more. */
  runOutOfPaperAfter(printoutCount: number): void;
}

export interface VirtualPrinter extends PrinterControls {
  receive(bytes: Uint8Array, reply: (bytes: Uint8Array) => void): void;
}

/** The bits that a fault sets in the replies to DLE EOT 1, 2, 3 and 4. */
const STATUS_BITS: Partial<Record<SimulatedFault, number[]>> = {
  cover_open: [0x08, 0x04, 0, 0],
  paper_out: [0x08, 0x20, 0, 0x6c],
  paper_low: [0, 0, 0, 0x0c],
};
const IDLE_STATUS = 0x12;
const LONGEST_REAL_TIME_COMMAND = 5;

function getPreciseTime(): number {
  return performance.timeOrigin + performance.now();
}

export function createVirtualPrinter({
  columnCount = 48,
  feedback = 'confirmation',
}: VirtualPrinterOptions = {}): VirtualPrinter {
  const listeners = new Set<(event: PrinterEvent) => void>();
  let events: PrinterEvent[] = [];
  let fault: SimulatedFault | null = null;
  let buffer: number[] = [];
  const recentBytes: number[] = [];
  let items: PrintedItem[] = [];
  let firstItemAt = 0;
  let remainingPrintoutCount = Infinity;
  let sendReply: ((bytes: Uint8Array) => void) | undefined;

  function emitEvent(event: PrinterEvent): void {
    events.push(event);
    listeners.forEach((listener) => listener(event));
  }

  const pulseDrawer = (): void => emitEvent({ type: 'drawer_pulse', receivedAt: getPreciseTime() });

  const executeCommand = createPrintEngine(columnCount, {
    onItem(item) {
      // The encoder feeds one line after a cut. That top margin starts no document.
      if (items.length === 0 && item.type === 'line' && item.segments.length === 0) return;
      if (items.push(item) === 1) firstItemAt = getPreciseTime();
      if (remainingPrintoutCount > 0) return;
      remainingPrintoutCount = Infinity;
      fault = 'paper_out';
    },
    onCut() {
      const printout = createPrintout(items, columnCount, firstItemAt);
      items = [];
      remainingPrintoutCount--;
      emitEvent(printout);
    },
    onDrawerPulse: pulseDrawer,
    onConfirmationRequest(idBytes) {
      if (feedback === 'confirmation') sendReply?.(Uint8Array.of(0x37, 0x22, ...idBytes, 0));
    },
  });

  function printBuffer(): void {
    let offset = 0;
    while (fault === null || fault === 'paper_low') {
      const command = readCommand(buffer, offset);
      if (!command) break;
      offset += command.byteCount;
      executeCommand(command);
    }
    buffer = buffer.slice(offset);
  }

  /** Real-time commands act on arrival, also in the middle of another command's data. */
  function detectRealTimeCommand(byte: number): void {
    if (recentBytes.push(byte) > LONGEST_REAL_TIME_COMMAND) recentBytes.shift();
    if (recentBytes.at(-3) === 0x10 && recentBytes.at(-2) === 0x04 && byte >= 1 && byte <= 4) {
      const faultBits = (fault && STATUS_BITS[fault]?.[byte - 1]) ?? 0;
      sendReply?.(Uint8Array.of(IDLE_STATUS | faultBits));
    }
    if (recentBytes.at(-5) === 0x10 && recentBytes.at(-4) === 0x14 && recentBytes.at(-3) === 1) {
      pulseDrawer();
    }
  }

  return {
    receive(bytes, reply) {
      if (fault === 'silent') return;
      sendReply = reply;
      if (feedback !== 'none') bytes.forEach(detectRealTimeCommand);
      buffer = [...buffer, ...bytes];
      printBuffer();
    },
    getEvents: () => [...events],
    getPrintouts: () => events.filter((event) => event.type === 'printout'),
    getDrawerPulses: () => events.filter((event) => event.type === 'drawer_pulse'),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    clear() {
      events = [];
      buffer = [];
      items = [];
    },
    getFault: () => fault,
    async setFault(newFault) {
      fault = newFault;
      printBuffer();
    },
    runOutOfPaperAfter(printoutCount) {
      remainingPrintoutCount = printoutCount;
    },
  };
}
