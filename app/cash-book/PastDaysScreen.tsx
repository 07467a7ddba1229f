import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useListClosedDaysInfiniteQuery } from '@/core/cash-book/queries';
import type { CashBookScreenProps } from '@/core/navigation/cash-book-routes';
import { selectRegister } from '@/core/session/selectors';
import { useAppSelector } from '@/hooks/use-store';
import { ClosedDayRow } from './ClosedDayRow';
import { PagedListScreen } from '@/components/PagedListScreen';

export function PastDaysScreen({ navigation }: CashBookScreenProps<'PastDays'>): ReactElement {
  const { t } = useTranslation();
  const registerName = useAppSelector((state) => selectRegister(state)?.name);
  const query = useListClosedDaysInfiniteQuery();
  return (
    <PagedListScreen
      header={
        <ScreenHeader
          title={t('cashBook.pastDays')}
          subtitle={registerName}
          onBack={navigation.goBack}
        />
      }
      query={query}
      items={query.data?.pages.flatMap(({ days }) => days)}
      renderRow={(day) => (
        <ClosedDayRow
          day={day}
          onPress={() => navigation.navigate('DayReport', { dayId: day.id })}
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
  );
}
