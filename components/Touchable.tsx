import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useTheme } from '@/hooks/use-theme';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from '@/theme/layout';

type AccessibilityProps = Pick<
  ViewProps,
  | 'role'
  | 'aria-label'
  | 'aria-selected'
  | 'aria-checked'
  | 'aria-expanded'
  | 'aria-busy'
  | 'accessibilityHint'
  | 'testID'
>;

export interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  onLongPress?: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: button role, minimum touch size and the platform's press feedback. */
export function Touchable({
  onPress,
  onLongPress,
  isDisabled = false,
  style,
  children,
  ...accessibilityProps
}: TouchableProps): ReactElement {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      role="button"
      {...accessibilityProps}
      borderless
      disabled={isDisabled}
      rippleColor={colors.pressedOverlay}
      underlayColor={colors.pressedOverlay}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={[styles.target, isDisabled && styles.disabled, style]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  disabled: { opacity: DISABLED_OPACITY },
});
