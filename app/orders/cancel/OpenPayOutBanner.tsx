import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { removeAttempt } from '@/core/orders/attempt-storage';
import { payOutRefund, selectUnpaidCancellation } from '@/core/orders/recover-cancellations';
import { selectHasRight } from '@/core/session/selectors';
import { useFormat } from '@/hooks/use-format';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { RefundAmount } from './RefundAmount';

/** A cancellation was booked, but its reply never reached the cashier. */
export function OpenPayOutBanner({ isFullWidth }: { isFullWidth?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatMoney } = useFormat();
  const attempt = useAppSelector(selectUnpaidCancellation);
  const canCancel = useAppSelector((state) => selectHasRight(state, 'cancel'));
  const [shownReversalId, setShownReversalId] = useState<string | null>(null);
  if (!attempt?.payOut) return null;

  const { reversalId } = attempt;
  const { orderNumber, method, amountCents } = attempt.payOut;
  const showDialog = (): void => setShownReversalId(reversalId);
  return (
    <>
      <Banner
        isFullWidth={isFullWidth}
        icon="arrow-undo-outline"
        title={t('orders.refund.due', { amount: formatMoney(amountCents) })}
        message={t(canCancel ? 'orders.payOut.cancelled' : 'orders.payOut.needsRight', {
          number: orderNumber,
        })}
        action={canCancel ? { label: t('orders.payOut.action'), onPress: showDialog } : undefined}
      />
      <Dialog
        isVisible={shownReversalId === reversalId}
        title={t('orders.payOut.cancelled', { number: orderNumber })}
        message={t('orders.payOut.message')}
        onDismiss={() => setShownReversalId(null)}
        footer={
          <>
            <Button
              label={t(`orders.payOut.confirm.${method}`)}
              onPress={() => void dispatch(payOutRefund(reversalId))}
            />
            {method === 'cash' && (
              <Button
                variant="outline"
                label={t('orders.payOut.alreadyPaid')}
                onPress={() => void dispatch(removeAttempt(reversalId))}
              />
            )}
            <Button
              variant="text"
              label={t('orders.payOut.later')}
              onPress={() => setShownReversalId(null)}
            />
          </>
        }
      >
        <RefundAmount method={method} amountCents={amountCents} />
      </Dialog>
    </>
  );
}
