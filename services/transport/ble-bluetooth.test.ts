import {
  createFakeBleManager,
  FAKE_BLE_DEVICE_ID,
  type FakeBleOptions,
} from '@/dev/fakes/ble-manager';
import { SIGNED_RESULT, RECEIPT_INPUT } from '@/dev/fakes/documents';
import { createVirtualPrinter } from '@/dev/simulators/printer/virtual-printer';
import { buildReceiptDocument } from '@/domain/documents/receipt';
import { renderEscPos } from '@/services/printer/escpos-renderer';
import { createEscPosSession } from '@/services/printer/escpos-session';
import { createBleBluetooth } from './ble-bluetooth';
import { TransportError } from './transport';

const THOUSAND_BYTES = Uint8Array.from({ length: 1000 }, (_, index) => index);

async function grantPermission(): Promise<void> {}

function createBluetooth(options?: FakeBleOptions) {
  const manager = createFakeBleManager(options);
  return { manager, bluetooth: createBleBluetooth(() => manager, grantPermission) };
}

async function connectPrinter(options?: FakeBleOptions) {
  const { manager, bluetooth } = createBluetooth(options);
  return { manager, transport: await bluetooth.connect(FAKE_BLE_DEVICE_ID) };
}

describe('availability', () => {
  it('creates no manager before the first use', () => {
    const createManager = jest.fn();

    createBleBluetooth(createManager, grantPermission);

    expect(createManager).not.toHaveBeenCalled();
  });

  it('rejects when Android denies the permission', async () => {
    const denial = new TransportError('bluetooth_permission_denied', 'Denied');
    const bluetooth = createBleBluetooth(createFakeBleManager, () => Promise.reject(denial));

    await expect(bluetooth.connect(FAKE_BLE_DEVICE_ID)).rejects.toBe(denial);
  });

  it.each([
    ['PoweredOff', 'bluetooth_off'],
    ['Unauthorized', 'bluetooth_permission_denied'],
    ['Unsupported', 'bluetooth_unsupported'],
  ])('rejects a scan in the state %s', async (state, fault) => {
    const { bluetooth } = createBluetooth({ state });

    const scan = bluetooth.scan(jest.fn(), new AbortController().signal);

    await expect(scan).rejects.toMatchObject({ fault });
  });
});

describe('scan', () => {
  it('reports named devices only', async () => {
    const controller = new AbortController();
    const onDevice = jest.fn(() => controller.abort());

    await createBluetooth().bluetooth.scan(onDevice, controller.signal);

    expect(onDevice.mock.calls).toEqual([[{ id: FAKE_BLE_DEVICE_ID, name: 'MPT-II', rssi: -52 }]]);
  });

  it('stops the radio when it is aborted', async () => {
    const { manager, bluetooth } = createBluetooth();
    const controller = new AbortController();

    await bluetooth.scan(() => controller.abort(), controller.signal);

    expect(manager.radio.isScanning).toBe(false);
  });
});

describe('connect', () => {
  it('rejects a device that is out of range', async () => {
    const connection = createBluetooth().bluetooth.connect('00:00:00:00:00:00');

    await expect(connection).rejects.toMatchObject({ fault: 'unreachable' });
  });

  it('disconnects from a device without an ESC/POS service', async () => {
    const { manager, bluetooth } = createBluetooth({ serviceUuid: 'ae30' });

    await expect(bluetooth.connect(FAKE_BLE_DEVICE_ID)).rejects.toMatchObject({
      fault: 'incompatible_device',
    });
    expect(manager.radio.isConnected).toBe(false);
  });
});

describe('transport', () => {
  it('sends 1,000 bytes at MTU 23 as 50 sequential writes of 20 bytes', async () => {
    const { manager, transport } = await connectPrinter({ mtu: 23 });

    await transport.write(THOUSAND_BYTES);

    const { writes, maxConcurrentWriteCount } = manager.radio;
    expect(writes.map(({ length }) => length)).toEqual(Array(50).fill(20));
    expect(writes.flatMap((bytes) => [...bytes])).toEqual([...THOUSAND_BYTES]);
    expect(maxConcurrentWriteCount).toBe(1);
  });

  it('writes at most 100 bytes at a larger MTU', async () => {
    const { manager, transport } = await connectPrinter({ mtu: 512 });

    await transport.write(THOUSAND_BYTES);

    expect(manager.radio.writes.map(({ length }) => length)).toEqual(Array(10).fill(100));
  });

  it('writes without response to a printer that accepts nothing else', async () => {
    const { manager, transport } = await connectPrinter({ isWritableWithResponse: false });

    await transport.write(THOUSAND_BYTES.slice(0, 30));

    expect(manager.radio.writes.map(({ length }) => length)).toEqual([20, 10]);
  });

  it('rejects a write when the link drops', async () => {
    const { manager, transport } = await connectPrinter();

    const write = transport.write(THOUSAND_BYTES);
    manager.dropConnection();

    await expect(write).rejects.toMatchObject({ fault: 'connection_lost' });
  });

  it('carries a whole receipt and its confirmation', async () => {
    const printer = createVirtualPrinter();
    const { transport } = await connectPrinter({ onWrite: printer.receive });
    const bytes = renderEscPos(buildReceiptDocument(RECEIPT_INPUT), 48);

    const isConfirmed = await createEscPosSession(transport).writeAndConfirm(bytes, 5000);

    expect(isConfirmed).toBe(true);
    expect(printer.getPrintouts()).toMatchObject([{ qrCodes: [SIGNED_RESULT.qrPayload] }]);
  });
});
