import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useListDayEntriesInfiniteQuery } from '@/core/cash-book/queries';
import type { CashBookScreenProps } from '@/core/navigation/cash-book-routes';
import { useFormat } from '@/hooks/use-format';
import { EntryRow } from './EntryRow';

export function DayEntriesScreen({
  navigation,
  route,
}: CashBookScreenProps<'DayEntries'>): ReactElement {
  const { dayId, businessDate } = route.params;
  const { t } = useTranslation();
  const { formatBusinessDate } = useFormat();
  const query = useListDayEntriesInfiniteQuery(dayId);
  return (
    <Screen
      layout="bare"
      header={
        <ScreenHeader
          title={t('cashBook.allEntries')}
          subtitle={formatBusinessDate(businessDate, 'weekdayDate')}
          onBack={navigation.goBack}
        />
      }
    >
      <PagedList
        query={query}
        items={query.currentData?.pages.flatMap(({ entries }) => entries)}
        renderRow={(entry) => <EntryRow entry={entry} businessDate={businessDate} />}
        emptyState={<EmptyState icon="wallet-outline" title={t('cashBook.noEntries')} />}
      />
    </Screen>
  );
}
