import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { clearCart } from '@/core/cart/edit-cart';
import { selectIsCartEmpty } from '@/core/cart/selectors';
import { useAppSelector } from '@/hooks/use-store';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/layout';
import { useCartEdit } from './use-cart-edit';

export function CartHeading(): ReactElement {
  const { t } = useTranslation();
  const editCart = useCartEdit();
  const isCartEmpty = useAppSelector(selectIsCartEmpty);
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="heading">
        {t('sale.cart.title')}
      </Text>
      {!isCartEmpty && (
        <Button
          variant="text"
          label={t('common.clear')}
          accessibilityLabel={t('sale.cart.clearCart')}
          onPress={() => editCart(clearCart())}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  clear: { marginRight: -spacing.sm },
});
