import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { requestDownloadUrl } from '@/core/exports/browser-urls';
import { sendChange } from '@/core/exports/queries';
import { type ExportJob, retryExportEndpoint } from '@/domain/api/exports';
import { useFormat } from '@/hooks/use-format';
import { useIsListNarrow } from '@/hooks/use-is-list-narrow';
import { useLanguage } from '@/hooks/use-language';
import { useAppDispatch } from '@/hooks/use-store';
import { useTheme } from '@/hooks/use-theme';
import { useToast } from '@/hooks/use-toast';
import { spacing } from '@/theme/layout';
import { describeJob } from './describe-job';
import { FORMAT_ICONS } from './format-icons';
import { useBrowserLink } from './use-browser-link';
import { useJobPolling } from './use-job-polling';

const SHORT_CHECKSUM_LENGTH = 12;

function JobProgress({ job: { state, progress } }: { job: ExportJob }): ReactElement {
  const { t } = useTranslation();
  const label =
    state === 'queued'
      ? t('exportArchive.queued')
      : t('exportArchive.running', { percent: Math.round(progress * 100) });
  return (
    <View style={styles.status}>
      <ProgressBar fraction={progress} label={label} />
      <Text variant="caption" weight="semibold" color="primary" isTabular>
        {label}
      </Text>
    </View>
  );
}

function JobFailure({ job: { id, failure, closing } }: { job: ExportJob }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const reason = t(`exportArchive.failures.${failure ?? 'internal_error'}`);
  const retryJob = (): void =>
    void dispatch(sendChange('Exports', retryExportEndpoint, { params: { id } })).catch(showError);
  return (
    <View style={styles.status}>
      <Banner
        tone="error"
        title={t('exportArchive.failed')}
        message={closing ? `${reason} ${t('exportArchive.retriesItself')}` : reason}
      />
      <Button
        variant="outline"
        size="small"
        icon="refresh"
        label={t('common.retry')}
        onPress={retryJob}
      />
    </View>
  );
}

interface JobRowProps {
  job: ExportJob;
  /** Called only for a job that is done. */
  onOpen: (job: ExportJob) => void;
}

export function JobRow({ job, onOpen }: JobRowProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const isNarrow = useIsListNarrow();
  const { formatBusinessDate } = useFormat();
  const { title, scope } = describeJob(t, useLanguage(), job);
  const { isOpening, openLink } = useBrowserLink(() => requestDownloadUrl(job.id));
  useJobPolling(job);

  const { state, retainUntil, sha256 } = job;
  const captionLines = [
    scope,
    retainUntil && t('exportArchive.keptUntil', { date: formatBusinessDate(retainUntil) }),
    sha256 && `${t('exportArchive.checksum')} ${sha256.slice(0, SHORT_CHECKSUM_LENGTH)}…`,
  ];

  return (
    <>
      <View style={styles.row}>
        <ListRow
          icon={isNarrow ? undefined : FORMAT_ICONS[job.format]}
          tone={job.closing ? 'neutral' : 'primary'}
          title={title}
          caption={captionLines.filter(Boolean).join('\n')}
          onPress={state === 'done' ? () => onOpen(job) : undefined}
          style={styles.texts}
        />
        {state === 'done' && (
          <IconButton
            icon="download-outline"
            color="primary"
            label={`${t('exportArchive.download')}: ${title}, ${scope}`}
            isDisabled={isOpening}
            onPress={openLink}
            style={[styles.download, { backgroundColor: tones.primary.tint }]}
          />
        )}
      </View>
      {(state === 'queued' || state === 'running') && <JobProgress job={job} />}
      {state === 'failed' && <JobFailure job={job} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  download: { marginRight: spacing.md },
  status: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
