import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '@/components/FormTextField';
import { spacing } from '@/theme/layout';
import type { CompanyValues } from './company-form';

interface AddressFieldsProps {
  control: Control<CompanyValues>;
  name: 'address' | 'venueAddress';
}

export function AddressFields({ control, name }: AddressFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name={`${name}.street`}
        label={t('accounts.company.street')}
        autoComplete="street-address"
        autoCapitalize="words"
      />
      <View style={styles.row}>
        <FormTextField
          control={control}
          name={`${name}.postalCode`}
          label={t('accounts.company.postalCode')}
          autoComplete="postal-code"
          keyboardType="number-pad"
          style={styles.postalCode}
        />
        <FormTextField
          control={control}
          name={`${name}.city`}
          label={t('accounts.company.city')}
          textContentType="addressCity"
          autoCapitalize="words"
          style={styles.city}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  postalCode: { flex: 2 },
  city: { flex: 3 },
});
