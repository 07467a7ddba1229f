import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { KeyValueRow } from '@/components/KeyValueRow';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionLabel } from '@/components/SectionLabel';
import { SkeletonList } from '@/components/Skeleton';
import { useGetAccountingQuery } from '@/core/exports/queries';
import type { ExportScreenProps } from '@/core/navigation/export-routes';
import type { AccountingSettings } from '@/domain/api/accounting';
import { useRefresh } from '@/hooks/use-refresh';
import { OfflineEditBanner } from '../../OfflineEditBanner';
import { FORMAT_ICONS } from '../format-icons';
import { usePolledRefetch } from '../use-polled-refetch';
import { LinkCard } from './LinkCard';
import { TransferList } from './TransferList';

interface SettingsCardProps {
  settings: AccountingSettings;
  onEdit: () => void;
}

function SettingsCard({ settings, onEdit }: SettingsCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow
        icon={FORMAT_ICONS.accounting}
        title={t(`accounting.variants.${settings.variant}.title`)}
        caption={t('accounting.edit')}
        hasChevron
        onPress={onEdit}
      />
      {(['consultantNumber', 'clientNumber', 'chart'] as const).map((key) => (
        <KeyValueRow key={key} isInset label={t(`accounting.${key}`)} value={`${settings[key]}`} />
      ))}
    </ListGroup>
  );
}

export function AccountingScreen({ navigation }: ExportScreenProps<'Accounting'>): ReactElement {
  const { t } = useTranslation();
  const { data: accounting, error, isLoading, isFetching, refetch } = useGetAccountingQuery();
  const { isRefreshing, refresh } = useRefresh(refetch);
  usePolledRefetch(
    refetch,
    accounting?.transfers.some(({ state }) => state === 'pending') ?? false,
  );

  function editSettings(): void {
    if (accounting) navigation.navigate('AccountingSettings', { accounting });
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('accounting.title')} subtitle="DATEV" onBack={navigation.goBack} />
      }
      banner={accounting && <OfflineEditBanner />}
      footer={
        accounting?.settings && (
          <Button
            label={t('accounting.export')}
            onPress={() => navigation.navigate('NewExport', { format: 'accounting' })}
          />
        )
      }
      isRefreshing={isRefreshing}
      onRefresh={refresh}
    >
      {isLoading && <SkeletonList rowCount={4} />}
      {error && !accounting && (
        <ErrorState error={error} onRetry={refetch} isRetrying={isFetching} />
      )}
      {accounting?.settings === null && (
        <EmptyState
          icon={FORMAT_ICONS.accounting}
          title={t('accounting.emptyTitle')}
          message={t('accounting.emptyMessage')}
          action={{ variant: 'primary', label: t('accounting.setUp'), onPress: editSettings }}
        />
      )}
      {accounting?.settings && (
        <>
          <SettingsCard settings={accounting.settings} onEdit={editSettings} />
          <LinkCard link={accounting.link} />
          <SectionLabel>{t('accounting.transfers')}</SectionLabel>
          <TransferList transfers={accounting.transfers} />
        </>
      )}
    </Screen>
  );
}
