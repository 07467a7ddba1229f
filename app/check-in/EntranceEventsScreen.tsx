import { useIsFocused } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DateBadge } from '@/components/DateBadge';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionLabel } from '@/components/SectionLabel';
import { SkeletonList } from '@/components/Skeleton';
import { checkInQueries } from '@/core/check-in/queries';
import { selectIsOnline } from '@/core/connection/selectors';
import type { CheckInScreenProps } from '@/core/navigation/check-in-routes';
import { selectTimeZone } from '@/core/session/selectors';
import type { EntranceEvent } from '@/domain/api/check-in';
import { calculateDayOffset } from '@/domain/dates';
import { useFormat } from '@/hooks/use-format';
import { useLanguage } from '@/hooks/use-language';
import { useRefresh } from '@/hooks/use-refresh';
import { useServerTime } from '@/hooks/use-server-time';
import { useAppSelector } from '@/hooks/use-store';
import { spacing } from '@/theme/layout';

const POLL_INTERVAL_MS = 60_000;

export function EntranceEventsScreen({
  navigation,
}: CheckInScreenProps<'EntranceEvents'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const isFocused = useIsFocused();

  const { data, error, isFetching, refetch } = checkInQueries.useListEntranceEventsQuery(
    undefined,
    { pollingInterval: isFocused ? POLL_INTERVAL_MS : 0 },
  );

  const refresh = useRefresh(refetch);

  function renderContent(): ReactElement {
    if (!isOnline) {
      const texts = { title: t('checkIn.offline.title'), message: t('checkIn.offline.message') };
      return <EmptyState icon="cloud-offline-outline" tone="warning" {...texts} />;
    }
    if (!data && error) {
      return <ErrorState error={error} onRetry={() => void refetch()} isRetrying={isFetching} />;
    }
    if (!data) return <SkeletonList rowCount={4} />;
    if (data.events.length === 0) {
      const texts = { title: t('checkIn.noEvents.title'), message: t('checkIn.noEvents.message') };
      return <EmptyState icon="calendar-outline" {...texts} />;
    }
    return (
      <EventSections
        events={data.events}
        onSelect={(event) => navigation.navigate('Scan', { event })}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('checkIn.title')} subtitle={t('checkIn.subtitle')} />}
      {...refresh}
    >
      {renderContent()}
    </Screen>
  );
}

interface EventSectionsProps {
  events: EntranceEvent[];
  onSelect: (event: EntranceEvent) => void;
}

function EventSections({ events, onSelect }: EventSectionsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatTime, formatDate } = useFormat();
  const timeZone = useAppSelector(selectTimeZone);
  const nowMs = useServerTime();

  const getStartMs = ({ timeSlots: [firstSlot] }: EntranceEvent): number =>
    firstSlot ? Date.parse(firstSlot.startsAt) : nowMs;
  const isToday = (event: EntranceEvent): boolean =>
    calculateDayOffset(getStartMs(event), nowMs, timeZone) <= 0;
  const sections = [
    { label: t('common.today'), events: events.filter(isToday) },
    { label: t('checkIn.upcoming'), events: events.filter((event) => !isToday(event)) },
  ].filter((section) => section.events.length > 0);

  function describeEvent(event: EntranceEvent): string {
    const day = isToday(event) ? '' : formatDate(getStartMs(event), 'weekday');
    const time =
      event.timeSlots.length > 1 ? t('checkIn.timeSlots') : formatTime(getStartMs(event));
    return [event.venue[language], day, time].filter(Boolean).join(' · ');
  }

  return (
    <>
      {sections.map((section) => (
        <Fragment key={section.label}>
          <SectionLabel>{section.label}</SectionLabel>
          <ListGroup>
            {section.events.map((event) => (
              <ListRow
                key={event.id}
                leading={<DateBadge dayMs={Math.max(getStartMs(event), nowMs)} />}
                captionLineCount={2}
                style={styles.row}
                title={event.title[language]}
                caption={describeEvent(event)}
                hasChevron
                onPress={() => onSelect(event)}
              />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
