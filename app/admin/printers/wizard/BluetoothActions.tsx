import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '@/components/Button';
import { isFixableInSettings } from '../printer-text';
import type { BluetoothScan } from './use-bluetooth-scan';

interface BluetoothActionsProps {
  scan: BluetoothScan;
  onUseLan: () => void;
}

export function BluetoothActions({ scan, onUseLan }: BluetoothActionsProps): ReactElement {
  const { t } = useTranslation();
  const needsSettings = scan.fault !== null && isFixableInSettings(scan.fault);
  const canRestart = !scan.isScanning && !needsSettings && scan.fault !== 'bluetooth_unsupported';
  return (
    <>
      <Button variant="outline" label={t('printing.wizard.connection.useLan')} onPress={onUseLan} />
      {needsSettings && (
        <Button label={t('printing.openSettings')} onPress={() => void Linking.openSettings()} />
      )}
      {canRestart && (
        <Button label={t('printing.wizard.connection.searchAgain')} onPress={scan.restartScan} />
      )}
    </>
  );
}
