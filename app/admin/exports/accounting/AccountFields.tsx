import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '@/components/FormTextField';
import { SectionLabel } from '@/components/SectionLabel';
import { useLayout } from '@/hooks/use-layout';
import { spacing } from '@/theme/layout';
import type { SettingsValues } from './settings-form';

interface AccountFieldsProps {
  control: Control<SettingsValues>;
  name: 'accounts' | 'cashAccounts';
  title: string;
  accounts: { label: string; defaultAccount: number }[];
}

export function AccountFields({
  control,
  name,
  title,
  accounts,
}: AccountFieldsProps): ReactElement {
  const { isTablet } = useLayout();
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <View style={styles.grid}>
        {accounts.map(({ label, defaultAccount }, index) => (
          <View key={label} style={isTablet ? styles.halfCell : styles.fullCell}>
            <FormTextField
              control={control}
              name={`${name}.${index}`}
              label={label}
              placeholder={String(defaultAccount)}
              keyboardType="number-pad"
            />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
  },
  fullCell: { width: '100%' },
  halfCell: { width: '49%' },
});
