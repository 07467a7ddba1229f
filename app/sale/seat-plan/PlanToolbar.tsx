import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { type SeatLine, selectCartSeatLines } from '@/core/seats/selectors';
import { seatPriceChoiceOpened } from '@/core/seats/slice';
import { useFormat } from '@/hooks/use-format';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useTheme } from '@/hooks/use-theme';
import { radii, spacing } from '@/theme/layout';

const ZOOM_STEP = 1.8;

interface PlanToolbarProps {
  freeCount: number;
  isListShown: boolean;
  onViewToggle: () => void;
  onZoom: (factor: number) => void;
}

/** The price of the seat that was added last, one tap from its alternatives. */
function LastSeatPrice({ line }: { line: SeatLine }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatMoney } = useFormat();
  const price = `${line.offer.categoryName} ${formatMoney(line.offer.priceCents)}`;
  return (
    <Touchable
      aria-label={t('seats.price.change', { seat: line.seat.label, price })}
      onPress={() => dispatch(seatPriceChoiceOpened(line.id))}
      style={styles.price}
    >
      <View style={styles.priceTexts}>
        <Text variant="small" color="muted" numberOfLines={1} ellipsizeMode="head">
          {line.seat.label}
        </Text>
        <Text
          variant="caption"
          weight="semibold"
          color="primary"
          numberOfLines={1}
          ellipsizeMode="head"
        >
          {price}
        </Text>
      </View>
      <Icon name="chevron-down" color="primary" size={14} />
    </Touchable>
  );
}

export function PlanToolbar({
  freeCount,
  isListShown,
  onViewToggle,
  onZoom,
}: PlanToolbarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const lastLine = useAppSelector((state) => selectCartSeatLines(state).at(-1));
  return (
    <View style={[styles.toolbar, { borderTopColor: colors.border }]}>
      <IconButton
        icon={isListShown ? 'grid-outline' : 'list-outline'}
        label={t(isListShown ? 'seats.plan.showMap' : 'seats.plan.showList')}
        color="muted"
        onPress={onViewToggle}
      />
      <View style={styles.middle}>
        {lastLine ? (
          <LastSeatPrice line={lastLine} />
        ) : (
          <Text variant="caption" color="muted" align="center" numberOfLines={1}>
            {t('seats.plan.freeCount', { count: freeCount })}
          </Text>
        )}
      </View>
      <IconButton
        icon="remove"
        label={t('seats.plan.zoomOut')}
        color="muted"
        isDisabled={isListShown}
        onPress={() => onZoom(1 / ZOOM_STEP)}
      />
      <IconButton
        icon="add"
        label={t('seats.plan.zoomIn')}
        color="muted"
        isDisabled={isListShown}
        onPress={() => onZoom(ZOOM_STEP)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
  },
  middle: { flex: 1 },
  price: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.control,
  },
  priceTexts: { flexShrink: 1, alignItems: 'center' },
});
