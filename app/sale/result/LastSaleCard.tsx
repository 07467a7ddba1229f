import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { FittedAmount } from '@/components/FittedAmount';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { calculateSaleChangeCents, type Sale } from '@/core/checkout/sale';
import { selectNeedsAttention } from '@/core/checkout/selectors';
import { calculateTotalCents } from '@/domain/order';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useAppSelector } from '@/hooks/use-store';
import { useTheme } from '@/hooks/use-theme';
import { spacing } from '@/theme/layout';
import { useSaleNavigation } from '../use-sale-navigation';
import { usePaymentLabel } from './use-payment-label';

interface LastSaleCardProps {
  sale: Sale;
  /** `large` shows the change until the next sale begins. */
  variant: 'large' | 'compact';
}

export function LastSaleCard({ sale, variant }: LastSaleCardProps): ReactElement {
  const { order, number } = sale;
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { formatMoney, formatTime } = useFormat();
  const { isNarrowPane } = useLayout();
  const navigation = useSaleNavigation();
  const needsAttention = useAppSelector((state) => selectNeedsAttention(state, order.id));
  const paymentLabel = usePaymentLabel(order.payment);

  const total = formatMoney(calculateTotalCents(order.tickets));
  const changeCents = calculateSaleChangeCents(sale);
  const amount = changeCents === null ? total : formatMoney(changeCents);
  const amountLabel = t(changeCents === null ? 'sale.lastSale.paid' : 'sale.lastSale.change');
  const icon = needsAttention ? 'alert' : 'checkmark';
  const title = t('sale.lastSale.title', { number });
  const caption = [
    needsAttention ? t('sale.lastSale.attention') : paymentLabel,
    total,
    variant === 'compact' && changeCents !== null && t('sale.lastSale.changeAmount', { amount }),
    formatTime(order.paidAt),
  ];

  return (
    <Card
      onPress={() => navigation.navigate('SaleResult', { orderId: order.id })}
      accessibilityLabel={`${title}, ${amountLabel} ${amount}`}
      style={styles.card}
    >
      {variant === 'large' && (
        <View aria-live="polite" style={[styles.amount, { backgroundColor: tones.success.tint }]}>
          <Text variant="label" color="success">
            {amountLabel}
          </Text>
          <FittedAmount
            variant="amountLarge"
            fittingLength={isNarrowPane ? 5 : 6.5}
            color="success"
            align="right"

            style={styles.amountText}
          >
            {amount}
          </FittedAmount>
        </View>
      )}
      <ListRow
        icon={isNarrowPane ? undefined : icon}
        tone={needsAttention ? 'warning' : 'success'}
        title={title}
        caption={caption.filter(Boolean).join(' · ')}
        trailing={<Icon name="chevron-forward" size={18} color="muted" />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, padding: 0, overflow: 'hidden' },
  amount: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  amountText: { flex: 1 },
});
