import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { ExportScreenProps } from '@/core/navigation/export-routes';
import { OfflineEditBanner } from '../OfflineEditBanner';
import { ExportActions } from './ExportActions';
import { ExportFields } from './ExportFields';
import { useExportForm } from './use-export-form';

export function NewExportScreen({
  navigation,
  route,
}: ExportScreenProps<'NewExport'>): ReactElement {
  const { t } = useTranslation();
  const form = useExportForm(route.params?.format ?? 'audit', () => navigation.popTo('Archive'));

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('exportArchive.newExport')}
          subtitle={t('exportArchive.newExportSubtitle')}
          onBack={navigation.goBack}
        />
      }
      banner={<OfflineEditBanner message={t('exportArchive.offline')} />}
      footer={
        <ExportActions form={form} onSetUpAccounting={() => navigation.navigate('Accounting')} />
      }
    >
      <ExportFields form={form} />
    </Screen>
  );
}
