import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { ListDetailScreen } from '@/components/ListDetailScreen';
import { PagedList } from '@/components/PagedList';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useListClosedDaysInfiniteQuery } from '@/core/cash-book/queries';
import type { CashBookScreenProps } from '@/core/navigation/cash-book-routes';
import { selectRegister } from '@/core/session/selectors';
import { useLayout } from '@/hooks/use-layout';
import { useAppSelector } from '@/hooks/use-store';
import { ClosedDayRow } from './ClosedDayRow';
import { ClosedDayPane } from './report/ClosedDayPane';

export function PastDaysScreen({ navigation }: CashBookScreenProps<'PastDays'>): ReactElement {
  const { t } = useTranslation();
  const registerName = useAppSelector((state) => selectRegister(state)?.name);
  const query = useListClosedDaysInfiniteQuery();
  const { isTablet } = useLayout();
  const [selectedId, setSelectedId] = useState<string>();
  const days = query.data?.pages.flatMap((page) => page.days);
  const selectedDay = days?.find(({ id }) => id === selectedId) ?? days?.[0];

  function openDay(dayId: string): void {
    setSelectedId(dayId);
    if (!isTablet) navigation.navigate('DayReport', { dayId });
  }

  return (
    <ListDetailScreen
      layout="bare"
      header={
        <ScreenHeader
          title={t('cashBook.pastDays')}
          subtitle={registerName}
          onBack={navigation.goBack}
        />
      }
      detail={selectedDay && <ClosedDayPane key={selectedDay.id} day={selectedDay} />}
    >
      <PagedList
        query={query}
        items={days}
        renderRow={(day) => (
          <ClosedDayRow
            day={day}
            isSelected={isTablet && day === selectedDay}
            onPress={() => openDay(day.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon="calendar-outline"
            title={t('cashBook.days.emptyTitle')}
            message={t('cashBook.days.emptyMessage')}
          />
        }
      />
    </ListDetailScreen>
  );
}
