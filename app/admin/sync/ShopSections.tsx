import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import type { ShopSyncStatus } from '@/domain/api/catalogue';
import { useFormat } from '@/hooks/use-format';
import { useLanguage } from '@/hooks/use-language';
import { useServerTime } from '@/hooks/use-server-time';
import { ItemSection } from './ItemSection';

interface ShopSectionsProps {
  status: ShopSyncStatus;
  waitingForShopCount: number;
}

const MINUTE_MS = 60_000;

export function ShopSections({ status, waitingForShopCount }: ShopSectionsProps): ReactElement {
  const { isConnected, catalogueSyncedAt, ordersSyncedAt, lastError, unsellable } = status;
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate, formatTime } = useFormat();
  const nowMs = useServerTime();
  const tone = lastError ? 'warning' : 'success';

  const describeAge = (syncedAt: string | null): string => {
    if (syncedAt === null) return t('sync.shop.never');
    const minuteCount = Math.floor((nowMs - Date.parse(syncedAt)) / MINUTE_MS);
    if (minuteCount < 1) return t('sync.shop.justNow');
    if (minuteCount < 60) return t('sync.shop.minutesAgo', { count: minuteCount });
    return t('sync.shop.readAt', { time: formatDate(syncedAt, 'dayMonthTime') });
  };

  return (
    <>
      <SectionLabel>{t('sync.shop.title')}</SectionLabel>
      {lastError && (
        <Banner
          title={t('sync.shop.lastError', { time: formatTime(lastError.occurredAt) })}
          message={t(`catalogue.syncErrors.${lastError.kind}`)}
        />
      )}
      {isConnected ? (
        <ListGroup>
          <ListRow
            icon="calendar-outline"
            tone={tone}
            title={t('sync.shop.catalogue')}
            caption={describeAge(catalogueSyncedAt)}
          />
          <ListRow
            icon="globe-outline"
            tone={tone}
            title={t('sync.shop.orders')}
            caption={describeAge(ordersSyncedAt)}
          />
          {waitingForShopCount > 0 && (
            <ListRow
              icon="cloud-upload-outline"
              title={t('sync.shop.waiting', { count: waitingForShopCount })}
            />
          )}
        </ListGroup>
      ) : (
        <Banner title={t('sync.shop.notConnected')} message={t('sync.shop.notConnectedHint')} />
      )}
      <ItemSection
        label={t('sync.shop.unsellable')}
        items={unsellable}
        describeItem={({ eventTitle, priceCategoryName, reason }) => ({
          icon: 'ban-outline',
          tone: 'neutral',
          title: [eventTitle[language], priceCategoryName?.[language]].filter(Boolean).join(' · '),
          caption: t(`catalogue.unsellableReasons.${reason}`),
        })}
      />
    </>
  );
}
