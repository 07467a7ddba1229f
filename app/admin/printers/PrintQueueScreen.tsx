import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { PrinterScreenProps } from '@/core/navigation/printer-routes';
import type { PrintJobFilter } from '@/core/printing/print-job';
import { discardPrintJobs, retryPrintJobs } from '@/core/printing/print-queue';
import {
  selectFailedJobCount,
  selectPendingGroups,
  selectPendingJobs,
} from '@/core/printing/selectors';
import { useLayout } from '@/hooks/use-layout';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useToast } from '@/hooks/use-toast';
import { spacing } from '@/theme/layout';
import { describeJobs } from './printer-text';
import { PrintGroupCard } from './PrintGroupCard';

export function PrintQueueScreen({ navigation }: PrinterScreenProps<'PrintQueue'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const { isNarrow } = useLayout();
  const jobs = useAppSelector(selectPendingJobs);
  const groups = useAppSelector(selectPendingGroups);
  const hasFailedJobs = useAppSelector(selectFailedJobCount) > 0;
  const [discard, setDiscard] = useState<{ filter: PrintJobFilter; documents: string } | null>(
    null,
  );
  const isEmpty = jobs.length === 0;

  function confirmDiscard(): void {
    if (discard) dispatch(discardPrintJobs(discard.filter)).catch(showError);
    setDiscard(null);
  }

  return (
    <Screen
      layout="fixed"
      header={
        <ScreenHeader
          title={t('printing.queue.title')}
          subtitle={isEmpty ? undefined : t('printing.queue.pendingCount', { count: jobs.length })}
          onBack={navigation.goBack}
        />
      }
      footer={
        groups.length > 1 && (
          <View style={[styles.actions, !isNarrow && styles.row]}>
            <Button
              variant="danger"
              size={isNarrow ? 'small' : 'regular'}
              label={t('printing.queue.discardAll')}
              onPress={() => setDiscard({ filter: {}, documents: describeJobs(t, jobs) })}
              style={!isNarrow && styles.action}
            />
            <Button
              label={t('printing.queue.retryAll')}
              isDisabled={!hasFailedJobs}
              onPress={() => void dispatch(retryPrintJobs())}
              style={!isNarrow && styles.action}
            />
          </View>
        )
      }
    >
      {isEmpty ? (
        <EmptyState
          icon="checkmark"
          tone="success"
          title={t('printing.queue.empty')}
          message={t('printing.queue.emptyMessage')}
        />
      ) : (
        <FlashList
          data={groups}
          keyExtractor={({ groupId }) => groupId}
          renderItem={({ item: group }) => (
            <PrintGroupCard
              group={group}
              onDiscard={() =>
                setDiscard({
                  filter: { groupId: group.groupId },
                  documents: describeJobs(t, group.jobs),
                })
              }
            />
          )}
        />
      )}
      <ConfirmDialog
        isDestructive
        isVisible={discard !== null}
        title={t('printing.queue.discardTitle', { documents: discard?.documents ?? '' })}
        message={t('printing.queue.discardMessage')}
        confirmLabel={t('printing.queue.discard')}
        onConfirm={confirmDiscard}
        onCancel={() => setDiscard(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  action: { flex: 1 },
});
