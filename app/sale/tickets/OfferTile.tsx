import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { FittedAmount } from '@/components/FittedAmount';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { changeQuantity } from '@/core/cart/edit-cart';
import { selectCartLine } from '@/core/cart/selectors';
import { selectAvailableCount } from '@/core/catalogue/selectors';
import { getOfferId } from '@/domain/cart';
import type { SlotOffer } from '@/domain/cart-offers';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useAppSelector } from '@/hooks/use-store';
import { getCategoryColor } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';
import { QuantityDialog } from '../cart/QuantityDialog';
import { useCartEdit } from '../cart/use-cart-edit';
import { TILE_CONTROLS_WIDTH, TileControls } from './TileControls';

interface OfferTileProps {
  offer: SlotOffer;
  onChooseSeat: () => void;
}

/** Reads its own quantity from the store, so that a tap re-renders no other tile. */
export function OfferTile({ offer, onChooseSeat }: OfferTileProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { isTablet, isNarrow, isWide } = useLayout();
  const editCart = useCartEdit();
  const offerId = getOfferId(offer);
  const quantity = useAppSelector((state) => selectCartLine(state, offerId)?.quantity ?? 0);
  const isAvailable = useAppSelector((state) => selectAvailableCount(state, offer) > 0);
  const [isTyping, setIsTyping] = useState(false);

  const isInCart = quantity > 0;
  const isSoldOut = !isAvailable && !isInCart;
  const name = offer.categoryName;
  const price = formatMoney(offer.priceCents);
  const describeOffer = (): { text: string; icon?: IconName } => {
    if (isSoldOut) return { text: t('sale.capacity.soldOut') };
    if (offer.requiresSeat) return { text: t('sale.tiles.chooseSeat'), icon: 'grid-outline' };
    if (offer.requiresName) return { text: t('sale.tiles.nameRequired'), icon: 'person-outline' };
    return { text: offer.description };
  };
  const caption = describeOffer();

  return (
    <>
      <Card
        isSelected={isInCart}
        isDisabled={isSoldOut}
        accessibilityLabel={
          isSoldOut || offer.requiresSeat
            ? `${name}, ${price}, ${caption.text}`
            : t('sale.tiles.add', { name, price })
        }
        onPress={() => (offer.requiresSeat ? onChooseSeat() : editCart(changeQuantity(offer, 1)))}
        style={[styles.tile, isNarrow ? styles.rowTile : { minHeight: isTablet ? 140 : 116 }]}
      >
        <View style={[styles.texts, isNarrow && isInCart && styles.besideControls]}>
          <View style={styles.row}>
            {!offer.requiresSeat && (
              <View
                style={[styles.dot, { backgroundColor: getCategoryColor(offer.categoryIndex) }]}
              />
            )}
            <Text variant="subheading" numberOfLines={isTablet ? 3 : 2} style={styles.fill}>
              {name}
            </Text>
          </View>
          <View style={styles.captionRow}>
            {isNarrow && (
              <Text variant="bodyStrong" isTabular style={styles.rowPrice}>
                {price}
              </Text>
            )}
            {caption.icon && <Icon name={caption.icon} size={13} color="muted" />}
            <Text
              variant="caption"
              color="muted"
              numberOfLines={isTablet ? 2 : 1}
              style={styles.fill}
            >
              {caption.text}
            </Text>
          </View>
        </View>
        {!isNarrow && (
          <FittedAmount
            variant="price"
            fittingLength={isInCart && !isWide ? 6.5 : 11}

            style={isInCart && styles.besideControls}
          >
            {price}
          </FittedAmount>
        )}
      </Card>
      {isInCart && (
        <TileControls
          name={name}
          quantity={quantity}
          onRemove={() => editCart(changeQuantity(offer, -1))}
          onType={() => setIsTyping(true)}
        />
      )}
      {isTyping && (
        <QuantityDialog
          offer={offer}
          initialQuantity={quantity}
          onClose={() => setIsTyping(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.sm, padding: 14 },
  texts: { gap: 2 },
  row: { flexDirection: 'row', gap: 7 },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flex: 1, minWidth: 0 },
  dot: { width: 9, height: 9, marginTop: 6, borderRadius: radii.pill },
  besideControls: { marginRight: TILE_CONTROLS_WIDTH },
  // In one column a tile is a low row, so that several fit above the cart.
  rowTile: { paddingVertical: 7 },
  rowPrice: { marginRight: spacing.xs },
});
