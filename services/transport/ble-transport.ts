import { fromByteArray, toByteArray } from 'base64-js';
import type { BleCharacteristic, BleDevice } from './ble-library';
import { createReceiveBuffer } from './receive-buffer';
import { type Transport, TransportError } from './transport';

/** The GATT services through which printers accept ESC/POS. */
const PRINTER_PROFILES = [
  // Xprinter, MPT-II and most generic printers.
  {
    service: '000018f0-0000-1000-8000-00805f9b34fb',
    write: '00002af1-0000-1000-8000-00805f9b34fb',
    notify: '00002af0-0000-1000-8000-00805f9b34fb',
  },
  // Epson TM-P.
  {
    service: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
    write: '49535343-8841-43f4-a8d4-ecbe34729bb3',
    notify: '49535343-1e4d-4bd9-ba61-23c647249616',
  },
  // Other generic printers.
  {
    service: 'e7810a71-73ae-499d-8c15-faa9aef0c3f2',
    write: 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
    notify: 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
  },
];

const ATT_HEADER_BYTE_COUNT = 3;
const MIN_CHUNK_BYTE_COUNT = 20;
/** Printers lose data in larger writes, whatever MTU they have agreed to. */
const MAX_CHUNK_BYTE_COUNT = 100;
const UNACKNOWLEDGED_WRITE_DELAY_MS = 20;

export const PREFERRED_MTU = MAX_CHUNK_BYTE_COUNT + ATT_HEADER_BYTE_COUNT;

async function findCharacteristics(
  device: BleDevice,
): Promise<{ writable: BleCharacteristic; notifying?: BleCharacteristic }> {
  const services = await device.services();
  for (const profile of PRINTER_PROFILES) {
    const service = services.find(({ uuid }) => uuid === profile.service);
    const characteristics = (await service?.characteristics()) ?? [];
    const writable = characteristics.find(({ uuid }) => uuid === profile.write);
    const notifying = characteristics.find(({ uuid }) => uuid === profile.notify);
    if (writable) return { writable, notifying };
  }
  throw new TransportError('incompatible_device', `deviceId ${device.id} has no ESC/POS service`);
}

async function writeChunk(characteristic: BleCharacteristic, chunk: Uint8Array): Promise<void> {
  if (characteristic.isWritableWithResponse) {
    await characteristic.writeWithResponse(fromByteArray(chunk));
  } else {
    await characteristic.writeWithoutResponse(fromByteArray(chunk));
    await new Promise((resolve) => setTimeout(resolve, UNACKNOWLEDGED_WRITE_DELAY_MS));
  }
}

export async function disconnectDevice(device: BleDevice): Promise<void> {
  // It rejects if the link is already down, which is the intended state.
  await Promise.allSettled([device.cancelConnection()]);
}

/** Opens a byte stream to `connectedDevice`. A write larger than the MTU would be truncated. */
export async function openBleTransport(connectedDevice: BleDevice): Promise<Transport> {
  const device = await connectedDevice.discoverAllServicesAndCharacteristics();
  const { writable, notifying } = await findCharacteristics(device);
  const chunkByteCount = Math.max(
    MIN_CHUNK_BYTE_COUNT,
    Math.min(device.mtu - ATT_HEADER_BYTE_COUNT, MAX_CHUNK_BYTE_COUNT),
  );
  const received = createReceiveBuffer();
  // A printer whose notifications fail still prints. It then counts as one without feedback.
  const notifications = notifying?.monitor((_error, characteristic) => {
    if (characteristic?.value) received.push(toByteArray(characteristic.value));
  });
  const disconnections = device.onDisconnected(close);

  function close(): void {
    if (!received.isOpen()) return;
    received.end();
    disconnections.remove();
    notifications?.remove();
    void disconnectDevice(device);
  }

  async function write(bytes: Uint8Array): Promise<void> {
    try {
      for (let offset = 0; offset < bytes.length; offset += chunkByteCount) {
        await writeChunk(writable, bytes.subarray(offset, offset + chunkByteCount));
      }
    } catch (error) {
      close();
      throw new TransportError('connection_lost', String(error));
    }
  }

  return { write, read: received.read, isOpen: received.isOpen, close };
}
