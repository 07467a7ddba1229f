import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton, SkeletonList } from '@/components/Skeleton';
import { refreshCashBook } from '@/core/cash-book/refresh';
import {
  selectCashBookFailure,
  selectDayOpenedAt,
  selectHasLoadedCashBook,
} from '@/core/cash-book/selectors';
import { cashBookRefreshRequested } from '@/core/cash-book/slice';
import { selectIsOnline } from '@/core/connection/selectors';
import type { CashBookScreenProps } from '@/core/navigation/cash-book-routes';
import { selectRegister } from '@/core/session/selectors';
import { useFormat } from '@/hooks/use-format';
import { useRefresh } from '@/hooks/use-refresh';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { radii } from '@/theme/layout';
import { NoOpenDay } from './NoOpenDay';
import { OpenDay } from './OpenDay';

export function CashBookScreen({ navigation }: CashBookScreenProps<'CashBook'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatTime } = useFormat();
  const isFocused = useIsFocused();
  const register = useAppSelector((state) => selectRegister(state)?.name);
  const openedAt = useAppSelector(selectDayOpenedAt);
  const hasLoaded = useAppSelector(selectHasLoadedCashBook);
  const failure = useAppSelector(selectCashBookFailure);
  const isOnline = useAppSelector(selectIsOnline);
  const { isRefreshing, refresh } = useRefresh(() => dispatch(refreshCashBook()));

  useEffect(() => {
    if (isFocused) dispatch(cashBookRefreshRequested());
  }, [isFocused, dispatch]);

  if (!hasLoaded && !openedAt && isOnline) {
    return (
      <Screen header={<ScreenHeader title={t('cashBook.title')} subtitle={register} />}>
        {failure ? (
          <ErrorState error={failure} onRetry={refresh} isRetrying={isRefreshing} />
        ) : (
          <>
            <Skeleton height={150} radius={radii.card} />
            <Skeleton height={48} radius={radii.control} />
            <SkeletonList rowCount={5} />
          </>
        )}
      </Screen>
    );
  }

  const subtitle = openedAt
    ? t('cashBook.openSince', { register, time: formatTime(openedAt) })
    : t('cashBook.closedSubtitle', { register });
  const offlineBanner = (
    <Banner
      isFullWidth
      icon="cloud-offline-outline"
      title={t('cashBook.offline.title')}
      message={t('cashBook.offline.message')}
    />
  );
  const failureBanner = failure && (
    <Banner
      isFullWidth
      title={t('cashBook.outdated')}
      action={{ label: t('common.retry'), onPress: refresh }}
    />
  );
  return (
    <Screen
      isRefreshing={isRefreshing}
      onRefresh={refresh}
      layout={openedAt ? 'bare' : 'scroll'}
      width="narrow"
      header={<ScreenHeader title={t('cashBook.title')} subtitle={subtitle} />}
      banner={isOnline ? failureBanner : offlineBanner}
    >
      {openedAt ? (
        <OpenDay navigation={navigation} openedAt={openedAt} />
      ) : (
        <NoOpenDay navigation={navigation} />
      )}
    </Screen>
  );
}
