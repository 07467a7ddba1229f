import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { useLayout } from '@/hooks/use-layout';
import { spacing } from '@/theme/layout';
import type { PersonaliseValues } from './personalise-form';

export interface HolderSection {
  title: string;
  caption: string;
  requiresName: boolean;
}

interface HolderCardProps extends HolderSection {
  control: Control<PersonaliseValues>;
  index: number;
  isLast: boolean;
  onSubmitName: () => void;
  onSubmitEmail: () => void;
}

export function HolderCard({
  title,
  caption,
  requiresName,
  control,
  index,
  isLast,
  onSubmitName,
  onSubmitEmail,
}: HolderCardProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  // Autofill is off: it would offer the cashier's own details, and keep the buyer's on the device.
  const sharedProps = {
    control,
    autoComplete: 'off',
    autoCorrect: false,
    submitBehavior: 'submit',
    style: isTablet && styles.rowField,
  } as const;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="bodyStrong">
            {title}
          </Text>
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        </View>
        {requiresName && (
          <StatusPill
            label={t('seats.personalise.nameRequired')}
            tone="primary"
            icon="person-outline"
          />
        )}
      </View>
      <View style={[styles.fields, isTablet && styles.fieldRow]}>
        <FormTextField
          {...sharedProps}
          name={`holders.${index}.name`}
          label={t(requiresName ? 'seats.personalise.name' : 'seats.personalise.optionalName')}
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={onSubmitName}
        />
        <FormTextField
          {...sharedProps}
          name={`holders.${index}.email`}
          label={t('seats.personalise.email')}
          inputMode="email"
          autoCapitalize="none"
          returnKeyType={isLast ? 'done' : 'next'}
          onSubmitEditing={onSubmitEmail}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  fields: { gap: spacing.md },
  fieldRow: { flexDirection: 'row' },
  rowField: { flex: 1 },
  titles: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
