import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { changeQuantity } from '@/core/cart/edit-cart';
import type { CartLine } from '@/domain/cart';
import { useTheme } from '@/hooks/use-theme';
import { radii } from '@/theme/layout';
import { useCartEdit } from './use-cart-edit';

interface QuantityStepperProps {
  line: CartLine;
  /** Called by a tap on the number. */
  onType: () => void;
}

export function QuantityStepper({
  line: { offer, quantity },
  onType,
}: QuantityStepperProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const editCart = useCartEdit();

  const name = offer.categoryName;

  return (
    <View style={[styles.stepper, { borderColor: colors.border }]}>
      <IconButton
        icon="remove"
        iconSize={18}
        label={t('sale.tiles.removeOne', { name })}
        onPress={() => editCart(changeQuantity(offer, -1))}
      />
      <Touchable
        aria-label={t('sale.tiles.quantity', { name, quantity })}
        onPress={onType}
        style={styles.quantity}
      >
        <Text variant="subheading" isTabular maxFontSizeMultiplier={1.3}>
          {quantity}
        </Text>
      </Touchable>
      <IconButton
        icon="add"
        iconSize={18}
        label={t('sale.tiles.addOne', { name })}
        onPress={() => editCart(changeQuantity(offer, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', borderWidth: 1, borderRadius: radii.control },
  quantity: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.small },
});
