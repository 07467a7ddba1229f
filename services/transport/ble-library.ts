/** The part of react-native-ble-plx that the app uses. Its classes satisfy these types. */

interface Subscription {
  remove(): void;
}

export interface BleCharacteristic {
  uuid: string;
  /** Base64. */
  value: string | null;
  isWritableWithResponse: boolean;
  writeWithResponse(base64Value: string): Promise<unknown>;
  writeWithoutResponse(base64Value: string): Promise<unknown>;
  monitor(
    listener: (error: Error | null, characteristic: BleCharacteristic | null) => void,
  ): Subscription;
}

export interface BleService {
  uuid: string;
  characteristics(): Promise<BleCharacteristic[]>;
}

export interface BleDevice {
  id: string;
  name: string | null;
  localName: string | null;
  rssi: number | null;
  mtu: number;
  discoverAllServicesAndCharacteristics(): Promise<BleDevice>;
  services(): Promise<BleService[]>;
  onDisconnected(listener: () => void): Subscription;
  cancelConnection(): Promise<unknown>;
}

export interface BleManager {
  /** The states are Unknown, Resetting, Unsupported, Unauthorized, PoweredOff and PoweredOn. */
  onStateChange(listener: (state: string) => void, emitCurrentState: boolean): Subscription;
  startDeviceScan(
    serviceUuids: null,
    options: null,
    listener: (error: Error | null, device: BleDevice | null) => void,
  ): Promise<void>;
  stopDeviceScan(): Promise<void>;
  connectToDevice(
    deviceId: string,
    options: { requestMTU: number; timeout: number },
  ): Promise<BleDevice>;
}
