import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/hooks/use-format';
import { useTheme } from '@/hooks/use-theme';
import { radii } from '@/theme/layout';
import { Text } from './Text';

export function DateBadge({ dayMs }: { dayMs: number }): ReactElement {
  const { tones } = useTheme();
  const { formatDate } = useFormat();
  return (
    <View style={[styles.badge, { backgroundColor: tones.primary.tint }]}>
      <Text variant="label" color="primary" maxFontSizeMultiplier={1.2} style={styles.month}>
        {formatDate(dayMs, 'month')}
      </Text>
      <Text variant="price" color="primary" maxFontSizeMultiplier={1.2} style={styles.day}>
        {formatDate(dayMs, 'day')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 48,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  month: { fontSize: 11, lineHeight: 14, letterSpacing: 0.2 },
  day: { lineHeight: 22 },
});
