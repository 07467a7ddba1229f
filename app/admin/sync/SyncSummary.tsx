import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import { selectIsOnline } from '@/core/connection/selectors';
import {
  selectRejectedCount,
  selectSendFailure,
  selectUnreadableCount,
  selectWaitingCount,
} from '@/core/outbox/selectors';
import { useErrorText } from '@/hooks/use-error-text';
import { useFormat } from '@/hooks/use-format';
import { useAppSelector } from '@/hooks/use-store';
import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/layout';

interface Summary {
  icon: IconName;
  tone: Tone;
  title: string;
  hint: string;
}

function useSummary(): Summary {
  const { t } = useTranslation();
  const { formatCount } = useFormat();
  const getErrorText = useErrorText();
  const isOnline = useAppSelector(selectIsOnline);
  const waitingCount = useAppSelector(selectWaitingCount);
  const rejectedCount = useAppSelector(selectRejectedCount);
  const sendFailure = useAppSelector(selectSendFailure);
  const describeCount = (state: 'waiting' | 'rejected', count: number): string =>
    t(`sync.summary.${state}`, { count, formattedCount: formatCount(count) });

  if (!isOnline) {
    const title =
      waitingCount > 0 ? describeCount('waiting', waitingCount) : t('sync.summary.offline');
    const hint = t('sync.summary.offlineHint');
    return { icon: 'cloud-offline-outline', tone: 'warning', title, hint };
  }
  if (rejectedCount > 0) {
    const title = describeCount('rejected', rejectedCount);
    const hint = t('sync.summary.rejectedHint');
    return { icon: 'alert-circle-outline', tone: 'error', title, hint };
  }
  if (waitingCount > 0) {
    const title = describeCount('waiting', waitingCount);
    const hint = sendFailure ? getErrorText(sendFailure.failure) : t('sync.summary.sendingHint');
    return { icon: 'sync-outline', tone: sendFailure ? 'warning' : 'primary', title, hint };
  }
  const hint = t('sync.summary.syncedHint');
  return { icon: 'cloud-done-outline', tone: 'success', title: t('sync.summary.synced'), hint };
}

export function SyncSummary({ onSendNow }: { onSendNow: () => void }): ReactElement {
  const { t } = useTranslation();
  const { icon, tone, title, hint } = useSummary();
  const hasWaitingEntries = useAppSelector((state) => selectWaitingCount(state) > 0);
  const unreadableCount = useAppSelector(selectUnreadableCount);

  return (
    <>
      <Card style={styles.card}>
        <View accessible aria-live="polite" style={styles.row}>
          <IconBadge icon={icon} tone={tone} shape="circle" size={52} />
          <View style={styles.texts}>
            <Text variant="subheading">{title}</Text>
            <Text variant="caption" color="muted">
              {hint}
            </Text>
          </View>
        </View>
        {hasWaitingEntries && (
          <Button
            variant="tonal"
            size="small"
            label={t('sync.summary.sendNow')}
            onPress={onSendNow}
          />
        )}
      </Card>
      {unreadableCount > 0 && (
        <Banner
          tone="error"
          title={t('sync.summary.unreadable', { count: unreadableCount })}
          message={t('sync.summary.unreadableHint')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
