import type { ReactElement } from 'react';
import type { Control, UseFormSetFocus } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '@/components/FormTextField';
import { spacing } from '@/theme/layout';
import type { CompanyValues } from './company-form';

interface AddressFieldsProps {
  control: Control<CompanyValues>;
  name: 'address' | 'venueAddress';
  setFocus: UseFormSetFocus<CompanyValues>;
  /** Moves on from the last field. */
  onNext?: () => void;
}

export function AddressFields({
  control,
  name,
  setFocus,
  onNext,
}: AddressFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name={`${name}.street`}
        label={t('accounts.company.street')}
        autoComplete="street-address"
        onNext={() => setFocus(`${name}.postalCode`)}
        autoCapitalize="words"
      />
      <View style={styles.row}>
        <FormTextField
          control={control}
          name={`${name}.postalCode`}
          label={t('accounts.company.postalCode')}
          autoComplete="postal-code"
          onNext={() => setFocus(`${name}.city`)}
          keyboardType="number-pad"
          style={styles.postalCode}
        />
        <FormTextField
          control={control}
          name={`${name}.city`}
          label={t('accounts.company.city')}
          textContentType="addressCity"
          onNext={onNext}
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
