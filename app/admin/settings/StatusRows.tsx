import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { selectIsTerminalPaired } from '@/core/card/selectors';
import { selectIsOnline } from '@/core/connection/selectors';
import { selectRejectedCount, selectWaitingCount } from '@/core/outbox/selectors';
import { selectFailedJobCount, selectPrinters } from '@/core/printing/selectors';
import { useAppSelector } from '@/hooks/use-store';
import type { Tone } from '@/theme/colors';

interface StatusRowProps {
  onPress: () => void;
}

interface Status {
  tone: Tone;
  caption: string;
}

function useSyncStatus(): Status {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const waitingCount = useAppSelector(selectWaitingCount);
  const rejectedCount = useAppSelector(selectRejectedCount);
  if (rejectedCount > 0) {
    return { tone: 'error', caption: t('accounts.status.rejected', { count: rejectedCount }) };
  }
  if (waitingCount > 0) {
    return { tone: 'warning', caption: t('accounts.unsyncedCount', { count: waitingCount }) };
  }
  return isOnline
    ? { tone: 'success', caption: t('accounts.status.synced') }
    : { tone: 'warning', caption: t('common.offline') };
}

function usePrinterStatus(): Status {
  const { t } = useTranslation();
  const printerCount = useAppSelector((state) => selectPrinters(state).length);
  const failedJobCount = useAppSelector(selectFailedJobCount);
  if (printerCount === 0) return { tone: 'warning', caption: t('accounts.status.noPrinter') };
  return failedJobCount > 0
    ? { tone: 'warning', caption: t('accounts.status.printPending', { count: failedJobCount }) }
    : { tone: 'primary', caption: t('accounts.status.printerCount', { count: printerCount }) };
}

export function SyncStatusRow({ onPress }: StatusRowProps): ReactElement {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const title = t('accounts.status.sync');
  return <ListRow {...status} icon="sync-outline" title={title} hasChevron onPress={onPress} />;
}

export function PrintersRow({ onPress }: StatusRowProps): ReactElement {
  const { t } = useTranslation();
  const status = usePrinterStatus();
  const title = t('accounts.status.printers');
  return <ListRow {...status} icon="print-outline" title={title} hasChevron onPress={onPress} />;
}

export function CardTerminalRow({ onPress }: StatusRowProps): ReactElement {
  const { t } = useTranslation();
  const isPaired = useAppSelector(selectIsTerminalPaired);
  return (
    <ListRow
      icon="card-outline"
      tone={isPaired ? 'primary' : 'neutral'}
      title={t('card.settings.title')}
      caption={t(isPaired ? 'accounts.status.paired' : 'accounts.status.notPaired')}
      hasChevron
      onPress={onPress}
    />
  );
}
