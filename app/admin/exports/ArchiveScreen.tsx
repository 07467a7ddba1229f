import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { DetailHeading } from '@/components/DetailHeading';
import { IconBadge } from '@/components/IconBadge';
import { ListDetailScreen } from '@/components/ListDetailScreen';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionLabel } from '@/components/SectionLabel';
import type { ExportScreenProps } from '@/core/navigation/export-routes';
import { selectOrganisation } from '@/core/session/selectors';
import { useLayout } from '@/hooks/use-layout';
import { useAppSelector } from '@/hooks/use-store';
import { OfflineEditBanner } from '../OfflineEditBanner';
import { ArchiveList } from './ArchiveList';
import { ExportActions } from './ExportActions';
import { ExportFields } from './ExportFields';
import { FORMAT_ICONS } from './format-icons';
import { useExportForm } from './use-export-form';

export function ArchiveScreen({ navigation }: ExportScreenProps<'Archive'>): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const organisationName = useAppSelector((state) => selectOrganisation(state)?.name);
  const form = useExportForm('audit');
  const openAccounting = (): void => navigation.navigate('Accounting');

  const listHeader = (
    <>
      <ListGroup>
        <ListRow
          icon={FORMAT_ICONS.accounting}
          title={t('accounting.title')}
          caption={t('accounting.caption')}
          hasChevron
          onPress={openAccounting}
        />
        <ListRow
          icon="person-outline"
          title={t('advisor.title')}
          caption={t('advisor.caption')}
          hasChevron
          onPress={() => navigation.navigate('AdvisorGrants')}
        />
      </ListGroup>
      <SectionLabel>{t('exportArchive.archive')}</SectionLabel>
    </>
  );

  const newExportPane = (
    <Screen footer={<ExportActions form={form} onSetUpAccounting={openAccounting} />}>
      <DetailHeading
        leading={<IconBadge icon="download-outline" size={56} />}
        title={t('exportArchive.newExport')}
        subtitle={t('exportArchive.newExportSubtitle')}
      />
      <ExportFields form={form} />
    </Screen>
  );

  return (
    <ListDetailScreen
      header={
        <ScreenHeader
          title={t('exportArchive.title')}
          subtitle={organisationName}
          onBack={navigation.goBack}
        />
      }
      banner={<OfflineEditBanner message={t('exportArchive.offline')} />}
      layout="bare"

      detail={newExportPane}
      footer={
        !isTablet && (
          <Button
            icon="add"
            label={t('exportArchive.newExport')}
            onPress={() => navigation.navigate('NewExport')}
          />
        )
      }
    >
      <ArchiveList header={listHeader} />
    </ListDetailScreen>
  );
}
