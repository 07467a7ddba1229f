/** The interface of react-native-ble-plx, with one device in range. */
import { fromByteArray, toByteArray } from 'base64-js';
import type { BleCharacteristic, BleDevice, BleManager } from '@/services/transport/ble-library';

export interface FakeBleOptions {
  state?: string;
  mtu?: number;
  /** A 16-bit UUID. The default is that of generic printers. */
  serviceUuid?: string;
  isWritableWithResponse?: boolean;
  onWrite?: (bytes: Uint8Array, notify: (bytes: Uint8Array) => void) => void;
}

export interface FakeBleManager extends BleManager {
  radio: {
    writes: Uint8Array[];
    maxConcurrentWriteCount: number;
    isScanning: boolean;
    isConnected: boolean;
  };
  dropConnection(): void;
}

export const FAKE_BLE_DEVICE_ID = '66:22:B3:0A:4C:11';

const ATT_HEADER_BYTE_COUNT = 3;

function expandUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): { remove(): void } {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function createFakeBleManager({
  state = 'PoweredOn',
  mtu = 23,
  serviceUuid = '18f0',
  isWritableWithResponse = true,
  onWrite,
}: FakeBleOptions = {}): FakeBleManager {
  const radio: FakeBleManager['radio'] = {
    writes: [],
    maxConcurrentWriteCount: 0,
    isScanning: false,
    isConnected: false,
  };
  const monitors = new Set<Parameters<BleCharacteristic['monitor']>[0]>();
  const disconnectListeners = new Set<() => void>();
  let pendingWriteCount = 0;

  function notify(bytes: Uint8Array): void {
    const characteristic = { ...createCharacteristic('2af0'), value: fromByteArray(bytes) };
    monitors.forEach((listener) => listener(null, characteristic));
  }

  async function write(base64Value: string): Promise<void> {
    radio.maxConcurrentWriteCount = Math.max(radio.maxConcurrentWriteCount, ++pendingWriteCount);
    await new Promise((resolve) => setTimeout(resolve));
    pendingWriteCount--;
    if (!radio.isConnected) throw new Error(`Device ${FAKE_BLE_DEVICE_ID} is not connected`);
    // What exceeds the MTU is lost without an error.
    const bytes = toByteArray(base64Value).slice(0, mtu - ATT_HEADER_BYTE_COUNT);
    radio.writes.push(bytes);
    onWrite?.(bytes, notify);
  }

  function createCharacteristic(shortUuid: string): BleCharacteristic {
    const refuseWrite = (): Promise<never> => Promise.reject(new Error('Write is not permitted'));
    return {
      uuid: expandUuid(shortUuid),
      value: null,
      isWritableWithResponse,
      writeWithResponse: isWritableWithResponse ? write : refuseWrite,
      writeWithoutResponse: write,
      monitor: (listener) => addListener(monitors, listener),
    };
  }

  function dropConnection(): void {
    radio.isConnected = false;
    disconnectListeners.forEach((listener) => listener());
  }

  const service = {
    uuid: expandUuid(serviceUuid),
    characteristics: async () => ['2af0', '2af1'].map(createCharacteristic),
  };
  const device: BleDevice = {
    id: FAKE_BLE_DEVICE_ID,
    name: 'MPT-II',
    localName: null,
    rssi: -52,
    mtu,
    discoverAllServicesAndCharacteristics: async () => device,
    services: async () => [service],
    onDisconnected: (listener) => addListener(disconnectListeners, listener),
    cancelConnection: async () => dropConnection(),
  };

  return {
    radio,
    dropConnection,
    onStateChange(listener) {
      const timers = ['Unknown', state].map((newState) => setTimeout(() => listener(newState)));
      return { remove: () => timers.forEach(clearTimeout) };
    },
    async startDeviceScan(_serviceUuids, _options, listener) {
      radio.isScanning = true;
      listener(null, { ...device, id: '7A:1F:00:00:00:01', name: null });
      listener(null, device);
    },
    async stopDeviceScan() {
      radio.isScanning = false;
    },
    async connectToDevice(deviceId) {
      if (deviceId !== device.id) throw new Error(`Device ${deviceId} connection failed`);
      radio.isConnected = true;
      return device;
    },
  };
}
