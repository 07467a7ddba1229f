import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import type { OrderDetail } from '@/domain/api/order-search';
import { useErrorText } from '@/hooks/use-error-text';
import type { OrderState } from './use-order';

/** Says why some actions are missing for this order. */
export function OrderNotice({
  order: { source, state },
  isLocal,
  error,
}: OrderState & { order: OrderDetail }): ReactElement | null {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  if (isLocal) {
    return (
      <Banner
        tone="neutral"
        icon="phone-portrait-outline"
        title={t('orders.detail.local')}
        message={t('orders.detail.localHint')}
      />
    );
  }
  if (error) return <Banner title={getErrorText(error)} />;
  if (state === 'unpaid' || state === 'expired') {
    return <Banner title={t(`orders.detail.${state}`)} message={t(`orders.detail.${state}Hint`)} />;
  }
  if (source !== 'online' || state === 'cancelled') return null;
  return (
    <Banner
      tone="primary"
      icon="globe-outline"
      title={t('orders.detail.refundedInShop')}
      message={t('orders.detail.refundedInShopHint')}
    />
  );
}
