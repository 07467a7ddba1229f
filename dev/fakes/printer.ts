import {
  createVirtualPrinter,
  type PrinterControls,
  type VirtualPrinterOptions,
} from '@/dev/simulators/printer/virtual-printer';
import { createReceiveBuffer } from '@/services/transport/receive-buffer';
import { type Transport, TransportError } from '@/services/transport/transport';

export interface FakePrinter extends PrinterControls {
  /** Serves as `ConnectTcp` for any address, or as a fake Bluetooth device's `connect`. */
  connect(): Promise<Transport>;
}

/** A printer in memory, behind the real driver. */
export function createFakePrinter(options?: VirtualPrinterOptions): FakePrinter {
  const { receive, ...controls } = createVirtualPrinter(options);

  async function connect(): Promise<Transport> {
    const isOffline = (): boolean => controls.getFault() === 'offline';
    if (isOffline()) throw new TransportError('unreachable', 'The printer is offline');
    const received = createReceiveBuffer();
    const isOpen = (): boolean => received.isOpen() && !isOffline();
    return {
      read: received.read,
      close: received.end,
      isOpen,
      async write(bytes) {
        if (!isOpen()) throw new TransportError('connection_lost', 'The connection is closed');
        receive(bytes, received.push);
      },
    };
  }

  return { ...controls, connect };
}
