import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonVariant } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import type { Sale } from '@/core/checkout/sale';
import { selectHasRight } from '@/core/session/selectors';
import { useAppSelector } from '@/hooks/use-store';
import { useOrderPrinting } from '../../orders/detail/use-order-printing';

interface ReprintButtonProps {
  sale: Sale;
  variant: ButtonVariant;
}

/** Renders nothing for a cashier without the reprint right. */
export function ReprintButton({ sale, variant }: ReprintButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { isBusy, printTickets, reprintReceipt } = useOrderPrinting(sale.order.id);
  const canReprint = useAppSelector((state) => selectHasRight(state, 'reprint'));
  const [isChoosing, setIsChoosing] = useState(false);
  if (!canReprint) return null;

  const close = (): void => setIsChoosing(false);
  const tickets = sale.order.tickets.map(({ id }) => ({ id, isPrinted: true }));

  return (
    <>
      <Button
        variant={variant}
        label={t('sale.reprint.title')}
        isBusy={isBusy}
        onPress={() => setIsChoosing(true)}
      />
      <Dialog
        isVisible={isChoosing}
        title={t('sale.result.order', { number: sale.number })}
        onDismiss={close}
        footer={
          <>
            <Button
              variant="tonal"
              icon="ticket-outline"
              label={t('sale.reprint.tickets', { count: tickets.length })}
              onPress={() => {
                close();
                printTickets(tickets);
              }}
            />
            <Button
              variant="tonal"
              icon="receipt-outline"
              label={t('sale.reprint.receipt')}
              onPress={() => {
                close();
                reprintReceipt();
              }}
            />
            <Button variant="text" label={t('common.cancel')} onPress={close} />
          </>
        }
      />
    </>
  );
}
