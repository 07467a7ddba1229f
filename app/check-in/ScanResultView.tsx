import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { TicketCheck } from '@/core/check-in/check-ticket';
import { isOverridable } from '@/domain/admission';
import type { Scan, ScanOutcome } from '@/domain/api/check-in';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useErrorText } from '@/hooks/use-error-text';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useServerTime } from '@/hooks/use-server-time';
import { useTheme } from '@/hooks/use-theme';
import type { Tone } from '@/theme/colors';
import { maxWidths, spacing } from '@/theme/layout';
import { ScannedTicketCard } from './ScannedTicketCard';

const APPEARANCES: Record<ScanOutcome | 'failed', { tone: Tone; icon: IconName }> = {
  valid: { tone: 'success', icon: 'checkmark-circle' },
  already_scanned: { tone: 'warning', icon: 'repeat' },
  wrong_slot: { tone: 'warning', icon: 'time' },
  refused: { tone: 'warning', icon: 'hand-left' },
  wrong_event: { tone: 'error', icon: 'calendar' },
  cancelled: { tone: 'error', icon: 'close-circle' },
  unpaid: { tone: 'error', icon: 'card' },
  blocked: { tone: 'error', icon: 'ban' },
  unknown: { tone: 'error', icon: 'help-circle' },
  failed: { tone: 'neutral', icon: 'cloud-offline' },
};

interface ScanResultViewProps {
  check: TicketCheck;
  onSendScan: (scan: Scan) => void;
  onDismiss: () => void;
}

/** Covers its parent, so that the result can be read from a distance. */
export function ScanResultView({
  check,
  onSendScan,
  onDismiss,
}: ScanResultViewProps): ReactElement {
  const { t } = useTranslation();
  const { tones, scheme } = useTheme();
  const { gutter, isNarrow, isTablet } = useLayout();
  const { formatTime, formatRelativeDay } = useFormat();
  const getErrorText = useErrorText();
  const insets = useSafeAreaInsets();
  const nowMs = useServerTime();

  const result = check.status === 'checked' ? check.result : null;
  const { tone, icon } = APPEARANCES[result?.outcome ?? 'failed'];
  const formatMoment = (instant?: string | null): string | null =>
    instant ? `${formatRelativeDay(instant, nowMs)} ${formatTime(instant)}` : null;
  const startText = formatMoment(result?.ticket?.slotStartsAt);
  const time = formatMoment(result?.checkedInAt) ?? startText ?? t('checkIn.otherTime');
  const wideTitleVariant = isTablet ? 'amountLarge' : 'amount';
  const title = result ? t(`checkIn.outcomes.${result.outcome}.title`) : t('checkIn.failed');
  const message =
    check.status === 'checked'
      ? t(`checkIn.outcomes.${check.result.outcome}.message`, { time })
      : getErrorText(check.failure);

  useAndroidBack(true, onDismiss);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  return (
    <View
      aria-modal
      style={[
        styles.cover,
        {
          backgroundColor: tones[tone].solid,
          paddingTop: insets.top,
          paddingBottom: Math.max(insets.bottom + spacing.xs, gutter),
          paddingHorizontal: gutter,
        },
      ]}
    >
      <StatusBar style={scheme === 'light' ? 'light' : 'dark'} />
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={[styles.column, styles.content]}
      >
        <Icon name={icon} color="onPrimary" size={isNarrow ? 72 : 144} />
        <Text
          role="heading"
          variant={isNarrow ? 'title' : wideTitleVariant}
          color="onPrimary"
          align="center"
        >
          {title}
        </Text>
        <Text variant="heading" weight="medium" color="onPrimary" align="center">
          {message}
        </Text>
        {result?.ticket && <ScannedTicketCard ticket={result.ticket} startText={startText} />}
      </ScrollView>
      <View style={[styles.column, styles.actions]}>
        {!result && (
          <Button
            variant="outline"
            icon="refresh"
            label={t('common.retry')}
            onPress={() => onSendScan(check.scan)}
          />
        )}
        {result && isOverridable(result.outcome) && (
          <Button
            variant="outline"
            icon="checkmark"
            label={t('checkIn.admitAnyway')}
            onPress={() => onSendScan({ ...check.scan, isOverridden: true })}
          />
        )}
        <Button variant="outline" icon="scan" label={t('checkIn.next')} onPress={onDismiss} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0 },
  column: { width: '100%', maxWidth: maxWidths.narrow, alignSelf: 'center', gap: spacing.sm },
  actions: { gap: spacing.md, paddingTop: spacing.md },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.md,
  },
});
