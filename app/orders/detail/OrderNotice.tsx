import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { selectUnpaidCancellation } from '@/core/orders/recover-cancellations';
import { selectHasRight } from '@/core/session/selectors';
import type { OrderDetail } from '@/domain/api/order-search';
import { isTicketActive } from '@/domain/order-detail';
import { useErrorText } from '@/hooks/use-error-text';
import { useAppSelector } from '@/hooks/use-store';
import { OpenPayOutBanner } from '../cancel/OpenPayOutBanner';
import { PrintPendingBanner } from './PrintPendingBanner';
import type { OrderState } from './use-order';

type OrderNoticeProps = OrderState & { order: OrderDetail };

/** Says why some actions are missing for this order. */
function RestrictionBanner({
  order: { source, state, tickets },
  isLocal,
  error,
}: OrderNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const canCancel = useAppSelector((rootState) => selectHasRight(rootState, 'cancel'));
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
  // At will-call the buyer wants the tickets, and a hint about refunds would only distract.
  const isWillCall = tickets.some((ticket) => isTicketActive(ticket) && !ticket.isPrinted);
  if (source !== 'online' || state === 'cancelled' || isWillCall || !canCancel) return null;
  return (
    <Banner
      tone="primary"
      icon="globe-outline"
      title={t('orders.detail.refundedInShop')}
      message={t('orders.detail.refundedInShopHint')}
    />
  );
}

export function OrderNotice(props: OrderNoticeProps): ReactElement {
  const { id, number } = props.order;
  const hasOpenPayOut = useAppSelector(
    (state) => selectUnpaidCancellation(state)?.payOut?.orderNumber === number,
  );
  return (
    <>
      {hasOpenPayOut && <OpenPayOutBanner />}
      <PrintPendingBanner orderId={id} />
      <RestrictionBanner {...props} />
    </>
  );
}
