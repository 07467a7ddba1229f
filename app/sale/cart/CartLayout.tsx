import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/hooks/use-layout';
import { CartPanel } from './CartPanel';
import { CartSheet } from './CartSheet';

interface CartLayoutProps {
  /** For the seat plan, which needs the space: no quick tender on phones, no panel in portrait. */
  isCompact?: boolean;
  children: ReactNode;
}

/** Puts the cart below `children` on a phone and beside them on a tablet. Use it in a bare screen. */
export function CartLayout({ isCompact = false, children }: CartLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet, isPortrait } = useLayout();
  const hasPanel = isTablet && !(isCompact && isPortrait);
  const emptyHint = t(isCompact ? 'sale.cart.emptySeatHint' : 'sale.cart.emptyHint');

  return (
    <View style={[styles.fill, hasPanel && styles.row]}>
      <View style={styles.fill}>{children}</View>
      {hasPanel ? (
        <CartPanel emptyHint={emptyHint} />
      ) : (
        <CartSheet hasQuickTender={isTablet || !isCompact} emptyHint={emptyHint} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
});
