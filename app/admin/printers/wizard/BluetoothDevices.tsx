import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { useLayout } from '@/hooks/use-layout';
import type { BluetoothDevice } from '@/services/transport/bluetooth';
import { spacing } from '@/theme/layout';
import { describeRemedy } from '../printer-text';
import type { BluetoothScan } from './use-bluetooth-scan';

function classifySignal(rssi: number): 'strong' | 'medium' | 'weak' {
  if (rssi >= -60) return 'strong';
  return rssi >= -80 ? 'medium' : 'weak';
}

function ScanState({ scan: { fault, isScanning } }: { scan: BluetoothScan }): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const stateKey = isScanning ? 'searching' : 'noDevices';
  // On a small screen the large icon would push the remedy behind the buttons.
  if (fault && isNarrow)
    return (
      <Banner
        icon="bluetooth"
        title={t(`printing.faults.${fault}`)}
        message={describeRemedy(t, fault)}
      />
    );

  return (
    <Card>
      <EmptyState
        icon="bluetooth"
        tone={isScanning ? 'primary' : 'warning'}
        title={fault ? t(`printing.faults.${fault}`) : t(`printing.wizard.connection.${stateKey}`)}
        message={
          fault ? describeRemedy(t, fault) : t(`printing.wizard.connection.${stateKey}Message`)
        }
        style={styles.state}
      >
        {isScanning && <Spinner />}
      </EmptyState>
    </Card>
  );
}

interface BluetoothDevicesProps {
  scan: BluetoothScan;
  onSelect: (device: BluetoothDevice) => void;
}

export function BluetoothDevices({ scan, onSelect }: BluetoothDevicesProps): ReactElement {
  const { t } = useTranslation();
  if (scan.fault || scan.devices.length === 0) return <ScanState scan={scan} />;
  return (
    <>
      <SectionLabel>{t('printing.wizard.connection.devices')}</SectionLabel>
      <ListGroup>
        {scan.devices.map((device) => (
          <ListRow
            key={device.id}
            hasChevron
            icon="bluetooth"
            title={device.name}
            caption={
              device.rssi === null
                ? undefined
                : t(`printing.wizard.connection.signals.${classifySignal(device.rssi)}`)
            }
            onPress={() => onSelect(device)}
          />
        ))}
      </ListGroup>
      {scan.isScanning && (
        <View style={styles.progress}>
          <Spinner />
          <Text variant="caption" color="muted">
            {t('printing.wizard.connection.searchingMore')}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  state: { paddingVertical: spacing.md },
  progress: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', gap: spacing.sm },
});
