import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { selectUnsyncedEntries } from '@/core/outbox/selectors';
import type { DayReport } from '@/domain/api/day-close';
import { listTakingsGroups } from '@/domain/day-report-rows';
import { useFormat } from '@/hooks/use-format';
import { useAppSelector } from '@/hooks/use-store';
import { HourlyChart } from './HourlyChart';
import { TakingsBreakdown } from './TakingsBreakdown';

/** The day's takings: the total, by hour, payment method, event and cashier. */
export function TakingsSummary({ report }: { report: DayReport }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const unsyncedCount = useAppSelector((state) => selectUnsyncedEntries(state).length);
  const counts = [
    t('cashBook.report.saleCount', { count: report.saleCount }),
    t('cashBook.report.ticketCount', { count: report.takings.ticketCount }),
  ];
  return (
    <>
      {!report.close && unsyncedCount > 0 && (
        <Banner title={t('cashBook.report.incomplete', { count: unsyncedCount })} />
      )}
      <Card>
        <Text variant="label" color="muted">
          {t('cashBook.report.takings')}
        </Text>
        <Text variant="amount">{formatMoney(report.takings.totalCents)}</Text>
        <Text color="muted">{counts.join(' · ')}</Text>
        <HourlyChart report={report} />
      </Card>
      {listTakingsGroups(report, t).map((group) => (
        <TakingsBreakdown key={group.title} {...group} />
      ))}
    </>
  );
}
