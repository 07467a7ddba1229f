import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Divider } from '@/components/Divider';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { changeQuantity, removeLines } from '@/core/cart/edit-cart';
import { selectCartLines } from '@/core/cart/selectors';
import { seatPriceChoiceOpened } from '@/core/seats/slice';
import { calculateLineCents, type CartLine, type CartSeat } from '@/domain/cart';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useTheme } from '@/hooks/use-theme';
import { radii, spacing } from '@/theme/layout';
import { HoldCountdown } from '../seat-plan/HoldCountdown';
import { QuantityDialog } from './QuantityDialog';
import { useCartEdit } from './use-cart-edit';
import { useSlotLabel } from './use-slot-label';

interface CartLinesProps {
  style?: StyleProp<ViewStyle>;
}

export function CartLines({ style }: CartLinesProps): ReactElement {
  const lines = useAppSelector(selectCartLines);
  return (
    <FlatList
      data={lines}
      style={style}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Divider}
      ListFooterComponent={<HoldCountdown variant="pill" />}
      ListFooterComponentStyle={styles.footer}
      renderItem={({ item: line }) =>
        line.seat ? <SeatLine line={line} seat={line.seat} /> : <UnseatedLine line={line} />
      }
    />
  );
}

function LineTexts({ title, caption }: { title: string; caption: string }): ReactElement {
  return (
    <>
      <Text variant="bodyStrong" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="caption" color="muted" numberOfLines={2}>
        {caption}
      </Text>
    </>
  );
}

function LineTotal({ line }: { line: CartLine }): ReactElement {
  const { formatMoney } = useFormat();
  return (
    <Text variant="bodyStrong" align="right" isTabular style={styles.total}>
      {formatMoney(calculateLineCents(line))}
    </Text>
  );
}

function UnseatedLine({ line }: { line: CartLine }): ReactElement {
  const { offer, quantity } = line;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMoney } = useFormat();
  const getSlotLabel = useSlotLabel();
  const editCart = useCartEdit();
  const { isNarrow } = useLayout();
  const [isTyping, setIsTyping] = useState(false);
  const name = offer.categoryName;

  return (
    <View style={styles.line}>
      <View style={styles.texts}>
        <LineTexts
          title={name}
          caption={`${getSlotLabel(offer.slotStartsAt)} · ${formatMoney(offer.priceCents)}`}
        />
      </View>
      <View style={[styles.stepper, { borderColor: colors.border }]}>
        <IconButton
          icon="remove"
          iconSize={18}
          label={t('sale.tiles.removeOne', { name })}
          onPress={() => editCart(changeQuantity(offer, -1))}
        />
        <Touchable
          aria-label={t('sale.tiles.quantity', { name, quantity })}
          onPress={() => setIsTyping(true)}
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
      {!isNarrow && <LineTotal line={line} />}
      {isTyping && (
        <QuantityDialog
          offer={offer}
          initialQuantity={quantity}
          onClose={() => setIsTyping(false)}
        />
      )}
    </View>
  );
}

function SeatLine({ line, seat }: { line: CartLine; seat: CartSeat }): ReactElement {
  const { t } = useTranslation();
  const getSlotLabel = useSlotLabel();
  const editCart = useCartEdit();
  const dispatch = useAppDispatch();
  const { categoryName, slotStartsAt } = line.offer;
  return (
    <View style={styles.line}>
      <Touchable
        aria-label={t('sale.cart.changePrice', { name: `${seat.label}, ${categoryName}` })}
        onPress={() => dispatch(seatPriceChoiceOpened(line.id))}
        style={styles.texts}
      >
        <LineTexts title={seat.label} caption={`${categoryName} · ${getSlotLabel(slotStartsAt)}`} />
      </Touchable>
      <IconButton
        icon="close"
        iconSize={20}
        label={t('sale.cart.remove', { name: seat.label })}
        onPress={() => editCart(removeLines([line.id]))}
      />
      <LineTotal line={line} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 10 },
  texts: { flex: 1, justifyContent: 'center', borderRadius: radii.small },
  stepper: { flexDirection: 'row', borderWidth: 1, borderRadius: radii.control },
  quantity: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.small },
  footer: { paddingBottom: spacing.xs },
  total: { minWidth: 60 },
});
