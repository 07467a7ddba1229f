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

/** In a narrow banner, a longer action label would leave the text a column of single words. */
const MAX_TRAILING_LABEL_LENGTH = 12;

export function Banner({
  title,
  message,
  tone = 'warning',
  icon,
  action,
  isFullWidth,
}: BannerProps): ReactElement {
  const { tones } = useTheme();
  const { gutter, isTablet, isWide } = useLayout();
  const hasRoom = isFullWidth ? isTablet : isWide;
  const isActionBelow = !hasRoom && (action?.label.length ?? 0) > MAX_TRAILING_LABEL_LENGTH;
  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: tones[tone].tint },
        isFullWidth ? { paddingHorizontal: gutter } : styles.inset,
      ]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} color={tone} size={22} />
      <View style={[styles.body, !isActionBelow && styles.rowBody]}>
        <View
          accessible
          role="alert"
          aria-live="polite"
          style={[styles.texts, !isActionBelow && styles.rowTexts]}
        >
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
          <Touchable
            aria-label={action.label}
            onPress={action.onPress}
            style={[styles.action, isActionBelow ? styles.lowerAction : styles.trailingAction]}
          >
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
  body: { flex: 1 },
  rowBody: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { paddingVertical: 6 },
  rowTexts: { flex: 1 },
  title: { fontSize: 14, lineHeight: 19 },
  action: { justifyContent: 'center', paddingHorizontal: spacing.xs, borderRadius: radii.small },
  trailingAction: { maxWidth: '45%' },
  lowerAction: { alignSelf: 'flex-start', marginTop: -spacing.sm, marginLeft: -spacing.xs },
  actionLabel: { textDecorationLine: 'underline' },
});
