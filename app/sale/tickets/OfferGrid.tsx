import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { selectOffers } from '@/core/catalogue/selectors';
import { seatPricePreferred } from '@/core/seats/slice';
import type { TimeSlot } from '@/domain/api/catalogue';
import { useLanguage } from '@/hooks/use-language';
import { useLayout } from '@/hooks/use-layout';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { splitIntoRows } from '../split-into-rows';
import { useSaleNavigation } from '../use-sale-navigation';
import { OfferTile } from './OfferTile';

interface OfferGridProps {
  timeSlot: TimeSlot;
  nowMs: number;
}

/** Below this window width at the normal text size, the rail and the cart panel leave room for one column only. */
const TWO_COLUMN_TABLET_WIDTH = 810;

function useColumnCount(): number {
  const { isNarrow, isTablet, isWide } = useLayout();
  const { width, fontScale } = useWindowDimensions();
  if (isNarrow || (isTablet && width / fontScale < TWO_COLUMN_TABLET_WIDTH)) return 1;
  return isWide ? 3 : 2;
}

export function OfferGrid({ timeSlot, nowMs }: OfferGridProps): ReactElement {
  const { id: timeSlotId, eventId, seatingPlanId } = timeSlot;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const navigation = useSaleNavigation();
  const columnCount = useColumnCount();
  const offers = useAppSelector((state) => selectOffers(state, timeSlotId, language, nowMs));

  function openSeatPlan(priceCategoryId: string | null): void {
    dispatch(seatPricePreferred(priceCategoryId));
    navigation.navigate('SeatPlan', { eventId, timeSlotId });
  }

  if (offers.length === 0) {
    return (
      <EmptyState
        icon="ticket-outline"
        title={t('sale.tiles.emptyTitle')}
        message={t('sale.tiles.emptyMessage')}
      />
    );
  }
  return (
    <View style={styles.grid}>
      {seatingPlanId !== null && (
        <Button
          icon="grid-outline"
          label={t('sale.tiles.seatPlan')}
          onPress={() => openSeatPlan(null)}
        />
      )}
      {splitIntoRows(offers, columnCount).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((offer, columnIndex) => (
            <View key={offer?.priceCategoryId ?? columnIndex} style={styles.cell}>
              {offer && (
                <OfferTile offer={offer} onChooseSeat={() => openSeatPlan(offer.priceCategoryId)} />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 10 },
  row: { flexDirection: 'row', gap: 10 },
  cell: { flex: 1 },
});
