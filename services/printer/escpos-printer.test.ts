import { createFakeBluetooth } from '@/dev/fakes/bluetooth';
import { type PrinterSimulator, startPrinterSimulator } from '@/dev/simulators/printer';
import { connectNodeTcp } from '@/dev/transport/node-tcp';
import type { PrinterFeedback } from '@/domain/api/printers';
import type { PrintDocument } from '@/domain/documents/blocks';
import { waitUntil } from '@/tests/support/wait-until';
import { createEscPosPrinters } from './escpos-printer';
import type { Printer } from './printer';

let simulator: PrinterSimulator;

/** Each call has its own connections, as another register has. */
function createPrinter(feedback: PrinterFeedback = 'confirmation'): Printer {
  const connection = { type: 'lan', host: simulator.host, port: simulator.port } as const;
  const getPrinter = createEscPosPrinters(connectNodeTcp, createFakeBluetooth());
  return getPrinter({ connection, columnCount: 48, feedback });
}

function buildDocument(text: string): PrintDocument {
  return [{ type: 'text', text }];
}

function printText(printer: Printer, text: string): Promise<unknown> {
  return printer.print(buildDocument(text), async () => true);
}

function listPrintedTexts(): string[] {
  return simulator.getPrintouts().map(({ text }) => text);
}

afterEach(() => simulator.stop());

describe('a printer that confirms jobs', () => {
  beforeEach(async () => {
    simulator = await startPrinterSimulator();
  });

  it('has printed concurrent documents in order when they resolve', async () => {
    const printer = createPrinter();

    await Promise.all(['first', 'second', 'third'].map((text) => printText(printer, text)));

    expect(listPrintedTexts()).toEqual(['first', 'second', 'third']);
  });

  it('is shared by two registers', async () => {
    await Promise.all([printText(createPrinter(), 'R1'), printText(createPrinter(), 'R2')]);

    expect(listPrintedTexts().sort()).toEqual(['R1', 'R2']);
  });

  it.each([
    ['offline', 'unreachable'],
    ['cover_open', 'cover_open'],
    ['paper_out', 'paper_out'],
    ['silent', 'no_response'],
  ] as const)('rejects before writing while it is %s', async (simulatedFault, fault) => {
    await simulator.setFault(simulatedFault);
    const beforeWrite = jest.fn();

    await expect(createPrinter().print(buildDocument('a'), beforeWrite)).rejects.toMatchObject({
      fault,
    });
    expect(beforeWrite).not.toHaveBeenCalled();
  });

  it('rejects when the paper runs out in the middle of a document', async () => {
    simulator.runOutOfPaperAfter(0);

    await expect(printText(createPrinter(), 'a')).rejects.toMatchObject({ fault: 'paper_out' });
  });

  it('prints again after it was offline', async () => {
    const printer = createPrinter();
    await simulator.setFault('offline');
    await Promise.allSettled([printText(printer, 'lost')]);
    await simulator.setFault(null);

    await printText(printer, 'printed');

    expect(listPrintedTexts()).toEqual(['printed']);
  });

  it('reports low paper and still prints', async () => {
    await simulator.setFault('paper_low');

    await expect(printText(createPrinter(), 'a')).resolves.toEqual({ isPaperLow: true });
  });

  it('opens the drawer ahead of queued documents', async () => {
    const printer = createPrinter();

    await Promise.all([printText(printer, 'a'), printText(printer, 'b'), printer.openDrawer()]);

    expect(simulator.getEvents().map(({ type }) => type)).toEqual([
      'drawer_pulse',
      'printout',
      'printout',
    ]);
  });

  it('opens the drawer without paper', async () => {
    await simulator.setFault('paper_out');

    await createPrinter().openDrawer();

    await expect(waitUntil(() => simulator.getDrawerPulses().length)).resolves.toBe(1);
  });

  it('is detected by the test page', async () => {
    const feedback = await createPrinter('none').printTestPage(buildDocument('test'));

    expect(feedback).toBe('confirmation');
  });
});

describe('a printer that answers nothing', () => {
  beforeEach(async () => {
    simulator = await startPrinterSimulator({ feedback: 'none' });
  });

  it('is detected by the test page', async () => {
    await expect(createPrinter().printTestPage(buildDocument('test'))).resolves.toBe('none');
  });

  it('prints without a status', async () => {
    await printText(createPrinter('none'), 'a');

    await expect(waitUntil(() => listPrintedTexts()[0])).resolves.toBe('a');
  });

  it('opens the drawer', async () => {
    await createPrinter('none').openDrawer();

    await expect(waitUntil(() => simulator.getDrawerPulses().length)).resolves.toBe(1);
  });
});
