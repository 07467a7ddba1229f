import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useListClosedDaysInfiniteQuery } from '@/core/cash-book/queries';
import { selectCanRecordFloat } from '@/core/cash-book/selectors';
import type { CashBookNavigation } from '@/core/navigation/cash-book-routes';
import { useAppSelector } from '@/hooks/use-store';
import { ClosedDayRow } from './ClosedDayRow';

/** The Cash Book between a day close and the next float. */
export function NoOpenDay({ navigation }: { navigation: CashBookNavigation }): ReactElement {
  const { t } = useTranslation();
  const canRecordFloat = useAppSelector(selectCanRecordFloat);
  const lastDay = useListClosedDaysInfiniteQuery().data?.pages[0]?.days[0];
  const floatAction = {
    label: t('cashBook.closed.action'),
    variant: 'primary',
    onPress: () => navigation.navigate('OpeningFloat'),
  } as const;

  return (
    <>
      <EmptyState
        icon="wallet-outline"
        title={t('cashBook.closed.title')}
        message={t('cashBook.closed.message')}
        action={canRecordFloat ? floatAction : undefined}
      />
      {lastDay && (
        <ListGroup>
          <ClosedDayRow
            day={lastDay}
            onPress={() => navigation.navigate('DayReport', { dayId: lastDay.id })}
          />
          <ListRow
            icon="calendar-outline"
            tone="neutral"
            title={t('cashBook.pastDays')}
            hasChevron
            onPress={() => navigation.navigate('PastDays')}
          />
        </ListGroup>
      )}
    </>
  );
}
