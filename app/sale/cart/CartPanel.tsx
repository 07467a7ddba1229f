import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import { selectCartLines, selectIsCartEmpty } from '@/core/cart/selectors';
import { selectLastSale } from '@/core/checkout/selectors';
import { calculateCartVatTotals } from '@/domain/cart';
import { useAppSelector } from '@/hooks/use-store';
import { spacing } from '@/theme/layout';
import { PaymentButtons } from '../payment/PaymentButtons';
import { LastSaleCard } from '../result/LastSaleCard';
import { ReprintButton } from '../result/ReprintButton';
import { CartHeading } from './CartHeading';
import { CartLines } from './CartLines';
import { PanelTotal } from './PanelTotal';
import { PersonaliseToggle } from './PersonaliseToggle';
import { SidePanel } from './SidePanel';

export function CartPanel({ emptyHint }: { emptyHint: string }): ReactElement {
  const isCartEmpty = useAppSelector(selectIsCartEmpty);

  return (
    <SidePanel>
      <CartHeading />
      {isCartEmpty ? <EmptyCart hint={emptyHint} /> : <CartLines style={styles.lines} />}
      <PersonaliseToggle />
      <CartTotal />
      <PaymentButtons hasQuickTender />
    </SidePanel>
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
  return <PanelTotal vatTotals={calculateCartVatTotals(useAppSelector(selectCartLines))} />;
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1, gap: spacing.lg, paddingVertical: spacing.sm },
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  lines: { flex: 1 },
});
