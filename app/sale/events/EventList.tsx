import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '@/components/Card';
import { SectionLabel } from '@/components/SectionLabel';
import { Skeleton } from '@/components/Skeleton';
import { useLayout } from '@/hooks/use-layout';
import { radii, spacing } from '@/theme/layout';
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
      refreshing={isRefreshing}
      onRefresh={onRefresh}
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

export function EventListSkeleton(): ReactElement {
  const { t } = useTranslation();
  const { gutter } = useLayout();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ padding: gutter, gap: spacing.md }}
    >
      <Skeleton width={64} />
      {[0, 1, 2].map((index) => (
        <Card key={index}>
          <View style={styles.row}>
            <Skeleton width={48} height={48} radius={radii.control} />
            <View style={styles.skeletonLines}>
              <Skeleton width="60%" />
              <Skeleton width="40%" height={10} />
            </View>
          </View>
          <View style={styles.skeletonFooter}>
            <Skeleton height={5} />
            <Skeleton width="35%" height={10} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.md },
  cell: { flex: 1 },
  skeletonLines: { flex: 1, justifyContent: 'center', gap: spacing.sm },
  skeletonFooter: { gap: spacing.md },
});
