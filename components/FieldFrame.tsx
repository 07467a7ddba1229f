import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import { DISABLED_OPACITY, radii, spacing } from '@/theme/layout';
import { Icon } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps `label` for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface FieldFrameProps extends FieldProps {
  isFocused: boolean;
  children: ReactNode;
}

/** The label, border and message around an input. */
export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  error,
  isDisabled,
  isFocused,
  style,
  children,
}: FieldFrameProps): ReactElement {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.primary : colors.border;
  const borderColor = error ? colors.error : validBorderColor;
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="caption" weight="semibold">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          { backgroundColor: colors.card, borderColor },
          isDisabled && styles.disabled,
        ]}
      >
        {children}
      </View>
      {error ? (
        <View style={styles.error}>
          <Icon name="alert-circle" color="error" size={16} />
          <Text role="alert" variant="caption" color="error" style={styles.errorText}>
            {error}
          </Text>
        </View>
      ) : (
        Boolean(hint) && (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  disabled: { opacity: DISABLED_OPACITY },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorText: { flex: 1 },
});
