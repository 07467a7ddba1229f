import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import { radii } from '@/theme/layout';

interface StepIndicatorProps {
  /** The current step, starting at 1. */
  step: number;
  stepCount: number;
}

export function StepIndicator({ step, stepCount }: StepIndicatorProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.stepOf', { step, stepCount })}
      style={styles.steps}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[styles.step, { backgroundColor: index < step ? colors.primary : colors.border }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: 6 },
  step: { flex: 1, height: 5, borderRadius: radii.pill },
});
