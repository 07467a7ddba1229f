import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { selectIsCartEmpty } from '@/core/cart/selectors';
import { selectLastSale } from '@/core/checkout/selectors';
import { useLayout } from '@/hooks/use-layout';
import { useAppSelector } from '@/hooks/use-store';
import { spacing } from '@/theme/layout';
import { LastSaleCard } from './LastSaleCard';
import { ReprintButton } from './ReprintButton';

/** Keeps the last sale in reach below a tablet's tiles once the next sale has begun. */
export function LastSaleBar(): ReactElement | null {
  const { gutter, isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const lastSale = useAppSelector(selectLastSale);
  const isCartEmpty = useAppSelector(selectIsCartEmpty);
  // The empty cart panel shows the last sale itself, in large.
  if (!lastSale || isCartEmpty) return null;

  return (
    <View
      style={[
        styles.bar,
        { paddingHorizontal: gutter, paddingBottom: Math.max(insets.bottom, gutter) },
      ]}
    >
      <LastSaleCard sale={lastSale} variant="compact" />
      {isWide && <ReprintButton sale={lastSale} variant="text" />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
});
