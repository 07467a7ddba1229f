import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { StatusPill } from '@/components/StatusPill';
import { mayHavePrinted } from '@/core/printing/print-job';
import { retryPrintJobs } from '@/core/printing/print-queue';
import type { PendingPrintGroup } from '@/core/printing/selectors';
import { useFormat } from '@/hooks/use-format';
import { useAppDispatch } from '@/hooks/use-store';
import { spacing } from '@/theme/layout';
import { describeJobs, describeRemedy } from './printer-text';

interface PrintGroupCardProps {
  group: PendingPrintGroup;
  onDiscard: () => void;
}

export function PrintGroupCard({ group, onDiscard }: PrintGroupCardProps): ReactElement {
  const { groupId, label, createdAt, jobs } = group;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDate, formatTime } = useFormat();
  const fault = jobs.find((job) => job.fault !== null)?.fault;
  return (
    <Card style={styles.card}>
      <ListRow
        icon="print-outline"
        tone={fault ? 'warning' : 'primary'}
        title={label}
        caption={describeJobs(t, jobs)}
        value={fault ? formatTime(createdAt) : undefined}
        valueCaption={fault ? formatDate(createdAt, 'dayMonth') : undefined}
        trailing={
          !fault && <StatusPill hasDot tone="primary" label={t('printing.queue.printing')} />
        }
      />
      {fault && (
        <View style={styles.details}>
          <Banner
            title={t(`printing.faults.${fault}`)}
            message={
              jobs.some(mayHavePrinted)
                ? t('printing.queue.mayHavePrinted')
                : describeRemedy(t, fault)
            }
          />
          <View style={styles.actions}>
            <Button
              size="small"
              variant="outline"
              label={t('printing.queue.discard')}
              accessibilityLabel={t('printing.queue.discardGroup', { label })}
              onPress={onDiscard}
              style={styles.action}
            />
            <Button
              size="small"
              variant="tonal"
              label={t('common.retry')}
              accessibilityLabel={t('printing.queue.retryGroup', { label })}
              onPress={() => void dispatch(retryPrintJobs({ groupId }))}
              style={styles.action}
            />
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, marginBottom: spacing.md },
  details: { gap: spacing.md, padding: 14, paddingTop: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
