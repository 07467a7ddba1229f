import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SkeletonList } from '@/components/Skeleton';
import { useListGrantsQuery } from '@/core/exports/queries';
import type { ExportScreenProps } from '@/core/navigation/export-routes';
import { OfflineEditBanner } from '../../OfflineEditBanner';
import { usePolledRefetch } from '../use-polled-refetch';
import { GrantCard } from './GrantCard';
import { NewGrantDialog } from './NewGrantDialog';

export function GrantsScreen({ navigation }: ExportScreenProps<'AdvisorGrants'>): ReactElement {
  const { t } = useTranslation();
  const { data, error, isLoading, isFetching, refetch } = useListGrantsQuery();
  const [isInviting, setIsInviting] = useState(false);
  const activeGrants = data?.grants.filter(({ state }) => state === 'active') ?? [];
  const endedGrants = data?.grants.filter(({ state }) => state !== 'active') ?? [];
  usePolledRefetch(
    refetch,
    activeGrants.some(({ mailState }) => mailState === 'pending'),
  );

  return (
    <Screen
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
      onRefresh={refetch}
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
      {[...activeGrants, ...endedGrants].map((grant) => (
        <GrantCard
          key={grant.id}
          grant={grant}
          onOpenLog={() =>
            navigation.navigate('AdvisorAccesses', { grantId: grant.id, email: grant.email })
          }
        />
      ))}
      {isInviting && <NewGrantDialog onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}
