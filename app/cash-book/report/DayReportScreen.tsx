import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useGetDayReportQuery } from '@/core/cash-book/queries';
import type { CashBookScreenProps } from '@/core/navigation/cash-book-routes';
import { useFormat } from '@/hooks/use-format';
import { useRefresh } from '@/hooks/use-refresh';
import { maxWidths } from '@/theme/layout';
import { ClosingSummary } from './ClosingSummary';
import { EntriesLink } from './EntriesLink';
import { PrintReportButton } from './PrintReportButton';
import { ReportDetails } from './ReportDetails';
import { ReportPlaceholder } from './ReportPlaceholder';
import { TakingsSummary } from './TakingsSummary';

const POLL_INTERVAL_MS = 15_000;

/** The interim report of the open day, or the Z report of a closed one. */
export function DayReportScreen({
  navigation,
  route,
}: CashBookScreenProps<'DayReport'>): ReactElement {
  const { dayId, closedReport } = route.params;
  const { t } = useTranslation();
  const { formatBusinessDate } = useFormat();
  const query = useGetDayReportQuery(dayId, { pollingInterval: POLL_INTERVAL_MS });
  // The cache may still hold the interim report of a day that was closed a moment ago.
  const report = query.currentData?.close ? query.currentData : (closedReport ?? query.currentData);

  const { isRefreshing, refresh } = useRefresh(query.refetch);
  const header = (
    <ScreenHeader
      title={report?.close ? t('cashBook.report.zTitle', report.day) : t('cashBook.takings')}
      subtitle={report && formatBusinessDate(report.day.businessDate, 'weekdayDate')}
      onBack={navigation.goBack}
    />
  );
  if (!report) {
    return (
      <Screen header={header}>
        <ReportPlaceholder {...query} />
      </Screen>
    );
  }

  const printButton = <PrintReportButton report={report} />;
  const doneButton = <Button label={t('common.done')} onPress={navigation.goBack} />;
  return (
    <Screen
      isRefreshing={isRefreshing}
      onRefresh={refresh}
      width="full"
      header={header}
      footer={<View style={styles.footer}>{closedReport ? doneButton : printButton}</View>}
    >
      <Columns
        left={
          <>
            {report.close && (
              <ClosingSummary close={report.close} isJustClosed={Boolean(closedReport)} />
            )}
            <TakingsSummary report={report} />
          </>
        }
        right={
          <>
            <ReportDetails report={report} />
            <EntriesLink report={report} />
            {closedReport && printButton}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { width: '100%', maxWidth: maxWidths.narrow, alignSelf: 'center' },
});
