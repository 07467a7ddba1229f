import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { TimeSlot } from '@/domain/api/catalogue';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { spacing } from '@/theme/layout';
import { DayButton } from './DayButton';
import { listPickerSlots } from './list-picker-slots';
import { SlotChip } from './SlotChip';
import type { SlotSelection } from './use-slot-selection';

interface SlotPickerProps extends SlotSelection {
  timeSlot: TimeSlot;
  nowMs: number;
}

const TIME_CHIP_WIDTH = 78;
const DATE_CHIP_WIDTH = 156;
/** Up to this many slots a day, one row lists all days, as for the performances of a play. */
const MAX_DATED_SLOTS_PER_DAY = 2;

export function SlotPicker(props: SlotPickerProps): ReactElement {
  const { days, timeSlot, nowMs, chooseSlot, chooseDay } = props;
  const { formatRelativeDay, formatTime } = useFormat();
  const { gutter } = useLayout();
  const { fontScale } = useWindowDimensions();
  const listRef = useRef<FlatList<TimeSlot>>(null);

  const selectedDay = days.find(({ timeSlots }) => timeSlots.includes(timeSlot));
  const isDated = days.every(({ timeSlots }) => timeSlots.length <= MAX_DATED_SLOTS_PER_DAY);
  const listedSlots = isDated
    ? days.flatMap((day) => day.timeSlots)
    : selectedDay && listPickerSlots(days, selectedDay, nowMs);
  const hasDayButton = !isDated && days.length > 1;
  const chipWidth = Math.round((isDated ? DATE_CHIP_WIDTH : TIME_CHIP_WIDTH) * fontScale);
  const stride = chipWidth + spacing.sm;
  const selectedIndex = listedSlots?.indexOf(timeSlot) ?? 0;

  // The previous slot stays in view, for a buyer who is a little late.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: Math.max(0, selectedIndex - 1) * stride });
  }, [selectedIndex, stride]);

  const formatSlot = ({ startsAt }: TimeSlot): string =>
    isDated
      ? `${formatRelativeDay(startsAt, nowMs)} ${formatTime(startsAt)}`
      : formatTime(startsAt);

  return (
    <View style={[styles.picker, { marginRight: -gutter, marginLeft: hasDayButton ? 0 : -gutter }]}>
      {hasDayButton && selectedDay && (
        <DayButton days={days} selectedDay={selectedDay} nowMs={nowMs} onSelect={chooseDay} />
      )}
      <FlatList
        ref={listRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        data={listedSlots}
        windowSize={5}
        getItemLayout={(_slots, index) => ({ index, length: stride, offset: index * stride })}
        contentContainerStyle={{ paddingLeft: hasDayButton ? 0 : gutter, paddingRight: spacing.sm }}
        renderItem={({ item: slot }) => (
          <View style={{ width: stride }}>
            <SlotChip
              timeSlotId={slot.id}
              label={formatSlot(slot)}
              width={chipWidth}
              isSelected={slot.id === timeSlot.id}
              onPress={chooseSlot}
            />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', gap: spacing.sm },
});
