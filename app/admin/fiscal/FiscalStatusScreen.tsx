import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '@/components/Columns';
import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton, SkeletonList } from '@/components/Skeleton';
import { useGetFiscalStatusQuery } from '@/core/cash-book/fiscal-queries';
import { selectRegister } from '@/core/session/selectors';
import { useRefresh } from '@/hooks/use-refresh';
import { useAppSelector } from '@/hooks/use-store';
import { radii } from '@/theme/layout';
import { FiscalStateCard } from './FiscalStateCard';
import { NotificationData } from './NotificationData';
import { OutageLog } from './OutageLog';
import { RefusedRecords } from './RefusedRecords';

const POLL_INTERVAL_MS = 10_000;

export function FiscalStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const registerName = useAppSelector((state) => selectRegister(state)?.name);
  const query = useGetFiscalStatusQuery(undefined, { pollingInterval: POLL_INTERVAL_MS });
  const { data: status, error } = query;

  const { isRefreshing, refresh } = useRefresh(query.refetch);

  function renderContent(): ReactElement {
    // An old status is not shown: it could claim that the TSE is signing.
    if (error) {
      return <ErrorState error={error} onRetry={query.refetch} isRetrying={query.isFetching} />;
    }
    if (!status) {
      return (
        <Columns
          left={<Skeleton height={280} radius={radii.card} />}
          right={<SkeletonList rowCount={4} />}
        />
      );
    }
    return (
      <Columns
        left={
          <>
            <FiscalStateCard status={status} />
            {status.refusedCount > 0 && <RefusedRecords status={status} />}
            <OutageLog outages={status.outages} />
          </>
        }
        right={<NotificationData {...status.notification} />}
      />
    );
  }

  return (
    <Screen
      isRefreshing={isRefreshing}
      onRefresh={refresh}
      width="full"
      header={
        <ScreenHeader
          title={t('fiscal.title')}
          subtitle={registerName}
          onBack={navigation.goBack}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}
