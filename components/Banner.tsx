import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import type { Tone } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONE_ICONS } from './tone-icons';
import { Touchable } from './Touchable';

interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Edge to edge, directly below the header. */
  isFullWidth?: boolean;
}

export function Banner({
  title,
  message,
  tone = 'warning',
  icon,
  action,
  isFullWidth,
}: BannerProps): ReactElement {
  const { tones } = useTheme();
  const { gutter } = useLayout();
  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: tones[tone].tint },
        isFullWidth ? { paddingHorizontal: gutter } : styles.inset,
      ]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} color={tone} size={22} />
      <View accessible role="alert" aria-live="polite" style={styles.texts}>
        <Text variant="bodyStrong" color={tone} style={styles.title}>
          {title}
        </Text>
        {Boolean(message) && (
          <Text variant="caption" color="neutral">
            {message}
          </Text>
        )}
      </View>
      {action && (
        <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <Text
            variant="bodyStrong"
            color={tone}
            align="center"
            style={[styles.title, styles.actionLabel]}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 10 },
  inset: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  texts: { flex: 1, paddingVertical: 6 },
  title: { fontSize: 14, lineHeight: 19 },
  action: {
    maxWidth: '40%',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.small,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
