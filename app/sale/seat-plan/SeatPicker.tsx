import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Card } from '@/components/Card';
import { selectCartPlanSeats, selectPreferredPriceCategoryId } from '@/core/seats/selectors';
import type { SlotSeats } from '@/core/seats/slice';
import type { PlanSeat, PreparedPlan } from '@/domain/seating/prepared-plan';
import { getSeatState } from '@/domain/seating/seat-states';
import { useFormat } from '@/hooks/use-format';
import { useAppSelector } from '@/hooks/use-store';
import { BestSeatsDialog } from './BestSeatsDialog';
import { CategoryBar } from './CategoryBar';
import { PlanToolbar } from './PlanToolbar';
import { SeatLegend } from './SeatLegend';
import { SeatList } from './SeatList';
import { SeatMap, type SeatMapHandle } from './SeatMap';
import { usePlanCategories } from './use-plan-categories';
import { useSeatToggle } from './use-seat-toggle';

/** The filter, the plan or its list, and the legend. */
export function SeatPicker({
  plan,
  slotSeats,
}: {
  plan: PreparedPlan;
  slotSeats: SlotSeats;
}): ReactElement {
  const { timeSlotId, states, priceCategoryIds } = slotSeats;
  const { formatMoney } = useFormat();
  const map = useRef<SeatMapHandle>(null);
  const [filterId, setFilterId] = useState(useAppSelector(selectPreferredPriceCategoryId));
  const [isListShown, setIsListShown] = useState(false);
  const [isBestSeatsOpen, setIsBestSeatsOpen] = useState(false);
  const { options, categoryColors } = usePlanCategories(timeSlotId, plan, filterId);
  const selectedSeats = useAppSelector(
    (state) => selectCartPlanSeats(state, timeSlotId),
    shallowEqual,
  );
  const toggleSeats = useSeatToggle(timeSlotId);

  const selectedSeatSet = new Set(selectedSeats);
  const isFree = (seat: PlanSeat): boolean =>
    getSeatState(states, seat.index) === 'free' && Boolean(categoryColors[seat.categoryIndex]);
  const isAvailable = (seat: PlanSeat): boolean => isFree(seat) && !selectedSeatSet.has(seat);
  const freeCount = plan.seats.filter(isFree).length;

  function getSeatCaption({ categoryIndex }: PlanSeat): string {
    const option = options.find(({ priceCategoryId }) =>
      priceCategoryIds[categoryIndex]?.includes(priceCategoryId),
    );
    return option ? `${option.name} ${formatMoney(option.priceCents)}` : '';
  }

  function holdBestSeats(seats: PlanSeat[]): void {
    setIsBestSeatsOpen(false);
    toggleSeats(seats);
    map.current?.showSeats(seats);
  }

  const choiceProps = { plan, isAvailable, getSeatCaption };
  const selectionProps = { selectedSeats, onSeatPress: (seat: PlanSeat) => toggleSeats([seat]) };
  return (
    <>
      <CategoryBar
        options={options}
        filterId={filterId}
        onFilterChange={setFilterId}
        onBestSeatsPress={() => setIsBestSeatsOpen(true)}
      />
      <Card style={styles.card}>
        <View style={styles.content}>
          {isListShown ? (
            <SeatList {...choiceProps} {...selectionProps} />
          ) : (
            <SeatMap
              {...selectionProps}
              ref={map}
              plan={plan}
              states={states}
              categoryColors={categoryColors}
            />
          )}
        </View>
        <PlanToolbar
          freeCount={freeCount}
          isListShown={isListShown}
          onViewToggle={() => setIsListShown(!isListShown)}
          onZoom={(factor) => map.current?.zoomBy(factor)}
        />
      </Card>
      <SeatLegend />
      {isBestSeatsOpen && (
        <BestSeatsDialog
          {...choiceProps}
          onConfirm={holdBestSeats}
          onDismiss={() => setIsBestSeatsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: 'hidden' },
  content: { flex: 1 },
});
