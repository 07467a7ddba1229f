import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHeading } from '@/components/DetailHeading';
import { IconBadge } from '@/components/IconBadge';
import { Screen } from '@/components/Screen';
import { useGetDayReportQuery } from '@/core/cash-book/queries';
import type { ClosedDay } from '@/domain/api/day-close';
import { useFormat } from '@/hooks/use-format';
import { ClosingSummary } from './ClosingSummary';
import { EntriesLink } from './EntriesLink';
import { PrintReportButton } from './PrintReportButton';
import { ReportDetails } from './ReportDetails';
import { ReportPlaceholder } from './ReportPlaceholder';
import { TakingsSummary } from './TakingsSummary';

/** The Z report of `day`, beside the past days on a tablet. */
export function ClosedDayPane({ day }: { day: ClosedDay }): ReactElement {
  const { t } = useTranslation();
  const { formatBusinessDate } = useFormat();
  const query = useGetDayReportQuery(day.id);
  // The cache may still hold the interim report.
  const report = query.currentData?.close ? query.currentData : undefined;

  return (
    <Screen footer={report && <PrintReportButton report={report} />}>
      <DetailHeading
        leading={<IconBadge icon="document-text-outline" size={56} />}
        title={t('cashBook.report.zTitle', day)}
        subtitle={formatBusinessDate(day.businessDate, 'weekdayDate')}
      />
      {report?.close ? (
        <>
          <ClosingSummary close={report.close} isJustClosed={false} />
          <TakingsSummary report={report} />
          <ReportDetails report={report} />
          <EntriesLink report={report} />
        </>
      ) : (
        <ReportPlaceholder {...query} />
      )}
    </Screen>
  );
}
