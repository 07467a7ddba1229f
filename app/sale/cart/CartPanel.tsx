import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import { selectCartLines, selectIsCartEmpty } from '@/core/cart/selectors';
import { selectLastSale } from '@/core/checkout/selectors';
import { calculateCartTotalCents, calculateCartVatTotals } from '@/domain/cart';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useAppSelector } from '@/hooks/use-store';
import { useTheme } from '@/hooks/use-theme';
import { spacing } from '@/theme/layout';
import { PaymentButtons } from '../payment/PaymentButtons';
import { LastSaleCard } from '../result/LastSaleCard';
import { ReprintButton } from '../result/ReprintButton';
import { CartHeading } from './CartHeading';
import { CartLines } from './CartLines';
import { getPanelWidth } from './panel-width';
import { PersonaliseToggle } from './PersonaliseToggle';

export function CartPanel({ emptyHint }: { emptyHint: string }): ReactElement {
  const { colors } = useTheme();
  const { gutter } = useLayout();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isCartEmpty = useAppSelector(selectIsCartEmpty);

  return (
    <View
      style={[
        styles.panel,
        {
          width: getPanelWidth(width),
          paddingHorizontal: gutter,
          paddingBottom: Math.max(insets.bottom, gutter),
          backgroundColor: colors.card,
          borderColor: colors.border,
        },
      ]}
    >
      <CartHeading />
      {isCartEmpty ? <EmptyCart hint={emptyHint} /> : <CartLines style={styles.lines} />}
      <PersonaliseToggle />
      <CartTotal />
      <PaymentButtons hasQuickTender />
    </View>
  );
}

/** The change of the last sale stays in view until the next sale begins. */
function EmptyCart({ hint }: { hint: string }): ReactElement {
  const lastSale = useAppSelector(selectLastSale);
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.emptyContent}>
      {lastSale && (
        <View>
          <LastSaleCard sale={lastSale} variant="large" />
          <ReprintButton sale={lastSale} variant="text" />
        </View>
      )}
      <View style={styles.empty}>
        <IconBadge icon="ticket-outline" tone="neutral" shape="circle" size={64} />
        <Text color="muted" align="center">
          {hint}
        </Text>
      </View>
    </ScrollView>
  );
}

function CartTotal(): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const lines = useAppSelector(selectCartLines);
  const vatTotals = calculateCartVatTotals(lines).filter(({ grossCents }) => grossCents > 0);
  return (
    <View accessible style={styles.total}>
      <View style={styles.totalTexts}>
        <Text variant="bodyStrong">{t('sale.cart.total')}</Text>
        {vatTotals.map(({ vatRatePercent: rate, vatCents }) => (
          <Text key={rate} variant="caption" color="muted">
            {rate === 0
              ? t('sale.cart.vatExempt')
              : t('sale.cart.vat', { amount: formatMoney(vatCents), rate })}
          </Text>
        ))}
      </View>
      <Text variant="amount">{formatMoney(calculateCartTotalCents(lines))}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: 10, borderLeftWidth: 1 },
  emptyContent: { flexGrow: 1, gap: spacing.lg, paddingVertical: spacing.sm },
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  lines: { flex: 1 },
  total: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 14 },
  totalTexts: { flex: 1 },
});
