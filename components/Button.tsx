import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import type { Theme } from '@/theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/layout';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text, type ContentColor } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant =
  'primary' | 'tonal' | 'outline' | 'text' | 'success' | 'danger' | 'dangerFilled';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const CONTENT_COLORS: Record<ButtonVariant, ContentColor> = {
  primary: 'onPrimary',
  tonal: 'primary',
  outline: 'text',
  text: 'primary',
  success: 'success',
  danger: 'error',
  dangerFilled: 'onPrimary',
};

function getSurfaceStyle({ colors, tones }: Theme, variant: ButtonVariant): ViewStyle {
  switch (variant) {
    case 'primary':
      return { backgroundColor: colors.primary };
    case 'tonal':
      return { backgroundColor: tones.primary.tint };
    case 'outline':
    case 'danger':
      return { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1 };
    case 'text':
      return { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.sm };
    case 'success':
      return { backgroundColor: tones.success.tint, borderRadius: radii.pill };
    case 'dangerFilled':
      return { backgroundColor: colors.error };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel,
  style,
  testID,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const color = CONTENT_COLORS[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={onPress}
      testID={testID}
      style={[
        styles.button,
        isSmall && styles.small,
        getSurfaceStyle(theme, variant),
        isBusy && styles.busy,
        style,
      ]}
    >
      {isBusy && <Spinner color={color} />}
      {!isBusy && icon && <Icon name={icon} color={color} size={isSmall ? 16 : 20} />}
      <Text
        variant={isSmall || variant === 'text' ? 'bodyStrong' : 'subheading'}
        color={color}
        align="center"
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  small: { minHeight: MIN_TOUCH_SIZE, gap: spacing.xs, paddingHorizontal: spacing.md },
  busy: { opacity: 0.8 },
  label: { flexShrink: 1 },
});
