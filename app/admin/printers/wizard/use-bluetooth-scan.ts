import { useEffect, useState } from 'react';
import { appForegrounded } from '@/core/lifecycle';
import { scanForPrinters } from '@/core/printing/setup';
import { addAppListener } from '@/core/thunk';
import { useAppDispatch } from '@/hooks/use-store';
import type { PrinterFault } from '@/services/printer/printer';
import type { BluetoothDevice } from '@/services/transport/bluetooth';

const SCAN_DURATION_MS = 15_000;

export interface BluetoothScan {
  /** In order of discovery, so that rows do not move under the finger. */
  devices: BluetoothDevice[];
  isScanning: boolean;
  fault: PrinterFault | null;
  restartScan: () => void;
}

export function useBluetoothScan(isEnabled: boolean): BluetoothScan {
  const dispatch = useAppDispatch();
  const [devices, setDevices] = useState<BluetoothDevice[]>([]);
  const [outcome, setOutcome] = useState<{ fault: PrinterFault | null } | null>(null);
  const isScanning = isEnabled && outcome === null;
  const fault = outcome?.fault ?? null;

  useEffect(() => {
    if (!isScanning) return;
    const controller = new AbortController();
    const timer = setTimeout(() => setOutcome({ fault: null }), SCAN_DURATION_MS);
    const addDevice = (device: BluetoothDevice): void =>
      setDevices((known) =>
        known.some(({ id }) => id === device.id) ? known : [...known, device],
      );
    void dispatch(scanForPrinters(addDevice, controller.signal)).then((scanFault) => {
      if (scanFault) setOutcome({ fault: scanFault });
    });
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [dispatch, isScanning]);

  // The user may have allowed or switched on Bluetooth in the system's settings.
  useEffect(() => {
    if (!fault) return;
    return dispatch(
      addAppListener({ actionCreator: appForegrounded, effect: () => setOutcome(null) }),
    );
  }, [dispatch, fault]);

  return { devices, isScanning, fault, restartScan: () => setOutcome(null) };
}
