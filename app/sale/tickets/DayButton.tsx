import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Dialog } from '@/components/Dialog';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { TimeSlot } from '@/domain/api/catalogue';
import type { SlotDay } from '@/domain/time-slots';
import { useFormat } from '@/hooks/use-format';
import { useTheme } from '@/hooks/use-theme';
import { radii, spacing } from '@/theme/layout';
import { SLOT_CHIP_HEIGHT } from './SlotChip';

interface DayButtonProps {
  days: SlotDay<TimeSlot>[];
  selectedDay: SlotDay<TimeSlot>;
  nowMs: number;
  onSelect: (day: SlotDay<TimeSlot>) => void;
}

export function DayButton({ days, selectedDay, nowMs, onSelect }: DayButtonProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { formatRelativeDay } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const label = formatRelativeDay(selectedDay.startsAtMs, nowMs, 'dayMonth');
  // Another day than today stands out, because selling it by mistake costs a cancellation.
  const tone = selectedDay.startsAtMs > nowMs ? 'warning' : 'primary';

  return (
    <>
      <Touchable
        aria-label={t('sale.slots.dayButton', { day: label })}
        onPress={() => setIsOpen(true)}
        style={[styles.button, { backgroundColor: tones[tone].tint }]}
      >
        <Icon name="calendar-outline" size={18} color={tone} />
        <Text variant="small" weight="semibold" color={tone} maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </Touchable>
      {isOpen && (
        <Dialog isVisible title={t('sale.slots.chooseDay')} onDismiss={() => setIsOpen(false)}>
          <View style={styles.days}>
            {days.map((day) => (
              <Chip
                key={day.startsAtMs}
                label={formatRelativeDay(day.startsAtMs, nowMs)}
                isSelected={day === selectedDay}
                onPress={() => {
                  setIsOpen(false);
                  onSelect(day);
                }}
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: SLOT_CHIP_HEIGHT,
    minHeight: SLOT_CHIP_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
  days: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
