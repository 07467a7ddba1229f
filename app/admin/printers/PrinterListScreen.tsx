import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { ListDetailScreen } from '@/components/ListDetailScreen';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionLabel } from '@/components/SectionLabel';
import { SkeletonList } from '@/components/Skeleton';
import type { PrinterScreenProps } from '@/core/navigation/printer-routes';
import { refreshPrinters } from '@/core/printing/printers';
import {
  selectHasLoadedPrinters,
  selectPendingJobs,
  selectPrinters,
} from '@/core/printing/selectors';
import { selectHasRight, selectRegister } from '@/core/session/selectors';
import type { ApiFailure } from '@/domain/api/errors';
import { useLayout } from '@/hooks/use-layout';
import { useRefresh } from '@/hooks/use-refresh';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { OfflineEditBanner } from '../OfflineEditBanner';
import { PrinterCard } from './PrinterCard';
import { PrinterDetail } from './PrinterDetail';

const REQUIRED_KINDS = ['receipt', 'ticket'] as const;

export function PrinterListScreen({ navigation }: PrinterScreenProps<'PrinterList'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isTablet } = useLayout();
  const isFocused = useIsFocused();
  const registerName = useAppSelector((state) => selectRegister(state)?.name);
  const canSetUp = useAppSelector((state) => selectHasRight(state, 'setupPrinters'));
  const hasLoaded = useAppSelector(selectHasLoadedPrinters);
  const printers = useAppSelector(selectPrinters);
  const pendingCount = useAppSelector((state) => selectPendingJobs(state).length);
  const [failure, setFailure] = useState<ApiFailure | null>(null);
  const { isRefreshing, refresh } = useRefresh(() => dispatch(refreshPrinters()).then(setFailure));
  const [selectedId, setSelectedId] = useState<string>();
  const selectedPrinter = printers.find(({ id }) => id === selectedId) ?? printers[0];
  const missingKinds = REQUIRED_KINDS.filter(
    (kind) => !printers.some(({ defaultKinds }) => defaultKinds.includes(kind)),
  );

  useEffect(() => {
    if (isFocused) void dispatch(refreshPrinters()).then(setFailure);
  }, [dispatch, isFocused]);

  function openPrinter(printerId: string): void {
    setSelectedId(printerId);
    if (!isTablet) navigation.navigate('PrinterDetail', { printerId });
  }

  function renderPrinters(): ReactElement {
    if (!hasLoaded && failure) {
      return <ErrorState error={failure} onRetry={refresh} isRetrying={isRefreshing} />;
    }
    if (!hasLoaded) return <SkeletonList rowCount={2} />;
    if (printers.length === 0) {
      return (
        <EmptyState
          icon="print-outline"
          title={t('printing.list.emptyTitle')}
          message={t(`printing.list.${canSetUp ? 'emptyMessage' : 'emptyMessageWithoutRight'}`)}
        />
      );
    }
    return (
      <>
        <SectionLabel>{t('printing.list.printers')}</SectionLabel>
        {missingKinds.map((kind) => (
          <Banner
            key={kind}
            title={t(`printing.list.missingDefault.${kind}`)}
            message={canSetUp ? t('printing.list.missingDefaultMessage') : undefined}
          />
        ))}
        {printers.map((printer) => (
          <PrinterCard
            key={printer.id}
            printer={printer}
            isSelected={isTablet ? printer === selectedPrinter : undefined}
            onPress={() => openPrinter(printer.id)}
          />
        ))}
      </>
    );
  }

  return (
    <ListDetailScreen
      isRefreshing={isRefreshing}
      onRefresh={refresh}
      header={
        <ScreenHeader
          title={t('printing.title')}
          subtitle={registerName}
          onBack={navigation.goBack}
        />
      }
      footer={
        canSetUp && (
          <Button
            icon="add"
            label={t('printing.list.add')}
            onPress={() => navigation.navigate('PrinterWizard')}
          />
        )
      }
      banner={hasLoaded && canSetUp && <OfflineEditBanner />}
      detail={
        selectedPrinter && <PrinterDetail key={selectedPrinter.id} printer={selectedPrinter} />
      }
    >
      {(printers.length > 0 || pendingCount > 0) && (
        <ListGroup>
          <ListRow
            hasChevron
            icon={pendingCount > 0 ? 'time-outline' : 'checkmark'}
            tone={pendingCount > 0 ? 'warning' : 'success'}
            title={t('printing.queue.title')}
            caption={
              pendingCount > 0
                ? t('printing.queue.pendingCount', { count: pendingCount })
                : t('printing.queue.empty')
            }
            onPress={() => navigation.navigate('PrintQueue')}
          />
        </ListGroup>
      )}
      {renderPrinters()}
    </ListDetailScreen>
  );
}
