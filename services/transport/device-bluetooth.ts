import { BleManager } from 'react-native-ble-plx';
import { requireBluetoothPermission } from './android-permissions';
import { createBleBluetooth } from './ble-bluetooth';
import type { Bluetooth } from './bluetooth';

export function createDeviceBluetooth(): Bluetooth {
  return createBleBluetooth(() => new BleManager(), requireBluetoothPermission);
}
