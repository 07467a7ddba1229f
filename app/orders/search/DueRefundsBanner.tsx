import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { orderQueries } from '@/core/orders/queries';
import { selectHasRight, selectRegister } from '@/core/session/selectors';
import { useFormat } from '@/hooks/use-format';
import { useAppSelector } from '@/hooks/use-store';

/** Names the oldest due card refund: of this register, or of any register for a manager. */
export function DueRefundsBanner({
  onOpen,
}: {
  onOpen: (orderId: string) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const isFocused = useIsFocused();
  const isManager = useAppSelector((state) => selectHasRight(state, 'manageUsers'));
  const canCancel = useAppSelector((state) => selectHasRight(state, 'cancel'));
  const registerId = useAppSelector((state) => selectRegister(state)?.id);
  const isPermitted = isManager || canCancel;
  const { data = [] } = orderQueries.useListDueRefundsQuery(undefined, {
    skip: !isFocused || !isPermitted,
  });

  const refunds = data.filter((refund) => isManager || refund.registerId === registerId);
  const [refund] = refunds;
  if (!refund || !isPermitted) return null;
  return (
    <Banner
      isFullWidth
      icon="card-outline"
      title={t('orders.refund.dueCount', { count: refunds.length })}
      message={[refund.orderNumber, formatMoney(refund.amountCents), refund.registerName].join(
        ' · ',
      )}
      action={{ label: t('orders.refund.open'), onPress: () => onOpen(refund.orderId) }}
    />
  );
}
