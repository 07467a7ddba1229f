import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { selectTimeZone } from '@/core/session/selectors';
import type { EntranceEvent } from '@/domain/api/check-in';
import { calculateDayOffset } from '@/domain/dates';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useServerTime } from '@/hooks/use-server-time';
import { useAppSelector } from '@/hooks/use-store';
import { spacing } from '@/theme/layout';

export type EntranceSlot = EntranceEvent['timeSlots'][number];

interface SlotChipsProps {
  timeSlots: EntranceSlot[];
  /** Null: the slots that are on now. */
  selectedSlot: EntranceSlot | null;
  onSelect: (timeSlot: EntranceSlot | null) => void;
}

export function SlotChips({ timeSlots, selectedSlot, onSelect }: SlotChipsProps): ReactElement {
  const { t } = useTranslation();
  const { gutter, isTablet } = useLayout();
  const { formatTime, formatRelativeDay } = useFormat();
  const timeZone = useAppSelector(selectTimeZone);
  const nowMs = useServerTime();

  // On a phone the row scrolls to the edges of the screen.
  const overhang = isTablet ? 0 : gutter;
  // The selected slot stays visible after it has ended.
  const isSelectionListed = timeSlots.some(({ id }) => id === selectedSlot?.id);
  const listedSlots = selectedSlot && !isSelectionListed ? [selectedSlot, ...timeSlots] : timeSlots;

  function formatStart({ startsAt }: EntranceSlot): string {
    const isToday = calculateDayOffset(startsAt, nowMs, timeZone) === 0;
    const time = formatTime(startsAt);
    return isToday ? time : `${formatRelativeDay(startsAt, nowMs)} ${time}`;
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={[styles.row, { marginHorizontal: -overhang }]}
      contentContainerStyle={[styles.chips, { paddingHorizontal: overhang }]}
    >
      <Chip
        label={t('checkIn.currentSlots')}
        isSelected={selectedSlot === null}
        onPress={() => onSelect(null)}
      />
      {listedSlots.map((timeSlot) => (
        <Chip
          key={timeSlot.id}
          label={formatStart(timeSlot)}
          isSelected={timeSlot.id === selectedSlot?.id}
          onPress={() => onSelect(timeSlot)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginVertical: -spacing.xs },
  chips: { gap: spacing.sm },
});
