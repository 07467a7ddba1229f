import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useLayout } from '@/hooks/use-layout';
import type { Tone } from '@/theme/colors';
import { maxWidths, spacing } from '@/theme/layout';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Says why there is nothing to show and what to do next. Centred in the free space. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  style,
  children,
}: EmptyStateProps): ReactElement {
  const { isNarrow } = useLayout();
  return (
    <View style={[styles.state, isNarrow && styles.narrowState, style]}>
      <IconBadge icon={icon} tone={tone} shape="circle" size={isNarrow ? 56 : 88} />
      <View style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="muted" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && (
        <Button
          variant="tonal"
          {...action}
          style={[styles.action, !isNarrow && styles.spacedAction]}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    width: '100%',
    maxWidth: maxWidths.narrow,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xl,
  },
  narrowState: { gap: spacing.md, paddingVertical: 0 },
  texts: { alignSelf: 'stretch', gap: spacing.sm, paddingHorizontal: spacing.sm },
  action: { alignSelf: 'stretch' },
  spacedAction: { marginTop: spacing.lg },
});
