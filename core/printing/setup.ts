/** What the printer wizard does with a printer that is not saved yet. */
import type { PrinterDraft } from '@/core/navigation/printer-routes';
import { selectRegister } from '@/core/session/selectors';
import type { AppThunk } from '@/core/thunk';
import type { PrinterFeedback, PrinterKind } from '@/domain/api/printers';
import { buildTestPageDocument } from '@/domain/documents/test-page';
import {
  getPrinterFault,
  type PrinterFault,
  type PrinterProfile,
} from '@/services/printer/printer';
import type { BluetoothDevice } from '@/services/transport/bluetooth';
import { selectDefaultPrinter } from './selectors';

export type TestPrintResult =
  { status: 'sent'; feedback: PrinterFeedback } | { status: 'failed'; fault: PrinterFault };

/** A receipt printer also takes the tickets, until the register has a printer for them. */
export function createPrinterDraft(kind: PrinterKind): AppThunk<PrinterDraft> {
  return (_dispatch, getState, { createUuid }) => {
    const takesTickets = kind === 'receipt' && !selectDefaultPrinter(getState(), 'ticket');
    return {
      id: createUuid(),
      name: '',
      kind,
      columnCount: 48,
      feedback: 'none',
      hasDrawer: kind === 'receipt',
      defaultKinds: takesTickets ? [kind, 'ticket'] : [kind],
    };
  };
}

/** Resolves when `signal` aborts, or earlier with the fault that ended the scan. */
export function scanForPrinters(
  onDevice: (device: BluetoothDevice) => void,
  signal: AbortSignal,
): AppThunk<Promise<PrinterFault | null>> {
  return (_dispatch, _getState, { scanBluetooth }) =>
    scanBluetooth(onDevice, signal).then(() => null, getPrinterFault);
}

export function printTestPage(profile: PrinterProfile): AppThunk<Promise<TestPrintResult>> {
  return async (_dispatch, getState, { getPrinter, language }) => {
    const registerName = selectRegister(getState())?.name ?? '';
    const { columnCount } = profile;
    try {
      const document = buildTestPageDocument({ language, registerName, columnCount });
      return { status: 'sent', feedback: await getPrinter(profile).printTestPage(document) };
    } catch (error) {
      return { status: 'failed', fault: getPrinterFault(error) };
    }
  };
}
