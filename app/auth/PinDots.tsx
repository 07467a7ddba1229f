import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_PIN_LENGTH } from '@/domain/pin';
import { useTheme } from '@/hooks/use-theme';
import { radii, spacing } from '@/theme/layout';

export function PinDots({ digitCount }: { digitCount: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const filledStyle = { backgroundColor: colors.primary, borderColor: colors.primary };
  return (
    <View
      accessible
      role="img"
      aria-label={t('accounts.pin.digitCount', { count: digitCount })}
      style={styles.dots}
    >
      {Array.from({ length: Math.max(MIN_PIN_LENGTH, digitCount) }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < digitCount ? filledStyle : { borderColor: colors.muted }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.lg },
  dot: { width: 15, height: 15, borderWidth: 1.5, borderRadius: radii.pill },
});
