import type { Bluetooth, BluetoothDevice } from '@/services/transport/bluetooth';
import {
  type Transport,
  TransportError,
  type TransportFault,
} from '@/services/transport/transport';

export interface FakeBluetoothDevice extends BluetoothDevice {
  /** Absent for a device that is no printer. */
  connect?: () => Promise<Transport>;
}

export interface FakeBluetoothOptions {
  devices?: FakeBluetoothDevice[];
  /** Every call fails with it. */
  fault?: TransportFault | null;
}

export function createFakeBluetooth({ devices = [], fault }: FakeBluetoothOptions = {}): Bluetooth {
  function requireAvailable(): void {
    if (fault) throw new TransportError(fault, `Bluetooth is unavailable: ${fault}`);
  }

  return {
    async scan(onDevice, signal) {
      requireAvailable();
      devices.forEach(({ id, name, rssi }) => onDevice({ id, name, rssi }));
      if (signal.aborted) return;
      await new Promise((resolve) => signal.addEventListener('abort', resolve));
    },
    async connect(deviceId) {
      requireAvailable();
      const device = devices.find(({ id }) => id === deviceId);
      if (device?.connect) return device.connect();
      throw new TransportError(
        device ? 'incompatible_device' : 'unreachable',
        `deviceId ${deviceId} is no printer in range`,
      );
    },
  };
}
