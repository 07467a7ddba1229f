import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { ListDetailScreen } from '@/components/ListDetailScreen';
import { ListGroup } from '@/components/ListGroup';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SkeletonList } from '@/components/Skeleton';
import { useListGrantsQuery } from '@/core/exports/queries';
import type { ExportScreenProps } from '@/core/navigation/export-routes';
import { useLayout } from '@/hooks/use-layout';
import { useRefresh } from '@/hooks/use-refresh';
import { OfflineEditBanner } from '../../OfflineEditBanner';
import { usePolledRefetch } from '../use-polled-refetch';
import { GrantDetail } from './GrantDetail';
import { GrantRow } from './GrantRow';
import { NewGrantDialog } from './NewGrantDialog';

export function GrantsScreen({ navigation }: ExportScreenProps<'AdvisorGrants'>): ReactElement {
  const { t } = useTranslation();
  const { data, error, isLoading, isFetching, refetch } = useListGrantsQuery();
  const { isTablet } = useLayout();
  const { isRefreshing, refresh } = useRefresh(refetch);
  const [selectedId, setSelectedId] = useState<string>();
  const [isInviting, setIsInviting] = useState(false);
  const activeGrants = data?.grants.filter(({ state }) => state === 'active') ?? [];
  const endedGrants = data?.grants.filter(({ state }) => state !== 'active') ?? [];
  const grants = [...activeGrants, ...endedGrants];
  const selectedGrant = grants.find(({ id }) => id === selectedId) ?? grants[0];
  usePolledRefetch(
    refetch,
    activeGrants.some(({ mailState }) => mailState === 'pending'),
  );

  function openGrant(grantId: string): void {
    setSelectedId(grantId);
    if (!isTablet) navigation.navigate('AdvisorGrant', { grantId });
  }

  return (
    <>
      <ListDetailScreen
        isRefreshing={isRefreshing}
        onRefresh={refresh}
        header={
          <ScreenHeader
            title={t('advisor.title')}
            subtitle={t('advisor.caption')}
            onBack={navigation.goBack}
          />
        }
        banner={data && <OfflineEditBanner />}
        footer={
          data && (
            <Button icon="add" label={t('advisor.invite')} onPress={() => setIsInviting(true)} />
          )
        }
        detail={
          selectedGrant && (
            <Screen key={selectedGrant.id} layout="bare">
              <GrantDetail grant={selectedGrant} />
            </Screen>
          )
        }
      >
        {isLoading && <SkeletonList rowCount={3} />}
        {error && !data && <ErrorState error={error} onRetry={refetch} isRetrying={isFetching} />}
        {data?.grants.length === 0 && (
          <EmptyState
            icon="person-outline"
            title={t('advisor.emptyTitle')}
            message={t('advisor.emptyMessage')}
          />
        )}
        {grants.length > 0 && (
          <ListGroup>
            {grants.map((grant) => (
              <GrantRow
                key={grant.id}
                grant={grant}
                isSelected={isTablet ? grant === selectedGrant : undefined}
                onPress={() => openGrant(grant.id)}
              />
            ))}
          </ListGroup>
        )}
      </ListDetailScreen>
      {isInviting && <NewGrantDialog onClose={() => setIsInviting(false)} />}
    </>
  );
}
