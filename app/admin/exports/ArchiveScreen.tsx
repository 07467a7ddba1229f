import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionLabel } from '@/components/SectionLabel';
import type { ExportScreenProps } from '@/core/navigation/export-routes';
import { selectOrganisation } from '@/core/session/selectors';
import { useLayout } from '@/hooks/use-layout';
import { useAppSelector } from '@/hooks/use-store';
import { spacing } from '@/theme/layout';
import { OfflineEditBanner } from '../OfflineEditBanner';
import { ArchiveList } from './ArchiveList';
import { FORMAT_ICONS } from './format-icons';
import { NewExportPane } from './NewExportPane';

export function ArchiveScreen({ navigation }: ExportScreenProps<'Archive'>): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const organisationName = useAppSelector((state) => selectOrganisation(state)?.name);
  const openAccounting = (): void => navigation.navigate('Accounting');

  const listHeader = (
    <View style={styles.listHeader}>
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
    </View>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('exportArchive.title')}
          subtitle={organisationName}
          onBack={navigation.goBack}
        />
      }
      banner={<OfflineEditBanner message={t('exportArchive.offline')} />}
      layout="bare"
      contentStyle={isTablet ? styles.split : styles.aboveFooter}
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
      {isTablet && <NewExportPane onSetUpAccounting={openAccounting} />}
      <View style={styles.list}>
        <ArchiveList header={listHeader} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  split: { flexDirection: 'row' },
  aboveFooter: { paddingBottom: spacing.sm },
  list: { flex: 1 },
  listHeader: { gap: spacing.md, paddingBottom: spacing.md },
});
