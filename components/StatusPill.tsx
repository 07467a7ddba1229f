import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import type { Tone } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface StatusPillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  hasDot?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function StatusPill({
  label,
  tone = 'neutral',
  icon,
  hasDot,
  style,
}: StatusPillProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].tint }, style]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: tones[tone].solid }]} />}
      {icon && <Icon name={icon} color={tone} size={13} />}
      <Text
        variant="small"
        weight="semibold"
        color={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 26,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
  },
  dot: { width: 9, height: 9, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
