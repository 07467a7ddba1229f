import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import { radii, spacing } from '@/theme/layout';
import { Touchable } from './Touchable';

interface CardProps {
  onPress?: () => void;
  accessibilityLabel?: string;
  isSelected?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

export function Card({
  onPress,
  accessibilityLabel,
  isSelected,
  isDisabled,
  style,
  testID,
  children,
}: CardProps): ReactElement {
  const { colors } = useTheme();
  // The shadow thickens the selected border without moving the content.
  const surfaceStyle = isSelected
    ? {
        backgroundColor: colors.selectedCard,
        borderColor: colors.primary,
        boxShadow: `0 0 0 1px ${colors.primary}`,
      }
    : { backgroundColor: colors.card, borderColor: colors.border };
  const sharedProps = {
    style: [styles.card, surfaceStyle, style],
    testID,
    'aria-label': accessibilityLabel,
  };

  if (!onPress) return <View {...sharedProps}>{children}</View>;
  return (
    <Touchable
      {...sharedProps}
      aria-selected={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderWidth: 1, borderRadius: radii.card },
});
