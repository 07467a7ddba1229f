import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { SectionLabel } from '@/components/SectionLabel';
import { refreshCashBook } from '@/core/cash-book/refresh';
import {
  selectCanRecordFloat,
  selectCashBookEntries,
  selectIsFloatMissing,
  selectStoredCashBook,
} from '@/core/cash-book/selectors';
import type { CashBookNavigation } from '@/core/navigation/cash-book-routes';
import { selectTimeZone } from '@/core/session/selectors';
import { CASH_BOOK_PAGE_SIZE } from '@/domain/api/cash-book';
import { toIsoDate } from '@/domain/dates';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useServerTime } from '@/hooks/use-server-time';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { spacing } from '@/theme/layout';
import { BalanceCard } from './BalanceCard';
import { CashBookActions } from './CashBookActions';
import { EntryRow } from './EntryRow';
import { TakingsPane } from './report/TakingsPane';

interface OpenDayProps {
  navigation: CashBookNavigation;
  openedAt: string;
}

/** The balance and the latest entries; on a tablet, beside the day's takings. */
export function OpenDay({ navigation, openedAt }: OpenDayProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isTablet } = useLayout();
  const { formatDate } = useFormat();
  const now = useServerTime();
  const timeZone = useAppSelector(selectTimeZone);
  const entries = useAppSelector(selectCashBookEntries);
  const { day, entries: storedEntries } = useAppSelector(selectStoredCashBook);
  const isFloatOffered = useAppSelector(
    (state) => selectIsFloatMissing(state) && selectCanRecordFloat(state),
  );
  const businessDate = day?.businessDate ?? toIsoDate(openedAt, timeZone);

  const isOpenedToday = toIsoDate(openedAt, timeZone) === toIsoDate(now, timeZone);
  const periodLabel = isOpenedToday
    ? t('common.today')
    : t('cashBook.since', { date: formatDate(openedAt, 'dayMonth') });

  const header = (
    <>
      <BalanceCard />
      <CashBookActions navigation={navigation} />
      {isFloatOffered && (
        <Banner
          tone="primary"
          title={t('cashBook.noFloat.title')}
          action={{
            label: t('cashBook.noFloat.action'),
            onPress: () => navigation.navigate('OpeningFloat'),
          }}
        />
      )}
      <View style={styles.links}>
        <SectionLabel style={styles.label}>{periodLabel}</SectionLabel>
        {day && !isTablet && (
          <Button
            variant="text"
            size="small"
            icon="stats-chart"
            label={t('cashBook.takings')}
            onPress={() => navigation.navigate('DayReport', { dayId: day.id })}
          />
        )}
        <Button
          variant="text"
          size="small"
          icon="calendar-outline"
          label={t('cashBook.pastDays')}
          onPress={() => navigation.navigate('PastDays')}
        />
      </View>
    </>
  );
  const footer = day && storedEntries.length >= CASH_BOOK_PAGE_SIZE && (
    <Button
      variant="text"
      label={t('cashBook.allEntries')}
      onPress={() => navigation.navigate('DayEntries', { dayId: day.id, businessDate })}
    />
  );

  return (
    <View style={styles.panes}>
      <View style={styles.pane}>
        <CardList
          items={entries}
          renderRow={(entry) => <EntryRow entry={entry} businessDate={businessDate} />}
          header={header}
          footer={footer || null}
          onRefresh={() => dispatch(refreshCashBook())}
        />
      </View>
      {isTablet && day && <TakingsPane dayId={day.id} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },

  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
    marginRight: -spacing.sm,
  },
  label: { flex: 1, minWidth: 56, marginTop: 0 },
});
