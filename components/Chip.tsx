import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import { radii, spacing } from '@/theme/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  /** A marker before the label, hidden while selected. */
  dotColor?: string;
  isDisabled?: boolean;
}

/** A filter or a choice. The pill is lower than its touch target. */
export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  dotColor,
  isDisabled,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const color = isSelected ? 'onPrimary' : 'muted';
  const surfaceStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, surfaceStyle]}>
        {dotColor && !isSelected ? (
          <View style={[styles.dot, { backgroundColor: dotColor }]} />
        ) : null}
        {icon && <Icon name={icon} color={color} size={15} />}
        <Text
          variant="caption"
          weight="semibold"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', justifyContent: 'center', borderRadius: radii.pill },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
