import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { selectCartLines, selectIsCartEmpty } from '@/core/cart/selectors';
import { selectLastSale } from '@/core/checkout/selectors';
import { calculateCartTotalCents, countTickets, hasSeats } from '@/domain/cart';
import { summariseSeatLabels } from '@/domain/seating/seat-label';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useAppSelector } from '@/hooks/use-store';
import { useTheme } from '@/hooks/use-theme';
import { radii, shadows, spacing } from '@/theme/layout';
import { PaymentButtons } from '../payment/PaymentButtons';
import { LastSaleCard } from '../result/LastSaleCard';
import { HoldCountdown } from '../seat-plan/HoldCountdown';
import { CartHeading } from './CartHeading';
import { CartLines } from './CartLines';
import { PersonaliseToggle } from './PersonaliseToggle';
import { useSlotLabel } from './use-slot-label';

interface CartSheetProps {
  hasQuickTender: boolean;
  emptyHint: string;
}

// The sheet is as high without a cart as with one. If it grew with the first ticket, a second tap
// on a low tile would land on quick tender and complete the sale.
const CONTENT_HEIGHT = 176;
const SWIPE_DISTANCE = 16;

export function CartSheet({ hasQuickTender, emptyHint }: CartSheetProps): ReactElement {
  const { colors } = useTheme();
  const { gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const cartId = useAppSelector((state) => state.cart.id);
  const lastSale = useAppSelector(selectLastSale);
  const isCartEmpty = useAppSelector(selectIsCartEmpty);

  return (
    <View
      style={[
        styles.sheet,
        {
          paddingHorizontal: gutter,
          paddingBottom: Math.max(insets.bottom, spacing.md),
          backgroundColor: colors.card,
        },
      ]}
    >
      {isCartEmpty && lastSale && hasQuickTender ? (
        <View style={styles.lastSale}>
          <LastSaleCard sale={lastSale} variant="large" />
        </View>
      ) : (
        <SheetContent key={cartId} hasQuickTender={hasQuickTender} emptyHint={emptyHint} />
      )}
    </View>
  );
}

function SheetContent({ hasQuickTender, emptyHint }: CartSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMoney } = useFormat();
  const { isNarrow } = useLayout();
  const { height } = useWindowDimensions();
  const getSlotLabel = useSlotLabel();
  const lines = useAppSelector(selectCartLines);
  const [isExpanded, setIsExpanded] = useState(false);

  useAndroidBack(isExpanded, () => setIsExpanded(false));

  const isEmpty = lines.length === 0;
  const total = formatMoney(calculateCartTotalCents(lines));
  const seatLabels = lines.flatMap(({ seat }) => seat?.label ?? []);
  const seatSummary = seatLabels.length === lines.length ? summariseSeatLabels(seatLabels) : null;
  const title = isEmpty
    ? t('sale.cart.empty')
    : (seatSummary ?? t('sale.ticketCount', { count: countTickets(lines) }));
  const contents = lines.map(({ quantity, offer }) => `${quantity} ${offer.categoryName}`);
  const slotLabels = [...new Set(lines.map(({ offer }) => offer.slotStartsAt))].map(getSlotLabel);
  const swipe = Gesture.Pan()
    .enabled(!isEmpty)
    .activeOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .runOnJS(true)
    .onEnd(({ translationY }) => setIsExpanded(translationY < 0));

  return (
    <>
      <GestureDetector gesture={swipe}>
        <View collapsable={false}>
          <Touchable
            aria-label={t(isExpanded ? 'sale.cart.collapse' : 'sale.cart.expand', {
              summary: `${title}, ${total}`,
            })}
            aria-expanded={isExpanded}
            isDisabled={isEmpty}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.summary}
          >
            <View style={[styles.handle, { backgroundColor: colors.border }]} />
            <View style={styles.summaryRow}>
              <View style={styles.summaryTexts}>
                <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="head">
                  {title}
                </Text>
                {hasSeats(lines) ? (
                  <HoldCountdown variant="caption" />
                ) : (
                  <Text variant="caption" color="muted" numberOfLines={1} ellipsizeMode="middle">
                    {isEmpty ? emptyHint : `${contents.join(', ')} · ${slotLabels.join(', ')}`}
                  </Text>
                )}
              </View>
              <Text variant="amountSmall" color={isEmpty ? 'muted' : 'text'}>
                {total}
              </Text>
            </View>
          </Touchable>
        </View>
      </GestureDetector>
      {isExpanded && (
        <Animated.View entering={FadeIn.duration(160)} style={styles.details}>
          <CartHeading />
          <CartLines style={[styles.lines, { maxHeight: height * 0.3 }]} />
          <PersonaliseToggle />
        </Animated.View>
      )}
      <PaymentButtons hasQuickTender={hasQuickTender && !(isExpanded && isNarrow)} />
    </>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.bottomSheet,
  },
  lastSale: { minHeight: CONTENT_HEIGHT, paddingTop: spacing.lg },
  summary: { minHeight: 70, gap: spacing.sm, paddingVertical: spacing.sm, opacity: 1 },
  handle: { width: 36, height: 4, alignSelf: 'center', borderRadius: radii.pill },
  summaryRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summaryTexts: { flex: 1 },
  details: { flexShrink: 1, marginBottom: spacing.md },
  lines: { flexGrow: 0 },
});
