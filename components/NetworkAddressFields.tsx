import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { NetworkAddressForm } from '@/hooks/use-network-address-form';
import { FormTextField } from './FormTextField';

interface NetworkAddressFieldsProps {
  form: NetworkAddressForm;
  hostHint: string;
  portHint: string;
}

export function NetworkAddressFields({
  form: { control, submit },
  hostHint,
  portHint,
}: NetworkAddressFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="host"
        label={t('printing.address.host')}
        hint={hostHint}
        placeholder="192.168.1.50"
        // Both keyboards have the dot and the colon, and letters for a host name.
        keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'url'}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <FormTextField
        control={control}
        name="port"
        label={t('printing.address.port')}
        hint={portHint}
        keyboardType="number-pad"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
    </>
  );
}
