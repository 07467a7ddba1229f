import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useListGrantsQuery } from '@/core/exports/queries';
import type { ExportScreenProps } from '@/core/navigation/export-routes';
import { OfflineEditBanner } from '../../OfflineEditBanner';
import { GrantDetail } from './GrantDetail';

export function GrantScreen({
  navigation,
  route,
}: ExportScreenProps<'AdvisorGrant'>): ReactElement {
  const { t } = useTranslation();
  const { data } = useListGrantsQuery();
  const grant = data?.grants.find(({ id }) => id === route.params.grantId);
  return (
    <Screen
      layout="bare"
      header={<ScreenHeader title={t('advisor.title')} onBack={navigation.goBack} />}
      banner={<OfflineEditBanner />}
    >
      {grant && <GrantDetail grant={grant} />}
    </Screen>
  );
}
