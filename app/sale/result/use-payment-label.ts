import { useTranslation } from 'react-i18next';
import type { Payment } from '@/domain/api/orders';

/** "Cash", "girocard" or "Credit card". */
export function usePaymentLabel(payment: Payment): string {
  const { t } = useTranslation();
  if (payment.method === 'cash') return t('sale.payment.cash');
  const cardName = payment.method === 'card_terminal' ? payment.terminal.cardName : null;
  return cardName ?? t(`sale.payment.${payment.cardType}`);
}
