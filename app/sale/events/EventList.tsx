import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PullToRefresh } from '@/components/PullToRefresh';
import { SectionLabel } from '@/components/SectionLabel';
import { useLayout } from '@/hooks/use-layout';
import { spacing } from '@/theme/layout';
import { splitIntoRows } from '../split-into-rows';
import { EventCard } from './EventCard';
import type { EventDay } from './list-event-days';

interface EventListProps {
  eventDays: EventDay[];
  nowMs: number;
  isRefreshing: boolean;
  onRefresh: () => void;
  onSelect: (eventId: string) => void;
}

/** A section's label, or one row of cards. */
type ListItem = string | (EventDay | null)[];

export function EventList(props: EventListProps): ReactElement {
  const { eventDays, nowMs, isRefreshing, onRefresh, onSelect } = props;
  const { t } = useTranslation();
  const { isTablet, gutter } = useLayout();
  const insets = useSafeAreaInsets();

  const buildSection = (label: string, days: EventDay[]): ListItem[] =>
    days.length === 0 ? [] : [label, ...splitIntoRows(days, isTablet ? 2 : 1)];
  const todayDays = eventDays.filter(({ startsAtMs }) => startsAtMs <= nowMs);
  const laterDays = eventDays.filter(({ startsAtMs }) => startsAtMs > nowMs);

  return (
    <FlashList
      data={[
        ...buildSection(t('common.today'), todayDays),
        ...buildSection(t('sale.events.upcoming'), laterDays),
      ]}
      keyExtractor={(item) => (typeof item === 'string' ? item : (item[0]?.event.id ?? ''))}
      getItemType={(item) => typeof item}
      refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={onRefresh} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: gutter, paddingBottom: insets.bottom + spacing.xs }}
      renderItem={({ item }) => (
        <View style={styles.row}>
          {typeof item === 'string' ? (
            <SectionLabel>{item}</SectionLabel>
          ) : (
            item.map((eventDay, index) => (
              <View key={index} style={styles.cell}>
                {eventDay && <EventCard eventDay={eventDay} nowMs={nowMs} onPress={onSelect} />}
              </View>
            ))
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.md },
  cell: { flex: 1 },
});
