import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SkeletonList } from '@/components/Skeleton';
import { selectIsOnline } from '@/core/connection/selectors';
import { healthCheckRequested } from '@/core/connection/slice';
import { reviewQueries } from '@/core/outbox/review-queries';
import { outboxFlushRequested } from '@/core/outbox/slice';
import { selectHasRight, selectRegister } from '@/core/session/selectors';
import { useRefresh } from '@/hooks/use-refresh';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { OrderReviewSections } from './OrderReviewSections';
import { OutboxSections } from './OutboxSections';
import { ShopSections } from './ShopSections';
import { SyncSummary } from './SyncSummary';

const POLL_INTERVAL_MS = 10_000;

export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const isManager = useAppSelector((state) => selectHasRight(state, 'manageUsers'));
  const registerName = useAppSelector((state) => selectRegister(state)?.name);

  const pollingInterval = useIsFocused() ? POLL_INTERVAL_MS : 0;
  const shop = reviewQueries.useGetShopSyncStatusQuery(undefined, {
    pollingInterval,
    skip: !isOnline,
  });
  const review = reviewQueries.useGetOrderReviewQuery(undefined, {
    pollingInterval,
    skip: !isOnline || !isManager,
  });

  const sendNow = (): void => {
    dispatch(healthCheckRequested());
    dispatch(outboxFlushRequested());
  };
  const { isRefreshing, refresh } = useRefresh(() => {
    sendNow();
    const activeQueries = [shop, review].filter(({ isUninitialized }) => !isUninitialized);
    return Promise.all(activeQueries.map((query) => query.refetch()));
  });

  const renderServerSections = (): ReactElement => {
    const error = shop.error ?? review.error;
    if (error) {
      return <ErrorState error={error} onRetry={refresh} isRetrying={isRefreshing} />;
    }
    if (!shop.data || (isManager && !review.data)) return <SkeletonList rowCount={3} />;
    return (
      <>
        {isManager && review.data && <OrderReviewSections review={review.data} />}
        <ShopSections
          status={shop.data}
          waitingForShopCount={review.data?.waitingForShopCount ?? 0}
        />
      </>
    );
  };

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('sync.title')}
          subtitle={registerName}
          onBack={() => navigation.goBack()}
        />
      }
      isRefreshing={isRefreshing}
      onRefresh={refresh}
    >
      <SyncSummary onSendNow={sendNow} />
      <OutboxSections />
      {isOnline && renderServerSections()}
    </Screen>
  );
}
