import type { Transport } from './transport';

export interface BluetoothDevice {
  /** A MAC address on Android, a UUID that is valid on this device only on iOS. */
  id: string;
  name: string;
  /** Signal strength in dBm. */
  rssi: number | null;
}

/** Bluetooth LE. The first call asks for permission; failures reject with a `TransportError`. */
export interface Bluetooth {
  /** Reports named devices nearby, some repeatedly, and resolves when `signal` aborts. */
  scan(onDevice: (device: BluetoothDevice) => void, signal: AbortSignal): Promise<void>;
  connect(deviceId: string): Promise<Transport>;
}
