import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TicketMedium } from '@/core/orders/documents';
import { printOrder, type PrintRequest } from '@/core/orders/print-order';
import { createEntityId } from '@/core/session/administration';
import { isTransientFailure, toApiFailure } from '@/domain/api/errors';
import type { TicketDetail } from '@/domain/api/order-search';
import { useHaptics } from '@/hooks/use-haptics';
import { useAppDispatch } from '@/hooks/use-store';
import { useToast } from '@/hooks/use-toast';

export interface OrderPrinting {
  isBusy: boolean;
  /** `tickets` are either all collected already, which makes it a reprint, or none is. */
  printTickets: (
    tickets: readonly Pick<TicketDetail, 'id' | 'isPrinted'>[],
    medium?: TicketMedium,
  ) => void;
  reprintReceipt: (reversalId?: string) => void;
}

export function useOrderPrinting(orderId: string): OrderPrinting {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast, showError } = useToast();
  const { playTap, playError } = useHaptics();
  // The ref also stops a second tap that arrives before the next render.
  const isBusyRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  async function print(request: PrintRequest, confirmation: string): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setIsBusy(true);
    playTap();
    try {
      await dispatch(printOrder(request));
      showToast(confirmation);
    } catch (error) {
      const canRetry = isTransientFailure(toApiFailure(error));
      playError();
      showError(error, canRetry ? { onRetry: () => void print(request, confirmation) } : {});
    }
    isBusyRef.current = false;
    setIsBusy(false);
  }

  return {
    isBusy,
    printTickets(tickets, medium = 'ticket') {
      const ticketIds = tickets.map(({ id }) => id);
      const isReprint = tickets.every(({ isPrinted }) => isPrinted);
      void print(
        { id: dispatch(createEntityId()), orderId, document: medium, ticketIds, isReprint },
        t('orders.print.ticketsQueued', { count: tickets.length }),
      );
    },
    reprintReceipt(reversalId) {
      void print(
        { id: dispatch(createEntityId()), orderId, document: 'receipt', reversalId },
        t('orders.print.receiptQueued'),
      );
    },
  };
}
