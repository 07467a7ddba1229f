import type { BleManager } from './ble-library';
import { disconnectDevice, openBleTransport, PREFERRED_MTU } from './ble-transport';
import type { Bluetooth } from './bluetooth';
import { TransportError, type TransportFault } from './transport';

const BLE_CONNECT_TIMEOUT_MS = 10_000;

const FAULTS_BY_STATE: Record<string, TransportFault> = {
  PoweredOff: 'bluetooth_off',
  Unauthorized: 'bluetooth_permission_denied',
  Unsupported: 'bluetooth_unsupported',
};

/** The state is Unknown at first, and stays so on iOS while its permission dialog is open. */
function waitUntilPoweredOn(manager: BleManager): Promise<void> {
  return new Promise((resolve, reject) => {
    const subscription = manager.onStateChange((state) => {
      const fault = FAULTS_BY_STATE[state];
      if (!fault && state !== 'PoweredOn') return;
      subscription.remove();
      if (fault) reject(new TransportError(fault, `The Bluetooth state is ${state}`));
      else resolve();
    }, true);
  });
}

function toTransportError(error: unknown): TransportError {
  return error instanceof TransportError ? error : new TransportError('unreachable', String(error));
}

/** `createManager` runs on first use, because creating a manager makes iOS ask for permission. */
export function createBleBluetooth(
  createManager: () => BleManager,
  requirePermission: () => Promise<void>,
): Bluetooth {
  let sharedManager: BleManager | undefined;

  async function getReadyManager(): Promise<BleManager> {
    await requirePermission();
    sharedManager ??= createManager();
    await waitUntilPoweredOn(sharedManager);
    return sharedManager;
  }

  return {
    async scan(onDevice, signal) {
      const manager = await getReadyManager();
      if (signal.aborted) return;
      try {
        await new Promise((resolve, reject) => {
          signal.addEventListener('abort', resolve);
          // Many printers do not advertise their service, so the scan has no filter.
          manager
            .startDeviceScan(null, null, (error, device) => {
              const name = device?.localName ?? device?.name;
              if (error) reject(error);
              else if (device && name) onDevice({ id: device.id, name, rssi: device.rssi });
            })
            .catch(reject);
        });
      } catch (error) {
        // Reports the cause if the radio was switched off during the scan.
        await waitUntilPoweredOn(manager);
        throw toTransportError(error);
      } finally {
        await Promise.allSettled([manager.stopDeviceScan()]);
      }
    },
    async connect(deviceId) {
      const manager = await getReadyManager();
      const device = await manager
        .connectToDevice(deviceId, { requestMTU: PREFERRED_MTU, timeout: BLE_CONNECT_TIMEOUT_MS })
        .catch((error: unknown) => Promise.reject(toTransportError(error)));
      try {
        return await openBleTransport(device);
      } catch (error) {
        await disconnectDevice(device);
        throw toTransportError(error);
      }
    },
  };
}
