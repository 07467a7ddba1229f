import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { selectIsOnline } from '@/core/connection/selectors';
import { useAppSelector } from '@/hooks/use-store';

export function OfflineEditBanner({ message }: { message?: string }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  if (isOnline) return null;
  return (
    <Banner
      isFullWidth
      icon="cloud-offline-outline"
      title={t('common.noConnection')}
      message={message ?? t('accounts.offlineEdit')}
    />
  );
}
