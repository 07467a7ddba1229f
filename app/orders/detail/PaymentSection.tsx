import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyValueRow } from '@/components/KeyValueRow';
import { ListGroup } from '@/components/ListGroup';
import { SectionLabel } from '@/components/SectionLabel';
import type { OrderDetail } from '@/domain/api/order-search';
import { calculateVatTotals } from '@/domain/money';
import { isOrderPaid } from '@/domain/order-detail';
import { useFormat } from '@/hooks/use-format';
import type { Translator } from '@/locales';

function describePayment(order: OrderDetail, t: Translator): string {
  const payment = order.sale?.payment;
  if (!payment) return t(isOrderPaid(order) ? 'orders.detail.paidOnline' : 'orders.detail.total');
  if (payment.method === 'cash') return t('orders.detail.cash');
  const cardType = t(`orders.detail.cardTypes.${payment.cardType}`);
  if (payment.method === 'card_external')
    return t('orders.detail.externalCard', { name: cardType });
  const { cardName, cardLastDigits } = payment.terminal;
  const name = [cardName ?? cardType, cardLastDigits].filter(Boolean).join(' •••• ');
  return t('orders.detail.card', { name });
}

export function PaymentSection({ order }: { order: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatCount } = useFormat();
  const { sale, tickets } = order;
  // The shop accounts for the VAT of an online order.
  const vatTotals = sale
    ? calculateVatTotals(tickets.map((ticket) => ({ ...ticket, grossCents: ticket.priceCents })))
    : [];
  return (
    <View>
      <SectionLabel>{t('orders.detail.payment')}</SectionLabel>
      <ListGroup variant="plain">
        <KeyValueRow label={describePayment(order, t)} value={formatMoney(order.totalCents)} />
        {vatTotals.map(({ vatRatePercent: rate, vatCents, grossCents }) => (
          <KeyValueRow
            key={rate}
            label={rate === 0 ? t('sale.cart.vatExempt') : t('orders.detail.vat', { rate })}
            value={formatMoney(rate === 0 ? grossCents : vatCents)}
          />
        ))}
        {sale && <KeyValueRow label={t('orders.detail.register')} value={sale.registerName} />}
        {sale?.fiscalResult.state === 'signed' && (
          <KeyValueRow
            label={t('orders.detail.signatureCounter')}
            value={formatCount(sale.fiscalResult.signatureCounter)}
          />
        )}
      </ListGroup>
    </View>
  );
}
