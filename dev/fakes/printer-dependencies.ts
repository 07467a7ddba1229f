import debounce from 'lodash.debounce';
import {
  createPrinterDependencies,
  type PrinterDependencies,
} from '@/services/printer/dependencies';
import type {
  ConnectTcp,
  TcpAddress,
  Transport,
  TransportFault,
} from '@/services/transport/transport';
import { createFakeBluetooth } from './bluetooth';

export interface DevPrinterOptions {
  /** The simulator that the fake Bluetooth printer prints on. Without it a scan finds nothing. */
  bluetoothPrinterAddress?: TcpAddress;
  bluetoothFault?: TransportFault | null;
}

// Longer than the driver's interval between status queries.
const IDLE_TIMEOUT_MS = 700;

/** The driver keeps a Bluetooth link open, which would block the simulator for its LAN printer. */
function closeWhenIdle(transport: Transport): Transport {
  const scheduleClose = debounce(transport.close, IDLE_TIMEOUT_MS);
  return {
    ...transport,
    write(bytes) {
      scheduleClose();
      return transport.write(bytes);
    },
  };
}

/** The real printer driver over `connectTcp` and a fake Bluetooth radio. */
export function createDevPrinterDependencies(
  connectTcp: ConnectTcp,
  { bluetoothPrinterAddress: address, bluetoothFault }: DevPrinterOptions = {},
): PrinterDependencies {
  const devices = address && [
    {
      id: '00:01:90:5E:21:7A',
      name: 'TM-P80II',
      rssi: -48,
      connect: () => connectTcp(address).then(closeWhenIdle),
    },
    { id: '5C:F3:70:9B:04:D2', name: 'Foyer speaker', rssi: -81 },
  ];
  return createPrinterDependencies(
    connectTcp,
    createFakeBluetooth({ devices, fault: bluetoothFault }),
  );
}
