import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Card } from '@/components/Card';
import { DateBadge } from '@/components/DateBadge';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { selectCurrentSlot, selectSlotCapacity } from '@/core/catalogue/selectors';
import { isCapacityLow } from '@/domain/capacity';
import { useFormat } from '@/hooks/use-format';
import { useLanguage } from '@/hooks/use-language';
import { useAppSelector } from '@/hooks/use-store';
import { spacing } from '@/theme/layout';
import type { EventDay } from './list-event-days';

interface EventCardProps {
  eventDay: EventDay;
  nowMs: number;
  onPress: (eventId: string) => void;
}

export function EventCard({ eventDay, nowMs, onPress }: EventCardProps): ReactElement | null {
  const { event, timeSlots, startsAtMs } = eventDay;
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatCount, formatDate, formatTime } = useFormat();
  const slot = useAppSelector((state) => selectCurrentSlot(state, timeSlots, nowMs));
  const capacity = useAppSelector(
    (state) => selectSlotCapacity(state, slot?.id ?? ''),
    shallowEqual,
  );
  if (!slot) return null;

  const { availableCount, size } = capacity;
  const hasSeveralSlots = timeSlots.length > 1;
  const isSeated = slot.seatingPlanId !== null;
  const weekday = startsAtMs > nowMs ? `${formatDate(startsAtMs, 'weekday')} ` : '';
  const times = hasSeveralSlots
    ? `${formatTime((timeSlots[0] ?? slot).startsAt)}–${formatTime((timeSlots.at(-1) ?? slot).endsAt)}`
    : formatTime(slot.startsAt);
  const caption = [event.venue[language], weekday + times].filter(Boolean).join(' · ');

  const describeCapacity = (): string => {
    if (availableCount === 0) return t('sale.capacity.soldOut');
    const counts = { available: formatCount(availableCount), size: formatCount(size) };
    const limitKey = hasSeveralSlots ? 'left' : 'leftOf';
    const text = t(`sale.capacity.${Number.isFinite(size) ? limitKey : 'unlimited'}`, counts);
    if (!hasSeveralSlots) return text;
    return t('sale.events.nextSlot', { time: formatTime(slot.startsAt), capacity: text });
  };

  return (
    <Card
      onPress={() => onPress(event.id)}
      accessibilityLabel={[
        event.title[language],
        formatDate(startsAtMs, 'dayMonth'),
        caption,
        describeCapacity(),
      ].join(', ')}
      style={styles.card}
    >
      <View style={styles.row}>
        <DateBadge dayMs={startsAtMs} />
        <View style={styles.fill}>
          <Text variant="subheading" numberOfLines={2}>
            {event.title[language]}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {caption}
          </Text>
        </View>
        <Icon name="chevron-forward" size={20} />
      </View>
      {Number.isFinite(size) && (
        <ProgressBar
          label={t('sale.capacity.sold')}
          fraction={size === 0 ? 1 : 1 - availableCount / size}
          tone={isCapacityLow(capacity) ? 'warning' : 'primary'}
        />
      )}
      <View style={[styles.row, styles.footer]}>
        <Text variant="caption" color="muted" style={styles.fill}>
          {describeCapacity()}
        </Text>
        {(isSeated || hasSeveralSlots) && (
          <StatusPill
            tone="primary"
            label={t(isSeated ? 'sale.events.seated' : 'sale.events.timeSlots')}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 10, padding: 14, justifyContent: 'space-between' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  footer: { minHeight: 26 },
  fill: { flex: 1 },
});
