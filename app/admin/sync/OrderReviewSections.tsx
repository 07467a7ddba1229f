import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { reviewQueries } from '@/core/outbox/review-queries';
import type { OrderReview } from '@/domain/api/order-review';
import { useFormat } from '@/hooks/use-format';
import { ItemSection } from './ItemSection';

/** The orders of all registers that need a manager's decision. */
export function OrderReviewSections({ review }: { review: OrderReview }): ReactElement {
  const { openOrders, flaggedSales, shopRefusals } = review;
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const [abortOpenOrder] = reviewQueries.useAbortOpenOrderMutation();
  const [acknowledgeFlags] = reviewQueries.useAcknowledgeFlagsMutation();
  const [retryShopOrder] = reviewQueries.useRetryShopOrderMutation();
  const [dismissShopRefusal] = reviewQueries.useDismissShopRefusalMutation();

  if (openOrders.length + flaggedSales.length + shopRefusals.length === 0) {
    return (
      <>
        <SectionLabel>{t('sync.review.title')}</SectionLabel>
        <ListGroup>
          <ListRow
            icon="checkmark"
            tone="success"
            title={t('sync.review.allClear')}
            caption={t('sync.review.allClearHint')}
          />
        </ListGroup>
      </>
    );
  }
  return (
    <>
      <ItemSection
        label={t('sync.review.flaggedSales')}
        items={flaggedSales}
        describeItem={({ id, number, flags, eventTitle, cashierName, totalCents }) => ({
          icon: 'flag-outline',
          tone: 'warning',
          title: flags.map((flag) => t(`sync.flags.${flag}`)).join(', '),
          caption: [number, eventTitle, cashierName].join(' · '),
          value: formatMoney(totalCents),
          resolutions: {
            explanation: t('sync.review.flagExplanation'),
            actions: [
              { label: t('sync.review.acknowledge'), resolve: () => acknowledgeFlags(id).unwrap() },
            ],
          },
        })}
      />
      <ItemSection
        label={t('sync.review.shopRefusals')}
        items={shopRefusals}
        describeItem={({ id, number, eventTitle, paidAt, reason: shopReason, totalCents }) => ({
          icon: 'globe-outline',
          tone: 'error',
          title: `${t('sync.kinds.orderPayment')} ${number}`,
          caption: `${eventTitle} · ${formatDate(paidAt, 'dayMonthTime')}`,
          value: formatMoney(totalCents),
          resolutions: {
            explanation: t('sync.review.shopRefusalExplanation', { reason: shopReason }),
            actions: [
              { label: t('sync.review.retryShop'), resolve: () => retryShopOrder(id).unwrap() },
            ],
            finalAction: {
              label: t('sync.review.dismissShop'),
              warning: t('sync.review.dismissShopWarning'),
              resolve: (reason) => dismissShopRefusal({ id, reason }).unwrap(),
            },
          },
        })}
      />
      <ItemSection
        label={t('sync.review.openOrders')}
        items={openOrders}
        describeItem={({ id, eventTitle, registerName, cashierName, openedAt, totalCents }) => ({
          icon: 'cart-outline',
          title: eventTitle,
          caption: [formatDate(openedAt, 'dayMonthTime'), registerName, cashierName].join(' · '),
          value: formatMoney(totalCents),
          resolutions: {
            explanation: t('sync.review.openOrderExplanation'),
            actions: [],
            finalAction: {
              label: t('sync.review.abort'),
              warning: t('sync.review.abortWarning'),
              resolve: (reason) => abortOpenOrder({ id, reason }).unwrap(),
            },
          },
        })}
      />
    </>
  );
}
