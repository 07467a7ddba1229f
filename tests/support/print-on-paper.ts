import { createFakePrinter } from '@/dev/fakes/printer';
import type { Printout } from '@/dev/simulators/printer/printout';
import type { PrinterColumnCount } from '@/domain/api/printers';
import type { PrintDocument } from '@/domain/documents/blocks';
import { renderEscPos } from '@/services/printer/escpos-renderer';

export interface Paper extends Printout {
  /** The lines of `text`, with each run of spaces reduced to one. */
  lines: string[];
  /** What the bytes caused: one printout, unless some text acted as a command. */
  eventTypes: string[];
}

/** Renders `document` to ESC/POS and returns what a printer makes of the bytes. */
export async function printOnPaper(
  document: PrintDocument,
  columnCount: PrinterColumnCount = 48,
): Promise<Paper> {
  const printer = createFakePrinter({ columnCount });
  await (await printer.connect()).write(renderEscPos(document, columnCount));
  const [printout] = printer.getPrintouts();
  return {
    ...printout,
    lines: printout.text.split('\n').map((line) => line.trim().replace(/ +/g, ' ')),
    eventTypes: printer.getEvents().map(({ type }) => type),
  };
}
