import type { Bluetooth } from '@/services/transport/bluetooth';
import type { ConnectTcp } from '@/services/transport/transport';
import { createEscPosPrinters } from './escpos-printer';
import type { GetPrinter } from './printer';

export interface PrinterDependencies {
  getPrinter: GetPrinter;
  scanBluetooth: Bluetooth['scan'];
}

/** The ESC/POS driver over the given transports. */
export function createPrinterDependencies(
  connectTcp: ConnectTcp,
  bluetooth: Bluetooth,
): PrinterDependencies {
  return { getPrinter: createEscPosPrinters(connectTcp, bluetooth), scanBluetooth: bluetooth.scan };
}
