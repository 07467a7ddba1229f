import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGetDayReportQuery } from '@/core/cash-book/queries';
import { useLayout } from '@/hooks/use-layout';
import { spacing } from '@/theme/layout';
import { PrintReportButton } from './PrintReportButton';
import { ReportDetails } from './ReportDetails';
import { ReportPlaceholder } from './ReportPlaceholder';
import { TakingsSummary } from './TakingsSummary';

const POLL_INTERVAL_MS = 15_000;

/** The open day's interim report, beside the cash book on a tablet. */
export function TakingsPane({ dayId }: { dayId: string }): ReactElement {
  const { gutter } = useLayout();
  const insets = useSafeAreaInsets();
  // Skipping while hidden stops the polling and reloads on return.
  const skip = !useIsFocused();
  const query = useGetDayReportQuery(dayId, { skip, pollingInterval: POLL_INTERVAL_MS });
  const report = query.data?.day.id === dayId ? query.data : undefined;
  const padding = { padding: gutter, paddingLeft: 0, paddingBottom: gutter + insets.bottom };
  return (
    <ScrollView style={styles.pane} contentContainerStyle={[styles.content, padding]}>
      {report ? (
        <>
          <TakingsSummary report={report} />
          <PrintReportButton report={report} />
          <ReportDetails report={report} />
        </>
      ) : (
        <ReportPlaceholder {...query} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md },
});
