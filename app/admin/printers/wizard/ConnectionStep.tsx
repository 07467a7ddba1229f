import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { DiscardGuard } from '@/components/DiscardGuard';
import { NetworkAddressFields } from '@/components/NetworkAddressFields';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { WizardStepProps } from '@/core/navigation/printer-routes';
import { DEFAULT_PRINTER_PORT, type PrinterConnection } from '@/domain/api/printers';
import { useNetworkAddressForm } from '@/hooks/use-network-address-form';
import { BluetoothActions } from './BluetoothActions';
import { BluetoothDevices } from './BluetoothDevices';
import { StepLayout } from './StepLayout';
import { useBluetoothScan } from './use-bluetooth-scan';

export function ConnectionStep({
  navigation,
  route,
}: WizardStepProps<'ConnectionStep'>): ReactElement {
  const { printer } = route.params;
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  // LAN comes first, so that only those who choose Bluetooth are asked for its permission.
  const [type, setType] = useState(printer.connection?.type ?? 'lan');
  const scan = useBluetoothScan(isFocused && type === 'bluetooth');

  function continueWith(connection: PrinterConnection, suggestedName: string): void {
    const name = printer.name || suggestedName;
    navigation.navigate('TestStep', { printer: { ...printer, connection, name } });
  }

  const addressForm = useNetworkAddressForm(
    printer.connection?.type === 'lan'
      ? printer.connection
      : { host: '', port: DEFAULT_PRINTER_PORT },
    (address) => continueWith({ type: 'lan', ...address }, t(`printing.kinds.${printer.kind}`)),
  );

  const { isDirty } = useFormState({ control: addressForm.control });

  return (
    <StepLayout
      name="connection"
      printer={printer}
      footer={
        type === 'lan' ? (
          <Button label={t('common.continue')} onPress={addressForm.submit} />
        ) : (
          <BluetoothActions scan={scan} onUseLan={() => setType('lan')} />
        )
      }
    >
      <SegmentedControl
        value={type}
        onChange={setType}
        options={[
          { value: 'bluetooth', icon: 'bluetooth', label: t('printing.connections.bluetooth') },
          { value: 'lan', icon: 'git-network-outline', label: t('printing.connections.lan') },
        ]}
      />
      {type === 'lan' ? (
        <NetworkAddressFields
          form={addressForm}
          hostHint={t('printing.wizard.connection.hostHint')}
          portHint={t('printing.wizard.connection.portHint')}
        />
      ) : (
        <BluetoothDevices
          scan={scan}
          onSelect={({ id, name }) => continueWith({ type: 'bluetooth', deviceId: id }, name)}
        />
      )}
      <DiscardGuard isDirty={isDirty && isFocused && type === 'lan'} />
    </StepLayout>
  );
}
