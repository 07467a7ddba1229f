import { type Permission, PermissionsAndroid, Platform } from 'react-native';
import { TransportError, type TransportFault } from './transport';

const ANDROID_12_API_LEVEL = 31;
const ANDROID_17_API_LEVEL = 37;

// React Native 0.86 has no constant for it yet.
const ACCESS_LOCAL_NETWORK = 'android.permission.ACCESS_LOCAL_NETWORK' as Permission;

async function requirePermissions(permissions: Permission[], fault: TransportFault): Promise<void> {
  const results = await PermissionsAndroid.requestMultiple(permissions);
  const denied = permissions.filter((permission) => results[permission] !== 'granted');
  if (denied.length > 0) throw new TransportError(fault, `Denied: ${denied.join(', ')}`);
}

/** iOS asks by itself when the Bluetooth manager is created. */
export async function requireBluetoothPermission(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  await requirePermissions(
    Platform.Version >= ANDROID_12_API_LEVEL
      ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
      : [ACCESS_FINE_LOCATION],
    'bluetooth_permission_denied',
  );
}

/** iOS asks by itself on the first connection, and does not report a denial. */
export async function requireLocalNetworkPermission(): Promise<void> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_17_API_LEVEL) return;
  await requirePermissions([ACCESS_LOCAL_NETWORK], 'network_permission_denied');
}
