import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { checkInQueries } from '@/core/check-in/queries';
import type { Entrance } from '@/domain/api/check-in';
import { useFormat } from '@/hooks/use-format';
import { spacing } from '@/theme/layout';

/** Other entrances admit guests too. */
const POLL_INTERVAL_MS = 10_000;

interface AdmissionCounterProps {
  entrance: Entrance;
  label: string;
  isPolling: boolean;
}

export function AdmissionCounter({
  entrance,
  label,
  isPolling,
}: AdmissionCounterProps): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useFormat();
  const { currentData: count, isError } = checkInQueries.useCountCheckInsQuery(entrance, {
    pollingInterval: isPolling ? POLL_INTERVAL_MS : 0,
  });

  return (
    <Card style={styles.card}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <View accessible style={styles.numbers}>
        {count && <Text variant="amount">{formatCount(count.admittedCount)}</Text>}
        {count && (
          <Text color="muted" isTabular>
            {t('checkIn.ofTickets', {
              count: count.ticketCount,
              total: formatCount(count.ticketCount),
            })}
          </Text>
        )}
        {!count && isError && <Text color="muted">{t('checkIn.countFailed')}</Text>}
        {!count && !isError && <Skeleton width={160} height={32} />}
      </View>
      <ProgressBar
        tone="success"
        label={label}
        fraction={count ? count.admittedCount / count.ticketCount : 0}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  numbers: {
    minHeight: 44,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    alignContent: 'center',
    columnGap: spacing.sm,
  },
});
