import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { TerminalRefundButton } from '@/components/card/TerminalRefundButton';
import { Dialog } from '@/components/Dialog';
import type { Reversal } from '@/domain/api/order-cancellation';
import type { OrderDetail } from '@/domain/api/order-search';
import type { PaymentMethod } from '@/domain/api/orders';
import { CancelDialog } from './CancelDialog';
import { RefundAmount } from './RefundAmount';

interface CancelFlowProps {
  order: OrderDetail;
  method: PaymentMethod;
  onClose: () => void;
}

/** Asks what to cancel, and then shows the amount to refund until the cashier has done so. */
export function CancelFlow({ order, method, onClose }: CancelFlowProps): ReactElement {
  const { t } = useTranslation();
  const [reversal, setReversal] = useState<Reversal | null>(null);

  if (!reversal) {
    return (
      <CancelDialog order={order} method={method} onCancelled={setReversal} onClose={onClose} />
    );
  }
  return (
    <Dialog
      isVisible
      isDismissable={false}
      title={t('orders.cancel.done', { count: reversal.ticketIds.length })}
      message={t('orders.cancel.doneHint')}
      onDismiss={onClose}
      footer={
        <>
          {reversal.isRefundDue && (
            <TerminalRefundButton
              autoStart
              reversalId={reversal.id}
              amountCents={-reversal.totalCents}
            />
          )}
          <Button
            variant={reversal.isRefundDue ? 'text' : 'primary'}
            label={t(reversal.isRefundDue ? 'common.close' : 'common.done')}
            onPress={onClose}
          />
        </>
      }
    >
      {reversal.totalCents < 0 && (
        <RefundAmount method={method} amountCents={-reversal.totalCents} />
      )}
    </Dialog>
  );
}
