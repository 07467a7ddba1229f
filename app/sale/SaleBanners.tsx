import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { selectHasLoadedCashBook, selectIsDayOpen } from '@/core/cash-book/selectors';
import { selectCatalogueSyncedAtMs } from '@/core/catalogue/selectors';
import { selectIsOnline } from '@/core/connection/selectors';
import {
  selectIsBacklogged,
  selectRejectedCount,
  selectWaitingCount,
} from '@/core/outbox/selectors';
import { selectTimeZone } from '@/core/session/selectors';
import { calculateDayOffset } from '@/domain/dates';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useServerTime } from '@/hooks/use-server-time';
import { useAppSelector } from '@/hooks/use-store';
import { OpenPayOutBanner } from '../orders/cancel/OpenPayOutBanner';
import { useSaleNavigation } from './use-sale-navigation';

/** The state of the connection and the outbox, of which only the most urgent shows. */
function SyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useSaleNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const isBacklogged = useAppSelector(selectIsBacklogged);
  const rejectedCount = useAppSelector(selectRejectedCount);

  if (!isOnline) return <OfflineBanner />;
  if (isBacklogged) return <BacklogBanner />;
  if (rejectedCount === 0) return null;
  return (
    <Banner
      isFullWidth
      tone="error"
      title={t('sale.banners.rejected', { count: rejectedCount })}
      action={{ label: t('sale.banners.view'), onPress: () => navigation.navigate('SyncStatus') }}
    />
  );
}

function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { formatCount, formatDate } = useFormat();
  const nowMs = useServerTime();
  const timeZone = useAppSelector(selectTimeZone);
  const waitingCount = useAppSelector(selectWaitingCount);
  const syncedAtMs = useAppSelector(selectCatalogueSyncedAtMs);
  if (syncedAtMs === null) return null;
  const isToday = calculateDayOffset(syncedAtMs, nowMs, timeZone) === 0;
  return (
    <Banner
      isFullWidth
      icon="cloud-offline-outline"
      title={
        waitingCount > 0
          ? t('sale.banners.offlineWaiting', { waiting: formatCount(waitingCount) })
          : t('sale.banners.offline')
      }
      message={t('sale.banners.capacityAsOf', {
        time: formatDate(syncedAtMs, isToday ? 'time' : 'dayMonthTime'),
      })}
    />
  );
}

function BacklogBanner(): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useFormat();
  const waitingCount = useAppSelector(selectWaitingCount);
  return (
    <Banner
      isFullWidth
      tone="primary"
      icon="sync-outline"
      title={t('sale.banners.syncing', { waiting: formatCount(waitingCount) })}
      message={t('sale.banners.syncingHint')}
    />
  );
}

/** It does not block selling: a sale without a float opens the day with a zero float. */
function FloatPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useSaleNavigation();
  const { isNarrow } = useLayout();
  const isDue = useAppSelector(
    (state) => selectHasLoadedCashBook(state) && !selectIsDayOpen(state),
  );
  if (!isDue) return null;
  return (
    <Banner
      isFullWidth
      tone="primary"
      icon="wallet-outline"
      title={t('sale.banners.floatTitle')}
      message={isNarrow ? undefined : t('sale.banners.floatMessage')}
      action={{
        label: t('sale.banners.floatAction'),
        onPress: () => navigation.navigate('OpeningFloat'),
      }}
    />
  );
}

export function SaleBanners(): ReactElement {
  return (
    <>
      <SyncBanner />
      <OpenPayOutBanner isFullWidth />
      <FloatPrompt />
    </>
  );
}
