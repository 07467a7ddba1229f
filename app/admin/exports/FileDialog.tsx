import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { KeyValueRow } from '@/components/KeyValueRow';
import { ListGroup } from '@/components/ListGroup';
import { requestDownloadUrl } from '@/core/exports/browser-urls';
import type { ExportJob } from '@/domain/api/exports';
import { formatByteCount } from '@/domain/byte-count';
import { useFormat } from '@/hooks/use-format';
import { useLanguage } from '@/hooks/use-language';
import { DetailRow } from '@/components/DetailRow';
import { describeJob } from './describe-job';
import { useBrowserLink } from './use-browser-link';

interface FileDialogProps {
  job: ExportJob;
  onClose: () => void;
}

export function FileDialog({ job, onClose }: FileDialogProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate, formatBusinessDate } = useFormat();
  const { isOpening, openLink } = useBrowserLink(() => requestDownloadUrl(job.id));
  const { title, scope } = describeJob(t, language, job);
  const { fileName, sha256, byteCount, retainUntil, createdAt } = job;

  return (
    <ConfirmDialog
      isVisible
      title={title}
      message={scope}
      confirmLabel={t('exportArchive.download')}
      cancelLabel={t('common.close')}
      isBusy={isOpening}
      onConfirm={openLink}
      onCancel={onClose}
    >
      <ListGroup variant="plain">
        <KeyValueRow
          label={t('exportArchive.createdAt')}
          value={formatDate(createdAt, 'dateTime')}
        />
        {retainUntil !== null && (
          <KeyValueRow
            label={t('exportArchive.retainUntil')}
            value={formatBusinessDate(retainUntil)}
          />
        )}
        {byteCount !== null && (
          <KeyValueRow
            label={t('exportArchive.size')}
            value={formatByteCount(byteCount, language)}
          />
        )}
        {fileName !== null && <DetailRow label={t('exportArchive.file')} value={fileName} />}
        {sha256 !== null && <DetailRow label={t('exportArchive.checksum')} value={sha256} />}
      </ListGroup>
    </ConfirmDialog>
  );
}
