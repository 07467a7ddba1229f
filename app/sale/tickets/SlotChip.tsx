import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { type ContentColor, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { selectSlotCapacity } from '@/core/catalogue/selectors';
import { isCapacityLow } from '@/domain/capacity';
import { useFormat } from '@/hooks/use-format';
import { useHaptics } from '@/hooks/use-haptics';
import { useAppSelector } from '@/hooks/use-store';
import { useTheme } from '@/hooks/use-theme';
import { radii } from '@/theme/layout';

interface SlotChipProps {
  timeSlotId: string;
  label: string;
  width: number;
  isSelected: boolean;
  onPress: (timeSlotId: string) => void;
}

export const SLOT_CHIP_HEIGHT = 56;

/** A full slot stays selectable: it can still offer categories without a limit. */
export function SlotChip(props: SlotChipProps): ReactElement {
  const { timeSlotId, label, width, isSelected, onPress } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatCount } = useFormat();
  const { playTap } = useHaptics();
  const capacity = useAppSelector((state) => selectSlotCapacity(state, timeSlotId), shallowEqual);

  const isFull = capacity.availableCount === 0;
  const isLow = !isFull && isCapacityLow(capacity);
  const limitKey = Number.isFinite(capacity.size) ? 'left' : 'unlimited';
  const caption = t(`sale.capacity.${isFull ? 'full' : limitKey}`, {
    available: formatCount(capacity.availableCount),
  });
  const pickColor = (idleColor: ContentColor): ContentColor =>
    isSelected ? 'onPrimary' : idleColor;
  const surfaceStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: isFull ? colors.background : colors.card, borderColor: colors.border };

  return (
    <Touchable
      aria-label={`${label}, ${caption}`}
      aria-selected={isSelected}
      onPress={() => {
        playTap();
        onPress(timeSlotId);
      }}
      style={[styles.chip, surfaceStyle, { width }]}
    >
      <Text variant="bodyStrong" color={pickColor(isFull ? 'muted' : 'text')} numberOfLines={1}>
        {label}
      </Text>
      <Text
        variant="small"
        color={pickColor(isLow ? 'warning' : 'muted')}
        weight={isLow ? 'semibold' : 'regular'}
        numberOfLines={1}
      >
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: SLOT_CHIP_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
