import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { EmailReceiptButton } from '@/components/card/EmailReceiptButton';
import { EmptyState } from '@/components/EmptyState';
import { FittedAmount } from '@/components/FittedAmount';
import { IconBadge } from '@/components/IconBadge';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { calculateSaleChangeCents, type Sale } from '@/core/checkout/sale';
import { selectSale } from '@/core/checkout/selectors';
import type { SaleStackParamList } from '@/core/navigation/sale-routes';
import { calculateTotalCents } from '@/domain/order';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useAppSelector } from '@/hooks/use-store';
import { spacing } from '@/theme/layout';
import { OrderPanel } from '../cart/OrderPanel';
import { ReprintButton } from './ReprintButton';
import { SaleSteps } from './SaleSteps';
import { usePaymentLabel } from './use-payment-label';

export function SaleResultScreen({
  navigation,
  route,
}: NativeStackScreenProps<SaleStackParamList, 'SaleResult'>): ReactElement {
  const { t } = useTranslation();
  const sale = useAppSelector((state) => selectSale(state, route.params.orderId));

  return (
    <Screen
      width="narrow"
      header={
        <ScreenHeader
          title={t('sale.result.title')}
          subtitle={sale && t('sale.result.order', { number: sale.number })}
        />
      }
      sidePanel={sale && <OrderPanel order={sale.order} />}
      footer={
        <>
          {sale && <EmailReceiptButton orderId={sale.order.id} />}
          <Button label={t('sale.result.nextSale')} onPress={() => navigation.goBack()} />
        </>
      }
    >
      {sale ? (
        <>
          <SaleAmount sale={sale} />
          <SaleSteps sale={sale} />
          <ReprintButton sale={sale} variant="text" />
        </>
      ) : (
        <EmptyState icon="receipt-outline" title={t('sale.result.missing')} />
      )}
    </Screen>
  );
}

function SaleAmount({ sale }: { sale: Sale }): ReactElement {
  const { payment, tickets } = sale.order;
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { isNarrow } = useLayout();
  const paymentLabel = usePaymentLabel(payment);
  const total = formatMoney(calculateTotalCents(tickets));
  const changeCents = calculateSaleChangeCents(sale);

  return (
    <View accessible style={[styles.amount, !isNarrow && styles.spaciousAmount]}>
      {!isNarrow && (
        <View style={styles.badge}>
          <IconBadge icon="checkmark" tone="success" shape="circle" size={88} />
        </View>
      )}
      <Text variant="label" color="muted">
        {t(changeCents === null ? 'sale.result.paid' : 'sale.result.change')}
      </Text>
      <FittedAmount variant="amountLarge" fittingLength={isNarrow ? 8 : 10}>
        {changeCents === null ? total : formatMoney(changeCents)}
      </FittedAmount>
      <Text color="muted" align="center">
        {payment.method === 'cash'
          ? t('sale.result.tenderedAndTotal', {
              tendered: formatMoney(payment.tenderedCents),
              total,
            })
          : paymentLabel}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  amount: { alignItems: 'center', gap: 2 },
  spaciousAmount: { paddingVertical: spacing.xl },
  badge: { marginBottom: spacing.lg },
});
