import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Divider } from '@/components/Divider';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { removeLines } from '@/core/cart/edit-cart';
import { selectCartLines } from '@/core/cart/selectors';
import { seatPriceChoiceOpened } from '@/core/seats/slice';
import { calculateLineCents, type CartLine, type CartSeat } from '@/domain/cart';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { radii, spacing } from '@/theme/layout';
import { HoldCountdown } from '../seat-plan/HoldCountdown';
import { QuantityDialog } from './QuantityDialog';
import { QuantityStepper } from './QuantityStepper';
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

function LineTexts({ title, caption }: { title?: string; caption: string }): ReactElement {
  return (
    <>
      {title !== undefined && <Text variant="bodyStrong">{title}</Text>}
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

/** A longer name does not fit beside the stepper and the total. */
const MAX_INLINE_NAME_LENGTH = 14;

function UnseatedLine({ line }: { line: CartLine }): ReactElement {
  const { categoryName, slotStartsAt, priceCents } = line.offer;
  const { formatMoney } = useFormat();
  const getSlotLabel = useSlotLabel();
  const { isNarrow, isTablet, isWide } = useLayout();
  const [isTyping, setIsTyping] = useState(false);
  const isStacked = (isTablet && !isWide) || categoryName.length > MAX_INLINE_NAME_LENGTH;
  const caption = `${getSlotLabel(slotStartsAt)} · ${formatMoney(priceCents)}`;

  return (
    <View style={styles.line}>
      {isStacked && (
        <View style={styles.row}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.stackedTitle}>
            {categoryName}
          </Text>
          <LineTotal line={line} />
        </View>
      )}
      <View style={styles.row}>
        <View style={styles.texts}>
          <LineTexts title={isStacked ? undefined : categoryName} caption={caption} />
        </View>
        <QuantityStepper line={line} onType={() => setIsTyping(true)} />
        {!isStacked && !isNarrow && <LineTotal line={line} />}
      </View>
      {isTyping && (
        <QuantityDialog
          offer={line.offer}
          initialQuantity={line.quantity}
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
    <View style={[styles.line, styles.row]}>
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
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  line: { gap: spacing.xs, paddingVertical: 10 },
  stackedTitle: { flex: 1, minWidth: 0 },
  texts: { flex: 1, justifyContent: 'center', borderRadius: radii.small },
  footer: { paddingBottom: spacing.xs },
  total: { minWidth: 60 },
});
